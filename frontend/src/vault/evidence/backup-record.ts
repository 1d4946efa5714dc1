import { v5 as createUuidV5 } from 'uuid';

import type { VaultStorage } from '../storage/vault-storage';
import { EVIDENCE_BACKUP_RECORD, type EvidenceBackupRecord } from './types';

const BACKUP_RECORD_NAMESPACE = '6f1f3c0e-8a55-4d0b-9b1c-2f7d5e4a9c31';

export function getBackupRecordId(evidenceId: string): string {
  return createUuidV5(evidenceId, BACKUP_RECORD_NAMESPACE);
}

export function saveBackupRecord(
  storage: VaultStorage,
  fields: Omit<EvidenceBackupRecord, 'id'>,
): Promise<void> {
  const value: EvidenceBackupRecord = { id: getBackupRecordId(fields.evidenceId), ...fields };
  return storage.saveRecord({ kind: EVIDENCE_BACKUP_RECORD.name, value });
}
