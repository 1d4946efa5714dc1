"""Requests, responses and size limits of the vault backup."""

from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from nawe.schemas import Base64Text, Hex32Bytes, Schema
from nawe.signing import SignedDocument

MEBIBYTE = 1024 * 1024
# 200 MiB of plaintext, its header and one authentication tag per segment.
MAX_EVIDENCE_SIZE_BYTES = 200 * MEBIBYTE + 8192
MAX_PART_SIZE_BYTES = 4 * MEBIBYTE
# 1 MiB of plaintext and its envelope, in base64.
MAX_RECORD_LENGTH = (MEBIBYTE + 2048) * 4 // 3
MAX_RECORD_BATCH_COUNT = 500
MAX_RECORD_BATCH_SIZE_BYTES = 4 * MEBIBYTE

_MAX_SAFE_JAVASCRIPT_INTEGER = 2**53 - 1


class RecordWrite(Schema):
    id: UUID
    revision: int = Field(
        ge=0,
        le=_MAX_SAFE_JAVASCRIPT_INTEGER,
        description="Only a write with a greater revision replaces or undeletes the stored record.",
    )
    ciphertext: Base64Text = Field(max_length=MAX_RECORD_LENGTH)


class RecordRevision(Schema):
    id: UUID
    revision: int = Field(description="The stored revision. It exceeds the written one if that was stale.")


class RecordResponse(Schema):
    id: UUID
    revision: int
    ciphertext: str
    deleted_at: datetime | None


class RecordPage(Schema):
    records: list[RecordResponse]
    next_after: UUID | None = Field(description="The next page's `after`, or null on the last page.")


class UploadFields(Schema):
    offset: int = Field(ge=0, description="Must equal the upload's receivedBytes.")
    size_bytes: int = Field(description="Of the whole ciphertext.")
    sha256: Hex32Bytes = Field(description="Of the whole ciphertext.")
    enc_iv: Annotated[str, StringConstraints(pattern=r"^[0-9a-f]{14}$")] = Field(
        description="The nonce prefix in hex."
    )


class UploadStatus(Schema):
    received_bytes: int
    is_complete: bool
    is_deleted: bool


class VaultUsage(Schema):
    used_bytes: int
    quota_bytes: int
    record_count: int = Field(description="Without deleted records.")


class ReceiptRequest(Schema):
    commitment: Hex32Bytes


class Receipt(SignedDocument):
    commitment: str
    received_at: datetime
