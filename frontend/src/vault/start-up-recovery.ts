import { logError } from '../runtime/log-error';
import type { VaultEnvironment } from './environment';
import { resumeSave } from './evidence/evidence-writer';
import type { SaveEvidenceJob } from './storage/jobs';
import { removeLeftoverPaths } from './storage/plaintext-files';
import type { VaultStorage } from './storage/vault-storage';

function getSaveJobs(storage: VaultStorage): SaveEvidenceJob[] {
  return storage.queue.getJobs().filter((job) => job.type === 'save-evidence');
}

/** Removes leftover plaintext, keeping the source of an unfinished save until that save succeeds. */
export async function recoverFromPreviousRun(
  environment: VaultEnvironment,
  storages: VaultStorage[],
  leftoverPaths: string[],
): Promise<void> {
  await Promise.all(storages.map((storage) => storage.waitUntilLoaded()));
  const sourcePaths = storages.flatMap(getSaveJobs).flatMap(({ cachedSourcePath }) => cachedSourcePath ?? []);
  await removeLeftoverPaths(environment.files, leftoverPaths, sourcePaths);
  for (const storage of storages) {
    for (const job of getSaveJobs(storage).filter((saveJob) => storage.queue.isFromPreviousRun(saveJob))) {
      await resumeSave(environment, storage, job).catch((error: unknown) => logError('resumeSave', error));
    }
  }
}
