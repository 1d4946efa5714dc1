"""The choice of verified services to show with a reply."""

from collections.abc import Sequence

from sqlalchemy.ext.asyncio import AsyncSession

from nawe.chat.analysis import URGENT_GUIDE_IDS, Analysis
from nawe.chat.content import (
    EMERGENCY_HELPLINE_ID,
    GENERAL_HELPLINE_ID,
    SELF_HARM_GUIDE_ID,
    SUICIDE_HELPLINE_ID,
    ServiceFilter,
    load_guide_metadata,
)
from nawe.providers.assistant import Intent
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


async def _find_local_services(
    db: AsyncSession, point: Point, service_filter: ServiceFilter
) -> list[ServicePoint]:
    if service_filter == "care_centre":
        care_centres = await _find_nearest(db, point, ServiceCategory.HEALTH, ServiceKind.CARE_CENTRE)
        return care_centres or await _find_nearest(db, point, ServiceCategory.HEALTH)
    return await _find_nearest(db, point, service_filter)


def _choose_service_kinds(analysis: Analysis) -> tuple[ServiceFilter | None, Sequence[str]]:
    """Return the local services to search for, if any, and the ids of the helplines to use otherwise."""
    if analysis.intent is Intent.CONCERN:
        return None, [GENERAL_HELPLINE_ID, SUICIDE_HELPLINE_ID]
    if analysis.intent is Intent.DANGER and analysis.guide_ids[0] not in URGENT_GUIDE_IDS:
        # A shelter's address is secret and an office closes, so neither is somewhere to run to.
        return ServiceCategory.POLICE, [EMERGENCY_HELPLINE_ID, GENERAL_HELPLINE_ID]
    if not analysis.guide_ids:
        return analysis.service_category, [GENERAL_HELPLINE_ID]
    guide = load_guide_metadata()[analysis.guide_ids[0]]
    if analysis.guide_ids[0] == SELF_HARM_GUIDE_ID:
        # A line answers at once, day or night; an office nearby does not.
        return None, guide.helpline_ids
    return guide.service_filter, [*guide.helpline_ids, GENERAL_HELPLINE_ID]


async def _find_helplines(db: AsyncSession, helpline_ids: Sequence[str]) -> list[ServicePoint]:
    helplines = await get_services(db, helpline_ids)
    return [helpline for helpline in helplines if helpline.verified][:MAX_REFERRAL_COUNT]


async def _find_services(
    db: AsyncSession, analysis: Analysis, point: Point | None, user_text: str
) -> list[ServicePoint]:
    """Return services near `point`, else near the last town in `user_text`, else national helplines."""
    service_filter, helpline_ids = _choose_service_kinds(analysis)
    if service_filter:
        if point is None and (town := await find_town_in_text(db, user_text)):
            point = town.point
        if point and (local_services := await _find_local_services(db, point, service_filter)):
            return local_services
    return await _find_helplines(db, helpline_ids)


async def choose_referrals(
    db: AsyncSession, analysis: Analysis, point: Point | None, user_text: str
) -> list[ServicePoint]:
    """Return the services for the first guide, with the suicide line if any guide is about self-harm."""
    services = await _find_services(db, analysis, point, user_text)
    has_suicide_line = any(service.id == SUICIDE_HELPLINE_ID for service in services)
    if has_suicide_line or SELF_HARM_GUIDE_ID not in analysis.guide_ids:
        return services
    return [*services[: MAX_REFERRAL_COUNT - 1], *await _find_helplines(db, [SUICIDE_HELPLINE_ID])]
