import { alertActions } from '../alerts/slice';
import { getAccount, getAlertPreferences, listContacts } from '../api/generated';
import {
  contactsReplaced,
  contactsRestored,
  MAX_CONTACT_COUNT,
  type TrustedContact,
} from '../contacts/slice';
import type { Runtime } from '../runtime/runtime';
import type { AppStore } from '../store/store';
import {
  displayNameChanged,
  languageChanged,
  signedIn,
  unfetchedFieldsChanged,
  type AccountField,
} from './slice';

/** Stores the server's list. Contacts that were added to a placeholder list stay, up to the limit. */
export function applyServerContacts(store: AppStore, serverContacts: TrustedContact[]): void {
  const { account, contacts } = store.getState();
  const addedContacts = account.unfetchedFields.includes('contacts') ? contacts.items : [];
  const contactsByPhone = new Map([...serverContacts, ...addedContacts].map((item) => [item.phone, item]));
  store.dispatch(
    addedContacts.length === 0
      ? contactsRestored(serverContacts)
      : contactsReplaced([...contactsByPhone.values()].slice(0, MAX_CONTACT_COUNT)),
  );
}

/** Replaces the placeholder in `field` with the server's value. */
export async function fetchAccountField({ store, session }: Runtime, field: AccountField): Promise<void> {
  const token = session.getToken();
  const isStillUnfetched = (): boolean =>
    session.getToken() === token && store.getState().account.unfetchedFields.includes(field);

  if (field === 'contacts') {
    const { data } = await listContacts();
    if (isStillUnfetched()) applyServerContacts(store, data);
  } else if (field === 'displayName') {
    const { data } = await getAccount();
    if (!isStillUnfetched()) return;
    // Without `phone`, the slice was lost and `language` is the default.
    if (store.getState().account.phone === null) store.dispatch(languageChanged(data.language));
    store.dispatch(signedIn({ phone: data.phone }));
    store.dispatch(displayNameChanged(data.displayName ?? ''));
  } else {
    const pending = store.getState().settings.pendingPreferences;
    const unsentValue = pending?.sessionToken === token ? pending.changes.isLocationSecret : undefined;
    const isSecret = unsentValue ?? (await getAlertPreferences()).data.isLocationSecret;
    if (isStillUnfetched()) store.dispatch(alertActions.locationSecrecyChanged(isSecret));
  }
}

/** An unreadable slice starts with its defaults, which must not replace the server's values. */
export function markUnreadableFields(store: AppStore): void {
  const { account, contacts, storageStatus } = store.getState();
  if (!storageStatus.hasUnreadableData) return;
  const fields = new Set(account.unfetchedFields);
  if (contacts.revision === 0) fields.add('contacts');
  if (account.phone === null) fields.add('displayName');
  store.dispatch(unfetchedFieldsChanged([...fields]));
}
