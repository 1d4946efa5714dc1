import { replaceContacts, updateAccount } from '../api/generated';
import { contactsSynced } from '../contacts/slice';
import { isAccountLinked } from '../onboarding/slice';
import { logError } from '../runtime/log-error';
import type { Runtime, StartFeature } from '../runtime/runtime';
import { watchStore } from '../store/watch-store';
import { getAccountLanguage, profileSynced } from './slice';

const MIN_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 15 * 60_000;

/** Sends one pending change, and returns false if there is none. Contacts go first. */
async function pushNextChange({ store, session, adapters }: Runtime): Promise<boolean> {
  const { account, contacts, onboarding } = store.getState();
  const token = session.getToken();
  if (token === null || !isAccountLinked(onboarding.step) || !adapters.platform.network.getState().isOnline)
    return false;

  // A response that arrives after a change of account says nothing about the new account.
  const isSameSession = (): boolean => session.getToken() === token;
  if (contacts.revision !== contacts.syncedRevision) {
    await replaceContacts({ body: contacts.items });
    if (isSameSession()) store.dispatch(contactsSynced(contacts.revision));
    return true;
  }
  if (account.hasUnsyncedProfile) {
    const profile = { language: getAccountLanguage(account), displayName: account.displayName };
    await updateAccount({ body: profile });
    if (isSameSession()) store.dispatch(profileSynced(profile));
    return true;
  }
  return false;
}

/** Applies the chosen language, and keeps the server's copy of the profile and contacts current. */
export const startAccount: StartFeature = (runtime) => {
  const { store, i18n, adapters } = runtime;
  let isSyncing = false;
  let isStopped = false;
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let syncTimeoutId: ReturnType<typeof setTimeout> | undefined;

  const syncChanges = async (): Promise<void> => {
    if (isSyncing) return;
    isSyncing = true;
    clearTimeout(syncTimeoutId);
    try {
      while (!isStopped && (await pushNextChange(runtime))) retryDelayMs = MIN_RETRY_DELAY_MS;
    } catch (error) {
      logError('Syncing the account', error);
      if (!isStopped) syncTimeoutId = setTimeout(requestSync, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    } finally {
      isSyncing = false;
    }
  };
  // The timer batches the actions of one tick, so that a restore never sends a partial profile.
  const requestSync = (): void => {
    clearTimeout(syncTimeoutId);
    syncTimeoutId = setTimeout(() => void syncChanges(), 0);
  };

  const subscriptions = [
    watchStore(
      store,
      (state) => state.account.language,
      (language) => void i18n.changeLanguage(language),
    ),
    watchStore(store, (state) => state.account, requestSync),
    watchStore(store, (state) => state.contacts.revision, requestSync),
    watchStore(store, (state) => state.onboarding.step, requestSync),
    adapters.platform.network.subscribe(requestSync),
    adapters.platform.appState.subscribe(requestSync),
  ];
  requestSync();

  return () => {
    isStopped = true;
    clearTimeout(syncTimeoutId);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
};
