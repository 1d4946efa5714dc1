import { Zip, ZipDeflate } from 'fflate';

import { encodeUtf8 } from '../crypto/bytes';
import { findSafeExtension, type Chunks } from '../vault/storage/file-io';

/** fflate writes no ZIP64 records, so an archive must stay under 4 GiB. */
export const MAX_ZIP_CONTENT_BYTES = 3 * 1024 ** 3;
const MAX_ZIP_SIZE_BYTES = 2 ** 32 - 1;
const MAX_FILE_STEM_LENGTH = 48;

export interface ZipEntry {
  path: string;
  chunks: Chunks;
}

export function createTextEntry(path: string, text: string): ZipEntry {
  return { path, chunks: [encodeUtf8(text)] };
}

/** Returns lower-case ASCII that is safe in a ZIP, a shell and any file system. */
export function createSafeFileName(title: string, originalFileName: string): string {
  const extension = findSafeExtension(originalFileName) ?? '.bin';
  const words = title
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .match(/[a-z0-9]+/gi) ?? ['file'];
  return (words.join('-').slice(0, MAX_FILE_STEM_LENGTH).replace(/-$/, '') + extension).toLowerCase();
}

/** Yields the archive while it reads the entries, so it holds one input chunk at a time. */
export async function* generateZip(
  entries: Iterable<ZipEntry> | AsyncIterable<ZipEntry>,
): AsyncGenerator<Uint8Array> {
  const output: Uint8Array[] = [];
  let sizeBytes = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    sizeBytes += chunk.length;
    output.push(chunk);
  });
  function takeOutput(): Uint8Array[] {
    if (sizeBytes > MAX_ZIP_SIZE_BYTES) throw new RangeError(`sizeBytes=${sizeBytes} needs ZIP64`);
    return output.splice(0);
  }

  for await (const { path, chunks } of entries) {
    // Media does not compress. Level 0 is used because Java cannot stream a stored entry of unknown size.
    const file = new ZipDeflate(path, { level: 0 });
    zip.add(file);
    for await (const chunk of chunks) {
      file.push(chunk);
      yield* takeOutput();
    }
    file.push(new Uint8Array(0), true);
  }
  zip.end();
  yield* takeOutput();
}
