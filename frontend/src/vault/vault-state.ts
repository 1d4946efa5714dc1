import type { DuressSettings, Keyring } from './keys/keyring';
import type { VaultSession } from './lock/vault-lock';
import type { LoadStatus } from './storage/storage-registry';

export type VaultStatus =
  'starting' | 'error' | 'absent' | 'signed-out' | 'keys-missing' | 'locked' | 'unlocked';

/** Describes the open vault, or the primary one while locked. A decoy looks like a real vault. */
export interface VaultState {
  status: VaultStatus;
  /** Changes when another PIN opens another vault. */
  openVaultId: string | null;
  isRecoveryCodeConfirmed: boolean;
  /** `replaced` means that the vault was restored on another phone. */
  backupConnection: 'connected' | 'replaced' | 'disconnected';
  /** True while a restore would still need the earlier PIN or recovery code. */
  hasPendingKeyChange: boolean;
  isRestorePending: boolean;
  /** True for a vault that a newer vault has replaced as the primary one. */
  isEarlierVault: boolean;
  isWifiOnly: boolean;
  duressSettings: DuressSettings | null;
}

function getStatus(loadStatus: LoadStatus, keyring: Keyring, session: VaultSession | null): VaultStatus {
  if (loadStatus !== 'loaded') return loadStatus;
  if (!keyring.findPrimaryEntry() || keyring.getMode() === 'concealed') return 'absent';
  if (keyring.getMode() === 'signed-out') return 'signed-out';
  return session ? 'unlocked' : 'locked';
}

export function buildVaultState(
  loadStatus: LoadStatus,
  keyring: Keyring,
  session: VaultSession | null,
): VaultState {
  const primaryEntry = keyring.findPrimaryEntry();
  const entry = session ? keyring.findEntry(session.vaultId) : primaryEntry;
  const isRealVault = entry?.realVaultId === null;
  const isDisconnected = isRealVault && entry.sessionToken === null;
  const disconnection = entry?.isReplaced ? 'replaced' : 'disconnected';
  return {
    status: getStatus(loadStatus, keyring, session),
    openVaultId: session?.vaultId ?? null,
    isRecoveryCodeConfirmed: entry?.isRecoveryCodeConfirmed ?? false,
    backupConnection: isDisconnected ? disconnection : 'connected',
    hasPendingKeyChange: (entry?.previousCredentials.length ?? 0) > 0,
    isRestorePending: entry?.isRestorePending ?? false,
    isEarlierVault: isRealVault && entry !== primaryEntry,
    isWifiOnly: entry?.isWifiOnly ?? false,
    duressSettings: entry?.duressSettings ?? null,
  };
}
