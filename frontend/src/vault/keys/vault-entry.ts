import { hex } from '@scure/base';

import type { CryptoAdapter } from '../../adapters/vault';
import { KEY_SIZE_BYTES } from '../../crypto/aes-gcm';
import {
  derivePinSecrets,
  deriveVaultId,
  unwrapPrivateKey,
  wrapPrivateKey,
  type PinSecrets,
  type ServerCredentials,
} from './key-derivation';
import type { VaultEntry } from './keyring';
import { generateRecoveryCode } from './recovery-code';

/** A keyring entry with the secrets that its PIN releases. */
export interface UnwrappedEntry {
  entry: VaultEntry;
  privateKey: Uint8Array;
  credentials: ServerCredentials;
}

export function buildEntry(
  crypto: CryptoAdapter,
  privateKey: Uint8Array,
  recoveryCode: string,
  secrets: PinSecrets,
): UnwrappedEntry {
  const publicKey = crypto.getX25519PublicKey(privateKey);
  const entry: VaultEntry = {
    id: deriveVaultId(crypto, publicKey),
    publicKey: hex.encode(publicKey),
    wrappedKey: wrapPrivateKey(crypto, secrets, privateKey),
    recoveryCode,
    isRecoveryCodeConfirmed: false,
    realVaultId: null,
    duressSettings: null,
    isWifiOnly: false,
    sessionToken: null,
    isReplaced: false,
    isRegistered: false,
    isRestorePending: false,
    pendingPinHash: null,
    previousCredentials: [],
  };
  return { entry, privateKey, credentials: secrets.credentials };
}

export async function generateEntry(crypto: CryptoAdapter, pin: string): Promise<UnwrappedEntry> {
  const recoveryCode = generateRecoveryCode(crypto);
  const secrets = await derivePinSecrets(crypto, pin, recoveryCode);
  return buildEntry(crypto, crypto.getRandomBytes(KEY_SIZE_BYTES), recoveryCode, secrets);
}

/** Returns null if `pin` is not the PIN of `entry`. */
export async function unwrapEntry(
  crypto: CryptoAdapter,
  entry: VaultEntry,
  pin: string,
): Promise<UnwrappedEntry | null> {
  const secrets = await derivePinSecrets(crypto, pin, entry.recoveryCode);
  const privateKey = unwrapPrivateKey(crypto, secrets, entry.wrappedKey);
  return privateKey && { entry, privateKey, credentials: secrets.credentials };
}

/** Tries every entry, so that the duration does not depend on which one matches. */
export async function findEntriesByPin(
  crypto: CryptoAdapter,
  entries: readonly VaultEntry[],
  pin: string,
): Promise<UnwrappedEntry[]> {
  const results = await Promise.all(entries.map((entry) => unwrapEntry(crypto, entry, pin)));
  return results.filter((result) => result !== null);
}
