"""Rows for tests. Each function commits, so that requests see its row."""

from datetime import date

from sqlalchemy import insert

from nawe.service_directory.enums import (
    LocationPrecision,
    Province,
    ServiceCategory,
    ServiceKind,
    Verification,
)
from nawe.service_directory.geo import KM_PER_DEGREE, Point
from nawe.service_directory.helplines import build_helpline_rows
from nawe.service_directory.models import LocalityRecord, ServiceListing

SOWETO = Point(-26.27, 27.86)


def build_service(**overrides):
    is_shelter = overrides.get("category") == ServiceCategory.SHELTER
    defaults = {
        "name": "Example Clinic",
        "category": ServiceCategory.HEALTH,
        "kind": ServiceKind.STANDARD,
        "province": Province.GAUTENG,
        "lat": SOWETO.lat,
        "lng": SOWETO.lng,
        "location_precision": LocationPrecision.TOWN if is_shelter else LocationPrecision.EXACT,
        "source": "Example register",
        "source_date": date(2024, 1, 1),
        "verification": Verification.REGISTER,
    }
    return ServiceListing(**defaults | overrides)


async def add_service(db, **overrides):
    listing = build_service(**overrides)
    db.add(listing)
    await db.commit()
    return listing


async def add_locality(
    db, name="Soweto", province=Province.GAUTENG, lat=SOWETO.lat, lng=SOWETO.lng, population=0
):
    db.add(
        LocalityRecord(
            name=name, province=province, lat=lat, lng=lng, population=population, alternate_names=[]
        )
    )
    await db.commit()


async def add_helplines(db):
    await db.execute(insert(ServiceListing), build_helpline_rows())
    await db.commit()


def get_lat_north_of_soweto(distance_km):
    return SOWETO.lat + distance_km / KM_PER_DEGREE
