import type { EvidenceDetails, EvidenceFile, Receipt } from '../evidence/types';

export interface UploadFileJob {
  type: 'upload-file';
  id: string;
  /** Size, hash and nonce prefix of the ciphertext. */
  sizeBytes: number;
  sha256: string;
  encIv: string;
  commitment: string;
  receipt: Receipt | null;
  /** Panic evidence ignores the Wi-Fi-only preference and waits behind no other file. */
  isUrgent: boolean;
}

export interface EncryptedFile {
  file: EvidenceFile;
  upload: UploadFileJob;
}

/** The journal of a save. It lets the next start finish the save without the PIN. */
export interface SaveEvidenceJob {
  type: 'save-evidence';
  id: string;
  details: EvidenceDetails;
  /** Relative to the cache directory, whose location changes when iOS updates the app. */
  cachedSourcePath: string | null;
  /** Set once the ciphertext is complete on disk. */
  encrypted: EncryptedFile | null;
}

export type Job =
  | UploadFileJob
  | SaveEvidenceJob
  | { type: 'put-record' | 'delete-record' | 'delete-file' | 'undelete-file' | 'confirm-alert'; id: string };

/** A job replaces the earlier job that has the same subject and id. */
export type JobSubject = 'record' | 'file' | 'save' | 'alert';

export const JOB_SUBJECTS: Record<Job['type'], JobSubject> = {
  'put-record': 'record',
  'delete-record': 'record',
  'upload-file': 'file',
  'delete-file': 'file',
  'undelete-file': 'file',
  'save-evidence': 'save',
  'confirm-alert': 'alert',
};
