import asyncio
from datetime import date

import pytest
from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from nawe.database import create_database_engine
from nawe.migrations import migrate_database
from nawe.service_directory.enums import ServiceKind
from nawe.service_directory.helplines import load_helplines, sync_helplines
from nawe.service_directory.models import ServiceListing
from nawe.service_directory.search import get_services
from nawe.settings import DatabaseSettings
from tests.service_directory.factories import add_helplines, add_service
from tests.support.database import create_temporary_database


async def test_migration_loads_every_helpline_as_verified_without_coordinates():
    with create_temporary_database() as url:
        await asyncio.to_thread(migrate_database, url)
        engine = create_database_engine(DatabaseSettings(database_url=url).database_url, pool_size=1)
        async with AsyncSession(engine) as session:
            services = await get_services(session, [helpline.id for helpline in load_helplines()])
        await engine.dispose()

    assert [(service.phone, service.verified, service.lat) for service in services] == [
        (helpline.number, True, None) for helpline in load_helplines()
    ]


async def run_sync(db):
    await (await db.connection()).run_sync(sync_helplines)


@pytest.mark.parametrize(
    ("stored_phone", "expected_confirmation"), [("112", date(2026, 1, 1)), ("000", None)]
)
async def test_sync_stores_the_current_number_and_confirms_only_an_unchanged_one(
    db, stored_phone, expected_confirmation
):
    await add_helplines(db)
    await db.execute(update(ServiceListing).values(phone=stored_phone, confirmed_on=date(2026, 1, 1)))

    await run_sync(db)

    [service] = await get_services(db, ["emergency"])
    assert (service.phone, service.confirmed_on) == ("112", expected_confirmation)


async def test_sync_retires_a_helpline_that_the_file_no_longer_lists(db):
    listing = await add_service(db, kind=ServiceKind.HELPLINE)

    await run_sync(db)

    assert await get_services(db, [listing.id]) == []
