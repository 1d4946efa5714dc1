"""Durable files in the media directory, which every process mounts."""

import asyncio
import errno
import os
import shutil
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from http import HTTPStatus
from pathlib import Path

import aiofiles
import structlog
from aiofiles.threadpool.binary import AsyncBufferedReader

from nawe.errors import ApiError
from nawe.providers.file_hashes import FileHashes

_DIRECTORY_MODE = 0o700
_FILE_MODE = 0o600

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


def _sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def _create_directory(directory: Path) -> None:
    if not directory.is_dir():
        _create_directory(directory.parent)
        directory.mkdir(_DIRECTORY_MODE, exist_ok=True)
        _sync_directory(directory.parent)


def _create_file(path: Path) -> None:
    _create_directory(path.parent)
    path.touch(_FILE_MODE)
    _sync_directory(path.parent)


class MediaStore:
    """Methods take a path relative to the media directory. It must not contain text from a client."""

    def __init__(self, directory: Path, reserved_bytes: int) -> None:
        self._directory = directory
        self._reserved_bytes = reserved_bytes
        self._hashes = FileHashes()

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
            async with aiofiles.open(path, "r+b") as file:
                await file.seek(offset)
                yield file
                await file.flush()
                await asyncio.to_thread(os.fsync, file.fileno())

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
