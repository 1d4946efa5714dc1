import { logError } from '../runtime/log-error';
import type { StartFeature } from '../runtime/runtime';
import { getVault } from '../vault/get-vault';
import { applyPendingEdits, PENDING_EDIT_RECORD } from './details';

export const startEvidence: StartFeature = (runtime) => {
  const vault = getVault(runtime);
  let isApplying = false;
  return vault.records.changes.subscribe(() => {
    // An unfinished restore may still bring the item that an edit belongs to.
    if (isApplying || vault.state.get().isRestorePending) return;
    if (vault.records.getList(PENDING_EDIT_RECORD).records.length === 0) return;
    isApplying = true;
    applyPendingEdits(vault)
      .catch((error: unknown) => logError('applyPendingEdits', error))
      .finally(() => (isApplying = false));
  });
};
