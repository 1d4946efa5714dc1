import type { RestorationResponse } from '../../api/generated';
import { DecryptionError } from '../../crypto/aes-gcm';
import { listEarlierCredentials, listEarlierPinProofs, uploadKey } from '../backup/key-upload';
import { tryCredentials } from '../backup/try-credentials';
import type { VaultEnvironment } from '../environment';
import { isVaultError } from '../errors';
import {
  computePinHash,
  derivePinSecrets,
  unwrapPrivateKey,
  type ServerCredentials,
} from '../keys/key-derivation';
import type { Keyring, VaultEntry } from '../keys/keyring';
import { buildEntry, generateEntry } from '../keys/vault-entry';
import type { VaultLock } from '../lock/vault-lock';
import type { StorageRegistry } from '../storage/storage-registry';
import type { PendingRequests } from './pending-requests';

export type AccountProfile = Pick<RestorationResponse, 'displayName' | 'contacts'>;

/** The app uses `sessionToken` from now on. `reopened` is a vault that needed no restore. */
export type AccountLink = {
  sessionToken: string;
  /** True if the server had lost the vault's session, and with it the latest changes to the profile. */
  isServerProfileStale?: boolean;
} & ({ result: 'created' | 'reopened' } | { result: 'restored'; profile: AccountProfile });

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
    const { hasLostSession = false } = entry;
    const pinHash = computePinHash(this.environment.crypto, credentials);
    const restoration = await this.restoreAccount(entry, credentials, sessionToken);
    if (!restoration) {
      // The server refuses this if an account holds the recovery id under another PIN.
      if (entry.isRegistered) await uploadKey(this.environment, sessionToken, entry, pinHash);
      await this.putEntry({ ...entry, sessionToken });
      return { sessionToken, result: 'reopened', isServerProfileStale: hasLostSession };
    }
    const { token, displayName, contacts, wasDeleted, acceptedCredentials } = restoration;
    // Only another phone can have deleted the account, so this one's data is not the latest.
    const isServerStale = hasLostSession && !wasDeleted;
    await this.putEntry({
      ...entry,
      sessionToken: token,
      isRegistered: true,
      isReplaced: false,
      isRestorePending: true,
      hasLostSession: isServerStale,
      ...(acceptedCredentials !== credentials && { pendingPinHash: pinHash }),
    });
    return {
      sessionToken: token,
      result: 'restored',
      profile: { displayName, contacts },
      isServerProfileStale: isServerStale,
    };
  }

  /** Returns to an earlier vault whose own session is still valid. */
  async makeOpenVaultPrimary(): Promise<AccountLink> {
    return this.linkOpenVault(this.keyring.getSessionToken(this.lock.getSession().vaultId));
  }

  /** Returns whether `sessionToken` already belongs to a vault, and so cannot start another. */
  isSessionLinked(sessionToken: string): boolean {
    return this.keyring.getEntries().some((entry) => entry.sessionToken === sessionToken);
  }

  isOpenVaultSession(sessionToken: string): boolean {
    const vaultId = this.lock.session.get()?.vaultId;
    return vaultId !== undefined && this.keyring.findEntry(vaultId)?.sessionToken === sessionToken;
  }

  /** Keeps the keys and the ciphertext, so that an SMS code and the PIN bring everything back. */
  async signOut(): Promise<void> {
    const { vaultId } = this.lock.getSession();
    const { sessionToken, realVaultId } = this.keyring.getEntry(vaultId);
    if (realVaultId === null) {
      await this.keyring.updateEntry(vaultId, () => ({
        sessionToken: null,
        ...(sessionToken !== null && { hasLostSession: false }),
      }));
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

  /** Returns null if the credentials are refused and the server may have no account for `entry`. */
  private async restoreAccount(
    entry: VaultEntry,
    credentials: ServerCredentials,
    sessionToken: string,
  ): Promise<(RestorationResponse & { acceptedCredentials: ServerCredentials }) | null> {
    // A replaced phone's retired credentials would only use up the new phone's restore attempts.
    const earlierCredentials = entry.isReplaced ? entry.previousCredentials : listEarlierCredentials(entry);
    try {
      return await tryCredentials([credentials, ...earlierCredentials], async (candidate) => ({
        ...(await this.environment.server.restoreAccount(sessionToken, candidate)),
        acceptedCredentials: candidate,
      }));
    } catch (error) {
      // A lost response leaves `isRegistered` false, so only a refusal shows that no account has the key.
      const mayLackAccount = !entry.isRegistered || entry.hasLostSession;
      if (mayLackAccount && isVaultError(error, 'credentials_refused')) return null;
      throw error;
    }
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
