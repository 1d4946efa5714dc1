import type { Unsubscribe } from '../adapters/platform';
import { logError } from '../runtime/log-error';
import { Mutex } from '../runtime/mutex';
import { PendingRequests } from './account/pending-requests';
import { VaultAccount } from './account/vault-account';
import { VaultRestore } from './account/vault-restore';
import { BackupEngine } from './backup/backup-engine';
import type { VaultEnvironment } from './environment';
import { saveLeftoverCaptures } from './evidence/leftover-captures';
import { EvidenceReader } from './evidence/evidence-reader';
import { EvidenceStore } from './evidence/evidence-store';
import { Credentials } from './keys/credentials';
import { Keyring } from './keys/keyring';
import { AutoLock } from './lock/auto-lock';
import { Lockout } from './lock/lockout';
import { VaultLock, type PinResult, type VaultSession } from './lock/vault-lock';
import { ObservableValue } from '../runtime/observable-value';
import { importAlerts } from './panic/alert-import';
import { PanicRecordings } from './panic/panic-recordings';
import { RecordStore } from './records/record-store';
import { recoverFromPreviousRun } from './start-up-recovery';
import { listLeftoverPaths } from './storage/plaintext-files';
import { StorageRegistry } from './storage/storage-registry';
import { TemporaryFiles } from './storage/temporary-files';
import { buildVaultState, type VaultState } from './vault-state';

/** The vault engine: it composes the parts and runs their background work. */
export class Vault {
  readonly state: ObservableValue<VaultState>;
  readonly lockout: Lockout;
  readonly autoLock: AutoLock;
  readonly credentials: Credentials;
  readonly records: RecordStore;
  readonly evidence: EvidenceStore;
  readonly panicRecordings: PanicRecordings;
  readonly backup: BackupEngine;
  readonly account: VaultAccount;
  readonly restore: VaultRestore;
  readonly temporaryFiles: TemporaryFiles;
  readonly pendingRequests: PendingRequests;

  private readonly keyring: Keyring;
  private readonly storages: StorageRegistry;
  private readonly vaultLock: VaultLock;
  private readonly maintenanceMutex = new Mutex();

  constructor(private readonly environment: VaultEnvironment) {
    const keyring = new Keyring(environment.secureStorage);
    this.lockout = new Lockout(environment);
    const storages = new StorageRegistry(environment, keyring, this.lockout);
    const lock = new VaultLock(environment, keyring, storages, this.lockout);
    const records = new RecordStore(lock);
    const reader = new EvidenceReader(environment, keyring, lock);
    this.keyring = keyring;
    this.storages = storages;
    this.vaultLock = lock;
    this.records = records;
    this.pendingRequests = new PendingRequests(environment);
    this.temporaryFiles = new TemporaryFiles(environment.files);
    this.autoLock = new AutoLock(environment, lock);
    this.credentials = new Credentials(environment, keyring, storages, lock);
    this.evidence = new EvidenceStore({ environment, lock, records, reader });
    this.panicRecordings = new PanicRecordings(environment, storages);
    this.backup = new BackupEngine(environment, keyring, storages, lock, records);
    this.account = new VaultAccount(environment, keyring, storages, lock, this.pendingRequests);
    this.restore = new VaultRestore(environment, keyring, lock, records);

    const getState = (): VaultState => buildVaultState(storages.status.get(), keyring, lock.session.get());
    this.state = new ObservableValue(getState());
    for (const { subscribe } of [storages.status, keyring.changes, lock.session]) {
      subscribe(() => this.state.set(getState()));
    }
  }

  /** Loads the keys and starts auto-lock, clean-up and backup. Returns the function that stops them. */
  start(): Unsubscribe {
    const stopFunctions = [
      this.autoLock.start(),
      this.pendingRequests.start(),
      this.vaultLock.session.subscribe((session) => this.handleSession(session)),
      this.reconcileAfterReconnection(),
      () => this.lockout.stop(),
      () => this.temporaryFiles.releaseAll(),
    ];
    const unsubscribeFromStatus = this.storages.status.subscribe((status) => {
      if (status === 'error') return;
      unsubscribeFromStatus();
      stopFunctions.push(this.backup.start());
    });
    this.runMaintenance('startVault', () => this.recoverFiles());
    return () => [unsubscribeFromStatus, ...stopFunctions].forEach((stop) => stop());
  }

