import { gcm } from '@noble/ciphers/aes.js';
import { x25519 } from '@noble/curves/ed25519.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';

import type { CryptoAdapter } from '../../../frontend/src/adapters/vault';
import { KEY_SIZE_BYTES, TAG_SIZE_BYTES } from '../../../frontend/src/crypto/aes-gcm';
import { concatBytes } from '../../../frontend/src/crypto/bytes';

/** WebCrypto has no synchronous cipher or incremental hash, so only PBKDF2 uses it. */
export function createPreviewCrypto(): CryptoAdapter {
  return {
    getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
    createSha256: () => sha256.create(),
    computeHmacSha256: (key, data) => hmac(sha256, key, data),
    deriveHkdfKey: (keyMaterial, info) => hkdf(sha256, keyMaterial, undefined, info, KEY_SIZE_BYTES),
    async derivePbkdf2Key(password, salt, iterations) {
      const key = await crypto.subtle.importKey('raw', password.slice(), 'PBKDF2', false, ['deriveBits']);
      const algorithm = { name: 'PBKDF2', hash: 'SHA-256', salt: salt.slice(), iterations };
      return new Uint8Array(await crypto.subtle.deriveBits(algorithm, key, KEY_SIZE_BYTES * 8));
    },
    encryptAesGcm({ key, nonce, associatedData }, plaintext) {
      const output = gcm(key, nonce, associatedData).encrypt(plaintext);
      return { ciphertext: output.subarray(0, -TAG_SIZE_BYTES), tag: output.subarray(-TAG_SIZE_BYTES) };
    },
    decryptAesGcm({ key, nonce, associatedData }, ciphertext, tag) {
      const cipher = gcm(key, nonce, associatedData);
      try {
        return cipher.decrypt(concatBytes([ciphertext, tag]));
      } catch {
        // @noble/ciphers reports a tag mismatch by throwing.
        return null;
      }
    },
    getX25519PublicKey: (privateKey) => x25519.getPublicKey(privateKey),
    createKeyAgreement(privateKey) {
      const importedKey = privateKey.slice();
      return (publicKey) => x25519.getSharedSecret(importedKey, publicKey);
    },
  };
}
