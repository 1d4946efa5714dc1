import { hex } from '@scure/base';

import { getEnvelopeSize, HEADER_SIZE_BYTES, NONCE_PREFIX_OFFSET } from '../../crypto/envelope';
import type { VaultEnvironment } from '../environment';
import { isVaultError } from '../errors';
import { getBackupRecordId, saveBackupRecord } from '../evidence/backup-record';
import { computeCommitment } from '../evidence/commitment';
import { buildEvidenceItems } from '../evidence/evidence-items';
import { EVIDENCE_BACKUP_RECORD, EVIDENCE_RECORD, type EvidenceItem } from '../evidence/types';
import type { Keyring } from '../keys/keyring';
import type { StoredRecord } from '../records/record-kind';
import { readChunks, withReader } from '../storage/file-io';
import type { UploadFileJob } from '../storage/jobs';
import type { VaultStorage } from '../storage/vault-storage';
import { listServerRecords } from './list-server-records';
import type { StorageUsage } from './vault-server';

const DAY_MS = 24 * 60 * 60 * 1000;
/** A lost edit leaves the usage unchanged, so it is found at this interval. */
export const RECONCILIATION_INTERVAL_MS = 7 * DAY_MS;

interface Reconciliation {
  environment: VaultEnvironment;
  keyring: Keyring;
  storage: VaultStorage;
  token: string;
  /** Only readable records, so that a damaged one never replaces the server's copy. */
  records: StoredRecord[];
  usage: StorageUsage;
}

function listBackedUpItems({ records, storage }: Reconciliation): EvidenceItem[] {
  return buildEvidenceItems(
    records.flatMap((record) => (EVIDENCE_RECORD.isKindOf(record) ? [record.value] : [])),
    records.flatMap((record) => (EVIDENCE_BACKUP_RECORD.isKindOf(record) ? [record.value] : [])),
  ).filter(({ id, backedUpAt }) => backedUpAt !== null && !storage.queue.findJob('file', id));
}

function isReconciliationDue(
  { environment, keyring, storage }: Reconciliation,
  hasMismatch: boolean,
): boolean {
  const { reconciledAtMs = 0, isWifiOnly } = keyring.getEntry(storage.vaultId);
  // The wall clock can be set back.
  const elapsedMs = Math.abs(environment.clock.getWallTimeMs() - reconciledAtMs);
  if (hasMismatch) return elapsedMs >= DAY_MS;
  return elapsedMs >= RECONCILIATION_INTERVAL_MS && (!isWifiOnly || environment.network.getState().isWifi);
}

interface RecordDifferences {
  /** Records that the server lacks, holds as deleted or holds in another version. */
  lostIds: Set<string>;
  /** Records that the server holds undeleted and the phone does not hold. */
  serverOnlyIds: string[];
}

async function compareRecords({
  environment,
  storage,
  token,
  records,
}: Reconciliation): Promise<RecordDifferences> {
  const lostIds = new Set(records.map(({ value }) => value.id));
  const serverOnlyIds: string[] = [];
  for await (const { id, ciphertext, isDeleted } of listServerRecords(environment.server, token)) {
    if (!storage.hasRecord(id)) {
      if (!isDeleted) serverOnlyIds.push(id);
    } else if (lostIds.has(id) && !isDeleted) {
      const localCiphertext = await storage.readRecordCiphertext(id);
      if (hex.encode(localCiphertext) === hex.encode(ciphertext)) lostIds.delete(id);
    }
  }
  return { lostIds, serverOnlyIds };
}

async function repeatDeletions(storage: VaultStorage, serverOnlyIds: string[]): Promise<void> {
  // Files go first: after an interruption, their records identify them again.
  for (const subject of ['file', 'record'] as const) {
    const deletedIds = await storage.tombstones.listIds(subject);
    for (const id of serverOnlyIds.filter((serverId) => deletedIds.has(serverId))) {
      const isStillDeleted = (): boolean => !storage.hasRecord(id) && !storage.queue.findJob('save', id);
      await storage.queue.putJobIfAbsent({ type: `delete-${subject}`, id }, isStillDeleted);
    }
  }
}