  /** Resolves once the keys are loaded. After a failure, a call tries again. */
  waitUntilLoaded(): Promise<void> {
    return this.storages.waitUntilLoaded();
  }

  /** Resolves once the clean-up and imports that are already scheduled have ended. */
  waitUntilIdle(): Promise<void> {
    return this.maintenanceMutex.runExclusive(() => Promise.resolve());
  }

  /** Opens the vault of `pin`. Rejects, without counting an attempt, on any error but a wrong PIN. */
  unlock(pin: string): Promise<PinResult> {
    return this.vaultLock.unlock(pin);
  }

  /** Like `unlock`, but opens nothing and raises no silent alert. */
  verifyPin(pin: string): Promise<PinResult> {
    return this.vaultLock.verifyPin(pin);
  }

  lock(): void {
    this.vaultLock.lock();
  }

  /** Returns the ids of the real vaults, the primary one first. */
  getVaultIds(): string[] {
    return this.keyring.getEntries().flatMap(({ id, realVaultId }) => (realVaultId === null ? [id] : []));
  }

  /** For services that must leave real data alone. No screen may show it. */
  isDecoyOpen(): boolean {
    return this.vaultLock.session.get()?.isDecoy ?? false;
  }

  /** `listener` runs when the duress PIN unlocks and the user chose a silent alert for that. */
  subscribeToSilentAlerts(listener: () => void): Unsubscribe {
    return this.vaultLock.silentAlerts.subscribe(listener);
  }

  /** Counts the open vault's records and queued jobs that failed to decrypt or parse. */
  getUnreadableCount(): number {
    const unreadableJobCount = this.vaultLock.session.get()?.storage.queue.unreadableCount ?? 0;
    return this.records.getUnreadableIds().size + unreadableJobCount;
  }

  /** Adds interrupted panic recordings and ended alerts to the open vault. Every unlock does this. */
  importPanicEvidence(): void {
    this.runMaintenance('importPanicEvidence', async () => {
      if (this.state.get().status !== 'unlocked') return;
      const session = await this.records.waitUntilReady();
      const { environment, evidence, panicRecordings } = this;
      await panicRecordings.recoverRecordings(session);
      const { sessionToken, isRestorePending } = this.keyring.getEntry(session.vaultId);
      // An unfinished restore may still bring an alert's item.
      if (sessionToken === null || isRestorePending || !environment.network.getState().isOnline) return;
      await importAlerts({ environment, evidence, panicRecordings, storage: session.storage, sessionToken });
    });
  }

  private runMaintenance(name: string, operation: () => Promise<void>): void {
    this.maintenanceMutex.runExclusive(operation).catch((error: unknown) => logError(name, error));
  }

  private async recoverFiles(): Promise<void> {
    const [leftoverPaths] = await Promise.all([
      listLeftoverPaths(this.environment.files),
      this.storages.waitUntilLoaded(),
    ]);
    const storages = this.keyring.getEntries().map(({ id }) => this.storages.getStorage(id));
    const captures = await recoverFromPreviousRun(this.environment, storages, leftoverPaths);
    const primaryVaultId = this.keyring.findPrimaryEntry()?.id;
    await saveLeftoverCaptures(this.environment, this.evidence, primaryVaultId, captures);
  }

  private handleSession(session: VaultSession | null): void {
    // An account deletion sets this mode and then locks.
    if (this.keyring.getMode() === 'concealed') this.temporaryFiles.releaseAll();
    this.temporaryFiles.removeAll().catch((error: unknown) => logError('removeTemporaryFiles', error));
    if (!session) return;
    this.importPanicEvidence();
    this.reconcileBackup();
  }

  /** A new session can belong to an account that lacks everything, so this does not wait for an unlock. */
  private reconcileAfterReconnection(): Unsubscribe {
    let wasDue = false;
    return this.keyring.changes.subscribe(() => {
      const entry = this.keyring.findPrimaryEntry();
      const isDue = entry?.hasLostSession === true && entry.sessionToken !== null && !entry.isRestorePending;
      if (isDue && !wasDue) this.reconcileBackup();
      wasDue = isDue;
    });
  }

  private reconcileBackup(): void {
    this.runMaintenance('refreshUsage', () => this.backup.refreshUsage());
    this.runMaintenance('reconcileBackup', () => this.backup.reconcile());
  }
}
