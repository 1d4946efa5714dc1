"""A message as words, concepts and the features that similarity and classification use."""

from collections.abc import Iterable
from dataclasses import dataclass
from functools import cache, cached_property
from itertools import combinations, pairwise

from nawe.chat.content import ContentModel, read_content
from nawe.chat.lexicon import load_lexicon
from nawe.chat.words import split_words
from nawe.languages import Language

NGRAM_LENGTH = 4


def list_ngrams(words: Iterable[str]) -> list[str]:
    """Character n-grams survive the affixes and misspellings that defeat whole words."""
    padded_words = [f" {word} " for word in words]
    return [
        word[start : start + NGRAM_LENGTH]
        for word in padded_words
        for start in range(max(1, len(word) - NGRAM_LENGTH + 1))
    ]


class Message:
    def __init__(self, text: str) -> None:
        self.words = split_words(text)

    @cached_property
    def concepts(self) -> frozenset[str]:
        return load_lexicon().find_concepts(self.words)

    @cached_property
    def text_features(self) -> list[str]:
        return list_ngrams(self.words) + [f"{first}+{second}" for first, second in pairwise(self.words)]

    @cached_property
    def concept_features(self) -> list[str]:
        """Concepts are shared by the languages, so through them an example in one serves all five."""
        concepts = [f"@{concept}" for concept in sorted(self.concepts)]
        return concepts + [first + second for first, second in combinations(concepts, 2)]


class _ExampleFile(ContentModel):
    guides: dict[str, list[str]]
    self_harm: list[str]
    danger: list[str]
    unrelated: list[str]


@dataclass(frozen=True)
class Examples:
    """Model-written messages, by what they need."""

    guides: dict[str, list[Message]]
    self_harm: list[Message]
    danger: list[Message]
    unrelated: list[Message]


def _parse_messages(texts: Iterable[str]) -> list[Message]:
    return [Message(text) for text in texts]


@cache
def load_examples(language: Language) -> Examples:
    texts = read_content(f"chat/examples/{language}.json", _ExampleFile)
    return Examples(
        guides={guide_id: _parse_messages(examples) for guide_id, examples in texts.guides.items()},
        self_harm=_parse_messages(texts.self_harm),
        danger=_parse_messages(texts.danger),
        unrelated=_parse_messages(texts.unrelated),
    )
