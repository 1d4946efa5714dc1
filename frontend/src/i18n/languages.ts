export const LANGUAGES = ['en', 'zu', 'xh', 'af', 'st'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Each language's name in that language; never translated. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  zu: 'isiZulu',
  xh: 'isiXhosa',
  af: 'Afrikaans',
  st: 'Sesotho',
};
