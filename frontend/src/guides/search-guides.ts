import MiniSearch from 'minisearch';

import type { Language } from '../i18n/languages';
import { getGuide, type Guide, type GuideId } from './guides';
import { listSearchTexts, type SearchText } from './search-texts';

const MIN_QUERY_LENGTH = 3;
const NGRAM_LENGTH = 4;
const HEADING_BOOST = 0.5;
const MAX_RESULT_COUNT = 8;
/** The share of the query's n-grams that a guide must contain. */
const MIN_QUERY_COVERAGE = 0.4;
const MIN_SHARE_OF_BEST_SCORE = 0.35;

const indexesByLanguage = new Map<Language, MiniSearch<SearchText>>();

/** Character n-grams match a misspelt word, and a stem inside an isiZulu, isiXhosa or Sesotho word. */
function splitIntoNgrams(text: string): string[] {
  const plainText = text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '');
  return (plainText.match(/[a-z0-9]+/g) ?? []).flatMap((word) => {
    const paddedWord = ` ${word} `;
    const ngramCount = Math.max(1, paddedWord.length - NGRAM_LENGTH + 1);
    return Array.from({ length: ngramCount }, (_, start) => paddedWord.slice(start, start + NGRAM_LENGTH));
  });
}

function getIndex(language: Language): MiniSearch<SearchText> {
  const cachedIndex = indexesByLanguage.get(language);
  if (cachedIndex) return cachedIndex;
  const index = new MiniSearch<SearchText>({
    fields: ['heading', 'body'],
    tokenize: splitIntoNgrams,
    // The default `d` rewards every shared n-gram, including those that all guides have.
    searchOptions: { boost: { heading: HEADING_BOOST }, bm25: { k: 1.2, b: 0.7, d: 0 } },
  });
  index.addAll(listSearchTexts(language));
  indexesByLanguage.set(language, index);
  return index;
}

export function isSearchQuery(query: string): boolean {
  return query.trim().length >= MIN_QUERY_LENGTH;
}

/** Ranks the guides for a keyword or a whole message. The first search in a language builds its index. */
export function searchGuides(query: string, language: Language): Guide[] {
  if (!isSearchQuery(query)) return [];
  const minMatchCount = new Set(splitIntoNgrams(query)).size * MIN_QUERY_COVERAGE;
  const matches = getIndex(language)
    .search(query)
    .filter(({ queryTerms }) => queryTerms.length >= minMatchCount)
    // MiniSearch multiplies a score by the number of matched terms, which favours long guides.
    .map(({ id, score, queryTerms }) => ({ id: id as GuideId, score: score / queryTerms.length }))
    .sort((first, second) => second.score - first.score);
  const minScore = (matches[0]?.score ?? 0) * MIN_SHARE_OF_BEST_SCORE;
  return matches
    .filter(({ score }) => score >= minScore)
    .slice(0, MAX_RESULT_COUNT)
    .map(({ id }) => getGuide(id, language));
}
