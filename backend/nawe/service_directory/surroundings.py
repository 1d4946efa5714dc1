"""What a dispatcher needs to know about the area of an alert."""

from sqlalchemy.ext.asyncio import AsyncSession

from nawe.service_directory.enums import ServiceCategory, ServiceKind
from nawe.service_directory.geo import Point, compute_distance_km
from nawe.service_directory.localities import get_locality_index
from nawe.service_directory.schemas import NearestService, NearestTown, Surroundings
from nawe.service_directory.search import MAX_RADIUS_KM, find_nearby_services

# In the Northern Cape the nearest care centre can be several hours away.
SERVICE_RADIUS_KM = 400


async def get_surroundings(db: AsyncSession, point: Point) -> Surroundings:
    town = (await get_locality_index(db)).find_nearest(point, MAX_RADIUS_KM)
    return Surroundings(
        town=NearestTown(
            name=town.name,
            province=town.province,
            distance_km=compute_distance_km(point, town.point),
        )
        if town
        else None,
        police_station=await _find_nearest_service(db, point, ServiceCategory.POLICE, None),
        care_centre=await _find_nearest_service(db, point, ServiceCategory.HEALTH, ServiceKind.CARE_CENTRE),
    )


async def _find_nearest_service(
    db: AsyncSession, point: Point, category: ServiceCategory, kind: ServiceKind | None
) -> NearestService | None:
    result = await find_nearby_services(
        db, point, category=category, kind=kind, radius_km=SERVICE_RADIUS_KM, limit=1
    )
    for service in result.services:
        if service.lat is not None and service.lng is not None:
            distance_km = compute_distance_km(point, Point(service.lat, service.lng))
            return NearestService(service=service, distance_km=distance_km)
    return None
