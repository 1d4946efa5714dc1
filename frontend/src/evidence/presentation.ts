import type { TFunction } from 'i18next';

import type { EvidenceItem } from '../vault/evidence/types';

export function getEvidenceTitle(item: EvidenceItem, t: TFunction<'evidence'>): string {
  if (item.title !== '') return item.title;
  if (item.source === 'panic') return t(item.type === 'audio' ? 'panic.recording' : 'panic.timeline');
  return item.origin === 'imported' ? item.fileName : t(`types.${item.type}`);
}

/** A decoy's item has a backup time but no receipt, and must look the same on screen. */
export function getReceiptTime({ receipt, backedUpAt }: EvidenceItem): string | null {
  return receipt?.receivedAt ?? backedUpAt;
}
