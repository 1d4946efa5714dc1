"""The phone's report routes. Only a named submission carries a session token."""

from typing import Annotated

from fastapi import APIRouter, Header, Path, Query, Request

from nawe.accounts.authentication import OptionalUser
from nawe.body_limits import limit_body_size
from nawe.dependencies import ClientAddress, CurrentRuntime, DbSession
from nawe.reports import staff_router, submission, uploads
from nawe.reports.schemas import (
    BINARY_CONTENT,
    PART_SIZE_BYTES,
    AttachmentPart,
    AttachmentProgress,
    ReportProgress,
    ReportReceipt,
    ReportStatusRequest,
    ReportSubmission,
)
from nawe.schemas import Hex32Bytes

_BINARY_BODY = {"required": True, "content": BINARY_CONTENT}

router = APIRouter(tags=["reports"])
router.include_router(staff_router.router)


@router.post("/reports")
async def submit_report(
    body: ReportSubmission, user: OptionalUser, address: ClientAddress, runtime: CurrentRuntime, db: DbSession
) -> ReportReceipt:
    return await submission.submit_report(runtime, db, body, user, address)


@router.post("/reports/status")
async def get_report_status(body: ReportStatusRequest, db: DbSession) -> ReportProgress:
    """A POST, so that neither a URL nor a cache holds the token."""
    report = await submission.get_report_by_token(db, body.status_token)
    attachments = await uploads.list_attachments(db, report.id)
    return ReportProgress(
        status=report.status,
        attachments=[uploads.describe_progress(attachment) for attachment in attachments],
    )


@router.put("/reports/attachments/{position}", openapi_extra={"requestBody": _BINARY_BODY})
@limit_body_size(PART_SIZE_BYTES)
async def upload_report_attachment_part(
    position: Annotated[int, Path(ge=0)],
    part: Annotated[AttachmentPart, Query()],
    status_token: Annotated[Hex32Bytes, Header(alias="Status-Token")],
    request: Request,
    runtime: CurrentRuntime,
) -> AttachmentProgress:
    return await uploads.receive_part(runtime, status_token, position, part, request.stream())
