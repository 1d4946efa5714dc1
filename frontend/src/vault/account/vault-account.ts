import type { RestorationResponse } from '../../api/generated';
import { DecryptionError } from '../../crypto/aes-gcm';
import { listEarlierPinProofs } from '../backup/key-upload';
import { tryCredentials } from '../backup/try-credentials';
import type { VaultEnvironment } from '../environment';
import { isVaultError } from '../errors';
import { computePinHash, derivePinSecrets, unwrapPrivateKey } from '../keys/key-derivation';
import type { Keyring, VaultEntry } from '../keys/keyring';
import { buildEntry, generateEntry } from '../keys/vault-entry';
import type { VaultLock } from '../lock/vault-lock';
import type { StorageRegistry } from '../storage/storage-registry';
import type { PendingRequests } from './pending-requests';

export type AccountProfile = Pick<RestorationResponse, 'displayName' | 'contacts'>;

/** The app uses `sessionToken` from now on. `reopened` is a vault that needed no restore. */
export type AccountLink =
  | { result: 'created' | 'reopened'; sessionToken: string }
  | { result: 'restored'; sessionToken: string; profile: AccountProfile };

/** Links vaults to accounts. Each `sessionToken` parameter is that of a new, empty account. */
export class VaultAccount {
  constructor(
    private readonly environment: VaultEnvironment,
    private readonly keyring: Keyring,
    private readonly storages: StorageRegistry,
    private readonly lock: VaultLock,
    private readonly pendingRequests: PendingRequests,
  ) {}

  /**
   * Creates and opens a vault, keeping any earlier one. If `pin` already opens a vault on this
   * phone, that vault is linked instead: this undoes a deletion made under the duress PIN.
   */
  async createVault({ pin, sessionToken }: { pin: string; sessionToken: string }): Promise<AccountLink> {
    const { crypto } = this.environment;
    const openEntry = this.lock.prepareUnlock();
    const match = await this.lock.checkNewPin(pin);
    if (match) {
      openEntry(match);
      return this.linkOpenVault(sessionToken);
    }
    const created = await generateEntry(crypto, pin);
    const pendingPinHash = computePinHash(crypto, created.credentials);
    await this.putEntry({ ...created.entry, sessionToken, pendingPinHash });
    openEntry(created);
    return { sessionToken, result: 'created' };
  }

  /** Fetches the wrapped key and opens the vault. `VaultRestore` then downloads its records. */
  async restoreVault({
    recoveryCode,
    pin,
    sessionToken,
  }: {
    recoveryCode: string;
    pin: string;
    sessionToken: string;
  }): Promise<AccountLink> {
    const { crypto, server } = this.environment;
    const openEntry = this.lock.prepareUnlock();
    await this.storages.waitUntilLoaded();
    const secrets = await derivePinSecrets(crypto, pin, recoveryCode);
    const { token, wrappedKey, displayName, contacts } = await server.restoreAccount(
      sessionToken,
      secrets.credentials,
    );
    const privateKey = unwrapPrivateKey(crypto, secrets, wrappedKey);
    if (!privateKey) throw new DecryptionError('wrappedKey from the server failed authentication');
    const restored = buildEntry(crypto, privateKey, recoveryCode, secrets);
    const entry: VaultEntry = {
      ...restored.entry,
      duressSettings: this.keyring.findEntry(restored.entry.id)?.duressSettings ?? null,
      sessionToken: token,
      isRecoveryCodeConfirmed: true,
      isRegistered: true,
      isRestorePending: true,
    };
    await this.putEntry(entry);
    openEntry(restored);
    return { sessionToken: token, result: 'restored', profile: { displayName, contacts } };
  }

  /** Makes the open vault the primary one, with the recovery code that this phone holds. */
  async linkOpenVault(sessionToken: string): Promise<AccountLink> {
    const { vaultId, credentials } = this.lock.getSession();
    const entry = this.keyring.getRealEntry(vaultId);
    if (entry.sessionToken !== null || entry.id !== vaultId) {
      // The duress PIN proves nothing to the server, so a signed-out vault stays disconnected.
      await this.putEntry(entry);
      return { sessionToken: entry.sessionToken ?? sessionToken, result: 'reopened' };
    }
    const restoration = await tryCredentials([credentials, ...entry.previousCredentials], (candidate) =>
      this.environment.server.restoreAccount(sessionToken, candidate),
    ).catch((error: unknown) => {
      // A lost response leaves `isRegistered` false, so only a refusal shows that no account has the key.
      if (entry.isRegistered || !isVaultError(error, 'credentials_refused')) throw error;
      return null;
    });
    if (!restoration) {
      await this.putEntry({ ...entry, sessionToken });
      return { sessionToken, result: 'reopened' };
    }
    const { token, displayName, contacts } = restoration;
    await this.putEntry({
      ...entry,
      sessionToken: token,
      isRegistered: true,
      isReplaced: false,
      isRestorePending: true,
    });
    return { sessionToken: token, result: 'restored', profile: { displayName, contacts } };
  }

  /** Returns to an earlier vault whose own session is still valid. */
  async makeOpenVaultPrimary(): Promise<AccountLink> {
    return this.linkOpenVault(this.keyring.getSessionToken(this.lock.getSession().vaultId));
  }

  /** Returns whether `sessionToken` already belongs to a vault, and so cannot start another. */
  isSessionLinked(sessionToken: string): boolean {
    return this.keyring.getEntries().some((entry) => entry.sessionToken === sessionToken);
  }

  /** Keeps the keys and the ciphertext, so that an SMS code and the PIN bring everything back. */
  async signOut(): Promise<void> {
    const { vaultId } = this.lock.getSession();
    const { sessionToken, realVaultId } = this.keyring.getEntry(vaultId);
    if (realVaultId === null) {
      await this.keyring.updateEntry(vaultId, () => ({ sessionToken: null }));
      if (sessionToken !== null)
        await this.pendingRequests.addRequest({ type: 'sign-out', token: sessionToken });
    }
    await this.keyring.setMode('signed-out');
    this.lock.lock();
  }

  /** Erases the open vault. Vaults that another PIN opens are concealed and kept. */
  async deleteAccount(): Promise<void> {
    const { vaultId, isDecoy, credentials } = this.lock.getSession();
    const entry = this.keyring.getEntry(vaultId);
    const { sessionToken } = entry;
    if (sessionToken !== null) {
      await this.pendingRequests.addRequest({
        type: 'delete-account',
        token: sessionToken,
        pinProofs: [credentials.pinProof, ...listEarlierPinProofs(entry)],
      });
    }
    await this.keyring.setMode('concealed');
    this.lock.lock();
    await (isDecoy ? this.resetDecoy(vaultId) : this.storages.removeVault(vaultId));
  }

  /** Keeps the entry, so that the duress PIN still works. */
  private async resetDecoy(vaultId: string): Promise<void> {
    await this.storages.removeDecoy(vaultId);
    await this.storages.eraseFiles(vaultId);
    await this.keyring.updateEntry(vaultId, () => ({ duressSettings: null, isWifiOnly: false }));
  }

  private async putEntry(entry: VaultEntry): Promise<void> {
    await this.keyring.putEntry(entry);
    await this.storages.createDirectory(entry.id);
  }
}
