import type { TFunction } from 'i18next';
import { boolean, object, string, type ObjectSchema } from 'yup';

import type { EmergencyProfile } from './records';

const MAX_CHILD_COUNT = 30;
const MAX_LANDMARKS_LENGTH = 500;

export interface EmergencyProfileForm extends Omit<EmergencyProfile, 'childCount'> {
  /** Empty if the question is skipped. */
  childCount: string;
}

export function createEmergencyProfileSchema(t: TFunction<'settings'>): ObjectSchema<EmergencyProfileForm> {
  const answer = boolean().nullable().defined();
  return object({
    isSafeToCall: answer,
    hasFirearm: answer,
    isAbuserPoliceOfficer: answer,
    childCount: string()
      .trim()
      .defined()
      .test(
        'range',
        t('profile.childCountInvalid', { limit: MAX_CHILD_COUNT }),
        (text) => /^\d*$/.test(text) && Number(text) <= MAX_CHILD_COUNT,
      ),
    landmarks: string()
      .trim()
      .defined()
      .max(MAX_LANDMARKS_LENGTH, t('profile.landmarksTooLong', { limit: MAX_LANDMARKS_LENGTH })),
  });
}

export function convertToForm(profile: EmergencyProfile): EmergencyProfileForm {
  return { ...profile, childCount: String(profile.childCount ?? '') };
}

export function convertToProfile(form: EmergencyProfileForm): EmergencyProfile {
  return { ...form, childCount: form.childCount === '' ? null : Number(form.childCount) };
}
