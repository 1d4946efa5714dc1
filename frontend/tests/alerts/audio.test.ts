import { mulaw } from 'alawmulaw';
import * as fc from 'fast-check';

import { ChunkEncoder } from '../../src/alerts/audio/chunk-encoder';
import { Resampler } from '../../src/alerts/audio/resampler';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 30 };
const sampleRateArbitrary = fc.constantFrom(4000, 8000, 16000, 22050, 44100, 48000);

function createTone(frequencyHz: number, sampleRateHz: number) {
  return Int16Array.from(
    { length: sampleRateHz },
    (_, index) => 10_000 * Math.sin((2 * Math.PI * frequencyHz * index) / sampleRateHz),
  );
}

function getPeakAmplitude(samples: Int16Array) {
  return Math.max(...samples);
}

describe('Resampler', () => {
  it('leaves samples at the output rate unchanged', () => {
    const samples = createTone(440, 8000);
    expect(new Resampler(8000).resampleBuffer({ samples, sampleRateHz: 8000 })).toEqual(samples);
  });

  it('gives the same output wherever the input is split', () => {
    fc.assert(
      fc.property(
        fc.int16Array({ maxLength: 500, size: 'max' }),
        fc.nat(500),
        sampleRateArbitrary,
        (samples, splitIndex, sampleRateHz) => {
          const resampler = new Resampler(8000);
          const parts = [samples.slice(0, splitIndex), samples.slice(splitIndex)].flatMap((part) => [
            ...resampler.resampleBuffer({ samples: part, sampleRateHz }),
          ]);
          expect(parts).toEqual([...new Resampler(8000).resampleBuffer({ samples, sampleRateHz })]);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('keeps the amplitude of speech frequencies', () => {
    const samples = createTone(440, 44100);
    const output = new Resampler(8000).resampleBuffer({ samples, sampleRateHz: 44100 });
    expect(getPeakAmplitude(output)).toBeGreaterThan(9_800);
  });

  it('attenuates frequencies that would alias', () => {
    const samples = createTone(7500, 48000);
    const output = new Resampler(8000).resampleBuffer({ samples, sampleRateHz: 48000 });
    expect(getPeakAmplitude(output)).toBeLessThan(1_000);
  });

  it('rejects a sample rate of zero', () => {
    const buffer = { samples: new Int16Array(1), sampleRateHz: 0 };
    expect(() => new Resampler(8000).resampleBuffer(buffer)).toThrow('sampleRateHz=0');
  });
});

describe('ChunkEncoder', () => {
  it('emits exactly 20 numbered chunks of 1 s for any sample rate and buffer length', () => {
    fc.assert(
      fc.property(
        sampleRateArbitrary,
        fc.integer({ min: 500, max: 60_000 }),
        (sampleRateHz, bufferLength) => {
          const encoder = new ChunkEncoder();
          const buffer = { samples: new Int16Array(bufferLength), sampleRateHz };
          const bufferCount = Math.ceil((21 * sampleRateHz) / bufferLength);
          const chunks = Array.from({ length: bufferCount }, () => encoder.encodeBuffer(buffer));
          expect(
            [...chunks.flat(), ...encoder.flushChunks()].map((chunk) => [
              chunk.sequenceNumber,
              chunk.samples.length,
            ]),
          ).toEqual(Array.from({ length: 20 }, (_, index) => [index, 8000]));
        },
      ),
      { ...PROPERTY_OPTIONS, numRuns: 6 },
    );
  });

  it('flushes the partial chunk of a recording that stops early', () => {
    const encoder = new ChunkEncoder();
    encoder.encodeBuffer({ samples: new Int16Array(12_000), sampleRateHz: 8000 });
    expect(encoder.flushChunks()).toEqual([{ sequenceNumber: 1, samples: new Uint8Array(4000).fill(0xff) }]);
  });

  it('keeps the sign of full-scale samples', () => {
    const encoder = new ChunkEncoder();
    encoder.encodeBuffer({ samples: Int16Array.of(32767, -32768), sampleRateHz: 8000 });
    const decoded = encoder.flushChunks().flatMap((chunk) => [...mulaw.decode(chunk.samples)]);
    expect(decoded).toEqual([32124, -32124]);
  });
});
