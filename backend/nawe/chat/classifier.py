"""The linear classifier that `python -m training` fits to the examples of all five languages."""

from dataclasses import dataclass, replace
from functools import cache

import numpy as np
from numpy.typing import NDArray

from nawe.chat.content import CONTENT_DIRECTORY
from nawe.chat.crisis import CrisisKind
from nawe.chat.features import Vectorizer, extract_features
from nawe.chat.message import Message

MODEL_PATH = CONTENT_DIRECTORY / "chat/model.npz"
UNRELATED_LABEL = "unrelated"
CRISIS_LABEL = "crisis"
FEATURE_SEPARATOR = "\n"


@dataclass(frozen=True)
class Prediction:
    """Each score is a margin, not a probability: only differences between scores have a meaning."""

    guide_scores: dict[str, float]
    unrelated_score: float
    crisis_kind_scores: dict[CrisisKind, float]
    crisis_margin: float
    """Positive if a crisis is more likely than not."""

    @property
    def top_guide_id(self) -> str:
        return max(self.guide_scores, key=self.guide_scores.__getitem__)

    @property
    def topic_margin(self) -> float:
        """How much better the top guide explains the message than an unrelated subject does."""
        return self.guide_scores[self.top_guide_id] - self.unrelated_score

    def add_scores(self, other: "Prediction") -> "Prediction":
        """Return the evidence of both predictions about the topic."""
        scores = {key: score + other.guide_scores[key] for key, score in self.guide_scores.items()}
        return replace(
            self, guide_scores=scores, unrelated_score=self.unrelated_score + other.unrelated_score
        )


@dataclass(frozen=True)
class Classifier:
    vectorizer: Vectorizer
    labels: list[str]
    weights: NDArray[np.int8]
    """A row for each feature and a column for each label, in units of that label's `weight_scales`."""
    weight_scales: NDArray[np.float32]
    intercepts: NDArray[np.float32]


@cache
def _load_classifier() -> Classifier:
    with np.load(MODEL_PATH) as model:
        groups = model["vocabularies"].tolist()
        vocabularies = [group.decode().split(FEATURE_SEPARATOR) for group in groups]
        return Classifier(
            Vectorizer(vocabularies, model["idf"].astype(np.float32)),
            labels=model["labels"].tolist(),
            weights=np.ascontiguousarray(model["weights"]),
            weight_scales=model["weight_scales"],
            intercepts=model["intercepts"],
        )


def classify_message(message: Message) -> Prediction:
    classifier = _load_classifier()
    indexes, values = classifier.vectorizer.build_vector(extract_features(message))
    margins = (values @ classifier.weights[indexes]) * classifier.weight_scales + classifier.intercepts
    scores: dict[str, float] = dict(zip(classifier.labels, margins.tolist(), strict=True))
    binary_margin = scores.pop(CRISIS_LABEL)
    kind_scores = {kind: scores.pop(kind) for kind in CrisisKind}
    multiclass_margin = max(kind_scores.values()) - max(scores.values())
    unrelated_score = scores.pop(UNRELATED_LABEL)
    return Prediction(
        guide_scores=scores,
        unrelated_score=unrelated_score,
        crisis_kind_scores=kind_scores,
        crisis_margin=binary_margin + multiclass_margin,
    )
