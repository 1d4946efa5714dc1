"""The reviewers' routes. Every call goes to the audit log."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from fastapi.responses import StreamingResponse

from nawe.dependencies import CurrentRuntime, DbSession
from nawe.reports import files, review
from nawe.reports.models import ReportStatus
from nawe.reports.schemas import BINARY_CONTENT, InstitutionCount, ReportDetail, ReportFilter, ReportPage
from nawe.staff.audit import record_audit_entry
from nawe.staff.dependencies import CurrentReviewer

router = APIRouter(prefix="/staff/reports")


@router.get("")
async def list_reports(
    report_filter: Annotated[ReportFilter, Query()], reviewer: CurrentReviewer, db: DbSession
) -> ReportPage:
    record_audit_entry(db, staff_id=reviewer.id, action="report.list")
    return await review.list_reports(db, report_filter)


@router.get("/institutions")
async def count_reports_by_institution(reviewer: CurrentReviewer, db: DbSession) -> list[InstitutionCount]:
    record_audit_entry(db, staff_id=reviewer.id, action="report.count")
    return await review.count_by_institution(db)


@router.get("/{report_id}")
async def get_report(report_id: UUID, reviewer: CurrentReviewer, db: DbSession) -> ReportDetail:
    report = await review.get_report(db, report_id)
    record_audit_entry(db, staff_id=reviewer.id, action="report.view", subject_id=report.id)
    return await review.describe_report(db, report)


@router.post("/{report_id}/receive")
async def mark_report_received(report_id: UUID, reviewer: CurrentReviewer, db: DbSession) -> ReportDetail:
    report = await review.get_report(db, report_id)
    report.status = ReportStatus.RECEIVED
    record_audit_entry(db, staff_id=reviewer.id, action="report.receive", subject_id=report.id)
    return await review.describe_report(db, report)


@router.get(
    "/{report_id}/attachments/{position}",
    response_class=StreamingResponse,
    responses={200: {"content": BINARY_CONTENT}},
)
async def download_report_attachment(
    report_id: UUID, position: int, reviewer: CurrentReviewer, runtime: CurrentRuntime, db: DbSession
) -> StreamingResponse:
    report = await review.get_report(db, report_id)
    attachment = await review.get_visible_attachment(db, report, position)
    summary = review.summarize_attachment(report, attachment)
    record_audit_entry(db, staff_id=reviewer.id, action="report.open_attachment", subject_id=report.id)
    return StreamingResponse(
        files.read_parts(runtime, attachment.id, summary.size_bytes),
        media_type=summary.media_type,
        headers={
            "Content-Length": str(summary.size_bytes),
            "Content-Disposition": f'attachment; filename="{summary.file_name}"',
            "Content-Security-Policy": "default-src 'none'; sandbox",
            "Cross-Origin-Resource-Policy": "same-origin",
        },
    )
