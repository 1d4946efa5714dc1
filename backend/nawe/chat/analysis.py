"""What a message needs: its topic, changed as far as a crisis demands."""

from collections.abc import Sequence
from dataclasses import dataclass

from nawe.chat.classifier import Prediction, classify_message
from nawe.chat.content import SELF_HARM_GUIDE_ID, load_guide_texts
from nawe.chat.crisis import CrisisKind, match_crisis_rules
from nawe.chat.message import Message, parse_message
from nawe.chat.topic import (
    DISTRESS_GUIDE_ID,
    MAX_GUIDE_COUNT,
    SELF_CONTAINED_MARGIN,
    Topic,
    classify_earlier_texts,
    find_topic,
    needs_context,
    remove_courtesy_words,
)
from nawe.languages import Language
from nawe.providers.assistant import Intent
from nawe.service_directory.enums import ServiceCategory

DANGER_GUIDE_ID = "safety-planning"
HIGH_RISK_GUIDE_IDS = frozenset({DANGER_GUIDE_ID, DISTRESS_GUIDE_ID, "what-is-abuse"})
URGENT_GUIDE_IDS = frozenset({"strangulation", "after-rape", "child-abuse"})
SELF_HARM_RELATED_GUIDE_IDS = frozenset({DISTRESS_GUIDE_ID, "after-rape", "help-a-friend"})
REPLY_CRISIS_CONCEPTS = frozenset({"death", "death_threat", "emergency", "injury", "intrusion", "trapped"})

# Limits on `Prediction.crisis_margin`. The first is below zero because a miss costs more than a false alarm.
SUSPECTED_CRISIS_MARGIN = -1.2
CERTAIN_CRISIS_MARGIN = 0.5
MIN_KIND_SCORE_GAP = 1
SEGMENT_WORD_COUNT = 20
# "Help" with nothing else may be all that she had time to type.
MAX_PLEA_WORD_COUNT = 2


@dataclass(frozen=True)
class Analysis:
    intent: Intent
    guide_ids: tuple[str, ...] = ()
    passages: tuple[str, ...] = ()
    is_crisis: bool = False
    service_category: ServiceCategory | None = None


def _find_worst_prediction(message: Message, prediction: Prediction) -> Prediction:
    """A greeting or a long message dilutes a crisis, so the parts of the message are classified too."""
    parts = []
    if len(message.words) > SEGMENT_WORD_COUNT:
        parts = message.split_into_segments(SEGMENT_WORD_COUNT)
    elif "greeting" in message.concepts:
        parts = [remove_courtesy_words(message)]
    crises = [candidate for candidate in map(classify_message, parts) if candidate.crisis_margin > 0]
    return max([prediction, *crises], key=lambda candidate: candidate.crisis_margin)


def _match_explicit_crisis(message: Message) -> CrisisKind | None:
    is_plea = "plea" in message.concepts and len(message.words) <= MAX_PLEA_WORD_COUNT
    return match_crisis_rules(message) or (CrisisKind.DANGER if is_plea else None)


def _choose_crisis_kind(explicit_kind: CrisisKind | None, prediction: Prediction) -> CrisisKind | None:
    """Return None if it is unclear who is doing the harm: words for death, weapons and injuries fit both."""
    scores = prediction.crisis_kind_scores
    self_harm_lead = scores[CrisisKind.SELF_HARM] - scores[CrisisKind.DANGER]
    predicted_kind = CrisisKind.SELF_HARM if self_harm_lead > 0 else CrisisKind.DANGER
    if abs(self_harm_lead) < MIN_KIND_SCORE_GAP:
        return explicit_kind if explicit_kind is CrisisKind.SELF_HARM else None
    return predicted_kind if explicit_kind in {None, predicted_kind} else None


def _analyze_danger(message: Message, topic: Topic, language: Language) -> Analysis:
    guide_ids = topic.guide_ids if topic.is_confident else (DANGER_GUIDE_ID,)
    # Advice that can wait is linked but not quoted to someone who is in danger now, unless they asked.
    is_requested = "question" in message.concepts and guide_ids[0] not in HIGH_RISK_GUIDE_IDS
    is_quoted = is_requested or guide_ids[0] in URGENT_GUIDE_IDS
    passages = (load_guide_texts(language)[guide_ids[0]].summary,) if is_quoted else ()
    return Analysis(Intent.DANGER, guide_ids, passages, is_crisis=True)


