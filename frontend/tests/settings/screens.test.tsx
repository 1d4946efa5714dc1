import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { stepChanged } from '../../src/onboarding/slice';
import type { Runtime } from '../../src/runtime/runtime';
import { updatePreferences } from '../../src/settings/preferences';
import { saveEmergencyProfile } from '../../src/settings/records';
import { getVault } from '../../src/vault/get-vault';
import { saveReport } from '../reports/support';
import { renderApp } from '../support/render-app';
import {
  createOpenVault,
  DURESS_PIN,
  enterPin,
  FakeSettingsApi,
  leaveAndReturn,
  NEW_PIN,
  openDecoy,
  PIN,
  pressControl,
  PROFILE,
  saveEntry,
} from './support';

async function renderSettings(prepare?: (runtime: Runtime) => Promise<unknown>) {
  const api = new FakeSettingsApi();
  const context = await renderApp({
    api,
    async prepare(runtime) {
      await createOpenVault(runtime);
      await prepare?.(runtime);
    },
  });
  await context.navigate('Settings');
  return { ...context, api, vault: getVault(context.runtime) };
}

it('changes the language', async () => {
  await renderSettings();
  await pressControl('settings-language');
  await pressControl('language-zu');
  expect(await screen.findByText('Ulimi')).toBeOnTheScreen();
});

it('changes the display name', async () => {
  const { api } = await renderSettings();
  await pressControl('settings-name');
  await fireEvent.changeText(screen.getByTestId('name-input'), ' Nomsa ');
  await pressControl('name-save');
  await waitFor(() => expect(api.getRequests('PATCH /account').at(-1)?.body.displayName).toBe('Nomsa'));
});

it('switches the backup to Wi-Fi only', async () => {
  const { vault } = await renderSettings();
  await pressControl('settings-wifi-only');
  await waitFor(() => expect(vault.state.get().isWifiOnly).toBe(true));
});

it('sends the emergency profile, with skipped questions as null', async () => {
  const { api } = await renderSettings();
  await pressControl('settings-emergency-profile');
  await pressControl('profile-has-firearm-yes');
  await fireEvent.changeText(screen.getByTestId('profile-landmarks'), 'Blue gate');
  await pressControl('profile-save');
  await waitFor(() => expect(api.preferences.emergencyProfile).toEqual(PROFILE));
});

it.each(['31', '2.5', 'two'])('refuses a child count of %s', async (text) => {
  await renderSettings();
  await pressControl('settings-emergency-profile');
  await fireEvent.changeText(await screen.findByTestId('profile-child-count'), text);
  await pressControl('profile-save');
  expect(await screen.findByText('Type a number from 0 to 30.')).toBeOnTheScreen();
});

it('says that the backup has the old PIN after an offline change', async () => {
  const { adapters } = await renderSettings();
  await act(() => adapters.platform.network.setOnline(false));
  await pressControl('settings-change-pin');
  await enterPin(PIN);
  await screen.findByTestId('change-pin-screen');
  await enterPin(NEW_PIN + NEW_PIN);
  expect(await screen.findByTestId('pin-backup-pending')).toBeOnTheScreen();
});

it('replaces the recovery code and shows the new one', async () => {
  const { vault } = await renderSettings();
  const oldCode = vault.credentials.getRecoveryCode();
  await pressControl('settings-recovery-code');
  await enterPin(PIN);
  await pressControl('recovery-code-replace');
  await pressControl('replace-code-dialog-confirm');
  await waitFor(() => expect(vault.credentials.getRecoveryCode()).not.toBe(oldCode));
  expect(await screen.findByLabelText([...vault.credentials.getRecoveryCode()].join(' '))).toBeOnTheScreen();
});

it('asks for the PIN again after a lock', async () => {
  const { adapters, vault } = await renderSettings();
  await pressControl('settings-recovery-code');
  await enterPin(PIN);
  await screen.findByTestId('recovery-code');
  await leaveAndReturn(adapters);
  await act(() => vault.unlock(PIN));
  expect(screen.queryByTestId('recovery-code', { includeHiddenElements: true })).toBeNull();
});

it('warns at sign-out about items that are not backed up', async () => {
  await renderSettings((runtime) => saveEntry(runtime, 'What happened'));
  await pressControl('settings-sign-out');
  expect(screen.getByTestId('sign-out-unsynced')).toHaveTextContent(/1 item is not backed up/);
});

it('warns at sign-out about a report that is waiting to be sent', async () => {
  const { runtime, adapters } = await renderSettings();
  await act(() => adapters.platform.network.setOnline(false));
  await act(() => saveReport(runtime, { status: 'queued' }));
  await pressControl('settings-sign-out');
  expect(await screen.findByTestId('sign-out-unsent-report')).toHaveTextContent(/not been sent yet/);
});

