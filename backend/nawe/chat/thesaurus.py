"""The meanings of single words, through which an example in one language serves all five."""

from collections import defaultdict
from functools import cache

from nawe.chat.content import read_content
from nawe.chat.stems import StemIndex, anchor_pattern
from nawe.chat.words import load_known_words


@cache
def _load_meanings_by_stem() -> dict[str, set[str]]:
    meanings_by_stem = defaultdict(set)
    for meaning, patterns_by_language in read_content("chat/thesaurus.json", dict[str, list[str]]).items():
        for pattern in " ".join(patterns_by_language).split():
            meanings_by_stem[anchor_pattern(pattern)].add(meaning)
    return meanings_by_stem


@cache
def _load_stem_index() -> StemIndex:
    return StemIndex(_load_meanings_by_stem(), load_known_words())


def find_meanings(word: str) -> list[str]:
    meanings_by_stem = _load_meanings_by_stem()
    return sorted(
        {meaning for stem in _load_stem_index().find_stems(word) for meaning in meanings_by_stem[stem]}
    )
