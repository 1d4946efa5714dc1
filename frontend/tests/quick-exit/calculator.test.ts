import * as fc from 'fast-check';

import {
  DIGIT_KEYS,
  formatExpression,
  getTypedDigits,
  hasError,
  INITIAL_CALCULATOR_STATE,
  OPERATOR_KEYS,
  reduceCalculator,
  type CalculatorKey,
} from '../../src/quick-exit/calculator';

const pressKeys = (keys: Iterable<string>) =>
  ([...keys] as CalculatorKey[]).reduce(reduceCalculator, INITIAL_CALCULATOR_STATE);
const anyKeys = fc.array(fc.constantFrom(...DIGIT_KEYS, ...OPERATOR_KEYS, '.', '=', '%', '±', 'AC', '⌫'), {
  size: 'medium',
});
const operand = fc.integer({ min: 1, max: 999 });

it.each([
  ['2+3×4=', '14'],
  ['8÷4÷2=', '1'],
  ['10−4−3=', '3'],
  ['.1+.2=', '0.3'],
  ['1÷3=', '0.333333333333'],
  ['5+×2=', '10'],
  ['5+=', '5'],
  ['2×3=+1=', '7'],
  ['2×3=9', '9'],
  ['5×3±=', '−15'],
  ['200+10%=', '220'],
  ['200×10%=', '20'],
  ['1..5', '1.5'],
  ['007', '7'],
  ['12+⌫⌫', '1'],
  ['1234567890123', '123456789012'],
  ['1÷0=7', '7'],
])('shows %s as %s', (keys, expected) => {
  expect(formatExpression(pressKeys(keys))).toBe(expected);
});

it('reports division by zero as an error', () => {
  expect(hasError(pressKeys('1÷0='))).toBe(true);
});

it('keeps the leading zeros of a typed PIN', () => {
  expect(getTypedDigits(pressKeys('004821'), 6)).toBe('004821');
});

it.each(['48291', '4829137', '1+482913', '482912+1=', '482913=', '4829.1'])(
  'does not take %s for a PIN',
  (keys) => {
    expect(getTypedDigits(pressKeys(keys), 6)).toBeNull();
  },
);

it('evaluates any sum of products exactly', () => {
  const term = fc.record({
    isNegative: fc.boolean(),
    factors: fc.array(operand, { minLength: 1, maxLength: 3 }),
  });
  fc.assert(
    fc.property(fc.array(term, { minLength: 1, maxLength: 6 }), (terms) => {
      const keys = terms
        .map(({ isNegative, factors }) => (isNegative ? '−' : '+') + factors.join('×'))
        .join('');
      const expected = terms.reduce(
        (sum, { isNegative, factors }) =>
          sum + factors.reduce((product, factor) => product * factor, isNegative ? -1 : 1),
        0,
      );
      expect(Number(pressKeys(`${keys}=`).entry)).toBe(expected);
    }),
    { seed: 1 },
  );
});

it('undoes a division with a multiplication', () => {
  fc.assert(
    fc.property(operand, operand, (dividend, divisor) => {
      expect(pressKeys(`${dividend}÷${divisor}×${divisor}=`).entry).toBe(String(dividend));
    }),
    { seed: 1 },
  );
});

it('shows only numbers and operators after any keys', () => {
  fc.assert(
    fc.property(anyKeys, (keys) => {
      const state = pressKeys(keys);
      fc.pre(!hasError(state));
      expect(formatExpression(state)).toMatch(/^[\d.e+\-−×÷ ]+$/);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

it('keeps the result when = is pressed again', () => {
  fc.assert(
    fc.property(anyKeys, (keys) => {
      const state = pressKeys([...keys, '=']);
      fc.pre(!hasError(state));
      expect(reduceCalculator(state, '=').entry).toBe(state.entry);
    }),
    { seed: 1 },
  );
});
