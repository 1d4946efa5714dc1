import type { StartFeature } from '../runtime/runtime';
import { watchStore } from '../store/watch-store';
import { getVault } from '../vault/get-vault';
import { getChatSession } from './chat-session';

/** Closes the conversation on backgrounding, quick exit, a lock, an unlock or a change of account. */
export const startChat: StartFeature = (runtime) => {
  const session = getChatSession(runtime);
  const stopFunctions = [
    runtime.adapters.platform.appState.subscribe((status) => {
      if (status === 'background') session.closeConversation();
    }),
    watchStore(
      runtime.store,
      (state) => state.quickExit.isCalculatorShown,
      () => session.closeConversation(),
    ),
    watchStore(
      runtime.store,
      (state) => state.onboarding.step,
      () => session.resetState(),
    ),
    getVault(runtime).state.subscribe((state) => session.handleVaultState(state)),
    () => session.resetState(),
  ];
  return () => stopFunctions.forEach((stop) => stop());
};
