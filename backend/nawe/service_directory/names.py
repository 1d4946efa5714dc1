"""Normalization of place and service names for comparison."""

import re
import unicodedata


def split_words(text: str) -> list[str]:
    """Return the words of `text` in lower case, without accents or apostrophes."""
    decomposed = unicodedata.normalize("NFKD", text.casefold())
    letters = "".join(char for char in decomposed if not unicodedata.combining(char))
    return re.findall(r"[^\W_]+", re.sub(r"['\u2019`]", "", letters))


def build_name_key(text: str) -> str:
    """Return one key for spellings such as "Kwa-Mashu", "KWA MASHU" and "KwaMashu"."""
    return "".join(split_words(text))
