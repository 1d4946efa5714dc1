import type { ReactElement } from 'react';

import { hasPlannedReminder } from '../../src/cases/reminder-plan';
import { useCaseFiles } from '../../src/cases/use-case-files';
import { useAdapters } from '../../src/runtime/hooks';
import { ReminderPermissionNotice } from './ReminderPermissionNotice';

/** A new phone has no notification permission, without which restored reminders never fire. */
export function RestoredRemindersNotice(): ReactElement | null {
  const nowMs = useAdapters().platform.clock.getWallTimeMs();
  const { files } = useCaseFiles();
  return files.some((file) => hasPlannedReminder(file, nowMs)) ? <ReminderPermissionNotice /> : null;
}
