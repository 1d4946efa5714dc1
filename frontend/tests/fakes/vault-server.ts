import { hex } from '@scure/base';
import { createHash } from 'node:crypto';

import { concatBytes } from '../../src/crypto/bytes';
import type {
  AlertHandover,
  KeyUpdate,
  ServerRecord,
  VaultServer,
} from '../../src/vault/backup/vault-server';
import { VaultError } from '../../src/vault/errors';
import type { FakeFiles } from './vault';

interface StoredFile {
  bytes: Uint8Array;
  isComplete: boolean;
  isDeleted: boolean;
}

class FakeAccount {
  key: KeyUpdate | null = null;
  isDeleted = false;
  readonly records = new Map<string, ServerRecord>();
  readonly files = new Map<string, StoredFile>();
  readonly handovers = new Map<string, AlertHandover & { audio: Uint8Array }>();
}

export function computeSha256(bytes: Uint8Array) {
  return createHash('sha256').update(bytes).digest('hex');
}

const isProofCorrect = ({ key }: FakeAccount, proof: string | null) =>
  proof !== null && key?.pinHash === computeSha256(hex.decode(proof));

/** The backup routes in memory. The Playwright tests cover the same calls against the real server. */
export class FakeVaultServer {
  readonly calls: string[] = [];
  readonly uploadedParts: { id: string; offset: number }[] = [];
  quotaBytes = 2 * 1024 ** 3;
  /** Hooks around an uploaded part. They may throw or never resolve. */
  beforePart = async (_id: string, _offset: number) => {};
  afterPart = async (_id: string, _offset: number) => {};
  afterKeyUpdate = () => {};
  afterListing = async () => {};
  private readonly sessions = new Map<
    string,
    { account: FakeAccount; state: 'active' | 'replaced' | 'revoked' }
  >();

  signIn(account = new FakeAccount()) {
    const token = `token-${this.sessions.size}`;
    this.sessions.set(token, { account, state: 'active' });
    return token;
  }

  getAccount(token: string) {
    return this.sessions.get(token)!.account;
  }

  /** The server's own restore drops each session that is newer than its backup. */
  dropSession(token: string) {
    this.sessions.get(token)!.state = 'revoked';
  }

  private findAccount(recoveryId: string) {
    return [...this.sessions.values()].find(({ account }) => account.key?.recoveryId === recoveryId)?.account;
  }

