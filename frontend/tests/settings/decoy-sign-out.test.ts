import { waitFor } from '@testing-library/react-native';

import { getAccountLanguage, signedIn } from '../../src/account/slice';
import { contactRemoved } from '../../src/contacts/slice';
import { signOutOfPhone } from '../../src/settings/leave-account';
import { finishVaultStep, selectOnboardingLanguage } from '../../src/settings/onboarding-preferences';
import { switchAccount } from '../../src/vault/account/account-actions';
import { CONTACT, createOpenRuntime, DURESS_PIN, NEW_PIN, openDecoy, PIN } from './support';

/** Ends in onboarding with Afrikaans selected; the real account is in English. */
async function signOutInDecoy() {
  const context = await createOpenRuntime();
  const { runtime, vault } = context;
  await openDecoy(runtime);
  await signOutOfPhone(runtime);
  selectOnboardingLanguage(runtime, 'af');
  const linkVault = (pin: string) =>
    switchAccount(runtime, () => vault.account.createVault({ pin, sessionToken: 'new-token' }));
  return { ...context, linkVault, getState: () => runtime.store.getState() };
}

it("displays the selected language without changing the account's", async () => {
  const { account } = (await signOutInDecoy()).getState();
  expect([account.language, getAccountLanguage(account)]).toEqual(['af', 'en']);
});

it("returns to the account's language with the real PIN", async () => {
  const { runtime, linkVault, getState } = await signOutInDecoy();
  await linkVault(PIN);
  finishVaultStep(runtime, 'restored');
  expect(getState().account).toMatchObject({ language: 'en', overriddenLanguage: null });
});

it('keeps the selected language in the decoy alone', async () => {
  const { runtime, linkVault, getState } = await signOutInDecoy();
  await linkVault(DURESS_PIN);
  finishVaultStep(runtime, 'restored');
  await waitFor(() => expect(getState().account).toMatchObject({ language: 'af', overriddenLanguage: 'en' }));
});

it('gives a new account the selected language', async () => {
  const { runtime, linkVault, getState } = await signOutInDecoy();
  await linkVault(NEW_PIN);
  finishVaultStep(runtime, 'created');
  expect(getState().account).toMatchObject({ language: 'af', overriddenLanguage: null });
});

it.each([PIN, DURESS_PIN])('skips the name and contacts steps of a nameless account, pin=%s', async (pin) => {
  const { runtime, linkVault, getState } = await signOutInDecoy();
  await linkVault(pin);
  finishVaultStep(runtime, 'created');
  expect(getState().onboarding.step).toBe('location');
});

it('sends nothing of the real account to the session of a new sign-in', async () => {
  const { runtime, api } = await signOutInDecoy();
  jest.useFakeTimers();
  await runtime.session.setToken('new-token');
  runtime.store.dispatch(signedIn({ phone: '+27825550123' }));
  runtime.store.dispatch(contactRemoved(CONTACT.id));
  await jest.advanceTimersByTimeAsync(100);
  jest.useRealTimers();
  expect(api.requests.filter(({ headers }) => headers.authorization === 'Bearer new-token')).toEqual([]);
});
