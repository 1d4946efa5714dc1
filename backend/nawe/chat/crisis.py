"""Detection of the self-harm and immediate danger that the lexicon names."""

from enum import StrEnum
from functools import cache

from nawe.chat.content import read_content
from nawe.chat.message import Message
from nawe.chat.rules import ConceptRule, parse_rule


class CrisisKind(StrEnum):
    """In order of precedence."""

    SELF_HARM = "selfHarm"
    DANGER = "danger"


@cache
def _load_crisis_rules() -> dict[CrisisKind, list[ConceptRule]]:
    sources_by_kind = read_content("chat/crisis-rules.json", dict[CrisisKind, list[str]])
    return {kind: [parse_rule(source) for source in sources_by_kind[kind]] for kind in CrisisKind}


def match_crisis_rules(message: Message) -> CrisisKind | None:
    for kind, rules in _load_crisis_rules().items():
        if any(rule.is_satisfied_by(message.concepts) for rule in rules):
            return kind
    return None
