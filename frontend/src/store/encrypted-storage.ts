import { KEY_PREFIX } from 'redux-persist';

import type { PlatformAdapters } from '../adapters/platform';
import { logError } from '../runtime/log-error';

export interface StorageCipher {
  encrypt(plaintext: string, storageKey: string): string;
  /** Throws if `ciphertext` is damaged, or was written under another key. */
  decrypt(ciphertext: string, storageKey: string): string;
}

/** The storage engine for redux-persist and for unsent alert audio. Keys start with `persist:`. */
export class EncryptedStorage {
  hasUnreadableData = false;
  private writeQueue: Promise<void> = Promise.resolve();
  private readonly failedWrites = new Map<string, string>();

  private constructor(
    private readonly platform: PlatformAdapters,
    private readonly cipher: StorageCipher,
    private readonly loadedValues = new Map<string, string>(),
  ) {}

  /**
   * Reads every value up front and rejects on an I/O error. redux-persist would treat such an
   * error as an empty store and overwrite the data.
   */
  static async open(platform: PlatformAdapters, cipher: StorageCipher): Promise<EncryptedStorage> {
    const storage = new EncryptedStorage(platform, cipher);
    const keys = await platform.keyValueStorage.getAllKeys();
    await Promise.all(keys.filter((key) => key.startsWith(KEY_PREFIX)).map((key) => storage.loadValue(key)));
    return storage;
  }

  getItem(key: string): Promise<string | null> {
    return Promise.resolve(this.loadedValues.get(key) ?? null);
  }

  /** Returns the values under `keyPrefix` as they were at start-up, and releases their memory. */
  takeLoadedEntries(keyPrefix: string): [key: string, value: string][] {
    const entries = [...this.loadedValues].filter(([key]) => key.startsWith(keyPrefix));
    entries.forEach(([key]) => this.loadedValues.delete(key));
    return entries;
  }

  setItem(key: string, value: string): Promise<void> {
    return this.enqueueWrite(async () => {
      this.failedWrites.set(key, value);
      await this.platform.keyValueStorage.setItem(key, this.cipher.encrypt(value, key));
      this.failedWrites.delete(key);
    });
  }

  removeItem(key: string): Promise<void> {
    return this.enqueueWrite(() => {
      this.failedWrites.delete(key);
      return this.platform.keyValueStorage.removeItem(key);
    });
  }

  /** Waits for queued writes, then retries those that failed. */
  async flush(): Promise<void> {
    await this.enqueueWrite(async () => {
      for (const [key, value] of this.failedWrites) {
        await this.platform.keyValueStorage.setItem(key, this.cipher.encrypt(value, key));
        this.failedWrites.delete(key);
      }
    });
  }

  private enqueueWrite(write: () => Promise<void>): Promise<void> {
    const result = this.writeQueue.then(write);
    this.writeQueue = result.catch((error: unknown) => logError('Writing the store', error));
    return result;
  }

  private async loadValue(key: string): Promise<void> {
    const { keyValueStorage, clock } = this.platform;
    const ciphertext = await keyValueStorage.getItem(key);
    if (ciphertext === null) return;
    try {
      this.loadedValues.set(key, this.cipher.decrypt(ciphertext, key));
    } catch (error) {
      logError(`Decrypting ${key}`, error);
      this.hasUnreadableData = true;
      // The ciphertext moves to a key that is never written again, and the slice starts empty.
      await keyValueStorage.setItem(`unreadable:${clock.getWallTimeMs()}:${key}`, ciphertext);
      await keyValueStorage.removeItem(key);
    }
  }
}
