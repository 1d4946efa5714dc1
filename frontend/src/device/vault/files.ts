import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FilesAdapter } from '../../adapters/vault';

/** Turns the exceptions of expo-file-system's synchronous calls into rejections. */
function runAsync<Result>(operation: () => Result): Promise<Result> {
  return new Promise((resolve) => resolve(operation()));
}

function getDirectoryUri({ uri }: Directory): string {
  return uri.replace(/\/$/, '');
}

/** Expo's native code identifies a typed array by constructor name and throws on quick-crypto's Buffer. */
function createPlainView({ buffer, byteOffset, byteLength }: Uint8Array): Uint8Array {
  return new Uint8Array(buffer, byteOffset, byteLength);
}

export function createDeviceFiles(): FilesAdapter {
  return {
    documentDirectory: getDirectoryUri(Paths.document),
    cacheDirectory: getDirectoryUri(Paths.cache),
    getAvailableBytes: () => runAsync(() => Paths.availableDiskSpace),
    getSize: (uri) =>
      runAsync(() => {
        const file = new File(uri);
        return file.exists ? file.size : null;
      }),
    getModificationTimeMs: (uri) => runAsync(() => new File(uri).lastModified),
    listDirectory: (uri) =>
      runAsync(() => {
        const directory = new Directory(uri);
        const children = directory.exists ? directory.list() : [];
        return children.map((child) => child.uri.replace(/\/$/, '').replace(/^.*\//, ''));
      }),
    openReader: (uri) =>
      runAsync(() => {
        const file = new File(uri);
        const handle = file.open(FileMode.ReadOnly);
        return {
          sizeBytes: file.size,
          async read(offset, length) {
            handle.offset = offset;
            return await handle.readBytes(length);
          },
          close: () => runAsync(() => handle.close()),
        };
      }),
    openWriter: (uri, options) =>
      runAsync(() => {
        const file = new File(uri);
        if (!file.exists) file.create({ intermediates: true });
        const handle = file.open(options?.append ? FileMode.Append : FileMode.Truncate);
        return {
          write: (bytes) => handle.writeBytes(createPlainView(bytes)),
          close: () => runAsync(() => handle.close()),
        };
      }),
    move: async (sourceUri, destinationUri) => {
      await new File(sourceUri).move(new File(destinationUri), { overwrite: true });
    },
    remove: (uri) =>
      runAsync(() => {
        const { exists, isDirectory } = Paths.info(uri);
        if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete();
      }),
    // React Native's FormData takes this descriptor in place of a Blob and streams the file
    // natively. A typed array would be converted to base64 on the JavaScript thread.
    createFormDataFile: (uri) =>
      Promise.resolve({ uri, name: 'part', type: 'application/octet-stream' } as unknown as Blob),
  };
}
