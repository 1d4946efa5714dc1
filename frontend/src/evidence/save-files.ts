import type { LocalFile } from '../adapters/evidence';
import type { FilesAdapter } from '../adapters/vault';
import { ObservableValue } from '../runtime/observable-value';
import { defineService, type Runtime } from '../runtime/runtime';
import { isVaultError, VaultError } from '../vault/errors';
import { MAX_EVIDENCE_SIZE_BYTES, type EvidenceType, type ProgressListener } from '../vault/evidence/types';
import { getVault } from '../vault/get-vault';
import { RESERVED_DISK_BYTES } from '../vault/storage/file-io';
import { getCachePath } from '../vault/storage/plaintext-files';

/** A recorder overshoots its size limit while it finishes the file. */
const MAX_CAPTURE_SIZE_BYTES = MAX_EVIDENCE_SIZE_BYTES - 10 * 1024 * 1024;
const MIN_CAPTURE_SIZE_BYTES = 8 * 1024 * 1024;

export interface NewFile extends LocalFile {
  origin: 'captured' | 'imported';
  capturedAt: string;
  caseId: string | null;
  vaultId: string | undefined;
}

export interface SaveResult {
  savedIds: string[];
  failures: { fileName: string; error: unknown }[];
  hasImports: boolean;
  isOverQuota: boolean;
}

/** Captures whose save failed. They have no other copy, so they outlive the screen for a retry. */
export const getUnsavedCaptures = defineService(() => new ObservableValue<readonly NewFile[]>([]));

function getEvidenceType(mimeType: string): EvidenceType {
  if (mimeType.startsWith('image/') && mimeType !== 'image/svg+xml') return 'photo';
  if (mimeType.startsWith('video/')) return 'video';
  return mimeType.startsWith('audio/') ? 'audio' : 'document';
}

/** Returns the size up to which a capture and its encrypted copy both fit, or throws `disk_full`. */
export async function getCaptureLimitBytes(files: FilesAdapter): Promise<number> {
  const limitBytes = Math.floor(((await files.getAvailableBytes()) - 2 * RESERVED_DISK_BYTES) / 2);
  if (limitBytes < MIN_CAPTURE_SIZE_BYTES)
    throw new VaultError('disk_full', `limitBytes=${limitBytes} is too small`);
  return Math.min(limitBytes, MAX_CAPTURE_SIZE_BYTES);
}

async function handleFailure(runtime: Runtime, file: NewFile, error: unknown): Promise<void> {
  const { files } = runtime.adapters.vault;
  if (file.origin === 'captured' && !isVaultError(error, 'file_empty')) {
    const unsavedCaptures = getUnsavedCaptures(runtime);
    unsavedCaptures.set([...unsavedCaptures.get(), file]);
  } else if (getCachePath(files, file.uri) !== null) {
    await files.remove(file.uri);
  }
}

/** One refused file does not stop the others, and neither does a lock or a quick exit. */
export async function saveFiles(
  runtime: Runtime,
  newFiles: readonly NewFile[],
  onProgress: ProgressListener,
): Promise<SaveResult> {
  const vault = getVault(runtime);
  const result: SaveResult = { savedIds: [], failures: [], hasImports: false, isOverQuota: false };
  for (const [index, file] of newFiles.entries()) {
    const { uri, ...details } = file;
    try {
      const hasQuota = vault.backup.hasQuotaFor((await runtime.adapters.vault.files.getSize(uri)) ?? 0);
      const request = { ...details, content: { uri }, type: getEvidenceType(file.mimeType) };
      const id = await vault.evidence.save(request, (progress) => {
        vault.autoLock.recordActivity();
        onProgress((index + progress) / newFiles.length);
      });
      result.savedIds.push(id);
      result.hasImports ||= file.origin === 'imported';
      result.isOverQuota ||= !hasQuota;
    } catch (error) {
      result.failures.push({ fileName: file.fileName, error });
      await handleFailure(runtime, file, error);
    }
  }
  return result;
}

export function takeUnsavedCaptures(runtime: Runtime): readonly NewFile[] {
  const unsavedCaptures = getUnsavedCaptures(runtime);
  const captures = unsavedCaptures.get();
  unsavedCaptures.set([]);
  return captures;
}
