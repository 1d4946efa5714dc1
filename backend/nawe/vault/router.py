"""Routes of the vault backup: records, evidence files and receipts."""

from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Body, Query, Request
from fastapi.responses import FileResponse

from nawe.accounts.authentication import BearerToken, CurrentUser
from nawe.body_limits import DEFAULT_MAX_BODY_SIZE_BYTES, limit_body_size
from nawe.dependencies import CurrentRuntime, DbSession
from nawe.signing import PublicKey
from nawe.vault import files, quota, receipts, records, uploads
from nawe.vault.multipart import FILE_FIELD_NAME
from nawe.vault.schemas import (
    MAX_PART_SIZE_BYTES,
    MAX_RECORD_BATCH_COUNT,
    MAX_RECORD_BATCH_SIZE_BYTES,
    Receipt,
    ReceiptRequest,
    RecordPage,
    RecordRevision,
    RecordWrite,
    UploadFields,
    UploadStatus,
    VaultUsage,
)

_BINARY_MEDIA_TYPE = "application/octet-stream"
_BINARY_SCHEMA = {"type": "string", "format": "binary"}
_UPLOAD_PROPERTIES = {**UploadFields.model_json_schema()["properties"], FILE_FIELD_NAME: _BINARY_SCHEMA}
# Declared by hand, because FastAPI reads a `Form` or `UploadFile` body in full before it authenticates.
_UPLOAD_REQUEST_BODY = {
    "required": True,
    "content": {
        "multipart/form-data": {
            "schema": {
                "type": "object",
                "properties": _UPLOAD_PROPERTIES,
                "required": list(_UPLOAD_PROPERTIES),
            }
        }
    },
}

router = APIRouter(tags=["vault"])


@router.put("/vault/records")
@limit_body_size(MAX_RECORD_BATCH_SIZE_BYTES)
async def save_vault_records(
    writes: Annotated[list[RecordWrite], Body(max_length=MAX_RECORD_BATCH_COUNT)],
    user: CurrentUser,
    db: DbSession,
) -> list[RecordRevision]:
    return await records.save_records(db, user.id, writes)


@router.get("/vault/records")
async def list_vault_records(
    user: CurrentUser,
    db: DbSession,
    after: UUID | None = None,
    limit: Annotated[int, Query(ge=1, le=MAX_RECORD_BATCH_COUNT)] = MAX_RECORD_BATCH_COUNT,
) -> RecordPage:
    """A page may hold fewer than `limit` records and still not be the last."""
    return await records.list_records(db, user.id, after, limit)


@router.delete("/vault/records/{record_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_vault_record(record_id: UUID, user: CurrentUser, db: DbSession) -> None:
    """Schedule the purge, 14 days from the first call."""
    await records.delete_record(db, user.id, record_id)


@router.get("/vault/usage")
async def get_vault_usage(user: CurrentUser, runtime: CurrentRuntime, db: DbSession) -> VaultUsage:
    return await quota.get_usage(runtime, db, user.id)


@router.put("/evidence/{evidence_id}", openapi_extra={"requestBody": _UPLOAD_REQUEST_BODY})
@limit_body_size(MAX_PART_SIZE_BYTES + DEFAULT_MAX_BODY_SIZE_BYTES)
async def upload_evidence_part(
    evidence_id: UUID, request: Request, token: BearerToken, runtime: CurrentRuntime
) -> UploadStatus:
    """Append one part of at most 4 MiB. `part` must be the last field."""
    content_type = request.headers.get("content-type", "")
    return await uploads.receive_part(runtime, token, evidence_id, content_type, request.stream())


@router.get("/evidence/{evidence_id}/upload")
async def get_evidence_upload(
    evidence_id: UUID,
    user: CurrentUser,
    runtime: CurrentRuntime,
    db: DbSession,
    size_bytes: Annotated[int | None, Query(alias="sizeBytes")] = None,
) -> UploadStatus:
    """Return the offset to resume from. With `sizeBytes`, refuse a new file that would not fit."""
    return await files.get_upload_status(runtime, db, user.id, evidence_id, size_bytes)


@router.get(
    "/evidence/{evidence_id}",
    response_class=FileResponse,
    responses={
        status: {"content": {_BINARY_MEDIA_TYPE: {"schema": _BINARY_SCHEMA}}}
        for status in (HTTPStatus.OK.value, HTTPStatus.PARTIAL_CONTENT.value)
    },
)
async def download_evidence(
    evidence_id: UUID, user: CurrentUser, runtime: CurrentRuntime, db: DbSession
) -> FileResponse:
    """Return the ciphertext, or the bytes that the Range header selects."""
    path = await files.get_download_path(runtime, db, user.id, evidence_id)
    return FileResponse(path, media_type=_BINARY_MEDIA_TYPE)


@router.delete("/evidence/{evidence_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_evidence(evidence_id: UUID, user: CurrentUser, db: DbSession) -> None:
    """Schedule the purge, 14 days from the first call."""
    await files.delete_file(db, user.id, evidence_id)


@router.post("/evidence/{evidence_id}/undeletion")
async def undelete_evidence(evidence_id: UUID, user: CurrentUser, db: DbSession) -> UploadStatus:
    """Cancel the purge. `isComplete` is false if the server does not hold the file."""
    return await files.undelete_file(db, user.id, evidence_id)


@router.post("/receipts")
async def create_receipt(request: ReceiptRequest, user: CurrentUser, runtime: CurrentRuntime) -> Receipt:
    return await receipts.issue_receipt(runtime, user.id, request.commitment)


@router.get("/receipts/public-keys")
async def list_receipt_public_keys(runtime: CurrentRuntime) -> list[PublicKey]:
    """The current signing key, then the retired ones. Needs no sign-in."""
    return receipts.list_public_keys(runtime)
