import { signedIn } from '../../src/account/slice';
import { contactSaved } from '../../src/contacts/slice';
import { deleteAccount, signOut, switchAccount } from '../../src/vault/account/account-actions';
import { getVault } from '../../src/vault/get-vault';
import { createTestRuntime, TEST_PHONE, TEST_TOKEN } from '../support/runtime';
import { createLockedVault, TEST_PIN } from './screen-helpers';
import { DURESS_PIN, OTHER_PIN } from './test-phone';

const CONTACT = { id: 'contact', name: 'Lerato', phone: '+27825550111', notifyOnPanic: true };

async function createUnlockedRuntime(pin: string) {
  const { runtime } = await createTestRuntime({ prepare: createLockedVault });
  const vault = getVault(runtime);
  runtime.store.dispatch(contactSaved(CONTACT));
  await vault.unlock(TEST_PIN);
  await vault.credentials.setDuressPin(DURESS_PIN, { raisesSilentAlert: false });
  await vault.unlock(pin);
  return { runtime, vault };
}

describe.each([
  ['signOut', signOut],
  ['deleteAccount', deleteAccount],
])('%s', (_name, leaveAccount) => {
  it('drops the session and contacts and returns to onboarding', async () => {
    const { runtime } = await createUnlockedRuntime(TEST_PIN);
    await leaveAccount(runtime);
    expect(runtime.session.getToken()).toBeNull();
    expect(runtime.store.getState()).toMatchObject({
      onboarding: { step: 'language' },
      contacts: { items: [] },
    });
  });

  it('only returns to onboarding in the decoy', async () => {
    const { runtime } = await createUnlockedRuntime(DURESS_PIN);
    await leaveAccount(runtime);
    expect(runtime.session.getToken()).toBe(TEST_TOKEN);
    expect(runtime.store.getState()).toMatchObject({
      onboarding: { step: 'language' },
      contacts: { items: [CONTACT] },
    });
  });
});

it('moves to an account with no contacts when she starts a new vault', async () => {
  const { runtime, vault } = await createUnlockedRuntime(TEST_PIN);
  await switchAccount(runtime, () =>
    vault.account.createVault({ pin: OTHER_PIN, sessionToken: 'new-token' }),
  );
  expect(runtime.session.getToken()).toBe('new-token');
  expect(runtime.store.getState().contacts.items).toEqual([]);
});

it("shows a reopened account's own number, not the one that was just verified", async () => {
  const { runtime, api } = await createTestRuntime({ prepare: createLockedVault });
  api.on('GET /account', () => ({ body: { phone: TEST_PHONE, displayName: 'Thandi' } }));
  api.on('GET /contacts', () => ({ body: [] }));
  runtime.store.dispatch(signedIn({ phone: '+27825550100' }));
  await switchAccount(runtime, () =>
    getVault(runtime).account.createVault({ pin: TEST_PIN, sessionToken: 'new-token' }),
  );
  expect(runtime.store.getState().account.phone).toBe(TEST_PHONE);
});
