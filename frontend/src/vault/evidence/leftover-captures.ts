import { logError } from '../../runtime/log-error';
import type { VaultEnvironment } from '../environment';
import { isVaultError } from '../errors';
import type { EvidenceStore } from './evidence-store';
import type { EvidenceDetails } from './types';

type CaptureDetails = Pick<EvidenceDetails, 'type' | 'fileName' | 'mimeType'>;

/** Only the app's camera and recorder write to these cache directories. */
const CAPTURE_PATH_PATTERN = /^(?:Camera|Audio|ExpoAudio)\/.+\.(\w+)$/;

const DETAILS_BY_EXTENSION: Partial<Record<string, CaptureDetails>> = {
  jpg: { type: 'photo', fileName: 'photo.jpg', mimeType: 'image/jpeg' },
  mp4: { type: 'video', fileName: 'video.mp4', mimeType: 'video/mp4' },
  mov: { type: 'video', fileName: 'video.mov', mimeType: 'video/quicktime' },
  aac: { type: 'audio', fileName: 'recording.aac', mimeType: 'audio/aac' },
};

export interface LeftoverCapture {
  /** Relative to the cache directory. */
  path: string;
  details: CaptureDetails;
}

export function findCaptures(paths: string[]): LeftoverCapture[] {
  return paths.flatMap((path) => {
    const details = DETAILS_BY_EXTENSION[CAPTURE_PATH_PATTERN.exec(path)?.[1] ?? ''];
    return details ? [{ path, details }] : [];
  });
}

/**
 * Saves what an earlier process was recording when it died, or failed to save. A capture has no other
 * copy, so one that fails again, as on a full disk, stays for the next start.
 */
export async function saveLeftoverCaptures(
  { files, clock }: VaultEnvironment,
  evidence: EvidenceStore,
  vaultId: string | undefined,
  captures: LeftoverCapture[],
): Promise<void> {
  for (const { path, details } of captures) {
    const uri = `${files.cacheDirectory}/${path}`;
    try {
      const timeMs = (await files.getModificationTimeMs(uri)) ?? clock.getWallTimeMs();
      const capturedAt = new Date(timeMs).toISOString();
      await evidence.save({ ...details, content: { uri }, origin: 'captured', capturedAt, vaultId });
    } catch (error) {
      logError('saveLeftoverCapture', error);
      const finalCodes = ['file_empty', 'file_too_large', 'vault_missing'] as const;
      if (finalCodes.some((code) => isVaultError(error, code))) await files.remove(uri);
    }
  }
}
