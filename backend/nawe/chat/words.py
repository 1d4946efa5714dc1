"""Normalization of text into words, and the other spellings that a word may stand for."""

import re
import unicodedata
from functools import cache

from nawe.chat.content import ContentModel, load_guide_texts, read_content
from nawe.languages import Language

MIN_LOAN_WORD_LENGTH = 3

_IGNORED_CHARACTER = re.compile("['’‘`\u0300-\u036f\u200b-\u200d]")
# Lesotho writes "tsh" as "tš" or "ts'".
_ASPIRATED_TS = re.compile("ts(?:\u030c|['’](?=[aeiou]))")
_WORD = re.compile(r"[a-z0-9]+")
_ELONGATION = re.compile(r"([a-z])\1{2,}")
# A consonant that English doubles and texting does not: "pils", "stabed".
_DOUBLED_CONSONANT = re.compile(r"(?<=[aeiou])[blpt](?=ed$|ing$|s$)")
_DOUBLE_LETTER = re.compile(r"([a-z])\1")


class _Spellings(ContentModel):
    contractions: dict[str, str]
    """Phrases that are written as one word or as several, to the form that the lexicon uses."""
    abbreviations: dict[str, str]
    loan_prefixes: tuple[str, ...]
    """The Nguni and Sesotho prefixes that attach to English words, as in "iprotection"."""
    orthography: dict[str, str]
    """Lesotho's spelling of Sesotho to South Africa's."""


@cache
def _load_spellings() -> _Spellings:
    return read_content("chat/spellings.json", _Spellings)


def split_words(text: str) -> list[str]:
    """Return lower-case ASCII words, without accents, apostrophes or elongated letters."""
    decomposed_text = _ASPIRATED_TS.sub("tsh", unicodedata.normalize("NFKD", text).lower())
    plain_text = _IGNORED_CHARACTER.sub("", decomposed_text)
    words = _WORD.findall(_ELONGATION.sub(r"\1\1", plain_text))
    spaced_text = f" {' '.join(words)} "
    for phrase, replacement in _load_spellings().contractions.items():
        spaced_text = spaced_text.replace(f" {phrase} ", f" {replacement} ")
    return spaced_text.split()


@cache
def load_known_words() -> frozenset[str]:
    """Return the words of the guides, which are spelled correctly."""
    guides = [guide for language in Language for guide in load_guide_texts(language).values()]
    return frozenset(word for guide in guides for word in split_words(guide.full_text))


def expand_abbreviation(word: str) -> str | None:
    return _load_spellings().abbreviations.get(word)


def convert_orthography(word: str) -> str:
    for letters, replacement in _load_spellings().orthography.items():
        word = word.replace(letters, replacement)
    return word


def list_spelling_variants(word: str) -> set[str]:
    variants = {
        word.removeprefix(prefix)
        for prefix in _load_spellings().loan_prefixes
        if word.startswith(prefix) and len(word) - len(prefix) >= MIN_LOAN_WORD_LENGTH
    }
    if len(word) > MIN_LOAN_WORD_LENGTH:
        variants |= {
            word[: match.end()] + word[match.start() :] for match in _DOUBLED_CONSONANT.finditer(word)
        }
    return (variants | {_DOUBLE_LETTER.sub(r"\1", word)}) - {word}
