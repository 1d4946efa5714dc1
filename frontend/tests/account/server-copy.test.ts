import { displayNameChanged, languageChanged } from '../../src/account/slice';
import { contactSaved, MAX_CONTACT_COUNT } from '../../src/contacts/slice';
import { stepChanged } from '../../src/onboarding/slice';
import { getBackgroundSync } from '../../src/runtime/background-sync';
import type { Runtime } from '../../src/runtime/runtime';
import { updatePreferences } from '../../src/settings/preferences';
import { EMPTY_EMERGENCY_PROFILE, saveEmergencyProfile } from '../../src/settings/records';
import { signOut, switchAccount } from '../../src/vault/account/account-actions';
import { getVault } from '../../src/vault/get-vault';
import { setOnline } from '../alerts/support';
import { FakeHttpApi } from '../fakes/http-api';
import { CONTACT, createOpenVault, DURESS_PIN, NEW_PIN, openDecoy, PIN, PROFILE } from '../settings/support';
import {
  createFakeAdapters,
  createTestRuntime,
  restartRuntime,
  TEST_PHONE,
  TEST_TOKEN,
} from '../support/runtime';
import { flushMicrotasks } from '../vault/test-phone';

const NEW_TOKEN = 'new-token';
const createContact = (index: number) => ({ ...CONTACT, id: `id-${index}`, phone: `+2772555011${index}` });
const OTHER_CONTACT = createContact(8);
const ADDED_CONTACT = createContact(9);

function createServerCopy() {
  return {
    contacts: [] as (typeof CONTACT)[],
    account: { phone: TEST_PHONE, language: 'en', displayName: '' },
    preferences: { isLocationSecret: false, emergencyProfile: EMPTY_EMERGENCY_PROFILE },
  };
}

/** A phone with one vault, and a server with one account for each of two session tokens. */
async function createFirstVault() {
  const api = new FakeHttpApi();
  const [firstCopy, secondCopy] = [createServerCopy(), createServerCopy()];
  const adapters = createFakeAdapters(api);
  const { runtime } = await createTestRuntime({ adapters, prepare: addRoutesAndVault });
  function addRoutesAndVault(newRuntime: Runtime) {
    const routes = [
      ['PUT', '/contacts', 'contacts'],
      ['PATCH', '/account', 'account'],
      ['PUT', '/alerts/preferences', 'preferences'],
    ] as const;
    for (const [method, path, key] of routes) {
      for (const route of [`GET ${path}`, `${method} ${path}`]) {
        api.on(route, ({ headers, body }) => {
          if (!adapters.platform.network.getState().isOnline) return 'network-error';
          const copy = headers.authorization === `Bearer ${TEST_TOKEN}` ? firstCopy : secondCopy;
          if (body) copy[key] = key === 'account' ? { ...copy.account, ...body } : body;
          return { body: copy[key] };
        });
      }
    }
    return createOpenVault(newRuntime);
  }
  const vault = getVault(runtime);
  async function compareCopies() {
    await setOnline(adapters, true);
    await flushMicrotasks();
    await setOnline(adapters, false);
    await setOnline(adapters, true);
    await flushMicrotasks();
  }
  await compareCopies();
  return {
    api,
    runtime,
    adapters,
    vault,
    firstCopy,
    secondCopy,
    compareCopies,
    async returnOffline(pin: string) {
      await setOnline(adapters, false);
      await vault.unlock(pin);
      await switchAccount(runtime, () => vault.account.makeOpenVaultPrimary());
    },
    restoreFirstAccount: () =>
      api.on('POST /auth/restorations', () => ({
        body: { token: TEST_TOKEN, displayName: 'Thandi', contacts: firstCopy.contacts, wasDeleted: false },
      })),
  };
}

/** Release 1.0.0 created a second vault without a snapshot of the first. */
async function createSecondVaultWithoutSnapshot() {
  const context = await createFirstVault();
  const { runtime, vault, compareCopies } = context;
  await vault.account.createVault({ pin: NEW_PIN, sessionToken: NEW_TOKEN });
  await runtime.session.setToken(NEW_TOKEN);
  runtime.store.dispatch(contactSaved(OTHER_CONTACT));
  await updatePreferences(runtime, { displayName: 'Other', isLocationSecret: true });
  await compareCopies();
  return context;
}

