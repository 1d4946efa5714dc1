import { resetAccount } from '../../account/reset-account';
import {
  ACCOUNT_FIELDS,
  displayNameChanged,
  sessionLinked,
  signedIn,
  unfetchedFieldsChanged,
} from '../../account/slice';
import { applyServerContacts } from '../../account/unfetched-fields';
import { applyVaultSwitch } from '../../alerts/earlier-accounts';
import { alertActions } from '../../alerts/slice';
import { getAccount, listContacts } from '../../api/generated';
import { contactsReplaced, contactsRestored } from '../../contacts/slice';
import { stepChanged } from '../../onboarding/slice';
import { logError } from '../../runtime/log-error';
import type { Runtime } from '../../runtime/runtime';
import { VaultError } from '../errors';
import { getVault } from '../get-vault';
import { selectSwitchRefusalReason } from './alert-selectors';
import type { AccountLink, AccountProfile } from './vault-account';

type Profile = AccountProfile & { phone?: string };

/** A reopened vault works offline too, with the contacts that the phone already holds. */
async function fetchProfile({ store, http }: Runtime, token: string): Promise<Profile | null> {
  const { revision, syncedRevision } = store.getState().contacts;
  if (revision !== syncedRevision) return null;
  const options = { axios: http, headers: { Authorization: `Bearer ${token}` } };
  try {
    const [account, contacts] = await Promise.all([getAccount(options), listContacts(options)]);
    const { displayName, phone } = account.data;
    return { displayName, phone, contacts: contacts.data };
  } catch (error) {
    logError('fetchProfile', error);
    return null;
  }
}

async function getProfile(runtime: Runtime, link: AccountLink): Promise<Profile | null> {
  if (link.result === 'restored') return link.profile;
  if (link.result === 'reopened') {
    // The duress PIN leaves a disconnected vault with the session of a new, empty account.
    const isVaultSession = getVault(runtime).account.isSessionLinked(link.sessionToken);
    return isVaultSession ? fetchProfile(runtime, link.sessionToken) : null;
  }
  const { account, onboarding } = runtime.store.getState();
  // After a deletion under the duress PIN the real name is still in the store and must not show.
  return { displayName: onboarding.step === 'complete' ? account.displayName : null, contacts: [] };
}

async function applyServerProfile(runtime: Runtime, link: AccountLink, phone?: string): Promise<void> {
  const { store } = runtime;
  const profile = await getProfile(runtime, link);
  // A reopened account keeps its own number, whichever one was just verified.
  const accountPhone = link.result === 'reopened' ? profile?.phone : phone;
  if (accountPhone !== undefined) store.dispatch(signedIn({ phone: accountPhone }));
  if (profile) {
    store.dispatch(displayNameChanged(profile.displayName ?? ''));
    applyServerContacts(store, profile.contacts);
  }
}

/** For an account that the store does not hold. Only a new account has nothing to fetch. */
function resetAccountFields({ store }: Runtime, link: AccountLink): void {
  const isNewAccount = link.result === 'created';
  store.dispatch(contactsRestored([]));
  if (!isNewAccount) store.dispatch(displayNameChanged(''));
  store.dispatch(unfetchedFieldsChanged(isNewAccount ? [] : ACCOUNT_FIELDS));
}

/** Runs a step that links a vault, then moves the app to that vault's account. */
export async function switchAccount(
  runtime: Runtime,
  linkVault: () => Promise<AccountLink>,
  phone?: string,
): Promise<AccountLink> {
  const { session, store } = runtime;
  if (
    store.getState().onboarding.step === 'complete' &&
    selectSwitchRefusalReason(store.getState()) !== null
  ) {
    throw new VaultError('account_switch_unavailable', 'an alert is open or a check-in timer is running');
  }
  const vault = getVault(runtime);
  await vault.waitUntilLoaded();
  const previousVaultIds = vault.getVaultIds();
  const link = await linkVault();
  await session.setToken(link.sessionToken);
  const [vaultId] = vault.getVaultIds();
  const hasSnapshot = vaultId !== undefined && applyVaultSwitch(runtime, previousVaultIds, vaultId);
  // A sign-out resets `revision`, and leaves the phone no profile to keep.
  const isAccountInStore = vaultId === previousVaultIds[0] && store.getState().contacts.revision > 0;
  if (!hasSnapshot && !isAccountInStore) resetAccountFields(runtime, link);
  store.dispatch(sessionLinked(link.sessionToken));
  const { contacts, account } = store.getState();
  if (link.isServerProfileStale && !account.unfetchedFields.includes('contacts')) {
    const accountPhone = phone ?? account.phone;
    if (accountPhone !== null) store.dispatch(signedIn({ phone: accountPhone }));
    store.dispatch(contactsReplaced(contacts.items));
  } else {
    await applyServerProfile(runtime, link, phone);
  }
  await runtime.flushStore();
  return link;
}

/** In the decoy or an earlier vault, the current account and any open alert stay as they are. */
async function leaveAccount(runtime: Runtime, leaveVault: () => Promise<void>): Promise<void> {
  const vault = getVault(runtime);
  const isCurrentAccount = !vault.isDecoyOpen() && !vault.state.get().isEarlierVault;
  await leaveVault();
  if (isCurrentAccount) return resetAccount(runtime);
  runtime.store.dispatch(stepChanged('language'));
  await runtime.flushStore();
}

/** Needs an open vault, works offline, and returns to onboarding. */
export function signOut(runtime: Runtime): Promise<void> {
  const vault = getVault(runtime);
  const { openVaultId } = vault.state.get();
  return leaveAccount(runtime, async () => {
    await vault.account.signOut();
    if (openVaultId !== null) runtime.store.dispatch(alertActions.vaultSignedOut(openVaultId));
  });
}

/** Erases the open vault at once and asks the server to delete its account, later if offline. */
export function deleteAccount(runtime: Runtime): Promise<void> {
  const vault = getVault(runtime);
  const { openVaultId } = vault.state.get();
  return leaveAccount(runtime, async () => {
    await vault.account.deleteAccount();
    if (openVaultId !== null) runtime.store.dispatch(alertActions.vaultRemoved(openVaultId));
  });
}
