import type { Job } from '../storage/jobs';
import { MAX_RECORD_SIZE_BYTES, type VaultStorage } from '../storage/vault-storage';
import type { RecordCiphertext, VaultServer } from './vault-server';

const MAX_BATCH_RECORD_COUNT = 50;

interface Batch {
  jobs: Job[];
  records: RecordCiphertext[];
}

async function readBatch(storage: VaultStorage, pendingJobs: Job[]): Promise<Batch> {
  const batch: Batch = { jobs: [], records: [] };
  let sizeBytes = 0;
  for (const job of pendingJobs.slice(0, MAX_BATCH_RECORD_COUNT)) {
    // A crash between a job and its record leaves a job with nothing to send.
    if (storage.hasRecord(job.id)) {
      const ciphertext = await storage.readRecordCiphertext(job.id);
      sizeBytes += ciphertext.length;
      if (sizeBytes > MAX_RECORD_SIZE_BYTES && batch.records.length > 0) break;
      batch.records.push({ id: job.id, ciphertext });
    }
    batch.jobs.push(job);
  }
  return batch;
}

export async function uploadRecords(
  server: VaultServer,
  token: string,
  storage: VaultStorage,
): Promise<void> {
  let pendingJobs = storage.queue.getJobs().filter(({ type }) => type === 'put-record');
  while (pendingJobs.length > 0) {
    const { jobs, records } = await readBatch(storage, pendingJobs);
    if (records.length > 0) await server.putRecords(token, records);
    for (const job of jobs) await storage.queue.advanceJob(job, null);
    pendingJobs = pendingJobs.slice(jobs.length);
  }
}
