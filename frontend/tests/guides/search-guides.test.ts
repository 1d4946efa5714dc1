import * as fc from 'fast-check';

import { listGuides } from '../../src/guides/guides';
import { createGuideSearch } from '../../src/guides/search-guides';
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
  expect(createGuideSearch(language)(query)[0]?.id).toBe(expectedId);
});

it.each(LANGUAGES)('finds every guide by its title in %s', (language) => {
  const searchGuides = createGuideSearch(language);

  const missedGuides = listGuides(language).filter(
    ({ id, title }) => !searchGuides(title).some((result) => result.id === id),
  );

  expect(missedGuides).toEqual([]);
});

it('finds nothing for an unrelated word', () => {
  expect(createGuideSearch('en')('volcano')).toEqual([]);
});

it('returns each guide at most once for any query', () => {
  const searchGuides = createGuideSearch('en');
  fc.assert(
    fc.property(fc.string({ maxLength: 40 }), (query) => {
      const ids = searchGuides(query).map(({ id }) => id);
      expect(new Set(ids).size).toBe(ids.length);
    }),
    { seed: 1, numRuns: 30 },
  );
});
