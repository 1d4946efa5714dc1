import type { VaultAdapters } from '../../../frontend/src/adapters/vault';

export function createPreviewVaultAdapters(): VaultAdapters {
  return {};
}
