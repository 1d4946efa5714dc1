"""Requests and responses of the phone's and the reviewers' report routes."""

from datetime import UTC, date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field, StringConstraints

from nawe.reports.models import OfficialType, ReportContent, ReportStatus
from nawe.schemas import Hex32Bytes, Schema

MAX_ATTACHMENT_COUNT = 5
MAX_ATTACHMENT_SIZE_BYTES = 50 * 1024 * 1024
PART_SIZE_BYTES = 256 * 1024


class ReportSubmission(Schema):
    id: UUID
    """Random, and used for nothing else on the phone. A retry repeats it."""
    official_type: OfficialType
    institution: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=200)]
    incident_at: AwareDatetime = Field(ge=datetime(1900, 1, 1, tzinfo=UTC))
    place: Annotated[str, StringConstraints(strip_whitespace=True, max_length=200)] = ""
    description: Annotated[str, StringConstraints(strip_whitespace=True, min_length=20, max_length=5000)]
    anonymous: bool
    attachment_count: int = Field(default=0, ge=0, le=MAX_ATTACHMENT_COUNT)


class ReportReceipt(Schema):
    reference: str
    status_token: str


class ReportStatusRequest(Schema):
    status_token: Hex32Bytes


class AttachmentPart(Schema):
    media_type: str = Field(max_length=200)
    size_bytes: int = Field(ge=1, le=MAX_ATTACHMENT_SIZE_BYTES)
    offset: int = Field(ge=0, multiple_of=PART_SIZE_BYTES)


class AttachmentProgress(Schema):
    position: int
    received_bytes: int
    is_complete: bool


class ReportProgress(Schema):
    status: ReportStatus
    attachments: list[AttachmentProgress]


class ReportFilter(Schema):
    status: ReportStatus | None = None
    official_type: OfficialType | None = None
    institution_key: Hex32Bytes | None = None
    reference: str = Field(default="", max_length=40)
    offset: int = Field(default=0, ge=0, le=10_000_000)


class ReportSummary(Schema):
    id: UUID
    reference: str
    status: ReportStatus
    official_type: OfficialType
    institution: str
    is_anonymous: bool
    attachment_count: int
    submitted_on: date


class ReportPage(Schema):
    reports: list[ReportSummary]
    total_count: int


class Reporter(Schema):
    display_name: str | None
    phone: str


class AttachmentSummary(Schema):
    position: int
    file_name: str
    media_type: str
    size_bytes: int


class ReportDetail(ReportSummary, ReportContent):
    reporter: Reporter | None
    attachments: list[AttachmentSummary]
    """Only those that arrived completely."""


class InstitutionCount(Schema):
    institution_key: str
    institution: str
    report_count: int
    unreceived_count: int


BINARY_CONTENT = {"application/octet-stream": {"schema": {"type": "string", "format": "binary"}}}
