import { createRefresh, startServerRefresh } from '../alerts/server-refresh';
import { selectHasOpenAlert } from '../alerts/selectors';
import { getAccount, listContacts } from '../api/generated';
import { contactsReplaced, type TrustedContact } from '../contacts/slice';
import { logError } from '../runtime/log-error';
import type { Runtime, StartFeature } from '../runtime/runtime';
import { queueLostPreferences } from '../settings/preference-sync';
import { watchStore } from '../store/watch-store';
import { getVault } from '../vault/get-vault';
import { profileSynced, sessionLinked } from './slice';

export const TIMER_COMPARISON_INTERVAL_MS = 5 * 60 * 1000;

function serializeContacts(contacts: TrustedContact[]): string {
  return JSON.stringify(
    contacts.map(({ id, name, phone, notifyOnPanic }) => [id, name, phone, notifyOnPanic]),
  );
}

/** Only a list that this phone sent is repeated. Any other can be a placeholder for the server's list. */
async function queueLostContacts({ store }: Runtime): Promise<void> {
  const { account, contacts } = store.getState();
  if (account.sentContactsRevision !== contacts.revision) return;
  const { data } = await listContacts();
  const isUnchanged = store.getState().contacts === contacts;
  if (isUnchanged && serializeContacts(data) !== serializeContacts(contacts.items))
    store.dispatch(contactsReplaced(contacts.items));
}

async function queueLostProfile({ store }: Runtime): Promise<void> {
  const { account } = store.getState();
  if (account.phone === null || account.hasUnsyncedProfile) return;
  const { data } = await getAccount();
  if (store.getState().account === account)
    store.dispatch(profileSynced({ language: data.language, displayName: data.displayName ?? '' }));
}

async function queueLostChanges(runtime: Runtime): Promise<void> {
  const { store, session } = runtime;
  const state = store.getState();
  // An open alert carries its own contacts and needs the connection.
  if (state.onboarding.step !== 'complete' || selectHasOpenAlert(state)) return;
  const { linkedSessionToken, unfetchedFields } = state.account;
  if (linkedSessionToken === null) store.dispatch(sessionLinked(session.getToken()));
  // The session is saved before the store, so an interrupted switch leaves the previous vault's data.
  else if (linkedSessionToken !== session.getToken()) return;
  if (unfetchedFields.length > 0) return;
  await Promise.all([queueLostContacts(runtime), queueLostProfile(runtime), queueLostPreferences(runtime)]);
}

/**
 * An expired check-in timer and an alert by SMS use the server's copy of the contacts, name and alert
 * preferences. A server that was restored from a backup holds an older copy, so differences are queued again.
 */
export const startLostChangeCheck: StartFeature = (runtime) => {
  const { store, adapters } = runtime;
  const { clock } = adapters.platform;
  const vault = getVault(runtime);
  let comparedAtMs = -Infinity;
  const compareCopies = createRefresh(runtime, 'queueLostChanges', async () => {
    await queueLostChanges(runtime);
    comparedAtMs = clock.getMonotonicTimeMs();
  });

  // The emergency profile is readable only after an unlock.
  let openVaultId = vault.state.get().openVaultId;
  const compareAfterUnlock = (): void => {
    const previousVaultId = openVaultId;
    openVaultId = vault.state.get().openVaultId;
    if (openVaultId === null || openVaultId === previousVaultId || vault.isDecoyOpen()) return;
    vault.records.waitUntilReady().then(compareCopies, (error: unknown) => logError('loadRecords', error));
  };

  const stopFunctions = [
    startServerRefresh(runtime, compareCopies),
    vault.state.subscribe(compareAfterUnlock),
    watchStore(
      store,
      (state) => state.checkIn.timer?.id,
      (timerId) => timerId !== undefined && compareCopies(),
    ),
    // Only the location task runs while a timer counts down in the background.
    adapters.alerts.location.subscribe(() => {
      const isDue = clock.getMonotonicTimeMs() - comparedAtMs >= TIMER_COMPARISON_INTERVAL_MS;
      if (isDue && store.getState().checkIn.timer) compareCopies();
      return Promise.resolve();
    }),
  ];
  return () => stopFunctions.forEach((stop) => stop());
};
