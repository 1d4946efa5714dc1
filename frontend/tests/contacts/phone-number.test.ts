import * as fc from 'fast-check';

import { formatPhoneNumber, parseMobileNumber } from '../../src/contacts/phone-number';

it.each([
  '082 555 0147',
  '27825550147',
  '0027825550147',
  '+27 (0)82 555 0147',
  ' (082) 555-0147 ',
  '\u202A+27 82 555 0147\u202C',
])('parses %j as +27825550147', (input) => {
  expect(parseMobileNumber(input)).toEqual({ phone: '+27825550147' });
});

it.each(['', 'Lerato', '082 555 014', '082 555', '082 555 01478'])('reports %j as invalid', (input) => {
  expect(parseMobileNumber(input)).toEqual({ problem: 'invalid' });
});

it('reports that a landline cannot receive an SMS', () => {
  expect(parseMobileNumber('011 555 0147')).toEqual({ problem: 'notMobile' });
});

it('accepts a foreign mobile number', () => {
  expect(parseMobileNumber('+266 5012 3456')).toEqual({ phone: '+26650123456' });
});

it('parses its own formatting back to the same number', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^\+27(82|83|72|76)[0-9]{7}$/), (phone) => {
      expect(parseMobileNumber(formatPhoneNumber(phone))).toEqual({ phone });
    }),
    { seed: 1 },
  );
});

it('returns either E.164 or a problem for any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (input) => {
      const { phone, problem } = parseMobileNumber(input);
      expect(phone ?? problem).toMatch(/^(\+\d{7,15}|invalid|notMobile)$/);
    }),
    { seed: 1 },
  );
});
