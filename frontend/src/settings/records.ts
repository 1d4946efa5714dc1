import type { EmergencyProfileOutput } from '../api/generated';
import { createUuid } from '../crypto/bytes';
import type { Language } from '../i18n/languages';
import type { Runtime } from '../runtime/runtime';
import { getVault } from '../vault/get-vault';
import { defineRecordKind } from '../vault/records/record-kind';

export type EmergencyProfile = EmergencyProfileOutput;

/** The settings that the app needs while it is locked. */
export interface Preferences {
  language: Language;
  displayName: string;
  isLocationSecret: boolean;
  isDisguised: boolean;
}

export const EMPTY_EMERGENCY_PROFILE: EmergencyProfile = {
  isSafeToCall: null,
  landmarks: '',
  childCount: null,
  hasFirearm: null,
  isAbuserPoliceOfficer: null,
};

/** A vault holds at most one. `version` is a UUID that changes with every save. */
export const EMERGENCY_PROFILE_RECORD = defineRecordKind<{
  id: string;
  version: string;
  profile: EmergencyProfile;
}>('emergency-profile');

/** Exists only in a decoy, so that a change there leaves the real setting alone. */
export const DECOY_PREFERENCES_RECORD = defineRecordKind<{ id: string; isLocationSecret?: boolean }>(
  'preferences',
);

export async function saveEmergencyProfile(runtime: Runtime, profile: EmergencyProfile): Promise<void> {
  const { crypto } = runtime.adapters.vault;
  const { records } = getVault(runtime);
  const [record] = await records.list(EMERGENCY_PROFILE_RECORD);
  await records.save(EMERGENCY_PROFILE_RECORD, {
    id: record?.id ?? createUuid(crypto),
    version: createUuid(crypto),
    profile,
  });
}
