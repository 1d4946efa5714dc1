import type { RestorationResponse } from '../../api/generated';
import type { Receipt, SignedText } from '../evidence/types';
import type { ServerCredentials } from '../keys/key-derivation';
import type { UploadFileJob } from '../storage/jobs';

export interface KeyUpdate {
  recoveryId: string;
  wrappedKey: string;
  pinHash: string;
  currentPinProof: string | null;
}

export interface RecordCiphertext {
  id: string;
  ciphertext: Uint8Array;
}

export interface ServerRecord extends RecordCiphertext {
  isDeleted: boolean;
}

interface UploadState {
  receivedBytes: number;
  isComplete: boolean;
  isDeleted: boolean;
}

interface FilePart {
  job: UploadFileJob;
  offset: number;
  uri: string;
  onProgress(sentFraction: number): void;
}

export interface AlertHandover {
  alertId: string;
  startedAt: string;
  hasAudio: boolean;
  timeline: SignedText;
}

export interface StorageUsage {
  usedBytes: number;
  quotaBytes: number;
  /** Without deleted records. */
  recordCount: number;
}

/**
 * The routes that the vault uses. Each call names its session, because an earlier vault on this
 * phone belongs to an earlier account.
 *
 * A refusal that the engine acts on rejects with a `VaultError`: `backup_disconnected` for a
 * revoked session, `phone_replaced`, `credentials_refused`, `quota_exceeded` or `file_unavailable`.
 */
export interface VaultServer {
  putKey(token: string, update: KeyUpdate): Promise<void>;
  restoreAccount(token: string, credentials: ServerCredentials): Promise<RestorationResponse>;
  signOut(token: string): Promise<void>;
  deleteAccount(token: string, pinProof: string): Promise<void>;
  getUsage(token: string): Promise<StorageUsage>;
  putRecords(token: string, records: RecordCiphertext[]): Promise<void>;
  deleteRecord(token: string, id: string): Promise<void>;
  /** Returns the next page in id order, or an empty list at the end. */
  listRecords(token: string, afterId: string | null): Promise<ServerRecord[]>;
  createReceipt(token: string, commitment: string): Promise<Receipt>;
  getUploadState(token: string, file: Pick<UploadFileJob, 'id' | 'sizeBytes'>): Promise<UploadState>;
  uploadFilePart(token: string, part: FilePart): Promise<UploadState>;
  downloadFileRange(token: string, id: string, offset: number, length: number): Promise<Uint8Array>;
  deleteFile(token: string, id: string): Promise<void>;
  undeleteFile(token: string, id: string): Promise<void>;
  listAlertHandovers(token: string): Promise<AlertHandover[]>;
  downloadAlertAudio(token: string, alertId: string): Promise<Uint8Array>;
  confirmAlertHandover(token: string, alertId: string): Promise<void>;
}
