import type { i18n as I18n } from 'i18next';

/** Returns "English / translation", since the courts keep their record in English. */
export function formatBilingual(i18n: I18n, translate: (language: string) => string): string {
  return [...new Set([translate('en'), translate(i18n.language)])].join(' / ');
}
