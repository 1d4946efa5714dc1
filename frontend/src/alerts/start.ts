import { getAlertConfiguration, getAlertPreferences } from '../api/generated';
import type { Runtime, StartFeature } from '../runtime/runtime';
import { watchStore } from '../store/watch-store';
import { getVault } from '../vault/get-vault';
import { refreshContactStatuses } from './contact-statuses';
import { createRefresh, startServerRefresh, watchSignOut } from './server-refresh';
import { getAlertEngine } from './service';
import { alertActions } from './slice';

async function refreshConfiguration({ store }: Runtime): Promise<void> {
  const { data: configuration } = await getAlertConfiguration();
  if (JSON.stringify(configuration) === JSON.stringify(store.getState().alerts.configuration)) return;
  // The configuration changes with the session, so this may be a restored account. Its fallback
  // SMS must not disclose a location that she made secret on her previous phone.
  const { data: preferences } = await getAlertPreferences();
  if (preferences.isLocationSecret) store.dispatch(alertActions.locationSecrecyChanged(true));
  store.dispatch(alertActions.configurationReceived(configuration));
}

export const startAlerts: StartFeature = (runtime) => {
  const { store } = runtime;
  const engine = getAlertEngine(runtime);
  const refreshReadiness = createRefresh(runtime, 'Refreshing alert readiness', async () => {
    await refreshConfiguration(runtime);
    await refreshContactStatuses(runtime);
  });

  const stopFunctions = [
    engine.start(),
    getVault(runtime).subscribeToSilentAlerts(() => engine.raiseSilentAlert()),
    watchSignOut(store, () => store.dispatch(alertActions.accountCleared())),
    startServerRefresh(runtime, refreshReadiness),
    // A synced contact list and a finished alert both change the contacts' statuses.
    watchStore(store, (state) => state.contacts.syncedRevision, refreshReadiness),
    watchStore(
      store,
      (state) => state.alerts.items.length === 0,
      (isIdle) => isIdle && refreshReadiness(),
    ),
  ];
  return () => stopFunctions.forEach((stop) => stop());
};
