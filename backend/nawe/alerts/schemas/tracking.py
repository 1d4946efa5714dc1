"""Requests and socket frames of the tracking page."""

from datetime import datetime
from enum import StrEnum
from typing import Literal

from pydantic import Field, RootModel

from nawe.alerts.lifecycle import AlertOutcome, AlertState, ResponseStage
from nawe.alerts.schemas.common import (
    AuthFrame,
    ErrorFrame,
    HeartbeatFrame,
    HeartbeatReplyFrame,
    Position,
)
from nawe.languages import Language
from nawe.schemas import Schema


class LocationSharing(StrEnum):
    LIVE = "live"
    SECRET = "secret"  # noqa: S105 - a sharing mode, not a credential
    ENDED = "ended"
    EXPIRED = "expired"


class TrackingRequest(Schema):
    token: str = Field(max_length=64)


class TrackedAlert(Schema):
    display_name: str
    language: Language
    state: AlertState
    response: ResponseStage
    outcome: AlertOutcome | None
    started_at: datetime
    resolved_at: datetime | None
    responder_eta_at: datetime | None
    location_sharing: LocationSharing
    position: Position | None
    control_room_phone: str


class TrackingUpdateFrame(Schema):
    type: Literal["tracking.update"]
    alert: TrackedAlert
    trail: list[Position] = Field(description="Positions to append, oldest first.")
    server_time: datetime


class TrackingClientFrame(RootModel[AuthFrame | HeartbeatFrame]):
    root: AuthFrame | HeartbeatFrame = Field(discriminator="type")


class TrackingServerFrame(RootModel[TrackingUpdateFrame | HeartbeatReplyFrame | ErrorFrame]):
    pass
