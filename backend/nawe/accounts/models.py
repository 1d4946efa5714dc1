"""Users, their sessions, their contacts and sign-in codes."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from nawe.clock import get_current_time
from nawe.database import Base
from nawe.encryption import EncryptedBytes, EncryptedText
from nawe.languages import Language


class User(Base):
    """An account. A phone number is not unique, because prepaid numbers are reassigned."""

    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    phone: Mapped[str] = mapped_column(EncryptedText)
    language: Mapped[Language]
    display_name: Mapped[str | None] = mapped_column(EncryptedText)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    deletion_requested_at: Mapped[datetime | None] = mapped_column(index=True)


class SessionState(StrEnum):
    ACTIVE = "active"
    REPLACED = "replaced"
    """The account was restored on another phone. This one may only raise alerts."""
    REVOKED = "revoked"


class UserSession(Base):
    __tablename__ = "user_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    phone: Mapped[str] = mapped_column(EncryptedText)
    """The number verified on this phone. It differs from the user's after a restore elsewhere."""
    state: Mapped[SessionState] = mapped_column(default=SessionState.ACTIVE)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class TrustedContact(Base):
    __tablename__ = "trusted_contacts"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    position: Mapped[int]
    name: Mapped[str] = mapped_column(EncryptedText)
    phone: Mapped[str] = mapped_column(EncryptedText)
    notify_on_panic: Mapped[bool]


class VaultKey(Base):
    """What a restore needs. Without the recovery code, none of it helps to guess the PIN."""

    __tablename__ = "vault_keys"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    recovery_id_hash: Mapped[bytes] = mapped_column(unique=True)
    pin_hash: Mapped[bytes] = mapped_column(EncryptedBytes)
    wrapped_private_key: Mapped[bytes] = mapped_column(EncryptedBytes)
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time, onupdate=get_current_time)


class RestoreAttempts(Base):
    """Wrong proofs per recovery id, known or not, so that a lockout does not reveal which ids exist."""

    __tablename__ = "restore_attempts"

    recovery_id_hash: Mapped[bytes] = mapped_column(primary_key=True)
    failure_count: Mapped[int]
    last_failed_at: Mapped[datetime] = mapped_column(index=True)


class VerificationCode(Base):
    __tablename__ = "verification_codes"

    phone_hash: Mapped[bytes] = mapped_column(primary_key=True)
    code_hash: Mapped[bytes]
    language: Mapped[Language]
    attempt_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime] = mapped_column(index=True)
