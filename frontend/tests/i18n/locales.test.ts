import { LANGUAGES } from '../../src/i18n/languages';
import { localesByNamespace } from '../../src/i18n/namespaces';

function flattenMessages(node: object, prefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenMessages(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(locale: object) {
  return Object.fromEntries(
    flattenMessages(locale).map(([key, text]) => [key, [...new Set(text.match(/{{.+?}}/g))].sort()]),
  );
}

describe.each(Object.entries(localesByNamespace))('namespace %s', (_namespace, locales) => {
  describe.each(LANGUAGES.filter((language) => language !== 'en'))('in %s', (language) => {
    it('has the keys and placeholders of English', () => {
      expect(getPlaceholdersByKey(locales[language])).toEqual(getPlaceholdersByKey(locales.en));
    });

    it('has no empty message and no sentence copied from English', () => {
      const english = new Map(flattenMessages(locales.en));
      const untranslated = flattenMessages(locales[language]).filter(
        ([key, text]) => text === '' || (text === english.get(key) && /( [a-z]+){3}/.test(text)),
      );
      expect(untranslated).toEqual([]);
    });
  });
});
