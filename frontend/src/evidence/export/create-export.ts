import { base64 } from '@scure/base';

import { decodeUtf8 } from '../../crypto/bytes';
import { collectBytes } from '../../crypto/envelope';
import { generatePdf, PDF_MIME_TYPE, writeTemporaryFile, type TemporaryFile } from '../../documents/share';
import { MAX_ZIP_CONTENT_BYTES } from '../../documents/zip';
import { logError } from '../../runtime/log-error';
import type { Runtime } from '../../runtime/runtime';
import { isVaultError } from '../../vault/errors';
import type { EvidenceItem, ProgressListener } from '../../vault/evidence/types';
import { getVault } from '../../vault/get-vault';
import { assertFreeSpace, RESERVED_DISK_BYTES } from '../../vault/storage/file-io';
import { generateMetadataFreeJpeg } from '../metadata-free-copy';
import { generatePackage } from './evidence-package';
import { buildExhibits } from './exhibits';
import { renderReport } from './report';
import type { ExportEnvironment, ExportRequest } from './types';
import { PACKAGE_FILE_NAME } from './verification-guide';

const THUMBNAIL_OPTIONS = { maxEdgePx: 800, quality: 0.6 };
/** The print engine lays the whole PDF out in memory. */
export const MAX_EXPORT_ITEM_COUNT = 500;

/** Names the item that stopped an export, so that she can leave it out. */
export class ExhibitError extends Error {
  override name = 'ExhibitError';

  constructor(
    readonly item: EvidenceItem,
    readonly reason: unknown,
  ) {
    super(`the original of id=${item.id} could not be read`);
  }
}

export interface PreparedExport {
  file: TemporaryFile;
  /** The items whose originals are in the file and hold GPS data. */
  gpsItems: EvidenceItem[];
}

interface ExportControls {
  signal: AbortSignal;
  onProgress: ProgressListener;
}

function getTotalSize(items: readonly EvidenceItem[]): number {
  return items.reduce((total, { sizeBytes }) => total + sizeBytes, 0);
}

export function isExportTooLarge(items: readonly EvidenceItem[], format: ExportRequest['format']): boolean {
  return (
    items.length > MAX_EXPORT_ITEM_COUNT ||
    (format === 'package' && getTotalSize(items) > MAX_ZIP_CONTENT_BYTES)
  );
}

function createEnvironment(
  runtime: Runtime,
  totalBytes: number,
  { signal, onProgress }: ExportControls,
): ExportEnvironment {
  const vault = getVault(runtime);
  let readBytes = 0;
  function reportActivity(): void {
    if (signal.aborted) throw new Error('the export was cancelled');
    vault.autoLock.recordActivity();
  }

  return {
    crypto: runtime.adapters.vault.crypto,
    i18n: runtime.i18n,
    apiBaseUrl: runtime.adapters.platform.config.apiBaseUrl,
    generatePdf: (html) => generatePdf(runtime, html),

    async *readOriginal(item) {
      try {
        for await (const segment of vault.evidence.readSegments(item.id, reportActivity)) {
          reportActivity();
          readBytes += segment.length;
          onProgress(readBytes / totalBytes);
          yield segment;
        }
      } catch (error) {
        throw new ExhibitError(item, error);
      }
    },

    async readContent({ id, type }) {
      reportActivity();
      try {
        if (type === 'text') return { text: decodeUtf8(await collectBytes(vault.evidence.readSegments(id))) };
        const jpeg = await collectBytes(generateMetadataFreeJpeg(runtime, id, THUMBNAIL_OPTIONS));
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
  controls: ExportControls,
): Promise<PreparedExport> {
  const exhibits = buildExhibits(runtime.i18n, request);
  const totalBytes = getTotalSize(exhibits.filter(({ path }) => path !== null).map(({ item }) => item));
  await assertFreeSpace(runtime.adapters.vault.files, totalBytes + 2 * RESERVED_DISK_BYTES);
  const environment = createEnvironment(runtime, totalBytes, controls);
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
