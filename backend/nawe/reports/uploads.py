"""Resumable attachment uploads. No database connection is held while a part arrives."""

from collections.abc import AsyncIterator
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.requests import ClientDisconnect

from nawe.clock import get_current_date
from nawe.errors import ApiError
from nawe.rate_limits import RateLimit
from nawe.reports import files
from nawe.reports.models import AttachmentUpload, Report, ReportAttachment
from nawe.reports.schemas import PART_SIZE_BYTES, AttachmentPart, AttachmentProgress
from nawe.reports.submission import get_report_by_token
from nawe.runtime import Runtime

# Both count bytes. The limit per report keeps one sender's retries from exhausting the anonymous budget.
_REPORT_LIMIT = RateLimit("report-attachment-bytes", f"{300 * 1024**2}/day", is_shared=False)
_NAMED_LIMIT = RateLimit("named-attachment-bytes", f"{500 * 1024**2}/day")


def describe_progress(attachment: ReportAttachment) -> AttachmentProgress:
    return AttachmentProgress(
        position=attachment.position,
        received_bytes=attachment.upload.received_bytes,
        is_complete=attachment.upload.is_complete,
    )


async def list_attachments(db: AsyncSession, report_id: UUID) -> list[ReportAttachment]:
    query = select(ReportAttachment).where(ReportAttachment.report_id == report_id)
    return list(await db.scalars(query.order_by(ReportAttachment.position)))


async def _enforce_limits(runtime: Runtime, report: Report) -> None:
    limiter = runtime.rate_limiter
    await limiter.enforce_limit(_REPORT_LIMIT, str(report.id), cost=PART_SIZE_BYTES)
    if report.user_id is None:
        rate = f"{runtime.settings.anonymous_attachment_daily_bytes}/day"
        budget = RateLimit("anonymous-attachment-bytes", rate, is_shared=False)
        await limiter.enforce_limit(budget, "all", cost=PART_SIZE_BYTES)
    else:
        await limiter.enforce_limit(_NAMED_LIMIT, str(report.user_id), cost=PART_SIZE_BYTES)


async def _read_part(body: AsyncIterator[bytes], part: AttachmentPart) -> bytes:
    """The route's body limit bounds what this holds in memory."""
    expected_size = min(PART_SIZE_BYTES, part.size_bytes - part.offset)
    try:
        content = b"".join([chunk async for chunk in body])
    except ClientDisconnect:
        content = b""
    if not content or len(content) != expected_size:
        raise ApiError(
            HTTPStatus.BAD_REQUEST,
            "malformed_upload",
            f"the part at offset={part.offset} has {len(content)} bytes, expected {expected_size}",
        )
    return content


async def _create_attachment(db: AsyncSession, report: Report, position: int, part: AttachmentPart) -> None:
    upload = AttachmentUpload(media_type=part.media_type, size_bytes=part.size_bytes, received_bytes=0)
    await db.execute(
        insert(ReportAttachment)
        .values(report_id=report.id, position=position, upload=upload, updated_on=get_current_date())
        .on_conflict_do_nothing()
    )


def _is_next_part(upload: AttachmentUpload, part: AttachmentPart) -> bool:
    """Offset 0 always is: it restarts the upload."""
    return part.offset == 0 or (part.offset, part.size_bytes) == (upload.received_bytes, upload.size_bytes)


async def receive_part(
    runtime: Runtime, status_token: str, position: int, part: AttachmentPart, body: AsyncIterator[bytes]
) -> AttachmentProgress:
    """Check `status_token` and the limits, and only then read `body`."""
    async with runtime.sessions.begin() as db:
        report = await get_report_by_token(db, status_token)
        if position >= report.attachment_count:
            raise ApiError(
                HTTPStatus.NOT_FOUND,
                "attachment_not_found",
                f"position={position} is outside attachmentCount={report.attachment_count}",
            )
        await _enforce_limits(runtime, report)
        await runtime.providers.media.require_free_space(files.get_padded_size(part.size_bytes))
        # The row commits before its file exists, so that a crash leaves no file that a purge would miss.
        await _create_attachment(db, report, position, part)
    content = await _read_part(body, part)
    async with runtime.sessions.begin() as db:
        attachment = await db.scalar(
            select(ReportAttachment).filter_by(report_id=report.id, position=position).with_for_update()
        )
        if attachment is None:
            raise ApiError(HTTPStatus.NOT_FOUND, "report_not_found", "the report was purged")
        if not attachment.upload.is_complete:
            await _store_part(runtime, attachment, part, content)
        return describe_progress(attachment)


async def _store_part(
    runtime: Runtime, attachment: ReportAttachment, part: AttachmentPart, content: bytes
) -> None:
    if not _is_next_part(attachment.upload, part):
        raise ApiError(
            HTTPStatus.CONFLICT,
            "offset_mismatch",
            f"offset={part.offset} does not continue receivedBytes={attachment.upload.received_bytes}",
        )
    upload = AttachmentUpload(
        media_type=part.media_type, size_bytes=part.size_bytes, received_bytes=part.offset + len(content)
    )
    await files.write_part(runtime, attachment.id, part.offset, content, is_last=upload.is_complete)
    attachment.upload = upload
    attachment.updated_on = get_current_date()
