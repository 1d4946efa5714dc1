import { logError } from '../runtime/log-error';
import { Mutex } from '../runtime/mutex';
import { defineService, type Runtime } from '../runtime/runtime';
import { REMINDER_ID_PREFIX } from './reminder-plan';
import { reminderCancelled, reminderScheduled } from './slice';

/** iOS keeps 64 pending notifications. The other 4 are reserved for the check-in timer. */
const MAX_PENDING_REMINDER_COUNT = 60;

const getSyncMutex = defineService(() => new Mutex());

async function applyPlan({ adapters, store, i18n }: Runtime): Promise<void> {
  const scheduler = adapters.reminders.reminders;
  const { clock, permissions } = adapters.platform;
  const pendingIds = (await scheduler.getScheduledReminderIds()).filter((id) =>
    id.startsWith(REMINDER_ID_PREFIX),
  );
  const { remindersByVaultId, scheduledIds } = store.getState().cases;
  const nowMs = clock.getWallTimeMs();

  const hasFired = (id: string, fireAtMs: number): boolean =>
    fireAtMs <= nowMs && scheduledIds.includes(id) && !pendingIds.includes(id);
  const nextReminders = Object.values(remindersByVaultId)
    .flat()
    .filter(({ id, fireAtMs }) => !hasFired(id, fireAtMs))
    .sort((first, second) => first.fireAtMs - second.fireAtMs)
    .slice(0, MAX_PENDING_REMINDER_COUNT);

  for (const pendingId of pendingIds) {
    if (nextReminders.some(({ id }) => id === pendingId)) continue;
    await scheduler.cancelReminder(pendingId);
    store.dispatch(reminderCancelled(pendingId));
  }
  // Without the permission an overdue reminder would count as fired and never show.
  if (nextReminders.length === 0 || (await permissions.getStatus('notifications')) !== 'granted') return;

  const text = { title: i18n.t('cases:notification.title'), body: i18n.t('cases:notification.body') };
  // Pending reminders are scheduled again too: a force stop on Android drops their alarms.
  for (const { id, fireAtMs } of nextReminders) {
    await scheduler.scheduleReminder({ id, ...text, fireAtMs: Math.max(fireAtMs, nowMs) });
    store.dispatch(reminderScheduled(id));
  }
}

/** Makes the phone's notifications match the stored plan. Works while locked and never rejects. */
export function syncReminders(runtime: Runtime): Promise<void> {
  return getSyncMutex(runtime)
    .runExclusive(() => applyPlan(runtime))
    .catch((error: unknown) => logError('Scheduling case reminders', error));
}
