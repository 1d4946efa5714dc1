import { KEY_PREFIX } from 'redux-persist';

import { displayNameOverridden } from '../account/slice';
import { logError } from '../runtime/log-error';
import type { Runtime } from '../runtime/runtime';
import { deleteAccount, signOut } from '../vault/account/account-actions';
import { getVault } from '../vault/get-vault';
import { listLeftoverPaths, removeLeftoverPaths } from '../vault/storage/plaintext-files';
import { isAccountVaultOpen } from './preferences';

/** Removes every value but the store's slices, such as ciphertext that was moved to an `unreadable:` key. */
async function clearKeyValueStorage({ adapters }: Runtime): Promise<void> {
  const { keyValueStorage } = adapters.platform;
  const keys = (await keyValueStorage.getAllKeys()).filter((key) => !key.startsWith(KEY_PREFIX));
  await Promise.all(keys.map((key) => keyValueStorage.removeItem(key)));
}

async function clearCacheFiles({ adapters }: Runtime): Promise<void> {
  const { files } = adapters.vault;
  await removeLeftoverPaths(files, await listLeftoverPaths(files), []);
}

function cancelReminders({ adapters }: Runtime): Promise<void> {
  return adapters.reminders.reminders.cancelAllReminders();
}

type Operation = (runtime: Runtime) => Promise<void>;

/** Onboarding is on screen once `leaveAccount` resolves, so a failed clean-up is logged and stops no other. */
async function leaveAndCleanUp(
  runtime: Runtime,
  leaveAccount: Operation,
  cleanUps: Operation[],
): Promise<void> {
  const isAccountVault = isAccountVaultOpen(getVault(runtime));
  await leaveAccount(runtime);
  if (!isAccountVault) return;
  await Promise.all(
    cleanUps.map((cleanUp) => cleanUp(runtime).catch((error: unknown) => logError(cleanUp.name, error))),
  );
}

export function signOutOfPhone(runtime: Runtime): Promise<void> {
  return leaveAndCleanUp(runtime, signOut, [cancelReminders]);
}

export function deleteAccountAndLocalData(runtime: Runtime): Promise<void> {
  // The store keeps the real account, whose name must not outlive a deletion in the decoy.
  if (getVault(runtime).isDecoyOpen()) runtime.store.dispatch(displayNameOverridden(''));
  return leaveAndCleanUp(runtime, deleteAccount, [cancelReminders, clearCacheFiles, clearKeyValueStorage]);
}
