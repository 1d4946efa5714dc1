import type { TFunction } from 'i18next';
import { array, boolean, mixed, object, string, type ObjectSchema, type StringSchema } from 'yup';

import type { OfficialType } from '../api/generated';
import { getDayStartMs } from '../cases/calendar';
import { countCharacters } from '../formatting/count-characters';
import type { EvidenceItem } from '../vault/evidence/types';
import type { ReportFields } from './records';

export const MIN_DESCRIPTION_LENGTH = 20;
export const MAX_ATTACHMENT_COUNT = 5;
export const MAX_ATTACHMENT_SIZE_MB = 50;
const MAX_DESCRIPTION_LENGTH = 5000;
const MAX_NAME_LENGTH = 200;

/** Drops the time of day, which would tell the server when the report was written. */
export function toIncidentTimestamp(date: Date | number | string): string {
  return new Date(getDayStartMs(new Date(date).getTime())).toISOString();
}

interface SchemaContext {
  getCurrentTimeMs: () => number;
  evidenceItems: readonly Pick<EvidenceItem, 'id' | 'sizeBytes'>[];
}

export function createReportSchema(
  t: TFunction<'reports'>,
  { getCurrentTimeMs, evidenceItems }: SchemaContext,
): ObjectSchema<ReportFields> {
  const createTextSchema = (max: number): StringSchema<string> =>
    string()
      .defined()
      .test('max', t('validation.tooLong', { max }), (text) => countCharacters(text) <= max);
  const isTooLarge = (evidenceId: string): boolean =>
    evidenceItems.some(
      ({ id, sizeBytes }) => id === evidenceId && sizeBytes > MAX_ATTACHMENT_SIZE_MB * 2 ** 20,
    );

  return object({
    officialType: mixed<OfficialType>()
      .nullable()
      .defined()
      .test('required', t('validation.officialType'), (officialType) => officialType !== null),
    institution: createTextSchema(MAX_NAME_LENGTH).test(
      'required',
      t('validation.institution'),
      (text) => countCharacters(text) > 0,
    ),
    incidentAt: string()
      .defined()
      .test(
        'past',
        t('errors.incident_in_future'),
        (timestamp) => Date.parse(timestamp) <= getCurrentTimeMs(),
      ),
    place: createTextSchema(MAX_NAME_LENGTH),
    description: createTextSchema(MAX_DESCRIPTION_LENGTH).test(
      'min',
      t('validation.description', { min: MIN_DESCRIPTION_LENGTH }),
      (text) => countCharacters(text) >= MIN_DESCRIPTION_LENGTH,
    ),
    evidenceIds: array(string().defined())
      .defined()
      .max(MAX_ATTACHMENT_COUNT, t('validation.tooManyFiles', { max: MAX_ATTACHMENT_COUNT }))
      .test(
        'size',
        t('validation.fileTooLarge', { max: MAX_ATTACHMENT_SIZE_MB }),
        (ids) => !ids.some(isTooLarge),
      ),
    anonymous: boolean().defined(),
  });
}
