"""Fictional services around real towns of all nine provinces."""

from dataclasses import dataclass
from datetime import date
from itertools import product

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from nawe.service_directory.enums import (
    LocationPrecision,
    Province,
    ServiceCategory,
    ServiceKind,
    Verification,
)
from nawe.service_directory.geo import Point
from nawe.service_directory.locality_index import Locality
from nawe.service_directory.models import LocalityRecord, ServiceListing

TOWNS = (
    Locality("Soweto", Province.GAUTENG, Point(-26.268, 27.858), 1_700_000),
    Locality("Johannesburg", Province.GAUTENG, Point(-26.202, 28.044), 4_400_000),
    Locality("Pretoria", Province.GAUTENG, Point(-25.745, 28.188), 2_100_000),
    Locality("Cape Town", Province.WESTERN_CAPE, Point(-33.926, 18.443), 4_700_000),
    Locality("Khayelitsha", Province.WESTERN_CAPE, Point(-34.029, 18.669), 400_000),
    Locality("Durban", Province.KWAZULU_NATAL, Point(-29.848, 30.999), 3_300_000),
    Locality("Umlazi", Province.KWAZULU_NATAL, Point(-29.962, 30.888), 400_000),
    Locality("Gqeberha", Province.EASTERN_CAPE, Point(-33.961, 25.585), 1_000_000),
    Locality("Mthatha", Province.EASTERN_CAPE, Point(-31.589, 28.784), 160_000),
    Locality("Middelburg", Province.EASTERN_CAPE, Point(-31.494, 25.006), 19_000),
    Locality("Middelburg", Province.MPUMALANGA, Point(-25.775, 29.465), 150_000),
    Locality("Mbombela", Province.MPUMALANGA, Point(-25.475, 30.970), 110_000),
    Locality("Bloemfontein", Province.FREE_STATE, Point(-29.121, 26.214), 550_000),
    Locality("Polokwane", Province.LIMPOPO, Point(-23.904, 29.469), 270_000),
    Locality("Mahikeng", Province.NORTH_WEST, Point(-25.865, 25.644), 80_000),
    Locality("Kimberley", Province.NORTHERN_CAPE, Point(-28.732, 24.762), 140_000),
    Locality("Springbok", Province.NORTHERN_CAPE, Point(-29.664, 17.887), 10_000),
)
# A search from Steinkopf widens to 100 km, and one from Brandvlei finds nothing.
TOWNS_WITHOUT_SERVICES = (
    Locality("Steinkopf", Province.NORTHERN_CAPE, Point(-29.263, 17.734), 8_000),
    Locality("Brandvlei", Province.NORTHERN_CAPE, Point(-30.465, 20.486), 3_000),
)


@dataclass(frozen=True)
class ServiceTemplate:
    name: str
    category: ServiceCategory
    offset: Point
    hours: str | None
    verification: Verification = Verification.REGISTER
    kind: ServiceKind = ServiceKind.STANDARD


TEMPLATES = (
    ServiceTemplate(
        "Care Centre",
        ServiceCategory.HEALTH,
        Point(0.008, 0.012),
        "24h",
        Verification.STAFF,
        ServiceKind.CARE_CENTRE,
    ),
    ServiceTemplate("Shelter", ServiceCategory.SHELTER, Point(0, 0), "24h", Verification.STAFF),
    ServiceTemplate("Police Station", ServiceCategory.POLICE, Point(-0.012, 0.015), "24h"),
    ServiceTemplate(
        "Counselling Centre", ServiceCategory.COUNSELLING, Point(0.02, -0.012), "Mon–Fri 08:00–16:30"
    ),
    ServiceTemplate(
        "Legal Aid Office", ServiceCategory.LEGAL_AID, Point(-0.018, -0.02), "Mon–Fri 08:00–16:00"
    ),
    ServiceTemplate(
        "Magistrate Court", ServiceCategory.LEGAL_AID, Point(0.026, 0.018), None, kind=ServiceKind.COURT
    ),
    ServiceTemplate("Clinic", ServiceCategory.HEALTH, Point(-0.004, -0.034), None, Verification.NONE),
)


def _build_listing(number: int, town: Locality, template: ServiceTemplate) -> ServiceListing:
    is_shelter = template.category is ServiceCategory.SHELTER
    return ServiceListing(
        id=f"sp_demo_{number}",
        name=f"Example {town.name} {template.name}",
        category=template.category,
        kind=template.kind,
        province=town.province,
        town=town.name,
        address=None if is_shelter else f"{number} Example Street",
        lat=round(town.point.lat + template.offset.lat, 5),
        lng=round(town.point.lng + template.offset.lng, 5),
        location_precision=LocationPrecision.TOWN if is_shelter else LocationPrecision.EXACT,
        phone=None if is_shelter else f"+2711555{number:04}",
        hours=template.hours,
        source="Fictional demo register",
        source_date=date(2018 + number % 8, 1 + number % 12, 1),
        verification=template.verification,
        confirmed_on=date(2026, 11, 16) if template.verification is Verification.STAFF else None,
    )


async def seed_services(db: AsyncSession) -> None:
    """Add the towns and listings that are missing; leave edited ones as they are."""
    known_towns = {
        tuple(row) for row in await db.execute(select(LocalityRecord.name, LocalityRecord.province))
    }
    db.add_all(
        LocalityRecord(
            name=town.name,
            alternate_names=[],
            province=town.province,
            lat=town.point.lat,
            lng=town.point.lng,
            population=town.population,
        )
        for town in (*TOWNS, *TOWNS_WITHOUT_SERVICES)
        if (town.name, town.province) not in known_towns
    )
    known_ids = set(await db.scalars(select(ServiceListing.id)))
    listings = (
        _build_listing(number, town, template)
        for number, (town, template) in enumerate(product(TOWNS, TEMPLATES), start=1)
    )
    db.add_all(listing for listing in listings if listing.id not in known_ids)
    await db.flush()
