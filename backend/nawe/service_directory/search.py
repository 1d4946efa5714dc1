"""Public queries of the service directory."""

import math
from collections.abc import Sequence

from sqlalchemy import ColumnElement, Select, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from nawe.service_directory.enums import FlagReason, ServiceCategory, ServiceKind, Verification
from nawe.service_directory.geo import EARTH_RADIUS_KM, Point, compute_bounding_box
from nawe.service_directory.helplines import load_helplines
from nawe.service_directory.models import ServiceListing
from nawe.service_directory.schemas import ServicePoint, ServiceSearchResponse

DEFAULT_RADIUS_KM = 25
MAX_RADIUS_KM = 100
MAX_RESULT_COUNT = 50


def _select_active() -> Select[ServiceListing]:
    return select(ServiceListing).where(~ServiceListing.is_retired)


def _build_haversine(origin: Point) -> ColumnElement[float]:
    """Return the haversine of the angle from `origin`, which increases with the distance."""
    lat_term = func.sind((ServiceListing.lat - origin.lat) * 0.5)
    lng_term = func.sind((ServiceListing.lng - origin.lng) * 0.5)
    lng_scale = func.cosd(ServiceListing.lat) * math.cos(math.radians(origin.lat))
    haversine: ColumnElement[float] = func.pow(lat_term, 2) + lng_scale * func.pow(lng_term, 2)
    return haversine


async def _fetch_services(db: AsyncSession, query: Select[ServiceListing]) -> list[ServicePoint]:
    return [ServicePoint.model_validate(listing) for listing in await db.scalars(query)]


async def find_nearby_services(
    db: AsyncSession,
    point: Point,
    *,
    category: ServiceCategory | None = None,
    kind: ServiceKind | None = None,
    verified_only: bool = False,
    radius_km: float = DEFAULT_RADIUS_KM,
    limit: int = MAX_RESULT_COUNT,
) -> ServiceSearchResponse:
    """Return the nearest services within `radius_km`, or within MAX_RADIUS_KM if there are none."""
    haversine = _build_haversine(point)
    query = _select_active().order_by(haversine, ServiceListing.id).limit(limit)
    if category is not None:
        query = query.where(ServiceListing.category == category)
    if kind is not None:
        query = query.where(ServiceListing.kind == kind)
    if verified_only:
        query = query.where(ServiceListing.verification != Verification.NONE)

    for searched_radius_km in sorted({radius_km, MAX_RADIUS_KM}):
        south_west, north_east = compute_bounding_box(point, searched_radius_km)
        services = await _fetch_services(
            db,
            query.where(
                ServiceListing.lat.between(south_west.lat, north_east.lat),
                ServiceListing.lng.between(south_west.lng, north_east.lng),
                haversine <= math.sin(searched_radius_km / EARTH_RADIUS_KM / 2) ** 2,
            ),
        )
        if services:
            break
    return ServiceSearchResponse(radius_km=searched_radius_km, services=services)


async def get_services(db: AsyncSession, ids: Sequence[str]) -> list[ServicePoint]:
    """Return the active services among `ids`, in the order of `ids`."""
    services = await _fetch_services(db, _select_active().where(ServiceListing.id.in_(ids)))
    return sorted(services, key=lambda service: ids.index(service.id))


async def find_national_services(
    db: AsyncSession, *, category: ServiceCategory | None = None
) -> list[ServicePoint]:
    ids = [helpline.id for helpline in load_helplines() if category in {None, helpline.category}]
    return [service for service in await get_services(db, ids) if service.verified]


async def flag_service(db: AsyncSession, service_id: str, reason: FlagReason) -> bool:
    """Count a user's flag. Return False if no listing has `service_id`."""
    counter = {
        FlagReason.WRONG_NUMBER: ServiceListing.wrong_number_flag_count,
        FlagReason.CLOSED: ServiceListing.closed_flag_count,
    }[reason]
    flagged_id = await db.scalar(
        update(ServiceListing)
        .where(ServiceListing.id == service_id)
        # Keeping revised_at leaves no trace of when the flag was sent.
        .values({counter: counter + 1, ServiceListing.revised_at: ServiceListing.revised_at})
        .returning(ServiceListing.id)
    )
    return flagged_id is not None
