"""What a message needs: its intent, the guides that answer it, and whether it is a crisis."""

from collections.abc import Sequence
from dataclasses import dataclass, replace

from nawe.chat.content import load_guide_texts
from nawe.chat.crisis import match_crisis_rules
from nawe.chat.message import Message
from nawe.chat.prediction import CrisisKind, predict_labels
from nawe.chat.ranking import SELF_HARM_GUIDE_ID, RankedGuide, rank_guides
from nawe.languages import Language
from nawe.providers.assistant import Intent

DANGER_GUIDE_ID = "safety-planning"
DISTRESS_GUIDE_ID = "coping-with-trauma"
HIGH_RISK_GUIDE_IDS = frozenset({DANGER_GUIDE_ID, DISTRESS_GUIDE_ID, "what-is-abuse"})
URGENT_GUIDE_IDS = frozenset({"strangulation", "after-rape", "child-abuse"})

CERTAIN_CRISIS_THRESHOLD = 0.7
LIKELY_CRISIS_THRESHOLD = 0.4
CRISIS_THRESHOLD = 0.15
HIGH_RISK_CRISIS_THRESHOLD = 0.1
UNEXPLAINED_CRISIS_THRESHOLD = 0.06

MAX_GUIDE_COUNT = 3
MIN_SECONDARY_SCORE = 8
MIN_SECONDARY_SHARE = 0.6
SELF_CONTAINED_SCORE = 8
NEW_TOPIC_SCORE = 6
MAX_CONTEXT_MESSAGE_COUNT = 3
MAX_FOLLOW_UP_WORD_COUNT = 10
MAX_ELABORATION_WORD_COUNT = 4
MAX_COURTESY_WORD_COUNT = 6
# "Help" with nothing else may be all that she had time to type.
MAX_PLEA_WORD_COUNT = 2

# Each names a detail that a follow-up can ask for and that a guide's passage can contain.
DETAIL_CONCEPTS = frozenset({"cost", "documents", "deadline", "location"})
SETBACK_CONCEPTS = frozenset({"setback", "refusal"})
FOLLOW_UP_CONCEPTS = (
    DETAIL_CONCEPTS | SETBACK_CONCEPTS | {"question", "elaboration", "third_party", "receive"}
)


@dataclass(frozen=True)
class Analysis:
    intent: Intent
    guide_ids: tuple[str, ...] = ()
    passages: tuple[str, ...] = ()
    is_crisis: bool = False
    is_confident: bool = True


def _select_guide_ids(ranking: Sequence[RankedGuide]) -> tuple[str, ...]:
    min_score = max(MIN_SECONDARY_SCORE, MIN_SECONDARY_SHARE * _get_top_score(ranking))
    secondary_guides = [guide for guide in ranking[1:] if guide.score >= min_score]
    return tuple(guide.id for guide in [*ranking[:1], *secondary_guides])[:MAX_GUIDE_COUNT]


def _get_top_score(ranking: Sequence[RankedGuide]) -> float:
    return ranking[0].score if ranking else 0


def _get_top_lexical_score(ranking: Sequence[RankedGuide]) -> float:
    return ranking[0].lexical_score if ranking else 0


def _find_topic(earlier_texts: Sequence[str], language: Language) -> tuple[str, frozenset[str]] | None:
    """Return the guide under discussion and the concepts mentioned since it came up."""
    concepts: frozenset[str] = frozenset()
    topic = None
    for text in reversed(earlier_texts[-MAX_CONTEXT_MESSAGE_COUNT:]):
        message = Message(text)
        concepts |= message.concepts
        if message.concepts <= FOLLOW_UP_CONCEPTS:
            continue
        if ranking := rank_guides(message, language):
            topic = (ranking[0].id, concepts)
            if ranking[0].score >= NEW_TOPIC_SCORE:
                break
    return topic


def _analyze_follow_up(message: Message, guide_id: str, language: Language) -> Analysis | None:
    """Return the part of the guide that `message` asks for, or None if it is not a follow-up."""
    if len(message.words) > MAX_FOLLOW_UP_WORD_COUNT:
        return None
    if message.concepts & SETBACK_CONCEPTS:
        return Analysis(Intent.SETBACK, (guide_id,))
    if details := message.concepts & DETAIL_CONCEPTS:
        passages = load_guide_texts(language)[guide_id].passages
        matches = tuple(passage for passage in passages if details & Message(passage).concepts)
        return Analysis(Intent.QUESTION, (guide_id,), matches)
    if "elaboration" in message.concepts and len(message.words) <= MAX_ELABORATION_WORD_COUNT:
        return Analysis(Intent.QUESTION, (guide_id,))
    return None


def _classify_intent(concepts: frozenset[str], guide_ids: Sequence[str]) -> Intent:
    if not guide_ids:
        return Intent.UNMATCHED
    if guide_ids[0] == DISTRESS_GUIDE_ID:
        return Intent.DISTRESS
    return Intent.DISCLOSURE if "self_victim" in concepts else Intent.QUESTION


