"""Metrics for Prometheus, and response times for the console."""

import hmac
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Depends, Query, Response
from prometheus_client import CONTENT_TYPE_PLAIN_0_0_4

from nawe.accounts.authentication import BearerToken
from nawe.dependencies import CurrentRuntime, DbSession
from nawe.errors import ApiError
from nawe.operations.metrics import render_metrics
from nawe.operations.response_times import build_report
from nawe.operations.schemas import ResponseTimeReport
from nawe.staff.dependencies import require_role
from nawe.staff.models import StaffRole

MAX_DAY_COUNT = 90

router = APIRouter(tags=["operations"])


@router.get("/metrics", include_in_schema=False)
async def get_metrics(token: BearerToken, runtime: CurrentRuntime) -> Response:
    """Not public: it tells when no dispatcher is online."""
    expected_token = runtime.settings.metrics_token
    if expected_token is None or not hmac.compare_digest(
        token.encode(), expected_token.get_secret_value().encode()
    ):
        raise ApiError(HTTPStatus.UNAUTHORIZED, "unauthenticated", "the token does not match METRICS_TOKEN")
    return Response(await render_metrics(runtime), media_type=CONTENT_TYPE_PLAIN_0_0_4)


@router.get(
    "/staff/response-times", dependencies=[Depends(require_role(StaffRole.DISPATCHER, StaffRole.ADMIN))]
)
async def get_response_times(
    db: DbSession, day_count: Annotated[int, Query(alias="dayCount", ge=1, le=MAX_DAY_COUNT)] = 7
) -> ResponseTimeReport:
    return await build_report(db, day_count)
