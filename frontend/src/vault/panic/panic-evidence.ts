import { v5 as createUuidV5 } from 'uuid';

import { createByteSource } from '../../crypto/envelope';
import { getCurrentTimestamp, type VaultEnvironment } from '../environment';
import { writeEvidence } from '../evidence/evidence-writer';
import type { EvidenceDetails } from '../evidence/types';
import type { VaultStorage } from '../storage/vault-storage';

const SERVER_COPY_NAMESPACE = '0d9b6a52-3f47-4c1e-8e6b-7a2c5f90d143';

const FILE_DETAILS = {
  audio: { type: 'audio', fileName: 'alert-recording.wav', mimeType: 'audio/wav' },
  timeline: { type: 'document', fileName: 'alert-timeline.json', mimeType: 'application/json' },
} as const;

/** Identifies the server's copy of a recording whose own file never left an earlier phone. */
export function getServerCopyId(alertId: string): string {
  return createUuidV5(alertId, SERVER_COPY_NAMESPACE);
}

interface PanicFile {
  /** The alert's id or its server copy id, so that a repeated write adds no second item. */
  id: string;
  startedAt: string;
  /** An alert with no audio is kept as its timeline. */
  content: keyof typeof FILE_DETAILS;
  bytes: Uint8Array;
}

export async function writePanicEvidence(
  environment: VaultEnvironment,
  storage: VaultStorage,
  { id, startedAt, content, bytes }: PanicFile,
): Promise<void> {
  const pendingSave = storage.queue.findJob('save', id);
  if (storage.hasRecord(id) || (pendingSave?.type === 'save-evidence' && pendingSave.encrypted)) return;
  const details: EvidenceDetails = {
    ...FILE_DETAILS[content],
    source: 'panic',
    origin: 'captured',
    title: '',
    note: '',
    incidentAt: startedAt,
    caseId: null,
    capturedAt: startedAt,
    createdAt: getCurrentTimestamp(environment),
  };
  await writeEvidence(environment, storage, { id, details, source: createByteSource(bytes) });
}
