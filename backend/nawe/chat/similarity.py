"""TF-IDF cosine similarity between the wording of a message and of each guide."""

import math
from collections import Counter, defaultdict
from collections.abc import Iterable, Mapping
from functools import cache

from nawe.chat.content import load_guide_texts
from nawe.chat.message import Message, load_examples
from nawe.languages import Language

EXAMPLE_REPEAT_COUNT = 3


class SimilarityIndex:
    def __init__(self, features_by_document: Mapping[str, Iterable[str]]) -> None:
        counts_by_document = {key: Counter(features) for key, features in features_by_document.items()}
        frequencies = Counter(feature for counts in counts_by_document.values() for feature in counts)
        self._max_idf = math.log(len(counts_by_document))
        self._idf = {feature: self._max_idf - math.log(count) for feature, count in frequencies.items()}
        self._postings: dict[str, list[tuple[str, float]]] = defaultdict(list)
        for key, counts in counts_by_document.items():
            weights = {
                feature: (1 + math.log(count)) * self._idf[feature] for feature, count in counts.items()
            }
            norm = math.hypot(*weights.values())
            for feature, weight in weights.items():
                self._postings[feature].append((key, weight * self._idf[feature] / norm))

    def compute_similarities(self, features: Iterable[str]) -> dict[str, float]:
        distinct_features = sorted(set(features))
        norm = math.hypot(*(self._idf.get(feature, self._max_idf) for feature in distinct_features)) or 1
        products: dict[str, float] = defaultdict(float)
        for feature in distinct_features:
            for key, weight in self._postings.get(feature, ()):
                products[key] += weight
        return {key: product / norm for key, product in products.items()}


@cache
def load_text_index(language: Language) -> SimilarityIndex:
    features_by_guide = {}
    for guide_id, guide in load_guide_texts(language).items():
        examples = [Message(guide.question), *load_examples(language).guides.get(guide_id, [])]
        messages = [Message(guide.full_text), *examples * EXAMPLE_REPEAT_COUNT]
        features_by_guide[guide_id] = [feature for message in messages for feature in message.text_features]
    return SimilarityIndex(features_by_guide)
