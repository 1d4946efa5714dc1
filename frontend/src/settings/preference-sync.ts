import { isAxiosError } from 'axios';
import { shallowEqual } from 'react-redux';

import { getAlertPreferences, updateAlertPreferences, type AlertPreferencesOutput } from '../api/generated';
import { getBackgroundSync } from '../runtime/background-sync';
import { RetryingWorker } from '../runtime/retrying-worker';
import type { Runtime, StartFeature } from '../runtime/runtime';
import { watchStore } from '../store/watch-store';
import { getVault } from '../vault/get-vault';
import type { Vault } from '../vault/vault';
import { isAccountVaultOpen } from './preferences';
import { EMERGENCY_PROFILE_RECORD } from './records';
import { preferencesQueued, preferencesSynced } from './slice';

/** During a switch, the next vault is already open while the session is still the previous one. */
function isSessionVaultOpen(vault: Vault, sessionToken: string): boolean {
  return isAccountVaultOpen(vault) && vault.account.isOpenVaultSession(sessionToken);
}

/** The record is the source of truth, so each new session sends it again. */
function queueProfileIfChanged(runtime: Runtime): void {
  const { store, session } = runtime;
  const vault = getVault(runtime);
  const { settings, onboarding } = store.getState();
  const sessionToken = session.getToken();
  // During onboarding the session may belong to an account that is not yet linked to this vault.
  if (sessionToken === null || onboarding.step !== 'complete' || !isSessionVaultOpen(vault, sessionToken))
    return;
  const [record] = vault.records.getList(EMERGENCY_PROFILE_RECORD).records;
  if (!record) return;
  const profileKey = `${sessionToken}:${record.version}`;
  if (profileKey === settings.queuedProfileKey) return;
  store.dispatch(
    preferencesQueued({ sessionToken, changes: { emergencyProfile: record.profile }, profileKey }),
  );
}

/** Queues the preferences in which the server's copy differs from the phone's. */
export async function queueLostPreferences(runtime: Runtime): Promise<void> {
  const { store, session } = runtime;
  const vault = getVault(runtime);
  const sessionToken = session.getToken();
  if (sessionToken === null || store.getState().settings.pendingPreferences) return;
  const { data } = await getAlertPreferences();
  if (session.getToken() !== sessionToken) return;

  const { alerts, settings } = store.getState();
  const changes: Partial<AlertPreferencesOutput> = {};
  // False is also the default after the alerts slice was lost.
  const isSecrecyKnown = alerts.isLocationSecret || settings.secrecyDisabledSessionToken === sessionToken;
  if (isSecrecyKnown && data.isLocationSecret !== alerts.isLocationSecret)
    changes.isLocationSecret = alerts.isLocationSecret;
  const [record] = vault.records.getList(EMERGENCY_PROFILE_RECORD).records;
  if (
    record &&
    isSessionVaultOpen(vault, sessionToken) &&
    !shallowEqual(record.profile, data.emergencyProfile)
  )
    changes.emergencyProfile = record.profile;
  if (Object.keys(changes).length > 0) store.dispatch(preferencesQueued({ sessionToken, changes }));
}

async function sendPendingPreferences({ store, adapters, http }: Runtime): Promise<void> {
  const pending = store.getState().settings.pendingPreferences;
  if (!pending || !adapters.platform.network.getState().isOnline) return;
  const options = { axios: http, headers: { Authorization: `Bearer ${pending.sessionToken}` } };
  try {
    // PUT replaces both parts, and this phone may hold only one of them.
    const { data: current } = await getAlertPreferences(options);
    await updateAlertPreferences({ ...options, body: { ...current, ...pending.changes } });
  } catch (error) {
    // A revoked session never becomes valid again, and the vault reports that it is disconnected.
    if (!isAxiosError(error) || error.response?.status !== 401) throw error;
  }
  store.dispatch(preferencesSynced(pending.revision));
}

/** Keeps the control room's copy of the emergency profile and location secrecy current, also while locked. */
export const startPreferenceSync: StartFeature = (runtime) => {
  const { store, adapters } = runtime;
  const worker = new RetryingWorker('sendPendingPreferences', () => sendPendingPreferences(runtime));
  const queueProfile = (): void => queueProfileIfChanged(runtime);
  const stopFunctions = [
    getVault(runtime).records.changes.subscribe(queueProfile),
    watchStore(store, (state) => state.onboarding.step, queueProfile),
    watchStore(store, (state) => state.account.linkedSessionToken, queueProfile),
    watchStore(
      store,
      (state) => state.settings.pendingPreferences,
      () => worker.retryNow(),
    ),
    adapters.platform.network.subscribe(() => worker.retryNow()),
    getBackgroundSync(runtime).addSource({
      hasPendingData: () => store.getState().settings.pendingPreferences !== null,
      subscribe: (listener) => store.subscribe(listener),
      sendPendingData: () => worker.runNow(),
    }),
    () => worker.stop(),
  ];
  worker.requestRun();
  return () => stopFunctions.forEach((stop) => stop());
};
