import type { TFunction } from 'i18next';
import { boolean, object, string, type ObjectSchema, type StringSchema } from 'yup';

import { parseMobileNumber } from './phone-number';
import type { TrustedContact } from './slice';

const MAX_CONTACT_NAME_LENGTH = 60;

export type ContactValues = Omit<TrustedContact, 'id'>;

/** Accepts a mobile number as people type it, and casts it to E.164. */
export function createMobileNumberSchema(t: TFunction<'contacts'>): StringSchema<string> {
  return string()
    .defined()
    .transform((input: string) => parseMobileNumber(input).phone ?? input)
    .test('mobile-number', (input, context) => {
      const { problem } = parseMobileNumber(input);
      return problem ? context.createError({ message: t(`phoneProblems.${problem}`) }) : true;
    });
}

interface ContactSchemaOptions {
  otherContacts: TrustedContact[];
  ownPhone: string | null;
}

export function createContactSchema(
  t: TFunction<'contacts'>,
  { otherContacts, ownPhone }: ContactSchemaOptions,
): ObjectSchema<ContactValues> {
  return object({
    name: string()
      .trim()
      .required(t('editor.nameRequired'))
      .max(MAX_CONTACT_NAME_LENGTH, t('editor.nameTooLong', { limit: MAX_CONTACT_NAME_LENGTH })),
    phone: createMobileNumberSchema(t)
      .test('not-own-number', t('editor.ownNumber'), (phone) => phone !== ownPhone)
      .test('unique-number', t('editor.duplicate'), (phone) =>
        otherContacts.every((contact) => contact.phone !== phone),
      ),
    notifyOnPanic: boolean().defined(),
  });
}
