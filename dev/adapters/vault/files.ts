import type { FilesAdapter } from '../../../frontend/src/adapters/vault';
import { deleteFiles, getFile, listDescendants, setFile } from './file-table';

export const PREVIEW_CACHE_DIRECTORY = 'file:///cache';

/** Returns a stored file, so that a stand-in can show or download it. */
export async function readPreviewFile(uri: string): Promise<Blob> {
  const blob = await getFile(uri);
  if (!blob) throw new Error(`uri=${uri} does not exist`);
  return blob;
}

export function writePreviewFile(uri: string, blob: Blob): Promise<void> {
  return setFile(uri, new File([blob], 'file', { type: blob.type }));
}

/** Keeps one Blob per URI in IndexedDB. A writer's bytes are stored when it closes. */
export function createPreviewFiles(): FilesAdapter {
  return {
    documentDirectory: 'file:///documents',
    cacheDirectory: PREVIEW_CACHE_DIRECTORY,
    async getAvailableBytes() {
      const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
    getSize: async (uri) => (await getFile(uri))?.size ?? null,
    getModificationTimeMs: async (uri) => (await getFile(uri))?.lastModified ?? null,
    async listDirectory(uri) {
      const descendants = await listDescendants(uri);
      return [...new Set(descendants.map((key) => key.slice(uri.length + 1).replace(/\/.*/, '')))];
    },
    async openReader(uri) {
      const blob = await readPreviewFile(uri);
      return {
        sizeBytes: blob.size,
        read: async (offset, length) =>
          new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
        close: () => Promise.resolve(),
      };
    },
    async openWriter(uri, options) {
      const existing = options?.append ? await getFile(uri) : undefined;
      const parts: BlobPart[] = existing ? [existing] : [];
      return {
        write(bytes) {
          parts.push(bytes.slice());
          return Promise.resolve();
        },
        close: () => writePreviewFile(uri, new Blob(parts)),
      };
    },
    async move(sourceUri, destinationUri) {
      await writePreviewFile(destinationUri, await readPreviewFile(sourceUri));
      await deleteFiles([sourceUri]);
    },
    remove: async (uri) => deleteFiles([uri, ...(await listDescendants(uri))]),
    createFormDataFile: readPreviewFile,
  };
}
