import { hex } from '@scure/base';
import { strFromU8, strToU8 } from 'fflate';
import { v4 as createUuidV4 } from 'uuid';

import type { CryptoAdapter } from '../adapters/vault';

export function concatBytes(parts: readonly Uint8Array[]): Uint8Array {
  const result = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    result.set(part, offset);
    offset += part.length;
  }
  return result;
}

export function encodeUtf8(text: string): Uint8Array {
  return strToU8(text);
}

export function decodeUtf8(bytes: Uint8Array): string {
  return strFromU8(bytes);
}

export function computeSha256Hex(crypto: CryptoAdapter, data: Uint8Array): string {
  const hash = crypto.createSha256();
  hash.update(data);
  return hex.encode(hash.digest());
}

/** Hermes has no global `crypto`, so `uuid` needs its random bytes passed in. */
export function createUuid(crypto: CryptoAdapter): string {
  return createUuidV4({ random: crypto.getRandomBytes(16) });
}
