import type { Runtime } from '../runtime/runtime';

const REMINDER_LEAD_TIMES_MS = [5 * 60_000, 60_000];

/** Makes the scheduled reminders match the timer in the store. */
export async function syncCheckInReminders({ adapters, store, i18n }: Runtime): Promise<void> {
  const { reminders } = adapters.reminders;
  for (const leadTimeMs of REMINDER_LEAD_TIMES_MS) {
    const id = `check-in:${leadTimeMs}`;
    const fireAtMs = (store.getState().checkIn.timer?.deadlineAtMs ?? -Infinity) - leadTimeMs;
    if (fireAtMs > adapters.platform.clock.getWallTimeMs()) {
      const title = i18n.t('checkIn:reminder.title');
      await reminders.scheduleReminder({ id, title, body: i18n.t('checkIn:reminder.body'), fireAtMs });
    } else {
      await reminders.cancelReminder(id);
    }
  }
}
