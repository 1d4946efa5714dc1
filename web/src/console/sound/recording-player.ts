import { setAlarmLowered } from './alarm';
import { audioContext, createAudioSource } from './audio-context';
import { decodeChunk, RECORDING_CHUNK_COUNT, RECORDING_SAMPLE_RATE_HZ } from './recording';

const NEXT_CHUNK_TIMEOUT_MS = 6000;

/** Plays one-second chunks without gaps. It skips missing chunks and waits briefly for live ones. */
export class RecordingPlayer {
  private chunks: ReadonlyMap<number, string> = new Map();
  private readonly scheduledSources = new Set<AudioBufferSourceNode>();
  private nextSequence: number | null = null;
  private nextStartTimeSeconds = 0;
  private timeoutId: ReturnType<typeof setTimeout> | undefined;

  /** `onPosition` receives the playing sequence number, or null when playback stops. */
  constructor(private readonly onPosition: (sequence: number | null) => void) {}

  setChunks(chunks: ReadonlyMap<number, string>): void {
    this.chunks = chunks;
    this.scheduleChunks();
  }

  play(firstSequence: number): void {
    this.stop();
    this.nextSequence = firstSequence;
    this.nextStartTimeSeconds = 0;
    this.onPosition(firstSequence);
    setAlarmLowered(true);
    this.awaitNextChunk();
    this.scheduleChunks();
  }

  stop(): void {
    clearTimeout(this.timeoutId);
    for (const source of this.scheduledSources) {
      source.onended = null;
      source.stop();
    }
    this.scheduledSources.clear();
    this.nextSequence = null;
    this.onPosition(null);
    setAlarmLowered(false);
  }

  private awaitNextChunk(): void {
    this.timeoutId = setTimeout(() => this.stop(), NEXT_CHUNK_TIMEOUT_MS);
  }

  private scheduleChunks(): void {
    for (let sequence = this.nextSequence ?? Infinity; sequence < RECORDING_CHUNK_COUNT; sequence += 1) {
      const chunk = this.chunks.get(sequence);
      if (chunk) {
        this.scheduleChunk(sequence, decodeChunk(chunk));
      }
    }
  }

  private scheduleChunk(sequence: number, samples: Float32Array): void {
    clearTimeout(this.timeoutId);
    const source = createAudioSource(samples, RECORDING_SAMPLE_RATE_HZ);
    const startTimeSeconds = Math.max(this.nextStartTimeSeconds, audioContext.currentTime);
    source.connect(audioContext.destination);
    source.onended = (): void => this.finishChunk(source, sequence);
    source.start(startTimeSeconds);
    this.scheduledSources.add(source);
    this.nextSequence = sequence + 1;
    this.nextStartTimeSeconds = startTimeSeconds + samples.length / RECORDING_SAMPLE_RATE_HZ;
  }

  private finishChunk(source: AudioBufferSourceNode, sequence: number): void {
    this.scheduledSources.delete(source);
    if (sequence === RECORDING_CHUNK_COUNT - 1) {
      this.stop();
      return;
    }
    this.onPosition(sequence + 1);
    if (this.scheduledSources.size === 0) {
      this.awaitNextChunk();
    }
  }
}
