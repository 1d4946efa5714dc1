"""Public routes of the service directory. None takes a session token."""

from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Query

from nawe.dependencies import ClientAddress, CurrentRuntime, DbSession
from nawe.errors import ApiError
from nawe.rate_limits import RateLimit
from nawe.service_directory import search
from nawe.service_directory.enums import ServiceCategory, ServiceKind
from nawe.service_directory.geo import Point
from nawe.service_directory.localities import get_locality_index
from nawe.service_directory.locality_index import MatchQuality
from nawe.service_directory.schemas import (
    LocalityResponse,
    ServiceFlagRequest,
    ServiceId,
    ServicePoint,
    ServiceSearchResponse,
)
from nawe.service_directory.staff_router import router as staff_router

MAX_ID_COUNT = 20
MAX_QUERY_LENGTH = 100
FLAGS_BY_ADDRESS = RateLimit("service-flags-by-address", "300/hour")
FLAGS_BY_SERVICE = RateLimit("service-flags-by-service", "20/day")

router = APIRouter(tags=["service_directory"])
router.include_router(staff_router)


@router.get("/services")
async def search_services(
    db: DbSession,
    lat: Annotated[float, Query(ge=-90, le=90)],
    lng: Annotated[float, Query(ge=-180, le=180)],
    radius_km: Annotated[
        float, Query(alias="radiusKm", gt=0, le=search.MAX_RADIUS_KM)
    ] = search.DEFAULT_RADIUS_KM,
    category: ServiceCategory | None = None,
    kind: ServiceKind | None = None,
) -> ServiceSearchResponse:
    return await search.find_nearby_services(
        db, Point(lat, lng), category=category, kind=kind, radius_km=radius_km
    )


@router.get("/services/by-id")
async def get_services_by_id(
    db: DbSession, ids: Annotated[list[ServiceId], Query(max_length=MAX_ID_COUNT)]
) -> list[ServicePoint]:
    return await search.get_services(db, ids)


@router.post("/services/{service_id}/flags", status_code=HTTPStatus.NO_CONTENT)
async def flag_service(
    service_id: ServiceId,
    request: ServiceFlagRequest,
    address: ClientAddress,
    runtime: CurrentRuntime,
    db: DbSession,
) -> None:
    await runtime.rate_limiter.enforce_limit(FLAGS_BY_ADDRESS, address)
    await runtime.rate_limiter.enforce_limit(FLAGS_BY_SERVICE, service_id)
    if not await search.flag_service(db, service_id, request.reason):
        raise ApiError(HTTPStatus.NOT_FOUND, "service_not_found", f"no service has id={service_id}")


@router.get("/localities")
async def search_localities(
    db: DbSession, query: Annotated[str, Query(min_length=1, max_length=MAX_QUERY_LENGTH)]
) -> list[LocalityResponse]:
    index = await get_locality_index(db)
    return [
        LocalityResponse(
            name=match.locality.name,
            province=match.locality.province,
            lat=match.locality.point.lat,
            lng=match.locality.point.lng,
            is_exact_match=match.quality is MatchQuality.EXACT,
        )
        for match in index.search_localities(query)
    ]
