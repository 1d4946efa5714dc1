"""SHA-256 of files that grow, computed while they grow."""

import asyncio
import hashlib
from pathlib import Path

_MAX_TRACKED_FILE_COUNT = 1000
_READ_SIZE_BYTES = 256 * 1024


class _PrefixHash:
    def __init__(self) -> None:
        self.lock = asyncio.Lock()
        self.sha256 = hashlib.sha256()
        self._size_bytes = 0

    def read_until(self, path: Path, size_bytes: int) -> None:
        with path.open("rb") as file:
            file.seek(self._size_bytes)
            while block := file.read(max(0, min(_READ_SIZE_BYTES, size_bytes - self._size_bytes))):
                self.sha256.update(block)
                self._size_bytes += len(block)


class FileHashes:
    """A cache: a process that has not hashed a file's prefix reads it from the start."""

    def __init__(self) -> None:
        self._prefix_hashes: dict[Path, _PrefixHash] = {}

    async def hash_prefix(self, path: Path, size_bytes: int) -> bytes | None:
        """Return the hash of at least the first `size_bytes`, or None if the file is missing.

        The hashed bytes must not change until `forget_file` is called.
        """
        prefix_hash = self._prefix_hashes.setdefault(path, _PrefixHash())
        if len(self._prefix_hashes) > _MAX_TRACKED_FILE_COUNT:
            self.forget_file(next(iter(self._prefix_hashes)))
        async with prefix_hash.lock:
            try:
                await asyncio.to_thread(prefix_hash.read_until, path, size_bytes)
            except FileNotFoundError:
                return None
            return prefix_hash.sha256.digest()

    def forget_file(self, path: Path) -> None:
        self._prefix_hashes.pop(path, None)
