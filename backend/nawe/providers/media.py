"""Durable files in the media directory, which every process mounts."""

import asyncio
import errno
import os
import shutil
import sys
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from functools import partial
from http import HTTPStatus
from pathlib import Path

import aiofiles
import structlog
from aiofiles.threadpool.binary import AsyncBufferedReader

from nawe.errors import ApiError
from nawe.providers.file_hashes import FileHashes

_DIRECTORY_MODE = 0o700
_FILE_MODE = 0o600
# Fewer, larger writes save switches between the event loop and aiofiles' threads.
_WRITE_SIZE_BYTES = 1024 * 1024
# A slow link delivers small chunks, which should not wait in memory.
_MAX_PENDING_CHUNK_COUNT = 32

logger = structlog.get_logger()


def _create_storage_full_error() -> ApiError:
    logger.error("media_storage_full")
    return ApiError(
        HTTPStatus.INSUFFICIENT_STORAGE, "storage_full", "the media directory has no space; retry later"
    )


@contextmanager
def _convert_full_disk_error() -> Iterator[None]:
    try:
        yield
    except OSError as error:
        if error.errno in {errno.ENOSPC, errno.EDQUOT, errno.EFBIG}:
            raise _create_storage_full_error() from error
        raise


def sync_path(path: Path) -> None:
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def _create_directory(directory: Path) -> None:
    if not directory.is_dir():
        _create_directory(directory.parent)
        directory.mkdir(_DIRECTORY_MODE, exist_ok=True)
        sync_path(directory.parent)


def _create_file(path: Path) -> None:
    _create_directory(path.parent)
    path.touch(_FILE_MODE)
    sync_path(path.parent)


def _open_at_offset(offset: int, path: str, flags: int) -> int:
    """Seek in the thread that opens the file: each switch to a thread costs more than the call."""
    descriptor = os.open(path, flags)
    os.lseek(descriptor, offset, os.SEEK_SET)
    return descriptor


async def _group_chunks(chunks: AsyncIterator[bytes]) -> AsyncIterator[list[bytes]]:
    group: list[bytes] = []
    async for chunk in chunks:
        group.append(chunk)
        if len(group) == _MAX_PENDING_CHUNK_COUNT or sum(map(len, group)) >= _WRITE_SIZE_BYTES:
            yield group
            group = []
    if group:
        yield group


async def _write_chunks(file: AsyncBufferedReader, offset: int, chunks: list[bytes]) -> None:
    await file.writelines(chunks)
    size_bytes = sum(map(len, chunks))
    if sys.platform == "linux" and size_bytes >= _WRITE_SIZE_BYTES:
        # Starts writeback without waiting for it, which leaves the final fsync less to do.
        await asyncio.to_thread(os.posix_fadvise, file.fileno(), offset, size_bytes, os.POSIX_FADV_DONTNEED)


class MediaStore:
    """Methods take a path relative to the media directory. It must not contain text from a client."""

    def __init__(self, directory: Path, reserved_bytes: int) -> None:
        self._directory = directory
        self._reserved_bytes = reserved_bytes
        self._hashes = FileHashes()
        self._stream_lock = asyncio.Lock()

    def get_path(self, name: str) -> Path:
        return self._directory / name

    async def require_free_space(self, size_bytes: int) -> None:
        """Raise 507 `storage_full` unless `size_bytes` fit beside the reserve."""
        with _convert_full_disk_error():
            await asyncio.to_thread(_create_directory, self._directory)
        usage = await asyncio.to_thread(shutil.disk_usage, self._directory)
        if usage.free - self._reserved_bytes < size_bytes:
            raise _create_storage_full_error()

    @asynccontextmanager
    async def open_for_writing(self, name: str, offset: int = 0) -> AsyncIterator[AsyncBufferedReader]:
        """Write at `offset` without truncating. The bytes are on disk when the context exits."""
        path = self.get_path(name)
        with _convert_full_disk_error():
            if offset == 0:
                await asyncio.to_thread(_create_file, path)
            async with aiofiles.open(path, "r+b", opener=partial(_open_at_offset, offset)) as file:
                yield file
                await file.flush()
                await asyncio.to_thread(os.fsync, file.fileno())

    async def write_stream(self, name: str, offset: int, chunks: AsyncIterator[bytes]) -> None:
        """Write durably at `offset`. One group of chunks is written while the next one arrives."""
        async with self.open_for_writing(name, offset) as file:
            write = asyncio.create_task(asyncio.sleep(0))
            try:
                async for group in _group_chunks(self._throttle_chunks(chunks)):
                    await write
                    write = asyncio.create_task(_write_chunks(file, offset, group))
                    offset += sum(map(len, group))
            finally:
                await write

    async def _throttle_chunks(self, chunks: AsyncIterator[bytes]) -> AsyncIterator[bytes]:
        """Let one stream advance per iteration of the event loop, which keeps iterations short for alerts."""
        async for chunk in chunks:
            async with self._stream_lock:
                await asyncio.sleep(0)
            yield chunk

    async def get_size(self, name: str) -> int:
        """Return 0 for a missing file."""
        try:
            return (await asyncio.to_thread(self.get_path(name).stat)).st_size
        except FileNotFoundError:
            return 0

    async def precompute_sha256(self, name: str, size_bytes: int) -> None:
        """Hash the first `size_bytes`, which are final, so that `matches_sha256` reads only the rest."""
        await self._hashes.hash_prefix(self.get_path(name), size_bytes)

    async def matches_sha256(self, name: str, expected_sha256: bytes) -> bool:
        path = self.get_path(name)
        sha256 = await self._hashes.hash_prefix(path, await self.get_size(name))
        self._hashes.forget_file(path)
        return sha256 == expected_sha256

    async def delete_file(self, name: str) -> None:
        await asyncio.to_thread(self.get_path(name).unlink, missing_ok=True)

    async def delete_directory(self, name: str) -> None:
        with suppress(FileNotFoundError):
            await asyncio.to_thread(shutil.rmtree, self.get_path(name))
