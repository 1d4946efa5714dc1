"""The checks that an assistant's reply must pass before a user sees it."""

import re
from enum import StrEnum

from nawe.chat.content import load_phone_lines
from nawe.chat.language_detection import detect_language
from nawe.chat.masking import normalize_characters
from nawe.chat.schemas import MAX_TURN_LENGTH
from nawe.providers.assistant import AssistantReply, AssistantRequest

_LIST_MARKER = re.compile(r"^ *\d[.)] ", re.MULTILINE)
_NUMBER = re.compile(r"\d+(?:[ \t()*_.–-]{1,3}\d+)*")
_NON_DIGIT = re.compile(r"\D")
_DIGIT_WORDS = (
    "zero|oh|one|two|three|four|five|six|seven|eight|nine|ten|hundred|double|triple"
    "|nul|een|twee|drie|vier|vyf|ses|sewe|agt|nege"
)
_SPELLED_NUMBER = re.compile(rf"(?:\b(?:{_DIGIT_WORDS})\b[\s,-]*){{3,}}", re.IGNORECASE)
# Markdown decodes a character reference, which could hide a digit or a link from these checks.
_LINK_SYNTAX = re.compile(r"://|\]\s*[(\[:]|<[a-z/!]|@\w|&#?\w+;|\b(?:tel|sms|mailto):", re.IGNORECASE)
_DOMAIN = re.compile(r"\b[a-z][a-z0-9-]*(?:\.[a-z]{2,})+\b", re.IGNORECASE)


class ReplyDefect(StrEnum):
    MALFORMED = "malformed"
    UNKNOWN_NUMBER = "unknown_number"
    UNKNOWN_LINK = "unknown_link"
    UNKNOWN_REFERRAL = "unknown_referral"
    WRONG_LANGUAGE = "wrong_language"


def _extract_numbers(text: str) -> set[str]:
    """Return each number's digits, reading "0800 428 428" as one number."""
    return {_NON_DIGIT.sub("", number) for number in _NUMBER.findall(_LIST_MARKER.sub("", text))}


def _extract_domains(text: str) -> set[str]:
    return {domain.lower() for domain in _DOMAIN.findall(text)}


def find_reply_defect(reply: AssistantReply, request: AssistantRequest) -> ReplyDefect | None:
    """A number or domain is known only if it is a helpline's or is in the guides of `request`."""
    if not reply.text.strip() or len(reply.text) > MAX_TURN_LENGTH or "\x00" in reply.text:
        return ReplyDefect.MALFORMED
    text = normalize_characters(reply.text)
    source_text = "\n".join(
        [
            *(guide.full_text for guide in request.guides),
            *(line.number for line in load_phone_lines().values()),
        ]
    )
    if _SPELLED_NUMBER.search(text) or not _extract_numbers(text) <= _extract_numbers(source_text):
        return ReplyDefect.UNKNOWN_NUMBER
    if _LINK_SYNTAX.search(text) or not _extract_domains(text) <= _extract_domains(source_text):
        return ReplyDefect.UNKNOWN_LINK
    if not set(reply.referral_ids) <= request.referrals.keys():
        return ReplyDefect.UNKNOWN_REFERRAL
    if detect_language(text) != request.language:
        return ReplyDefect.WRONG_LANGUAGE
    return None
