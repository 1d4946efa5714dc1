import af from './locales/af.json';
import en from './locales/en.json';
import st from './locales/st.json';
import xh from './locales/xh.json';
import zu from './locales/zu.json';

export type MessageKey = keyof typeof en;
export type PageLanguage = 'en' | 'zu' | 'xh' | 'af' | 'st';
export type Translate = (key: MessageKey, values?: Record<string, string | number>) => string;

export const MESSAGES: Record<PageLanguage, Record<MessageKey, string>> = { en, zu, xh, af, st };

export function isPageLanguage(value: string): value is PageLanguage {
  return Object.keys(MESSAGES).indexOf(value) !== -1;
}

export function createTranslator(language: PageLanguage): Translate {
  return (key, values = {}) =>
    MESSAGES[language][key].replace(/\{(\w+)\}/g, (_placeholder, name: string) => String(values[name]));
}
