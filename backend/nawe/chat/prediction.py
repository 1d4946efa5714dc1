"""What the examples of all five languages suggest that a message is about."""

from enum import StrEnum
from functools import cache

from nawe.chat.classifier import Classifier, FeatureGroups
from nawe.chat.content import load_guide_texts
from nawe.chat.message import Message, load_examples
from nawe.languages import Language

UNRELATED_LABEL = "unrelated"


class CrisisKind(StrEnum):
    """In order of precedence."""

    SELF_HARM = "selfHarm"
    DANGER = "danger"


def _list_feature_groups(message: Message) -> FeatureGroups:
    return (message.text_features, message.concept_features)


@cache
def _train_classifier() -> Classifier[str]:
    samples: list[tuple[FeatureGroups, str]] = []
    for language in Language:
        examples = load_examples(language)
        messages_by_label = examples.guides | {
            CrisisKind.SELF_HARM: examples.self_harm,
            CrisisKind.DANGER: examples.danger,
            UNRELATED_LABEL: examples.unrelated,
        }
        for label, messages in messages_by_label.items():
            samples += [(_list_feature_groups(message), label) for message in messages]
        for guide_id in examples.guides:
            samples.append(
                (_list_feature_groups(Message(load_guide_texts(language)[guide_id].question)), guide_id)
            )
    return Classifier(samples)


def predict_labels(message: Message) -> dict[str, float]:
    """Return the probability of each guide id, each `CrisisKind` and `UNRELATED_LABEL`."""
    return _train_classifier().compute_probabilities(_list_feature_groups(message))
