import * as fc from 'fast-check';

import {
  generateRecoveryCode,
  isConfirmationCorrect,
  parseRecoveryCode,
} from '../../src/vault/keys/recovery-code';
import { createNodeCrypto } from '../fakes/vault';

const PARAMETERS = { seed: 3 };
const LOOK_ALIKES: Record<string, string> = { '0': 'O', '1': 'I' };
const recoveryCode = fc
  .uint8Array({ minLength: 15, maxLength: 15 })
  .map((bytes) => generateRecoveryCode({ ...createNodeCrypto(), getRandomBytes: () => bytes }));
const keystroke = fc.record({
  isLowerCase: fc.boolean(),
  isLookAlike: fc.boolean(),
  separator: fc.constantFrom('', ' ', '-', '\n', '\r\n', '\t', '\u00a0', '–'),
});

it('accepts a code with other case, spaces, line breaks, or O for 0', () => {
  fc.assert(
    fc.property(recoveryCode, fc.array(keystroke, { minLength: 20, maxLength: 20 }), (code, keystrokes) => {
      const input = keystrokes.map(({ isLowerCase, isLookAlike, separator }, index) => {
        const character = (isLookAlike && LOOK_ALIKES[code[index]!]) || code[index]!;
        return separator + (isLowerCase ? character.toLowerCase() : character);
      });
      expect(parseRecoveryCode(input.join(''))).toBe(code);
    }),
    PARAMETERS,
  );
});

it('refuses a code with a missing or an extra character', () => {
  fc.assert(
    fc.property(recoveryCode, (code) => {
      expect([parseRecoveryCode(code.slice(1)), parseRecoveryCode(`${code}A`)]).toEqual([null, null]);
    }),
    PARAMETERS,
  );
});

it('returns null or a canonical code for any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 40 }), (input) => {
      expect(parseRecoveryCode(input) ?? '').toMatch(/^([0-9A-Z]{20})?$/);
    }),
    PARAMETERS,
  );
});

it.each([
  ['mnpq rs10', true],
  ['ABCD EFGH JK23 MNPQ RSLO', true],
  ['RS10', false],
  ['', false],
])('treats the confirmation %j as %s', (input, expected) => {
  expect(isConfirmationCorrect('ABCDEFGHJK23MNPQRS10', input)).toBe(expected);
});
