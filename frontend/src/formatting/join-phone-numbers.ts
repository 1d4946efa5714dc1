const NO_BREAK_SPACE = '\u00A0';
export const WORD_JOINER = '\u2060';
const GROUPED_NUMBER_PATTERN = /(?:\+\d{1,3}(?: \d{1,8}){1,5}|\b0\d{2,3}(?: \d{2,6}){1,3})\b/g;
/** Excludes a grouped number, which is too wide for a line of enlarged text together with its prefix. */
const SHORT_NUMBER_PREFIX_PATTERN = /[a-z]-(?=[1-9]\d{2,4}\b)/gi;

/** Removes the line break opportunities inside "0800 428 428" and "u-112". */
export function joinPhoneNumbers(text: string): string {
  return text
    .replace(GROUPED_NUMBER_PATTERN, (number) => number.replaceAll(' ', NO_BREAK_SPACE))
    .replace(SHORT_NUMBER_PREFIX_PATTERN, `$&${WORD_JOINER}`);
}