describe('an offline return to a vault without a snapshot', () => {
  async function createReturnedRuntime() {
    const context = await createSecondVaultWithoutSnapshot();
    await context.returnOffline(PIN);
    return context;
  }

  it('fetches the contacts, name and secrecy when the network returns', async () => {
    const { runtime, compareCopies } = await createReturnedRuntime();
    await compareCopies();
    expect(runtime.store.getState()).toMatchObject({
      contacts: { items: [CONTACT] },
      account: { displayName: 'Thandi' },
      alerts: { isLocationSecret: false },
    });
  });

  it('fetches the contacts in the background task after a restart', async () => {
    const { runtime, adapters } = await createReturnedRuntime();
    const restarted = (await restartRuntime(runtime)).runtime;
    const networkState = adapters.platform.network.getState();
    await flushMicrotasks();
    jest.spyOn(adapters.platform.network, 'getState').mockReturnValue({ ...networkState, isOnline: true });
    await getBackgroundSync(restarted).run();
    expect(restarted.store.getState().contacts.items).toEqual([CONTACT]);
  });

  it("sends nothing of the other vault's", async () => {
    const { firstCopy, compareCopies } = await createReturnedRuntime();
    await compareCopies();
    expect(firstCopy).toMatchObject({
      contacts: [CONTACT],
      account: { displayName: 'Thandi' },
      preferences: { isLocationSecret: false },
    });
  });

  it("adds a contact that was saved offline to the server's list", async () => {
    const { runtime, firstCopy, compareCopies } = await createReturnedRuntime();
    runtime.store.dispatch(contactSaved(ADDED_CONTACT));
    await compareCopies();
    expect(firstCopy.contacts).toEqual([CONTACT, ADDED_CONTACT]);
  });

  it('lists a number once if it was saved offline too', async () => {
    const { runtime, firstCopy, compareCopies } = await createReturnedRuntime();
    runtime.store.dispatch(contactSaved({ ...CONTACT, id: 'again' }));
    await compareCopies();
    expect(firstCopy.contacts).toEqual([{ ...CONTACT, id: 'again' }]);
  });

  it("keeps the server's list if it is full", async () => {
    const { runtime, firstCopy, compareCopies } = await createReturnedRuntime();
    const fullList = Array.from({ length: MAX_CONTACT_COUNT }, (_, index) => createContact(index));
    firstCopy.contacts = fullList;
    runtime.store.dispatch(contactSaved(ADDED_CONTACT));
    await compareCopies();
    expect(firstCopy.contacts).toEqual(fullList);
  });

  it('keeps a secrecy that was chosen offline', async () => {
    const { runtime, firstCopy, compareCopies } = await createReturnedRuntime();
    await updatePreferences(runtime, { isLocationSecret: true });
    await compareCopies();
    expect(runtime.store.getState().alerts.isLocationSecret).toBe(true);
    expect(firstCopy.preferences.isLocationSecret).toBe(true);
  });

  it('still fetches after another switch and return', async () => {
    const { runtime, returnOffline, compareCopies } = await createReturnedRuntime();
    await returnOffline(NEW_PIN);
    await returnOffline(PIN);
    await compareCopies();
    expect(runtime.store.getState()).toMatchObject({
      contacts: { items: [CONTACT] },
      account: { displayName: 'Thandi' },
    });
  });
});

it("keeps a newer vault's secrecy when it is reopened offline", async () => {
  const { runtime, vault, secondCopy, returnOffline, compareCopies } = await createFirstVault();
  await switchAccount(runtime, () => vault.account.createVault({ pin: NEW_PIN, sessionToken: NEW_TOKEN }));
  await updatePreferences(runtime, { isLocationSecret: true });
  await compareCopies();
  await returnOffline(PIN);
  await returnOffline(NEW_PIN);
  await compareCopies();
  expect(secondCopy.preferences.isLocationSecret).toBe(true);
});

it("keeps a restored account's secrecy apart from that of the vault that was left", async () => {
  const { runtime, vault, firstCopy, compareCopies } = await createSecondVaultWithoutSnapshot();
  await vault.unlock(PIN);
  await switchAccount(runtime, async () => ({
    ...(await vault.account.makeOpenVaultPrimary()),
    result: 'restored',
    profile: { displayName: 'Thandi', contacts: [CONTACT] },
  }));
  await compareCopies();
  expect(firstCopy.preferences.isLocationSecret).toBe(false);
});

