import type { RemindersAdapters } from '../../../frontend/src/adapters/reminders';

export function createPreviewRemindersAdapters(): RemindersAdapters {
  return {};
}
