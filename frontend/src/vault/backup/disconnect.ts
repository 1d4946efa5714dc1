import { isVaultError } from '../errors';
import type { Keyring } from '../keys/keyring';

export function isSessionRefusal(error: unknown): boolean {
  return isVaultError(error, 'phone_replaced') || isVaultError(error, 'backup_disconnected');
}

/** Stops a vault's backup if `error` says that `token` is no longer valid. Returns whether it did. */
export async function disconnectIfRefused(
  keyring: Keyring,
  vaultId: string,
  token: string,
  error: unknown,
): Promise<boolean> {
  if (!isSessionRefusal(error)) return false;
  const isReplaced = isVaultError(error, 'phone_replaced');
  await keyring.updateEntry(vaultId, ({ sessionToken }) =>
    sessionToken === token ? { sessionToken: null, isReplaced, hasLostSession: !isReplaced } : {},
  );
  return true;
}
