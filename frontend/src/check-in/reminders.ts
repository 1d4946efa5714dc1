import type { Runtime } from '../runtime/runtime';

const REMINDER_LEAD_TIMES_MS = [5 * 60_000, 60_000];

function getReminderId(leadTimeMs: number): string {
  return `check-in:${leadTimeMs}`;
}

function getFireTimeMs({ store }: Runtime, leadTimeMs: number): number | null {
  const { timer } = store.getState().checkIn;
  return timer && timer.deadlineAtMs - leadTimeMs;
}

function scheduleReminder({ adapters, i18n }: Runtime, id: string, fireAtMs: number): Promise<void> {
  const text = { title: i18n.t('checkIn:reminder.title'), body: i18n.t('checkIn:reminder.body') };
  return adapters.reminders.reminders.scheduleReminder({ id, ...text, fireAtMs });
}

/** Makes the scheduled reminders match the timer in the store. */
export async function syncCheckInReminders(runtime: Runtime): Promise<void> {
  const { platform, reminders } = runtime.adapters;
  for (const leadTimeMs of REMINDER_LEAD_TIMES_MS) {
    const id = getReminderId(leadTimeMs);
    const fireAtMs = getFireTimeMs(runtime, leadTimeMs);
    if (fireAtMs !== null && fireAtMs > platform.clock.getWallTimeMs()) {
      await scheduleReminder(runtime, id, fireAtMs);
    } else {
      await reminders.reminders.cancelReminder(id);
    }
  }
}

/**
 * Android 14 denies exact alarms by default, and an inexact one can be many minutes late. A
 * reminder that is due and still scheduled is therefore scheduled again for now.
 */
export async function deliverOverdueReminders(runtime: Runtime): Promise<void> {
  const { platform, reminders } = runtime.adapters;
  for (const leadTimeMs of REMINDER_LEAD_TIMES_MS) {
    const id = getReminderId(leadTimeMs);
    const nowMs = platform.clock.getWallTimeMs();
    if ((getFireTimeMs(runtime, leadTimeMs) ?? Infinity) > nowMs) continue;
    const scheduledIds = await reminders.reminders.getScheduledReminderIds();
    if (scheduledIds.includes(id)) await scheduleReminder(runtime, id, nowMs);
  }
}
