import { screen, waitFor } from '@testing-library/react-native';

import { deleteAccountAndLocalData, signOutOfPhone } from '../../src/settings/leave-account';
import { updatePreferences } from '../../src/settings/preferences';
import { saveEmergencyProfile } from '../../src/settings/records';
import { renderApp } from '../support/render-app';
import { restartRuntime, TEST_TOKEN } from '../support/runtime';
import {
  createOpenRuntime,
  createOpenVault,
  enterPin,
  FakeSettingsApi,
  openDecoy,
  PIN,
  pressControl,
  PROFILE,
  REMINDER,
  saveEntry,
} from './support';

describe('spec check 12, deletion', () => {
  it('wipes files, secure storage, caches and scheduled notifications, and returns to onboarding', async () => {
    const { runtime, adapters, api, navigate } = await renderApp({
      api: new FakeSettingsApi(),
      async prepare(preparedRuntime) {
        await createOpenVault(preparedRuntime);
        await saveEntry(preparedRuntime, 'What happened');
        await saveEmergencyProfile(preparedRuntime, PROFILE);
      },
    });
    const { secureStorage, keyValueStorage } = adapters.platform;
    await adapters.reminders.reminders.scheduleReminder(REMINDER);
    await keyValueStorage.setItem('unreadable:1:persist:contacts', 'ciphertext');
    runtime.queryClient.setQueryData(['nearby'], 'Soweto');
    await navigate('DeleteAccount');
    await enterPin(PIN);
    await pressControl('delete-account');
    adapters.vault.files.addPickedFile('photo.jpg', new Uint8Array(8));

    await pressControl('delete-account-dialog-confirm');

    expect(await screen.findByTestId('onboarding-language')).toBeOnTheScreen();
    await waitFor(() => expect([...adapters.vault.files.contents.keys()]).toEqual([]));
    await waitFor(() => expect([...secureStorage.items.keys()]).toEqual(['store-device-key']));
    expect(adapters.reminders.reminders.getScheduledReminders()).toEqual([]);
    expect(runtime.queryClient.getQueryData(['nearby'])).toBeUndefined();
    expect(keyValueStorage.items.has('unreadable:1:persist:contacts')).toBe(false);
    expect(api.getRequests('POST /account/deletion')).toHaveLength(1);
  });

  it('leaves nothing of the account in the persisted store', async () => {
    const { runtime, adapters } = await createOpenRuntime();
    adapters.platform.network.setOnline(false);
    await saveEmergencyProfile(runtime, PROFILE);
    await deleteAccountAndLocalData(runtime);

    const { store } = (await restartRuntime(runtime)).runtime;
    expect(JSON.stringify(store.getState())).not.toMatch(/Thandi|Lerato|Blue gate|\+2782|test-token/);
  });

  it('delivers an offline request after a restart, once the phone is online', async () => {
    const { runtime, adapters, api } = await createOpenRuntime();
    adapters.platform.network.setOnline(false);
    await deleteAccountAndLocalData(runtime);
    expect([...adapters.vault.files.contents.keys()]).toEqual([]);
    await restartRuntime(runtime);
    expect(api.getRequests('POST /account/deletion')).toEqual([]);

    adapters.platform.network.setOnline(true);

    await waitFor(() =>
      expect([...adapters.platform.secureStorage.items.keys()]).toEqual(['store-device-key']),
    );
    expect(api.getRequests('POST /account/deletion')).toMatchObject([
      { headers: { authorization: `Bearer ${TEST_TOKEN}` } },
    ]);
  });
});

it('keeps the disguise after a deletion', async () => {
  const { runtime } = await createOpenRuntime();
  await updatePreferences(runtime, { isDisguised: true });
  await deleteAccountAndLocalData(runtime);
  expect((await restartRuntime(runtime)).runtime.store.getState().quickExit.isCalculatorShown).toBe(true);
});

it('cancels reminders at sign-out', async () => {
  const { runtime, adapters } = await createOpenRuntime();
  await adapters.reminders.reminders.scheduleReminder(REMINDER);
  await signOutOfPhone(runtime);
  expect(adapters.reminders.reminders.getScheduledReminders()).toEqual([]);
});

it.each([signOutOfPhone, deleteAccountAndLocalData])(
  'keeps the real reminders after %p in the decoy',
  async (leaveAccount) => {
    const { runtime, adapters } = await createOpenRuntime();
    await adapters.reminders.reminders.scheduleReminder(REMINDER);
    await openDecoy(runtime);
    await leaveAccount(runtime);
    expect(adapters.reminders.reminders.getScheduledReminders()).toEqual([REMINDER]);
  },
);
