"""Province names, and the check that a point lies in its province."""

from functools import cache
from pathlib import Path

import shapely
from rapidfuzz import process
from rapidfuzz.distance import OSA

from nawe.service_directory.enums import Province
from nawe.service_directory.geo import KM_PER_DEGREE, Point
from nawe.service_directory.names import build_name_key

# Natural Earth admin-1 outlines (public domain) as WKT, simplified to about 1 km.
OUTLINES_PATH = Path(__file__).parent / "data" / "province_outlines.tsv"
BORDER_TOLERANCE_KM = 5

# The outlines predate the border changes of 2006. Each circle (centre, radius in km) covers a
# district that the province gained; both provinces are accepted there, as registers use both.
GAINED_DISTRICTS: dict[Province, dict[str, tuple[Point, float]]] = {
    Province.EASTERN_CAPE: {"Matatiele": (Point(-30.35, 28.95), 25)},
    Province.GAUTENG: {
        "Merafong": (Point(-26.47, 27.43), 15),
        "Northern Tshwane": (Point(-25.45, 28.12), 20),
    },
    Province.KWAZULU_NATAL: {"Umzimkhulu": (Point(-30.22, 29.72), 35)},
    Province.LIMPOPO: {
        "Elias Motsoaledi": (Point(-25.15, 29.3), 35),
        "Roossenekal": (Point(-25.2, 29.85), 25),
        "Tubatse": (Point(-24.7, 30.4), 30),
    },
    Province.MPUMALANGA: {
        "Bushbuckridge": (Point(-24.7, 31.25), 35),
        "Thembisile Hani": (Point(-25.42, 28.8), 25),
    },
    Province.NORTHERN_CAPE: {
        "Joe Morolong": (Point(-26.85, 23.55), 65),
        "Heuningvlei": (Point(-26.35, 23.15), 15),
    },
}

ALTERNATE_NAMES: dict[Province, tuple[str, ...]] = {
    Province.EASTERN_CAPE: ("EC", "Oos-Kaap", "Mpuma Koloni", "Mpumalanga Kapa", "Kapa Botjhabela"),
    Province.FREE_STATE: ("FS", "Vrystaat", "Orange Free State", "Freistata", "Fuleyisitata"),
    Province.GAUTENG: ("GP", "GT", "Rhawuti"),
    Province.KWAZULU_NATAL: ("KZN", "KZ", "KwaZulu", "Natal"),
    Province.LIMPOPO: ("LP", "LIM", "Northern Province"),
    Province.MPUMALANGA: ("MP",),
    Province.NORTH_WEST: ("NW", "Noordwes", "Nyakatho Ntshonalanga", "Leboya Bophirima"),
    Province.NORTHERN_CAPE: ("NC", "Noord-Kaap", "Mntla Koloni", "Nyakatho Kapa", "Kapa Leboya"),
    Province.WESTERN_CAPE: ("WC", "Wes-Kaap", "Ntshona Koloni", "Kapa Bophirima"),
}
PROVINCE_BY_KEY = {
    build_name_key(name): province
    for province, names in ALTERNATE_NAMES.items()
    for name in (province, f"{province} Province", *names)
}
MIN_FUZZY_KEY_LENGTH = 6


class LocationError(ValueError):
    """A location that fails a check. The message is fit to show to an operator."""


def parse_province(text: str) -> Province | None:
    key = build_name_key(text)
    max_edits = 1 if len(key) >= MIN_FUZZY_KEY_LENGTH else 0
    match = process.extractOne(key, list(PROVINCE_BY_KEY), scorer=OSA.distance, score_cutoff=max_edits)
    return PROVINCE_BY_KEY[match[0]] if match else None


@cache
def _load_areas() -> dict[Province, shapely.Geometry]:
    areas: dict[Province, shapely.Geometry] = {}
    for line in OUTLINES_PATH.read_text(encoding="utf-8").splitlines():
        name, outline = line.split("\t")
        province = Province(name)
        districts = [
            shapely.Point(centre.lng, centre.lat).buffer(radius_km / KM_PER_DEGREE)
            for centre, radius_km in GAINED_DISTRICTS.get(province, {}).values()
        ]
        areas[province] = shapely.union_all([shapely.from_wkt(outline), *districts])
    return areas


def _find_provinces(point: Point) -> list[Province]:
    """Return the provinces within BORDER_TOLERANCE_KM of `point`, nearest first."""
    position = shapely.Point(point.lng, point.lat)
    distances = sorted(
        (shapely.distance(area, position) * KM_PER_DEGREE, province)
        for province, area in _load_areas().items()
    )
    return [province for distance_km, province in distances if distance_km <= BORDER_TOLERANCE_KM]


def check_location(point: Point, province: Province | None) -> Province:
    """Return the province of `point`, which must agree with `province` if that is given."""
    provinces = _find_provinces(point)
    description = f"lat={point.lat:g}, lng={point.lng:g}"
    if not provinces:
        if _find_provinces(Point(point.lng, point.lat)):
            raise LocationError(f"latitude and longitude are swapped ({description})")
        if _find_provinces(Point(-point.lat, point.lng)):
            raise LocationError(f"latitude lacks its minus sign ({description})")
        raise LocationError(f"point is outside South Africa ({description})")
    if province is not None and province not in provinces:
        raise LocationError(f"point is in {provinces[0]}, not {province} ({description})")
    return province or provinces[0]
