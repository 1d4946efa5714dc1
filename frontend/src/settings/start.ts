import { languageOverridden } from '../account/slice';
import { isVisiblyOpen } from '../alerts/state';
import { isAccountLinked } from '../onboarding/slice';
import { calculatorShown } from '../quick-exit/slice';
import type { StartFeature } from '../runtime/runtime';
import { watchStore } from '../store/watch-store';
import { getVault } from '../vault/get-vault';
import { startPreferenceSync } from './preference-sync';
import { DECOY_PREFERENCES_RECORD } from './records';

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

/** Displays the decoy's language for as long as the decoy is open. */
const startDecoyLanguage: StartFeature = (runtime) => {
  const { store } = runtime;
  const { records } = getVault(runtime);
  const applyLanguage = (): void => {
    // Before an account is linked, the override is the language selected in onboarding.
    if (!isAccountLinked(store.getState().onboarding.step)) return;
    const language = records.getList(DECOY_PREFERENCES_RECORD).records[0]?.language ?? null;
    if (language !== null || store.getState().account.overriddenLanguage !== null) {
      store.dispatch(languageOverridden(language));
    }
  };
  applyLanguage();
  const stopFunctions = [
    records.changes.subscribe(applyLanguage),
    watchStore(store, (state) => state.onboarding.step, applyLanguage),
  ];
  return () => stopFunctions.forEach((stop) => stop());
};

export const startSettings: StartFeature = (runtime) => {
  const stopFunctions = [startDisguise, startDecoyLanguage, startPreferenceSync].map((start) =>
    start(runtime),
  );
  return () => stopFunctions.forEach((stop) => stop());
};
