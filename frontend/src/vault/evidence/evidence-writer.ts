import { hex } from '@scure/base';

import { KEY_SIZE_BYTES } from '../../crypto/aes-gcm';
import {
  encryptEnvelope,
  getEnvelopeSize,
  NONCE_PREFIX_OFFSET,
  type ByteSource,
} from '../../crypto/envelope';
import { logError } from '../../runtime/log-error';
import type { VaultEnvironment } from '../environment';
import { withReader, writeFileAtomically } from '../storage/file-io';
import type { EncryptedFile, SaveEvidenceJob } from '../storage/jobs';
import type { VaultStorage } from '../storage/vault-storage';
import { computeCommitment } from './commitment';
import { EVIDENCE_RECORD, type EvidenceDetails, type EvidenceRecord, type ProgressListener } from './types';

export interface NewEvidence {
  id: string;
  details: EvidenceDetails;
  source: ByteSource;
  /** The file behind `source`, if it is the app's to delete. */
  cachedSourcePath?: string | null;
  onProgress?: ProgressListener;
}

/** Hashes the plaintext, encrypts it and hashes the ciphertext in one pass. */
async function encryptFile(
  { crypto, files }: VaultEnvironment,
  storage: VaultStorage,
  { id, details, source, onProgress }: NewEvidence,
): Promise<EncryptedFile> {
  const plaintextHash = crypto.createSha256();
  const ciphertextHash = crypto.createSha256();
  const hashingSource: ByteSource = {
    sizeBytes: source.sizeBytes,
    async read(offset, length) {
      const plaintext = await source.read(offset, length);
      plaintextHash.update(plaintext);
      onProgress?.((offset + length) / source.sizeBytes);
      return plaintext;
    },
  };
  let encIv = '';
  async function* generateCiphertext(): AsyncGenerator<Uint8Array> {
    for await (const chunk of encryptEnvelope(crypto, storage.publicKey, `file:${id}`, hashingSource)) {
      // The first chunk is the header.
      encIv ||= hex.encode(chunk.subarray(NONCE_PREFIX_OFFSET));
      ciphertextHash.update(chunk);
      yield chunk;
    }
  }
  await writeFileAtomically(files, storage.getFileUri(id), generateCiphertext());

  const file = {
    sha256: hex.encode(plaintextHash.digest()),
    sizeBytes: source.sizeBytes,
    commitmentSalt: hex.encode(crypto.getRandomBytes(KEY_SIZE_BYTES)),
  };
  return {
    file,
    upload: {
      type: 'upload-file',
      id,
      sizeBytes: getEnvelopeSize(source.sizeBytes),
      sha256: hex.encode(ciphertextHash.digest()),
      encIv,
      commitment: computeCommitment(crypto, file),
      receipt: null,
      isUrgent: details.source === 'panic',
    },
  };
}

/** Each step is idempotent, so that the next start can repeat them after a crash. */
async function commitSave(
  { files }: VaultEnvironment,
  storage: VaultStorage,
  job: SaveEvidenceJob,
  { file, upload }: EncryptedFile,
): Promise<void> {
  const { id, details, cachedSourcePath } = job;
  if (!storage.hasRecord(id)) {
    const history: EvidenceRecord['history'] = [{ type: 'added', at: details.createdAt }];
    const value: EvidenceRecord = { id, ...details, ...file, history, alertTimeline: null };
    await storage.saveRecord({ kind: EVIDENCE_RECORD.name, value });
  }
  if (!storage.queue.findJob('file', id)) await storage.queue.putJob(upload);
  if (cachedSourcePath !== null) await files.remove(`${files.cacheDirectory}/${cachedSourcePath}`);
  await storage.queue.advanceJob(job, null);
}

async function runSave(
  environment: VaultEnvironment,
  storage: VaultStorage,
  job: SaveEvidenceJob,
  evidence: NewEvidence,
): Promise<void> {
  const encrypted = await encryptFile(environment, storage, evidence);
  const encryptedJob = { ...job, encrypted };
  await storage.queue.advanceJob(job, encryptedJob);
  await commitSave(environment, storage, encryptedJob, encrypted);
}

async function discardSave(storage: VaultStorage, job: SaveEvidenceJob): Promise<void> {
  await storage.removeEvidenceFile(job.id);
  await storage.queue.advanceJob(job, null);
}

/** Stores one item. If this rejects, no item exists and the source is untouched. */
export async function writeEvidence(
  environment: VaultEnvironment,
  storage: VaultStorage,
  evidence: NewEvidence,
): Promise<void> {
  const { id, details, cachedSourcePath = null } = evidence;
  const job: SaveEvidenceJob = { type: 'save-evidence', id, details, cachedSourcePath, encrypted: null };
  await storage.queue.putJob(job);
  try {
    await runSave(environment, storage, job, evidence);
  } catch (error) {
    // Once the record exists the item is saved, and the next start finishes the remaining steps.
    if (storage.hasRecord(id)) return logError('finishSave', error);
    const currentJob = storage.queue.findJob('save', id);
    if (currentJob?.type === 'save-evidence') await discardSave(storage, currentJob);
    throw error;
  }
}

/** Finishes a save that an earlier process began. */
export async function resumeSave(
  environment: VaultEnvironment,
  storage: VaultStorage,
  job: SaveEvidenceJob,
): Promise<void> {
  const { files } = environment;
  if (job.encrypted) return commitSave(environment, storage, job, job.encrypted);
  const sourceUri = job.cachedSourcePath && `${files.cacheDirectory}/${job.cachedSourcePath}`;
  if (sourceUri === null || (await files.getSize(sourceUri)) === null) return discardSave(storage, job);
  await withReader(files, sourceUri, (source) =>
    runSave(environment, storage, job, { id: job.id, details: job.details, source }),
  );
}
