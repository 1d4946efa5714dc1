import { concatBytes } from '../../crypto/bytes';

const GPS_DIRECTORY_TAG = 0x8825;
const LATITUDE_TAG = 2;
const TIFF_ENTRY_SIZE_BYTES = 12;
const TIFF_HEADERS = [
  { pattern: 'II*\0', isLittleEndian: true },
  { pattern: 'MM\0*', isLittleEndian: false },
];
/** XMP, Apple's QuickTime key, and the location atoms of MP4 and 3GP. */
const LOCATION_PATTERNS = ['GPSLatitude', 'location.ISO6709', '\xa9xyz\0', 'loci\0\0\0\0'];

function findPattern(bytes: Uint8Array, pattern: string): number[] {
  const codes = [...pattern].map((character) => character.charCodeAt(0));
  const firstCode = pattern.charCodeAt(0);
  const offsets: number[] = [];
  for (let offset = bytes.indexOf(firstCode); offset !== -1; offset = bytes.indexOf(firstCode, offset + 1)) {
    if (codes.every((code, index) => bytes[offset + index] === code)) offsets.push(offset);
  }
  return offsets;
}

/** `tiff` starts at a TIFF header, the container of EXIF in JPEG, HEIC, PNG and WebP. */
function hasExifLatitude(tiff: Uint8Array, isLittleEndian: boolean): boolean {
  const view = new DataView(tiff.buffer, tiff.byteOffset, tiff.length);
  const readShort = (offset: number): number =>
    offset + 2 <= tiff.length ? view.getUint16(offset, isLittleEndian) : 0;
  const readLong = (offset: number): number =>
    offset + 4 <= tiff.length ? view.getUint32(offset, isLittleEndian) : 0;
  function findValue(directoryOffset: number, tag: number): number | null {
    for (let index = 0; index < readShort(directoryOffset); index += 1) {
      const entryOffset = directoryOffset + 2 + index * TIFF_ENTRY_SIZE_BYTES;
      if (readShort(entryOffset) === tag) return readLong(entryOffset + 8);
    }
    return null;
  }

  const gpsOffset = findValue(readLong(4), GPS_DIRECTORY_TAG);
  const latitudeOffset = gpsOffset === null ? null : findValue(gpsOffset, LATITUDE_TAG);
  // Android's photo picker keeps the tag and zeroes its degrees, minutes and seconds.
  return latitudeOffset !== null && [0, 8, 16].some((offset) => readLong(latitudeOffset + offset) !== 0);
}

function hasGpsData(bytes: Uint8Array): boolean {
  return (
    LOCATION_PATTERNS.some((pattern) => findPattern(bytes, pattern).length > 0) ||
    TIFF_HEADERS.some(({ pattern, isLittleEndian }) =>
      findPattern(bytes, pattern).some((offset) => hasExifLatitude(bytes.subarray(offset), isLittleEndian)),
    )
  );
}

/** Searches the first and the last two segments of a file, where photos and videos keep metadata. */
export class GpsDetector {
  private isFoundInHead: boolean | null = null;
  private tail: Uint8Array[] = [];
  private segmentCount = 0;

  update(segment: Uint8Array): void {
    this.isFoundInHead ??= hasGpsData(segment);
    this.tail = [...this.tail.slice(-1), segment];
    this.segmentCount += 1;
  }

  hasFoundGpsData(): boolean {
    return this.isFoundInHead === true || (this.segmentCount > 1 && hasGpsData(concatBytes(this.tail)));
  }
}
