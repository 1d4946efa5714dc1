import type { Runtime } from '../runtime/runtime';
import { isAccountVaultOpen } from '../settings/preferences';
import { getVault } from '../vault/get-vault';
import { REPORT_RECORD, type QueuedReport } from './records';
import { outboxReplaced, type OutboxEntry } from './slice';

function createEntry(runtime: Runtime, vaultId: string, report: QueuedReport): OutboxEntry {
  const vault = getVault(runtime);
  // The decoy must not act in the real account's name.
  const isAnonymous = report.anonymous || vault.isDecoyOpen();
  // The session does not belong to an earlier vault, so the server refuses its named report.
  const sessionToken = !isAnonymous && isAccountVaultOpen(vault) ? runtime.session.getToken() : null;
  return { vaultId, report, isAnonymous, sessionToken };
}

/** Makes the open vault's outbox entries match its queued reports. */
export function updateOutbox(runtime: Runtime): void {
  const { store } = runtime;
  const vault = getVault(runtime);
  const { openVaultId: vaultId, status } = vault.state.get();
  const reports = vault.records.getList(REPORT_RECORD);
  if (vaultId === null || reports.status !== 'ready') return;

  // An open vault has another status only during a sign-out or a deletion.
  const entries = (status === 'unlocked' ? reports.records : [])
    .filter((report) => report.status === 'queued')
    .map((report) => createEntry(runtime, vaultId, report));
  const storedEntries = store.getState().reports.outbox.filter((entry) => entry.vaultId === vaultId);
  if (JSON.stringify(entries) !== JSON.stringify(storedEntries)) {
    store.dispatch(outboxReplaced({ vaultId, entries }));
  }
}
