import { unzipSync } from 'fflate';

import { decodeUtf8, encodeUtf8 } from '../../src/crypto/bytes';
import { printAndShare } from '../../src/documents/share';
import { createExport, isExportTooLarge } from '../../src/evidence/export/create-export';
import type { ExportRequest } from '../../src/evidence/export/types';
import { createMetadataFreeCopy } from '../../src/evidence/metadata-free-copy';
import type { EvidenceItem } from '../../src/vault/evidence/types';
import { getVault } from '../../src/vault/get-vault';
import { REENCODED_CONTENT } from '../fakes/evidence';
import { createTestRuntime } from '../support/runtime';
import { createOpenVault, findPlaintext, savePhoto } from './support';

const CHRONOLOGY = {
  title: 'Protection order',
  facts: [{ label: 'Reference', value: 'DV 12/2026' }],
  events: [{ at: '2026-01-02T08:00:00.000Z', title: 'Spoke to the clerk', privateNote: 'PRIVATE event' }],
};

async function createExporter() {
  const { runtime, adapters } = await createTestRuntime({ prepare: createOpenVault });
  const vault = getVault(runtime);
  const { files } = adapters.vault;
  await savePhoto(runtime, { title: 'Later', note: 'PRIVATE note', capturedAt: '2026-01-03T08:00:00.000Z' });
  await savePhoto(runtime, {
    title: 'Earlier',
    origin: 'imported',
    capturedAt: '2026-01-04T08:00:00.000Z',
    incidentAt: '2025-12-31T22:30:00.000Z',
  });

  async function runExport(
    options: Partial<ExportRequest> = {},
    onProgress = () => {},
    signal = new AbortController().signal,
  ) {
    const request: ExportRequest = {
      items: await vault.evidence.list(),
      format: 'package',
      includesNotes: false,
      includesContents: false,
      withheldIds: [],
      exportedAt: '2026-02-01T08:00:00.000Z',
      ...options,
    };
    return files.getContents((await createExport(runtime, request, { signal, onProgress })).file.uri);
  }
  const getReport = () => adapters.evidence.printer.printedHtml.at(-1)!;
  return { runtime, adapters, vault, files, runExport, getReport };
}

it('numbers the exhibits by when they happened', async () => {
  const { runExport } = await createExporter();
  expect(Object.keys(unzipSync(await runExport()))).toEqual([
    'exhibits/001-earlier.jpg',
    'exhibits/002-later.jpg',
    'evidence.pdf',
    'manifest.json',
    'HOW-TO-VERIFY.txt',
    'SHA256SUMS',
  ]);
});

it("merges a case's events with the exhibits, dated in SAST", async () => {
  const { runExport, getReport } = await createExporter();
  await runExport({ chronology: CHRONOLOGY });
  expect(getReport()).toMatch(/DV 12\/2026.*1 January 2026, 00:30.*Earlier.*Spoke to the clerk.*Later/s);
});

it("heads a case's PDF as a chronology, once", async () => {
  const { runExport, getReport } = await createExporter();
  await runExport({ format: 'summary', chronology: CHRONOLOGY });
  expect(getReport().match(/<h\d>Chronology/g)).toEqual(['<h1>Chronology']);
});

it('labels an imported file as imported, with its import time', async () => {
  const { runExport, getReport } = await createExporter();
  await runExport();
  expect(getReport()).toMatch(/<th>Imported<\/th>\s*<td><span class="text">4 January 2026, 10:00/);
});

it('puts English beside her language', async () => {
  const { runExport, getReport, runtime } = await createExporter();
  await runtime.i18n.changeLanguage('af');
  await runExport();
  expect(getReport()).toContain('Chronology / Chronologie');
  expect(runtime.i18n.language).toBe('af');
});

it.each([
  [false, null],
  [true, ['PRIVATE event', 'PRIVATE note', 'PRIVATE note']],
])('with includesNotes=%s has the notes %j', async (includesNotes, expectedNotes) => {
  const { runExport } = await createExporter();
  const entries = Object.values(unzipSync(await runExport({ includesNotes, chronology: CHRONOLOGY })));
  const notes = entries
    .map(decodeUtf8)
    .join()
    .match(/PRIVATE \w+/g);
  expect(notes && [...notes]).toEqual(expectedNotes);
});

it('shows no photo in a summary unless she chooses', async () => {
  const { runExport, getReport } = await createExporter();
  await runExport({ format: 'summary' });
  expect(getReport()).not.toContain('<img');
  await runExport({ format: 'summary', includesContents: true });
  expect(getReport()).toContain('<img');
});