async function getServerFileState(
  { environment, token }: Reconciliation,
  item: EvidenceItem,
): Promise<{ isComplete: boolean; isDeleted: boolean }> {
  try {
    const file = { id: item.id, sizeBytes: getEnvelopeSize(item.sizeBytes) };
    return await environment.server.getUploadState(token, file);
  } catch (error) {
    // The server checks the quota only for a file that it lacks.
    if (isVaultError(error, 'quota_exceeded')) return { isComplete: false, isDeleted: false };
    throw error;
  }
}

/** Keeps the original receipt, whose time is the evidence. */
function buildUploadJob(
  { environment, storage }: Reconciliation,
  item: EvidenceItem,
): Promise<UploadFileJob> {
  const { crypto, files } = environment;
  return withReader(files, storage.getFileUri(item.id), async (reader) => {
    const { sizeBytes } = reader;
    const header = await reader.read(0, HEADER_SIZE_BYTES);
    const hash = crypto.createSha256();
    for await (const chunk of readChunks(reader)) hash.update(chunk);
    return {
      type: 'upload-file',
      id: item.id,
      sizeBytes,
      sha256: hex.encode(hash.digest()),
      encIv: hex.encode(header.subarray(NONCE_PREFIX_OFFSET)),
      commitment: computeCommitment(crypto, item),
      receipt: item.receipt,
      isUrgent: item.source === 'panic',
    };
  });
}

async function reconcileFile(reconciliation: Reconciliation, item: EvidenceItem): Promise<void> {
  const { environment, storage, token } = reconciliation;
  const { id, receipt } = item;
  const { isComplete, isDeleted } = await getServerFileState(reconciliation, item);
  // The server would purge a file that she has brought back. A queued undeletion would exclude an upload.
  if (isDeleted && storage.hasRecord(id)) {
    await environment.server.undeleteFile(token, id);
    // A deletion can reach the server before the undeletion that was in flight.
    if (!storage.hasRecord(id)) await storage.deleteFile(id);
  }
  if (isComplete) return;
  const isOnPhone = async (): Promise<boolean> =>
    (await environment.files.getSize(storage.getFileUri(id))) !== null;
  if (await isOnPhone()) {
    await storage.queue.putJobIfAbsent(await buildUploadJob(reconciliation, item), isOnPhone);
  } else if (storage.hasRecord(id)) {
    // No copy is left, so the item must stop showing as backed up.
    await saveBackupRecord(storage, { evidenceId: id, receipt, backedUpAt: null });
  }
}

/**
 * Repeats the uploads, deletions and undeletions that the server lost when it was restored from an older
 * backup. It makes no request unless the session was lost, `usage` differs from the phone's totals or the
 * interval has elapsed.
 */
export async function reconcileBackup(reconciliation: Reconciliation): Promise<void> {
  const { environment, keyring, storage, token, records, usage } = reconciliation;
  const items = listBackedUpItems(reconciliation);
  const expectedBytes = items.reduce((total, { sizeBytes }) => total + getEnvelopeSize(sizeBytes), 0);
  const hasShortfall = usage.usedBytes < expectedBytes;
  const areTotalsEqual =
    usage.usedBytes === expectedBytes && usage.recordCount === storage.getRecordIds().length;
  // Queued jobs explain any other difference.
  const hasMismatch = hasShortfall || (!areTotalsEqual && storage.queue.getJobCount() === 0);
  const { hasLostSession = false } = keyring.getEntry(storage.vaultId);
  const isEmpty = records.length === 0 && usage.recordCount === 0;
  if (!hasLostSession && (isEmpty || !isReconciliationDue(reconciliation, hasMismatch))) return;
  const { lostIds, serverOnlyIds } = await compareRecords(reconciliation);
  await repeatDeletions(storage, serverOnlyIds);
  // Files go first: after an interruption, their lost backup records identify them again.
  for (const item of items) {
    if (hasShortfall || lostIds.has(getBackupRecordId(item.id))) await reconcileFile(reconciliation, item);
  }
  for (const id of lostIds) {
    await storage.queue.putJobIfAbsent({ type: 'put-record', id }, () => storage.hasRecord(id));
  }
  await keyring.updateEntry(storage.vaultId, ({ sessionToken }) => ({
    reconciledAtMs: environment.clock.getWallTimeMs(),
    ...(sessionToken === token && { hasLostSession: false }),
  }));
}
