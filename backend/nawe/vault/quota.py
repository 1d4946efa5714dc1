"""How much one user may store."""

from http import HTTPStatus
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from nawe.errors import ApiError
from nawe.runtime import Runtime
from nawe.vault.models import EvidenceFile, VaultRecord
from nawe.vault.schemas import MAX_EVIDENCE_SIZE_BYTES, MEBIBYTE, VaultUsage

MAX_FILE_COUNT = 20_000
# Records have their own allowance, so that notes and cases are still backed up when files fill the quota.
MAX_RECORD_COUNT = 50_000
RECORD_QUOTA_BYTES = 128 * MEBIBYTE

# Deleting a file frees its quota at once, but the file stays until its purge. This bounds the total.
_QUOTA_FACTOR_WITH_DELETED_FILES = 2


def _create_quota_error(message: str) -> ApiError:
    return ApiError(HTTPStatus.CONFLICT, "quota_exceeded", message)


async def _measure_files(db: AsyncSession, user_id: UUID) -> tuple[int, int, int]:
    """Return the file count, the bytes in use and the bytes including deleted files."""
    total_size = func.sum(EvidenceFile.size_bytes)
    result = await db.execute(
        select(
            func.count(),
            func.coalesce(total_size.filter(EvidenceFile.deleted_at.is_(None)), 0),
            func.coalesce(total_size, 0),
        ).where(EvidenceFile.user_id == user_id)
    )
    file_count, used_bytes, stored_bytes = result.one()
    return file_count, used_bytes, stored_bytes


async def get_usage(runtime: Runtime, db: AsyncSession, user_id: UUID) -> VaultUsage:
    _, used_bytes, _ = await _measure_files(db, user_id)
    record_count = await db.execute(
        select(func.count()).where(VaultRecord.user_id == user_id, VaultRecord.deleted_at.is_(None))
    )
    return VaultUsage(
        used_bytes=used_bytes,
        quota_bytes=runtime.settings.vault_quota_bytes,
        record_count=record_count.scalar_one(),
    )


def require_valid_file_size(size_bytes: int) -> None:
    if size_bytes < 1:
        raise ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY, "evidence_empty", f"sizeBytes={size_bytes} must be positive"
        )
    if size_bytes > MAX_EVIDENCE_SIZE_BYTES:
        raise ApiError(
            HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
            "evidence_too_large",
            f"sizeBytes={size_bytes} exceeds {MAX_EVIDENCE_SIZE_BYTES}",
        )


async def require_space_for_file(runtime: Runtime, db: AsyncSession, user_id: UUID, size_bytes: int) -> None:
    require_valid_file_size(size_bytes)
    quota_bytes = runtime.settings.vault_quota_bytes
    file_count, used_bytes, stored_bytes = await _measure_files(db, user_id)
    if used_bytes + size_bytes > quota_bytes:
        raise _create_quota_error(
            f"usedBytes={used_bytes} plus sizeBytes={size_bytes} exceeds quotaBytes={quota_bytes}"
        )
    if stored_bytes + size_bytes > quota_bytes * _QUOTA_FACTOR_WITH_DELETED_FILES:
        raise _create_quota_error(
            f"storedBytes={stored_bytes}, with files that await their purge, is at its limit"
        )
    if file_count >= MAX_FILE_COUNT:
        raise _create_quota_error(f"the vault holds the maximum of {MAX_FILE_COUNT} files")
    await runtime.providers.media.require_free_space(size_bytes)


async def require_records_within_quota(db: AsyncSession, user_id: UUID) -> None:
    result = await db.execute(
        select(func.count(), func.coalesce(func.sum(func.octet_length(VaultRecord.ciphertext)), 0)).where(
            VaultRecord.user_id == user_id
        )
    )
    record_count, size_bytes = result.one()
    if record_count > MAX_RECORD_COUNT or size_bytes > RECORD_QUOTA_BYTES:
        raise _create_quota_error(
            f"records are limited to {MAX_RECORD_COUNT} and to {RECORD_QUOTA_BYTES} bytes"
        )
