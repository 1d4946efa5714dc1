import { displayNameOverridden, languageOverridden } from '../account/slice';
import { isVisiblyOpen } from '../alerts/state';
import { isAccountLinked } from '../onboarding/slice';
import { calculatorShown } from '../quick-exit/slice';
import type { StartFeature } from '../runtime/runtime';
import { watchStore } from '../store/watch-store';
import { getVault } from '../vault/get-vault';
import { startPreferenceSync } from './preference-sync';

/** A disguised app opens in the calculator, after a cold start and after a return from the background. */
const startDisguise: StartFeature = (runtime) => {
  const { store, adapters } = runtime;
  if (store.getState().quickExit.isDisguised) store.dispatch(calculatorShown());
  return adapters.platform.appState.subscribe((status) => {
    const { quickExit, onboarding, alerts } = store.getState();
    // A picker, the sign-in SMS and an alert's call or SMS composer all lead back to a screen in use.
    const isTaskOpen =
      getVault(runtime).autoLock.isSuspended() ||
      onboarding.step !== 'complete' ||
      alerts.items.some(isVisiblyOpen);
    if (status === 'background' && quickExit.isDisguised && !isTaskOpen) store.dispatch(calculatorShown());
  });
};

/** A name or language chosen in the decoy stays on screen, also while locked, until a real PIN is entered. */
const startOverrideReset: StartFeature = (runtime) => {
  const { store } = runtime;
  const vault = getVault(runtime);
  const resetOverrides = (): void => {
    const { account, onboarding } = store.getState();
    const isRealVaultOpen = vault.state.get().status === 'unlocked' && !vault.isDecoyOpen();
    // Before an account is linked, the override is the language selected in onboarding.
    if (!isRealVaultOpen || !isAccountLinked(onboarding.step)) return;
    if (account.overriddenLanguage !== null) store.dispatch(languageOverridden(null));
    if (account.displayNameOverride !== null) store.dispatch(displayNameOverridden(null));
  };
  const stopFunctions = [
    vault.state.subscribe(resetOverrides),
    watchStore(store, (state) => state.onboarding.step, resetOverrides),
  ];
  return () => stopFunctions.forEach((stop) => stop());
};

export const startSettings: StartFeature = (runtime) => {
  const stopFunctions = [startDisguise, startOverrideReset, startPreferenceSync].map((start) =>
    start(runtime),
  );
  return () => stopFunctions.forEach((stop) => stop());
};
