from datetime import date

import pytest

from nawe.service_directory.enums import ServiceCategory
from tests.service_directory.factories import add_helplines, add_service

ENTRY = {"name": "Zola Clinic", "category": "health", "province": "Gauteng", "lat": -26.24, "lng": 27.84}


@pytest.fixture
def list_names(client, admin):
    async def request_names(**params):
        response = await client.get("/staff/services", params=params, headers=admin.headers)
        return [entry["name"] for entry in response.json()["entries"]]

    return request_names


@pytest.mark.parametrize(("is_confirmed", "expected_verification"), [(True, "staff"), (False, "none")])
async def test_added_service_is_verified_only_if_confirmed(
    client, admin, search_soweto, is_confirmed, expected_verification
):
    await client.post("/staff/services", json=ENTRY | {"isConfirmed": is_confirmed}, headers=admin.headers)

    assert [service["verification"] for service in await search_soweto()] == [expected_verification]


async def test_unconfirmed_edit_withdraws_the_verification(db, client, admin):
    listing = await add_service(db)

    response = await client.put(f"/staff/services/{listing.id}", json=ENTRY, headers=admin.headers)

    assert response.json()["verified"] is False


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"phone": "011 555"}, "phone"),
        ({"province": "Limpopo"}, "coordinates"),
        ({"lng": None}, "coordinates"),
        ({"category": "shelter"}, "town"),
        ({"category": "shelter", "town": "Nowhere"}, "town"),
        ({"kind": "court"}, "kind"),
    ],
)
async def test_invalid_entry_is_refused_with_its_field(client, admin, overrides, expected_field):
    response = await client.post("/staff/services", json=ENTRY | overrides, headers=admin.headers)

    assert (response.status_code, response.json()["code"]) == (422, f"service_{expected_field}_invalid")


async def test_search_matches_every_word_and_the_category(db, list_names):
    await add_service(db, name="Zola Clinic", town="Soweto")
    await add_service(db, name="Zola Clinic", town="Lenasia")
    await add_service(db, name="Zola Police Station", town="Soweto", category=ServiceCategory.POLICE)

    assert await list_names(query="soweto zola", category="health") == ["Zola Clinic"]


async def test_search_treats_a_percent_sign_as_text(db, list_names):
    await add_service(db)

    assert await list_names(query="%") == []


async def test_unconfirmed_view_lists_the_oldest_check_first(db, list_names):
    await add_service(db, name="A", source_date=date(2012, 1, 1), confirmed_on=date(2026, 1, 1))
    await add_service(db, name="B", source_date=date(2023, 1, 1))
    await add_service(db, name="C", source_date=date(2018, 1, 1))

    assert await list_names(view="unconfirmed") == ["C", "B", "A"]


async def test_confirming_removes_an_entry_from_the_flagged_view(db, client, admin, list_names):
    confirmed = await add_service(db, name="A", closed_flag_count=2)
    await add_service(db, name="B", wrong_number_flag_count=1)

    await client.post(f"/staff/services/{confirmed.id}/confirm", headers=admin.headers)

    assert await list_names(view="flagged") == ["B"]


async def test_retired_entry_can_be_restored(db, client, admin, search_soweto):
    listing = await add_service(db, is_retired=True)

    await client.post(f"/staff/services/{listing.id}/restore", headers=admin.headers)

    assert [service["id"] for service in await search_soweto()] == [listing.id]


async def test_national_helpline_cannot_be_retired(db, client, admin):
    await add_helplines(db)

    response = await client.post("/staff/services/emergency/retire", headers=admin.headers)

    assert response.json()["code"] == "helpline_read_only"
