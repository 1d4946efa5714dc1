import { replaceContacts, updateAccount } from '../api/generated';
import { contactsSynced } from '../contacts/slice';
import { isAccountLinked } from '../onboarding/slice';
import { getBackgroundSync } from '../runtime/background-sync';
import { RetryingWorker } from '../runtime/retrying-worker';
import type { Runtime, StartFeature } from '../runtime/runtime';
import { watchStore } from '../store/watch-store';
import { startLostChangeCheck } from './lost-changes';
import { getAccountLanguage, profileSynced } from './slice';
import { fetchAccountField, markUnreadableFields } from './unfetched-fields';

function hasPendingChange({ store, session }: Runtime): boolean {
  const { account, contacts, onboarding } = store.getState();
  if (session.getToken() === null || !isAccountLinked(onboarding.step)) return false;
  return (
    contacts.revision !== contacts.syncedRevision ||
    account.hasUnsyncedProfile ||
    account.unfetchedFields.length > 0
  );
}

/** Contacts go first. A field that holds a placeholder is fetched, never sent. */
async function syncNextField(runtime: Runtime): Promise<void> {
  const { store, session } = runtime;
  const { account, contacts } = store.getState();
  const token = session.getToken();
  // A response that arrives after a change of account says nothing about the new account.
  const isSameSession = (): boolean => session.getToken() === token;

  if (account.unfetchedFields.includes('contacts')) {
    await fetchAccountField(runtime, 'contacts');
  } else if (contacts.revision !== contacts.syncedRevision) {
    await replaceContacts({ body: contacts.items });
    if (isSameSession()) store.dispatch(contactsSynced(contacts.revision));
  } else if (account.unfetchedFields.includes('displayName')) {
    await fetchAccountField(runtime, 'displayName');
  } else if (account.hasUnsyncedProfile) {
    const profile = { language: getAccountLanguage(account), displayName: account.displayName };
    await updateAccount({ body: profile });
    if (isSameSession()) store.dispatch(profileSynced(profile));
  } else {
    await fetchAccountField(runtime, 'isLocationSecret');
  }
}

/** Applies the chosen language, and keeps the server's copy of the profile and contacts current. */
export const startAccount: StartFeature = (runtime) => {
  const { store, i18n, adapters } = runtime;
  const { network, appState } = adapters.platform;
  markUnreadableFields(store);
  // A run starts after the current tick's actions, so a restore never sends a partial profile.
  const worker = new RetryingWorker('syncAccount', async () => {
    while (hasPendingChange(runtime) && network.getState().isOnline) await syncNextField(runtime);
  });
  const requestSync = (): void => worker.retryNow();

  const stopFunctions = [
    watchStore(
      store,
      (state) => state.account.language,
      (language) => void i18n.changeLanguage(language),
    ),
    watchStore(store, (state) => state.account, requestSync),
    watchStore(store, (state) => state.contacts.revision, requestSync),
    watchStore(store, (state) => state.onboarding.step, requestSync),
    network.subscribe(requestSync),
    appState.subscribe(requestSync),
    getBackgroundSync(runtime).addSource({
      hasPendingData: () => hasPendingChange(runtime),
      subscribe: (listener) => store.subscribe(listener),
      sendPendingData: () => worker.runNow(),
    }),
    startLostChangeCheck(runtime),
    () => worker.stop(),
  ];
  requestSync();
  return () => stopFunctions.forEach((stop) => stop());
};
