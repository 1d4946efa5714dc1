"""Alerts and everything stored with them."""

from collections.abc import Iterable
from dataclasses import fields
from datetime import datetime, timedelta
from typing import Generic, TypeVar
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import (
    ARRAY,
    BigInteger,
    ColumnElement,
    ForeignKey,
    Identity,
    Index,
    Uuid,
    any_,
    exists,
    false,
    literal,
    text,
)
from sqlalchemy.orm import InstrumentedAttribute, Mapped, composite, mapped_column

from nawe.alerts.lifecycle import AlarmReason, AlertOutcome, AlertSource, AlertState, Lifecycle, ResponseStage
from nawe.alerts.schemas.common import EmergencyProfile, Position
from nawe.alerts.schemas.console import TimelineKind
from nawe.database import Base
from nawe.encryption import EncryptedBytes, EncryptedColumn, EncryptedText
from nawe.languages import Language

ModelT = TypeVar("ModelT", bound=BaseModel)


def match_any(column: InstrumentedAttribute[UUID], ids: Iterable[UUID]) -> ColumnElement[bool]:
    """Like `in_`, with one array parameter, so that the statement is parsed once for every batch size."""
    return column == any_(literal(list(ids), ARRAY(Uuid)))


class EncryptedModel(EncryptedColumn[ModelT], Generic[ModelT]):
    cache_ok = True

    def __init__(self, model: type[ModelT]) -> None:
        super().__init__()
        self.model = model

    def serialize_value(self, value: ModelT) -> bytes:
        return value.model_dump_json().encode()

    def parse_value(self, plaintext: bytes) -> ModelT:
        return self.model.model_validate_json(plaintext)


class Reading(Position):
    battery_level: float | None = None


class Alert(Base):
    """Holds its own copy of her name and number, so that a restore or deletion does not change it."""

    __tablename__ = "alerts"
    __table_args__ = (
        Index("ix_alerts_queue", "state", postgresql_where=text("cleared_at IS NULL")),
        Index(None, "escalation_due_at", postgresql_where=text("escalation_due_at IS NOT NULL")),
        Index(None, "cleared_at", "id"),
        Index(None, "phone_hash", "received_at"),
        Index(None, "resolved_at", postgresql_where=text("NOT is_trail_purged")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    session_id: Mapped[UUID] = mapped_column(index=True)
    version: Mapped[int]
    started_at: Mapped[datetime]
    """On the server's clock."""
    received_at: Mapped[datetime]
    clock_offset: Mapped[timedelta | None]
    """Server clock minus phone clock. None until the phone has sent `alert.start`."""
    display_name: Mapped[str | None] = mapped_column(EncryptedText)
    phone: Mapped[str] = mapped_column(EncryptedText)
    phone_hash: Mapped[bytes]
    language: Mapped[Language]
    battery_level: Mapped[float | None]
    check_in_note: Mapped[str | None] = mapped_column(EncryptedText)
    is_location_secret: Mapped[bool]
    has_earlier_account: Mapped[bool] = mapped_column(server_default=false())
    """The account may be the abuser's, so it cannot read this alert's recipients, link or positions."""
    tracking_token: Mapped[str] = mapped_column(EncryptedText)
    tracking_token_hash: Mapped[bytes] = mapped_column(unique=True)
    handed_over_at: Mapped[datetime | None]
    is_trail_purged: Mapped[bool] = mapped_column(default=False)

    # The fields of `lifecycle`. Queries filter on them; code changes them only through `lifecycle`.
    source: Mapped[AlertSource] = mapped_column()
    state: Mapped[AlertState] = mapped_column()
    response: Mapped[ResponseStage] = mapped_column()
    is_duress: Mapped[bool] = mapped_column()
    dispatcher_id: Mapped[UUID | None] = mapped_column(ForeignKey("staff_members.id"))
    alarm: Mapped[AlarmReason | None] = mapped_column()
    outcome: Mapped[AlertOutcome | None] = mapped_column()
    escalation_due_at: Mapped[datetime | None] = mapped_column()
    ack_at: Mapped[datetime | None] = mapped_column()
    responder_eta_at: Mapped[datetime | None] = mapped_column()
    arrived_at: Mapped[datetime | None] = mapped_column()
    resolved_at: Mapped[datetime | None] = mapped_column()
    cleared_at: Mapped[datetime | None] = mapped_column()
    lifecycle: Mapped[Lifecycle] = composite(Lifecycle, *(field.name for field in fields(Lifecycle)))


def build_disclosure_filter(alert_id: InstrumentedAttribute[UUID | None]) -> ColumnElement[bool]:
    """Match the rows whose `alert_id` is not that of an alert with `has_earlier_account`."""
    return ~exists().where(Alert.id == alert_id, Alert.has_earlier_account)


class AlertContact(Base):
    __tablename__ = "alert_contacts"

    alert_id: Mapped[UUID] = mapped_column(ForeignKey("alerts.id", ondelete="CASCADE"), primary_key=True)
    position: Mapped[int] = mapped_column(primary_key=True)
    contact_id: Mapped[UUID]
    name: Mapped[str] = mapped_column(EncryptedText)
    phone: Mapped[str] = mapped_column(EncryptedText)
    is_unconfirmed: Mapped[bool] = mapped_column(server_default=false())
    message_id: Mapped[UUID | None]
    """The outbox row of the alert SMS. None if the daily limit was reached."""


class AlertPing(Base):
    __tablename__ = "alert_pings"

    alert_id: Mapped[UUID] = mapped_column(ForeignKey("alerts.id", ondelete="CASCADE"), primary_key=True)
    recorded_at: Mapped[datetime] = mapped_column(primary_key=True)
    """The phone's `at` plus the alert's constant `clock_offset`. It orders and deduplicates pings."""
    reading: Mapped[Reading] = mapped_column(EncryptedModel(Reading))


class AlertAudioChunk(Base):
    __tablename__ = "alert_audio_chunks"

    alert_id: Mapped[UUID] = mapped_column(ForeignKey("alerts.id", ondelete="CASCADE"), primary_key=True)
    sequence: Mapped[int] = mapped_column(primary_key=True)
    samples: Mapped[bytes] = mapped_column(EncryptedBytes)


class AlertEvent(Base):
    __tablename__ = "alert_events"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    alert_id: Mapped[UUID] = mapped_column(ForeignKey("alerts.id", ondelete="CASCADE"), index=True)
    kind: Mapped[TimelineKind]
    at: Mapped[datetime]
    staff_id: Mapped[UUID | None] = mapped_column(ForeignKey("staff_members.id"))
    note: Mapped[str | None] = mapped_column(EncryptedText)


class AlertPreference(Base):
    __tablename__ = "alert_preferences"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    is_location_secret: Mapped[bool]
    emergency_profile: Mapped[EmergencyProfile] = mapped_column(EncryptedModel(EmergencyProfile))


class AlertSmsKey(Base):
    """The key of one session's SMS codes. Revoking the session disables it."""

    __tablename__ = "alert_sms_keys"

    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("user_sessions.id", ondelete="CASCADE"), primary_key=True
    )
    key_id: Mapped[bytes] = mapped_column(index=True)
    key: Mapped[bytes] = mapped_column(EncryptedBytes)


class DispatcherPresence(Base):
    __tablename__ = "dispatcher_presence"

    staff_id: Mapped[UUID] = mapped_column(ForeignKey("staff_members.id"), primary_key=True)
    last_seen_at: Mapped[datetime]
