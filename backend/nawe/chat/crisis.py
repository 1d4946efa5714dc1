"""Detection of self-harm and immediate danger. It prefers a false alarm to a miss.

Rules catch what the lexicon names. A classifier adds messages that only resemble a crisis.
"""

from enum import StrEnum
from functools import cache

from nawe.chat.classifier import BinaryClassifier
from nawe.chat.content import read_content
from nawe.chat.message import Message, load_examples
from nawe.chat.rules import ConceptRule, parse_rule
from nawe.languages import Language


class CrisisKind(StrEnum):
    """In order of precedence."""

    SELF_HARM = "selfHarm"
    DANGER = "danger"


def _list_features(message: Message) -> list[str]:
    return message.text_features + message.concept_features


@cache
def _load_crisis_rules() -> dict[CrisisKind, list[ConceptRule]]:
    sources_by_kind = read_content("chat/crisis-rules.json", dict[CrisisKind, list[str]])
    return {kind: [parse_rule(source) for source in sources_by_kind[kind]] for kind in CrisisKind}


@cache
def _train_classifiers() -> tuple[BinaryClassifier, BinaryClassifier]:
    """Return a classifier of crisis against ordinary, and one of self-harm against danger."""
    self_harm, danger, ordinary = [], [], []
    for language in Language:
        examples = load_examples(language)
        self_harm += [_list_features(message) for message in examples.self_harm]
        danger += [_list_features(message) for message in examples.danger]
        for messages in (examples.unrelated, *examples.guides.values()):
            ordinary += [_list_features(message) for message in messages]
    return BinaryClassifier(self_harm + danger, ordinary), BinaryClassifier(self_harm, danger)


def match_crisis_rules(message: Message) -> CrisisKind | None:
    for kind, rules in _load_crisis_rules().items():
        if any(rule.is_satisfied_by(message.concepts) for rule in rules):
            return kind
    return None


def classify_crisis(message: Message, min_probability: float) -> CrisisKind | None:
    crisis_classifier, self_harm_classifier = _train_classifiers()
    features = _list_features(message)
    if crisis_classifier.compute_probability(features) < min_probability:
        return None
    is_self_harm = self_harm_classifier.compute_probability(features) >= 0.5
    return CrisisKind.SELF_HARM if is_self_harm else CrisisKind.DANGER
