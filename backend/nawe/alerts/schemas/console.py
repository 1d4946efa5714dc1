"""Requests, responses and socket frames of the dispatcher console."""

from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, RootModel, StringConstraints

from nawe.alerts.lifecycle import AlarmReason, AlertOutcome, AlertSource, AlertState, ResponseStage
from nawe.alerts.schemas.common import (
    ContactStatus,
    EmergencyProfile,
    ErrorFrame,
    HeartbeatFrame,
    HeartbeatReplyFrame,
    Position,
)
from nawe.languages import Language
from nawe.schemas import Schema

MAX_NOTE_LENGTH = 2000


class TimelineKind(StrEnum):
    STARTED = "started"
    PHONE_CONNECTED = "phone_connected"
    CONTACTS_QUEUED = "contacts_queued"
    SMS_CAP_REACHED = "sms_cap_reached"
    DURESS = "duress"
    ESCALATED = "escalated"
    DISPATCHER_DISCONNECTED = "dispatcher_disconnected"
    ACKNOWLEDGED = "acknowledged"
    TAKEN_OVER = "taken_over"
    RESPONDER_SENT = "responder_sent"
    NO_RESPONDER = "no_responder"
    ARRIVED = "arrived"
    NOTE = "note"
    CANCELLED = "cancelled"
    MARKED_SAFE = "marked_safe"
    RESOLVED = "resolved"
    CLEARED = "cleared"


class DispatcherReference(Schema):
    id: UUID
    name: str


class AlertSummary(Schema):
    id: UUID
    version: int
    user_id: UUID
    display_name: str
    state: AlertState
    source: AlertSource
    started_at: datetime
    received_at: datetime
    ack_at: datetime | None
    resolved_at: datetime | None
    cleared_at: datetime | None
    arrival_target_at: datetime
    response: ResponseStage
    responder_eta_at: datetime | None
    arrived_at: datetime | None
    dispatcher: DispatcherReference | None
    alarm: AlarmReason | None
    is_alarming: bool
    urgency: int = Field(description="0 is the most urgent.")
    is_duress: bool
    outcome: AlertOutcome | None
    needs_review: bool
    position: Position | None


class ConsoleContact(Schema):
    id: UUID
    name: str
    phone: str
    status: ContactStatus
    is_retrying: bool
    is_unconfirmed: bool = Field(description="Added without the PIN of the phone's first vault.")


class TimelineEntry(Schema):
    kind: TimelineKind
    at: datetime
    staff_name: str | None
    text: str | None = Field(description="A dispatcher's note.")


class AlertDetail(AlertSummary):
    phone: str
    language: Language
    battery_level: float | None
    is_location_secret: bool
    check_in_note: str | None
    emergency_profile: EmergencyProfile | None
    contacts: list[ConsoleContact]
    trail: list[Position]
    timeline: list[TimelineEntry]
    audio_chunk_count: int


class AlertHistoryPage(Schema):
    alerts: list[AlertSummary]
    next_before: UUID | None = Field(description="Pass as `before` to get the next page.")


class RecordResponseRequest(Schema):
    response: Literal["responder_sent", "no_responder", "arrived"]
    eta_minutes: int | None = Field(default=None, ge=1, le=600)


class CloseAlertRequest(Schema):
    outcome: AlertOutcome
    note: str | None = Field(default=None, max_length=MAX_NOTE_LENGTH)


class AddNoteRequest(Schema):
    text: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_NOTE_LENGTH)]


class AlertWatchFrame(Schema):
    type: Literal["alert.watch"]
    alert_id: UUID | None


class ConsoleClientFrame(RootModel[AlertWatchFrame | HeartbeatFrame]):
    root: AlertWatchFrame | HeartbeatFrame = Field(discriminator="type")


class QueueSnapshotFrame(Schema):
    type: Literal["queue.snapshot"]
    alerts: list[AlertSummary]
    server_time: datetime


class QueueUpdateFrame(Schema):
    type: Literal["queue.update"]
    alerts: list[AlertSummary]
    removed_alert_ids: list[UUID]
    server_time: datetime


class AlertDetailFrame(Schema):
    type: Literal["alert.detail"]
    alert: AlertDetail


class AlertAudioFrame(Schema):
    type: Literal["alert.audio"]
    alert_id: UUID
    sequence: int
    samples: str = Field(description="Base64 of up to one second of 8 kHz mu-law audio.")


class ConsoleServerFrame(
    RootModel[
        QueueSnapshotFrame
        | QueueUpdateFrame
        | AlertDetailFrame
        | AlertAudioFrame
        | HeartbeatReplyFrame
        | ErrorFrame
    ]
):
    pass
