"""Attachment files: equally sized `KeyRing` ciphertexts, one per part, padded to a power-of-two count."""

import asyncio
import math
import os
from collections.abc import AsyncIterator
from pathlib import Path
from uuid import UUID

import aiofiles

from nawe.encryption import CIPHERTEXT_OVERHEAD_BYTES, DecryptionError
from nawe.reports.padding import round_up_to_power_of_two
from nawe.reports.schemas import PART_SIZE_BYTES
from nawe.runtime import Runtime

# 2000-01-01T00:00:00Z
FIXED_FILE_TIME = 946_684_800

_DIRECTORY_NAME = "reports"
_INDEX_SIZE_BYTES = 4
_LABEL_SIZE_BYTES = 16 + _INDEX_SIZE_BYTES
_SEGMENT_SIZE_BYTES = _LABEL_SIZE_BYTES + PART_SIZE_BYTES + CIPHERTEXT_OVERHEAD_BYTES


def _get_media_name(attachment_id: UUID) -> str:
    return f"{_DIRECTORY_NAME}/{attachment_id}"


def _get_replacement_name(attachment_id: UUID) -> str:
    return f"{_get_media_name(attachment_id)}.new"


def _create_label(attachment_id: UUID, index: int) -> bytes:
    """Encrypted with each part, so that a moved or substituted segment is detected."""
    return attachment_id.bytes + index.to_bytes(_INDEX_SIZE_BYTES)


def _encrypt_part(runtime: Runtime, attachment_id: UUID, index: int, part: bytes) -> bytes:
    return runtime.key_ring.encrypt(_create_label(attachment_id, index) + part.ljust(PART_SIZE_BYTES, b"\0"))


def _reset_file_times(path: Path) -> None:
    for entry in (path, path.parent, path.parent.parent):
        os.utime(entry, (FIXED_FILE_TIME, FIXED_FILE_TIME))


def get_padded_size(size_bytes: int) -> int:
    return round_up_to_power_of_two(math.ceil(size_bytes / PART_SIZE_BYTES)) * PART_SIZE_BYTES


async def write_part(
    runtime: Runtime, attachment_id: UUID, offset: int, part: bytes, *, is_last: bool
) -> None:
    name = _get_media_name(attachment_id)
    index = offset // PART_SIZE_BYTES
    segment_count = round_up_to_power_of_two(index + 1) if is_last else index + 1
    async with runtime.providers.media.open_for_writing(name, index * _SEGMENT_SIZE_BYTES) as file:
        await file.write(_encrypt_part(runtime, attachment_id, index, part))
        for padding_index in range(index + 1, segment_count):
            await file.write(_encrypt_part(runtime, attachment_id, padding_index, b""))
        await file.truncate()
    await asyncio.to_thread(_reset_file_times, runtime.providers.media.get_path(name))


async def read_parts(runtime: Runtime, attachment_id: UUID, size_bytes: int) -> AsyncIterator[bytes]:
    path = runtime.providers.media.get_path(_get_media_name(attachment_id))
    async with aiofiles.open(path, "rb") as file:
        for index, offset in enumerate(range(0, size_bytes, PART_SIZE_BYTES)):
            plaintext = runtime.key_ring.decrypt(await file.read(_SEGMENT_SIZE_BYTES))
            if not plaintext.startswith(_create_label(attachment_id, index)):
                raise DecryptionError(f"segment index={index} belongs to another position or attachment")
            yield plaintext[_LABEL_SIZE_BYTES:][: size_bytes - offset]


async def rewrite_file(runtime: Runtime, attachment_id: UUID) -> None:
    """Replace the file with a copy under the current key. The caller holds the lock of its row."""
    media = runtime.providers.media
    path = media.get_path(_get_media_name(attachment_id))
    replacement_name = _get_replacement_name(attachment_id)
    async with aiofiles.open(path, "rb") as source, media.open_for_writing(replacement_name) as output:
        while len(segment := await source.read(_SEGMENT_SIZE_BYTES)) == _SEGMENT_SIZE_BYTES:
            await output.write(runtime.key_ring.encrypt(runtime.key_ring.decrypt(segment)))
        await output.truncate()
    await asyncio.to_thread(media.get_path(replacement_name).replace, path)
    await asyncio.to_thread(_reset_file_times, path)


async def delete_file(runtime: Runtime, attachment_id: UUID) -> None:
    await runtime.providers.media.delete_file(_get_media_name(attachment_id))
    await runtime.providers.media.delete_file(_get_replacement_name(attachment_id))
