import type { EvidenceBackupRecord, EvidenceEvent, EvidenceItem, EvidenceRecord } from './types';

function compareText(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

export function buildEvidenceItem(
  record: EvidenceRecord,
  backup: EvidenceBackupRecord | undefined,
): EvidenceItem {
  const backedUpAt = backup?.backedUpAt ?? null;
  const backupEvents: EvidenceEvent[] = backedUpAt === null ? [] : [{ type: 'backed-up', at: backedUpAt }];
  const history = [...record.history, ...backupEvents].sort((first, second) =>
    compareText(first.at, second.at),
  );
  return { ...record, history, receipt: backup?.receipt ?? null, backedUpAt };
}

/** Returns the items with the newest capture first. */
export function buildEvidenceItems(
  records: readonly EvidenceRecord[],
  backups: readonly EvidenceBackupRecord[],
): EvidenceItem[] {
  const backupsByEvidenceId = new Map(backups.map((backup) => [backup.evidenceId, backup]));
  return records
    .map((record) => buildEvidenceItem(record, backupsByEvidenceId.get(record.id)))
    .sort((first, second) => compareText(second.capturedAt, first.capturedAt));
}

export function getTotalSize(items: readonly EvidenceItem[]): number {
  return items.reduce((total, { sizeBytes }) => total + sizeBytes, 0);
}
