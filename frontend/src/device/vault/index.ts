import type { VaultAdapters } from '../../adapters/vault';

export function createDeviceVaultAdapters(): VaultAdapters {
  return {};
}
