import type { FilesAdapter } from '../../adapters/vault';
import { logError } from '../../runtime/log-error';
import { getTemporaryDirectory } from './plaintext-files';

/** A mail or cloud app can read a shared file after the share sheet has closed. */
export const SHARED_FILE_RETENTION_MS = 10 * 60 * 1000;

/** Removes children of the temporary directory, sparing those that another app may still read. */
export class TemporaryFiles {
  /** The timer is null while the share sheet is open. */
  private readonly timersByRetainedUri = new Map<string, ReturnType<typeof setTimeout> | null>();

  constructor(private readonly files: FilesAdapter) {}

  /** Keeps `uri` during `share` and, if that succeeds, for `SHARED_FILE_RETENTION_MS` afterwards. */
  async retainWhileShared(uri: string, share: () => Promise<void>): Promise<void> {
    this.releaseUri(uri);
    this.timersByRetainedUri.set(uri, null);
    try {
      await share();
    } catch (error) {
      this.releaseUri(uri);
      throw error;
    }
    const timer = setTimeout(() => {
      this.releaseUri(uri);
      this.remove(uri).catch((error: unknown) => logError('removeSharedFile', error));
    }, SHARED_FILE_RETENTION_MS);
    this.timersByRetainedUri.set(uri, timer);
  }

  async remove(uri: string): Promise<void> {
    if (!this.timersByRetainedUri.has(uri)) await this.files.remove(uri);
  }

  async removeAll(): Promise<void> {
    const directory = getTemporaryDirectory(this.files);
    const names = await this.files.listDirectory(directory);
    await Promise.all(names.map((name) => this.remove(`${directory}/${name}`)));
  }

  releaseAll(): void {
    [...this.timersByRetainedUri.keys()].forEach((uri) => this.releaseUri(uri));
  }

  private releaseUri(uri: string): void {
    const timer = this.timersByRetainedUri.get(uri);
    if (timer) clearTimeout(timer);
    this.timersByRetainedUri.delete(uri);
  }
}
