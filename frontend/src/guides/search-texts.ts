import af from '../../../content/chat/examples/af.json';
import en from '../../../content/chat/examples/en.json';
import st from '../../../content/chat/examples/st.json';
import xh from '../../../content/chat/examples/xh.json';
import zu from '../../../content/chat/examples/zu.json';
import type { Language } from '../i18n/languages';
import { getGuide, listGuides, type GuideId } from './guides';

interface ExampleMessages {
  guides: Record<Exclude<GuideId, 'suicidal-thoughts'>, string[]>;
  selfHarm: string[];
  danger: string[];
}

export interface SearchText {
  id: GuideId;
  heading: string;
  body: string;
}

const EXAMPLES: Record<Language, ExampleMessages> = { en, zu, xh, af, st };

function getExampleMessages(id: GuideId, language: Language): string[] {
  const { guides, selfHarm, danger } = EXAMPLES[language];
  if (id === 'suicidal-thoughts') return selfHarm;
  return id === 'safety-planning' ? [...guides[id], ...danger] : guides[id];
}

/** Adds the chat's example messages to each guide, because a user's words are rarely a guide's words. */
export function listSearchTexts(language: Language): SearchText[] {
  return listGuides(language).map(({ id, title, question, summary, steps, ifItGoesWrong }) => ({
    id,
    heading: [id, title, question, getGuide(id, 'en').title].join(' '),
    body: [summary, ...steps, ...ifItGoesWrong, ...getExampleMessages(id, language)].join(' '),
  }));
}
