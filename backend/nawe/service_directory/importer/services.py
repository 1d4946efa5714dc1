"""Import of a register of services."""

from collections import defaultdict
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from datetime import date

from sqlalchemy import select, text
from sqlalchemy.ext.asyncio import AsyncSession

from nawe.service_directory.enums import Verification
from nawe.service_directory.importer.cells import RowError
from nawe.service_directory.importer.duplicates import DuplicateFinder, is_repeated_row
from nawe.service_directory.importer.report import ImportReport
from nawe.service_directory.importer.service_rows import ParsedService, parse_service_row
from nawe.service_directory.importer.tables import TableRow
from nawe.service_directory.localities import get_locality_index
from nawe.service_directory.locality_index import LocalityIndex
from nawe.service_directory.models import ServiceImportKey, ServiceListing, generate_service_id
from nawe.service_directory.names import build_name_key
from nawe.service_directory.provinces import LocationError
from nawe.service_directory.shelters import conceal_cross_listed_shelters, load_shelter_lookup


@dataclass(frozen=True)
class Register:
    name: str
    published_on: date
    is_verified: bool = False
    default_category: str = ""


async def import_services(db: AsyncSession, rows: Iterable[TableRow], register: Register) -> ImportReport:
    """Merge `rows` into the directory. The caller commits, or rolls back for a dry run."""
    # Readers are unaffected. Staff edits and other imports wait, so none can be overwritten.
    await db.execute(text("LOCK TABLE service_points IN EXCLUSIVE MODE"))
    report = ImportReport()
    parsed_by_key = dict(_parse_rows(rows, await get_locality_index(db), register, report))

    listing_by_id = {listing.id: listing for listing in await db.scalars(select(ServiceListing))}
    id_by_key = {link.key: link.service_id for link in await db.scalars(select(ServiceImportKey))}
    matched_ids = {id_by_key[key] for key in parsed_by_key if key in id_by_key}
    finder = DuplicateFinder(listing_by_id.values())
    shelters = await load_shelter_lookup(db)
    new_links = []

    for key, parsed in parsed_by_key.items():
        incoming = _build_listing(parsed, register)
        shelters.conceal_listing(incoming)
        if key in id_by_key:
            listing: ServiceListing | None = listing_by_id[id_by_key[key]]
        else:
            listing = finder.find_duplicate(parsed, matched_ids)
            service_id = (listing or incoming).id
            matched_ids.add(service_id)
            new_links.append(ServiceImportKey(key=key, service_id=service_id))

        if listing is None:
            db.add(incoming)
            report.added_count += 1
        elif _should_replace(listing, incoming, parsed.has_phone_column) and _copy_fields(incoming, listing):
            report.updated_count += 1
        else:
            report.unchanged_count += 1

    await db.flush()
    db.add_all(new_links)
    await conceal_cross_listed_shelters(db)
    return report


def _parse_rows(
    rows: Iterable[TableRow], localities: LocalityIndex, register: Register, report: ImportReport
) -> Iterator[tuple[str, ParsedService]]:
    """Yield each usable row with its import key, which holds no address or coordinate."""
    rows_by_name: defaultdict[str, list[tuple[TableRow, ParsedService]]] = defaultdict(list)
    for row in rows:
        try:
            parsed = parse_service_row(row, localities, register.default_category)
        except (RowError, LocationError) as error:
            report.record_skip(row, str(error))
            continue
        name_key = f"{parsed.category}|{parsed.province}|{build_name_key(parsed.name)}"
        earlier_rows = rows_by_name[name_key]
        repeated_lines = [seen.line for seen, other in earlier_rows if is_repeated_row(parsed, other)]
        if repeated_lines:
            report.record_skip(row, f"repeats {repeated_lines[0]}")
            continue
        for warning in filter(None, (parsed.location_warning, parsed.phone_warning)):
            report.record_warning(row, warning)
        ordinal = sum(other.town == parsed.town for _, other in earlier_rows)
        earlier_rows.append((row, parsed))
        yield f"{name_key}|{parsed.town or ''}|{ordinal}", parsed


def _build_listing(parsed: ParsedService, register: Register) -> ServiceListing:
    is_verified = register.is_verified and parsed.location_warning is None
    return ServiceListing(
        id=generate_service_id(),
        name=parsed.name,
        category=parsed.category,
        kind=parsed.kind,
        province=parsed.province,
        town=parsed.town,
        address=parsed.address,
        lat=parsed.point.lat,
        lng=parsed.point.lng,
        location_precision=parsed.location_precision,
        phone=parsed.phone,
        hours=parsed.hours,
        source=register.name,
        source_date=register.published_on,
        verification=Verification.REGISTER if is_verified else Verification.NONE,
    )


def _should_replace(listing: ServiceListing, incoming: ServiceListing, has_phone_column: bool) -> bool:
    """A listing comes whole from one register, so that its source and date are true of it all."""
    if listing.is_staff_managed:
        return False
    if listing.source == incoming.source:
        # An empty cell withdraws a number. A file without the column says nothing about it.
        would_lose_phone = listing.phone is not None and not has_phone_column
        return incoming.source_date >= listing.source_date and not would_lose_phone
    return _rank_listing(incoming) > _rank_listing(listing)


def _rank_listing(listing: ServiceListing) -> tuple[bool, bool, date]:
    return listing.verified, listing.phone is not None, listing.source_date


IMPORTED_FIELDS = (
    "name", "kind", "province", "town", "address", "lat", "lng", "location_precision", "phone",
    "hours", "source", "source_date", "verification",
)  # fmt: skip


def _copy_fields(incoming: ServiceListing, listing: ServiceListing) -> bool:
    """Return whether any field changed."""
    changed_fields = [
        field for field in IMPORTED_FIELDS if getattr(listing, field) != getattr(incoming, field)
    ]
    for field in changed_fields:
        setattr(listing, field, getattr(incoming, field))
    return bool(changed_fields)
