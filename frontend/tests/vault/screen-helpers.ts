import { screen, waitFor, type userEvent } from '@testing-library/react-native';

import type { Runtime } from '../../src/runtime/runtime';
import { getVault } from '../../src/vault/get-vault';
import { TEST_TOKEN } from '../support/runtime';

export const TEST_PIN = '482916';

export async function enterPin(user: ReturnType<typeof userEvent.setup>, pin: string) {
  await waitFor(() => expect(screen.getByTestId('pin-key-0')).toBeEnabled());
  for (const digit of pin) await user.press(screen.getByTestId(`pin-key-${digit}`));
}

/** For `prepare`: gives the signed-in account a locked vault. */
export async function createLockedVault(runtime: Runtime) {
  const vault = getVault(runtime);
  await vault.account.createVault({ pin: TEST_PIN, sessionToken: TEST_TOKEN });
  vault.lock();
}
