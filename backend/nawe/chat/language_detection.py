"""A naive Bayes language identifier on character n-grams, trained on the guides."""

import math
from collections import Counter
from collections.abc import Iterable
from functools import cache

from nawe.chat.content import load_fixed_replies, load_guide_texts
from nawe.chat.words import split_words
from nawe.languages import Language

NGRAM_LENGTH = 4
SMOOTHING_COUNT = 0.1
MIN_KNOWN_NGRAM_SHARE = 0.55


def _list_ngrams(words: Iterable[str]) -> list[str]:
    padded_words = [f" {word} " for word in words]
    return [
        word[start : start + NGRAM_LENGTH]
        for word in padded_words
        for start in range(max(1, len(word) - NGRAM_LENGTH + 1))
    ]


@cache
def _count_ngrams(language: Language) -> Counter[str]:
    texts = [guide.full_text for guide in load_guide_texts(language).values()]
    texts.extend(load_fixed_replies()[language].model_dump().values())
    return Counter(_list_ngrams(split_words(" ".join(texts))))


def _compute_log_likelihood(ngrams: list[str], language: Language) -> float:
    counts = _count_ngrams(language)
    total = counts.total()
    return sum(math.log((counts[ngram] + SMOOTHING_COUNT) / total) for ngram in ngrams)


def detect_language(text: str) -> Language | None:
    """Return None for text that resembles none of the five languages."""
    ngrams = _list_ngrams(word for word in split_words(text) if word.isalpha())
    if not ngrams:
        return None
    language = max(Language, key=lambda candidate: _compute_log_likelihood(ngrams, candidate))
    known_count = sum(ngram in _count_ngrams(language) for ngram in ngrams)
    return language if known_count / len(ngrams) >= MIN_KNOWN_NGRAM_SHARE else None
