import type { MicrophoneCapture, PcmBuffer } from '../../../frontend/src/adapters/alerts';

/** Not 8 kHz, so that the resampler runs, as it does on some Android phones. */
const SAMPLE_RATE_HZ = 16_000;
const BUFFER_INTERVAL_MS = 100;
const AMPLITUDE = 6_000;
const MELODY_HZ = [262, 330, 392, 330];
const NOTES_PER_SECOND = 2;

function computeSample(sampleIndex: number): number {
  const seconds = sampleIndex / SAMPLE_RATE_HZ;
  const notePosition = seconds * NOTES_PER_SECOND;
  const frequencyHz = MELODY_HZ[Math.floor(notePosition) % MELODY_HZ.length] ?? 0;
  const envelope = Math.sin(Math.PI * (notePosition % 1));
  return AMPLITUDE * envelope * Math.sin(2 * Math.PI * frequencyHz * seconds);
}

/** Produces a repeating melody in real time, however late its timer fires. */
export function startSyntheticCapture(onBuffer: (buffer: PcmBuffer) => void): MicrophoneCapture {
  const startedAtMs = performance.now();
  let sampleCount = 0;
  const timer = setInterval(() => {
    const firstIndex = sampleCount;
    sampleCount = Math.floor(((performance.now() - startedAtMs) * SAMPLE_RATE_HZ) / 1_000);
    const samples = Int16Array.from({ length: sampleCount - firstIndex }, (_, offset) =>
      computeSample(firstIndex + offset),
    );
    onBuffer({ samples, sampleRateHz: SAMPLE_RATE_HZ });
  }, BUFFER_INTERVAL_MS);
  return { stop: () => clearInterval(timer) };
}
