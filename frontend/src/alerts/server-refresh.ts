import { logError } from '../runtime/log-error';
import type { Runtime } from '../runtime/runtime';
import { watchStore } from '../store/watch-store';

/** Runs `refresh` now, after sign-in, on each return to the app and when the network returns. */
export function startServerRefresh(
  { adapters, store, session }: Runtime,
  operation: string,
  refresh: () => Promise<void>,
): () => void {
  const { appState, network } = adapters.platform;
  const refreshIfPossible = (): void => {
    if (session.getToken() === null || !network.getState().isOnline) return;
    refresh().catch((error: unknown) => logError(operation, error));
  };
  const unsubscribeFunctions = [
    appState.subscribe((status) => status === 'active' && refreshIfPossible()),
    network.subscribe(refreshIfPossible),
    watchStore(store, (state) => state.onboarding.step === 'complete', refreshIfPossible),
  ];
  refreshIfPossible();
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
