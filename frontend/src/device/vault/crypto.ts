import { getRandomValues } from 'expo-crypto';
import QuickCrypto, { type KeyObject } from 'react-native-quick-crypto';

import type { CryptoAdapter } from '../../adapters/vault';
import { createNodeStyleCrypto } from '../../crypto/node-style-crypto';

export function createDeviceCrypto(): CryptoAdapter {
  // expo-crypto's getRandomBytes can fall back to Math.random in a development build.
  return createNodeStyleCrypto<KeyObject>(QuickCrypto, (byteCount) =>
    getRandomValues(new Uint8Array(byteCount)),
  );
}
