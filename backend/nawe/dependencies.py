"""FastAPI dependencies that every domain uses."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.requests import HTTPConnection

from nawe.runtime import Runtime


async def _get_runtime(connection: HTTPConnection) -> Runtime:
    runtime: Runtime = connection.app.state.runtime
    return runtime


CurrentRuntime = Annotated[Runtime, Depends(_get_runtime)]


async def _open_session(runtime: CurrentRuntime) -> AsyncIterator[AsyncSession]:
    async with runtime.sessions() as db:
        yield db
        await db.commit()


# The "function" scope commits before the response is sent, so a failed commit is never acknowledged.
DbSession = Annotated[AsyncSession, Depends(_open_session, scope="function")]


async def _get_client_address(connection: HTTPConnection) -> str:
    return connection.client.host if connection.client else "unknown"


# Many users share one address behind the zero-rated proxy, so limits by address must stay loose.
ClientAddress = Annotated[str, Depends(_get_client_address)]
