import { base64 } from '@scure/base';

import type { CryptoAdapter } from '../adapters/vault';
import { concatBytes, decodeUtf8, encodeUtf8 } from './bytes';

export const KEY_SIZE_BYTES = 32;
export const TAG_SIZE_BYTES = 16;
export const NONCE_SIZE_BYTES = 12;
export const FORMAT_VERSION = 1;

/** The data is damaged, has an unsupported version, or belongs to another key or context. */
export class DecryptionError extends Error {
  override name = 'DecryptionError';
}

export function assertFormatVersion(version: unknown): void {
  if (version !== FORMAT_VERSION) {
    throw new DecryptionError(`version=${String(version)} is not ${FORMAT_VERSION}`);
  }
}

export function buildAssociatedData(context: string): Uint8Array {
  return concatBytes([Uint8Array.of(FORMAT_VERSION), encodeUtf8(context)]);
}

/** Returns `version || nonce || ciphertext || tag`. `context` binds the value to its location. */
export function encryptBytes(
  crypto: CryptoAdapter,
  key: Uint8Array,
  plaintext: Uint8Array,
  context: string,
): Uint8Array {
  const nonce = crypto.getRandomBytes(NONCE_SIZE_BYTES);
  const associatedData = buildAssociatedData(context);
  const { ciphertext, tag } = crypto.encryptAesGcm({ key, nonce, associatedData }, plaintext);
  return concatBytes([Uint8Array.of(FORMAT_VERSION), nonce, ciphertext, tag]);
}

/** Returns null if authentication fails. Throws `DecryptionError` if `encrypted` is malformed. */
export function tryDecryptBytes(
  crypto: CryptoAdapter,
  key: Uint8Array,
  encrypted: Uint8Array,
  context: string,
): Uint8Array | null {
  assertFormatVersion(encrypted[0]);
  const ciphertextOffset = 1 + NONCE_SIZE_BYTES;
  if (encrypted.length < ciphertextOffset + TAG_SIZE_BYTES) {
    throw new DecryptionError(`length=${encrypted.length} is too short for context=${context}`);
  }
  const nonce = encrypted.subarray(1, ciphertextOffset);
  return crypto.decryptAesGcm(
    { key, nonce, associatedData: buildAssociatedData(context) },
    encrypted.subarray(ciphertextOffset, -TAG_SIZE_BYTES),
    encrypted.subarray(-TAG_SIZE_BYTES),
  );
}

export function decryptBytes(
  crypto: CryptoAdapter,
  key: Uint8Array,
  encrypted: Uint8Array,
  context: string,
): Uint8Array {
  const plaintext = tryDecryptBytes(crypto, key, encrypted, context);
  if (plaintext === null) {
    throw new DecryptionError(`authentication failed for context=${context}`);
  }
  return plaintext;
}

/** `encryptBytes` for string stores. Returns base64. */
export function encryptText(crypto: CryptoAdapter, key: Uint8Array, text: string, context: string): string {
  return base64.encode(encryptBytes(crypto, key, encodeUtf8(text), context));
}

export function decryptText(
  crypto: CryptoAdapter,
  key: Uint8Array,
  encrypted: string,
  context: string,
): string {
  return decodeUtf8(decryptBytes(crypto, key, base64.decode(encrypted), context));
}
