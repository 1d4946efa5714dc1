import { languageChanged, languageOverridden } from '../account/slice';
import type { Language } from '../i18n/languages';
import { stepChanged } from '../onboarding/slice';
import type { Runtime } from '../runtime/runtime';
import { getVault } from '../vault/get-vault';

/** After a sign-out or deletion in the decoy the store still holds the real account, which must not change. */
export function selectOnboardingLanguage({ store }: Runtime, language: Language): void {
  const hasAccount = store.getState().account.phone !== null;
  store.dispatch(hasAccount ? languageOverridden(language) : languageChanged(language));
}

/**
 * Only a new account continues with the name and contacts steps. They need no PIN, so they would
 * expose those of an existing account. A new account and the decoy keep the language on screen.
 */
export function finishVaultStep(runtime: Runtime, result: 'created' | 'restored'): void {
  const { store } = runtime;
  const { account, contacts } = store.getState();
  const isDecoy = getVault(runtime).isDecoyOpen();
  const isNewAccount = result === 'created' && !isDecoy && contacts.items.length === 0;
  if (isNewAccount) store.dispatch(languageChanged(account.language));
  store.dispatch(stepChanged(isNewAccount ? 'name' : 'location'));
}
