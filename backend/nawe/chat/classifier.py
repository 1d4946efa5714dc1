"""Logistic regression on sparse binary features, small enough to train at start-up."""

import math
import random
from collections import defaultdict
from collections.abc import Iterable, Sequence

EPOCH_COUNT = 8
LEARNING_RATE = 1.5
SHUFFLE_SEED = 1


class BinaryClassifier:
    def __init__(self, positives: Iterable[Iterable[str]], negatives: Iterable[Iterable[str]]) -> None:
        self._weights: dict[str, float] = defaultdict(float)
        self._bias = 0.0
        samples = [(sorted(set(features)), 1) for features in positives]
        samples += [(sorted(set(features)), 0) for features in negatives]
        generator = random.Random(SHUFFLE_SEED)  # noqa: S311  # every process must learn the same weights
        for epoch in range(EPOCH_COUNT):
            generator.shuffle(samples)
            for features, label in samples:
                self._update_weights(features, label, LEARNING_RATE / (1 + epoch / 2))

    def compute_probability(self, features: Iterable[str]) -> float:
        return self._predict(sorted(set(features)))

    def _predict(self, features: Sequence[str]) -> float:
        total = sum([self._weights.get(feature, 0) for feature in features])
        logit = self._bias + total / math.sqrt(len(features) or 1)
        return 0.5 * (1 + math.tanh(logit / 2))

    def _update_weights(self, features: Sequence[str], label: int, learning_rate: float) -> None:
        step = learning_rate * (label - self._predict(features))
        self._bias += step / 10
        feature_step = step / math.sqrt(len(features) or 1)
        for feature in features:
            self._weights[feature] += feature_step
