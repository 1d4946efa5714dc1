import * as fc from 'fast-check';
import { unzipSync } from 'fflate';

import { concatBytes } from '../../src/crypto/bytes';
import { html } from '../../src/documents/html';
import { createSafeFileName, generateZip } from '../../src/documents/zip';
import { parseAlertTimeline } from '../../src/evidence/alert-timeline';
import { collectBytes } from '../../src/crypto/envelope';
import { GpsDetector } from '../../src/evidence/export/gps-detector';

const PROPERTY_OPTIONS = { seed: 3, numRuns: 200 };
const hostileText = fc.string({ unit: fc.constantFrom(...'<>&"\'/\\.$ aé😀\n\0') });

function createExif(isLittleEndian: boolean, degrees: number) {
  const view = new DataView(new ArrayBuffer(68));
  const shorts = [
    [0, isLittleEndian ? 0x4949 : 0x4d4d],
    [2, 42],
    [8, 1],
    [10, 0x8825],
    [26, 1],
    [28, 2],
  ] as const;
  for (const [offset, value] of shorts) view.setUint16(offset, value, isLittleEndian);
  for (const [offset, value] of [
    [4, 8],
    [18, 26],
    [36, 44],
    [44, degrees],
    [48, 1],
  ] as const)
    view.setUint32(offset, value, isLittleEndian);
  return new Uint8Array(view.buffer);
}

function detectGps(...segments: Uint8Array[]) {
  const detector = new GpsDetector();
  segments.forEach((segment) => detector.update(segment));
  return detector.hasFoundGpsData();
}

it('escapes any text in HTML', () => {
  fc.assert(
    fc.property(hostileText, (text) => {
      expect(html`${[text, html`${text}`]}`.markup).toMatch(/^(?:[^<>&"']|&(?:amp|lt|gt|quot|#39);)*$/);
    }),
    PROPERTY_OPTIONS,
  );
});

it('makes a safe file name from any title and original name', () => {
  fc.assert(
    fc.property(hostileText, hostileText, (title, fileName) => {
      expect(createSafeFileName(title, fileName)).toMatch(/^[a-z0-9][a-z0-9-]{0,47}\.[a-z0-9]{1,8}$/);
    }),
    PROPERTY_OPTIONS,
  );
});

it('writes a ZIP that holds the same bytes however they are split into chunks', async () => {
  const chunk = fc.tuple(fc.constantFrom(0, 1, 8191, 32_768, 65_535, 65_536, 98_304, 150_001), fc.nat(255));
  await fc.assert(
    fc.asyncProperty(fc.array(chunk, { maxLength: 5 }), async (chunkSpecs) => {
      const chunks = chunkSpecs.map(([length, seed]) =>
        new Uint8Array(length).map((_, index) => (index % 251) + seed),
      );
      const { file } = unzipSync(await collectBytes(generateZip([{ path: 'file', chunks }])));
      expect(Buffer.compare(file!, concatBytes(chunks))).toBe(0);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 40 },
  );
});

describe('GPS detection', () => {
  const filler = new Uint8Array(100);

  it.each([true, false])('finds an EXIF latitude with isLittleEndian=%s', (isLittleEndian) => {
    expect(detectGps(concatBytes([filler, createExif(isLittleEndian, 26)]))).toBe(true);
  });

  it('ignores a latitude that the photo picker zeroed', () => {
    expect(detectGps(createExif(true, 0))).toBe(false);
  });

  it("finds a video's location atom across the last two segments", () => {
    const atom = Buffer.from('\xa9xyz\0\x12\x15\xc7-26.2041+028.0473/', 'latin1');
    expect(detectGps(filler, filler, atom.subarray(0, 2), atom.subarray(2))).toBe(true);
  });

  it('accepts any bytes after a TIFF header', () => {
    fc.assert(
      fc.property(fc.uint8Array(), fc.nat(68), (bytes, length) => {
        expect(() => detectGps(concatBytes([createExif(true, 26).subarray(0, length), bytes]))).not.toThrow();
      }),
      PROPERTY_OPTIONS,
    );
  });
});

it.each(['not JSON', '{}', '{"events":[{"kind":"started","at":"soon"}]}'])(
  'returns null for the timeline %s',
  (text) => {
    expect(parseAlertTimeline({ text, signature: '', publicKeyPem: '' })).toBeNull();
  },
);
