"""The process-wide locality index, rebuilt when the directory changes."""

import asyncio
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from nawe.service_directory.enums import LocationPrecision
from nawe.service_directory.geo import Point
from nawe.service_directory.locality_index import Locality, LocalityIndex
from nawe.service_directory.models import LocalityRecord, ServiceListing
from nawe.service_directory.town_mentions import find_mentioned_town

Revision = tuple[datetime | None, ...]


@dataclass
class _IndexCache:
    revision: Revision
    index: LocalityIndex


_cache = _IndexCache(revision=(None, None), index=LocalityIndex([]))
_REVISION_QUERY = select(
    select(func.max(LocalityRecord.revised_at)).scalar_subquery(),
    select(func.max(ServiceListing.revised_at)).scalar_subquery(),
)


async def get_locality_index(db: AsyncSession) -> LocalityIndex:
    revision: Revision = tuple((await db.execute(_REVISION_QUERY)).one())
    if revision == _cache.revision:
        return _cache.index
    imported, service_towns = await _load_imported_localities(db), await _load_service_towns(db)
    # Building takes a few hundred milliseconds, which must not stall this process's alert sockets.
    index = await asyncio.to_thread(LocalityIndex, imported, service_towns)
    _cache.revision, _cache.index = revision, index
    return index


async def find_town_in_text(db: AsyncSession, text: str) -> Locality | None:
    return find_mentioned_town(await get_locality_index(db), text)


async def _load_imported_localities(db: AsyncSession) -> list[Locality]:
    rows = await db.execute(
        select(
            LocalityRecord.name,
            LocalityRecord.province,
            LocalityRecord.lat,
            LocalityRecord.lng,
            LocalityRecord.population,
            LocalityRecord.alternate_names,
        ).order_by(LocalityRecord.population.desc(), LocalityRecord.id)
    )
    return [
        Locality(name, province, Point(lat, lng), population, tuple(alternate_names))
        for name, province, lat, lng, population, alternate_names in rows
    ]


async def _load_service_towns(db: AsyncSession) -> list[Locality]:
    """Place each town that the listings name at the median of their positions."""
    rows = await db.execute(
        select(
            ServiceListing.town,
            ServiceListing.province,
            func.percentile_disc(0.5).within_group(ServiceListing.lat),
            func.percentile_disc(0.5).within_group(ServiceListing.lng),
        )
        .where(
            ~ServiceListing.is_retired,
            ServiceListing.location_precision == LocationPrecision.EXACT,
        )
        .group_by(ServiceListing.town, ServiceListing.province)
        .order_by(func.count().desc(), ServiceListing.town)
    )
    # Rounding to about 1 km keeps a town with one listing from repeating that listing's position.
    return [
        Locality(town, province, Point(round(lat, 2), round(lng, 2)))
        for town, province, lat, lng in rows
        if town and province and lat and lng
    ]
