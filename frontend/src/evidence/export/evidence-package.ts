import { base64, hex } from '@scure/base';

import { createTextEntry, generateZip, type ZipEntry } from '../../documents/zip';
import type { SignedText } from '../../vault/evidence/types';
import type { Chunks } from '../../vault/storage/file-io';
import { formatExhibitNumber } from './exhibits';
import { GpsDetector } from './gps-detector';
import { renderReport } from './report';
import type { Exhibit, ExportEnvironment, ExportRequest } from './types';
import { buildGuideSteps, formatGuide, GUIDE_PATH } from './verification-guide';

const MANIFEST_FORMAT = 'nawe-evidence-package/1';

function listSignedEntries(
  stem: string,
  extension: string,
  { text, signature, publicKeyPem }: SignedText,
): ZipEntry[] {
  return [
    createTextEntry(`${stem}.${extension}`, text),
    { path: `${stem}.sig`, chunks: [base64.decode(signature)] },
    createTextEntry(`${stem}.pem`, publicKeyPem),
  ];
}

function* listProofEntries({ number, item, path }: Exhibit): Generator<ZipEntry> {
  const name = formatExhibitNumber(number);
  if (item.receipt && path !== null) {
    yield* listSignedEntries(`receipts/${name}`, 'txt', item.receipt);
    yield { path: `receipts/${name}.salt`, chunks: [hex.decode(item.commitmentSalt)] };
  }
  if (item.alertTimeline) yield* listSignedEntries(`timelines/${name}`, 'json', item.alertTimeline);
}

function formatManifest(
  { exportedAt, includesNotes }: ExportRequest,
  exhibits: readonly Exhibit[],
  gpsItemIds: ReadonlySet<string>,
): string {
  const descriptions = exhibits.map(({ number, title, path, item }) => ({
    number,
    title,
    path,
    type: item.type,
    source: item.source,
    origin: item.origin,
    originalFileName: item.fileName,
    mimeType: item.mimeType,
    sizeBytes: item.sizeBytes,
    sha256: item.sha256,
    hasGpsData: path === null ? null : gpsItemIds.has(item.id),
    incidentAt: item.incidentAt,
    capturedAt: item.capturedAt,
    receiptReceivedAt: item.receipt?.receivedAt ?? null,
    note: includesNotes ? item.note : undefined,
    history: item.history.filter(({ type }) => includesNotes || type !== 'note-edited'),
  }));
  return `${JSON.stringify({ format: MANIFEST_FORMAT, exportedAt, exhibits: descriptions }, null, 2)}\n`;
}

/** Yields the ZIP. Adds to `gpsItemIds` the id of each original in which it finds GPS data. */
export function generatePackage(
  environment: ExportEnvironment,
  request: ExportRequest,
  exhibits: readonly Exhibit[],
  gpsItemIds: Set<string>,
): AsyncGenerator<Uint8Array> {
  const checksumLines: string[] = [];

  async function* generateOriginal({ item }: Exhibit, path: string): AsyncGenerator<Uint8Array> {
    const detector = new GpsDetector();
    for await (const segment of environment.readOriginal(item)) {
      detector.update(segment);
      yield segment;
    }
    if (detector.hasFoundGpsData()) gpsItemIds.add(item.id);
    // The vault has just compared the bytes with this hash.
    checksumLines.push(`${item.sha256}  ${path}\n`);
  }

  async function* generateHashed(path: string, chunks: Chunks): AsyncGenerator<Uint8Array> {
    const hash = environment.crypto.createSha256();
    for await (const chunk of chunks) {
      hash.update(chunk);
      yield chunk;
    }
    checksumLines.push(`${hex.encode(hash.digest())}  ${path}\n`);
  }

  // The originals come first, because the documents after them report what was found in them.
  async function* generateEntries(): AsyncGenerator<ZipEntry> {
    for (const exhibit of exhibits) {
      const { path } = exhibit;
      if (path !== null) yield { path, chunks: generateOriginal(exhibit, path) };
      for (const entry of listProofEntries(exhibit))
        yield { ...entry, chunks: generateHashed(entry.path, entry.chunks) };
    }
    const report = await renderReport(environment, request, exhibits, gpsItemIds);
    const documents = [
      { path: 'evidence.pdf', chunks: environment.generatePdf(report) },
      createTextEntry('manifest.json', formatManifest(request, exhibits, gpsItemIds)),
      createTextEntry(GUIDE_PATH, formatGuide(buildGuideSteps(exhibits, environment.apiBaseUrl))),
    ];
    for (const { path, chunks } of documents) yield { path, chunks: generateHashed(path, chunks) };
    yield createTextEntry('SHA256SUMS', checksumLines.join(''));
  }

  return generateZip(generateEntries());
}
