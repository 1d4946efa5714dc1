import { hex } from '@scure/base';

import type { VaultEnvironment } from '../environment';
import { VaultError } from '../errors';
import type { Keyring } from '../keys/keyring';
import type { Lockout } from '../lock/lockout';
import { ObservableValue } from '../../runtime/observable-value';
import { getVaultsDirectory, VaultStorage } from './vault-storage';

/** `keys-missing` means that vault directories exist and the keyring is empty. */
export type LoadStatus = 'starting' | 'error' | 'keys-missing' | 'loaded';

/** Loads the keyring and pairs each of its entries with a directory. */
export class StorageRegistry {
  readonly status = new ObservableValue<LoadStatus>('starting');
  private readonly storages = new Map<string, VaultStorage>();
  private loading: Promise<void> | undefined;

  constructor(
    private readonly environment: VaultEnvironment,
    private readonly keyring: Keyring,
    private readonly lockout: Lockout,
  ) {}

  /** A failed load is retried by the next call. */
  waitUntilLoaded(): Promise<void> {
    this.loading ??= this.load().catch((error: unknown) => {
      this.loading = undefined;
      this.status.set('error');
      throw error;
    });
    return this.loading;
  }

  getStorage(vaultId: string): VaultStorage {
    const { publicKey } = this.keyring.getEntry(vaultId);
    const storage = this.storages.get(vaultId) ?? new VaultStorage(this.environment, hex.decode(publicKey));
    this.storages.set(vaultId, storage);
    return storage;
  }

  async loadPrimaryStorage(): Promise<VaultStorage> {
    await this.waitUntilLoaded();
    const entry = this.keyring.findPrimaryEntry();
    if (!entry) throw new VaultError('vault_missing', 'the keyring has no primary vault');
    const storage = this.getStorage(entry.id);
    await storage.waitUntilLoaded();
    return storage;
  }

  async createDirectory(vaultId: string): Promise<void> {
    await this.getStorage(vaultId).createDirectory();
    this.status.set('loaded');
  }

  /** Erases a vault's files. A later `getStorage` starts from an empty directory. */
  async eraseFiles(vaultId: string): Promise<void> {
    await this.getStorage(vaultId).erase();
    this.storages.delete(vaultId);
  }

  async removeVault(vaultId: string): Promise<void> {
    await this.removeDecoy(vaultId);
    await this.getStorage(vaultId).erase();
    await this.keyring.removeEntry(vaultId);
    this.storages.delete(vaultId);
  }

  async removeDecoy(vaultId: string): Promise<void> {
    const decoy = this.keyring.findDecoyEntry(vaultId);
    if (decoy) await this.removeVault(decoy.id);
  }

  private async load(): Promise<void> {
    const [directoryNames] = await Promise.all([
      this.environment.files.listDirectory(getVaultsDirectory(this.environment)),
      this.keyring.load(),
      this.lockout.load(),
    ]);
    const primary = this.keyring.findPrimaryEntry();
    // The iOS keychain survives an uninstall. The PIN then restores the records from the backup.
    if (primary && !directoryNames.includes(primary.id) && this.keyring.getMode() === 'active') {
      await this.keyring.updateEntry(primary.id, () => ({ isRestorePending: primary.isRegistered }));
      await this.keyring.setMode('signed-out');
    }
    this.status.set(!primary && directoryNames.length > 0 ? 'keys-missing' : 'loaded');
  }
}