  /** Returns the client of the phone that owns `files`. */
  connect(files: FakeFiles): VaultServer {
    const authenticate = (token: string, call: string) => {
      this.calls.push(call);
      const { account, state } = this.sessions.get(token)!;
      if (state === 'replaced') throw new VaultError('phone_replaced', call);
      if (state === 'revoked') throw new VaultError('backup_disconnected', call);
      return account;
    };
    const setSessionStates = (account: FakeAccount, state: 'replaced' | 'revoked') =>
      this.sessions.forEach((session) => session.account === account && (session.state = state));
    const getUploadState = (file?: StoredFile) => ({
      receivedBytes: file?.bytes.length ?? 0,
      isComplete: file?.isComplete ?? false,
      isDeleted: file?.isDeleted ?? false,
    });
    const getUsedBytes = (account: FakeAccount) =>
      [...account.files.values()].reduce(
        (total, file) => total + (file.isDeleted ? 0 : file.bytes.length),
        0,
      );
    const setDeleted = (item: { isDeleted: boolean } | undefined, isDeleted: boolean) => {
      if (item) item.isDeleted = isDeleted;
    };

    return {
      putKey: async (token, update) => {
        const account = authenticate(token, 'putKey');
        const isChange = account.key !== null && account.key.wrappedKey !== update.wrappedKey;
        const isIdInUse = (this.findAccount(update.recoveryId) ?? account) !== account;
        if (isIdInUse || (isChange && !isProofCorrect(account, update.currentPinProof)))
          throw new VaultError('credentials_refused', 'putKey');
        account.key = update;
        this.afterKeyUpdate();
      },
      restoreAccount: async (token, { recoveryId, pinProof }) => {
        authenticate(token, 'restoreAccount');
        const account = this.findAccount(recoveryId);
        if (!account || !isProofCorrect(account, pinProof))
          throw new VaultError('credentials_refused', 'restoreAccount');
        setSessionStates(account, 'replaced');
        const wasDeleted = account.isDeleted;
        account.isDeleted = false;
        return {
          token: this.signIn(account),
          wrappedKey: account.key!.wrappedKey,
          displayName: 'Thandi',
          language: 'en',
          contacts: [],
          wasDeleted,
        };
      },
      signOut: async (token) => setSessionStates(authenticate(token, 'signOut'), 'revoked'),
      deleteAccount: async (token, pinProof) => {
        const account = authenticate(token, 'deleteAccount');
        if (!isProofCorrect(account, pinProof)) throw new VaultError('credentials_refused', 'deleteAccount');
        account.isDeleted = true;
        setSessionStates(account, 'revoked');
      },
      getUsage: async (token) => {
        const account = authenticate(token, 'getUsage');
        const recordCount = [...account.records.values()].filter(({ isDeleted }) => !isDeleted).length;
        return { usedBytes: getUsedBytes(account), quotaBytes: this.quotaBytes, recordCount };
      },
      putRecords: async (token, records) => {
        const account = authenticate(token, 'putRecords');
        records.forEach((record) => account.records.set(record.id, { ...record, isDeleted: false }));
      },
      deleteRecord: async (token, id) =>
        setDeleted(authenticate(token, 'deleteRecord').records.get(id), true),
      listRecords: async (token, afterId) => {
        const page = [...authenticate(token, 'listRecords').records.values()]
          .filter(({ id }) => id > (afterId ?? ''))
          .sort((first, second) => (first.id < second.id ? -1 : 1))
          .slice(0, 2);
        await this.afterListing();
        return page;
      },
      createReceipt: async (token, commitment) => {
        authenticate(token, 'createReceipt');
        return {
          commitment,
          receivedAt: new Date().toISOString(),
          text: commitment,
          signature: 'signature',
          publicKeyPem: 'key',
        };
      },
      getUploadState: async (token, { id, sizeBytes }) => {
        const account = authenticate(token, 'getUploadState');
        if (!account.files.has(id) && getUsedBytes(account) + sizeBytes > this.quotaBytes)
          throw new VaultError('quota_exceeded', id);
        return getUploadState(account.files.get(id));
      },
      uploadFilePart: async (token, { job, offset, uri }) => {
        const account = authenticate(token, 'uploadFilePart');
        const part = files.getContents(uri);
        this.uploadedParts.push({ id: job.id, offset });
        await this.beforePart(job.id, offset);
        const previousBytes = account.files.get(job.id)?.bytes ?? new Uint8Array();
        if (offset !== previousBytes.length)
          throw new Error(`offset=${offset} is not ${previousBytes.length}`);
        const bytes = concatBytes([previousBytes, part]);
        account.files.set(job.id, {
          bytes,
          isComplete: computeSha256(bytes) === job.sha256,
          isDeleted: false,
        });
        await this.afterPart(job.id, offset);
        return getUploadState(account.files.get(job.id));
      },
      downloadFileRange: async (token, id, offset, length) => {
        const file = authenticate(token, 'downloadFileRange').files.get(id);
        if (!file?.isComplete || file.isDeleted) throw new VaultError('file_unavailable', id);
        return file.bytes.slice(offset, offset + length);
      },
      deleteFile: async (token, id) => setDeleted(authenticate(token, 'deleteFile').files.get(id), true),
      undeleteFile: async (token, id) => setDeleted(authenticate(token, 'undeleteFile').files.get(id), false),
      listAlertHandovers: async (token) => [...authenticate(token, 'listAlertHandovers').handovers.values()],
      downloadAlertAudio: async (token, alertId) =>
        authenticate(token, 'downloadAlertAudio').handovers.get(alertId)!.audio,
      confirmAlertHandover: async (token, alertId) =>
        void authenticate(token, 'confirmAlertHandover').handovers.delete(alertId),
    };
  }
}
