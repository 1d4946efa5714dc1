"""What a message needs: its intent, the guides that answer it, and whether it is a crisis."""

from collections.abc import Sequence
from dataclasses import dataclass

from nawe.chat.content import load_guide_texts
from nawe.chat.crisis import CrisisKind, detect_crisis
from nawe.chat.lexicon import load_lexicon
from nawe.chat.ranking import RankedGuide, rank_guides
from nawe.chat.words import split_words
from nawe.languages import Language
from nawe.providers.assistant import Intent

SELF_HARM_GUIDE_ID = "suicidal-thoughts"
DANGER_GUIDE_ID = "safety-planning"
DISTRESS_GUIDE_ID = "coping-with-trauma"

MAX_GUIDE_COUNT = 3
MIN_SECONDARY_SCORE = 6
SELF_CONTAINED_SCORE = 7
NEW_TOPIC_SCORE = 5
MAX_CONTEXT_MESSAGE_COUNT = 3
MAX_FOLLOW_UP_WORD_COUNT = 10
MAX_ELABORATION_WORD_COUNT = 4

# Each names a detail that a follow-up can ask for and that a guide's passage can contain.
DETAIL_CONCEPTS = frozenset({"cost", "documents", "deadline", "location"})
SETBACK_CONCEPTS = frozenset({"setback", "refusal"})


@dataclass(frozen=True)
class Analysis:
    intent: Intent
    guide_ids: tuple[str, ...] = ()
    passages: tuple[str, ...] = ()
    is_crisis: bool = False


@dataclass(frozen=True)
class _Message:
    words: list[str]
    concepts: frozenset[str]


def _parse_message(text: str) -> _Message:
    words = split_words(text)
    return _Message(words, load_lexicon().find_concepts(words))


def _select_guide_ids(ranking: Sequence[RankedGuide]) -> tuple[str, ...]:
    secondary_guides = [guide for guide in ranking[1:] if guide.score >= MIN_SECONDARY_SCORE]
    return tuple(guide.id for guide in [*ranking[:1], *secondary_guides])[:MAX_GUIDE_COUNT]


def _get_top_score(ranking: Sequence[RankedGuide]) -> float:
    return ranking[0].score if ranking else 0


def _find_topic(earlier_texts: Sequence[str], language: Language) -> tuple[str, frozenset[str]] | None:
    """Return the guide under discussion and the concepts mentioned since it came up."""
    concepts: frozenset[str] = frozenset()
    topic = None
    for text in reversed(earlier_texts[-MAX_CONTEXT_MESSAGE_COUNT:]):
        message = _parse_message(text)
        concepts |= message.concepts
        if ranking := rank_guides(message.words, message.concepts, language):
            topic = (ranking[0].id, concepts)
            if ranking[0].score >= NEW_TOPIC_SCORE:
                break
    return topic


def _analyze_follow_up(message: _Message, guide_id: str, language: Language) -> Analysis | None:
    """Return the part of the guide that `message` asks for, or None if it is not a follow-up."""
    if len(message.words) > MAX_FOLLOW_UP_WORD_COUNT:
        return None
    if message.concepts & SETBACK_CONCEPTS:
        return Analysis(Intent.SETBACK, (guide_id,))
    if details := message.concepts & DETAIL_CONCEPTS:
        passages = load_guide_texts(language)[guide_id].passages
        matches = tuple(passage for passage in passages if details & _parse_message(passage).concepts)
        return Analysis(Intent.QUESTION, (guide_id,), matches)
    if "elaboration" in message.concepts and len(message.words) <= MAX_ELABORATION_WORD_COUNT:
        return Analysis(Intent.QUESTION, (guide_id,))
    return None


def _classify_intent(concepts: frozenset[str], guide_ids: Sequence[str]) -> Intent:
    if not guide_ids:
        if "thanks" in concepts:
            return Intent.THANKS
        return Intent.GREETING if "greeting" in concepts else Intent.UNMATCHED
    if guide_ids[0] == DISTRESS_GUIDE_ID:
        return Intent.DISTRESS
    return Intent.DISCLOSURE if "self_victim" in concepts else Intent.QUESTION


def _analyze_topic(message: _Message, earlier_texts: Sequence[str], language: Language) -> Analysis:
    ranking = rank_guides(message.words, message.concepts, language)
    own_score = _get_top_score(ranking)
    is_courtesy = not ranking and bool(message.concepts & {"greeting", "thanks"})
    needs_context = own_score < SELF_CONTAINED_SCORE and not is_courtesy
    if needs_context and (topic := _find_topic(earlier_texts, language)):
        topic_guide_id, context_concepts = topic
        ranking = rank_guides(message.words, message.concepts, language, context_concepts)
        is_same_topic = _get_top_score(ranking) < NEW_TOPIC_SCORE or ranking[0].id == topic_guide_id
        if is_same_topic and (follow_up := _analyze_follow_up(message, topic_guide_id, language)):
            return follow_up
    guide_ids = _select_guide_ids(ranking)
    return Analysis(_classify_intent(message.concepts, guide_ids), guide_ids)


def _analyze_danger(guide_ids: tuple[str, ...], language: Language) -> Analysis:
    # Advice on planning ahead is linked but not quoted to someone who is in danger now.
    guide = load_guide_texts(language)[guide_ids[0]]
    passages = () if guide_ids[0] == DANGER_GUIDE_ID else (guide.summary,)
    return Analysis(Intent.DANGER, guide_ids, passages, is_crisis=True)


def analyze_message(text: str, language: Language, earlier_texts: Sequence[str] = ()) -> Analysis:
    """`earlier_texts` are the user's own previous messages, oldest first."""
    message = _parse_message(text)
    analysis = _analyze_topic(message, earlier_texts, language)
    crisis_kinds = detect_crisis(message.concepts)
    if CrisisKind.DANGER in crisis_kinds and CrisisKind.SELF_HARM not in crisis_kinds:
        return _analyze_danger(analysis.guide_ids or (DANGER_GUIDE_ID,), language)
    if crisis_kinds or analysis.guide_ids[:1] == (SELF_HARM_GUIDE_ID,):
        guide_ids = tuple(dict.fromkeys((SELF_HARM_GUIDE_ID, *analysis.guide_ids)))[:MAX_GUIDE_COUNT]
        return Analysis(Intent.QUESTION, guide_ids, is_crisis=True)
    return analysis


def mentions_crisis(text: str) -> bool:
    return bool(detect_crisis(_parse_message(text).concepts))


def load_indexes() -> None:
    """Build every index at start-up, so that no request waits for one."""
    for language in Language:
        analyze_message("", language)
