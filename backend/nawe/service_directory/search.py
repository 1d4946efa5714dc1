"""Public queries of the service directory."""

import math
from collections.abc import Sequence
from functools import cache

from pydantic import TypeAdapter
from sqlalchemy import BindParameter, Double, Executable, Integer, bindparam, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from nawe.service_directory.enums import FlagReason, ServiceCategory, ServiceKind, Verification
from nawe.service_directory.geo import EARTH_RADIUS_KM, Point, compute_bounding_box
from nawe.service_directory.models import ServiceListing
from nawe.service_directory.schemas import ServicePoint, ServiceSearchResponse

DEFAULT_RADIUS_KM = 25
MAX_RADIUS_KM = 100
MAX_RESULT_COUNT = 50

_DISTORTION_MARGIN = 1.01
_SERVICES_ADAPTER = TypeAdapter(list[ServicePoint])
_COLUMNS = ServiceListing.__table__.c
_IS_VERIFIED = _COLUMNS.verification != Verification.NONE
# Plain rows and statements that are built once keep the ORM's cost out of a search.
_ACTIVE_SERVICES = select(
    *(_COLUMNS[field] for field in ServicePoint.model_fields if field != "verified"),
    _IS_VERIFIED.label("verified"),
).where(~_COLUMNS.is_retired)


@cache
def _build_search_statement(
    category: ServiceCategory | None, kind: ServiceKind | None, verified_only: bool
) -> Executable:
    def bind_float(name: str) -> BindParameter[float]:
        return bindparam(name, type_=Double)

    # The haversine of the angle from the origin increases with the distance.
    lat_term = func.pow(func.sind((_COLUMNS.lat - bind_float("lat")) * 0.5), 2)
    lng_term = func.pow(func.sind((_COLUMNS.lng - bind_float("lng")) * 0.5), 2)
    haversine = lat_term + func.cosd(_COLUMNS.lat) * bind_float("cos_lat") * lng_term
    position = func.point(_COLUMNS.lng, _COLUMNS.lat)
    origin = func.point(bind_float("lng"), bind_float("lat"))
    limit = bindparam("limit", type_=Integer)
    bounding_box = func.box(
        func.point(bind_float("west"), bind_float("south")),
        func.point(bind_float("east"), bind_float("north")),
    )
    conditions = [~_COLUMNS.is_retired, position.bool_op("<@")(bounding_box)]
    if category is not None:
        conditions.append(_COLUMNS.category == category)
    if kind is not None:
        conditions.append(_COLUMNS.kind == kind)
    if verified_only:
        conditions.append(_IS_VERIFIED)

    # The index orders by distance in degrees, which overstates east-west distances by at most
    # `max_distortion`. The true nearest listings therefore lie in this circle, however dense the area.
    distance_degrees = position.op("<->", return_type=Double)(origin).label("distance_degrees")
    nearest = select(distance_degrees).where(*conditions).order_by(distance_degrees).limit(limit).subquery()
    radius_degrees = select(func.max(nearest.c.distance_degrees)).scalar_subquery()
    circle = func.circle(origin, radius_degrees * bind_float("max_distortion"))
    return (
        _ACTIVE_SERVICES.where(
            *conditions, position.bool_op("<@")(circle), haversine <= bind_float("max_haversine")
        )
        .order_by(haversine, _COLUMNS.id)
        .limit(limit)
    )


async def _fetch_services(db: AsyncSession, statement: Executable, **parameters: float) -> list[ServicePoint]:
    result = await db.execute(statement, parameters)
    fields = list(result.keys())
    return _SERVICES_ADAPTER.validate_python([dict(zip(fields, row, strict=True)) for row in result.all()])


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
    for searched_radius_km in sorted({radius_km, MAX_RADIUS_KM}):
        south_west, north_east = compute_bounding_box(point, searched_radius_km)
        max_abs_lat = min(max(abs(south_west.lat), abs(north_east.lat)), 90)
        services = await _fetch_services(
            db,
            _build_search_statement(category, kind, verified_only),
            lat=point.lat,
            lng=point.lng,
            cos_lat=math.cos(math.radians(point.lat)),
            south=south_west.lat,
            west=south_west.lng,
            north=north_east.lat,
            east=north_east.lng,
            max_haversine=math.sin(searched_radius_km / EARTH_RADIUS_KM / 2) ** 2,
            max_distortion=_DISTORTION_MARGIN / math.cos(math.radians(max_abs_lat)),
            limit=limit,
        )
        if services:
            break
    return ServiceSearchResponse(radius_km=searched_radius_km, services=services)


async def get_services(db: AsyncSession, ids: Sequence[str]) -> list[ServicePoint]:
    """Return the active services among `ids`, in the order of `ids`."""
    services = await _fetch_services(db, _ACTIVE_SERVICES.where(_COLUMNS.id.in_(ids)))
    return sorted(services, key=lambda service: ids.index(service.id))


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
