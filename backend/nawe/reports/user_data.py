"""Export and purge of one user's named reports. Nothing ties an anonymous report to a user."""

from uuid import UUID

from pydantic import JsonValue
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from nawe.reports import files
from nawe.reports.models import Report, ReportAttachment
from nawe.reports.review import describe_report
from nawe.runtime import Runtime


async def export_user_data(runtime: Runtime, db: AsyncSession, user_id: UUID) -> JsonValue:
    """Attachments are only listed. They are copies of vault items, which the phone exports."""
    reports = await db.scalars(select(Report).where(Report.user_id == user_id).order_by(Report.submitted_on))
    return [(await describe_report(db, report)).model_dump(mode="json") for report in reports.all()]


async def purge_user_data(runtime: Runtime, db: AsyncSession, user_id: UUID) -> None:
    attachment_ids = await db.scalars(
        select(ReportAttachment.id).join(Report).where(Report.user_id == user_id).with_for_update()
    )
    for attachment_id in attachment_ids:
        await files.delete_file(runtime, attachment_id)
