"""The features of a message. Training and classification must use the same ones."""

from collections.abc import Iterable, Sequence
from itertools import combinations, count, pairwise
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from nawe.chat.message import Message

NGRAM_LENGTHS = range(2, 6)
MAX_MEANING_DISTANCE = 3


class FeatureGroup(NamedTuple):
    features: Iterable[str]
    norm: float
    """The length of the group's vector, so that many n-grams do not outweigh a few concepts."""


def _list_character_ngrams(words: Sequence[str]) -> list[str]:
    """Character n-grams survive the affixes and misspellings that defeat whole words."""
    text = f" {' '.join(words)} "
    return [
        text[start : start + length] for length in NGRAM_LENGTHS for start in range(len(text) - length + 1)
    ]


def _list_nearby_pairs(meanings: Sequence[str]) -> list[tuple[str, str]]:
    return [
        (min(first, second), max(first, second))
        for distance in range(1, MAX_MEANING_DISTANCE + 1)
        for first, second in zip(meanings, meanings[distance:], strict=False)
    ]


def _join_pairs(pairs: Iterable[tuple[str, str]]) -> list[str]:
    return list(map("+".join, pairs))


def extract_features(message: Message) -> list[FeatureGroup]:
    concepts = sorted(message.concepts)
    return [
        FeatureGroup(_list_character_ngrams(message.words), 1),
        FeatureGroup(message.words + _join_pairs(pairwise(message.words)), 0.6),
        FeatureGroup(concepts + _join_pairs(combinations(concepts, 2)), 0.15),
        FeatureGroup(message.meanings, 0.2),
        FeatureGroup(_join_pairs(_list_nearby_pairs(message.meanings)), 0.35),
    ]


class Vectorizer:
    """TF-IDF over a fixed vocabulary, with each group normalized by itself."""

    def __init__(self, vocabularies: Sequence[Sequence[str]], idf: NDArray[np.float32]) -> None:
        """`vocabularies` has the features of each group, and `idf` a value for each feature in that order."""
        self.vocabularies = vocabularies
        self.idf = idf
        indexes = count()
        self._index_by_feature_by_group = [
            dict(zip(features, indexes, strict=False)) for features in vocabularies
        ]

    def build_vector(self, groups: Sequence[FeatureGroup]) -> tuple[NDArray[np.intp], NDArray[np.float32]]:
        """Return the indexes and values of a sparse vector. Unknown features are ignored."""
        all_indexes, all_values = [], []
        for group, index_by_feature in zip(groups, self._index_by_feature_by_group, strict=True):
            known_features = index_by_feature.keys() & group.features
            indexes = np.array(sorted(map(index_by_feature.__getitem__, known_features)), dtype=np.intp)
            values = self.idf[indexes]
            all_indexes.append(indexes)
            all_values.append(values * (group.norm / (np.linalg.norm(values) or 1)))
        return np.concatenate(all_indexes), np.concatenate(all_values)
