"""Staff queries and changes to the service directory."""

from http import HTTPStatus

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from nawe.clock import get_current_date
from nawe.errors import ApiError
from nawe.service_directory.enums import (
    CATEGORY_BY_KIND,
    LocationPrecision,
    ServiceCategory,
    ServiceKind,
    Verification,
)
from nawe.service_directory.geo import Point
from nawe.service_directory.hours import normalize_hours
from nawe.service_directory.localities import get_locality_index
from nawe.service_directory.locality_index import Locality
from nawe.service_directory.models import ServiceListing
from nawe.service_directory.phones import parse_phone_cell
from nawe.service_directory.provinces import LocationError, check_location
from nawe.service_directory.schemas import (
    DirectoryEntry,
    DirectoryEntryRequest,
    DirectoryPage,
    DirectoryView,
)
from nawe.service_directory.shelters import conceal_after_edit, is_confidential_service

PAGE_SIZE = 25
STAFF_SOURCE = "Nawe staff"


def _create_field_error(field: str, message: str) -> ApiError:
    return ApiError(HTTPStatus.UNPROCESSABLE_ENTITY, f"service_{field}_invalid", message)


async def list_entries(
    db: AsyncSession, *, view: DirectoryView, query: str, category: ServiceCategory | None, offset: int
) -> DirectoryPage:
    flag_count = ServiceListing.wrong_number_flag_count + ServiceListing.closed_flag_count
    searched_text = func.concat_ws(
        " ", ServiceListing.name, ServiceListing.town, ServiceListing.province, ServiceListing.address
    )
    conditions: list[ColumnElement[bool]] = [
        ServiceListing.is_retired == (view is DirectoryView.RETIRED),
        *(searched_text.icontains(word, autoescape=True) for word in query.split()),
    ]
    if category is not None:
        conditions.append(ServiceListing.category == category)
    entries = select(ServiceListing)
    if view is DirectoryView.FLAGGED:
        conditions.append(flag_count > 0)
        entries = entries.order_by(flag_count.desc())
    elif view is DirectoryView.UNCONFIRMED:
        entries = entries.order_by(func.coalesce(ServiceListing.confirmed_on, ServiceListing.source_date))

    total_count = await db.scalar(select(func.count()).select_from(ServiceListing).where(*conditions))
    listings = await db.scalars(
        entries.where(*conditions)
        .order_by(ServiceListing.name, ServiceListing.id)
        .offset(offset)
        .limit(PAGE_SIZE)
    )
    return DirectoryPage(
        total_count=total_count or 0, entries=[DirectoryEntry.model_validate(item) for item in listings]
    )


async def lock_listing(db: AsyncSession, service_id: str) -> ServiceListing:
    listing = await db.get(ServiceListing, service_id, with_for_update=True)
    if listing is None:
        raise ApiError(HTTPStatus.NOT_FOUND, "service_not_found", f"no service has id={service_id}")
    return listing


async def create_listing(db: AsyncSession, request: DirectoryEntryRequest) -> ServiceListing:
    listing = ServiceListing(source=STAFF_SOURCE, source_date=get_current_date())
    await update_listing(db, listing, request)
    return listing


async def update_listing(db: AsyncSession, listing: ServiceListing, request: DirectoryEntryRequest) -> None:
    """An edit withdraws the verification unless staff confirm the new details with it."""
    _require_local_service(listing)
    if CATEGORY_BY_KIND.get(request.kind, request.category) is not request.category:
        raise _create_field_error("kind", f"kind={request.kind} does not fit category={request.category}")
    phone = parse_phone_cell(request.phone)
    if request.phone and phone is None:
        raise _create_field_error("phone", "phone is not a complete South African number")
    await _set_location(db, listing, request)

    listing.name, listing.category, listing.kind = request.name, request.category, request.kind
    listing.phone, listing.hours = phone, normalize_hours(request.hours)
    listing.is_staff_managed = True
    listing.verification, listing.confirmed_on = Verification.NONE, None
    if request.is_confirmed:
        confirm_listing(listing)
    db.add(listing)
    await conceal_after_edit(db, listing)


def confirm_listing(listing: ServiceListing) -> None:
    listing.verification, listing.confirmed_on = Verification.STAFF, get_current_date()
    listing.is_staff_managed = True
    listing.wrong_number_flag_count = listing.closed_flag_count = 0


def set_listing_retired(listing: ServiceListing, *, is_retired: bool) -> None:
    _require_local_service(listing)
    listing.is_retired = is_retired
    listing.is_staff_managed = True


def _require_local_service(listing: ServiceListing) -> None:
    if listing.kind is ServiceKind.HELPLINE:
        raise ApiError(
            HTTPStatus.CONFLICT,
            "helpline_read_only",
            f"id={listing.id} is a national helpline, which changes only with content/helplines.json",
        )


async def _set_location(db: AsyncSession, listing: ServiceListing, request: DirectoryEntryRequest) -> None:
    is_confidential = is_confidential_service(request.name, request.category)
    town = request.town
    if is_confidential or (request.lat is None and request.lng is None):
        locality = await _resolve_town(db, request)
        point, precision, town = locality.point, LocationPrecision.TOWN, locality.name
    else:
        point, precision = _check_coordinates(request), LocationPrecision.EXACT
    listing.province, listing.town = request.province, town or None
    listing.address = None if is_confidential else request.address or None
    listing.lat, listing.lng, listing.location_precision = point.lat, point.lng, precision


async def _resolve_town(db: AsyncSession, request: DirectoryEntryRequest) -> Locality:
    if not request.town:
        raise _create_field_error("town", "a town is needed for a shelter or a listing without coordinates")
    try:
        return (await get_locality_index(db)).resolve_town(request.town, request.province)
    except LocationError as error:
        raise _create_field_error("town", str(error)) from error


def _check_coordinates(request: DirectoryEntryRequest) -> Point:
    if request.lat is None or request.lng is None:
        raise _create_field_error("coordinates", "lat and lng are needed together")
    point = Point(request.lat, request.lng)
    try:
        check_location(point, request.province)
    except LocationError as error:
        raise _create_field_error("coordinates", str(error)) from error
    return point
