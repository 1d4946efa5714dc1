import { getAlertConfiguration } from '../api/generated';
import { logError } from '../runtime/log-error';
import type { Runtime, StartFeature } from '../runtime/runtime';
import { watchStore } from '../store/watch-store';
import { getVault } from '../vault/get-vault';
import { refreshContactStatuses } from './contact-statuses';
import { startServerRefresh } from './server-refresh';
import { getAlertEngine } from './service';
import { alertActions } from './slice';

async function refreshReadiness(runtime: Runtime): Promise<void> {
  const { data } = await getAlertConfiguration();
  runtime.store.dispatch(alertActions.configurationReceived(data));
  await refreshContactStatuses(runtime);
}

export const startAlerts: StartFeature = (runtime) => {
  const engine = getAlertEngine(runtime);
  const stopFunctions = [
    engine.start(),
    getVault(runtime).subscribeToSilentAlerts(() => engine.raiseSilentAlert()),
    startServerRefresh(runtime, 'Refreshing alert readiness', () => refreshReadiness(runtime)),
    watchStore(
      runtime.store,
      (state) => state.account.phone === null,
      (isSignedOut) => isSignedOut && runtime.store.dispatch(alertActions.accountCleared()),
    ),
    // An edited contact and a finished alert both change the statuses.
    watchStore(
      runtime.store,
      ({ contacts, alerts }) => `${contacts.syncedRevision}:${alerts.items.length === 0}`,
      () => {
        if (runtime.session.getToken() === null || runtime.store.getState().alerts.items.length > 0) return;
        refreshContactStatuses(runtime).catch((error: unknown) =>
          logError('Refreshing contact statuses', error),
        );
      },
    ),
  ];
  return () => stopFunctions.forEach((stop) => stop());
};
