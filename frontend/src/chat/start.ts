import type { StartFeature } from '../runtime/runtime';
import { watchStore } from '../store/watch-store';
import { getVault } from '../vault/get-vault';
import { getChatSession } from './chat-session';

/** Takes the conversation off the screen whenever somebody else could be the next to see it. */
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
