import { base64, hex } from '@scure/base';

import type { CryptoAdapter } from '../../adapters/vault';
import { encryptBytes, tryDecryptBytes } from '../../crypto/aes-gcm';
import { computeSha256Hex, concatBytes, encodeUtf8 } from '../../crypto/bytes';

const PBKDF2_ITERATION_COUNT = 210_000;
const WRAPPED_KEY_CONTEXT = 'vault-key';
const VAULT_ID_LENGTH = 32;

/** What the server accepts as proof of ownership. Both values are hexadecimal. */
export interface ServerCredentials {
  recoveryId: string;
  pinProof: string;
}

export interface PinSecrets {
  wrappingKey: Uint8Array;
  credentials: ServerCredentials;
}

export function deriveRecoveryId(crypto: CryptoAdapter, recoveryCode: string): string {
  return hex.encode(crypto.deriveHkdfKey(encodeUtf8(recoveryCode), encodeUtf8('recovery-id')));
}

export async function derivePinSecrets(
  crypto: CryptoAdapter,
  pin: string,
  recoveryCode: string,
): Promise<PinSecrets> {
  const codeBytes = encodeUtf8(recoveryCode);
  const pinSalt = crypto.deriveHkdfKey(codeBytes, encodeUtf8('pin-salt'));
  const pinKey = await crypto.derivePbkdf2Key(encodeUtf8(pin), pinSalt, PBKDF2_ITERATION_COUNT);
  const keyMaterial = concatBytes([pinKey, codeBytes]);
  return {
    wrappingKey: crypto.deriveHkdfKey(keyMaterial, encodeUtf8('wrapping-key')),
    credentials: {
      recoveryId: deriveRecoveryId(crypto, recoveryCode),
      pinProof: hex.encode(crypto.deriveHkdfKey(keyMaterial, encodeUtf8('pin-proof'))),
    },
  };
}

export function computePinHash(crypto: CryptoAdapter, { pinProof }: ServerCredentials): string {
  return computeSha256Hex(crypto, hex.decode(pinProof));
}

export function wrapPrivateKey(crypto: CryptoAdapter, secrets: PinSecrets, privateKey: Uint8Array): string {
  return base64.encode(encryptBytes(crypto, secrets.wrappingKey, privateKey, WRAPPED_KEY_CONTEXT));
}

/** Returns null if `secrets` come from another PIN. */
export function unwrapPrivateKey(
  crypto: CryptoAdapter,
  secrets: PinSecrets,
  wrappedKey: string,
): Uint8Array | null {
  return tryDecryptBytes(crypto, secrets.wrappingKey, base64.decode(wrappedKey), WRAPPED_KEY_CONTEXT);
}

/** Derived from the public key, so that a restore finds the files that are already on the phone. */
export function deriveVaultId(crypto: CryptoAdapter, publicKey: Uint8Array): string {
  return hex.encode(crypto.deriveHkdfKey(publicKey, encodeUtf8('vault-id'))).slice(0, VAULT_ID_LENGTH);
}

/** The public key exists only in secure storage, so this key is usable while locked but is not on disk. */
export function deriveQueueKey(crypto: CryptoAdapter, publicKey: Uint8Array): Uint8Array {
  return crypto.deriveHkdfKey(publicKey, encodeUtf8('queue-key'));
}
