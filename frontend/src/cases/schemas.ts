import type { TFunction } from 'i18next';
import { number, object, string, type ObjectSchema, type StringSchema } from 'yup';

import type { Clock } from '../adapters/platform';
import { CASE_STATUSES, type Case, type CaseDate, type Interaction } from './records';

const MAX_NAME_LENGTH = 120;
const MAX_SUMMARY_LENGTH = 10_000;

function createTextSchema(t: TFunction<'cases'>, maxLength = MAX_NAME_LENGTH): StringSchema<string> {
  return string().trim().defined().max(maxLength, t('form.tooLong', { maxLength }));
}

export function createCaseSchema(t: TFunction<'cases'>): ObjectSchema<Case> {
  return object({
    id: string().required(),
    title: createTextSchema(t).required(t('form.titleRequired')),
    reference: createTextSchema(t),
    venue: createTextSchema(t),
    status: string().oneOf(CASE_STATUSES).required(),
    createdAt: string().required(),
  });
}

export function createCaseDateSchema(t: TFunction<'cases'>): ObjectSchema<CaseDate> {
  return object({
    id: string().required(),
    caseId: string().required(),
    label: createTextSchema(t).required(t('date.labelRequired')),
    date: string().required(),
    remindDaysBefore: number().integer().min(0).nullable().defined(),
  });
}

export function createInteractionSchema(t: TFunction<'cases'>, clock: Clock): ObjectSchema<Interaction> {
  return object({
    id: string().required(),
    caseId: string().required(),
    at: string()
      .required()
      .test('not-future', t('interaction.futureDate'), (value) => Date.parse(value) <= clock.getWallTimeMs()),
    withRole: createTextSchema(t).required(t('interaction.roleRequired')),
    summary: createTextSchema(t, MAX_SUMMARY_LENGTH).required(t('interaction.summaryRequired')),
  });
}
