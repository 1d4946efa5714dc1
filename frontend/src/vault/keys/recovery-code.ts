import { base32crockford } from '@scure/base';

import type { CryptoAdapter } from '../../adapters/vault';

const CODE_LENGTH = 20;
const GROUP_LENGTH = 4;
const CONFIRMATION_LENGTH = 8;
const CODE_PATTERN = /^[0-9A-HJKMNP-TV-Z]{20}$/;

/** Returns 100 random bits as 20 Crockford base32 characters. */
export function generateRecoveryCode(crypto: CryptoAdapter): string {
  return base32crockford.encode(crypto.getRandomBytes(15)).slice(0, CODE_LENGTH);
}

/** Drops whitespace and punctuation, and maps case and look-alike letters as Crockford specifies. */
function normalizeCodeInput(input: string): string {
  return input
    .toUpperCase()
    .replace(/[\s\u200B-\u2015\u2212.,_-]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

/** Returns the canonical code, or null if `input` cannot be one. */
export function parseRecoveryCode(input: string): string | null {
  const code = normalizeCodeInput(input);
  return CODE_PATTERN.test(code) ? code : null;
}

export function splitRecoveryCode(code: string): string[] {
  return Array.from({ length: CODE_LENGTH / GROUP_LENGTH }, (_, index) =>
    code.slice(index * GROUP_LENGTH, (index + 1) * GROUP_LENGTH),
  );
}

/** Accepts the last 8 characters of `code`, or all of it. */
export function isConfirmationCorrect(code: string, input: string): boolean {
  return [code, code.slice(-CONFIRMATION_LENGTH)].includes(normalizeCodeInput(input));
}
