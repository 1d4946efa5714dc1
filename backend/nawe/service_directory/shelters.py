"""Keeps the premises of shelters out of the database."""

import re
from collections.abc import Iterable

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from nawe.service_directory.enums import LocationPrecision, Province, ServiceCategory
from nawe.service_directory.models import ServiceListing
from nawe.service_directory.names import split_words

SHELTER_LABEL_PATTERN = re.compile(
    r"\b(shelters?|safe[ _-]?house|place[ _]of[ _]safety|refuge)\b", re.IGNORECASE
)
GENERIC_WORDS = frozenset({"the", "shelter", "centre", "center", "for", "and", "of"})


def is_confidential_service(name: str, category: ServiceCategory, service_type: str = "") -> bool:
    """A shelter that a register files under another category is still a shelter."""
    return category is ServiceCategory.SHELTER or bool(SHELTER_LABEL_PATTERN.search(f"{name} {service_type}"))


def _build_organisation_key(name: str) -> str:
    words = split_words(re.sub(r"\(.*?\)", "", name))
    return "".join(word for word in words if word not in GENERIC_WORDS)


class ShelterLookup:
    """Finds listings of another category that have a shelter's name in its province.

    The counselling listing of a shelter's organisation would otherwise reveal its address.
    """

    def __init__(self, shelters: Iterable[ServiceListing]) -> None:
        self._shelter_by_key = {
            (shelter.province, _build_organisation_key(shelter.name)): shelter for shelter in shelters
        }

    def find_shelter(self, province: Province | None, name: str) -> ServiceListing | None:
        return self._shelter_by_key.get((province, _build_organisation_key(name)))

    def conceal_listing(self, listing: ServiceListing) -> None:
        shelter = self.find_shelter(listing.province, listing.name)
        if shelter is not None and listing.category is not ServiceCategory.SHELTER:
            listing.location_precision = LocationPrecision.TOWN
            listing.address = None
            listing.town, listing.lat, listing.lng = shelter.town, shelter.lat, shelter.lng


async def load_shelter_lookup(db: AsyncSession, *conditions: ColumnElement[bool]) -> ShelterLookup:
    query = select(ServiceListing).where(
        ServiceListing.category == ServiceCategory.SHELTER,
        ServiceListing.location_precision == LocationPrecision.TOWN,
        *conditions,
    )
    return ShelterLookup(await db.scalars(query.order_by(ServiceListing.id)))


async def conceal_after_edit(db: AsyncSession, listing: ServiceListing) -> None:
    """Only an edited shelter can affect other listings."""
    if listing.category is ServiceCategory.SHELTER:
        await conceal_cross_listed_shelters(db)
        return
    (await load_shelter_lookup(db, ServiceListing.province == listing.province)).conceal_listing(listing)
    await db.flush()


async def conceal_cross_listed_shelters(db: AsyncSession) -> None:
    shelters = await load_shelter_lookup(db)
    names = await db.execute(select(ServiceListing.id, ServiceListing.province, ServiceListing.name))
    for service_id, province, name in names.all():
        if shelters.find_shelter(province, name):
            shelters.conceal_listing(await db.get_one(ServiceListing, service_id))
    await db.flush()
