import type { EvidenceItem } from '../vault/evidence/types';
import type { Vault } from '../vault/vault';
import type { CaseFile } from './case-file';

/**
 * Keeps the evidence: an item whose case is gone counts as unlinked, and is linked again if a
 * restore brings the case back. The case is deleted last, so an interrupted deletion can be repeated.
 */
export async function deleteCase(vault: Vault, { details, dates, interactions }: CaseFile): Promise<void> {
  for (const { id } of [...dates, ...interactions, details]) await vault.records.delete(id);
}

/** Makes `items` the evidence of the case, moving any that belong to another case. */
export async function setLinkedEvidence(
  vault: Vault,
  { details, evidence }: CaseFile,
  items: readonly EvidenceItem[],
): Promise<void> {
  const addedItems = items.filter(({ caseId }) => caseId !== details.id);
  const removedItems = evidence.filter(({ id }) => !items.some((item) => item.id === id));
  for (const { id } of addedItems) await vault.evidence.update(id, { caseId: details.id });
  for (const { id } of removedItems) await vault.evidence.update(id, { caseId: null });
}
