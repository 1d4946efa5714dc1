import { encodeUtf8 } from '../../crypto/bytes';
import type { VaultEnvironment } from '../environment';
import type { EvidenceStore } from '../evidence/evidence-store';
import type { VaultStorage } from '../storage/vault-storage';
import { writePanicEvidence } from './panic-evidence';
import type { PanicRecordings } from './panic-recordings';
import { convertMuLawToWav } from './wav';

interface AlertImport {
  environment: VaultEnvironment;
  evidence: EvidenceStore;
  panicRecordings: PanicRecordings;
  storage: VaultStorage;
  sessionToken: string;
}

/** Adds each ended alert's signed timeline, and any audio that reached only the server. */
export async function importAlerts({
  environment,
  evidence,
  panicRecordings,
  storage,
  sessionToken,
}: AlertImport): Promise<void> {
  const { server } = environment;
  for (const { alertId, startedAt, hasAudio, timeline } of await server.listAlertHandovers(sessionToken)) {
    if (storage.queue.findJob('alert', alertId) || panicRecordings.isRecording(alertId)) continue;
    if (!storage.hasRecord(alertId)) {
      const bytes = hasAudio
        ? convertMuLawToWav(await server.downloadAlertAudio(sessionToken, alertId))
        : encodeUtf8(timeline.text);
      await writePanicEvidence(environment, storage, {
        alertId,
        startedAt,
        content: hasAudio ? 'audio' : 'timeline',
        bytes,
      });
    }
    await evidence.attachAlertTimeline(alertId, timeline);
    await storage.queue.putJob({ type: 'confirm-alert', id: alertId });
  }
}
