"""The intent of a message and the guides that answer it, in the light of earlier turns."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass

from nawe.chat.classifier import Prediction, classify_message
from nawe.chat.content import load_guide_metadata, load_guide_texts
from nawe.chat.message import Message, parse_message
from nawe.languages import Language
from nawe.providers.assistant import Intent
from nawe.service_directory.enums import ServiceCategory

DISTRESS_GUIDE_ID = "coping-with-trauma"

# Limits on `Prediction.topic_margin`.
MIN_TOPIC_MARGIN = -0.4
CONFIDENT_MARGIN = 0.25
SUBJECT_AFTER_COURTESY_MARGIN = 0.75
SELF_CONTAINED_MARGIN = 1.5

MAX_GUIDE_COUNT = 3
MAX_SECONDARY_SCORE_GAP = 0.6
MAX_CONTEXT_MESSAGE_COUNT = 3
MAX_CONTEXT_LENGTH = 400
MAX_FOLLOW_UP_WORD_COUNT = 10
MIN_ELABORATION_WORD_COUNT = 3
MAX_ELABORATION_WORD_COUNT = 4

COURTESY_MEANINGS = frozenset({"hello", "thanks"})
# Each names a detail that a follow-up can ask for and that a guide's passage can contain.
DETAIL_CONCEPTS = frozenset({"cost", "documents", "deadline", "location"})
SETBACK_CONCEPTS = frozenset({"setback", "refusal"})
FOLLOW_UP_CONCEPTS = (
    DETAIL_CONCEPTS | SETBACK_CONCEPTS | {"question", "elaboration", "third_party", "receive"}
)


@dataclass(frozen=True)
class Topic:
    intent: Intent
    guide_ids: tuple[str, ...] = ()
    passages: tuple[str, ...] = ()
    is_confident: bool = True
    service_category: ServiceCategory | None = None
    """The kind of service that a message asks for when no guide fits it."""


def _select_guides(message: Message, prediction: Prediction) -> Topic:
    if prediction.topic_margin < MIN_TOPIC_MARGIN:
        if "distress" in message.concepts:
            return Topic(Intent.DISTRESS, (DISTRESS_GUIDE_ID,), is_confident=False)
        service_category = ServiceCategory.HEALTH if "clinic" in message.concepts else None
        return Topic(Intent.UNMATCHED, is_confident=False, service_category=service_category)
    scores = prediction.guide_scores
    min_score = scores[prediction.top_guide_id] - MAX_SECONDARY_SCORE_GAP
    is_confident = prediction.topic_margin >= CONFIDENT_MARGIN
    ranking = sorted(scores, key=scores.__getitem__, reverse=True)[: MAX_GUIDE_COUNT if is_confident else 1]
    guide_ids = tuple(guide_id for guide_id in ranking if scores[guide_id] >= min_score)
    intent = Intent.DISCLOSURE if "self_victim" in message.concepts else Intent.QUESTION
    return Topic(
        Intent.DISTRESS if guide_ids[0] == DISTRESS_GUIDE_ID else intent,
        guide_ids,
        is_confident=is_confident,
    )


def _has_no_subject(message: Message, prediction: Prediction) -> bool:
    return message.concepts <= FOLLOW_UP_CONCEPTS and prediction.topic_margin < SELF_CONTAINED_MARGIN


def needs_context(message: Message, prediction: Prediction) -> bool:
    """Return whether `message` is a short follow-up that only an earlier message can explain."""
    if len(message.words) > MAX_FOLLOW_UP_WORD_COUNT or "everyday" in message.concepts:
        return False
    return prediction.topic_margin < CONFIDENT_MARGIN or _has_no_subject(message, prediction)


def classify_earlier_texts(earlier_texts: Sequence[str]) -> Iterator[tuple[Message, Prediction]]:
    """Yield the latest message first."""
    for text in reversed(earlier_texts[-MAX_CONTEXT_MESSAGE_COUNT:]):
        message = parse_message(text[-MAX_CONTEXT_LENGTH:])
        yield message, classify_message(message)


def _find_context(earlier_texts: Sequence[str]) -> tuple[Message, str] | None:
    """Return the latest message that has a subject, and its guide id."""
    for message, prediction in classify_earlier_texts(earlier_texts):
        if prediction.topic_margin >= CONFIDENT_MARGIN and not _has_no_subject(message, prediction):
            return message, prediction.top_guide_id
    return None


def _find_requested_passages(message: Message, guide_id: str, language: Language) -> Topic | None:
    """Return the part of the guide that `message` asks for, or None if it asks for no part."""
    if message.concepts & SETBACK_CONCEPTS:
        return Topic(Intent.SETBACK, (guide_id,))
    if details := message.concepts & DETAIL_CONCEPTS:
        passages = load_guide_texts(language)[guide_id].passages
        matches = tuple(passage for passage in passages if details & parse_message(passage).concepts)
        return Topic(Intent.QUESTION, (guide_id,), matches)
    if "elaboration" in message.concepts and len(message.words) <= MAX_ELABORATION_WORD_COUNT:
        return Topic(Intent.QUESTION, (guide_id,))
    return None


def _resolve_follow_up(
    message: Message, prediction: Prediction, earlier_texts: Sequence[str], language: Language
) -> Topic | None:
    """Return None if `message` does not continue an earlier one."""
    is_self_contained = prediction.topic_margin >= SELF_CONTAINED_MARGIN or "everyday" in message.concepts
    if is_self_contained or len(message.words) > MAX_FOLLOW_UP_WORD_COUNT:
        return None
    if (context := _find_context(earlier_texts)) is None:
        return None
    context_message, context_guide_id = context
    if "clinic" in message.concepts and load_guide_metadata()[context_guide_id].topic == "law":
        return None
    combined_prediction = classify_message(Message([*context_message.tokens, *message.tokens]))
    if not _has_no_subject(message, prediction):
        combined_prediction = combined_prediction.add_scores(prediction)
        if combined_prediction.top_guide_id != context_guide_id:
            return _select_guides(message, combined_prediction)
    requested_passages = _find_requested_passages(message, context_guide_id, language)
    return requested_passages or _select_guides(message, combined_prediction)


def remove_courtesy_words(message: Message) -> Message:
    return Message([token for token in message.tokens if COURTESY_MEANINGS.isdisjoint(token.meanings)])


def find_topic(
    message: Message, prediction: Prediction, earlier_texts: Sequence[str], language: Language
) -> Topic:
    # "I am not okay" contains an acknowledgement but is not one.
    if message.concepts & {"greeting", "thanks"} and "distress" not in message.concepts:
        intent = Intent.THANKS if "thanks" in message.concepts else Intent.GREETING
        # The classifier reads a greeting as a sign of an unrelated message, whatever follows it.
        message = remove_courtesy_words(message)
        prediction = classify_message(message)
        # "Yes thanks" and "hi, how are you" have the concept but ask for nothing.
        asks_for_more = (
            intent is Intent.THANKS
            and "elaboration" in message.concepts
            and len(message.words) >= MIN_ELABORATION_WORD_COUNT
        )
        is_follow_up = earlier_texts and (
            asks_for_more or message.concepts & (DETAIL_CONCEPTS | SETBACK_CONCEPTS)
        )
        is_request = intent is Intent.GREETING and "clinic" in message.concepts
        if prediction.topic_margin < SUBJECT_AFTER_COURTESY_MARGIN and not (is_follow_up or is_request):
            return Topic(intent, is_confident=False)
    follow_up = _resolve_follow_up(message, prediction, earlier_texts, language)
    return follow_up or _select_guides(message, prediction)
