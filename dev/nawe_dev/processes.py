"""Child processes on loopback ports, for the fault tests and the benchmarks."""

import random
import socket
import subprocess
import time
from contextlib import ExitStack, suppress

HOST = "127.0.0.1"
START_TIMEOUT_SECONDS = 90
# Below the ephemeral range, so that no outgoing connection takes the port of a stopped server.
PORT_RANGE = range(20_000, 32_000)


def find_free_ports(count: int) -> list[int]:
    ports: list[int] = []
    with ExitStack() as stack:
        for port in random.SystemRandom().sample(PORT_RANGE, len(PORT_RANGE)):
            with suppress(OSError):
                stack.enter_context(socket.create_server((HOST, port)))
                ports.append(port)
            if len(ports) == count:
                return ports
    raise RuntimeError(f"fewer than count={count} ports are free in {PORT_RANGE}")


def wait_for_port(port: int, process: subprocess.Popen[bytes]) -> None:
    deadline = time.monotonic() + START_TIMEOUT_SECONDS
    while process.poll() is None and time.monotonic() < deadline:
        with socket.socket() as probe:
            if probe.connect_ex((HOST, port)) == 0:
                return
        time.sleep(0.1)
    raise RuntimeError(f"args={process.args!r} did not listen on port={port}")
