"""Removal of identifying details from text before an assistant sees it."""

import re
import unicodedata

_INVISIBLE_CHARACTER = re.compile("[\u00ad\u200b-\u200f\u2060\ufeff]")
_STREET_TYPES = "street|str|st|road|rd|avenue|ave|drive|crescent|lane|straat|weg|laan"
# Order matters: an email address, link or coordinate pair may contain a long number.
_REPLACEMENTS = [
    (re.compile(r"(?<![\w.+-])[\w.+-]+ ?@ ?[\w-]+(?:\.[\w-]+)*"), "[email]"),
    (re.compile(r"(?:https?://|www\.)\S+", re.IGNORECASE), "[link]"),
    (re.compile(r"-?\d{1,3}[.,]\d{3,}[\s,;°SE]+-?\d{1,3}[.,]\d{3,}"), "[location]"),
    # Seven or more digits cover phone, ID, passport, account and case numbers, however they are grouped.
    (re.compile(r"[+(]{0,2}\d(?:[\s()./_–-]{0,3}\d){6,}"), "[number]"),
    (
        re.compile(rf"\b\d{{1,5}}[a-z]?,? (?:[^\W\d]+ ){{1,2}}(?:{_STREET_TYPES})\b", re.IGNORECASE),
        "[address]",
    ),
    (re.compile(r"\b[^\W\d]+(?:straat|laan) \d{1,5}\b|\b\d{1,5} [^\W\d]+(?:straat|laan)\b"), "[address]"),
]


def normalize_characters(text: str) -> str:
    """Replace look-alike characters, such as full-width digits, and drop invisible ones."""
    return _INVISIBLE_CHARACTER.sub("", unicodedata.normalize("NFKC", text))


def mask_identifiers(text: str) -> str:
    masked_text = normalize_characters(text)
    for pattern, placeholder in _REPLACEMENTS:
        masked_text = pattern.sub(placeholder, masked_text)
    return masked_text
