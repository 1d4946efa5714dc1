import { base64 } from '@scure/base';

import type { Adapters } from '../adapters';
import { decryptText, encryptText, KEY_SIZE_BYTES } from '../crypto/aes-gcm';
import type { StorageCipher } from './encrypted-storage';

const DEVICE_KEY_NAME = 'store-device-key';

async function loadDeviceKey({ platform, vault }: Adapters): Promise<Uint8Array> {
  const storedKey = await platform.secureStorage.getItem(DEVICE_KEY_NAME);
  if (storedKey !== null) return base64.decode(storedKey);
  const key = vault.crypto.getRandomBytes(KEY_SIZE_BYTES);
  await platform.secureStorage.setItem(DEVICE_KEY_NAME, base64.encode(key));
  return key;
}

export async function loadDeviceCipher(adapters: Adapters): Promise<StorageCipher> {
  const key = await loadDeviceKey(adapters);
  const { crypto } = adapters.vault;
  return {
    encrypt: (plaintext, storageKey) => encryptText(crypto, key, plaintext, storageKey),
    decrypt: (ciphertext, storageKey) => decryptText(crypto, key, ciphertext, storageKey),
  };
}
