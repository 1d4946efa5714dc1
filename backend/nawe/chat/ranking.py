"""Ranking of guides by concept rules first and text similarity second."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache

from nawe.chat.content import read_content
from nawe.chat.rules import ConceptRule, parse_rule
from nawe.chat.similarity import load_guide_similarity_index
from nawe.languages import Language

SECONDARY_RULE_FACTOR = 0.03
SIMILARITY_WEIGHT = 8
# Without a rule, similarity alone must reach MIN_SCORE / UNSUPPORTED_SIMILARITY_WEIGHT.
UNSUPPORTED_SIMILARITY_WEIGHT = 18
MAX_UNSUPPORTED_SCORE = 5
MIN_SCORE = 3.2


@dataclass(frozen=True)
class RankedGuide:
    id: str
    score: float


@cache
def _load_guide_rules() -> list[tuple[str, ConceptRule, float]]:
    weights_by_guide = read_content("chat/guide-rules.json", dict[str, dict[str, float]])
    return [
        (guide_id, parse_rule(source), weight)
        for guide_id, weights in weights_by_guide.items()
        for source, weight in weights.items()
    ]


def rank_guides(
    words: Sequence[str],
    concepts: frozenset[str],
    language: Language,
    context_concepts: frozenset[str] = frozenset(),
) -> list[RankedGuide]:
    """Return the guides that fit, best first.

    `context_concepts`, from earlier turns, can complete a rule but cannot satisfy one alone.
    """
    all_concepts = concepts | context_concepts
    weights_by_guide: dict[str, list[float]] = defaultdict(list)
    for guide_id, rule, weight in _load_guide_rules():
        if rule.is_satisfied_by(all_concepts) and rule.requires_any(concepts):
            weights_by_guide[guide_id].append(weight)

    similarities = load_guide_similarity_index(language).compute_similarities(words)
    scores = {
        guide_id: min(UNSUPPORTED_SIMILARITY_WEIGHT * similarity, MAX_UNSUPPORTED_SCORE)
        for guide_id, similarity in similarities.items()
    }
    for guide_id, weights in weights_by_guide.items():
        rule_score = max(weights) + SECONDARY_RULE_FACTOR * (sum(weights) - max(weights))
        score = rule_score + SIMILARITY_WEIGHT * similarities.get(guide_id, 0)
        scores[guide_id] = max(score, scores.get(guide_id, 0))
    ranking = [RankedGuide(guide_id, score) for guide_id, score in scores.items() if score >= MIN_SCORE]
    return sorted(ranking, key=lambda guide: (-guide.score, guide.id))
