import type { Reminder, RemindersAdapters } from '../../../frontend/src/adapters/reminders';
import { previewControls } from '../../preview/controls';

/** Holds a JSON array of `Reminder`, which end-to-end tests read. */
const STORAGE_KEY = 'preview-reminders';
const CHECK_INTERVAL_MS = 1_000;

function readReminders(): Reminder[] {
  return JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '[]') as Reminder[];
}

function writeReminders(reminders: Reminder[]): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify(reminders));
}

function removeReminder(id: string): void {
  writeReminders(readReminders().filter((reminder) => reminder.id !== id));
}

function fireDueReminders(): void {
  for (const reminder of readReminders().filter(({ fireAtMs }) => fireAtMs <= Date.now())) {
    removeReminder(reminder.id);
    if (previewControls.getState().permissions.notifications === 'granted') {
      previewControls.recordEvent('notification', reminder);
    }
  }
}

/** A due reminder appears in the control panel's event list. */
export function createPreviewRemindersAdapters(): RemindersAdapters {
  setInterval(fireDueReminders, CHECK_INTERVAL_MS);
  return {
    reminders: {
      async scheduleReminder(reminder) {
        removeReminder(reminder.id);
        writeReminders([...readReminders(), reminder]);
      },
      cancelReminder: async (id) => removeReminder(id),
      getScheduledReminderIds: async () => readReminders().map(({ id }) => id),
      cancelAllReminders: async () => writeReminders([]),
    },
  };
}
