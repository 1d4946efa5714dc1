"""Ranking of guides by concept rules, by similarity to their text, and by the classifier."""

from collections import defaultdict
from dataclasses import dataclass
from functools import cache

from nawe.chat.content import load_guide_metadata, read_content
from nawe.chat.message import Message
from nawe.chat.prediction import predict_labels
from nawe.chat.rules import ConceptRule, parse_rule
from nawe.chat.similarity import load_text_index
from nawe.languages import Language

SELF_HARM_GUIDE_ID = "suicidal-thoughts"

SECONDARY_RULE_FACTOR = 0.03
TEXT_SIMILARITY_WEIGHT = 20
PREDICTION_WEIGHT = 10
MIN_SCORE = 2.6


@dataclass(frozen=True)
class RankedGuide:
    id: str
    score: float
    lexical_score: float
    """`score` without the classifier, which also guesses a guide for a message that names no subject."""


@cache
def _load_guide_rules() -> list[tuple[str, ConceptRule, float]]:
    weights_by_guide = read_content("chat/guide-rules.json", dict[str, dict[str, float]])
    return [
        (guide_id, parse_rule(source), weight)
        for guide_id, weights in weights_by_guide.items()
        for source, weight in weights.items()
    ]


def _compute_text_similarities(message: Message, language: Language) -> dict[str, float]:
    """Compare with English too, which people mix into every other language."""
    features = message.text_features
    similarities = load_text_index(language).compute_similarities(features)
    if language is not Language.ENGLISH:
        for guide_id, similarity in load_text_index(Language.ENGLISH).compute_similarities(features).items():
            similarities[guide_id] = max(similarity, similarities.get(guide_id, 0))
    return similarities


def rank_guides(
    message: Message,
    language: Language,
    context_concepts: frozenset[str] = frozenset(),
) -> list[RankedGuide]:
    """Return the guides that fit, best first.

    `context_concepts`, from earlier turns, can complete a rule but cannot satisfy one alone.
    """
    all_concepts = message.concepts | context_concepts
    weights_by_guide: dict[str, list[float]] = defaultdict(list)
    for guide_id, rule, weight in _load_guide_rules():
        if rule.is_satisfied_by(all_concepts) and rule.requires_any(message.concepts):
            weights_by_guide[guide_id].append(weight)

    scores: dict[str, float] = defaultdict(float)
    for guide_id, weights in weights_by_guide.items():
        scores[guide_id] = max(weights) + SECONDARY_RULE_FACTOR * (sum(weights) - max(weights))
    for guide_id, similarity in _compute_text_similarities(message, language).items():
        scores[guide_id] += TEXT_SIMILARITY_WEIGHT * similarity
    probabilities = predict_labels(message)
    guides = [
        RankedGuide(
            guide_id, scores[guide_id] + PREDICTION_WEIGHT * probabilities.get(guide_id, 0), scores[guide_id]
        )
        for guide_id in load_guide_metadata()
        # The words "think" and "pills" alone resemble this guide, and showing it raises the crisis banner.
        if guide_id != SELF_HARM_GUIDE_ID or guide_id in weights_by_guide
    ]
    ranking = [guide for guide in guides if guide.score >= MIN_SCORE]
    return sorted(ranking, key=lambda guide: (-guide.score, guide.id))
