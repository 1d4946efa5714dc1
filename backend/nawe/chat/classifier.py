"""Multinomial logistic regression on sparse features, small enough to train at start-up."""

import math
import random
from collections.abc import Sequence
from typing import Generic, TypeVar

import numpy as np
from numpy.typing import NDArray

EPOCH_COUNT = 6
LEARNING_RATE = 2.0
SHUFFLE_SEED = 1

LabelT = TypeVar("LabelT", bound=str)
FeatureGroups = Sequence[Sequence[str]]
"""Each group is scaled to unit length, so that many n-grams do not outweigh a few concepts."""


class Classifier(Generic[LabelT]):
    def __init__(self, samples: Sequence[tuple[FeatureGroups, LabelT]]) -> None:
        self._labels = sorted({label for _, label in samples})
        features = sorted({feature for groups, _ in samples for group in groups for feature in group})
        self._row_by_feature = {feature: row for row, feature in enumerate(features)}
        self._weights = np.zeros((len(features), len(self._labels)), dtype=np.float32)
        vectors = [(*self._vectorize(groups), self._labels.index(label)) for groups, label in samples]
        generator = random.Random(SHUFFLE_SEED)  # noqa: S311  # every process must learn the same weights
        for epoch in range(EPOCH_COUNT):
            generator.shuffle(vectors)
            for rows, values, label_index in vectors:
                gradient = self._predict(rows, values)
                gradient[label_index] -= 1
                self._weights[rows] -= values[:, None] * (gradient * (LEARNING_RATE / (1 + epoch)))

    def compute_probabilities(self, groups: FeatureGroups) -> dict[LabelT, float]:
        return dict(zip(self._labels, self._predict(*self._vectorize(groups)).tolist(), strict=True))

    def _vectorize(self, groups: FeatureGroups) -> tuple[NDArray[np.intp], NDArray[np.float32]]:
        rows: list[int] = []
        values: list[float] = []
        for group in groups:
            features = dict.fromkeys(group)
            known_rows = [row for row in map(self._row_by_feature.get, features) if row is not None]
            rows += known_rows
            values += [1 / math.sqrt(len(features) or 1)] * len(known_rows)
        return np.array(rows, dtype=np.intp), np.array(values, dtype=np.float32)

    def _predict(self, rows: NDArray[np.intp], values: NDArray[np.float32]) -> NDArray[np.float32]:
        logits = values @ self._weights.take(rows, axis=0)
        odds: NDArray[np.float32] = np.exp(logits - logits.max())
        odds /= odds.sum()
        return odds
