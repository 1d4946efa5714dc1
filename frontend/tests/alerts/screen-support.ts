import { act, fireEvent, screen } from '@testing-library/react-native';
import { pbkdf2Sync } from 'node:crypto';

import type { Runtime } from '../../src/runtime/runtime';
import { getVault } from '../../src/vault/get-vault';
import { renderApp } from '../support/render-app';
import { TEST_TOKEN, type FakeAdapters } from '../support/runtime';
import { addContacts } from './support';

export const PIN = '482916';
export const DURESS_PIN = '730528';

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressControl(testID: string) {
  await fireEvent.press(await screen.findByTestId(testID));
  await advanceTime(0);
}

export async function holdControl(testID: string, durationMs: number) {
  await fireEvent(screen.getByTestId(testID), 'pressIn');
  await advanceTime(durationMs);
  const control = screen.queryByTestId(testID);
  if (control) await fireEvent(control, 'pressOut');
}

export async function enterPin(pin: string) {
  for (const digit of pin) await pressControl(`pin-key-${digit}`);
}

/** Renders Home with two notified contacts and a locked vault that has a duress PIN. */
export async function renderHome({
  adapters,
  raisesSilentAlert = false,
}: { adapters?: FakeAdapters; raisesSilentAlert?: boolean } = {}) {
  const context = await renderApp({ adapters, prepare: addContacts });
  // The real derivation runs on another thread, where it would race the fake timers of `findBy`.
  jest
    .spyOn(context.adapters.vault.crypto, 'derivePbkdf2Key')
    .mockImplementation(async (password, salt) => pbkdf2Sync(password, salt, 1, 32, 'sha256'));
  const vault = getVault(context.runtime);
  await act(async () => {
    await vault.account.createVault({ pin: PIN, sessionToken: TEST_TOKEN });
    await vault.credentials.setDuressPin(DURESS_PIN, { raisesSilentAlert });
    vault.lock();
  });
  return { ...context, ...context.adapters.alerts, vault };
}

export async function renderOpenAlert() {
  const context = await renderHome();
  await holdControl('panic-button', 5_000);
  return context;
}

export function getAlerts({ store }: Runtime) {
  return store.getState().alerts.items;
}
