"""Console routes of the service directory."""

from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Query
from pydantic import AfterValidator

from nawe.dependencies import DbSession
from nawe.schemas import require_storable_text
from nawe.service_directory import editing, surroundings
from nawe.service_directory.enums import ServiceCategory
from nawe.service_directory.geo import Point
from nawe.service_directory.schemas import (
    MAX_TEXT_LENGTH,
    DirectoryEntry,
    DirectoryEntryRequest,
    DirectoryPage,
    DirectoryView,
    ServiceId,
    Surroundings,
    SurroundingsRequest,
)
from nawe.staff.audit import record_audit_entry
from nawe.staff.dependencies import CurrentAdmin, CurrentDispatcher

MAX_OFFSET = 1_000_000

router = APIRouter(prefix="/staff")


# POST keeps the position of an alert out of URLs, which proxies log.
@router.post("/surroundings")
async def get_surroundings(
    request: SurroundingsRequest, _dispatcher: CurrentDispatcher, db: DbSession
) -> Surroundings:
    return await surroundings.get_surroundings(db, Point(request.lat, request.lng))


@router.get("/services")
async def list_directory_entries(
    _admin: CurrentAdmin,
    db: DbSession,
    view: DirectoryView = DirectoryView.ALL,
    query: Annotated[str, Query(max_length=MAX_TEXT_LENGTH), AfterValidator(require_storable_text)] = "",
    category: ServiceCategory | None = None,
    offset: Annotated[int, Query(ge=0, le=MAX_OFFSET)] = 0,
) -> DirectoryPage:
    return await editing.list_entries(db, view=view, query=query, category=category, offset=offset)


@router.post("/services", status_code=HTTPStatus.CREATED)
async def create_directory_entry(
    request: DirectoryEntryRequest, admin: CurrentAdmin, db: DbSession
) -> DirectoryEntry:
    listing = await editing.create_listing(db, request)
    record_audit_entry(db, staff_id=admin.id, action="service.create", subject_id=listing.id)
    return DirectoryEntry.model_validate(listing)


@router.put("/services/{service_id}")
async def update_directory_entry(
    service_id: ServiceId, request: DirectoryEntryRequest, admin: CurrentAdmin, db: DbSession
) -> DirectoryEntry:
    listing = await editing.lock_listing(db, service_id)
    await editing.update_listing(db, listing, request)
    record_audit_entry(db, staff_id=admin.id, action="service.update", subject_id=service_id)
    return DirectoryEntry.model_validate(listing)


@router.post("/services/{service_id}/confirm")
async def confirm_directory_entry(
    service_id: ServiceId, admin: CurrentAdmin, db: DbSession
) -> DirectoryEntry:
    listing = await editing.lock_listing(db, service_id)
    editing.confirm_listing(listing)
    record_audit_entry(db, staff_id=admin.id, action="service.confirm", subject_id=service_id)
    return DirectoryEntry.model_validate(listing)


@router.post("/services/{service_id}/retire")
async def retire_directory_entry(service_id: ServiceId, admin: CurrentAdmin, db: DbSession) -> DirectoryEntry:
    listing = await editing.lock_listing(db, service_id)
    editing.set_listing_retired(listing, is_retired=True)
    record_audit_entry(db, staff_id=admin.id, action="service.retire", subject_id=service_id)
    return DirectoryEntry.model_validate(listing)


@router.post("/services/{service_id}/restore")
async def restore_directory_entry(
    service_id: ServiceId, admin: CurrentAdmin, db: DbSession
) -> DirectoryEntry:
    listing = await editing.lock_listing(db, service_id)
    editing.set_listing_retired(listing, is_retired=False)
    record_audit_entry(db, staff_id=admin.id, action="service.restore", subject_id=service_id)
    return DirectoryEntry.model_validate(listing)
