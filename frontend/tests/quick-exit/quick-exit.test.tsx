import { act, fireEvent, screen } from '@testing-library/react-native';

import { contactSaved } from '../../src/contacts/slice';
import { getVault } from '../../src/vault/get-vault';
import { renderApp, restartApp } from '../support/render-app';
import { TEST_TOKEN } from '../support/runtime';

const PIN = '048213';
const DURESS_PIN = '731905';

async function renderUnlockedApp() {
  const context = await renderApp({
    prepare: (runtime) => getVault(runtime).account.createVault({ pin: PIN, sessionToken: TEST_TOKEN }),
  });
  const vault = getVault(context.runtime);
  const unlock = jest.spyOn(vault, 'unlock');
  const enterPin = async (pin: string) => {
    for (const key of [...pin, 'equals']) await fireEvent.press(screen.getByTestId(`calculator-key-${key}`));
    await act(() => unlock.mock.results.at(-1)?.value);
  };
  return {
    ...context,
    vault,
    enterPin,
    pressQuickExit: () => context.user.press(screen.getByTestId('quick-exit')),
  };
}

it('replaces the screen with the calculator and locks', async () => {
  const { pressQuickExit, vault } = await renderUnlockedApp();
  await pressQuickExit();
  expect(screen.queryByTestId('home-screen', { includeHiddenElements: true })).toBeNull();
  expect(vault.state.get().status).toBe('locked');
});

it('removes an open sheet', async () => {
  const { user } = await renderUnlockedApp();
  await user.press(screen.getByTestId('emergency-call'));
  await user.press(screen.getByTestId('emergency-sheet-quick-exit'));
  expect(screen.queryByTestId('emergency-sheet')).toBeNull();
  expect(screen.getByTestId('calculator')).toBeOnTheScreen();
});

it('survives a restart', async () => {
  const { pressQuickExit, runtime } = await renderUnlockedApp();
  await pressQuickExit();
  await restartApp(runtime);
  expect(screen.getByTestId('calculator')).toBeOnTheScreen();
});

it('returns to Home unlocked after the PIN and =', async () => {
  const { navigate, pressQuickExit, enterPin, vault } = await renderUnlockedApp();
  await navigate('Contacts');
  await pressQuickExit();
  await enterPin(PIN);
  expect(await screen.findByTestId('home-screen')).toBeOnTheScreen();
  expect(vault.state.get().status).toBe('unlocked');
});

it('counts wrong PINs toward the lockout and shows only the number', async () => {
  const { pressQuickExit, enterPin, vault } = await renderUnlockedApp();
  await pressQuickExit();
  for (let attempt = 0; attempt < 5; attempt += 1) await enterPin('111111');
  await enterPin(PIN);
  expect(screen.getByTestId('calculator-value')).toHaveTextContent('48213');
  expect(await vault.verifyPin(PIN)).toMatchObject({ outcome: 'locked-out' });
});

it('returns locked after a 5 s hold on the display', async () => {
  const { user, pressQuickExit, navigate } = await renderUnlockedApp();
  await pressQuickExit();
  await user.longPress(screen.getByTestId('calculator-display'), { duration: 5100 });
  await navigate('Contacts');
  expect(await screen.findByTestId('lock-screen')).toBeOnTheScreen();
});

it('stays after a 1 s hold on the display', async () => {
  const { user, pressQuickExit } = await renderUnlockedApp();
  await pressQuickExit();
  await user.longPress(screen.getByTestId('calculator-display'), { duration: 1000 });
  expect(screen.getByTestId('calculator')).toBeOnTheScreen();
});

it('raises an alert silently after a 5 s hold on =, and shows it on return', async () => {
  const { user, pressQuickExit, enterPin, adapters } = await renderUnlockedApp();
  await pressQuickExit();
  await user.longPress(screen.getByTestId('calculator-key-equals'), { duration: 5500 });
  expect(screen.getByTestId('calculator')).toBeOnTheScreen();
  expect(adapters.platform.haptics.playedEffects).toEqual([]);
  await enterPin(PIN);
  expect(await screen.findByTestId('panic-active-screen')).toBeOnTheScreen();
});

it('requests no location for a tap on =, because the system would show its indicator', async () => {
  const { pressQuickExit, adapters } = await renderUnlockedApp();
  await pressQuickExit();
  await fireEvent(screen.getByTestId('calculator-key-equals'), 'pressIn');
  expect(adapters.alerts.location.requestCount).toBe(0);
});

it('raises no alert before sign-in', async () => {
  const { user, runtime } = await renderApp({ isSignedIn: false });
  const alertsBefore = runtime.store.getState().alerts;
  await user.press(screen.getByTestId('quick-exit'));
  await user.longPress(screen.getByTestId('calculator-key-equals'), { duration: 5500 });
  expect(runtime.store.getState().alerts).toEqual(alertsBefore);
});

it('neither shows nor changes the real contacts after the duress PIN', async () => {
  const { user, pressQuickExit, enterPin, navigate, vault, runtime } = await renderUnlockedApp();
  const contact = { id: 'contact-1', name: 'Lerato', phone: '+27835550192', notifyOnPanic: true };
  await act(async () => {
    runtime.store.dispatch(contactSaved(contact));
    await vault.credentials.setDuressPin(DURESS_PIN, { raisesSilentAlert: false });
  });
  await pressQuickExit();
  await enterPin(DURESS_PIN);
  await navigate('Contacts');
  await user.press(await screen.findByTestId('contact-add'));
  await user.paste(screen.getByTestId('contact-name'), 'Sipho');
  await user.paste(screen.getByTestId('contact-phone'), '072 555 0111');
  await user.press(screen.getByTestId('contact-save'));
  expect(await screen.findByTestId('contact-list')).toHaveTextContent('Sipho072 555 0111');
  expect(runtime.store.getState().contacts.items).toEqual([contact]);
});
