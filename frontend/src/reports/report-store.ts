import { Mutex } from '../runtime/mutex';
import { VaultError } from '../vault/errors';
import type { Vault } from '../vault/vault';
import { REPORT_RECORD, type Report } from './records';

const writeMutexes = new WeakMap<Vault, Mutex>();

/**
 * The reports of one vault, by default the open one. A write that finishes after a lock never
 * reaches another vault, so nothing crosses between the real vault and the decoy.
 */
export class ReportStore {
  private readonly writeMutex: Mutex;

  constructor(
    private readonly vault: Vault,
    private readonly vaultId = vault.state.get().openVaultId,
  ) {
    this.writeMutex = writeMutexes.get(vault) ?? new Mutex();
    writeMutexes.set(vault, this.writeMutex);
  }

  findReport(id: string): Report | undefined {
    return this.isOpen() ? this.vault.records.findValue(REPORT_RECORD, id) : undefined;
  }

  /** Also works after a lock, so that a draft's last changes and a receipt are kept. */
  saveReport(report: Report): Promise<void> {
    return this.writeMutex.runExclusive(async () => {
      if (this.vaultId === null) throw new VaultError('vault_locked', 'no vault was open for this report');
      await this.vault.records.save(REPORT_RECORD, report, this.vaultId);
    });
  }

  /** Does nothing if the report was deleted or `change` returns its argument. */
  updateReport(id: string, change: (report: Report) => Report): Promise<void> {
    return this.writeMutex.runExclusive(async () => {
      this.assertOpen();
      const report = this.findReport(id);
      const changedReport = report && change(report);
      if (changedReport && changedReport !== report)
        await this.vault.records.save(REPORT_RECORD, changedReport);
    });
  }

  deleteReport(id: string): Promise<void> {
    return this.writeMutex.runExclusive(async () => {
      this.assertOpen();
      await this.vault.records.delete(id);
    });
  }

  private isOpen(): boolean {
    return this.vaultId !== null && this.vault.state.get().openVaultId === this.vaultId;
  }

  private assertOpen(): void {
    if (!this.isOpen()) throw new VaultError('vault_locked', 'the vault of this report is no longer open');
  }
}
