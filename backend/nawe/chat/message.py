"""A message as words, lexicon concepts and thesaurus meanings."""

from collections.abc import Sequence
from typing import NamedTuple

from nawe.chat.lexicon import load_lexicon
from nawe.chat.thesaurus import find_meanings
from nawe.chat.words import split_words


class Token(NamedTuple):
    word: str
    lexicon_stems: set[str]
    meanings: list[str]


class Message:
    def __init__(self, tokens: Sequence[Token]) -> None:
        self.tokens = tokens
        self.words = [token.word for token in tokens]
        self.meanings = [meaning for token in tokens for meaning in token.meanings]
        self.concepts = load_lexicon().find_concepts([token.lexicon_stems for token in tokens])

    def split_into_segments(self, word_count: int) -> list["Message"]:
        """The last segment overlaps the one before it, so that each has `word_count` words."""
        last_start = len(self.tokens) - word_count
        starts = [*range(0, last_start, word_count), last_start]
        return [Message(self.tokens[start : start + word_count]) for start in starts]


def parse_message(text: str) -> Message:
    words = split_words(text)
    token_by_word = {
        word: Token(word, load_lexicon().stem_index.find_stems(word), find_meanings(word))
        for word in set(words)
    }
    return Message([token_by_word[word] for word in words])
