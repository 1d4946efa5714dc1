import { waitFor } from '@testing-library/react-native';

import { deleteAccountAndLocalData } from '../../src/settings/leave-account';
import { getPreferences, updatePreferences } from '../../src/settings/preferences';
import { saveEmergencyProfile } from '../../src/settings/records';
import { switchAccount } from '../../src/vault/account/account-actions';
import { getVault } from '../../src/vault/get-vault';
import { restartRuntime } from '../support/runtime';
import { createOpenRuntime, DURESS_PIN, NEW_PIN, openDecoy, PIN, PROFILE } from './support';

describe('sync', () => {
  it('applies location secrecy on the phone while offline', async () => {
    const { runtime, adapters } = await createOpenRuntime();
    adapters.platform.network.setOnline(false);
    await updatePreferences(runtime, { isLocationSecret: true });
    expect(runtime.store.getState().alerts.isLocationSecret).toBe(true);
  });

  it('sends offline changes after a restart, while locked', async () => {
    const { runtime, adapters, api } = await createOpenRuntime();
    adapters.platform.network.setOnline(false);
    await saveEmergencyProfile(runtime, PROFILE);
    await updatePreferences(runtime, { isLocationSecret: true });
    await restartRuntime(runtime);
    adapters.platform.network.setOnline(true);
    await waitFor(() =>
      expect(api.preferences).toEqual({ isLocationSecret: true, emergencyProfile: PROFILE }),
    );
  });

  it("keeps the server's profile when only location secrecy changes", async () => {
    const { runtime, api } = await createOpenRuntime();
    api.preferences.emergencyProfile = PROFILE;
    await updatePreferences(runtime, { isLocationSecret: true });
    await waitFor(() =>
      expect(api.preferences).toEqual({ isLocationSecret: true, emergencyProfile: PROFILE }),
    );
  });

  it('sends a change that is made during a request', async () => {
    const { runtime, api } = await createOpenRuntime();
    api.on('PUT /alerts/preferences', async ({ body }) => {
      if (body.isLocationSecret) await updatePreferences(runtime, { isLocationSecret: false });
      return { body };
    });
    await updatePreferences(runtime, { isLocationSecret: true });
    await waitFor(() => expect(runtime.store.getState().settings.pendingPreferences).toBeNull());
    expect(api.getRequests('PUT /alerts/preferences').map(({ body }) => body.isLocationSecret)).toEqual([
      true,
      false,
    ]);
  });

  it("never sends an earlier account's profile to a new account", async () => {
    const { runtime, adapters, api, vault } = await createOpenRuntime();
    adapters.platform.network.setOnline(false);
    await saveEmergencyProfile(runtime, PROFILE);
    await switchAccount(runtime, () =>
      vault.account.createVault({ pin: NEW_PIN, sessionToken: 'new-token' }),
    );
    adapters.platform.network.setOnline(true);
    await waitFor(() => expect(runtime.store.getState().settings.pendingPreferences).toBeNull());
    expect(api.getRequests('PUT /alerts/preferences').map(({ headers }) => headers.authorization)).toEqual([
      'Bearer test-token',
    ]);
  });
});

