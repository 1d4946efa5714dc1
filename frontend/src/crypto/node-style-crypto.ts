import { hex } from '@scure/base';

import type { CryptoAdapter } from '../adapters/vault';
import { KEY_SIZE_BYTES } from './aes-gcm';
import { concatBytes } from './bytes';

// DER prefixes of RFC 8410 that turn a raw X25519 key into PKCS #8 and SPKI.
const PKCS8_PREFIX = hex.decode('302e020100300506032b656e04220420');
const SPKI_PREFIX = hex.decode('302a300506032b656e032100');

interface Cipher {
  setAAD(associatedData: Uint8Array): unknown;
  update(data: Uint8Array): Uint8Array;
  final(): Uint8Array;
}

interface ExportableKey {
  export(options: { format: 'der'; type: 'spki' }): Uint8Array;
}

/** The subset of `node:crypto` that react-native-quick-crypto also implements. */
export interface NodeStyleCryptoModule<Key extends ExportableKey> {
  createHash(algorithm: 'sha256'): { update(data: Uint8Array): unknown; digest(): Uint8Array };
  createHmac(algorithm: 'sha256', key: Uint8Array): { update(data: Uint8Array): { digest(): Uint8Array } };
  hkdfSync(
    digest: 'sha256',
    keyMaterial: Uint8Array,
    salt: Uint8Array,
    info: Uint8Array,
    length: number,
  ): ArrayBuffer | Uint8Array;
  pbkdf2(
    password: Uint8Array,
    salt: Uint8Array,
    iterations: number,
    length: number,
    digest: 'sha256',
    callback: (error: Error | null, key?: Uint8Array) => void,
  ): void;
  createCipheriv(
    algorithm: 'aes-256-gcm',
    key: Uint8Array,
    nonce: Uint8Array,
  ): Cipher & { getAuthTag(): Uint8Array };
  createDecipheriv(
    algorithm: 'aes-256-gcm',
    key: Uint8Array,
    nonce: Uint8Array,
  ): Cipher & { setAuthTag(tag: Uint8Array): unknown };
  createPrivateKey(input: { key: Uint8Array; format: 'der'; type: 'pkcs8' }): Key;
  createPublicKey(input: Key | { key: Uint8Array; format: 'der'; type: 'spki' }): Key;
  /** quick-crypto declares one return type for its synchronous and callback forms. */
  diffieHellman(keys: { privateKey: Key; publicKey: Key }): unknown;
}

export function createNodeStyleCrypto<Key extends ExportableKey>(
  module: NodeStyleCryptoModule<Key>,
  getRandomBytes: CryptoAdapter['getRandomBytes'],
): CryptoAdapter {
  const importPrivateKey = (privateKey: Uint8Array): Key =>
    module.createPrivateKey({
      key: concatBytes([PKCS8_PREFIX, privateKey]),
      format: 'der',
      type: 'pkcs8',
    });

  return {
    getRandomBytes,
    createSha256: () => module.createHash('sha256'),
    computeHmacSha256: (key, data) => module.createHmac('sha256', key).update(data).digest(),
    deriveHkdfKey(keyMaterial, info) {
      // RFC 5869 defines an absent salt as this one, which both modules accept.
      const salt = new Uint8Array(KEY_SIZE_BYTES);
      return new Uint8Array(module.hkdfSync('sha256', keyMaterial, salt, info, KEY_SIZE_BYTES));
    },
    derivePbkdf2Key: (password, salt, iterations) =>
      new Promise((resolve, reject) => {
        module.pbkdf2(password, salt, iterations, KEY_SIZE_BYTES, 'sha256', (error, key) => {
          if (key) {
            resolve(key);
          } else {
            reject(error ?? new Error('pbkdf2 returned no key'));
          }
        });
      }),
    encryptAesGcm({ key, nonce, associatedData }, plaintext) {
      const cipher = module.createCipheriv('aes-256-gcm', key, nonce);
      cipher.setAAD(associatedData);
      // GCM is a stream mode: update() returns all the output and final() none.
      const ciphertext = cipher.update(plaintext);
      cipher.final();
      return { ciphertext, tag: cipher.getAuthTag() };
    },
    decryptAesGcm({ key, nonce, associatedData }, ciphertext, tag) {
      const decipher = module.createDecipheriv('aes-256-gcm', key, nonce);
      decipher.setAAD(associatedData);
      decipher.setAuthTag(tag);
      const plaintext = decipher.update(ciphertext);
      try {
        decipher.final();
      } catch {
        // Both modules report a tag mismatch by throwing from final().
        return null;
      }
      return plaintext;
    },
    getX25519PublicKey(privateKey) {
      const spki = module
        .createPublicKey(importPrivateKey(privateKey))
        .export({ format: 'der', type: 'spki' });
      return new Uint8Array(spki.subarray(SPKI_PREFIX.length));
    },
    createKeyAgreement(privateKey) {
      const importedKey = importPrivateKey(privateKey);
      return (publicKey) => {
        const sharedSecret = module.diffieHellman({
          privateKey: importedKey,
          publicKey: module.createPublicKey({
            key: concatBytes([SPKI_PREFIX, publicKey]),
            format: 'der',
            type: 'spki',
          }),
        });
        if (!(sharedSecret instanceof Uint8Array)) throw new Error('diffieHellman returned no shared secret');
        return sharedSecret;
      };
    },
  };
}
