import { isVaultError, VaultError } from '../../vault/errors';
import type { EvidenceStore } from '../../vault/evidence/evidence-store';
import type { EvidenceItem, ProgressListener } from '../../vault/evidence/types';
import { ExhibitError } from './exhibit-error';

export async function listRemoteItems(
  evidence: EvidenceStore,
  items: readonly EvidenceItem[],
): Promise<EvidenceItem[]> {
  const areOnPhone = await Promise.all(items.map(({ id }) => evidence.isOnPhone(id)));
  return items.filter((_item, index) => !areOnPhone[index]);
}

/**
 * Fetches the files that a restore left on the server, and reports all that it lacks in one error.
 * `onProgress` gets the bytes downloaded so far.
 */
export async function downloadOriginals(
  evidence: EvidenceStore,
  items: readonly EvidenceItem[],
  onProgress: (byteCount: number) => void,
): Promise<void> {
  const unavailableItems: EvidenceItem[] = [];
  let finishedBytes = 0;
  for (const item of items) {
    const reportProgress: ProgressListener = (progress) =>
      onProgress(finishedBytes + progress * item.sizeBytes);
    try {
      if (!(await evidence.verifyIntegrity(item.id, reportProgress))) {
        throw new ExhibitError(
          [item],
          new VaultError('data_damaged', `id=${item.id} failed its integrity check`),
        );
      }
    } catch (error) {
      if (!isVaultError(error, 'file_unavailable')) throw error;
      unavailableItems.push(item);
    }
    finishedBytes += item.sizeBytes;
  }
  if (unavailableItems.length > 0) {
    throw new ExhibitError(
      unavailableItems,
      new VaultError('file_unavailable', 'the server lacks the files'),
    );
  }
}
