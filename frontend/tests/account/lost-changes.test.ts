import { waitFor } from '@testing-library/react-native';

import { TIMER_COMPARISON_INTERVAL_MS } from '../../src/account/lost-changes';
import { timerConfirmed } from '../../src/check-in/slice';
import { contactRemoved, contactsRestored } from '../../src/contacts/slice';
import type { Runtime } from '../../src/runtime/runtime';
import { updatePreferences } from '../../src/settings/preferences';
import { EMPTY_EMERGENCY_PROFILE, saveEmergencyProfile } from '../../src/settings/records';
import { switchAccount } from '../../src/vault/account/account-actions';
import { CONTACT, createOpenRuntime, leaveAndReturn, PIN, PROFILE } from '../settings/support';
import { flushMicrotasks } from '../vault/test-phone';

async function createRuntimeWithLostRemoval() {
  const context = await createOpenRuntime();
  context.runtime.store.dispatch(contactRemoved(CONTACT.id));
  await flushMicrotasks();
  context.api.contacts = [CONTACT];
  return context;
}

function startTimer({ store }: Runtime) {
  const startedAtMs = Date.now();
  store.dispatch(timerConfirmed({ id: 'timer', startedAtMs, deadlineAtMs: startedAtMs + 3_600_000 }));
}

describe('a contact removal that the server lost', () => {
  it('is sent again on a return to the app, while locked', async () => {
    const { adapters, api } = await createRuntimeWithLostRemoval();

    await leaveAndReturn(adapters);
    await flushMicrotasks();

    expect(api.contacts).toEqual([]);
  });

  it('is sent again when a check-in timer starts', async () => {
    const { runtime, api } = await createRuntimeWithLostRemoval();

    startTimer(runtime);
    await flushMicrotasks();

    expect(api.contacts).toEqual([]);
  });

  it("is sent again from a running timer's location task", async () => {
    const { runtime, adapters, api } = await createRuntimeWithLostRemoval();
    startTimer(runtime);
    await flushMicrotasks();
    api.contacts = [CONTACT];
    adapters.platform.clock.advance(TIMER_COMPARISON_INTERVAL_MS);

    await adapters.alerts.location.emitFix();
    await flushMicrotasks();

    expect(api.contacts).toEqual([]);
  });
});

it('sends nothing while the server is current', async () => {
  const { adapters, api } = await createOpenRuntime();
  await flushMicrotasks();
  api.requests.length = 0;

  await leaveAndReturn(adapters);
  await flushMicrotasks();

  expect(api.requests.filter(({ method }) => method !== 'GET')).toEqual([]);
});

it("keeps the server's contacts if the phone's list was never sent from this phone", async () => {
  const { runtime, adapters, api } = await createOpenRuntime();
  await flushMicrotasks();
  runtime.store.dispatch(contactsRestored([]));

  await leaveAndReturn(adapters);
  await flushMicrotasks();

  expect(api.contacts).toEqual([CONTACT]);
});

it('sends a lost display name again', async () => {
  const { adapters, api } = await createOpenRuntime();
  await flushMicrotasks();
  api.account.displayName = 'Earlier';

  await leaveAndReturn(adapters);
  await flushMicrotasks();

  expect(api.account.displayName).toBe('Thandi');
});

it.each([true, false])('sends a lost isLocationSecret=%s again', async (isLocationSecret) => {
  const { runtime, adapters, api } = await createOpenRuntime();
  await updatePreferences(runtime, { isLocationSecret });
  await flushMicrotasks();
  api.preferences.isLocationSecret = !isLocationSecret;

  await leaveAndReturn(adapters);
  await flushMicrotasks();

  expect(api.preferences.isLocationSecret).toBe(isLocationSecret);
});

it('keeps the location secrecy that an earlier phone set', async () => {
  const { adapters, api } = await createOpenRuntime();
  api.preferences.isLocationSecret = true;

  await leaveAndReturn(adapters);
  await flushMicrotasks();

  expect(api.preferences.isLocationSecret).toBe(true);
});

it('sends a lost emergency profile again at the next unlock', async () => {
  const { runtime, api, vault } = await createOpenRuntime();
  await saveEmergencyProfile(runtime, PROFILE);
  await flushMicrotasks();
  vault.lock();
  api.preferences.emergencyProfile = EMPTY_EMERGENCY_PROFILE;

  await vault.unlock(PIN);

  await waitFor(() => expect(api.preferences.emergencyProfile).toEqual(PROFILE));
});

describe('reconnecting after the server lost the session', () => {
  it("keeps the phone's contacts and sends them", async () => {
    const { runtime, api, vault } = await createRuntimeWithLostRemoval();
    api.on('GET /vault/usage', () => ({ status: 401, body: { code: 'unauthenticated' } }));
    api.on('POST /auth/restorations', () => ({
      body: { token: 'new-token', displayName: 'Thandi', contacts: [CONTACT], wasDeleted: false },
    }));
    await vault.backup.refreshUsage();

    await switchAccount(runtime, () => vault.account.linkOpenVault('sign-in-token'));
    await flushMicrotasks();

    expect([runtime.store.getState().contacts.items, api.contacts]).toEqual([[], []]);
  });
});
