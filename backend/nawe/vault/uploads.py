"""Resumable uploads. No database connection is held while a part arrives over a slow link."""

from collections.abc import AsyncIterator
from http import HTTPStatus
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from nawe.accounts.locking import lock_user
from nawe.clock import get_current_time
from nawe.errors import ApiError
from nawe.runtime import Runtime
from nawe.vault.files import describe_upload, get_media_name, is_missing_bytes, lock_file, remove_file
from nawe.vault.models import EvidenceFile
from nawe.vault.quota import require_space_for_file, require_valid_file_size
from nawe.vault.schemas import MAX_PART_SIZE_BYTES, UploadFields, UploadStatus


async def receive_part(
    runtime: Runtime, user_id: UUID, evidence_id: UUID, fields: UploadFields, chunks: AsyncIterator[bytes]
) -> UploadStatus:
    require_valid_file_size(fields.size_bytes)
    async with runtime.sessions.begin() as db:
        file = await _find_or_start_upload(runtime, db, user_id, evidence_id, fields)
    if file.is_complete:
        return describe_upload(file)
    if fields.offset != file.received_bytes:
        raise _create_offset_error(fields.offset, file.received_bytes)
    end_offset = await _write_part(runtime, file, chunks)
    return await _record_part(runtime, file, end_offset)


def _create_offset_error(offset: int, received_bytes: int) -> ApiError:
    return ApiError(
        HTTPStatus.CONFLICT,
        "offset_mismatch",
        f"offset={offset} does not match receivedBytes={received_bytes}",
    )


async def _find_or_start_upload(
    runtime: Runtime, db: AsyncSession, user_id: UUID, evidence_id: UUID, fields: UploadFields
) -> EvidenceFile:
    if fields.offset == 0:
        # Concurrent first parts must not both fit into the same remaining quota.
        await lock_user(db, user_id)
    file = await lock_file(db, user_id, evidence_id)
    if file is not None:
        if file.deleted_at is not None:
            raise ApiError(
                HTTPStatus.CONFLICT, "evidence_deleted", f"id={evidence_id} is deleted; undelete it first"
            )
        is_same_content = (file.sha256.hex(), file.size_bytes) == (fields.sha256, fields.size_bytes)
        if is_same_content and not await is_missing_bytes(runtime, file):
            return file
        if file.is_complete and not is_same_content:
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
    async with runtime.providers.media.open_for_writing(get_media_name(file), offset) as output:
        async for chunk in chunks:
            part_size += len(chunk)
            if part_size > max_part_size:
                raise ApiError(
                    HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
                    "part_too_large",
                    f"the part at offset={offset} exceeds {max_part_size} bytes",
                )
            await output.write(chunk)
    if part_size == 0:
        raise ApiError(HTTPStatus.UNPROCESSABLE_ENTITY, "evidence_empty", "the part is empty")
    return offset + part_size


async def _record_part(runtime: Runtime, upload: EvidenceFile, end_offset: int) -> UploadStatus:
    is_corrupt = end_offset == upload.size_bytes and not await runtime.providers.media.matches_sha256(
        get_media_name(upload), upload.sha256
    )
    async with runtime.sessions.begin() as db:
        file = await lock_file(db, upload.user_id, upload.id)
        if file is None or file.media_ref != upload.media_ref:
            # Another request restarted the upload while this part arrived.
            await runtime.providers.media.delete_file(get_media_name(upload))
            raise _create_offset_error(upload.received_bytes, describe_upload(file).received_bytes)
        if not is_corrupt:
            file.received_bytes = max(file.received_bytes, end_offset)
            file.updated_at = get_current_time()
            return describe_upload(file)
        await remove_file(runtime, db, file)
    raise ApiError(
        HTTPStatus.UNPROCESSABLE_ENTITY,
        "hash_mismatch",
        "the file does not match sha256; upload it again from offset=0",
    )
