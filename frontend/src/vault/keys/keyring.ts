import type { SecureStorage } from '../../adapters/platform';
import { Emitter } from '../../runtime/emitter';
import { Mutex } from '../../runtime/mutex';
import { VaultError } from '../errors';
import { readSecureValue, writeSecureValue } from '../storage/versioned-json';
import type { ServerCredentials } from './key-derivation';

const INDEX_KEY = 'vault.index';

export interface DuressSettings {
  raisesSilentAlert: boolean;
}

export interface VaultEntry {
  id: string;
  /** Hexadecimal. */
  publicKey: string;
  wrappedKey: string;
  recoveryCode: string;
  isRecoveryCodeConfirmed: boolean;
  /** Set on a decoy, which never reaches the server: the vault or decoy whose duress PIN opens it. */
  realVaultId: string | null;
  duressSettings: DuressSettings | null;
  isWifiOnly: boolean;
  /** The session of the account that backs this vault up; null after sign-out or revocation. */
  sessionToken: string | null;
  /** True once another phone has restored this vault. */
  isReplaced: boolean;
  /**
   * Set when the server forgets the session, as its own restore does, and cleared by the first
   * reconciliation afterwards. The phone's data is then newer than the server's.
   */
  hasLostSession?: boolean;
  isRegistered: boolean;
  isRestorePending: boolean;
  /** Wall time of the last comparison with the server's records; absent before the first. */
  reconciledAtMs?: number;
  /** Set while the server lacks `wrappedKey`. */
  pendingPinHash: string | null;
  /** Credentials that the server may still hold, oldest first. */
  previousCredentials: ServerCredentials[];
  /** Credentials that the server has replaced and would hold again after its own restore, newest first. */
  retiredCredentials?: ServerCredentials[];
}

/** `concealed` looks like a phone with no vault, but a stored vault's PIN still brings it back. */
export type KeyringMode = 'active' | 'signed-out' | 'concealed';

interface KeyringIndex {
  mode: KeyringMode;
  /** The primary vault is the first that is not a decoy. */
  vaultIds: string[];
}

function getEntryKey(vaultId: string): string {
  return `vault.entry.${vaultId}`;
}

/** The vault keys in secure storage: one value per vault, because a value holds at most 2 KB. */
export class Keyring {
  readonly changes = new Emitter();
  private readonly mutex = new Mutex();
  private entries: readonly VaultEntry[] = [];
  private mode: KeyringMode = 'active';

  constructor(private readonly storage: SecureStorage) {}

  async load(): Promise<void> {
    const index = await readSecureValue<KeyringIndex>(this.storage, INDEX_KEY);
    const entries = await Promise.all(
      (index?.vaultIds ?? []).map((id) => readSecureValue<VaultEntry>(this.storage, getEntryKey(id))),
    );
    this.entries = entries.filter((entry) => entry !== null);
    this.mode = index?.mode ?? 'active';
  }

  getMode(): KeyringMode {
    return this.mode;
  }

  getEntries(): readonly VaultEntry[] {
    return this.entries;
  }

  findEntry(vaultId: string): VaultEntry | undefined {
    return this.entries.find(({ id }) => id === vaultId);
  }

  getEntry(vaultId: string): VaultEntry {
    const entry = this.findEntry(vaultId);
    if (!entry) throw new VaultError('vault_missing', `vaultId=${vaultId} is not in the keyring`);
    return entry;
  }

  getSessionToken(vaultId: string): string {
    const { sessionToken } = this.getEntry(vaultId);
    if (sessionToken === null)
      throw new VaultError('backup_disconnected', `vaultId=${vaultId} has no session`);
    return sessionToken;
  }

  /** The vault of the current account. It receives whatever is saved while locked. */
  findPrimaryEntry(): VaultEntry | undefined {
    return this.entries.find(({ realVaultId }) => realVaultId === null);
  }

  /** Returns the entry of `vaultId`, or, for a decoy, of the real vault behind it. */
  getRealEntry(vaultId: string): VaultEntry {
    const entry = this.getEntry(vaultId);
    return entry.realVaultId === null ? entry : this.getRealEntry(entry.realVaultId);
  }

  findDecoyEntry(vaultId: string): VaultEntry | undefined {
    return this.entries.find(({ realVaultId }) => realVaultId === vaultId);
  }

  /** Adds or replaces `entry`. A real vault becomes the primary one. */
  putEntry(entry: VaultEntry): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await writeSecureValue(this.storage, getEntryKey(entry.id), entry);
      const others = this.entries.filter(({ id }) => id !== entry.id);
      await (entry.realVaultId === null
        ? this.writeIndex([entry, ...others], 'active')
        : this.writeIndex([...others, entry], this.mode));
    });
  }

  updateEntry(vaultId: string, getChanges: (entry: VaultEntry) => Partial<VaultEntry>): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const current = this.getEntry(vaultId);
      const updated = { ...current, ...getChanges(current) };
      await writeSecureValue(this.storage, getEntryKey(vaultId), updated);
      this.entries = this.entries.map((entry) => (entry.id === vaultId ? updated : entry));
      this.changes.emit();
    });
  }

  removeEntry(vaultId: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.storage.removeItem(getEntryKey(vaultId));
      await this.writeIndex(
        this.entries.filter(({ id }) => id !== vaultId),
        this.mode,
      );
    });
  }

  setMode(mode: KeyringMode): Promise<void> {
    return this.mutex.runExclusive(() => this.writeIndex(this.entries, mode));
  }

  private async writeIndex(entries: readonly VaultEntry[], mode: KeyringMode): Promise<void> {
    const index: KeyringIndex = { mode, vaultIds: entries.map(({ id }) => id) };
    await (entries.length === 0
      ? this.storage.removeItem(INDEX_KEY)
      : writeSecureValue(this.storage, INDEX_KEY, index));
    this.entries = entries;
    this.mode = mode;
    this.changes.emit();
  }
}
