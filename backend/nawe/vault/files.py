"""Stored evidence files: status, download, deletion and purge."""

from datetime import timedelta
from http import HTTPStatus
from pathlib import Path
from uuid import UUID

import structlog
from sqlalchemy import and_, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from nawe.clock import get_current_time
from nawe.errors import ApiError
from nawe.retention import get_purge_cutoff
from nawe.runtime import Runtime
from nawe.vault.models import EvidenceFile
from nawe.vault.quota import require_space_for_file
from nawe.vault.schemas import UploadStatus

ABANDONED_UPLOAD_RETENTION = timedelta(days=14)

_PURGE_BATCH_SIZE = 100

logger = structlog.get_logger()


def get_user_directory_name(user_id: UUID) -> str:
    return f"vault/{user_id}"


def get_media_name(file: EvidenceFile) -> str:
    return f"{get_user_directory_name(file.user_id)}/{file.media_ref}"


def describe_upload(file: EvidenceFile | None) -> UploadStatus:
    if file is None:
        return UploadStatus(received_bytes=0, is_complete=False, is_deleted=False)
    return UploadStatus(
        received_bytes=file.received_bytes,
        is_complete=file.is_complete,
        is_deleted=file.deleted_at is not None,
    )


async def lock_file(db: AsyncSession, user_id: UUID, evidence_id: UUID) -> EvidenceFile | None:
    return await db.get(EvidenceFile, (user_id, evidence_id), with_for_update=True)


async def is_missing_bytes(runtime: Runtime, file: EvidenceFile) -> bool:
    """Whether the media directory lacks acknowledged bytes, as after a restore of an older backup."""
    if await runtime.providers.media.get_size(get_media_name(file)) >= file.received_bytes:
        return False
    logger.error("evidence_bytes_missing", media_ref=str(file.media_ref))
    return True


async def remove_file(runtime: Runtime, db: AsyncSession, file: EvidenceFile) -> None:
    """The bytes go first: if the commit fails, the row remains and the removal is repeated."""
    await runtime.providers.media.delete_file(get_media_name(file))
    await db.delete(file)
    await db.flush()


async def get_upload_status(
    runtime: Runtime, db: AsyncSession, user_id: UUID, evidence_id: UUID, size_bytes: int | None
) -> UploadStatus:
    file = await db.get(EvidenceFile, (user_id, evidence_id))
    if file is None and size_bytes is not None:
        await require_space_for_file(runtime, db, user_id, size_bytes)
    if file is not None and await is_missing_bytes(runtime, file):
        return describe_upload(None)
    return describe_upload(file)


async def get_download_path(runtime: Runtime, db: AsyncSession, user_id: UUID, evidence_id: UUID) -> Path:
    file = await db.get(EvidenceFile, (user_id, evidence_id))
    if file is None or not file.is_complete or file.deleted_at is not None:
        raise ApiError(HTTPStatus.NOT_FOUND, "evidence_not_found", f"no complete file has id={evidence_id}")
    if await is_missing_bytes(runtime, file):
        raise ApiError(
            HTTPStatus.SERVICE_UNAVAILABLE, "service_unavailable", "the file is not in the media directory"
        )
    return runtime.providers.media.get_path(get_media_name(file))


async def delete_file(db: AsyncSession, user_id: UUID, evidence_id: UUID) -> None:
    file = await lock_file(db, user_id, evidence_id)
    if file is not None and file.deleted_at is None:
        file.deleted_at = get_current_time()


async def undelete_file(db: AsyncSession, user_id: UUID, evidence_id: UUID) -> UploadStatus:
    """The quota is not checked: it must never stop the user from undoing a forced deletion."""
    file = await lock_file(db, user_id, evidence_id)
    if file is not None:
        file.deleted_at = None
    return describe_upload(file)


async def purge_files(runtime: Runtime) -> None:
    """Remove deleted files after the grace period, and abandoned uploads."""
    is_abandoned = and_(
        EvidenceFile.received_bytes < EvidenceFile.size_bytes,
        EvidenceFile.updated_at < get_current_time() - ABANDONED_UPLOAD_RETENTION,
    )
    due_files = (
        select(EvidenceFile)
        .where(or_(EvidenceFile.deleted_at < get_purge_cutoff(), is_abandoned))
        .limit(_PURGE_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    while True:
        async with runtime.sessions.begin() as db:
            files = (await db.scalars(due_files)).all()
            for file in files:
                await remove_file(runtime, db, file)
        if len(files) < _PURGE_BATCH_SIZE:
            return
