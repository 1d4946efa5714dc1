import { hyphenateLongWords, joinPrefixes } from '../../src/formatting/hyphenation';

function showHyphens(text: string, language: string, lineWidthEm = 6) {
  return hyphenateLongWords(text, { language, lineWidthEm }).replaceAll('\u00AD', '-');
}

it.each([
  ['zu', 'ingayisebenzisa', 'inga-yi-se-be-nzisa'],
  ['xh', 'ngokukhuselekileyo', 'ngo-ku-khu-se-le-ki-leyo'],
  ['st', 'tlhahisoleseding', 'tlha-hi-so-le-se-ding'],
  ['af', 'noodkontakte', 'nood-kon-takte'],
  ['en', 'photographer', 'pho-to-gra-pher'],
])('hyphenates a long word at its syllables in language=%s', (language, word, expected) => {
  expect(showHyphens(word, language)).toBe(expected);
});

it('leaves the words that fit the line whole', () => {
  expect(showHyphens('Ifoni izobuza ingayisebenzisa', 'zu')).toBe('Ifoni izobuza inga-yi-se-be-nzisa');
});

it('measures upper-case text by its wider letters', () => {
  const options = { language: 'zu', lineWidthEm: 6 };
  expect(hyphenateLongWords('ubufakazi', options)).not.toContain('\u00AD');
  expect(hyphenateLongWords('ubufakazi', { ...options, isUppercase: true })).toContain('\u00AD');
});

it('joins a prefix to a short term', () => {
  expect(joinPrefixes('eyi-10 nge-SMS')).toBe('eyi-\u206010 nge-\u2060SMS');
});

it.each(['u-Nomthandazo', 'ku-0800\u00A0428\u00A0428'])('lets %s break after its prefix', (text) => {
  expect(joinPrefixes(text)).toBe(text);
});

it('leaves numbers and codes whole', () => {
  expect(showHyphens('0800428428 7K2M9QXW4RTB', 'en', 2)).toBe('0800428428 7K2M9QXW4RTB');
});
