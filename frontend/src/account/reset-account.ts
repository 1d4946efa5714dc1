import type { Runtime } from '../runtime/runtime';
import { storeReset } from '../store/store';
import { languageChanged } from './slice';

/** Drops the session and the account's state, which returns the app to onboarding. */
export async function resetAccount({ session, store, queryClient, flushStore }: Runtime): Promise<void> {
  await session.setToken(null);
  const { language } = store.getState().account;
  store.dispatch(storeReset());
  store.dispatch(languageChanged(language));
  queryClient.clear();
  await flushStore();
}
