import * as nodeCrypto from 'node:crypto';

import type { FileReader, FilesAdapter, FileWriter } from '../../src/adapters/vault';
import { concatBytes } from '../../src/crypto/bytes';
import { createNodeStyleCrypto, type NodeStyleCryptoModule } from '../../src/crypto/node-style-crypto';

export function createNodeCrypto() {
  // Node accepts a Uint8Array as DER input, although its type declarations ask for a Buffer.
  const module = nodeCrypto as unknown as NodeStyleCryptoModule<nodeCrypto.KeyObject>;
  return createNodeStyleCrypto(module, (byteCount) => new Uint8Array(nodeCrypto.randomBytes(byteCount)));
}

export class FakeFiles implements FilesAdapter {
  readonly documentDirectory = 'file:///documents';
  readonly cacheDirectory = 'file:///cache';
  readonly contents = new Map<string, Uint8Array>();
  capacityBytes = 8 * 1024 ** 3;
  /** After this many further mutations every mutation throws, as if the process had been killed. */
  remainingMutationCount = Infinity;

  /** Puts a file where a picker would, and returns its URI. */
  addPickedFile(name: string, bytes: Uint8Array) {
    const uri = `${this.cacheDirectory}/ImagePicker/${name}`;
    this.contents.set(uri, bytes);
    return uri;
  }

  getContents(uri: string) {
    const bytes = this.contents.get(uri);
    if (!bytes) throw new Error(`uri=${uri} does not exist`);
    return bytes;
  }

  getAvailableBytes() {
    return Promise.resolve(this.capacityBytes - this.getUsedBytes());
  }

  getSize(uri: string) {
    return Promise.resolve(this.contents.get(uri)?.length ?? null);
  }

  getModificationTimeMs(_uri: string): Promise<number | null> {
    return Promise.resolve(null);
  }

  listDirectory(uri: string) {
    const names = this.listDescendants(uri).map((child) => child.slice(uri.length + 1).replace(/\/.*/, ''));
    return Promise.resolve([...new Set(names)]);
  }

  async openReader(uri: string): Promise<FileReader> {
    const bytes = await Promise.resolve(this.getContents(uri));
    return {
      sizeBytes: bytes.length,
      read: (offset, length) => Promise.resolve(bytes.slice(offset, offset + length)),
      close: () => Promise.resolve(),
    };
  }

  async openWriter(uri: string, options?: { append: boolean }): Promise<FileWriter> {
    await this.runMutation(() => {
      if (!options?.append || !this.contents.has(uri)) this.contents.set(uri, new Uint8Array());
    });
    return {
      write: (bytes) =>
        this.runMutation(() => {
          if (this.getUsedBytes() + bytes.length > this.capacityBytes) throw new Error('ENOSPC');
          this.contents.set(uri, concatBytes([this.getContents(uri), bytes]));
        }),
      close: () => Promise.resolve(),
    };
  }

  /** Deletes and renames in two steps, as expo-file-system does. */
  async move(sourceUri: string, destinationUri: string) {
    await this.runMutation(() => this.contents.delete(destinationUri));
    await this.runMutation(() => {
      this.contents.set(destinationUri, this.getContents(sourceUri));
      this.contents.delete(sourceUri);
    });
  }

  remove(uri: string) {
    return this.runMutation(() =>
      [uri, ...this.listDescendants(uri)].forEach((key) => this.contents.delete(key)),
    );
  }

  createFormDataFile(uri: string) {
    return Promise.resolve(new Blob([this.getContents(uri).slice()]));
  }

  private listDescendants(uri: string) {
    return [...this.contents.keys()].filter((key) => key.startsWith(`${uri}/`));
  }

  private getUsedBytes() {
    return [...this.contents.values()].reduce((total, bytes) => total + bytes.length, 0);
  }

  private async runMutation(applyMutation: () => unknown) {
    await Promise.resolve();
    if (this.remainingMutationCount <= 0) throw new Error('the process was killed');
    this.remainingMutationCount -= 1;
    applyMutation();
  }
}

export function createFakeVaultAdapters() {
  return { crypto: createNodeCrypto(), files: new FakeFiles() };
}
