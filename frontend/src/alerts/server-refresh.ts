import { logError } from '../runtime/log-error';
import type { Runtime } from '../runtime/runtime';
import type { AppStore } from '../store/store';
import { watchStore } from '../store/watch-store';

/** Runs `refresh` now, after sign-in, on each return to the app and when the network returns. */
export function startServerRefresh(runtime: Runtime, refresh: () => void): () => void {
  const { appState, network } = runtime.adapters.platform;
  const unsubscribeFunctions = [
    appState.subscribe((status) => status === 'active' && refresh()),
    network.subscribe(refresh),
    watchStore(runtime.store, (state) => state.onboarding.step === 'complete', refresh),
  ];
  refresh();
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}

/** Returns a function that runs `request` if the phone is signed in and online, and logs a failure. */
export function createRefresh(
  { adapters, session }: Runtime,
  operation: string,
  request: () => Promise<void>,
): () => void {
  return () => {
    if (session.getToken() === null || !adapters.platform.network.getState().isOnline) return;
    request().catch((error: unknown) => logError(operation, error));
  };
}

export function watchSignOut(store: AppStore, listener: () => void): () => void {
  return watchStore(
    store,
    (state) => state.account.phone === null,
    (isSignedOut) => isSignedOut && listener(),
  );
}
