"""Detection of self-harm and immediate danger. It prefers a false alarm to a miss."""

from enum import StrEnum
from functools import cache

from nawe.chat.content import read_content
from nawe.chat.rules import ConceptRule, parse_rule


class CrisisKind(StrEnum):
    SELF_HARM = "selfHarm"
    DANGER = "danger"


@cache
def _load_crisis_rules() -> dict[CrisisKind, list[ConceptRule]]:
    sources_by_kind = read_content("chat/crisis-rules.json", dict[CrisisKind, list[str]])
    return {kind: [parse_rule(source) for source in sources] for kind, sources in sources_by_kind.items()}


def detect_crisis(concepts: frozenset[str]) -> frozenset[CrisisKind]:
    return frozenset(
        kind
        for kind, rules in _load_crisis_rules().items()
        if any(rule.is_satisfied_by(concepts) for rule in rules)
    )
