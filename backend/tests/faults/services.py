"""Processes that the suite starts itself. A signal can only reach one of these children."""

import os
import pwd
import shutil
import signal
import subprocess
import time
from pathlib import Path

import psycopg

from nawe_dev.processes import HOST, START_TIMEOUT_SECONDS, wait_for_port


class Service:
    def __init__(self, arguments, port=None, **popen_options):
        self.port = port
        self._arguments = arguments
        self._popen_options = popen_options
        self._process = None

    @property
    def pid(self):
        return self._process.pid

    @property
    def is_running(self):
        return self._process is not None and self._process.poll() is None

    def start(self):
        """Start the process, or resume it if it is frozen."""
        if self.is_running:
            self._process.send_signal(signal.SIGCONT)
        else:
            self._process = subprocess.Popen(self._arguments, **self._popen_options)

    def wait_until_ready(self):
        if self.port is not None:
            wait_for_port(self.port, self._process)

    def freeze(self):
        self._process.send_signal(signal.SIGSTOP)

    def kill(self, signal_number=signal.SIGKILL):
        if self.is_running:
            self._process.send_signal(signal_number)
            self._process.wait()


def _find_postgresql_programs():
    """Debian keeps the server's programs outside PATH."""
    candidates = [shutil.which("initdb"), *sorted(Path("/usr/lib/postgresql").glob("*/bin/initdb"))[::-1]]
    initdb = next(filter(None, candidates), None)
    if initdb is None:
        raise RuntimeError("initdb is missing: install the PostgreSQL server or add its programs to PATH")
    return Path(initdb).resolve().parent


class PostgreSql(Service):
    def __init__(self, directory, port):
        self.url = f"postgresql://postgres@{HOST}:{port}/postgres"
        programs = _find_postgresql_programs()
        options = {"cwd": directory, "env": os.environ | {"LC_ALL": "C"}}
        directory.mkdir(0o700)
        if os.geteuid() == 0:
            # PostgreSQL refuses to run as root.
            owner = pwd.getpwnam("nobody")
            os.chown(directory, owner.pw_uid, owner.pw_gid)
            options |= {"user": owner.pw_uid, "group": owner.pw_gid, "extra_groups": []}
        initdb_options = ["--username=postgres", "--auth=trust", "--encoding=UTF8", "--no-sync"]
        subprocess.run([programs / "initdb", directory, *initdb_options], check=True, **options)
        arguments = [programs / "postgres", "-D", directory, "-h", HOST, "-p", str(port), "-k", ""]
        super().__init__(arguments, port, **options)

    def wait_until_ready(self):
        """The port opens before crash recovery ends."""
        super().wait_until_ready()
        deadline = time.monotonic() + START_TIMEOUT_SECONDS
        while True:
            try:
                return psycopg.connect(self.url).close()
            except psycopg.OperationalError:
                if time.monotonic() > deadline:
                    raise
                time.sleep(0.1)

    def kill(self, signal_number=signal.SIGQUIT):
        """SIGQUIT ends every backend without a checkpoint, so the next start is a crash recovery."""
        super().kill(signal_number)


class Redis(Service):
    """Keeps nothing on disk, so a restart loses every queued task."""

    def __init__(self, directory, port):
        self.url = f"redis://{HOST}:{port}/0"
        arguments = ["redis-server", "--bind", HOST, "--port", str(port), "--save", "", "--appendonly", "no"]
        super().__init__(arguments, port, cwd=directory)
