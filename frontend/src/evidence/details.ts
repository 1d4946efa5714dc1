import { createUuid } from '../crypto/bytes';
import type { Runtime } from '../runtime/runtime';
import { isVaultError } from '../vault/errors';
import type { EditableEvidenceFields } from '../vault/evidence/types';
import { getVault } from '../vault/get-vault';
import { defineRecordKind } from '../vault/records/record-kind';
import type { Vault } from '../vault/vault';

/** A locked vault cannot read an item to edit it, so the edit waits in an encrypted record. */
interface PendingEdit {
  id: string;
  evidenceIds: string[];
  changes: EditableEvidenceFields;
}

export const PENDING_EDIT_RECORD = defineRecordKind<PendingEdit>('evidence-edit');

/** Works while locked. `vaultId` names the items' vault, which defaults to the primary one. */
export async function saveDetails(
  runtime: Runtime,
  evidenceIds: string[],
  changes: EditableEvidenceFields,
  vaultId: string | undefined,
): Promise<void> {
  const vault = getVault(runtime);
  try {
    for (const id of evidenceIds) await vault.evidence.update(id, changes);
  } catch (error) {
    if (!isVaultError(error, 'vault_locked')) throw error;
    const id = createUuid(runtime.adapters.vault.crypto);
    await vault.records.save(PENDING_EDIT_RECORD, { id, evidenceIds, changes }, vaultId);
  }
}

export async function applyPendingEdits(vault: Vault): Promise<void> {
  for (const { id, evidenceIds, changes } of vault.records.getList(PENDING_EDIT_RECORD).records) {
    for (const evidenceId of evidenceIds) {
      await vault.evidence.update(evidenceId, changes).catch((error: unknown) => {
        if (!isVaultError(error, 'item_missing')) throw error;
      });
    }
    await vault.records.delete(id);
  }
}
