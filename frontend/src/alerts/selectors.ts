import type { TrustedContact } from '../contacts/slice';
import type { RootState } from '../store/store';
import { isOpen } from './state';

/** Includes a hidden duress alert, so the result must not change what a screen shows. */
export function selectHasOpenAlert(state: RootState): boolean {
  return state.alerts.items.some(isOpen);
}

export function selectAlertContacts(state: RootState): TrustedContact[] {
  return state.contacts.items.filter((contact) => contact.notifyOnPanic);
}
