import af from '../../../content/guides/af.json';
import en from '../../../content/guides/en.json';
import index from '../../../content/guides/index.json';
import st from '../../../content/guides/st.json';
import xh from '../../../content/guides/xh.json';
import zu from '../../../content/guides/zu.json';
import type { ServiceFilter } from '../find-help/services';
import type { Language } from '../i18n/languages';

/** Health comes first, because care after rape has a deadline. */
export const GUIDE_TOPICS = ['health', 'safety', 'law', 'support'] as const;

export type GuideId = keyof typeof index;
export type GuideTopic = (typeof GUIDE_TOPICS)[number];

interface GuideMetadata {
  topic: GuideTopic;
  serviceFilter: Exclude<ServiceFilter, 'all'>;
  helplineIds: string[];
  relatedGuideIds: GuideId[];
  sources: string[];
  /** An ISO date. */
  updatedOn: string;
}

interface GuideText {
  title: string;
  /** The question that the guide answers, as a user would ask it. */
  question: string;
  summary: string;
  steps: string[];
  ifItGoesWrong: string[];
}

export type Guide = { id: GuideId } & GuideMetadata & GuideText;

// TypeScript widens the strings of a JSON file; the server's content tests check their values.
const METADATA = index as Record<GuideId, GuideMetadata>;
const TEXTS: Record<Language, Record<GuideId, GuideText>> = { en, zu, xh, af, st };

/** A newer server may name a guide that this version of the app does not have. */
export function isGuideId(id: string): id is GuideId {
  return Object.hasOwn(METADATA, id);
}

export function getGuide(id: GuideId, language: Language): Guide {
  return { id, ...METADATA[id], ...TEXTS[language][id] };
}

export function listGuides(language: Language): Guide[] {
  return Object.keys(METADATA)
    .filter(isGuideId)
    .map((id) => getGuide(id, language));
}
