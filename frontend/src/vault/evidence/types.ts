import { defineRecordKind } from '../records/record-kind';

export const MAX_EVIDENCE_SIZE_BYTES = 200 * 1024 * 1024;

/** A `text` item is a written entry. It is stored as a UTF-8 file, so it has a hash and a receipt. */
export type EvidenceType = 'photo' | 'video' | 'audio' | 'document' | 'text';

/** `imported` means that `capturedAt` is the time of the import, not of the original. */
export type EvidenceOrigin = 'captured' | 'imported' | 'written';

export interface EditableEvidenceFields {
  title: string;
  note: string;
  incidentAt: string | null;
  caseId: string | null;
}

/** Timestamps are ISO 8601 in UTC. A panic item has an empty title and its alert's id. */
export interface EvidenceDetails extends EditableEvidenceFields {
  type: EvidenceType;
  source: 'manual' | 'panic';
  origin: EvidenceOrigin;
  fileName: string;
  mimeType: string;
  capturedAt: string;
  createdAt: string;
}

export interface EvidenceFile {
  /** Hash and size of the plaintext. */
  sha256: string;
  sizeBytes: number;
  /** Hexadecimal. The receipt covers SHA-256(salt bytes || sha256 bytes). */
  commitmentSalt: string;
}

/** `signature` is the base64 Ed25519 signature of the UTF-8 bytes of `text`. */
export interface SignedText {
  text: string;
  signature: string;
  publicKeyPem: string;
}

export interface Receipt extends SignedText {
  commitment: string;
  receivedAt: string;
}

export interface EvidenceEvent {
  type: 'added' | 'backed-up' | 'note-edited' | 'details-edited' | 'exported';
  at: string;
}

export interface EvidenceRecord extends EvidenceDetails, EvidenceFile {
  id: string;
  history: EvidenceEvent[];
  alertTimeline: SignedText | null;
}

/** Kept apart from the evidence record, which the backup cannot read while the vault is locked. */
export interface EvidenceBackupRecord {
  id: string;
  evidenceId: string;
  receipt: Receipt | null;
  backedUpAt: string | null;
}

export interface EvidenceItem extends EvidenceRecord {
  receipt: Receipt | null;
  backedUpAt: string | null;
}

export interface SaveEvidenceRequest
  extends
    Partial<EditableEvidenceFields>,
    Pick<EvidenceDetails, 'type' | 'origin' | 'fileName' | 'mimeType'> {
  content: { uri: string } | { text: string };
  /** Defaults to now. */
  capturedAt?: string;
  /** The vault in which the work began, if it may have locked since. */
  vaultId?: string;
}

export type ProgressListener = (progress: number) => void;

export const EVIDENCE_RECORD = defineRecordKind<EvidenceRecord>('evidence');
export const EVIDENCE_BACKUP_RECORD = defineRecordKind<EvidenceBackupRecord>('evidence-backup');
