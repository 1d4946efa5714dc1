import type { FilesAdapter } from '../../adapters/vault';

const TEMPORARY_DIRECTORY_NAME = 'vault-temporary';
const UPLOAD_DIRECTORY_NAME = 'vault-upload';

/** Where this app and its Expo modules leave files, relative to the cache directory. */
const CACHE_DIRECTORY_NAMES = [
  TEMPORARY_DIRECTORY_NAME,
  UPLOAD_DIRECTORY_NAME,
  'Audio',
  'AudioStream',
  'Camera',
  'DocumentPicker',
  'ExpoAudio',
  'ImageManipulator',
  'ImagePicker',
  'Print',
  'VideoThumbnails',
  'expo-sharing-tmp',
];

/** For previews and exports. It is emptied on lock and at start-up. */
export function getTemporaryDirectory(files: FilesAdapter): string {
  return `${files.cacheDirectory}/${TEMPORARY_DIRECTORY_NAME}`;
}

export function getUploadDirectory(files: FilesAdapter): string {
  return `${files.cacheDirectory}/${UPLOAD_DIRECTORY_NAME}`;
}

/** Returns null for a file that the app does not own, such as one in the gallery. */
export function getCachePath(files: FilesAdapter, uri: string): string | null {
  const prefix = `${files.cacheDirectory}/`;
  return uri.startsWith(prefix) ? uri.slice(prefix.length) : null;
}

/** Returns the cache paths that exist now, so that a file captured during clean-up is not in the list. */
export async function listLeftoverPaths(files: FilesAdapter): Promise<string[]> {
  const pathLists = await Promise.all(
    CACHE_DIRECTORY_NAMES.map(async (directoryName) => {
      const names = await files.listDirectory(`${files.cacheDirectory}/${directoryName}`);
      return names.map((name) => `${directoryName}/${name}`);
    }),
  );
  return pathLists.flat();
}

export async function removeLeftoverPaths(
  files: FilesAdapter,
  paths: string[],
  retainedPaths: string[],
): Promise<void> {
  for (const path of paths) {
    const isRetained = retainedPaths.some((retained) => retained === path || retained.startsWith(`${path}/`));
    if (!isRetained) await files.remove(`${files.cacheDirectory}/${path}`);
  }
}
