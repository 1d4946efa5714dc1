import type { TFunction } from 'i18next';
import { object, string, type ObjectSchema } from 'yup';

const MAX_DISPLAY_NAME_LENGTH = 30;

export function createDisplayNameSchema(t: TFunction<'onboarding'>): ObjectSchema<{ displayName: string }> {
  return object({
    displayName: string()
      .trim()
      .defined()
      .max(MAX_DISPLAY_NAME_LENGTH, t('name.tooLong', { limit: MAX_DISPLAY_NAME_LENGTH })),
  });
}
