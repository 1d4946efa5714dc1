"""Requests, responses and socket frames of the phone."""

from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import (
    AfterValidator,
    Field,
    RootModel,
    ValidationError,
    ValidatorFunctionWrapHandler,
    WrapValidator,
)

from nawe.alerts.lifecycle import AlertOutcome, AlertSource, AlertState, ResponseStage
from nawe.alerts.schemas.common import (
    AuthFrame,
    ClockTime,
    ContactStatus,
    EmergencyProfile,
    ErrorFrame,
    EventReference,
    HeartbeatFrame,
    HeartbeatReplyFrame,
    LocationFix,
)
from nawe.languages import Language
from nawe.schemas import Schema, require_storable_text
from nawe.signing import SignedDocument

MAX_PINGS_PER_REQUEST = 100
MAX_AGE_MS = 10 * 365 * 24 * 3600 * 1000


def _drop_invalid(value: object, handler: ValidatorFunctionWrapHandler) -> object:
    """Replace an invalid optional value with None, because it must not stop an alert."""
    try:
        return handler(value)
    except ValidationError:
        return None


DropInvalid = WrapValidator(_drop_invalid)
BatteryLevel = Annotated[Annotated[float, Field(ge=0, le=1)] | None, DropInvalid]
AgeMs = Annotated[Annotated[float, Field(ge=0, le=MAX_AGE_MS)] | None, DropInvalid]
DisplayName = Annotated[
    Annotated[str, Field(max_length=100), AfterValidator(require_storable_text)] | None, DropInvalid
]
OptionalFix = Annotated[LocationFix | None, DropInvalid]


class AlertRecipient(Schema):
    id: UUID
    name: str
    phone: str
    notify_on_panic: bool = True


def _drop_invalid_recipients(value: object, handler: ValidatorFunctionWrapHandler) -> object:
    """Keep the valid entries. An invalid list means nobody, never the server's older list."""
    if value is None:
        return None
    entries = value if isinstance(value, list) else []
    return handler([entry for entry in entries if _drop_invalid([entry], handler) is not None])


Recipients = Annotated[list[AlertRecipient] | None, WrapValidator(_drop_invalid_recipients)]


class EarlierAccount(Schema):
    """An account that the phone left for a newer one, possibly without its PIN."""

    display_name: DisplayName = None
    contacts: Recipients = None
    is_location_secret: bool = False


EarlierAccounts = Annotated[list[EarlierAccount] | None, DropInvalid, Field(description="Oldest first.")]


class StartAlertRequest(Schema):
    alert_id: UUID
    started_at: Annotated[ClockTime | None, DropInvalid] = None
    age_ms: AgeMs = None
    location: OptionalFix = None
    battery_level: BatteryLevel = None
    display_name: DisplayName = None
    language: Annotated[Language | None, DropInvalid] = None
    contacts: Recipients = None
    earlier_accounts: EarlierAccounts = None
    final_state: Annotated[Literal["cancelled", "resolved"] | None, DropInvalid] = None
    is_duress: Annotated[bool | None, DropInvalid] = None
    is_covert: Annotated[bool | None, DropInvalid] = None
    is_location_secret: Annotated[bool | None, DropInvalid] = None


class PingReport(LocationFix):
    battery_level: BatteryLevel = None


class AddPingsRequest(Schema):
    pings: list[PingReport] = Field(max_length=MAX_PINGS_PER_REQUEST)


class CancelAlertRequest(Schema):
    elapsed_ms: float = Field(ge=0, le=MAX_AGE_MS)


class ResolveAlertRequest(Schema):
    is_duress: bool = False


class PhoneAlertContact(Schema):
    id: UUID
    name: str
    status: ContactStatus


class PhoneAlert(Schema):
    id: UUID
    version: int
    state: AlertState
    source: AlertSource
    started_at: datetime
    ack_at: datetime | None
    resolved_at: datetime | None
    response: ResponseStage
    responder_eta_at: datetime | None
    arrival_target_at: datetime | None
    is_unanswered: bool
    is_duress: bool
    outcome: AlertOutcome | None
    contacts: list[PhoneAlertContact]
    server_time: datetime


class AlertPreferences(Schema):
    is_location_secret: bool
    emergency_profile: EmergencyProfile


class InboundSmsConfiguration(Schema):
    phone: str
    key_id: str = Field(description="Base64 of 4 bytes.")
    key: str = Field(description="Base64 of the 32-byte HMAC-SHA256 key.")


class AlertConfiguration(Schema):
    control_room_phone: str
    inbound_sms: InboundSmsConfiguration | None


class PracticeMessageRequest(Schema):
    contact_id: UUID


class LatestContactStatus(Schema):
    contact_id: UUID
    status: ContactStatus


class AlertHandover(Schema):
    alert_id: UUID
    started_at: datetime
    audio_duration_ms: int
    timeline: SignedDocument


class AlertStartFrame(StartAlertRequest):
    type: Literal["alert.start"]


class PingFrame(PingReport):
    type: Literal["ping"]
    alert_id: UUID


class AlertCancelFrame(CancelAlertRequest):
    type: Literal["alert.cancel"]
    alert_id: UUID


class AlertResolveFrame(ResolveAlertRequest):
    type: Literal["alert.resolve"]
    alert_id: UUID


PhoneEvent = AuthFrame | HeartbeatFrame | AlertStartFrame | PingFrame | AlertCancelFrame | AlertResolveFrame


class PhoneClientFrame(RootModel[PhoneEvent]):
    root: PhoneEvent = Field(discriminator="type")


AlertStateEvent = Literal["alert.active", "alert.acknowledged", "alert.resolved", "alert.cancelled"]


class AlertStateFrame(Schema):
    type: AlertStateEvent
    alert_id: UUID
    alert: PhoneAlert


class ContactStatusFrame(Schema):
    type: Literal["contact.status"]
    alert_id: UUID
    contact_id: UUID
    status: ContactStatus


class EventAckFrame(EventReference):
    type: Literal["event.ack"]


class PhoneServerFrame(
    RootModel[AlertStateFrame | ContactStatusFrame | EventAckFrame | HeartbeatReplyFrame | ErrorFrame]
):
    pass
