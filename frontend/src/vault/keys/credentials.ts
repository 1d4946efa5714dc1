import type { VaultEnvironment } from '../environment';
import { VaultError } from '../errors';
import type { VaultLock } from '../lock/vault-lock';
import type { StorageRegistry } from '../storage/storage-registry';
import { computePinHash, derivePinSecrets, wrapPrivateKey, type ServerCredentials } from './key-derivation';
import type { DuressSettings, Keyring, VaultEntry } from './keyring';
import { generateRecoveryCode } from './recovery-code';
import { generateEntry, unwrapEntry } from './vault-entry';

/** Keeps an entry under the 2 KB limit of secure storage. */
const MAX_PREVIOUS_CREDENTIAL_COUNT = 4;

/** The oldest is the last that the server confirmed; a lost response can make a later one current. */
function appendCredentials(
  previous: ServerCredentials[],
  credentials: ServerCredentials,
): ServerCredentials[] {
  return [...previous.slice(0, MAX_PREVIOUS_CREDENTIAL_COUNT - 1), credentials];
}

/** Changes the PIN, recovery code and duress PIN of the open vault, which may be the decoy. */
export class Credentials {
  constructor(
    private readonly environment: VaultEnvironment,
    private readonly keyring: Keyring,
    private readonly storages: StorageRegistry,
    private readonly lock: VaultLock,
  ) {}

  getRecoveryCode(): string {
    return this.getOpenEntry().recoveryCode;
  }

  async confirmRecoveryCode(): Promise<void> {
    await this.keyring.updateEntry(this.getOpenEntry().id, () => ({ isRecoveryCodeConfirmed: true }));
  }

  async changePin(newPin: string): Promise<void> {
    const entry = this.getOpenEntry();
    const decoy = this.keyring.findDecoyEntry(entry.id);
    if (decoy && (await unwrapEntry(this.environment.crypto, decoy, newPin))) {
      throw new VaultError('pin_in_use', 'newPin equals the duress PIN');
    }
    await this.lock.countPinChoice(entry.id);
    await this.rewrapKey(entry, newPin, entry.recoveryCode);
  }

  /** `pin` is the PIN that opened the vault; the new code changes its salt. */
  async replaceRecoveryCode(pin: string): Promise<void> {
    const { crypto } = this.environment;
    const entry = this.getOpenEntry();
    if (!(await unwrapEntry(crypto, entry, pin))) {
      throw new VaultError('vault_locked', 'pin is not the PIN of the open vault');
    }
    await this.rewrapKey(entry, pin, generateRecoveryCode(crypto));
  }

  /** Replaces any earlier duress PIN, with its decoy's contents. A decoy gets a working decoy of its own. */
  async setDuressPin(pin: string, duressSettings: DuressSettings): Promise<void> {
    const { crypto } = this.environment;
    const entry = this.getOpenEntry();
    if (await unwrapEntry(crypto, entry, pin)) {
      throw new VaultError('pin_in_use', 'pin equals the PIN of the open vault');
    }
    const { entry: decoy } = await generateEntry(crypto, pin);
    await this.lock.countPinChoice(entry.id);
    await this.storages.removeDecoy(entry.id);
    await this.keyring.putEntry({ ...decoy, realVaultId: entry.id, isRecoveryCodeConfirmed: true });
    await this.keyring.updateEntry(entry.id, () => ({ duressSettings }));
  }

  async removeDuressPin(): Promise<void> {
    const { id } = this.getOpenEntry();
    // `duressSettings` is cleared last, so that Settings still offers the removal after a failure.
    await this.storages.removeDecoy(id);
    await this.keyring.updateEntry(id, () => ({ duressSettings: null }));
  }

  private getOpenEntry(): VaultEntry {
    return this.keyring.getEntry(this.lock.getSession().vaultId);
  }

  private async rewrapKey(entry: VaultEntry, pin: string, recoveryCode: string): Promise<void> {
    const { crypto } = this.environment;
    const session = this.lock.getSession(entry.id);
    const secrets = await derivePinSecrets(crypto, pin, recoveryCode);
    // Locking zeroes the private key, so it is read only after the session is checked again.
    const wrappedKey = wrapPrivateKey(crypto, secrets, this.lock.getSession(entry.id).privateKey);
    await this.keyring.updateEntry(entry.id, (current) => ({
      wrappedKey,
      recoveryCode,
      isRecoveryCodeConfirmed: current.isRecoveryCodeConfirmed && recoveryCode === current.recoveryCode,
      ...(current.realVaultId === null && {
        pendingPinHash: computePinHash(crypto, secrets.credentials),
        previousCredentials: appendCredentials(current.previousCredentials, session.credentials),
      }),
    }));
    session.credentials = secrets.credentials;
  }
}
