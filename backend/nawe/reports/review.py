"""What reviewers read and change."""

from http import HTTPStatus
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from nawe.accounts.models import User
from nawe.errors import ApiError
from nawe.reports.media_types import get_safe_file_type
from nawe.reports.models import Report, ReportAttachment, ReportStatus
from nawe.reports.schemas import (
    AttachmentSummary,
    InstitutionCount,
    ReportDetail,
    Reporter,
    ReportFilter,
    ReportPage,
    ReportSummary,
)
from nawe.reports.uploads import list_attachments
from nawe.reports.visibility import build_visibility_filter, is_attachment_visible

_PAGE_SIZE = 50
_MAX_INSTITUTION_COUNT = 500


def _summarize_report(report: Report) -> ReportSummary:
    return ReportSummary(
        id=report.id,
        reference=report.reference,
        status=report.status,
        official_type=report.official_type,
        institution=report.content.institution,
        is_anonymous=report.user_id is None,
        attachment_count=report.attachment_count,
        submitted_on=report.submitted_on,
    )


def _build_conditions(report_filter: ReportFilter) -> list[ColumnElement[bool]]:
    conditions: list[ColumnElement[bool]] = [build_visibility_filter()]
    if report_filter.status is not None:
        conditions.append(Report.status == report_filter.status)
    if report_filter.official_type is not None:
        conditions.append(Report.official_type == report_filter.official_type)
    if report_filter.institution_key is not None:
        conditions.append(Report.institution_hash == bytes.fromhex(report_filter.institution_key))
    if characters := "".join(report_filter.reference.replace("-", " ").split()).upper():
        conditions.append(func.replace(Report.reference, "-", "").contains(characters, autoescape=True))
    return conditions


async def list_reports(db: AsyncSession, report_filter: ReportFilter) -> ReportPage:
    """Within a day the order is that of the random references, never that of arrival."""
    conditions = _build_conditions(report_filter)
    reports = await db.scalars(
        select(Report)
        .where(*conditions)
        .order_by(Report.submitted_on.desc(), Report.reference)
        .offset(report_filter.offset)
        .limit(_PAGE_SIZE)
    )
    total_count = await db.scalar(select(func.count()).select_from(Report).where(*conditions))
    return ReportPage(reports=[_summarize_report(report) for report in reports], total_count=total_count or 0)


async def count_by_institution(db: AsyncSession) -> list[InstitutionCount]:
    """Spellings that differ only in case, spacing or punctuation count as one institution."""
    counts = (
        select(
            func.min(Report.reference).label("sample_reference"),
            func.count().label("report_count"),
            func.count().filter(Report.status == ReportStatus.SUBMITTED).label("unreceived_count"),
        )
        .where(build_visibility_filter())
        .group_by(Report.institution_hash)
        .subquery()
    )
    rows = await db.execute(
        select(Report, counts.c.report_count, counts.c.unreceived_count)
        .join(counts, Report.reference == counts.c.sample_reference)
        .order_by(counts.c.report_count.desc(), Report.reference)
        .limit(_MAX_INSTITUTION_COUNT)
    )
    return [
        InstitutionCount(
            institution_key=sample.institution_hash.hex(),
            institution=sample.content.institution,
            report_count=report_count,
            unreceived_count=unreceived_count,
        )
        for sample, report_count, unreceived_count in rows
    ]


async def get_report(db: AsyncSession, report_id: UUID) -> Report:
    report = await db.scalar(select(Report).where(Report.id == report_id, build_visibility_filter()))
    if report is None:
        raise ApiError(HTTPStatus.NOT_FOUND, "report_not_found", f"no report has id={report_id}")
    return report


async def get_visible_attachment(db: AsyncSession, report: Report, position: int) -> ReportAttachment:
    for attachment in await list_attachments(db, report.id):
        if attachment.position == position and is_attachment_visible(report, attachment):
            return attachment
    raise ApiError(HTTPStatus.NOT_FOUND, "attachment_not_found", f"position={position} has not arrived")


def summarize_attachment(report: Report, attachment: ReportAttachment) -> AttachmentSummary:
    media_type, extension = get_safe_file_type(attachment.upload.media_type)
    return AttachmentSummary(
        position=attachment.position,
        file_name=f"{report.reference}-{attachment.position + 1}.{extension}",
        media_type=media_type,
        size_bytes=attachment.upload.size_bytes,
    )


async def describe_report(db: AsyncSession, report: Report) -> ReportDetail:
    user = None if report.user_id is None else await db.get(User, report.user_id)
    attachments = await list_attachments(db, report.id)
    return ReportDetail(
        **dict(_summarize_report(report)) | dict(report.content),
        reporter=None if user is None else Reporter.model_validate(user),
        attachments=[
            summarize_attachment(report, attachment)
            for attachment in attachments
            if is_attachment_visible(report, attachment)
        ],
    )