describe('in the decoy', () => {
  const changes = {
    language: 'af',
    displayName: 'Other',
    isLocationSecret: true,
    isDisguised: true,
  } as const;

  it('hides that the location is secret', async () => {
    const { runtime, vault } = await createOpenRuntime();
    await updatePreferences(runtime, { isLocationSecret: true });
    await openDecoy(runtime);
    expect(getPreferences(runtime.store.getState(), vault).isLocationSecret).toBe(false);
  });

  it('shows its own changes again at the next duress unlock', async () => {
    const { runtime, vault } = await createOpenRuntime();
    await openDecoy(runtime);
    await updatePreferences(runtime, changes);
    vault.lock();
    await vault.unlock(DURESS_PIN);
    await vault.records.waitUntilReady();
    expect(getPreferences(runtime.store.getState(), vault)).toEqual(changes);
  });

  async function changeAndRestart() {
    const { runtime, adapters } = await createOpenRuntime();
    await openDecoy(runtime);
    await updatePreferences(runtime, changes);
    const restarted = (await restartRuntime(runtime)).runtime;
    const vault = getVault(restarted);
    return { adapters, vault, getShownPreferences: () => getPreferences(restarted.store.getState(), vault) };
  }

  it('keeps the name and language on screen while locked, also after a restart', async () => {
    const { getShownPreferences } = await changeAndRestart();

    expect(getShownPreferences()).toMatchObject({ language: 'af', displayName: 'Other' });
  });

  it('changes the launcher icon', async () => {
    const { adapters } = await changeAndRestart();

    expect(adapters.launcher.isDisguised).toBe(true);
  });

  it('returns to the real name, language and location secrecy with the real PIN', async () => {
    const { vault, getShownPreferences } = await changeAndRestart();

    await vault.unlock(PIN);

    expect(getShownPreferences()).toMatchObject({
      language: 'en',
      displayName: 'Thandi',
      isLocationSecret: false,
    });
  });

  it('shows no name after its account is deleted', async () => {
    const { runtime, vault } = await createOpenRuntime();
    await openDecoy(runtime);

    await deleteAccountAndLocalData(runtime);

    expect(getPreferences(runtime.store.getState(), vault).displayName).toBe('');
  });

  it('queues nothing for the server', async () => {
    const { runtime, adapters } = await createOpenRuntime();
    await waitFor(() => expect(runtime.store.getState().account.hasUnsyncedProfile).toBe(false));
    adapters.platform.network.setOnline(false);
    await openDecoy(runtime);
    await updatePreferences(runtime, changes);
    await saveEmergencyProfile(runtime, PROFILE);
    expect(runtime.store.getState()).toMatchObject({
      account: { hasUnsyncedProfile: false },
      settings: { pendingPreferences: null },
    });
  });

  it("syncs the account's language and not the decoy's", async () => {
    const { runtime, adapters, api } = await createOpenRuntime();
    adapters.platform.network.setOnline(false);
    await updatePreferences(runtime, { language: 'zu' });
    await openDecoy(runtime);
    await updatePreferences(runtime, { language: 'af' });
    adapters.platform.network.setOnline(true);
    await waitFor(() => expect(api.getRequests('PATCH /account').at(-1)?.body.language).toBe('zu'));
  });
});

describe('disguise', () => {
  async function createDisguisedRuntime() {
    const context = await createOpenRuntime();
    await updatePreferences(context.runtime, { isDisguised: true });
    return {
      ...context,
      isCalculatorShown: () => context.runtime.store.getState().quickExit.isCalculatorShown,
    };
  }

  it('starts in the calculator', async () => {
    const { runtime } = await createDisguisedRuntime();
    expect((await restartRuntime(runtime)).runtime.store.getState().quickExit.isCalculatorShown).toBe(true);
  });

  it('returns from the background to the calculator', async () => {
    const { adapters, isCalculatorShown } = await createDisguisedRuntime();
    adapters.platform.appState.setStatus('background');
    expect(isCalculatorShown()).toBe(true);
  });

  it('returns from a picker to the same screen', async () => {
    const { adapters, vault, isCalculatorShown } = await createDisguisedRuntime();
    await vault.autoLock.runSuspended(async () => adapters.platform.appState.setStatus('background'));
    expect(isCalculatorShown()).toBe(false);
  });

  it('stays off if the icon fails to change', async () => {
    const { runtime, adapters } = await createOpenRuntime();
    jest.spyOn(adapters.launcher, 'setDisguised').mockRejectedValue(new Error('refused'));
    await expect(updatePreferences(runtime, { isDisguised: true })).rejects.toThrow('refused');
    expect(runtime.store.getState().quickExit.isDisguised).toBe(false);
  });
});
