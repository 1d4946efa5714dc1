import type { FileReader, FilesAdapter, FileWriter } from '../../adapters/vault';
import { VaultError } from '../errors';

const INCOMPLETE_SUFFIX = '.tmp';
const REPLACEMENT_SUFFIX = '.new';
const READ_CHUNK_SIZE_BYTES = 1024 * 1024;
const MAX_PENDING_WRITE_COUNT = 4;
/** Left free by evidence files, so that a panic recording and records still fit. */
export const RESERVED_DISK_BYTES = 4 * 1024 * 1024;

export type Chunks = Iterable<Uint8Array> | AsyncIterable<Uint8Array>;

export async function withReader<Result>(
  files: FilesAdapter,
  uri: string,
  operation: (reader: FileReader) => Promise<Result>,
): Promise<Result> {
  const reader = await files.openReader(uri);
  try {
    return await operation(reader);
  } finally {
    await reader.close();
  }
}

export function readFile(files: FilesAdapter, uri: string): Promise<Uint8Array> {
  return withReader(files, uri, (reader) => reader.read(0, reader.sizeBytes));
}

export async function* readChunks(
  reader: FileReader,
  startOffset = 0,
  endOffset = reader.sizeBytes,
): AsyncGenerator<Uint8Array> {
  for (let offset = startOffset; offset < endOffset; offset += READ_CHUNK_SIZE_BYTES) {
    yield await reader.read(offset, Math.min(READ_CHUNK_SIZE_BYTES, endOffset - offset));
  }
}

/** Produces the next chunks while earlier ones are being written, in order, then closes `writer`. */
async function writeChunks(writer: FileWriter, chunks: Chunks): Promise<void> {
  const pendingWrites: Promise<void>[] = [];
  let lastWrite = Promise.resolve();
  let settledWrites: Promise<unknown> = lastWrite;
  try {
    for await (const chunk of chunks) {
      lastWrite = lastWrite.then(() => writer.write(chunk));
      // Marks a rejection as handled until a later iteration awaits it.
      settledWrites = Promise.allSettled([lastWrite]);
      if (pendingWrites.push(lastWrite) > MAX_PENDING_WRITE_COUNT) await pendingWrites.shift();
    }
    await lastWrite;
  } finally {
    await settledWrites;
    await writer.close();
  }
}

/** Removes the partial file if a write or `chunks` fails. `chunks` must not reuse a buffer. */
export async function writeFile(files: FilesAdapter, uri: string, chunks: Chunks): Promise<void> {
  const writer = await files.openWriter(uri);
  try {
    await writeChunks(writer, chunks);
  } catch (error) {
    const isDiskFull = (await files.getAvailableBytes()) < RESERVED_DISK_BYTES;
    await files.remove(uri);
    throw isDiskFull ? new VaultError('disk_full', 'a write failed with no free space') : error;
  }
}

/**
 * After a crash at any point, `recoverDirectory` leaves the whole old or the whole new content.
 * Replacing a file is a delete and a rename on both platforms, hence the intermediate name.
 */
export async function writeFileAtomically(files: FilesAdapter, uri: string, chunks: Chunks): Promise<void> {
  await writeFile(files, uri + INCOMPLETE_SUFFIX, chunks);
  await files.move(uri + INCOMPLETE_SUFFIX, uri + REPLACEMENT_SUFFIX);
  await files.move(uri + REPLACEMENT_SUFFIX, uri);
}

/** Rolls interrupted writes back or forward, and returns the names of the complete files. */
export async function recoverDirectory(files: FilesAdapter, directory: string): Promise<string[]> {
  const names = new Set<string>();
  for (const name of await files.listDirectory(directory)) {
    if (name.endsWith(INCOMPLETE_SUFFIX)) {
      await files.remove(`${directory}/${name}`);
    } else if (name.endsWith(REPLACEMENT_SUFFIX)) {
      const finalName = name.slice(0, -REPLACEMENT_SUFFIX.length);
      await files.move(`${directory}/${name}`, `${directory}/${finalName}`);
      names.add(finalName);
    } else {
      names.add(name);
    }
  }
  return [...names];
}

export async function assertFreeSpace(files: FilesAdapter, requiredBytes: number): Promise<void> {
  const availableBytes = await files.getAvailableBytes();
  if (availableBytes < requiredBytes) {
    throw new VaultError(
      'disk_full',
      `requiredBytes=${requiredBytes} exceeds availableBytes=${availableBytes}`,
    );
  }
}

/** Returns the extension with its dot, or undefined unless it is up to 8 ASCII letters and digits. */
export function findSafeExtension(fileName: string): string | undefined {
  return /\.[a-z0-9]{1,8}$/i.exec(fileName)?.[0];
}
