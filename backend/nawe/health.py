"""The liveness route."""

from typing import Literal

from fastapi import APIRouter

from nawe.schemas import Schema

router = APIRouter(tags=["health"])


class HealthResponse(Schema):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def get_health() -> HealthResponse:
    return HealthResponse()
