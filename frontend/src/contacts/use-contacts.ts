import { logError } from '../runtime/log-error';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { useVault, useVaultRecords } from '../vault/hooks';
import { defineRecordKind } from '../vault/records/record-kind';
import { contactRemoved, contactSaved, type TrustedContact } from './slice';

export const DECOY_CONTACT_RECORD = defineRecordKind<TrustedContact>('contact');

interface Contacts {
  contacts: readonly TrustedContact[];
  hasUnsyncedChanges: boolean;
  saveContact: (contact: TrustedContact) => void;
  removeContact: (contactId: string) => void;
}

/**
 * The contacts that screens show and edit. After a duress unlock they are records of the decoy
 * vault, so that the real contacts are neither revealed nor changed.
 */
export function useContacts(): Contacts {
  const dispatch = useAppDispatch();
  const vault = useVault();
  const { items: realContacts, revision, syncedRevision } = useAppSelector((state) => state.contacts);
  const decoyContacts = useVaultRecords(DECOY_CONTACT_RECORD).records;
  const logFailure = (error: unknown): void => logError('Changing a contact', error);

  if (vault.isDecoyOpen()) {
    return {
      contacts: decoyContacts,
      hasUnsyncedChanges: false,
      saveContact: (contact) => void vault.records.save(DECOY_CONTACT_RECORD, contact).catch(logFailure),
      removeContact: (contactId) => void vault.records.delete(contactId).catch(logFailure),
    };
  }
  return {
    contacts: realContacts,
    hasUnsyncedChanges: revision !== syncedRevision,
    saveContact: (contact) => dispatch(contactSaved(contact)),
    removeContact: (contactId) => dispatch(contactRemoved(contactId)),
  };
}
