"""Export and purge of one user's vault backup."""

from uuid import UUID

from pydantic import JsonValue
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from nawe.runtime import Runtime
from nawe.vault.files import get_user_directory_name
from nawe.vault.models import EvidenceFile, VaultRecord


async def export_user_data(runtime: Runtime, db: AsyncSession, user_id: UUID) -> JsonValue:
    """List what is stored. The content is ciphertext; the phone exports its plaintext."""
    files = await db.scalars(select(EvidenceFile).where(EvidenceFile.user_id == user_id))
    records = await db.execute(
        select(VaultRecord.id, func.octet_length(VaultRecord.ciphertext), VaultRecord.deleted_at).where(
            VaultRecord.user_id == user_id
        )
    )
    return {
        "encryptedFiles": [
            {
                "id": str(file.id),
                "sizeBytes": file.size_bytes,
                "receivedBytes": file.received_bytes,
                "ciphertextSha256": file.sha256.hex(),
                "updatedAt": file.updated_at.isoformat(),
                "deletedAt": file.deleted_at.isoformat() if file.deleted_at else None,
            }
            for file in files
        ],
        "encryptedRecords": [
            {
                "id": str(record_id),
                "sizeBytes": size_bytes,
                "deletedAt": deleted_at.isoformat() if deleted_at else None,
            }
            for record_id, size_bytes, deleted_at in records
        ],
    }


async def purge_user_data(runtime: Runtime, db: AsyncSession, user_id: UUID) -> None:
    await runtime.providers.media.delete_directory(get_user_directory_name(user_id))
