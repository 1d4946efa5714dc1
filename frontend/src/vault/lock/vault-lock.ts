import type { DecryptionKey } from '../../crypto/envelope';
import { Emitter } from '../../runtime/emitter';
import { logError } from '../../runtime/log-error';
import { Mutex } from '../../runtime/mutex';
import type { VaultEnvironment } from '../environment';
import { VaultError } from '../errors';
import type { ServerCredentials } from '../keys/key-derivation';
import type { Keyring } from '../keys/keyring';
import { findEntriesByPin, type UnwrappedEntry } from '../keys/vault-entry';
import { ObservableValue } from '../../runtime/observable-value';
import type { StorageRegistry } from '../storage/storage-registry';
import type { VaultStorage } from '../storage/vault-storage';
import type { Lockout } from './lockout';

export type PinResult =
  | { outcome: 'correct' | 'duress' }
  | { outcome: 'wrong'; remainingAttemptCount: number }
  | { outcome: 'locked-out'; remainingMs: number };

/** The secrets of the open vault. They exist only between unlock and lock. */
export interface VaultSession {
  readonly vaultId: string;
  readonly isDecoy: boolean;
  readonly storage: VaultStorage;
  readonly privateKey: Uint8Array;
  readonly decryptionKey: DecryptionKey;
  credentials: ServerCredentials;
}

export class VaultLock {
  readonly session = new ObservableValue<VaultSession | null>(null);
  readonly silentAlerts = new Emitter();
  private readonly mutex = new Mutex();
  private lockCount = 0;

  constructor(
    private readonly environment: VaultEnvironment,
    private readonly keyring: Keyring,
    private readonly storages: StorageRegistry,
    private readonly lockout: Lockout,
  ) {}

  /** Throws unless a vault is open, or, if `vaultId` is given, unless that vault is open. */
  getSession(vaultId?: string): VaultSession {
    const session = this.session.get();
    if (!session || (vaultId !== undefined && session.vaultId !== vaultId)) {
      throw new VaultError('vault_locked', 'the vault is locked');
    }
    return session;
  }

  /** Returns where a new item goes: `vaultId`, else the open vault, else the primary vault. */
  async getWritableStorage(vaultId = this.session.get()?.vaultId): Promise<VaultStorage> {
    // The session is read before the first await, so that a lock cannot redirect a decoy's item.
    const storage =
      vaultId === undefined ? await this.storages.loadPrimaryStorage() : this.storages.getStorage(vaultId);
    await storage.waitUntilLoaded();
    return storage;
  }

  async verifyPin(pin: string): Promise<PinResult> {
    const { result, match } = await this.checkPin(pin);
    match?.privateKey.fill(0);
    return result;
  }

  async unlock(pin: string): Promise<PinResult> {
    const openEntry = this.prepareUnlock();
    const { result, match } = await this.checkPin(pin);
    if (match) openEntry(match);
    return result;
  }

  /**
   * Returns the entry that the PIN chosen for a new vault already opens, and otherwise counts a
   * failed attempt against every real vault. A lockout rejects every PIN: treating a match as wrong
   * would create a second vault with that PIN and make the first unreachable.
   */
  checkNewPin(pin: string): Promise<UnwrappedEntry | undefined> {
    return this.mutex.runExclusive(async () => {
      await this.storages.waitUntilLoaded();
      const vaultIds = this.getRealVaultIds();
      if (vaultIds.length === 0) return undefined;
      if (vaultIds.some((id) => this.lockout.getRemainingMs(id) > 0)) {
        throw new VaultError('account_switch_unavailable', 'a vault in the keyring is locked out');
      }
      const [match] = await findEntriesByPin(this.environment.crypto, this.keyring.getEntries(), pin);
      if (!match) await this.lockout.recordHiddenFailure(vaultIds);
      return match;
    });
  }

  /**
   * Counts a PIN chosen inside `vaultId` as a failed attempt against every other real vault. The next
   * unlock with it succeeds either way, and the vault that opens shows whether the guess was correct.
   */
  async countPinChoice(vaultId: string): Promise<void> {
    const otherVaultIds = this.getRealVaultIds().filter((id) => id !== vaultId);
    if (otherVaultIds.length > 0) await this.lockout.recordHiddenFailure(otherVaultIds);
  }

  /**
   * Returns the function that opens an entry whose PIN the caller has checked. A `lock` in between,
   * such as a quick exit during key derivation, takes precedence; a silent alert is raised anyway.
   */
  prepareUnlock(): (unwrapped: UnwrappedEntry) => void {
    const lockCount = this.lockCount;
    return (unwrapped) => {
      if (lockCount === this.lockCount) this.openSession(unwrapped);
      const { realVaultId } = unwrapped.entry;
      const parentEntry = realVaultId === null ? undefined : this.keyring.findEntry(realVaultId);
      if (parentEntry?.duressSettings?.raisesSilentAlert) this.silentAlerts.emit();
    };
  }

  lock(): void {
    this.lockCount += 1;
    this.replaceSession(null);
  }

  private openSession({ entry, privateKey, credentials }: UnwrappedEntry): void {
    const currentSession = this.session.get();
    if (currentSession?.vaultId === entry.id) {
      currentSession.credentials = credentials;
      privateKey.fill(0);
      return;
    }
    const storage = this.storages.getStorage(entry.id);
    const agreeKey = this.environment.crypto.createKeyAgreement(privateKey);
    this.replaceSession({
      vaultId: entry.id,
      isDecoy: entry.realVaultId !== null,
      storage,
      privateKey,
      decryptionKey: { publicKey: storage.publicKey, agreeKey },
      credentials,
    });
  }

  private replaceSession(session: VaultSession | null): void {
    this.session.get()?.privateKey.fill(0);
    this.session.set(session);
  }

  private checkPin(pin: string): Promise<{ result: PinResult; match?: UnwrappedEntry }> {
    return this.mutex.runExclusive(async () => {
      await this.storages.waitUntilLoaded();
      if (this.lockout.getRemainingMs() > 0) return { result: this.getRefusal() };
      const entries = this.keyring.getEntries();
      if (entries.length === 0) throw new VaultError('vault_missing', 'the keyring is empty');

      const matches = await findEntriesByPin(this.environment.crypto, entries, pin);
      const match = matches.find(({ entry }) => this.lockout.getRemainingMs(entry.id) === 0);
      if (!match) {
        await this.lockout.recordFailure(this.getRealVaultIds());
        return { result: this.getRefusal() };
      }
      // A failed write must not keep the correct PIN from opening the vault.
      await this.lockout
        .recordSuccess(match.entry.id)
        .catch((error: unknown) => logError('resetLockout', error));
      return { result: { outcome: match.entry.realVaultId === null ? 'correct' : 'duress' }, match };
    });
  }

  private getRealVaultIds(): string[] {
    return this.keyring.getEntries().flatMap(({ id, realVaultId }) => (realVaultId === null ? [id] : []));
  }

  private getRefusal(): PinResult {
    const remainingMs = this.lockout.getRemainingMs();
    return remainingMs > 0
      ? { outcome: 'locked-out', remainingMs }
      : { outcome: 'wrong', remainingAttemptCount: this.lockout.getRemainingAttemptCount() };
  }
}
