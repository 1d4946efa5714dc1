import { base64 } from '@scure/base';

import { decodeUtf8 } from '../../crypto/bytes';
import { collectBytes } from '../../crypto/envelope';
import { generatePdf, PDF_MIME_TYPE, writeTemporaryFile, type TemporaryFile } from '../../documents/share';
import { MAX_ZIP_CONTENT_BYTES } from '../../documents/zip';
import { logError } from '../../runtime/log-error';
import type { Runtime } from '../../runtime/runtime';
import { isVaultError } from '../../vault/errors';
import { getTotalSize } from '../../vault/evidence/evidence-items';
import type { EvidenceItem, ProgressListener } from '../../vault/evidence/types';
import { getVault } from '../../vault/get-vault';
import { assertFreeSpace, RESERVED_DISK_BYTES } from '../../vault/storage/file-io';
import { generateMetadataFreeJpeg } from '../metadata-free-copy';
import { downloadOriginals, listRemoteItems } from './download-originals';
import { generatePackage } from './evidence-package';
import { ExhibitError } from './exhibit-error';
import { buildExhibits } from './exhibits';
import { renderReport } from './report';
import type { ExportEnvironment, ExportRequest } from './types';
import { PACKAGE_FILE_NAME } from './verification-guide';

const MAX_THUMBNAIL_EDGE_PX = 800;
const THUMBNAIL_QUALITY = 0.6;
/** About this many thumbnails of the maximum size fit in the PDF. */
const FULL_SIZE_THUMBNAIL_COUNT = 24;
/** The print engine lays the whole PDF out in memory. */
export const MAX_EXPORT_ITEM_COUNT = 500;

export interface PreparedExport {
  file: TemporaryFile;
  /** The items whose originals are in the file and hold GPS data. */
  gpsItems: EvidenceItem[];
}

export interface ExportControls {
  signal: AbortSignal;
  onProgress: ProgressListener;
}

export function isExportTooLarge(items: readonly EvidenceItem[], format: ExportRequest['format']): boolean {
  return (
    items.length > MAX_EXPORT_ITEM_COUNT ||
    (format === 'package' && getTotalSize(items) > MAX_ZIP_CONTENT_BYTES)
  );
}

/** Shrinks the thumbnails of a large export, so that the last photos fit in the PDF too. */
function getThumbnailEdgePx(items: readonly EvidenceItem[]): number {
  const photoCount = items.filter(({ type }) => type === 'photo').length;
  const scale = Math.sqrt(FULL_SIZE_THUMBNAIL_COUNT / Math.max(FULL_SIZE_THUMBNAIL_COUNT, photoCount));
  return Math.round(MAX_THUMBNAIL_EDGE_PX * scale);
}

/** `reportBytes` gets the bytes of originals read so far, and throws once the export is aborted. */
function createEnvironment(
  runtime: Runtime,
  { items }: ExportRequest,
  reportBytes: (byteCount: number) => void,
): ExportEnvironment {
  const vault = getVault(runtime);
  const thumbnailOptions = { maxEdgePx: getThumbnailEdgePx(items), quality: THUMBNAIL_QUALITY };
  let readBytes = 0;

  return {
    crypto: runtime.adapters.vault.crypto,
    i18n: runtime.i18n,
    apiBaseUrl: runtime.adapters.platform.config.apiBaseUrl,
    generatePdf: (html) => generatePdf(runtime, html),

    async *readOriginal(item) {
      try {
        for await (const segment of vault.evidence.readSegments(item.id)) {
          readBytes += segment.length;
          reportBytes(readBytes);
          yield segment;
        }
      } catch (error) {
        throw new ExhibitError([item], error);
      }
    },

    async readContent({ id, type }) {
      reportBytes(readBytes);
      try {
        if (type === 'text') return { text: decodeUtf8(await collectBytes(vault.evidence.readSegments(id))) };
        const jpeg = await collectBytes(generateMetadataFreeJpeg(runtime, id, thumbnailOptions));
        return { imageDataUri: `data:image/jpeg;base64,${base64.encode(jpeg)}` };
      } catch (error) {
        if (isVaultError(error, 'vault_locked')) throw error;
        logError('readExhibitContent', error);
        return null;
      }
    },
  };
}

/** Writes the export to the temporary directory. A failure, a lock or an abort leaves no file. */
export async function createExport(
  runtime: Runtime,
  request: ExportRequest,
  { signal, onProgress }: ExportControls,
): Promise<PreparedExport> {
  const exhibits = buildExhibits(runtime.i18n, request);
  const { evidence, autoLock } = getVault(runtime);
  const originals = exhibits.filter(({ path }) => path !== null).map(({ item }) => item);
  const remoteItems = await listRemoteItems(evidence, originals);
  const originalBytes = getTotalSize(originals);
  const downloadBytes = getTotalSize(remoteItems);
  const totalBytes = downloadBytes + originalBytes;
  await assertFreeSpace(runtime.adapters.vault.files, totalBytes + 2 * RESERVED_DISK_BYTES);
  function reportBytes(byteCount: number): void {
    if (signal.aborted) throw new Error('the export was aborted');
    autoLock.recordActivity();
    onProgress(byteCount / Math.max(1, totalBytes));
  }

  await downloadOriginals(evidence, remoteItems, reportBytes);
  const environment = createEnvironment(runtime, request, (readBytes) =>
    reportBytes(downloadBytes + readBytes),
  );
  const gpsItemIds = new Set<string>();

  const stream =
    request.format === 'package'
      ? {
          fileName: PACKAGE_FILE_NAME,
          mimeType: 'application/zip',
          chunks: generatePackage(environment, request, exhibits, gpsItemIds),
        }
      : {
          fileName: 'nawe-summary.pdf',
          mimeType: PDF_MIME_TYPE,
          chunks: environment.generatePdf(await renderReport(environment, request, exhibits, gpsItemIds)),
        };
  const file = await writeTemporaryFile(runtime, stream);
  return { file, gpsItems: request.items.filter(({ id }) => gpsItemIds.has(id)) };
}