it("keeps the server's copy after a sign-out and sign-in", async () => {
  const { runtime, vault, firstCopy, compareCopies, restoreFirstAccount } = await createFirstVault();
  await updatePreferences(runtime, { isLocationSecret: true });
  await compareCopies();
  const expectedCopy = structuredClone(firstCopy);
  await signOut(runtime);
  restoreFirstAccount();
  await runtime.session.setToken(NEW_TOKEN);
  await vault.unlock(PIN);
  await switchAccount(runtime, () => vault.account.linkOpenVault(NEW_TOKEN), TEST_PHONE);
  runtime.store.dispatch(stepChanged('complete'));
  await compareCopies();
  expect(firstCopy).toEqual(expectedCopy);
});

describe('an unreadable slice', () => {
  async function restartWithUnreadableSlice(sliceName: string) {
    const context = await createFirstVault();
    const { runtime, adapters, compareCopies } = context;
    runtime.store.dispatch(languageChanged('zu'));
    await updatePreferences(runtime, { isLocationSecret: true });
    await compareCopies();
    await setOnline(adapters, false);
    await runtime.flushStore();
    await adapters.platform.keyValueStorage.setItem(`persist:${sliceName}`, 'damaged');
    return { ...context, runtime: (await restartRuntime(runtime)).runtime };
  }

  it("does not replace the server's contacts", async () => {
    const { runtime, firstCopy, compareCopies } = await restartWithUnreadableSlice('contacts');
    runtime.store.dispatch(contactSaved(ADDED_CONTACT));
    await compareCopies();
    expect(firstCopy.contacts).toEqual([CONTACT, ADDED_CONTACT]);
  });

  it('does not end location secrecy', async () => {
    const { firstCopy, compareCopies } = await restartWithUnreadableSlice('alerts');
    await compareCopies();
    expect(firstCopy.preferences.isLocationSecret).toBe(true);
  });

  it("gets the server's name and language", async () => {
    const { runtime, compareCopies } = await restartWithUnreadableSlice('account');
    await compareCopies();
    expect(runtime.store.getState().account).toMatchObject({ displayName: 'Thandi', language: 'zu' });
  });
});

describe('the decoy', () => {
  it("changes nothing in the server's copy", async () => {
    const { runtime, firstCopy, compareCopies } = await createFirstVault();
    const expectedCopy = structuredClone(firstCopy);
    await openDecoy(runtime);
    await updatePreferences(runtime, { displayName: 'Decoy', language: 'af', isLocationSecret: true });
    await saveEmergencyProfile(runtime, PROFILE);
    await compareCopies();
    expect(firstCopy).toEqual(expectedCopy);
  });

  it("keeps a disconnected vault's contacts through a sign-in with the duress PIN", async () => {
    const { api, runtime, vault, firstCopy, compareCopies, restoreFirstAccount } = await createFirstVault();
    api.on('GET /vault/usage', () => ({ status: 401, body: { code: 'unauthenticated' } }));
    await vault.backup.refreshUsage();
    await openDecoy(runtime);
    await switchAccount(runtime, () =>
      vault.account.createVault({ pin: DURESS_PIN, sessionToken: NEW_TOKEN }),
    );
    restoreFirstAccount();
    await vault.unlock(PIN);
    await switchAccount(runtime, () => vault.account.linkOpenVault('sign-in-token'));
    await compareCopies();
    expect(firstCopy.contacts).toEqual([CONTACT]);
  });
});

describe('an interrupted switch', () => {
  it("sends no emergency profile under the previous vault's session", async () => {
    const { runtime, vault, firstCopy, compareCopies } = await createFirstVault();
    await vault.account.createVault({ pin: NEW_PIN, sessionToken: NEW_TOKEN });
    await saveEmergencyProfile(runtime, PROFILE);
    await compareCopies();
    expect(firstCopy.preferences.emergencyProfile).toEqual(EMPTY_EMERGENCY_PROFILE);
  });

  it("sends no contacts or name of the previous vault under the next one's session", async () => {
    const { runtime, vault, firstCopy, compareCopies } = await createFirstVault();
    await switchAccount(runtime, () => vault.account.createVault({ pin: NEW_PIN, sessionToken: NEW_TOKEN }));
    runtime.store.dispatch(contactSaved(OTHER_CONTACT));
    runtime.store.dispatch(displayNameChanged('Other'));
    await compareCopies();
    await runtime.session.setToken(TEST_TOKEN);
    await compareCopies();
    expect(firstCopy).toMatchObject({ contacts: [CONTACT], account: { displayName: 'Thandi' } });
  });
});
