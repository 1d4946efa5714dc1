import * as fc from 'fast-check';

import { listGuides } from '../../src/guides/guides';
import { searchGuides } from '../../src/guides/search-guides';
import { LANGUAGES } from '../../src/i18n/languages';

it.each([
  ['en', 'bail', 'bail-and-trial'],
  ['en', 'maintanance', 'maintenance'],
  ['en', 'morning after pill', 'emergency-contraception'],
  ['en', 'J101', 'maintenance'],
  ['zu', 'dlwengul', 'after-rape'],
  ['zu', 'shelter', 'shelters'],
  ['xh', 'igqwetha', 'free-legal-help'],
  ['af', 'ABORSIE', 'abortion'],
  ['st', 'bopaki', 'keeping-evidence'],
] as const)('in %s, ranks "%s" as %s', (language, query, expectedId) => {
  expect(searchGuides(query, language)[0]?.id).toBe(expectedId);
});

it.each([
  ['en', 'I want to kill myself', 'suicidal-thoughts'],
  ['zu', 'ngifuna ukuzibulala', 'suicidal-thoughts'],
  ['xh', 'ndifuna ukuzibulala', 'suicidal-thoughts'],
  ['af', 'ek wil myself doodmaak', 'suicidal-thoughts'],
  ['st', 'ke batla ho ipolaya', 'suicidal-thoughts'],
  ['en', 'he raped me last night', 'after-rape'],
] as const)('in %s, ranks the message "%s" as %s', (language, message, expectedId) => {
  expect(searchGuides(message, language)[0]?.id).toBe(expectedId);
});

it.each(LANGUAGES)('finds every guide by its title in %s', (language) => {
  const missedGuides = listGuides(language).filter(
    ({ id, title }) => !searchGuides(title, language).some((result) => result.id === id),
  );

  expect(missedGuides).toEqual([]);
});

it('finds nothing for an unrelated word', () => {
  expect(searchGuides('volcano', 'en')).toEqual([]);
});

it('returns each guide at most once for any query', () => {
  fc.assert(
    fc.property(fc.string({ maxLength: 40 }), (query) => {
      const ids = searchGuides(query, 'en').map(({ id }) => id);
      expect(new Set(ids).size).toBe(ids.length);
    }),
    { seed: 1, numRuns: 30 },
  );
});
