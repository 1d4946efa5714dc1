"""The liveness and readiness routes."""

import asyncio
from http import HTTPStatus
from typing import Literal

from fastapi import APIRouter
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from nawe.dependencies import CurrentRuntime
from nawe.errors import ApiError
from nawe.migrations import has_pending_migrations
from nawe.schemas import Schema

_READINESS_TIMEOUT_SECONDS = 3

router = APIRouter(tags=["health"])


class HealthResponse(Schema):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def get_health() -> HealthResponse:
    """Whether the process runs. It touches no other service."""
    return HealthResponse()


@router.get("/health/ready")
async def get_readiness(runtime: CurrentRuntime) -> HealthResponse:
    """Whether the process can take an alert. That needs PostgreSQL, but not Redis or the media directory."""
    try:
        async with asyncio.timeout(_READINESS_TIMEOUT_SECONDS), runtime.engine.connect() as connection:
            is_outdated = await connection.run_sync(has_pending_migrations)
    except (OperationalError, PoolTimeoutError, TimeoutError) as error:
        raise ApiError(
            HTTPStatus.SERVICE_UNAVAILABLE, "service_unavailable", "the database is unavailable"
        ) from error
    if is_outdated:
        raise ApiError(HTTPStatus.SERVICE_UNAVAILABLE, "schema_outdated", "run `nawe migrate`")
    return HealthResponse()
