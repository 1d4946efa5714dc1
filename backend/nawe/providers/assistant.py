"""The interface to the generator of chat replies. Guides, referrals and crisis are decided before it."""

from dataclasses import dataclass
from enum import StrEnum
from typing import Literal, Protocol

from nawe.chat.content import GuideText
from nawe.languages import Language


class Intent(StrEnum):
    QUESTION = "question"
    DISCLOSURE = "disclosure"
    """The user describes violence against themselves."""
    DISTRESS = "distress"
    DANGER = "danger"
    CONCERN = "concern"
    """The message may be a crisis, and it is not clear of which kind."""
    SETBACK = "setback"
    """A follow-up that asks what to do if the guide's steps fail."""
    GREETING = "greeting"
    THANKS = "thanks"
    UNMATCHED = "unmatched"


@dataclass(frozen=True)
class AssistantTurn:
    role: Literal["user", "assistant"]
    text: str


@dataclass(frozen=True)
class AssistantRequest:
    """Holds nothing that identifies or locates the user; `text` and `turns` are masked."""

    language: Language
    text: str
    turns: tuple[AssistantTurn, ...]
    intent: Intent
    guides: tuple[GuideText, ...]
    """Best first, in `language`."""
    passages: tuple[str, ...]
    """The parts of the first guide that answer a follow-up or accompany a danger reply."""
    referrals: dict[str, str]
    """The category of each chosen service by an alias, because its id or name would reveal a town."""


@dataclass(frozen=True)
class AssistantReply:
    text: str
    referral_ids: tuple[str, ...] = ()
    is_crisis: bool = False


class AssistantError(Exception):
    """The assistant gave no usable reply. The message never contains chat text."""


class Assistant(Protocol):
    async def write_reply(self, request: AssistantRequest) -> AssistantReply: ...

    async def aclose(self) -> None: ...
