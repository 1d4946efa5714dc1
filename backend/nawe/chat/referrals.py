"""The choice of verified services to show with a reply."""

from collections.abc import Sequence

from sqlalchemy.ext.asyncio import AsyncSession

from nawe.chat.content import GENERAL_HELPLINE_ID, GuideMetadata
from nawe.service_directory.enums import ServiceCategory, ServiceKind
from nawe.service_directory.geo import Point
from nawe.service_directory.localities import find_town_in_text
from nawe.service_directory.schemas import ServicePoint
from nawe.service_directory.search import MAX_RADIUS_KM, find_nearby_services, get_services

MAX_REFERRAL_COUNT = 2


async def _find_nearest(
    db: AsyncSession, point: Point, category: ServiceCategory, kind: ServiceKind | None = None
) -> list[ServicePoint]:
    result = await find_nearby_services(
        db,
        point,
        category=category,
        kind=kind,
        verified_only=True,
        radius_km=MAX_RADIUS_KM,
        limit=MAX_REFERRAL_COUNT,
    )
    return result.services


async def _find_local_services(db: AsyncSession, point: Point, guide: GuideMetadata) -> list[ServicePoint]:
    if guide.service_filter == "care_centre":
        care_centres = await _find_nearest(db, point, ServiceCategory.HEALTH, ServiceKind.CARE_CENTRE)
        return care_centres or await _find_nearest(db, point, ServiceCategory.HEALTH)
    return await _find_nearest(db, point, guide.service_filter)


async def find_helplines(db: AsyncSession, helpline_ids: Sequence[str]) -> list[ServicePoint]:
    services = await get_services(db, helpline_ids)
    return [service for service in services if service.verified][:MAX_REFERRAL_COUNT]


async def choose_referrals(
    db: AsyncSession, guide: GuideMetadata | None, point: Point | None, user_text: str
) -> list[ServicePoint]:
    """Return services near `point`, else near the last town in `user_text`, else national helplines."""
    if guide is None:
        return await find_helplines(db, [GENERAL_HELPLINE_ID])
    if point is None and (town := await find_town_in_text(db, user_text)):
        point = town.point
    local_services = await _find_local_services(db, point, guide) if point else []
    return local_services or await find_helplines(db, [*guide.helpline_ids, GENERAL_HELPLINE_ID])
