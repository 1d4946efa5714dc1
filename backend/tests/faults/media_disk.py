"""A media directory that can run out of space."""

import os
import resource
import shutil
import subprocess
from contextlib import contextmanager

import psutil

FILESYSTEM_SIZE = "256m"


class MediaDisk:
    """A small tmpfs where this user may mount one, and otherwise a directory with a file-size limit."""

    def __init__(self, directory):
        self.directory = directory
        directory.mkdir()
        command = ["mount", "-t", "tmpfs", "-o", f"size={FILESYSTEM_SIZE}", "tmpfs", directory]
        self.is_mounted = subprocess.run(command, capture_output=True, check=False).returncode == 0

    def close(self):
        if self.is_mounted:
            subprocess.run(["umount", self.directory], check=True)

    def exhaust_space(self, writers):
        """Return a context in which the `writers` services cannot write to the directory."""
        return self._fill_filesystem() if self.is_mounted else _limit_file_size(writers)

    @contextmanager
    def _fill_filesystem(self):
        path = self.directory / "filler"
        with path.open("wb") as file:
            # Half at a time, because uploads take space between the measurement and the allocation.
            while free_bytes := shutil.disk_usage(self.directory).free:
                os.posix_fallocate(file.fileno(), path.stat().st_size, max(1, free_bytes // 2))
        try:
            yield
        finally:
            path.unlink()


@contextmanager
def _limit_file_size(writers):
    processes = [psutil.Process(writer.pid) for writer in writers]
    soft_limit, hard_limit = resource.getrlimit(resource.RLIMIT_FSIZE)
    for process in processes:
        process.rlimit(resource.RLIMIT_FSIZE, (0, hard_limit))
    try:
        yield
    finally:
        for process in processes:
            process.rlimit(resource.RLIMIT_FSIZE, (soft_limit, hard_limit))
