import { hex } from '@scure/base';

import { computeSha256Hex, concatBytes } from '../../crypto/bytes';
import {
  getEnvelopeSize,
  HEADER_SIZE_BYTES,
  NONCE_PREFIX_OFFSET,
  SEGMENT_SIZE_BYTES,
} from '../../crypto/envelope';
import type { VaultEnvironment } from '../environment';
import { isVaultError } from '../errors';
import { getBackupRecordId, saveBackupRecord } from '../evidence/backup-record';
import { buildEvidenceItems } from '../evidence/evidence-items';
import { EVIDENCE_BACKUP_RECORD, EVIDENCE_RECORD, type EvidenceItem } from '../evidence/types';
import type { Keyring } from '../keys/keyring';
import type { StoredRecord } from '../records/record-kind';
import { withReader } from '../storage/file-io';
import type { UploadFileJob } from '../storage/jobs';
import type { VaultStorage } from '../storage/vault-storage';
import type { ServerRecord } from './vault-server';

const DAY_MS = 24 * 60 * 60 * 1000;
/** The usage covers only files, so lost records alone are found at this interval. */
export const RECONCILIATION_INTERVAL_MS = 7 * DAY_MS;

interface Reconciliation {
  environment: VaultEnvironment;
  keyring: Keyring;
  storage: VaultStorage;
  token: string;
  /** Only readable records, so that a damaged one never replaces the server's copy. */
  records: StoredRecord[];
  /** The total file size that the server reports. */
  usedBytes: number;
}

function listBackedUpItems({ records, storage }: Reconciliation): EvidenceItem[] {
  return buildEvidenceItems(
    records.flatMap((record) => (EVIDENCE_RECORD.isKindOf(record) ? [record.value] : [])),
    records.flatMap((record) => (EVIDENCE_BACKUP_RECORD.isKindOf(record) ? [record.value] : [])),
  ).filter(({ id, backedUpAt }) => backedUpAt !== null && !storage.queue.findJob('file', id));
}

function isReconciliationDue(
  { environment, keyring, storage }: Reconciliation,
  hasShortfall: boolean,
): boolean {
  const { reconciledAtMs = 0, isWifiOnly } = keyring.getEntry(storage.vaultId);
  // The wall clock can be set back.
  const elapsedMs = Math.abs(environment.clock.getWallTimeMs() - reconciledAtMs);
  if (hasShortfall) return elapsedMs >= DAY_MS;
  return elapsedMs >= RECONCILIATION_INTERVAL_MS && (!isWifiOnly || environment.network.getState().isWifi);
}

/** Returns the ids of the local records that the server lacks or holds in another version. */
async function findLostRecordIds({
  environment,
  storage,
  token,
  records,
}: Reconciliation): Promise<Set<string>> {
  const lostIds = new Set(records.map(({ value }) => value.id));
  let afterId: string | null = null;
  do {
    const page: ServerRecord[] = await environment.server.listRecords(token, afterId);
    for (const { id, ciphertext, isDeleted } of page) {
      if (!lostIds.has(id) || !storage.hasRecord(id)) continue;
      const localCiphertext = await storage.readRecordCiphertext(id);
      // An upload would undo the deletion.
      if (isDeleted || hex.encode(localCiphertext) === hex.encode(ciphertext)) lostIds.delete(id);
    }
    afterId = page.at(-1)?.id ?? null;
  } while (afterId !== null);
  return lostIds;
}

async function isFileOnServer({ environment, token }: Reconciliation, item: EvidenceItem): Promise<boolean> {
  try {
    const file = { id: item.id, sizeBytes: getEnvelopeSize(item.sizeBytes) };
    return (await environment.server.getUploadState(token, file)).isComplete;
  } catch (error) {
    // The server checks the quota only for a file that it lacks.
    if (isVaultError(error, 'quota_exceeded')) return false;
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
    for (let offset = 0; offset < sizeBytes; offset += SEGMENT_SIZE_BYTES) {
      hash.update(await reader.read(offset, Math.min(SEGMENT_SIZE_BYTES, sizeBytes - offset)));
    }
    return {
      type: 'upload-file',
      id: item.id,
      sizeBytes,
      sha256: hex.encode(hash.digest()),
      encIv: hex.encode(header.subarray(NONCE_PREFIX_OFFSET)),
      commitment: computeSha256Hex(
        crypto,
        concatBytes([hex.decode(item.commitmentSalt), hex.decode(item.sha256)]),
      ),
      receipt: item.receipt,
      isUrgent: item.source === 'panic',
    };
  });
}

async function reconcileFile(reconciliation: Reconciliation, item: EvidenceItem): Promise<void> {
  const { environment, storage } = reconciliation;
  const { id, receipt } = item;
  if (await isFileOnServer(reconciliation, item)) return;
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
 * Queues what the server lost when it was restored from an older backup. It makes no request unless
 * `usedBytes` is below the size of the backed-up files or the interval has elapsed.
 */
export async function reconcileBackup(reconciliation: Reconciliation): Promise<void> {
  const { environment, keyring, storage, records, usedBytes } = reconciliation;
  const items = listBackedUpItems(reconciliation);
  const expectedBytes = items.reduce((total, { sizeBytes }) => total + getEnvelopeSize(sizeBytes), 0);
  const hasShortfall = usedBytes < expectedBytes;
  if (records.length === 0 || !isReconciliationDue(reconciliation, hasShortfall)) return;

  const lostIds = await findLostRecordIds(reconciliation);
  // Files go first: after an interruption, their lost backup records identify them again.
  for (const item of items) {
    if (hasShortfall || lostIds.has(getBackupRecordId(item.id))) await reconcileFile(reconciliation, item);
  }
  for (const id of lostIds) {
    await storage.queue.putJobIfAbsent({ type: 'put-record', id }, () => storage.hasRecord(id));
  }
  await keyring.updateEntry(storage.vaultId, () => ({ reconciledAtMs: environment.clock.getWallTimeMs() }));
}
