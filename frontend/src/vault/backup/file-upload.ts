import type { VaultEnvironment } from '../environment';
import type { ProgressListener } from '../evidence/types';
import { readChunks, withReader, writeFile } from '../storage/file-io';
import type { UploadFileJob } from '../storage/jobs';
import { getUploadDirectory } from '../storage/plaintext-files';
import type { VaultStorage } from '../storage/vault-storage';

export const PART_SIZE_BYTES = 4 * 1024 * 1024;

interface FileUpload {
  token: string;
  job: UploadFileJob;
  /** Checked before each part. */
  canContinue(): boolean;
  onProgress: ProgressListener;
}

/** Uploads from the server's offset. Returns false if it paused before the end. */
export async function uploadFile(
  { files, server }: VaultEnvironment,
  storage: VaultStorage,
  upload: FileUpload,
): Promise<boolean> {
  const { token, job, onProgress } = upload;
  const fileUri = storage.getFileUri(job.id);
  const partUri = `${getUploadDirectory(files)}/${job.id}`;
  // Networking streams whole files, so each part of a longer file is first copied to its own.
  const isSinglePart = job.sizeBytes <= PART_SIZE_BYTES;
  let state = await server.getUploadState(token, job);
  try {
    while (!state.isComplete) {
      if (!upload.canContinue()) return false;
      const offset = state.receivedBytes;
      const endOffset = Math.min(offset + PART_SIZE_BYTES, job.sizeBytes);
      const uri = isSinglePart && offset === 0 ? fileUri : partUri;
      if (uri === partUri) {
        await withReader(files, fileUri, (reader) =>
          writeFile(files, partUri, readChunks(reader, offset, endOffset)),
        );
      }
      onProgress(offset / job.sizeBytes);
      state = await server.uploadFilePart(token, {
        job,
        offset,
        uri,
        onProgress: (sentFraction) =>
          onProgress((offset + sentFraction * (endOffset - offset)) / job.sizeBytes),
      });
      if (!state.isComplete && state.receivedBytes <= offset) {
        throw new Error(`receivedBytes=${state.receivedBytes} did not advance past offset=${offset}`);
      }
    }
    return true;
  } finally {
    await files.remove(partUri);
  }
}
