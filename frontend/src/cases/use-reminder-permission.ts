import type { PermissionStatus } from '../adapters/platform';
import { usePermission } from '../permissions/use-permission';
import { useRuntime } from '../runtime/hooks';
import { logError } from '../runtime/log-error';
import { syncReminders } from './reminder-sync';

/** `requestPermission` also schedules the reminders that were waiting for the permission. */
export function useReminderPermission(): { status: PermissionStatus | null; requestPermission: () => void } {
  const runtime = useRuntime();
  const { status, request } = usePermission('notifications');
  const requestPermission = (): void => {
    request().then(
      () => syncReminders(runtime),
      (error: unknown) => logError('Requesting notifications', error),
    );
  };
  return { status, requestPermission };
}