def _analyze_topic(message: Message, earlier_texts: Sequence[str], language: Language) -> Analysis:
    ranking = rank_guides(message, language)
    own_score = _get_top_lexical_score(ranking)
    is_short = len(message.words) <= MAX_COURTESY_WORD_COUNT
    has_no_topic = not ranking or (is_short and own_score < NEW_TOPIC_SCORE)
    # "I am not okay" contains an acknowledgement but is not one.
    if has_no_topic and message.concepts & {"greeting", "thanks"} and "distress" not in message.concepts:
        return Analysis(
            Intent.THANKS if "thanks" in message.concepts else Intent.GREETING, is_confident=False
        )
    names_no_subject = message.concepts <= FOLLOW_UP_CONCEPTS
    needs_context = names_no_subject or own_score < SELF_CONTAINED_SCORE
    if needs_context and (topic := _find_topic(earlier_texts, language)):
        topic_guide_id, context_concepts = topic
        ranking = rank_guides(message, language, context_concepts)
        is_same_topic = _get_top_lexical_score(ranking) < NEW_TOPIC_SCORE or ranking[0].id == topic_guide_id
        follow_up = _analyze_follow_up(message, topic_guide_id, language)
        if follow_up and (names_no_subject or is_same_topic):
            return follow_up
    guide_ids = _select_guide_ids(ranking)
    return Analysis(
        _classify_intent(message.concepts, guide_ids),
        guide_ids,
        is_confident=_get_top_score(ranking) >= NEW_TOPIC_SCORE,
    )


def _analyze_crisis(kind: CrisisKind, message: Message, analysis: Analysis, language: Language) -> Analysis:
    if kind is CrisisKind.SELF_HARM:
        guide_ids = tuple(dict.fromkeys((SELF_HARM_GUIDE_ID, *analysis.guide_ids)))
        return Analysis(Intent.QUESTION, guide_ids[:MAX_GUIDE_COUNT], is_crisis=True)
    guide_ids = analysis.guide_ids or (DANGER_GUIDE_ID,)
    # Advice that can wait is linked but not quoted to someone who is in danger now, unless they asked.
    is_requested = "question" in message.concepts and guide_ids[0] not in HIGH_RISK_GUIDE_IDS
    is_quoted = is_requested or guide_ids[0] in URGENT_GUIDE_IDS
    passages = (load_guide_texts(language)[guide_ids[0]].summary,) if is_quoted else ()
    return Analysis(Intent.DANGER, guide_ids, passages, is_crisis=True)


def _detect_crisis(message: Message, analysis: Analysis) -> CrisisKind | None:
    if kind := match_crisis_rules(message):
        return kind
    if analysis.guide_ids[:1] == (SELF_HARM_GUIDE_ID,):
        return CrisisKind.SELF_HARM
    if "plea" in message.concepts and len(message.words) <= MAX_PLEA_WORD_COUNT:
        return CrisisKind.DANGER
    return None


def _choose_crisis_threshold(message: Message, analysis: Analysis) -> float:
    """The better something else explains a message, the more the classifier must show to call it a crisis."""
    if not analysis.is_confident:
        is_harmless = "everyday" in message.concepts or analysis.intent in {Intent.GREETING, Intent.THANKS}
        return CRISIS_THRESHOLD if is_harmless else UNEXPLAINED_CRISIS_THRESHOLD
    return HIGH_RISK_CRISIS_THRESHOLD if analysis.guide_ids[0] in HIGH_RISK_GUIDE_IDS else CRISIS_THRESHOLD


def _analyze_suspected_crisis(message: Message, analysis: Analysis, language: Language) -> Analysis:
    """Return `analysis`, changed as far as the classifier suspects a crisis that no rule names."""
    probabilities = predict_labels(message)
    if sum(probabilities[kind] for kind in CrisisKind) < _choose_crisis_threshold(message, analysis):
        return analysis
    kind = max(CrisisKind, key=probabilities.__getitem__)
    if probabilities[kind] >= CERTAIN_CRISIS_THRESHOLD:
        return _analyze_crisis(kind, message, analysis, language)
    guide_ids = analysis.guide_ids
    if analysis.intent is Intent.DISTRESS or probabilities[kind] >= LIKELY_CRISIS_THRESHOLD:
        guide_id = SELF_HARM_GUIDE_ID if kind is CrisisKind.SELF_HARM else DANGER_GUIDE_ID
        guide_ids = tuple(dict.fromkeys((*guide_ids[: MAX_GUIDE_COUNT - 1], guide_id)))
    # A suspicion is often wrong, so it expands the banner but keeps an answer that was found.
    if analysis.is_confident:
        return replace(analysis, guide_ids=guide_ids, is_crisis=True)
    return Analysis(Intent.CONCERN, guide_ids, is_crisis=True)


def _resembles_self_harm(message: Message) -> bool:
    probabilities = predict_labels(message)
    return probabilities[CrisisKind.SELF_HARM] >= max(
        HIGH_RISK_CRISIS_THRESHOLD, probabilities[CrisisKind.DANGER]
    )


def analyze_message(text: str, language: Language, earlier_texts: Sequence[str] = ()) -> Analysis:
    """`earlier_texts` are the user's own previous messages, oldest first."""
    message = Message(text)
    analysis = _analyze_topic(message, earlier_texts, language)
    kind = _detect_crisis(message, analysis)
    # Words for death, weapons and injuries match the danger rules whoever is doing the harm.
    if kind is CrisisKind.DANGER and _resembles_self_harm(message):
        return Analysis(Intent.CONCERN, (SELF_HARM_GUIDE_ID, DANGER_GUIDE_ID), is_crisis=True)
    if kind:
        return _analyze_crisis(kind, message, analysis, language)
    return _analyze_suspected_crisis(message, analysis, language)


def mentions_crisis(text: str) -> bool:
    return match_crisis_rules(Message(text)) is not None


def load_indexes() -> None:
    """Build every index at start-up, so that no request waits for one."""
    for language in Language:
        analyze_message("start", language)
