import { parsePhoneNumberFromString } from 'libphonenumber-js/max';

const NATIONAL_NUMBER_LENGTH = 9;

type PhoneNumberProblem = 'invalid' | 'notMobile';

type ParsedMobileNumber =
  { phone: string; problem?: undefined } | { phone?: undefined; problem: PhoneNumberProblem };

/** Parses a number as people type it into E.164, or says why it cannot receive an SMS. */
export function parseMobileNumber(input: string): ParsedMobileNumber {
  const number = parsePhoneNumberFromString(input, 'ZA');
  if (!number?.isValid()) return { problem: 'invalid' };
  // libphonenumber accepts South African mobile numbers with fewer digits, which hides a typo.
  if (number.country === 'ZA' && number.nationalNumber.length !== NATIONAL_NUMBER_LENGTH)
    return { problem: 'invalid' };
  if (!number.getType()?.endsWith('MOBILE')) return { problem: 'notMobile' };
  return { phone: number.number };
}

export function formatPhoneNumber(phone: string): string {
  const number = parsePhoneNumberFromString(phone, 'ZA');
  if (!number) return phone;
  return number.country === 'ZA' ? number.formatNational() : number.formatInternational();
}
