// Hermes has no Intl.PluralRules, which i18next needs for plural keys.
import '@formatjs/intl-pluralrules/polyfill.js';
import '@formatjs/intl-pluralrules/locale-data/af.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/st.js';
import '@formatjs/intl-pluralrules/locale-data/xh.js';
import '@formatjs/intl-pluralrules/locale-data/zu.js';
import { createInstance, type i18n as I18n, type ResourceLanguage } from 'i18next';

import { LANGUAGES, type Language } from './languages';
import { localesByNamespace } from './namespaces';

function getLanguageResources(language: Language): ResourceLanguage {
  return Object.fromEntries(
    Object.entries(localesByNamespace).map(([namespace, locales]) => [namespace, locales[language]]),
  );
}

export async function createI18n(language: Language): Promise<I18n> {
  const i18n = createInstance();
  await i18n.init({
    lng: language,
    fallbackLng: 'en',
    ns: Object.keys(localesByNamespace),
    defaultNS: 'common',
    resources: Object.fromEntries(LANGUAGES.map((code) => [code, getLanguageResources(code)])),
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would show entities.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
