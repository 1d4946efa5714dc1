import { listContactStatuses, type ContactStatus } from '../api/generated';
import type { Runtime } from '../runtime/runtime';
import { alertActions } from './slice';

/** Only the SMS provider's confirmation counts as a notification. */
export function isNotified(status: ContactStatus | null): boolean {
  return status === 'sent' || status === 'delivered';
}

export function isUnreachable(status: ContactStatus | undefined): status is 'failed' | 'blocked' {
  return status === 'failed' || status === 'blocked';
}

export async function refreshContactStatuses({ store }: Runtime): Promise<void> {
  const { data } = await listContactStatuses();
  store.dispatch(alertActions.contactStatusesReceived(data));
}
