import type { localesByNamespace } from './namespaces';

type Locales = typeof localesByNamespace;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Namespace in keyof Locales]: Locales[Namespace]['en'] };
  }
}
