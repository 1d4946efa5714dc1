import { createByteSource } from '../../crypto/envelope';
import { getCurrentTimestamp, type VaultEnvironment } from '../environment';
import { writeEvidence } from '../evidence/evidence-writer';
import type { EvidenceDetails } from '../evidence/types';
import type { VaultStorage } from '../storage/vault-storage';

const FILE_DETAILS = {
  audio: { type: 'audio', fileName: 'alert-recording.wav', mimeType: 'audio/wav' },
  timeline: { type: 'document', fileName: 'alert-timeline.json', mimeType: 'application/json' },
} as const;

interface PanicFile {
  alertId: string;
  startedAt: string;
  /** An alert with no audio is kept as its timeline. */
  content: keyof typeof FILE_DETAILS;
  bytes: Uint8Array;
}

/** The item's id is the alert's id, which makes it the only item of that alert. */
export async function writePanicEvidence(
  environment: VaultEnvironment,
  storage: VaultStorage,
  { alertId, startedAt, content, bytes }: PanicFile,
): Promise<void> {
  const pendingSave = storage.queue.findJob('save', alertId);
  if (storage.hasRecord(alertId) || (pendingSave?.type === 'save-evidence' && pendingSave.encrypted)) return;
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
  await writeEvidence(environment, storage, { id: alertId, details, source: createByteSource(bytes) });
}
