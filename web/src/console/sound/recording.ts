import { mulaw } from 'alawmulaw';

export const RECORDING_SAMPLE_RATE_HZ = 8000;
export const RECORDING_CHUNK_COUNT = 20;

const PCM_FULL_SCALE = 32_768;

export function decodeChunk(base64Samples: string): Float32Array {
  const bytes = Uint8Array.from(atob(base64Samples), (character) => character.charCodeAt(0));
  return Float32Array.from(mulaw.decode(bytes), (sample) => sample / PCM_FULL_SCALE);
}

/** The peak amplitude, from 0 to 1, of each of `barCount` equal parts of the samples. */
export function computePeaks(samples: Float32Array, barCount: number): number[] {
  const barLength = Math.ceil(samples.length / barCount);
  return Array.from({ length: barCount }, (_value, index) =>
    samples
      .subarray(index * barLength, (index + 1) * barLength)
      .reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0),
  );
}
