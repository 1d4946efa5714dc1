import type { Reminder, ReminderScheduler } from '../../src/adapters/reminders';

export class FakeReminderScheduler implements ReminderScheduler {
  private readonly reminders = new Map<string, Reminder>();

  getScheduledReminders(): Reminder[] {
    return [...this.reminders.values()];
  }

  async scheduleReminder(reminder: Reminder): Promise<void> {
    this.reminders.set(reminder.id, reminder);
  }

  async cancelReminder(id: string): Promise<void> {
    this.reminders.delete(id);
  }

  async getScheduledReminderIds(): Promise<string[]> {
    return [...this.reminders.keys()];
  }

  async cancelAllReminders(): Promise<void> {
    this.reminders.clear();
  }
}

export function createFakeRemindersAdapters(): { reminders: FakeReminderScheduler } {
  return { reminders: new FakeReminderScheduler() };
}
