"""The SMS outbox."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from nawe.database import Base
from nawe.encryption import EncryptedText
from nawe.providers.sms import SmsFailureReason, SmsStatus


class SmsMessage(Base):
    __tablename__ = "sms_messages"
    __table_args__ = (Index(None, "next_attempt_at", postgresql_where=text("status = 'queued'")),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    """With `created_at`, the source of the provider's deduplication id."""
    reference: Mapped[str] = mapped_column(unique=True)
    """Random; identifies the message in delivery reports."""
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    subject_id: Mapped[UUID | None] = mapped_column(index=True)
    recipient: Mapped[str] = mapped_column(EncryptedText)
    body: Mapped[str] = mapped_column(EncryptedText)
    is_urgent: Mapped[bool]
    status: Mapped[SmsStatus]
    failure_reason: Mapped[SmsFailureReason | None]
    attempt_count: Mapped[int]
    next_attempt_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    created_at: Mapped[datetime] = mapped_column(index=True)
