import { encodeUtf8 } from '../../crypto/bytes';
import { getEnvelopeSize } from '../../crypto/envelope';
import { logError } from '../../runtime/log-error';
import type { AlertHandover } from '../backup/vault-server';
import type { VaultEnvironment } from '../environment';
import type { EvidenceStore } from '../evidence/evidence-store';
import type { VaultStorage } from '../storage/vault-storage';
import { getServerCopyId, writePanicEvidence } from './panic-evidence';
import type { PanicRecordings } from './panic-recordings';
import { convertMuLawToWav } from './wav';

interface AlertImport {
  environment: VaultEnvironment;
  evidence: EvidenceStore;
  panicRecordings: PanicRecordings;
  storage: VaultStorage;
  sessionToken: string;
}

/** A restore can bring an item's record although the earlier phone never uploaded its file. */
async function isFileLost(
  { environment, evidence, storage, sessionToken }: AlertImport,
  id: string,
): Promise<boolean> {
  if (!storage.hasRecord(id) || (await evidence.isOnPhone(id))) return false;
  const sizeBytes = getEnvelopeSize((await evidence.getItem(id)).sizeBytes);
  return !(await environment.server.getUploadState(sessionToken, { id, sizeBytes })).isComplete;
}

async function importAlert(
  alertImport: AlertImport,
  { alertId, startedAt, hasAudio, timeline }: AlertHandover,
): Promise<void> {
  const { environment, evidence, storage, sessionToken } = alertImport;
  // The earlier phone may yet upload its own, longer recording, so the server's copy gets another id.
  const id = (await isFileLost(alertImport, alertId)) ? getServerCopyId(alertId) : alertId;
  if (!storage.hasRecord(id)) {
    const bytes = hasAudio
      ? convertMuLawToWav(await environment.server.downloadAlertAudio(sessionToken, alertId))
      : encodeUtf8(timeline.text);
    const content = hasAudio ? 'audio' : 'timeline';
    await writePanicEvidence(environment, storage, { id, startedAt, content, bytes });
  }
  await evidence.attachAlertTimeline(id, timeline);
  await storage.queue.putJob({ type: 'confirm-alert', id: alertId });
}

/** Adds each ended alert's signed timeline, and any audio that reached only the server. */
export async function importAlerts(alertImport: AlertImport): Promise<void> {
  const { environment, panicRecordings, storage, sessionToken } = alertImport;
  for (const handover of await environment.server.listAlertHandovers(sessionToken)) {
    const { alertId } = handover;
    if (storage.queue.findJob('alert', alertId) || panicRecordings.isRecording(alertId)) continue;
    // The server keeps a hand-over that fails, and the next unlock retries it.
    await importAlert(alertImport, handover).catch((error: unknown) => logError('importAlert', error));
  }
}
