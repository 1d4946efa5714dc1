"""Import of a list of towns, townships and villages."""

import re
from collections import defaultdict
from collections.abc import Iterable

from sqlalchemy import select, text
from sqlalchemy.ext.asyncio import AsyncSession

from nawe.service_directory.enums import Province
from nawe.service_directory.geo import Point, compute_distance_km
from nawe.service_directory.importer.cells import (
    RowError,
    normalize_case,
    parse_name,
    parse_point,
    parse_row_province,
)
from nawe.service_directory.importer.report import ImportReport
from nawe.service_directory.importer.tables import TableRow
from nawe.service_directory.locality_index import SAME_LOCALITY_RADIUS_KM
from nawe.service_directory.models import LocalityRecord
from nawe.service_directory.names import build_name_key
from nawe.service_directory.provinces import LocationError, check_location

POPULATION_PATTERN = re.compile(r"(\d{1,8}|\d{1,3}(?:[ ,.]\d{3}){1,2})(?:[.,]0{1,2})?")


async def import_localities(db: AsyncSession, rows: Iterable[TableRow]) -> ImportReport:
    """Merge `rows` into the localities. The caller commits, or rolls back for a dry run."""
    await db.execute(text("LOCK TABLE localities IN EXCLUSIVE MODE"))
    report = ImportReport()
    records_by_name: defaultdict[tuple[Province, str], list[LocalityRecord]] = defaultdict(list)
    for record in await db.scalars(select(LocalityRecord).order_by(LocalityRecord.id)):
        records_by_name[record.province, build_name_key(record.name)].append(record)

    for row in rows:
        try:
            incoming = _parse_locality_row(row)
        except (RowError, LocationError) as error:
            report.record_skip(row, str(error))
            continue
        records = records_by_name[incoming.province, build_name_key(incoming.name)]
        known = next((record for record in records if _is_same_locality(record, incoming)), None)
        if known is None:
            db.add(incoming)
            records.append(incoming)
            report.added_count += 1
        elif _merge_record(incoming, known):
            report.updated_count += 1
        else:
            report.unchanged_count += 1
    await db.flush()
    return report


def _parse_locality_row(row: TableRow) -> LocalityRecord:
    name = normalize_case(parse_name(row))
    point = parse_point(row)
    if point is None:
        raise RowError("no coordinates")
    alternate_names = map(str.strip, re.split(r"[|;,]", row.get_value("alternate_names")))
    return LocalityRecord(
        name=name,
        alternate_names=sorted(set(filter(build_name_key, alternate_names))),
        province=check_location(point, parse_row_province(row)),
        lat=point.lat,
        lng=point.lng,
        population=_parse_population(row.get_value("population") or "0"),
    )


def _parse_population(cell: str) -> int:
    match = POPULATION_PATTERN.fullmatch(cell)
    if match is None:
        raise RowError(f"population={cell!r} is not a whole number")
    return int(re.sub(r"\D", "", match.group(1)))


def _is_same_locality(first: LocalityRecord, second: LocalityRecord) -> bool:
    distance_km = compute_distance_km(Point(first.lat, first.lng), Point(second.lat, second.lng))
    return distance_km <= SAME_LOCALITY_RADIUS_KM


def _merge_record(incoming: LocalityRecord, known: LocalityRecord) -> bool:
    """Return whether `known` changed."""
    alternate_names = sorted({*known.alternate_names, *incoming.alternate_names})
    population = max(known.population, incoming.population)
    if (alternate_names, population) == (known.alternate_names, known.population):
        return False
    known.alternate_names, known.population = alternate_names, population
    return True
