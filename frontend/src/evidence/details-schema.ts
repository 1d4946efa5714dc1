import type { TFunction } from 'i18next';
import { object, string, type ObjectSchema, type StringSchema } from 'yup';

import type { Clock } from '../adapters/platform';
import type { EditableEvidenceFields } from '../vault/evidence/types';

const MAX_TITLE_LENGTH = 120;
const MAX_NOTE_LENGTH = 5000;
const MAX_ENTRY_LENGTH = 50_000;

export interface DetailsValues extends EditableEvidenceFields {
  /** The content of a written entry. Empty in every other form. */
  text: string;
}

export function createDetailsSchema(
  t: TFunction<'evidence'>,
  clock: Clock,
  isEntry: boolean,
): ObjectSchema<DetailsValues> {
  const limitText = (maxLength: number): StringSchema<string> =>
    string().trim().defined().max(maxLength, t('form.tooLong', { maxLength }));
  return object({
    text: limitText(MAX_ENTRY_LENGTH).min(isEntry ? 1 : 0, t('form.entryRequired')),
    title: limitText(MAX_TITLE_LENGTH),
    note: limitText(MAX_NOTE_LENGTH),
    incidentAt: string()
      .nullable()
      .defined()
      .test(
        'not-future',
        t('form.futureDate'),
        (value) => value === null || Date.parse(value) <= clock.getWallTimeMs(),
      ),
    caseId: string().nullable().defined(),
  });
}
