import { base64 } from '@scure/base';

import { exportAccount } from '../../api/generated';
import type { ZipEntry } from '../../documents/zip';
import { logError } from '../../runtime/log-error';
import type { Runtime } from '../../runtime/runtime';
import { getVault } from '../../vault/get-vault';
import { convertMuLawToWav } from '../../vault/panic/wav';
import { isAccountVaultOpen } from '../preferences';
import { EMERGENCY_PROFILE_RECORD, EMPTY_EMERGENCY_PROFILE } from '../records';
import type { PhoneData } from './phone-data';

const EXPORT_TIMEOUT_MS = 60_000;
const AUDIO_FIELD_NAME = 'audioMuLaw8kHzBase64';

export interface ServerData {
  sections: Record<string, unknown>;
  /** Alert audio as WAV files. In `sections`, each one's path replaces its base64 text. */
  audioEntries: ZipEntry[];
}

function extractAudio(sections: object): ServerData {
  const audioEntries: ZipEntry[] = [];
  const json = JSON.stringify(sections, (_key, value: unknown) => {
    if (typeof value !== 'object' || value === null || !(AUDIO_FIELD_NAME in value)) return value;
    const { [AUDIO_FIELD_NAME]: audio, ...alert } = value;
    if (typeof audio !== 'string') return alert;
    const path = `alert-audio/${audioEntries.length + 1}.wav`;
    audioEntries.push({ path, chunks: [convertMuLawToWav(base64.decode(audio))] });
    return { ...alert, audioFile: path };
  });
  return { sections: JSON.parse(json) as ServerData['sections'], audioEntries };
}

/** Describes an account that has never raised an alert, from what the decoy already shows. */
function buildDecoySections(runtime: Runtime, { settings, contacts }: PhoneData): object {
  const { phone, language, displayName, isLocationSecret } = settings;
  const [record] = getVault(runtime).records.getList(EMERGENCY_PROFILE_RECORD).records;
  const emergencyProfile = record?.profile ?? EMPTY_EMERGENCY_PROFILE;
  return {
    account: { phone, language, displayName },
    contacts,
    sessions: [{ phone, state: 'active' }],
    alerts: { preferences: { isLocationSecret, emergencyProfile }, checkIns: [], alerts: [] },
    reports: [],
    sms: [],
    vault: { encryptedFiles: [], encryptedRecords: [] },
  };
}

/** Returns null if the server's part is unavailable. Only the current account's vault may request it. */
export async function collectServerData(
  runtime: Runtime,
  phoneData: PhoneData,
  signal: AbortSignal,
): Promise<ServerData | null> {
  const vault = getVault(runtime);
  if (!runtime.adapters.platform.network.getState().isOnline) return null;
  if (vault.isDecoyOpen()) return extractAudio(buildDecoySections(runtime, phoneData));
  if (!isAccountVaultOpen(vault)) return null;
  try {
    const { data } = await exportAccount({ timeout: EXPORT_TIMEOUT_MS, signal });
    return extractAudio(data.sections);
  } catch (error) {
    logError('exportAccount', error);
    return null;
  }
}
