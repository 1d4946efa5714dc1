import type { VaultAdapters } from '../../../frontend/src/adapters/vault';
import { createPreviewCrypto } from './crypto';
import { createPreviewFiles } from './files';

export function createPreviewVaultAdapters(): VaultAdapters {
  return { crypto: createPreviewCrypto(), files: createPreviewFiles() };
}
