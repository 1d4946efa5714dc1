import { consumeFile, writeTemporaryFile } from '../documents/share';
import type { Runtime } from '../runtime/runtime';
import { getVault } from '../vault/get-vault';

const COPY_OPTIONS = { maxEdgePx: 2560, quality: 0.85 };

/** Yields a photo's pixels as a new JPEG, which has none of the original's metadata. */
export async function* generateMetadataFreeJpeg(
  runtime: Runtime,
  evidenceId: string,
  options: { maxEdgePx: number; quality: number },
): AsyncGenerator<Uint8Array> {
  const { files } = runtime.adapters.vault;
  const originalUri = await getVault(runtime).evidence.decryptToTemporaryFile(evidenceId);
  try {
    yield* consumeFile(files, await runtime.adapters.evidence.imageEncoder.encodeJpeg(originalUri, options));
  } finally {
    await files.remove(originalUri);
  }
}

/** Returns a URI in the temporary directory. Rejects if the image cannot be decoded. */
export async function createMetadataFreeCopy(runtime: Runtime, evidenceId: string): Promise<string> {
  const chunks = generateMetadataFreeJpeg(runtime, evidenceId, COPY_OPTIONS);
  return (await writeTemporaryFile(runtime, { fileName: 'image.jpg', mimeType: 'image/jpeg', chunks })).uri;
}
