import { useMemo, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../api/errors';
import { useService } from '../runtime/hooks';
import type { BackupState } from './backup/backup-engine';
import { VaultError } from './errors';
import { buildEvidenceItems } from './evidence/evidence-items';
import { EVIDENCE_BACKUP_RECORD, EVIDENCE_RECORD, type EvidenceItem } from './evidence/types';
import { getVault } from './get-vault';
import type { RecordKind, RecordValue } from './records/record-kind';
import type { RecordList, RecordsStatus } from './records/record-store';
import type { Vault } from './vault';
import type { VaultState } from './vault-state';

export function useVault(): Vault {
  return useService(getVault);
}

export function useVaultState(): VaultState {
  const { state } = useVault();
  return useSyncExternalStore(state.subscribe, state.get);
}

/** `records` is empty unless `status` is `ready`. After `error`, call `vault.records.reload()`. */
export function useVaultRecords<Value extends RecordValue>(kind: RecordKind<Value>): RecordList<Value> {
  const { records } = useVault();
  return useSyncExternalStore(records.changes.subscribe, () => records.getList(kind));
}

export function useUnreadableCount(): number {
  const vault = useVault();
  return useSyncExternalStore(vault.records.changes.subscribe, () => vault.getUnreadableCount());
}

/** Returns the items with the newest capture first. */
export function useEvidenceItems(): { status: RecordsStatus; items: EvidenceItem[] } {
  const { status, records } = useVaultRecords(EVIDENCE_RECORD);
  const backups = useVaultRecords(EVIDENCE_BACKUP_RECORD).records;
  return useMemo(() => ({ status, items: buildEvidenceItems(records, backups) }), [status, records, backups]);
}

/** Returns null until the item exists. Works while locked. */
export function useEvidenceBackupState(evidenceId: string): BackupState | null {
  const { backup } = useVault();
  // The snapshot is text so that a row renders again only when its own state changes.
  const snapshot = useSyncExternalStore(backup.changes.subscribe, () =>
    JSON.stringify(backup.getState(evidenceId)),
  );
  return useMemo(() => JSON.parse(snapshot) as BackupState | null, [snapshot]);
}

/** Translates a `VaultError` or an API error. */
export function useVaultErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('vault');
  const getErrorMessage = useErrorMessage();
  return (error) => (error instanceof VaultError ? t(`errors.${error.code}`) : getErrorMessage(error));
}
