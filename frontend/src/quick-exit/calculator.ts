const MAX_OPERAND_DIGITS = 12;
const RESULT_PRECISION = 12;
const MAX_OPERATOR_COUNT = 20;

export const DIGIT_KEYS = ['0', '1', '2', '3', '4', '5', '6', '7', '8', '9'] as const;
export const OPERATOR_KEYS = ['+', '−', '×', '÷'] as const;

type Operator = (typeof OPERATOR_KEYS)[number];

export type CalculatorKey = (typeof DIGIT_KEYS)[number] | Operator | '.' | '=' | '%' | '±' | 'AC' | '⌫';

interface Term {
  operand: string;
  /** The operator that follows `operand`. */
  operator: Operator;
}

export interface CalculatorState {
  terms: Term[];
  /** The current operand as typed, leading zeros included, since a PIN can start with 0. */
  entry: string;
  /** True if `entry` was computed and not typed. */
  isResult: boolean;
  /** The expression that `entry` is the result of. */
  history: string;
}

export const INITIAL_CALCULATOR_STATE: CalculatorState = {
  terms: [],
  entry: '',
  isResult: false,
  history: '',
};

function isOperator(key: CalculatorKey): key is Operator {
  return OPERATOR_KEYS.some((operator) => operator === key);
}

function formatResult(value: number): string {
  return String(Number(value.toPrecision(RESULT_PRECISION)));
}

/** Multiplication and division bind tighter than addition and subtraction. */
function evaluateTerms(terms: Term[], lastOperand: string): number {
  const operands = [...terms.map(({ operand }) => operand), lastOperand].map(Number);
  let sum = 0;
  let product = operands[0] ?? 0;
  for (const [index, { operator }] of terms.entries()) {
    const operand = operands[index + 1] ?? 0;
    if (operator === '×') product *= operand;
    else if (operator === '÷') product /= operand;
    else {
      sum += product;
      product = operator === '+' ? operand : -operand;
    }
  }
  return sum + product;
}

function formatOperand(operand: string): string {
  return operand.replace(/^(-?)0+(?=\d)/, '$1').replace(/^-/, '−');
}

export function hasError({ entry }: CalculatorState): boolean {
  return !Number.isFinite(Number(entry));
}

export function formatExpression({ terms, entry }: CalculatorState): string {
  const termsText = terms.map(({ operand, operator }) => `${formatOperand(operand)} ${operator} `).join('');
  return (termsText + formatOperand(entry)).trim() || '0';
}

/** Returns the entry if it is exactly `digitCount` typed digits with no operator, else null. */
export function getTypedDigits(
  { terms, entry, isResult }: CalculatorState,
  digitCount: number,
): string | null {
  const isPlainEntry = terms.length === 0 && !isResult && /^\d+$/.test(entry);
  return isPlainEntry && entry.length === digitCount ? entry : null;
}

function appendCharacter(state: CalculatorState, character: string): CalculatorState {
  const entry = state.isResult ? '' : state.entry;
  if (entry.replace(/\D/g, '').length >= MAX_OPERAND_DIGITS) return state;
  if (character === '.' && entry.includes('.')) return state;
  const prefix = character === '.' && entry === '' ? '0' : entry;
  return { terms: state.terms, entry: prefix + character, isResult: false, history: '' };
}

function appendOperator(state: CalculatorState, operator: Operator): CalculatorState {
  const lastTerm = state.terms.at(-1);
  if (state.entry === '' && lastTerm) {
    return { ...state, terms: [...state.terms.slice(0, -1), { ...lastTerm, operator }] };
  }
  if (state.terms.length >= MAX_OPERATOR_COUNT) return state;
  return { ...INITIAL_CALCULATOR_STATE, terms: [...state.terms, { operand: state.entry || '0', operator }] };
}

function deleteCharacter(state: CalculatorState): CalculatorState {
  if (state.isResult) return { ...INITIAL_CALCULATOR_STATE, terms: state.terms };
  if (state.entry !== '') return { ...state, entry: state.entry.slice(0, -1).replace(/^-$/, '') };
  const entry = state.terms.at(-1)?.operand ?? '';
  return { ...state, terms: state.terms.slice(0, -1), entry, isResult: entry.includes('e') };
}

/** After + or −, a percentage is of the preceding value, so 200 + 10% is 220. */
function applyPercent(state: CalculatorState): CalculatorState {
  const lastTerm = state.terms.at(-1);
  const isRelative = lastTerm?.operator === '+' || lastTerm?.operator === '−';
  const base = isRelative ? evaluateTerms(state.terms.slice(0, -1), lastTerm.operand) : 1;
  return { ...state, entry: formatResult((base * Number(state.entry)) / 100), isResult: true };
}

function evaluateState(state: CalculatorState): CalculatorState {
  const completeState = state.entry === '' ? deleteCharacter(state) : state;
  return {
    terms: [],
    entry: formatResult(evaluateTerms(completeState.terms, completeState.entry)),
    isResult: true,
    history: completeState.terms.length > 0 ? formatExpression(completeState) : '',
  };
}

export function reduceCalculator(previousState: CalculatorState, key: CalculatorKey): CalculatorState {
  const state = hasError(previousState) ? INITIAL_CALCULATOR_STATE : previousState;
  if (isOperator(key)) return appendOperator(state, key);
  switch (key) {
    case 'AC':
      return INITIAL_CALCULATOR_STATE;
    case '⌫':
      return deleteCharacter(state);
    case '=':
      return evaluateState(state);
    case '%':
      return state.entry === '' ? state : applyPercent(state);
    case '±':
      if (Number(state.entry) === 0) return state;
      return { ...state, entry: state.entry.startsWith('-') ? state.entry.slice(1) : `-${state.entry}` };
    default:
      return appendCharacter(state, key);
  }
}
