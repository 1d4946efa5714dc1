"""Backup of vault records as opaque blobs."""

import base64
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from nawe.accounts.locking import lock_user
from nawe.clock import get_current_time
from nawe.retention import get_purge_cutoff
from nawe.runtime import Runtime
from nawe.vault.models import VaultRecord
from nawe.vault.quota import require_records_within_quota
from nawe.vault.schemas import MEBIBYTE, RecordPage, RecordResponse, RecordRevision, RecordWrite

# Small enough to arrive before the app's timeout on a poor link. A larger record is a page of its own.
MAX_PAGE_SIZE_BYTES = MEBIBYTE // 4


async def save_records(
    db: AsyncSession, user_id: UUID, writes: Sequence[RecordWrite]
) -> list[RecordRevision]:
    """Store all of `writes` or none. A delayed or repeated write changes nothing."""
    if not writes:
        return []
    newest_writes = {write.id: write for write in sorted(writes, key=lambda write: write.revision)}
    await lock_user(db, user_id)
    statement = insert(VaultRecord).values(
        [
            {
                "user_id": user_id,
                "id": write.id,
                "revision": write.revision,
                "ciphertext": base64.b64decode(write.ciphertext),
            }
            for write in newest_writes.values()
        ]
    )
    await db.execute(
        statement.on_conflict_do_update(
            index_elements=[VaultRecord.user_id, VaultRecord.id],
            set_={
                "revision": statement.excluded.revision,
                "ciphertext": statement.excluded.ciphertext,
                "deleted_at": None,
            },
            where=VaultRecord.revision < statement.excluded.revision,
        )
    )
    await require_records_within_quota(db, user_id)
    rows = await db.execute(
        select(VaultRecord.id, VaultRecord.revision).where(
            VaultRecord.user_id == user_id, VaultRecord.id.in_(newest_writes)
        )
    )
    return [RecordRevision.model_validate(row) for row in rows]


async def list_records(db: AsyncSession, user_id: UUID, after: UUID | None, limit: int) -> RecordPage:
    """Return a page in id order. It includes deleted records, which a restore offers back."""
    size_query = select(VaultRecord.id, func.octet_length(VaultRecord.ciphertext)).where(
        VaultRecord.user_id == user_id
    )
    if after is not None:
        size_query = size_query.where(VaultRecord.id > after)
    candidates = (await db.execute(size_query.order_by(VaultRecord.id).limit(limit + 1))).all()

    page_ids: list[UUID] = []
    page_size_bytes = 0
    for record_id, size_bytes in candidates[:limit]:
        page_size_bytes += size_bytes
        if page_ids and page_size_bytes > MAX_PAGE_SIZE_BYTES:
            break
        page_ids.append(record_id)

    records = await db.scalars(
        select(VaultRecord)
        .where(VaultRecord.user_id == user_id, VaultRecord.id.in_(page_ids))
        .order_by(VaultRecord.id)
    )
    return RecordPage(
        records=[
            RecordResponse(
                id=record.id,
                revision=record.revision,
                ciphertext=base64.b64encode(record.ciphertext).decode(),
                deleted_at=record.deleted_at,
            )
            for record in records
        ],
        next_after=page_ids[-1] if len(candidates) > len(page_ids) else None,
    )


async def delete_record(db: AsyncSession, user_id: UUID, record_id: UUID) -> None:
    await db.execute(
        update(VaultRecord)
        .where(VaultRecord.user_id == user_id, VaultRecord.id == record_id, VaultRecord.deleted_at.is_(None))
        .values(deleted_at=get_current_time())
    )


async def purge_deleted_records(runtime: Runtime) -> None:
    async with runtime.sessions.begin() as db:
        await db.execute(delete(VaultRecord).where(VaultRecord.deleted_at < get_purge_cutoff()))
