import Fuse from 'fuse.js';

import type { Language } from '../i18n/languages';
import { getGuide, listGuides, type Guide } from './guides';

const MIN_WORD_LENGTH = 3;
const MAX_WORD_COUNT = 6;
const MIN_FUZZY_WORD_LENGTH = 5;
const MAX_ERROR_SHARE = 0.25;
const MAX_RESULT_COUNT = 8;
const MIN_SHARE_OF_BEST_SCORE = 0.15;

interface SearchField {
  weight: number;
  exactIndex: Fuse<string>;
  fuzzyIndex: Fuse<string>;
}

function createField(texts: string[], weight: number): SearchField {
  const options = { ignoreLocation: true, ignoreDiacritics: true, ignoreFieldNorm: true, includeScore: true };
  return {
    weight,
    exactIndex: new Fuse(texts, { ...options, threshold: 0 }),
    fuzzyIndex: new Fuse(texts, { ...options, threshold: MAX_ERROR_SHARE }),
  };
}

/** The search matches parts of words, with typing errors, in `language` and in the English titles. */
export function createGuideSearch(language: Language): (query: string) => Guide[] {
  const guides = listGuides(language);
  const headings = guides.map(({ id, title, question }) =>
    [id.replaceAll('-', ' '), title, question, getGuide(id, 'en').title].join(' '),
  );
  const bodies = guides.map(({ summary, steps, ifItGoesWrong }) =>
    [summary, ...steps, ...ifItGoesWrong].join(' '),
  );
  const fields = [createField(headings, 3), createField(bodies, 1)];

  return (query) => {
    const words = query.split(/[\s.,?!"-]+/).filter((word) => word.length >= MIN_WORD_LENGTH);
    const scores = new Map<number, number>();
    for (const word of words.slice(0, MAX_WORD_COUNT)) {
      for (const { weight, exactIndex, fuzzyIndex } of fields) {
        const matches = (word.length >= MIN_FUZZY_WORD_LENGTH ? fuzzyIndex : exactIndex).search(word);
        // A word that most guides contain says little about which one is meant.
        const rarity = Math.log((guides.length + 1) / matches.length);
        for (const { refIndex, score = 0 } of matches) {
          scores.set(refIndex, (scores.get(refIndex) ?? 0) + weight * rarity * (1 - score));
        }
      }
    }
    const minScore = Math.max(0, ...scores.values()) * MIN_SHARE_OF_BEST_SCORE;
    return guides
      .map((guide, index) => ({ guide, score: scores.get(index) ?? 0 }))
      .filter(({ score }) => score > minScore)
      .sort((first, second) => second.score - first.score)
      .slice(0, MAX_RESULT_COUNT)
      .map(({ guide }) => guide);
  };
}

export function isSearchQuery(query: string): boolean {
  return query.trim().length >= MIN_WORD_LENGTH;
}
