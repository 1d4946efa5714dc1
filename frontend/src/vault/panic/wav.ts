import { mulaw } from 'alawmulaw';

import { encodeUtf8 } from '../../crypto/bytes';

const SAMPLE_RATE_HZ = 8000;
const SAMPLE_SIZE_BYTES = 2;
const HEADER_SIZE_BYTES = 44;

/** Returns a mono 16-bit PCM WAV file, since not every player decodes mu-law. */
export function convertMuLawToWav(muLaw: Uint8Array): Uint8Array {
  const dataSizeBytes = muLaw.length * SAMPLE_SIZE_BYTES;
  const wav = new Uint8Array(HEADER_SIZE_BYTES + dataSizeBytes);
  const view = new DataView(wav.buffer);
  wav.set(encodeUtf8('RIFF'), 0);
  view.setUint32(4, wav.length - 8, true);
  wav.set(encodeUtf8('WAVEfmt '), 8);
  view.setUint32(16, 16, true); // Size of the format chunk
  view.setUint16(20, 1, true); // PCM
  view.setUint16(22, 1, true); // Channel count
  view.setUint32(24, SAMPLE_RATE_HZ, true);
  view.setUint32(28, SAMPLE_RATE_HZ * SAMPLE_SIZE_BYTES, true);
  view.setUint16(32, SAMPLE_SIZE_BYTES, true);
  view.setUint16(34, SAMPLE_SIZE_BYTES * 8, true);
  wav.set(encodeUtf8('data'), 36);
  view.setUint32(40, dataSizeBytes, true);
  mulaw.decode(muLaw).forEach((sample, index) => {
    view.setInt16(HEADER_SIZE_BYTES + index * SAMPLE_SIZE_BYTES, sample, true);
  });
  return wav;
}
