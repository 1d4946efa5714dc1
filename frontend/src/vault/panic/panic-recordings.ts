import { concatBytes } from '../../crypto/bytes';
import { collectBytes, createByteSource, decryptEnvelope, encryptEnvelope } from '../../crypto/envelope';
import { logError } from '../../runtime/log-error';
import { Mutex } from '../../runtime/mutex';
import type { VaultEnvironment } from '../environment';
import type { VaultSession } from '../lock/vault-lock';
import { readFile, recoverDirectory, writeFileAtomically } from '../storage/file-io';
import type { StorageRegistry } from '../storage/storage-registry';
import type { VaultStorage } from '../storage/vault-storage';
import { writePanicEvidence } from './panic-evidence';
import { convertMuLawToWav } from './wav';

const CHUNK_SAMPLE_COUNT = 8000;
const MU_LAW_SILENCE = 0xff;
const TIMESTAMP_SIZE_BYTES = 8;

export interface PanicChunk {
  alertId: string;
  /** When the recording began, in ISO 8601. */
  startedAt: string;
  /** Counts from 0. */
  sequence: number;
  /** One second at 8 kHz; the last chunk may be shorter. */
  muLaw: Uint8Array;
}

function getRecordingsDirectory(storage: VaultStorage): string {
  return `${storage.directory}/recordings`;
}

function serializeChunk({ startedAt, muLaw }: PanicChunk): Uint8Array {
  const bytes = concatBytes([new Uint8Array(TIMESTAMP_SIZE_BYTES), muLaw]);
  new DataView(bytes.buffer).setFloat64(0, Date.parse(startedAt));
  return bytes;
}

function parseChunk(alertId: string, sequence: number, bytes: Uint8Array): PanicChunk {
  const startedAt = new Date(new DataView(bytes.buffer, bytes.byteOffset).getFloat64(0)).toISOString();
  return { alertId, sequence, startedAt, muLaw: bytes.subarray(TIMESTAMP_SIZE_BYTES) };
}

/** A missing chunk becomes silence, so that later sound keeps its time. */
function joinChunks(chunks: PanicChunk[]): Uint8Array {
  const sampleCount = Math.max(
    ...chunks.map(({ sequence, muLaw }) => sequence * CHUNK_SAMPLE_COUNT + muLaw.length),
  );
  const samples = new Uint8Array(sampleCount).fill(MU_LAW_SILENCE);
  chunks.forEach(({ sequence, muLaw }) => samples.set(muLaw, sequence * CHUNK_SAMPLE_COUNT));
  return samples;
}

/**
 * Stores an alert's audio in the primary vault, even while it is locked or the decoy is open.
 * Chunks on disk need the private key, so `finish` joins the copies that this process holds.
 */
export class PanicRecordings {
  private readonly mutex = new Mutex();
  private readonly chunksByAlertId = new Map<string, Map<number, PanicChunk>>();

  constructor(
    private readonly environment: VaultEnvironment,
    private readonly storages: StorageRegistry,
  ) {}

  /** If this rejects, `finish` still includes the chunk. */
  appendChunk(chunk: PanicChunk): Promise<void> {
    const { crypto, files } = this.environment;
    const { alertId, sequence } = chunk;
    const chunks = this.chunksByAlertId.get(alertId) ?? new Map<number, PanicChunk>();
    this.chunksByAlertId.set(alertId, chunks.set(sequence, { ...chunk, muLaw: chunk.muLaw.slice() }));
    const source = createByteSource(serializeChunk(chunk));
    return this.mutex.runExclusive(async () => {
      const storage = await this.storages.loadPrimaryStorage();
      const ciphertext = await collectBytes(
        encryptEnvelope(crypto, storage.publicKey, `chunk:${alertId}:${sequence}`, source),
      );
      await writeFileAtomically(files, `${getRecordingsDirectory(storage)}/${alertId}/${sequence}`, [
        ciphertext,
      ]);
    });
  }

  /** Idempotent. A recording with chunks from an earlier process waits for the next unlock. */
  finish(alertId: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const chunks = this.chunksByAlertId.get(alertId);
      if (!chunks) return;
      this.chunksByAlertId.delete(alertId);
      const storage = await this.storages.loadPrimaryStorage();
      const directory = `${getRecordingsDirectory(storage)}/${alertId}`;
      const names = await recoverDirectory(this.environment.files, directory);
      if (!names.every((name) => chunks.has(Number(name)))) return;
      await this.saveRecording(storage, [...chunks.values()]);
      await this.environment.files.remove(directory);
    });
  }

  isRecording(alertId: string): boolean {
    return this.chunksByAlertId.has(alertId);
  }

  /** Joins the chunks that a crash left behind. */
  recoverRecordings(session: VaultSession): Promise<void> {
    return this.mutex.runExclusive(async () => {
      for (const alertId of await this.environment.files.listDirectory(
        getRecordingsDirectory(session.storage),
      )) {
        if (!this.isRecording(alertId)) await this.recoverRecording(session, alertId);
      }
    });
  }

  private async recoverRecording({ storage, decryptionKey }: VaultSession, alertId: string): Promise<void> {
    const { crypto, files } = this.environment;
    const directory = `${getRecordingsDirectory(storage)}/${alertId}`;
    const names = await recoverDirectory(files, directory);
    const chunks: PanicChunk[] = [];
    for (const name of names) {
      try {
        const source = createByteSource(await readFile(files, `${directory}/${name}`));
        const bytes = await collectBytes(
          decryptEnvelope(crypto, decryptionKey, `chunk:${alertId}:${name}`, source),
        );
        chunks.push(parseChunk(alertId, Number(name), bytes));
      } catch (error) {
        logError('readPanicChunk', error);
      }
    }
    await this.saveRecording(storage, chunks);
    // An unreadable chunk stays on disk.
    const removedUris =
      chunks.length === names.length ? [directory] : chunks.map(({ sequence }) => `${directory}/${sequence}`);
    for (const uri of removedUris) await files.remove(uri);
  }

  private async saveRecording(storage: VaultStorage, chunks: PanicChunk[]): Promise<void> {
    const [firstChunk] = chunks;
    if (!firstChunk) return;
    const { alertId, startedAt } = firstChunk;
    const bytes = convertMuLawToWav(joinChunks(chunks));
    await writePanicEvidence(this.environment, storage, { id: alertId, startedAt, content: 'audio', bytes });
  }
}
