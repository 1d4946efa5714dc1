import { logError } from '../runtime/log-error';
import type { VaultEnvironment } from './environment';
import { resumeSave } from './evidence/evidence-writer';
import { findCaptures, type LeftoverCapture } from './evidence/leftover-captures';
import type { SaveEvidenceJob } from './storage/jobs';
import { removeLeftoverPaths } from './storage/plaintext-files';
import type { VaultStorage } from './storage/vault-storage';

function getSaveJobs(storage: VaultStorage): SaveEvidenceJob[] {
  return storage.queue.getJobs().filter((job) => job.type === 'save-evidence');
}

/**
 * Removes leftover plaintext, keeping the source of an unfinished save until that save succeeds.
 * Keeps and returns the captures whose save never began.
 */
export async function recoverFromPreviousRun(
  environment: VaultEnvironment,
  storages: VaultStorage[],
  leftoverPaths: string[],
): Promise<LeftoverCapture[]> {
  await Promise.all(storages.map((storage) => storage.waitUntilLoaded()));
  const sourcePaths = storages.flatMap(getSaveJobs).flatMap(({ cachedSourcePath }) => cachedSourcePath ?? []);
  const captures = findCaptures(leftoverPaths.filter((path) => !sourcePaths.includes(path)));
  const retainedPaths = [...sourcePaths, ...captures.map(({ path }) => path)];
  await removeLeftoverPaths(environment.files, leftoverPaths, retainedPaths);
  for (const storage of storages) {
    for (const job of getSaveJobs(storage).filter((saveJob) => storage.queue.isFromPreviousRun(saveJob))) {
      await resumeSave(environment, storage, job).catch((error: unknown) => logError('resumeSave', error));
    }
  }
  return captures;
}
