import type { TrustedContact } from '../contacts/slice';
import { useContacts } from '../contacts/use-contacts';

/** The contacts that screens show as alerted. After a duress unlock they are the decoy's. */
export function useAlertContacts(): TrustedContact[] {
  return useContacts().contacts.filter((contact) => contact.notifyOnPanic);
}
