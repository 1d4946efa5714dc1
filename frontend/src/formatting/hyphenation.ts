import { WORD_JOINER } from './join-phone-numbers';

const SOFT_HYPHEN = '\u00AD';
const MIN_FRAGMENT_LENGTH = 3;
/** Includes the punctuation that stays on the word's line. */
const WORD_PATTERN = /["(]?[a-zà-ž]{6,}[.,:;!?")]*/gi;
/** Matches the prefix of a hyphenated word that is short enough for any line, unlike a phone number. */
const PREFIX_PATTERN = /\b(?=[a-z\d-]{3,11}(?![\w\u00AD-]))[a-z]{1,6}-(?=\w)(?!\d+\u00A0\d)/gi;
const MEDIAL_CONSONANTS_PATTERN = /(?<=[aeiouà-ÿ])[b-df-hj-np-tv-z]+(?=[aeiouà-ÿ])/gi;
/** The consonants at the end of a cluster that start the next syllable in English and Afrikaans. */
const ONSET_PATTERN = /(?:[cpst]h|[bcdfgpt]r|[bfp]l|.)$/i;
/** Their syllables end in a vowel, so a whole consonant cluster starts the next one. */
const OPEN_SYLLABLE_LANGUAGES = ['zu', 'xh', 'st'];

/** Measured from Figtree SemiBold. React Native cannot measure a word before it is laid out. */
function getCharacterWidthEm(character: string): number {
  if ('ijlI.,:;!'.includes(character)) return 0.27;
  if ('frt"()'.includes(character)) return 0.39;
  if ('ackszvx?'.includes(character)) return 0.53;
  if ('mwMW'.includes(character)) return 0.88;
  return character === character.toLowerCase() ? 0.59 : 0.72;
}

function estimateWidthEm(word: string): number {
  return [...word].reduce((widthEm, character) => widthEm + getCharacterWidthEm(character), 0);
}

function hyphenateWord(word: string, language: string): string {
  const endIndex = word.search(/[^a-zà-ž]*$/i);
  return word.replace(MEDIAL_CONSONANTS_PATTERN, (cluster: string, clusterIndex: number) => {
    const codaLength = OPEN_SYLLABLE_LANGUAGES.includes(language) ? 0 : cluster.search(ONSET_PATTERN);
    const breakIndex = clusterIndex + codaLength;
    if (Math.min(breakIndex, endIndex - breakIndex) < MIN_FRAGMENT_LENGTH) return cluster;
    return cluster.slice(0, codaLength) + SOFT_HYPHEN + cluster.slice(codaLength);
  });
}

interface HyphenationOptions {
  language: string;
  lineWidthEm: number;
  isUppercase?: boolean;
}

/**
 * Inserts soft hyphens between the syllables of each word that may be wider than the line.
 * A phone's own hyphenation follows the system language, which is rarely the app's.
 */
export function hyphenateLongWords(
  text: string,
  { language, lineWidthEm, isUppercase = false }: HyphenationOptions,
): string {
  return text.replace(WORD_PATTERN, (word) =>
    estimateWidthEm(isUppercase ? word.toUpperCase() : word) > lineWidthEm
      ? hyphenateWord(word, language)
      : word,
  );
}

/** Keeps a short term on the line of its prefix, as in "eyi-10" and "i-SMS". */
export function joinPrefixes(text: string): string {
  return text.replace(PREFIX_PATTERN, `$&${WORD_JOINER}`);
}

export function hasSoftHyphen(text: string): boolean {
  return text.includes(SOFT_HYPHEN);
}
