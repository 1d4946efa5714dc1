import { mulaw } from 'alawmulaw';

import type { PcmBuffer } from '../../adapters/alerts';
import { AUDIO_SAMPLE_RATE_HZ, RECORDING_CHUNK_COUNT } from '../constants';
import { Resampler } from './resampler';

/** One second of 8 kHz mu-law, one byte per sample. Only a flushed chunk is shorter. */
export interface AudioChunk {
  sequenceNumber: number;
  samples: Uint8Array;
}

/** Cuts microphone buffers into numbered chunks and discards everything after the last chunk. */
export class ChunkEncoder {
  private readonly resampler = new Resampler(AUDIO_SAMPLE_RATE_HZ);
  private readonly pendingSamples = new Int16Array(AUDIO_SAMPLE_RATE_HZ);
  private pendingSampleCount = 0;
  private chunkCount = 0;

  get isComplete(): boolean {
    return this.chunkCount === RECORDING_CHUNK_COUNT;
  }

  /** Returns the chunks that `buffer` completes. */
  encodeBuffer(buffer: PcmBuffer): AudioChunk[] {
    const chunks: AudioChunk[] = [];
    for (const sample of this.resampler.resampleBuffer(buffer)) {
      if (this.isComplete) {
        break;
      }
      this.pendingSamples[this.pendingSampleCount++] = sample;
      if (this.pendingSampleCount === this.pendingSamples.length) {
        chunks.push(this.takeChunk());
      }
    }
    return chunks;
  }

  /** Returns the partial chunk of a recording that stops early, if there is one. */
  flushChunks(): AudioChunk[] {
    return this.pendingSampleCount > 0 ? [this.takeChunk()] : [];
  }

  private takeChunk(): AudioChunk {
    const samples = mulaw.encode(this.pendingSamples.subarray(0, this.pendingSampleCount));
    this.pendingSampleCount = 0;
    return { sequenceNumber: this.chunkCount++, samples };
  }
}
