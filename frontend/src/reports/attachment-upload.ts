import { getReportStatus, uploadReportAttachmentPart } from '../api/generated';
import { createMetadataFreeCopy } from '../evidence/metadata-free-copy';
import type { Runtime } from '../runtime/runtime';
import type { EvidenceItem } from '../vault/evidence/types';
import { getVault } from '../vault/get-vault';
import { readFile } from '../vault/storage/file-io';
import type { SentReport } from './records';

/** The server's part size. It divides the vault's segment size. */
export const PART_SIZE_BYTES = 256 * 1024;
/** Enough for one part at 20 kbit/s. */
const PART_TIMEOUT_MS = 120_000;

interface AttachmentSource {
  mediaType: string;
  sizeBytes: number;
  segments: Iterable<Uint8Array> | AsyncIterable<Uint8Array>;
  /** False if another attempt may produce other bytes. */
  isResumable: boolean;
}

interface AttachmentUpload {
  report: SentReport;
  position: number;
  evidenceId: string;
  signal: AbortSignal;
  onProgress: (progress: number) => void;
}

export function isImage({ type, mimeType }: EvidenceItem): boolean {
  return type === 'photo' || mimeType.startsWith('image/');
}

/** Rejects if an anonymous report's image cannot be re-encoded: the original is never a fallback. */
async function openSource(
  runtime: Runtime,
  evidenceId: string,
  isAnonymous: boolean,
): Promise<AttachmentSource> {
  const { evidence } = getVault(runtime);
  const item = await evidence.getItem(evidenceId);
  if (!isAnonymous || !isImage(item)) {
    const segments = evidence.readSegments(evidenceId);
    return { mediaType: item.mimeType, sizeBytes: item.sizeBytes, segments, isResumable: true };
  }
  const { files } = runtime.adapters.vault;
  const uri = await createMetadataFreeCopy(runtime, evidenceId);
  try {
    const bytes = await readFile(files, uri);
    return { mediaType: 'image/jpeg', sizeBytes: bytes.length, segments: [bytes], isResumable: false };
  } finally {
    await files.remove(uri);
  }
}

/** Sends a copy of the content only: no evidence id, title, note, file name or hash. */
export async function uploadAttachment(
  runtime: Runtime,
  { report: { statusToken, anonymous }, position, evidenceId, signal, onProgress }: AttachmentUpload,
): Promise<void> {
  const axios = runtime.http;
  const { attachments } = (await getReportStatus({ axios, signal, body: { statusToken } })).data;
  const progress = attachments.find((attachment) => attachment.position === position);
  if (progress?.isComplete) return;

  const { mediaType, sizeBytes, segments, isResumable } = await openSource(runtime, evidenceId, anonymous);
  const startOffset = isResumable ? (progress?.receivedBytes ?? 0) : 0;
  let offset = 0;
  for await (const segment of segments) {
    for (let start = 0; start < segment.length; start += PART_SIZE_BYTES, offset += PART_SIZE_BYTES) {
      if (offset < startOffset) continue;
      onProgress(offset / sizeBytes);
      // axios sends the whole buffer behind a view, hence the copy.
      const { buffer } = new Uint8Array(segment.subarray(start, start + PART_SIZE_BYTES));
      await uploadReportAttachmentPart({
        axios,
        signal,
        timeout: PART_TIMEOUT_MS,
        path: { position },
        query: { mediaType, sizeBytes, offset },
        headers: { 'Status-Token': statusToken },
        // The generated client types a binary body as a Blob, which React Native cannot create from bytes.
        body: buffer as unknown as Blob,
      });
    }
  }
}
