import type { Runtime } from '../../src/runtime/runtime';
import { getVault } from '../../src/vault/get-vault';
import { TEST_PIN } from '../vault/screen-helpers';
import { TEST_TOKEN } from './runtime';

export const DURESS_PIN = '730154';

/** For `prepare`: gives the account an open vault that has a duress PIN. */
export async function createOpenVault(runtime: Runtime) {
  const vault = getVault(runtime);
  await vault.account.createVault({ pin: TEST_PIN, sessionToken: TEST_TOKEN });
  await vault.credentials.setDuressPin(DURESS_PIN, { raisesSilentAlert: false });
  await vault.records.waitUntilReady();
}
