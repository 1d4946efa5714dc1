"""The languages that the app, its SMS and its web pages are written in."""

from enum import StrEnum


class Language(StrEnum):
    ENGLISH = "en"
    ZULU = "zu"
    XHOSA = "xh"
    AFRIKAANS = "af"
    SESOTHO = "st"
