"""Detection of concepts in a message, in any mix of the five languages. docs/chat.md has the syntax."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from functools import cache

from nawe.chat.content import read_content
from nawe.chat.stems import StemIndex, anchor_pattern
from nawe.chat.words import load_known_words
from nawe.languages import Language

GAP_MARKER = ".."
MAX_GAP_WORD_COUNT = 4
# Lists correctly spelled words that would otherwise pass for a misspelled stem.
NEUTRAL_CONCEPT = "ordinary"


@dataclass(frozen=True)
class _Slot:
    stems: frozenset[str]
    max_preceding_gap: int


@dataclass(frozen=True)
class _Term:
    concept: str
    slots: tuple[_Slot, ...]


def _parse_term(concept: str, source: str) -> _Term:
    slots = []
    gap = 0
    for part in source.split():
        if part == GAP_MARKER:
            gap = MAX_GAP_WORD_COUNT
        else:
            slots.append(_Slot(frozenset(anchor_pattern(pattern) for pattern in part.split("|")), gap))
            gap = 0
    return _Term(concept, tuple(slots))


def _match_slots(slots: Sequence[_Slot], stems_by_word: Sequence[set[str]], start: int) -> bool:
    if not slots:
        return True
    end = min(start + slots[0].max_preceding_gap + 1, len(stems_by_word))
    for index in range(start, end):
        if not slots[0].stems.isdisjoint(stems_by_word[index]) and _match_slots(
            slots[1:], stems_by_word, index + 1
        ):
            return True
    return False


class Lexicon:
    def __init__(self, terms_by_concept: Mapping[str, Sequence[str]], known_words: frozenset[str]) -> None:
        terms = [
            _parse_term(concept, source)
            for concept, sources in terms_by_concept.items()
            for source in sources
        ]
        self.concepts = frozenset(terms_by_concept)
        self.stem_index = StemIndex(
            {stem for term in terms for slot in term.slots for stem in slot.stems}, known_words
        )
        self._terms_by_first_stem: dict[str, list[_Term]] = defaultdict(list)
        for term in terms:
            for stem in term.slots[0].stems:
                self._terms_by_first_stem[stem].append(term)

    def find_concepts(self, stems_by_word: Sequence[set[str]]) -> frozenset[str]:
        concepts = frozenset(
            term.concept
            for index, stems in enumerate(stems_by_word)
            for stem in stems
            for term in self._terms_by_first_stem.get(stem, ())
            if _match_slots(term.slots[1:], stems_by_word, index + 1)
        )
        return concepts - {NEUTRAL_CONCEPT}


@cache
def load_lexicon() -> Lexicon:
    terms_by_concept: dict[str, list[str]] = defaultdict(list)
    for language in Language:
        for concept, terms in read_content(f"chat/lexicon/{language}.json", dict[str, list[str]]).items():
            terms_by_concept[concept].extend(terms)
    return Lexicon(terms_by_concept, load_known_words())
