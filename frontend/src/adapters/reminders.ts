export interface Reminder {
  /** Prefixed with its feature, for example `check-in:due`. Scheduling an id again replaces it. */
  id: string;
  /** Anyone holding the phone can read `title` and `body`, so both are neutral. */
  title: string;
  body: string;
  /** A time in the past fires at once. */
  fireAtMs: number;
}

/** Silent local notifications. iOS keeps only the 64 that fire first. */
export interface ReminderScheduler {
  scheduleReminder(reminder: Reminder): Promise<void>;
  cancelReminder(id: string): Promise<void>;
  getScheduledReminderIds(): Promise<string[]>;
  /** Also removes the notifications that have already fired. */
  cancelAllReminders(): Promise<void>;
}

export interface RemindersAdapters {
  reminders: ReminderScheduler;
}
