"""Erases the order and time of arrival that PostgreSQL and the file system record by themselves."""

from datetime import date, timedelta

import structlog
from sqlalchemy import select, text, update

from nawe.clock import get_current_date
from nawe.encryption import DecryptionError
from nawe.reports import files
from nawe.reports.models import Report, ReportAttachment
from nawe.runtime import Runtime

# Longer than a day, so that the next run covers a missed one.
_REWRITE_PERIOD = timedelta(days=3)

logger = structlog.get_logger()


async def rewrite_recent_rows(runtime: Runtime) -> None:
    """Give recent rows one transaction id, then store all rows in the order of their random ids."""
    start_date = get_current_date() - _REWRITE_PERIOD
    async with runtime.sessions.begin() as db:
        await db.execute(
            update(Report).where(Report.submitted_on >= start_date).values(submitted_on=Report.submitted_on)
        )
        await db.execute(
            update(ReportAttachment)
            .where(ReportAttachment.updated_on >= start_date)
            .values(updated_on=ReportAttachment.updated_on)
        )
    for statement in (
        "CLUSTER reports USING pk_reports",
        "CLUSTER report_attachments USING pk_report_attachments",
    ):
        async with runtime.sessions.begin() as db:
            # While CLUSTER waits for its lock, for example behind a backup, submissions queue behind it.
            await db.execute(text("SET LOCAL lock_timeout = '2s'"))
            await db.execute(text(statement))


async def rewrite_recent_files(runtime: Runtime) -> None:
    """A file's creation and status-change times cannot be set, so it is replaced with a copy."""
    await rewrite_files(runtime, get_current_date() - _REWRITE_PERIOD)


async def rewrite_files(runtime: Runtime, start_date: date = date.min) -> int:
    """Copy the files changed from `start_date` under the current key, and return the failure count."""
    failure_count = 0
    async with runtime.sessions() as db:
        attachment_ids = list(
            await db.scalars(
                select(ReportAttachment.id)
                .where(ReportAttachment.updated_on >= start_date)
                .order_by(ReportAttachment.id)
            )
        )
    for attachment_id in attachment_ids:
        async with runtime.sessions.begin() as db:
            attachment = await db.get(ReportAttachment, attachment_id, with_for_update=True)
            if attachment is None or attachment.upload.received_bytes == 0:
                continue
            try:
                await files.rewrite_file(runtime, attachment_id)
            except (OSError, DecryptionError):
                logger.exception("report_attachment_rewrite_failed", attachment_id=str(attachment_id))
                failure_count += 1
    return failure_count
