"""TF-IDF cosine similarity on character n-grams, which survives affixes and misspellings."""

import math
from collections import Counter, defaultdict
from collections.abc import Iterable, Mapping, Sequence
from functools import cache

from nawe.chat.content import load_guide_texts
from nawe.chat.words import split_words
from nawe.languages import Language

NGRAM_LENGTH = 4
HEADING_REPEAT_COUNT = 3


def list_ngrams(words: Iterable[str]) -> list[str]:
    padded_words = [f" {word} " for word in words]
    return [
        word[start : start + NGRAM_LENGTH]
        for word in padded_words
        for start in range(max(1, len(word) - NGRAM_LENGTH + 1))
    ]


class SimilarityIndex:
    def __init__(self, words_by_document: Mapping[str, Sequence[str]]) -> None:
        counts_by_document = {key: Counter(list_ngrams(words)) for key, words in words_by_document.items()}
        frequencies = Counter(ngram for counts in counts_by_document.values() for ngram in counts)
        self._max_idf = math.log(len(counts_by_document))
        self._idf = {ngram: self._max_idf - math.log(frequency) for ngram, frequency in frequencies.items()}
        self._postings: dict[str, list[tuple[str, float]]] = defaultdict(list)
        for key, counts in counts_by_document.items():
            weights = {ngram: (1 + math.log(count)) * self._idf[ngram] for ngram, count in counts.items()}
            norm = math.hypot(*weights.values())
            for ngram, weight in weights.items():
                self._postings[ngram].append((key, weight * self._idf[ngram] / norm))

    def compute_similarities(self, words: Sequence[str]) -> dict[str, float]:
        ngrams = set(list_ngrams(words))
        norm = math.hypot(*(self._idf.get(ngram, self._max_idf) for ngram in ngrams)) or 1
        products: dict[str, float] = defaultdict(float)
        for ngram in ngrams:
            for key, weight in self._postings.get(ngram, ()):
                products[key] += weight
        return {key: product / norm for key, product in products.items()}


@cache
def load_guide_similarity_index(language: Language) -> SimilarityIndex:
    return SimilarityIndex(
        {
            guide_id: split_words(f"{guide.title} {guide.question} " * HEADING_REPEAT_COUNT + guide.full_text)
            for guide_id, guide in load_guide_texts(language).items()
        }
    )
