import type { VaultAdapters } from '../../adapters/vault';
import { createDeviceCrypto } from './crypto';
import { createDeviceFiles } from './files';

export function createDeviceVaultAdapters(): VaultAdapters {
  return { crypto: createDeviceCrypto(), files: createDeviceFiles() };
}
