import af from './af.json';
import en from './en.json';
import st from './st.json';
import xh from './xh.json';
import zu from './zu.json';

export const contactsLocales = { en, zu, xh, af, st };
