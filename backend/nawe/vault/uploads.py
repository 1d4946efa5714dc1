"""Resumable uploads. No database connection is held while a part arrives over a slow link."""

from collections.abc import AsyncIterator
from functools import partial
from http import HTTPStatus
from typing import NoReturn
from uuid import UUID, uuid4

from sqlalchemy import bindparam, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from nawe.accounts.authentication import identify_token, require_active_session
from nawe.accounts.locking import lock_user
from nawe.clock import get_current_time
from nawe.errors import ApiError
from nawe.runtime import Runtime
from nawe.vault.files import describe_upload, get_media_name, is_missing_bytes, lock_file, remove_file
from nawe.vault.models import EvidenceFile
from nawe.vault.multipart import UploadReader
from nawe.vault.quota import require_space_for_file, require_valid_file_size
from nawe.vault.schemas import MAX_PART_SIZE_BYTES, UploadFields, UploadStatus

# Built once, because constructing a statement costs more than running it.
_RECORD_PART = (
    update(EvidenceFile)
    .where(EvidenceFile.media_ref == bindparam("upload_media_ref"))
    .values(received_bytes=func.greatest(EvidenceFile.received_bytes, bindparam("end_offset")))
    .returning(EvidenceFile.received_bytes, EvidenceFile.deleted_at)
)


async def receive_part(
    runtime: Runtime, token: str, evidence_id: UUID, content_type: str, body: AsyncIterator[bytes]
) -> UploadStatus:
    """Authenticate `token`, and only then read `body`."""
    async with runtime.sessions(bind=runtime.autocommit_engine) as db:
        caller = await identify_token(runtime, db, token)
        require_active_session(caller)
        file = await db.get(EvidenceFile, (caller.user.id, evidence_id))
    reader = UploadReader(content_type, body)
    fields = await reader.read_fields()
    require_valid_file_size(fields.size_bytes)
    if file is None or not await _can_resume(runtime, file, fields):
        async with runtime.sessions.begin() as db:
            file = await _start_upload(runtime, db, caller.user.id, evidence_id, fields)
    if file.is_complete:
        return describe_upload(file)
    if fields.offset != file.received_bytes:
        raise _create_offset_error(fields.offset, file.received_bytes)
    end_offset = await _write_part(runtime, file, reader.read_file_chunks())
    if end_offset == file.size_bytes:
        await _verify_hash(runtime, file)
    else:
        runtime.background_calls.start_call(
            partial(runtime.providers.media.precompute_sha256, get_media_name(file), end_offset)
        )
    return await _record_part(runtime, file, end_offset)


def _has_same_content(file: EvidenceFile, fields: UploadFields) -> bool:
    return (file.sha256.hex(), file.size_bytes) == (fields.sha256, fields.size_bytes)


async def _can_resume(runtime: Runtime, file: EvidenceFile, fields: UploadFields) -> bool:
    return (
        file.deleted_at is None
        and _has_same_content(file, fields)
        and not await is_missing_bytes(runtime, file)
    )


def _create_offset_error(offset: int, received_bytes: int) -> ApiError:
    return ApiError(
        HTTPStatus.CONFLICT,
        "offset_mismatch",
        f"offset={offset} does not match receivedBytes={received_bytes}",
    )


async def _start_upload(
    runtime: Runtime, db: AsyncSession, user_id: UUID, evidence_id: UUID, fields: UploadFields
) -> EvidenceFile:
    # Concurrent first parts must not both fit into the same remaining quota.
    await lock_user(db, user_id)
    file = await lock_file(db, user_id, evidence_id)
    if file is not None:
        if await _can_resume(runtime, file, fields):
            return file
        if file.deleted_at is not None:
            raise ApiError(
                HTTPStatus.CONFLICT, "evidence_deleted", f"id={evidence_id} is deleted; undelete it first"
            )
        if file.is_complete and not _has_same_content(file, fields):
            raise ApiError(HTTPStatus.CONFLICT, "evidence_conflict", f"id={evidence_id} holds another sha256")
    if fields.offset != 0:
        raise _create_offset_error(fields.offset, 0)
    if file is not None:
        await remove_file(runtime, db, file)
    await require_space_for_file(runtime, db, user_id, fields.size_bytes)
    file = EvidenceFile(
        user_id=user_id,
        id=evidence_id,
        media_ref=uuid4(),
        enc_iv=bytes.fromhex(fields.enc_iv),
        sha256=bytes.fromhex(fields.sha256),
        size_bytes=fields.size_bytes,
        received_bytes=0,
        updated_at=get_current_time(),
        deleted_at=None,
    )
    db.add(file)
    return file


async def _write_part(runtime: Runtime, file: EvidenceFile, chunks: AsyncIterator[bytes]) -> int:
    """Return the offset after the part. A stalled request and its retry write the same bytes."""
    offset = file.received_bytes
    max_part_size = min(MAX_PART_SIZE_BYTES, file.size_bytes - offset)
    part_size = 0

    async def read_chunks_within_limit() -> AsyncIterator[bytes]:
        nonlocal part_size
        async for chunk in chunks:
            part_size += len(chunk)
            if part_size > max_part_size:
                raise ApiError(
                    HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
                    "part_too_large",
                    f"the part at offset={offset} exceeds {max_part_size} bytes",
                )
            yield chunk

    await runtime.providers.media.write_stream(get_media_name(file), offset, read_chunks_within_limit())
    if part_size == 0:
        raise ApiError(HTTPStatus.UNPROCESSABLE_ENTITY, "evidence_empty", "the part is empty")
    return offset + part_size


async def _verify_hash(runtime: Runtime, upload: EvidenceFile) -> None:
    """Hash the file as stored, and discard the upload if it does not match."""
    if await runtime.providers.media.matches_sha256(get_media_name(upload), upload.sha256):
        return
    async with runtime.sessions.begin() as db:
        file = await db.scalar(
            select(EvidenceFile).where(EvidenceFile.media_ref == upload.media_ref).with_for_update()
        )
        if file is None:
            await _abandon_superseded_part(runtime, upload)
        await remove_file(runtime, db, file)
    raise ApiError(
        HTTPStatus.UNPROCESSABLE_ENTITY,
        "hash_mismatch",
        "the file does not match sha256; upload it again from offset=0",
    )


async def _record_part(runtime: Runtime, upload: EvidenceFile, end_offset: int) -> UploadStatus:
    parameters = {
        "upload_media_ref": upload.media_ref,
        "end_offset": end_offset,
        "updated_at": get_current_time(),
    }
    async with runtime.autocommit_engine.connect() as connection:
        row = (await connection.execute(_RECORD_PART, parameters)).one_or_none()
    if row is None:
        await _abandon_superseded_part(runtime, upload)
    upload.received_bytes, upload.deleted_at = row
    return describe_upload(upload)


async def _abandon_superseded_part(runtime: Runtime, upload: EvidenceFile) -> NoReturn:
    await runtime.providers.media.delete_file(get_media_name(upload))
    raise ApiError(
        HTTPStatus.CONFLICT, "offset_mismatch", "another request restarted the upload while this part arrived"
    )
