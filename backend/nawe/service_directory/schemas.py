"""Requests and responses of the service directory."""

from datetime import date
from enum import StrEnum
from typing import Annotated, Literal

from pydantic import Field, StringConstraints

from nawe.schemas import Schema
from nawe.service_directory.enums import (
    FlagReason,
    LocationPrecision,
    Province,
    ServiceCategory,
    ServiceKind,
    Verification,
)

MAX_TEXT_LENGTH = 200

ShortText = Annotated[str, StringConstraints(strip_whitespace=True, max_length=MAX_TEXT_LENGTH)]
ServiceId = Annotated[str, StringConstraints(pattern=r"^[a-z0-9_-]{1,40}$")]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]


class ServicePoint(Schema):
    """With `locationPrecision` "town", `lat` and `lng` are the town's centre, not the premises."""

    id: str
    name: str
    category: ServiceCategory
    kind: ServiceKind
    lat: float | None
    lng: float | None
    location_precision: LocationPrecision
    province: Province | None
    town: str | None
    address: str | None
    phone: str | None
    hours: str | None
    verified: bool
    verification: Verification
    confirmed_on: date | None
    source: str
    source_date: date


class ServiceSearchResponse(Schema):
    radius_km: float
    services: list[ServicePoint]


class LocalityResponse(Schema):
    name: str
    province: Province
    lat: float
    lng: float
    is_exact_match: bool


class ServiceFlagRequest(Schema):
    reason: FlagReason


class SurroundingsRequest(Schema):
    lat: Latitude
    lng: Longitude


class NearestTown(Schema):
    name: str
    province: Province
    distance_km: float


class NearestService(Schema):
    service: ServicePoint
    distance_km: float


class Surroundings(Schema):
    town: NearestTown | None
    police_station: NearestService | None
    care_centre: NearestService | None


class DirectoryView(StrEnum):
    ALL = "all"
    UNCONFIRMED = "unconfirmed"
    FLAGGED = "flagged"
    RETIRED = "retired"


class DirectoryEntry(ServicePoint):
    is_retired: bool
    wrong_number_flag_count: int
    closed_flag_count: int


class DirectoryPage(Schema):
    total_count: int
    entries: list[DirectoryEntry]


class DirectoryEntryRequest(Schema):
    """A shelter's `address`, `lat` and `lng` are discarded."""

    name: Annotated[ShortText, Field(min_length=1)]
    category: ServiceCategory
    kind: Literal[ServiceKind.STANDARD, ServiceKind.CARE_CENTRE, ServiceKind.COURT] = ServiceKind.STANDARD
    province: Province
    town: ShortText = ""
    address: ShortText = ""
    lat: Latitude | None = None
    lng: Longitude | None = None
    phone: ShortText = ""
    hours: ShortText = ""
    is_confirmed: bool = False