def _analyze_crisis(kind: CrisisKind | None, message: Message, topic: Topic, language: Language) -> Analysis:
    match kind:
        case CrisisKind.SELF_HARM:
            guide_ids = [
                guide_id for guide_id in topic.guide_ids[:1] if guide_id in SELF_HARM_RELATED_GUIDE_IDS
            ]
            return Analysis(Intent.QUESTION, (SELF_HARM_GUIDE_ID, *guide_ids), is_crisis=True)
        case CrisisKind.DANGER:
            return _analyze_danger(message, topic, language)
        case None:
            return Analysis(Intent.CONCERN, (SELF_HARM_GUIDE_ID, DANGER_GUIDE_ID), is_crisis=True)


def _analyze_suspected_crisis(explicit_kind: CrisisKind | None, topic: Topic) -> Analysis:
    """A suspicion is often wrong, so it expands the banner but keeps an answer that was found."""
    guide_ids = topic.guide_ids
    if explicit_kind is CrisisKind.SELF_HARM or topic.intent is Intent.DISTRESS:
        guide_ids = (*guide_ids[: MAX_GUIDE_COUNT - 1], SELF_HARM_GUIDE_ID)
    if not topic.is_confident:
        return Analysis(Intent.CONCERN, guide_ids, is_crisis=True)
    return Analysis(topic.intent, guide_ids, topic.passages, is_crisis=True)


def _is_clear_crisis(explicit_kind: CrisisKind | None, prediction: Prediction) -> bool:
    return prediction.crisis_margin >= (SUSPECTED_CRISIS_MARGIN if explicit_kind else CERTAIN_CRISIS_MARGIN)


def _analyze_earlier_crisis(earlier_texts: Sequence[str], language: Language) -> Analysis | None:
    """Return the analysis of the clear crisis that a follow-up continues, or None if there is none."""
    for message, prediction in classify_earlier_texts(earlier_texts):
        worst_prediction = _find_worst_prediction(message, prediction)
        explicit_kind = _match_explicit_crisis(message)
        if _is_clear_crisis(explicit_kind, worst_prediction):
            kind = _choose_crisis_kind(explicit_kind, worst_prediction)
            if kind is CrisisKind.DANGER and prediction.topic_margin >= SELF_CONTAINED_MARGIN:
                # The message also named a subject, whose guide can answer the follow-up.
                return None
            return _analyze_crisis(kind, message, Topic(Intent.UNMATCHED, is_confident=False), language)
        if not needs_context(message, prediction):
            return None
    return None


def _follows_self_harm(earlier_texts: Sequence[str], language: Language) -> bool:
    crisis = _analyze_earlier_crisis(earlier_texts, language)
    return crisis is not None and SELF_HARM_GUIDE_ID in crisis.guide_ids


def analyze_message(text: str, language: Language, earlier_texts: Sequence[str] = ()) -> Analysis:
    """`earlier_texts` are the user's own previous messages, oldest first."""
    message = parse_message(text)
    prediction = classify_message(message)
    topic = find_topic(message, prediction, earlier_texts, language)
    worst_prediction = _find_worst_prediction(message, prediction)
    explicit_kind = _match_explicit_crisis(message)
    if _is_clear_crisis(explicit_kind, worst_prediction):
        kind = _choose_crisis_kind(explicit_kind, worst_prediction)
        # After self-harm, urgent words such as "nobody is answering" may be about either kind.
        if kind is CrisisKind.DANGER and _follows_self_harm(earlier_texts, language):
            kind = None
        return _analyze_crisis(kind, message, topic, language)
    is_follow_up = topic.intent is not Intent.THANKS and needs_context(message, prediction)
    if is_follow_up and not explicit_kind and (crisis := _analyze_earlier_crisis(earlier_texts, language)):
        return crisis
    if explicit_kind or worst_prediction.crisis_margin >= SUSPECTED_CRISIS_MARGIN:
        return _analyze_suspected_crisis(explicit_kind, topic)
    return Analysis(topic.intent, topic.guide_ids, topic.passages, service_category=topic.service_category)


def mentions_crisis(text: str) -> bool:
    """The classifier knows only users' messages, so an assistant's reply is checked by its concepts."""
    message = parse_message(text)
    return match_crisis_rules(message) is not None or not REPLY_CRISIS_CONCEPTS.isdisjoint(message.concepts)


def load_indexes() -> None:
    """Load the classifier, lexicon and thesaurus at start-up, so that no request waits for them."""
    analyze_message("start", Language.ENGLISH)
