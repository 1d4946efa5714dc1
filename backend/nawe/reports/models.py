"""Misuse reports and their attachments. No column holds a time of day or a sequence number."""

from datetime import date
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from nawe.database import Base
from nawe.reports.padding import PaddedModel
from nawe.schemas import Schema


class OfficialType(StrEnum):
    POLICE = "police"
    COURT = "court"
    HEALTH = "health"
    SOCIAL_SERVICES = "social_services"
    OTHER = "other"


class ReportStatus(StrEnum):
    SUBMITTED = "submitted"
    RECEIVED = "received"


class ReportContent(Schema):
    institution: str
    incident_on: date
    place: str
    description: str


class AttachmentUpload(Schema):
    media_type: str
    size_bytes: int
    received_bytes: int

    @property
    def is_complete(self) -> bool:
        return self.received_bytes == self.size_bytes


class Report(Base):
    __tablename__ = "reports"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    reference: Mapped[str] = mapped_column(unique=True)
    status_token_hash: Mapped[bytes] = mapped_column(unique=True)
    status: Mapped[ReportStatus] = mapped_column(default=ReportStatus.SUBMITTED)
    official_type: Mapped[OfficialType]
    institution_hash: Mapped[bytes] = mapped_column(index=True)
    content: Mapped[ReportContent] = mapped_column(PaddedModel(ReportContent))
    attachment_count: Mapped[int]
    submitted_on: Mapped[date] = mapped_column(index=True)
    is_in_daily_mail: Mapped[bool] = mapped_column(default=False)


class ReportAttachment(Base):
    __tablename__ = "report_attachments"
    __table_args__ = (UniqueConstraint("report_id", "position"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    report_id: Mapped[UUID] = mapped_column(ForeignKey("reports.id", ondelete="CASCADE"))
    position: Mapped[int]
    upload: Mapped[AttachmentUpload] = mapped_column(PaddedModel(AttachmentUpload))
    updated_on: Mapped[date]
