"""Conversion of one register row into a listing."""

import re
from dataclasses import dataclass

from nawe.service_directory.enums import (
    CATEGORY_BY_KIND,
    LocationPrecision,
    Province,
    ServiceCategory,
    ServiceKind,
)
from nawe.service_directory.geo import Point, compute_distance_km
from nawe.service_directory.hours import HOURS_ALWAYS_OPEN, normalize_hours
from nawe.service_directory.importer.cells import (
    RowError,
    normalize_case,
    parse_name,
    parse_point,
    parse_row_province,
    parse_text,
)
from nawe.service_directory.importer.tables import TableRow
from nawe.service_directory.locality_index import LocalityIndex
from nawe.service_directory.names import build_name_key
from nawe.service_directory.phones import parse_phone_cell
from nawe.service_directory.provinces import PROVINCE_BY_KEY, check_location
from nawe.service_directory.shelters import is_confidential_service

MAX_DISTANCE_FROM_TOWN_KM = 50
MIN_REFERENCE_TOWN_POPULATION = 10_000
CATEGORY_BY_KEY = {
    **{build_name_key(category): category for category in ServiceCategory},
    **dict.fromkeys(("court", "courts", "legal"), ServiceCategory.LEGAL_AID),
    **dict.fromkeys(("clinic", "hospital", "thuthuzela"), ServiceCategory.HEALTH),
    **dict.fromkeys(("policestation", "saps"), ServiceCategory.POLICE),
    **dict.fromkeys(("shelters", "safehouse"), ServiceCategory.SHELTER),
    "counseling": ServiceCategory.COUNSELLING,
}


@dataclass(frozen=True)
class ParsedService:
    name: str
    category: ServiceCategory
    kind: ServiceKind
    province: Province
    town: str | None
    address: str | None
    point: Point
    location_precision: LocationPrecision
    phone: str | None
    has_phone_column: bool
    hours: str | None
    location_warning: str | None = None
    phone_warning: str | None = None


def parse_service_row(row: TableRow, localities: LocalityIndex, default_category: str = "") -> ParsedService:
    """Raise RowError or LocationError for a row that cannot be listed."""
    raw_name = parse_name(row)
    category, kind = _parse_classification(row, default_category)
    name = _build_display_name(raw_name, row.get_value("service_type"), category, kind)
    province = parse_row_province(row)
    town = normalize_case(parse_text(row, "town")) or None

    # A shelter's coordinates and address are never read, so they cannot reach a message either.
    is_confidential = is_confidential_service(name, category, row.get_value("service_type"))
    exact_point = None if is_confidential else parse_point(row)
    location_warning = None
    if exact_point is not None:
        point, province = exact_point, check_location(exact_point, province)
        location_warning = _find_location_warning(point, town, province, localities)
    elif town := town or (None if is_confidential else _find_address_town(row, province, localities)):
        locality = localities.resolve_town(town, province)
        point, province, town = locality.point, locality.province, locality.name
    else:
        raise RowError("a shelter needs a town" if is_confidential else "no coordinates or town")

    phone_cell = "" if category is ServiceCategory.SHELTER else row.get_value("phone")
    phone = parse_phone_cell(phone_cell)
    is_phone_unreadable = bool(phone_cell) and phone is None
    return ParsedService(
        name=name,
        category=category,
        kind=kind,
        province=province,
        town=town,
        address=None if is_confidential else parse_text(row, "address") or None,
        point=point,
        location_precision=LocationPrecision.EXACT if exact_point else LocationPrecision.TOWN,
        phone=phone,
        has_phone_column="phone" in row.values,
        hours=_parse_hours(row),
        location_warning=location_warning,
        phone_warning=f"phone={phone_cell!r} has no complete number" if is_phone_unreadable else None,
    )


def _parse_classification(row: TableRow, default_category: str) -> tuple[ServiceCategory, ServiceKind]:
    text = row.get_value("category") or default_category
    if not text:
        raise RowError("category is empty; add the column or pass --category")
    category = CATEGORY_BY_KEY.get(build_name_key(text))
    if category is None:
        raise RowError(f"category={text!r} is not one of {', '.join(ServiceCategory)}, court")
    labels = f"{text} {row.get_value('service_type')}".casefold()
    name = row.get_value("name")
    if "court" in labels:
        kind = ServiceKind.COURT
    elif "thuthuzela" in labels or re.search(r"\bTCC\b|(?i:thuthuzela care)", name):
        kind = ServiceKind.CARE_CENTRE
    else:
        return category, ServiceKind.STANDARD
    return category, kind if CATEGORY_BY_KIND[kind] is category else ServiceKind.STANDARD


def _build_display_name(
    raw_name: str, service_type: str, category: ServiceCategory, kind: ServiceKind
) -> str:
    """Registers name a station or court by its place alone, which reads as a town in a list."""
    prefix, _, remainder = raw_name.partition(" ")
    has_province_code = len(prefix) == 2 and prefix in PROVINCE_BY_KEY and remainder
    name = remainder if has_province_code else raw_name
    if kind is ServiceKind.CARE_CENTRE:
        return re.sub(r"\bTCC\b", "Thuthuzela Care Centre", name)
    if kind is ServiceKind.COURT and not re.search(r"(?i)\bcourt\b", name):
        court_type = service_type if "court" in service_type.casefold() else "Court"
        return f"{normalize_case(name)} {normalize_case(court_type)}"
    if category is ServiceCategory.POLICE and not re.search(r"(?i)\b(police|saps)\b", name):
        return f"{normalize_case(name)} Police Station"
    return name


def _find_address_town(row: TableRow, province: Province | None, localities: LocalityIndex) -> str | None:
    """Return the last part of the address that is a known place, such as "Mthatha 5100"."""
    parts = [part.strip(" 0123456789") for part in row.get_value("address").split(",")]
    towns = (part for part in reversed(parts) if build_name_key(part) not in PROVINCE_BY_KEY)
    return next((town for town in towns if localities.find_by_name(town, province)), None)


def _find_location_warning(
    point: Point, town: str | None, province: Province, localities: LocalityIndex
) -> str | None:
    """Only a large town is a usable reference: village names repeat and many are unlisted."""
    homonyms = localities.find_by_name(town or "", province)
    if not any(locality.population >= MIN_REFERENCE_TOWN_POPULATION for locality in homonyms):
        return None
    distance_km = min(compute_distance_km(point, locality.point) for locality in homonyms)
    if distance_km <= MAX_DISTANCE_FROM_TOWN_KM:
        return None
    return f"point is {distance_km:.0f} km from town={town!r}, so the listing is not verified"


def _parse_hours(row: TableRow) -> str | None:
    """Read an hours column, or column pairs such as "emergency hours per day / days per week"."""
    hours = parse_text(row, "hours")
    if hours:
        return normalize_hours(hours)
    is_always_open = any(
        re.fullmatch(r"24([.,]0+)?", value)
        and re.fullmatch(r"7([.,]0+)?", row.get_value(key.replace("hoursperday", "daysperweek")))
        for key, value in row.values.items()
        if key.endswith("hoursperday")
    )
    return HOURS_ALWAYS_OPEN if is_always_open else None
