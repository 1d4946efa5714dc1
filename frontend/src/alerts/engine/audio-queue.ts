import { base64 } from '@scure/base';

import { logError } from '../../runtime/log-error';
import type { LocalAlert } from '../state';
import type { AudioStorage } from './dependencies';

interface QueuedChunk {
  alertId: string;
  sequenceNumber: number;
  samples: Uint8Array;
}

const KEY_PREFIX = 'persist:alert-audio:';

function getStorageKey(alertId: string, sequenceNumber: number): string {
  return `${KEY_PREFIX}${alertId}:${sequenceNumber}`;
}

/**
 * Holds each audio chunk until the server has it, across a restart too. The vault's copy cannot
 * serve, because reading it needs the PIN.
 */
export class AudioQueue {
  private readonly chunks = new Map<string, QueuedChunk>();

  constructor(private readonly storage: AudioStorage) {}

  /** Loads what the previous process left, and returns its sequence numbers by alert id. */
  restoreChunks(): Record<string, number[]> {
    const sequenceNumbers: Record<string, number[]> = {};
    for (const [key, value] of this.storage.takeLoadedEntries(KEY_PREFIX)) {
      const [alertId = '', sequenceText] = key.slice(KEY_PREFIX.length).split(':');
      const sequenceNumber = Number(sequenceText);
      this.chunks.set(key, { alertId, sequenceNumber, samples: base64.decode(value) });
      sequenceNumbers[alertId] = [...(sequenceNumbers[alertId] ?? []), sequenceNumber].sort((a, b) => a - b);
    }
    return sequenceNumbers;
  }

  addChunk(chunk: QueuedChunk): void {
    const key = getStorageKey(chunk.alertId, chunk.sequenceNumber);
    this.chunks.set(key, chunk);
    this.storage
      .setItem(key, base64.encode(chunk.samples))
      .catch((error: unknown) => logError('Queueing an audio chunk', error));
  }

  getSamples(alertId: string, sequenceNumber: number): Uint8Array {
    const chunk = this.chunks.get(getStorageKey(alertId, sequenceNumber));
    if (!chunk) throw new Error(`alertId=${alertId} has no queued chunk ${sequenceNumber}`);
    return chunk.samples;
  }

  /** Deletes every chunk that none of `alerts` lists as pending. */
  removeSettledChunks(alerts: readonly LocalAlert[]): void {
    for (const [key, { alertId, sequenceNumber }] of this.chunks) {
      if (alerts.find(({ id }) => id === alertId)?.pendingChunkNumbers.includes(sequenceNumber)) continue;
      this.chunks.delete(key);
      this.storage.removeItem(key).catch((error: unknown) => logError('Deleting an audio chunk', error));
    }
  }
}
