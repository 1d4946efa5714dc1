"""Lookup of the stems that occur in a word, with tolerance for typing errors.

A stem is stored with its anchors: "^word$", "^prefix", "suffix$" or "infix".
"""

from collections import defaultdict
from collections.abc import Iterable

from rapidfuzz.distance import OSA

from nawe.chat.words import convert_orthography, expand_abbreviation, list_spelling_variants

KEY_LENGTH = 3
MIN_FUZZY_LENGTH = 5
MAX_FUZZY_LENGTH = 30
MIN_SUBSTITUTION_LENGTH = 7
MIN_INFIX_SUBSTITUTION_LENGTH = 8
MIN_FUZZY_INFIX_LENGTH = 7
MIN_TWO_ERROR_LENGTH = 10


def anchor_pattern(pattern: str) -> str:
    """Convert a pattern such as "abus*" to a stem such as "^abus"."""
    start = "" if pattern.startswith("*") else "^"
    end = "" if pattern.endswith("*") else "$"
    stem = f"{start}{pattern.strip('*')}{end}"
    if len(stem) < KEY_LENGTH or not pattern.strip("*").isalnum():
        raise ValueError(f"pattern={pattern!r} is too short or has a character other than a letter or digit")
    return stem


def _count_letters(stem: str) -> int:
    return len(stem.strip("^$"))


def _is_whole_word(stem: str) -> bool:
    return stem.startswith("^") and stem.endswith("$")


def _has_long_stem(stems: Iterable[str]) -> bool:
    return any(_count_letters(stem) >= MIN_FUZZY_LENGTH for stem in stems)


def _is_misspelling(stem: str, fragment: str) -> bool:
    letter_count = _count_letters(stem)
    max_distance = 2 if letter_count >= MIN_TWO_ERROR_LENGTH else 1
    if OSA.distance(stem, fragment, score_cutoff=max_distance) > max_distance:
        return False
    if stem.startswith("^") and stem[:2] != fragment[:2]:
        return False
    if stem.endswith("$") and not fragment.endswith("$"):
        return False
    # A stem without its first or last letter is usually part of another word: "ngishis" and "ngishiya".
    if fragment in stem:
        return False
    # So is a short stem with one different letter: "raped" and "rated".
    is_substitution = len(stem) == len(fragment) and sorted(stem) != sorted(fragment)
    min_length = MIN_SUBSTITUTION_LENGTH if _is_whole_word(stem) else MIN_INFIX_SUBSTITUTION_LENGTH
    return letter_count >= min_length or not is_substitution


class StemIndex:
    def __init__(self, stems: Iterable[str], known_words: frozenset[str]) -> None:
        """`known_words` are spelled correctly, so they never match a stem approximately."""
        self._known_words = known_words
        self._stems_by_head: dict[str, list[str]] = defaultdict(list)
        self._fuzzy_stems_by_head: dict[str, list[str]] = defaultdict(list)
        self._fuzzy_stems_by_tail: dict[str, list[str]] = defaultdict(list)
        for stem in stems:
            self._stems_by_head[stem[:KEY_LENGTH]].append(stem)
            if _count_letters(stem) >= (MIN_FUZZY_LENGTH if _is_whole_word(stem) else MIN_FUZZY_INFIX_LENGTH):
                # One error leaves either the head or the tail of a stem intact.
                self._fuzzy_stems_by_head[stem[:KEY_LENGTH]].append(stem)
                self._fuzzy_stems_by_tail[stem[-KEY_LENGTH:]].append(stem)

    def find_stems(self, word: str) -> set[str]:
        stems = self._find_exact_stems(word)
        if expansion := expand_abbreviation(word):
            return stems | self._find_exact_stems(expansion)
        if word in self._known_words or len(word) > MAX_FUZZY_LENGTH:
            return stems
        if (converted_word := convert_orthography(word)) != word:
            stems |= self._find_exact_stems(converted_word)
        if f"^{word}$" in stems or _has_long_stem(stems):
            return stems
        for variant in list_spelling_variants(word):
            stems |= self._find_exact_stems(variant)
        if len(word) < MIN_FUZZY_LENGTH or _has_long_stem(stems):
            return stems
        return stems | self._find_misspelled_stems(word)

    def _find_exact_stems(self, word: str) -> set[str]:
        anchored_word = f"^{word}$"
        return {
            stem
            for start in range(len(anchored_word) - KEY_LENGTH + 1)
            for stem in self._stems_by_head.get(anchored_word[start : start + KEY_LENGTH], ())
            if anchored_word.startswith(stem, start)
        }

    def _find_misspelled_stems(self, word: str) -> set[str]:
        anchored_word = f"^{word}$"
        stems = set()
        for start in range(len(anchored_word) - KEY_LENGTH + 1):
            end = start + KEY_LENGTH
            key = anchored_word[start:end]
            for stem in self._fuzzy_stems_by_head.get(key, ()):
                if _starts_with_misspelling(anchored_word[start:], stem):
                    stems.add(stem)
            for stem in self._fuzzy_stems_by_tail.get(key, ()):
                if _ends_with_misspelling(anchored_word[:end], stem):
                    stems.add(stem)
        return stems


def _may_be_misspelling(stem: str, fragment: str) -> bool:
    """Reject most candidates with one comparison, before the three that an insertion or deletion needs."""
    return OSA.distance(stem, fragment, score_cutoff=2) <= 2


def _starts_with_misspelling(text: str, stem: str) -> bool:
    length = len(stem)
    return _may_be_misspelling(stem, text[:length]) and any(
        _is_misspelling(stem, text[: length + offset]) for offset in (0, -1, 1)
    )


def _ends_with_misspelling(text: str, stem: str) -> bool:
    length = len(stem)
    return _may_be_misspelling(stem, text[-length:]) and any(
        _is_misspelling(stem, text[-(length + offset) :]) for offset in (0, -1, 1)
    )
