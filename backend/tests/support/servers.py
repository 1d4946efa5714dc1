"""Real servers on loopback ports."""

import asyncio
import socket
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager
from dataclasses import dataclass

import uvicorn
from fastapi import FastAPI

from nawe.main import create_server_config
from tests.support.waiting import wait_until


@dataclass(frozen=True)
class LiveServer:
    url: str
    socket_url: str


@asynccontextmanager
async def run_server(app: FastAPI) -> AsyncIterator[LiveServer]:
    """Serve `app` in the current event loop with the production options. The caller runs its lifespan."""
    config = create_server_config(app, "127.0.0.1", 0)
    config.lifespan = "off"
    server = uvicorn.Server(config)
    with socket.create_server(("127.0.0.1", 0)) as listener:
        # asyncio sets this only on sockets of its own. Without it, each exchange can wait 40 ms.
        listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        port = listener.getsockname()[1]
        task = asyncio.create_task(server.serve([listener]))
        await wait_until(lambda: server.started or task.done())
        try:
            yield LiveServer(f"http://127.0.0.1:{port}", f"ws://127.0.0.1:{port}")
        finally:
            server.should_exit = True
            await task


@contextmanager
def reserve_unavailable_port(*, is_frozen: bool = False) -> Iterator[int]:
    """Yield a port that refuses connections or, if `is_frozen`, accepts them and never answers."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        if is_frozen:
            reserved_socket.listen()
        yield reserved_socket.getsockname()[1]
