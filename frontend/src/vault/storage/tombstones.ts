import type { FilesAdapter } from '../../adapters/vault';
import { logError } from '../../runtime/log-error';
import { writeFile } from './file-io';

export type TombstoneSubject = 'record' | 'file';

/**
 * One empty file per deleted record or file. Absence from the phone does not prove a deletion, so only
 * a tombstone lets the backup repeat one that the server lost. A record with the same id overrides it.
 */
export class Tombstones {
  constructor(
    private readonly files: FilesAdapter,
    private readonly directory: string,
  ) {}

  /** Never rejects: loading a vault repeats its pending deletions, and must succeed on a full disk. */
  add(subject: TombstoneSubject, id: string): Promise<void> {
    return writeFile(this.files, `${this.directory}/${subject}/${id}`, []).catch((error: unknown) =>
      logError('addTombstone', error),
    );
  }

  async listIds(subject: TombstoneSubject): Promise<Set<string>> {
    return new Set(await this.files.listDirectory(`${this.directory}/${subject}`));
  }
}