it('leaves no plaintext if the vault locks during an export', async () => {
  const { runExport, vault, files } = await createExporter();
  await expect(runExport({}, () => vault.lock())).rejects.toMatchObject({ reason: { code: 'vault_locked' } });
  expect(findPlaintext(files)).toEqual([]);
});

it('leaves no plaintext after a cancellation', async () => {
  const { runExport, files } = await createExporter();
  const controller = new AbortController();
  await expect(runExport({}, () => controller.abort(), controller.signal)).rejects.toThrow();
  expect(findPlaintext(files)).toEqual([]);
});

it('names a damaged item instead of exporting it', async () => {
  const { runExport, vault, files } = await createExporter();
  const [item] = await vault.evidence.list();
  const [, ciphertext] = [...files.contents].find(([uri]) => uri.includes(`/files/${item!.id}`))!;
  ciphertext[ciphertext.length - 1]! ^= 1;
  await expect(runExport()).rejects.toMatchObject({
    items: [{ title: 'Earlier' }],
    reason: { code: 'data_damaged' },
  });
});

it('refuses a full disk before reading anything', async () => {
  const { runExport, files } = await createExporter();
  const onProgress = jest.fn();
  files.capacityBytes = 1024 * 1024;
  await expect(runExport({}, onProgress)).rejects.toMatchObject({ code: 'disk_full' });
  expect(onProgress).not.toHaveBeenCalled();
});

it.each([
  [500, 1, false],
  [501, 1, true],
  [16, 200 * 1024 * 1024, true],
])('treats %i items of %i bytes as too large: %s', (length, sizeBytes, expected) => {
  expect(
    isExportTooLarge(
      Array.from({ length }, () => ({ sizeBytes }) as EvidenceItem),
      'package',
    ),
  ).toBe(expected);
});

it('leaves no printed file if the share sheet fails', async () => {
  const { runtime, adapters, files } = await createExporter();
  jest.spyOn(adapters.evidence.sharing, 'shareFile').mockRejectedValue(new Error('no share sheet'));
  await expect(printAndShare(runtime, { html: 'MARKER', fileName: 'letter.pdf' })).rejects.toThrow(
    'no share sheet',
  );
  expect(findPlaintext(files)).toEqual([]);
});

it('leaves only the re-encoded image when it removes metadata', async () => {
  const { runtime, files } = await createExporter();
  const uri = await createMetadataFreeCopy(runtime, await savePhoto(runtime, {}, encodeUtf8('EXIF-MARKER')));
  expect(decodeUtf8(files.getContents(uri))).toBe(REENCODED_CONTENT);
  expect(findPlaintext(files)).toEqual([uri]);
});

describe('after a restore', () => {
  async function createExporterWithoutFiles() {
    const exporter = await createExporter();
    const { contents } = exporter.files;
    [...contents.keys()].filter((uri) => uri.includes('/files/')).forEach((uri) => contents.delete(uri));
    return exporter;
  }

  it('names every file that the backup lacks in one error', async () => {
    const { runExport } = await createExporterWithoutFiles();

    await expect(runExport()).rejects.toMatchObject({
      items: [{ title: 'Earlier' }, { title: 'Later' }],
      reason: { code: 'file_unavailable' },
    });
  });

  it('names no item after a lost connection', async () => {
    const { runExport, adapters } = await createExporterWithoutFiles();
    adapters.platform.network.setOnline(false);

    await expect(runExport()).rejects.toMatchObject({ code: 'ERR_NETWORK' });
  });
});

it('halves the edge of thumbnails for four times the photos', async () => {
  const { runExport, vault, adapters } = await createExporter();
  const [item] = await vault.evidence.list();
  const encodeJpeg = jest.spyOn(adapters.evidence.imageEncoder, 'encodeJpeg');

  await runExport({
    format: 'summary',
    includesContents: true,
    items: Array.from({ length: 96 }, () => item!),
  });

  expect(encodeJpeg).toHaveBeenLastCalledWith(
    expect.any(String),
    expect.objectContaining({ maxEdgePx: 400 }),
  );
});

it('shows a written entry after the thumbnails have reached their limit', async () => {
  const { runExport, getReport, runtime, adapters, files } = await createExporter();
  await savePhoto(runtime, { type: 'text' }, encodeUtf8('He came at ten'));
  jest
    .spyOn(adapters.evidence.imageEncoder, 'encodeJpeg')
    .mockImplementation(async () => files.addPickedFile('thumbnail.jpg', new Uint8Array(4 * 1024 * 1024)));

  await runExport({ format: 'summary', includesContents: true });

  expect(getReport().match(/<img|He came at ten/g)).toEqual(['<img', 'He came at ten']);
});