it('does not warn at sign-out about a draft report', async () => {
  const { vault } = await renderSettings((runtime) => saveReport(runtime, { status: 'draft' }));
  await act(() => vault.records.waitUntilReady());
  await pressControl('settings-sign-out');
  expect(screen.queryByTestId('sign-out-unsent-report')).toBeNull();
});

it('counts a wrong PIN in the calculator practice toward the lockout, and raises no alert', async () => {
  const { runtime, vault } = await renderSettings();
  await pressControl('settings-quick-exit');
  await pressControl('practice-start');
  await pressControl('practice-leave');
  await fireEvent(screen.getByTestId('calculator-key-equals'), 'pressIn');
  await screen.findByTestId('practice-step-display');
  await fireEvent(screen.getByTestId('calculator-display'), 'longPress');
  for (const key of [...NEW_PIN, 'equals']) await pressControl(`calculator-key-${key}`);
  await waitFor(() => expect(vault.lockout.getRemainingAttemptCount()).toBe(4));
  expect(runtime.store.getState().alerts.items).toEqual([]);
});

it('offers the disguise as the last step of onboarding', async () => {
  const { adapters } = await renderApp({ prepare: ({ store }) => store.dispatch(stepChanged('quick-exit')) });
  await pressControl('onboarding-continue');
  await pressControl('disguise-enable');
  expect(await screen.findByTestId('home-screen')).toBeOnTheScreen();
  expect(adapters.launcher.isDisguised).toBe(true);
});

describe('duress PIN', () => {
  async function submitDuressPin(pin: string) {
    await pressControl('settings-duress-pin');
    await enterPin(PIN);
    await pressControl('duress-set-up');
    await pressControl('duress-silent-alert');
    await pressControl('duress-continue');
    await enterPin(pin + pin);
  }

  it('is stored with her choice of a silent alert', async () => {
    const { vault } = await renderSettings();
    await submitDuressPin(DURESS_PIN);
    await screen.findByTestId('duress-active-screen');
    expect(vault.state.get().duressSettings).toEqual({ raisesSilentAlert: true });
  });

  it('says before set-up that its vault is never backed up', async () => {
    await renderSettings();
    await pressControl('settings-duress-pin');
    await enterPin(PIN);

    expect(await screen.findByText('That vault is never backed up')).toBeOnTheScreen();
  });

  it('does not warn at sign-out about an item that the decoy shows as backed up', async () => {
    // The backup starts when the keys load, which `prepare` would precede.
    const { runtime, navigate } = await renderApp();
    const vault = getVault(runtime);
    await act(() => createOpenVault(runtime).then(() => openDecoy(runtime)));
    await navigate('Settings');
    const id = await act(() => saveEntry(runtime, 'Shopping list'));
    await waitFor(() => expect(vault.backup.getState(id)?.syncState).toBe('synced'));

    await pressControl('settings-sign-out');

    expect(screen.queryByTestId('sign-out-unsynced')).toBeNull();
  });

  it('cannot equal the real PIN', async () => {
    await renderSettings();
    await submitDuressPin(PIN);
    expect(await screen.findByText(/You already use this PIN/)).toBeOnTheScreen();
  });

  it('can be removed', async () => {
    const { vault } = await renderSettings((runtime) =>
      getVault(runtime).credentials.setDuressPin(DURESS_PIN, { raisesSilentAlert: false }),
    );
    await pressControl('settings-duress-pin');
    await enterPin(PIN);
    await pressControl('duress-remove');
    await pressControl('duress-remove-dialog-confirm');
    await waitFor(async () => expect(await vault.verifyPin(DURESS_PIN)).toMatchObject({ outcome: 'wrong' }));
  });

  it('is accepted once at a confirmation, and then shows no duress PIN', async () => {
    await renderSettings((runtime) =>
      getVault(runtime).credentials.setDuressPin(DURESS_PIN, { raisesSilentAlert: false }),
    );
    await pressControl('settings-duress-pin');
    await enterPin(DURESS_PIN);
    expect(await screen.findByTestId('duress-intro-screen')).toBeOnTheScreen();
  });

  it('shows every Settings row with nothing real in it', async () => {
    const { runtime, adapters } = await renderSettings();
    const getRowIds = () => screen.getAllByTestId(/^settings-/).map(({ props }) => props.testID);
    await act(async () => {
      adapters.platform.network.setOnline(false);
      await saveEmergencyProfile(runtime, PROFILE);
      await updatePreferences(runtime, { isLocationSecret: true });
    });
    const realRowIds = getRowIds();

    await act(() => openDecoy(runtime));

    expect(getRowIds()).toEqual(realRowIds);
    expect(screen.getByTestId('settings-contacts')).toHaveTextContent(/0 of 5/);
    expect(screen.getByTestId('settings-emergency-profile')).not.toHaveTextContent(/Filled in/);
    expect(screen.getByTestId('settings-location-secret')).not.toBeChecked();
    expect(screen.queryByTestId('preferences-unsynced')).toBeNull();
  });
});
