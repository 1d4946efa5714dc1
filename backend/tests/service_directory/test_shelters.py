import pytest
from sqlalchemy.exc import IntegrityError

from nawe.service_directory.enums import LocationPrecision, ServiceCategory
from tests.service_directory.factories import SOWETO, add_locality, add_service
from tests.support.database import dump_database

SECRET_LOCATION = "12 Hidden Lane,-26.2345,27.8765"
SHELTER = f"Hope Haven,shelter,Gauteng,Soweto,{SECRET_LOCATION},011 555 0101"
COUNSELLING = f"The Hope Haven Centre,counselling,Gauteng,Soweto,{SECRET_LOCATION},011 555 0101"
SECRET_FIELDS = {
    "name": "Hope Haven",
    "province": "Gauteng",
    "town": "Soweto",
    "address": "12 Hidden Lane",
    "lat": -26.2345,
    "lng": 27.8765,
}


@pytest.fixture(autouse=True)
async def _add_soweto(db):
    await add_locality(db)


@pytest.fixture
def find_stored_secrets(runtime):
    async def find_secrets():
        dump = str(await dump_database(runtime.engine))
        return [secret for secret in ("Hidden", "26.2345", "27.8765") if secret in dump]

    return find_secrets


@pytest.mark.parametrize(
    "imports",
    [
        pytest.param([SHELTER], id="shelter"),
        pytest.param([SHELTER, COUNSELLING], id="listed again as counselling"),
        pytest.param([COUNSELLING, SHELTER], id="listed as counselling first"),
        pytest.param([COUNSELLING.replace("Centre", "Safe House")], id="named as a safe house"),
    ],
)
async def test_import_stores_only_the_town(import_rows, search_soweto, find_stored_secrets, imports):
    for row in imports:
        await import_rows(row)

    assert [(service["lat"], service["lng"]) for service in await search_soweto()] == [SOWETO] * len(imports)
    assert await find_stored_secrets() == []


async def test_import_does_not_store_a_shelter_phone(import_rows, search_soweto):
    await import_rows(SHELTER)

    assert [service["phone"] for service in await search_soweto()] == [None]


async def test_shelter_with_coordinates_but_no_town_is_skipped(import_rows):
    report = await import_rows(SHELTER.replace("Soweto", ""))

    assert report.messages == ["skipped line 2 (Hope Haven): a shelter needs a town"]


async def test_staff_can_record_a_public_number_but_no_address(client, admin, find_stored_secrets):
    body = SECRET_FIELDS | {"category": "shelter", "phone": "011 555 0101"}

    response = await client.post("/staff/services", json=body, headers=admin.headers)

    assert response.json()["phone"] == "+27115550101"
    assert await find_stored_secrets() == []


async def test_location_stays_erased_after_staff_make_a_listing_a_shelter(
    client, admin, import_rows, search_soweto, find_stored_secrets
):
    await import_rows(COUNSELLING)
    [service] = await search_soweto()
    body = SECRET_FIELDS | {"category": "shelter", "name": "Renamed"}

    await client.put(f"/staff/services/{service['id']}", json=body, headers=admin.headers)
    await import_rows(COUNSELLING, year=2025)

    assert await find_stored_secrets() == []


async def test_database_refuses_a_shelter_with_an_exact_location(db):
    with pytest.raises(IntegrityError, match="shelter_location_is_confidential"):
        await add_service(db, category=ServiceCategory.SHELTER, location_precision=LocationPrecision.EXACT)
