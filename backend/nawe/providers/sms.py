"""The interface to an SMS provider."""

from dataclasses import dataclass
from enum import StrEnum
from typing import Protocol


class SmsStatus(StrEnum):
    QUEUED = "queued"
    SENT = "sent"
    """The provider accepted the message."""
    DELIVERED = "delivered"
    FAILED = "failed"


class SmsFailureReason(StrEnum):
    BLOCKED = "blocked"
    """The recipient replied STOP."""
    UNDELIVERABLE = "undeliverable"
    REJECTED = "rejected"
    """The provider refused the request as invalid."""
    EXPIRED = "expired"
    """The provider did not accept the message before it expired."""


@dataclass(frozen=True)
class SmsSubmission:
    to: str
    body: str
    deduplication_id: int
    """A 31-bit integer. The provider sends one message however often it is submitted."""
    reference: str
    """At most 20 characters; the provider returns it in delivery reports."""


@dataclass(frozen=True)
class SmsOutcome:
    status: SmsStatus
    failure_reason: SmsFailureReason | None = None


class SmsGatewayError(Exception):
    """The message may or may not have been accepted; submit it again with the same deduplication_id."""


class SmsGateway(Protocol):
    async def send_sms(self, submission: SmsSubmission) -> SmsOutcome: ...

    async def aclose(self) -> None: ...
