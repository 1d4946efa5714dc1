"""Distances on a spherical Earth."""

import math
from typing import NamedTuple

EARTH_RADIUS_KM = 6371.0088
KM_PER_DEGREE = math.radians(EARTH_RADIUS_KM)


class Point(NamedTuple):
    lat: float
    lng: float


def compute_distance_km(start: Point, end: Point) -> float:
    haversine = (
        math.sin(math.radians(end.lat - start.lat) / 2) ** 2
        + math.cos(math.radians(start.lat))
        * math.cos(math.radians(end.lat))
        * math.sin(math.radians(end.lng - start.lng) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_KM * math.asin(math.sqrt(min(haversine, 1)))


def compute_bounding_box(centre: Point, radius_km: float) -> tuple[Point, Point]:
    """Return the south-west and north-east corners of a box that contains the circle."""
    lat_margin = radius_km / KM_PER_DEGREE
    poleward_lat = min(abs(centre.lat) + lat_margin, 89)
    lng_margin = lat_margin / math.cos(math.radians(poleward_lat))
    return (
        Point(centre.lat - lat_margin, centre.lng - lng_margin),
        Point(centre.lat + lat_margin, centre.lng + lng_margin),
    )
