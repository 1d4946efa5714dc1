"""The vault's backup. All content is ciphertext that the server cannot open."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from nawe.database import Base


class VaultRecord(Base):
    __tablename__ = "vault_records"
    __table_args__ = (Index(None, "deleted_at", postgresql_where=text("deleted_at IS NOT NULL")),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    revision: Mapped[int] = mapped_column(BigInteger)
    ciphertext: Mapped[bytes]
    deleted_at: Mapped[datetime | None]


class EvidenceFile(Base):
    __tablename__ = "evidence_files"
    __table_args__ = (
        Index(None, "deleted_at", postgresql_where=text("deleted_at IS NOT NULL")),
        Index(None, "updated_at", postgresql_where=text("received_bytes < size_bytes")),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    media_ref: Mapped[UUID] = mapped_column(unique=True)
    """The file's name. A restarted upload gets a new one, so a stalled request cannot write into it."""
    enc_iv: Mapped[bytes]
    sha256: Mapped[bytes]
    """Of the ciphertext."""
    size_bytes: Mapped[int]
    received_bytes: Mapped[int]
    """Durable bytes. It reaches `size_bytes` only after the file has matched `sha256`."""
    updated_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]

    @property
    def is_complete(self) -> bool:
        return self.received_bytes == self.size_bytes
