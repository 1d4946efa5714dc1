import pytest

from nawe.service_directory.enums import ServiceCategory, ServiceKind
from tests.service_directory.factories import (
    SOWETO,
    add_locality,
    add_service,
    get_lat_north_of_soweto,
)


async def test_surroundings_name_the_nearest_town_station_and_care_centre(db, client, dispatcher):
    await add_locality(db)
    await add_locality(db, "Dobsonville", lat=get_lat_north_of_soweto(6))
    await add_service(db, name="Near", category=ServiceCategory.POLICE, lat=get_lat_north_of_soweto(2))
    await add_service(db, name="Far", category=ServiceCategory.POLICE, lat=get_lat_north_of_soweto(9))
    await add_service(db, name="Centre", kind=ServiceKind.CARE_CENTRE, lat=get_lat_north_of_soweto(180))

    body = (
        await client.post("/staff/surroundings", json=SOWETO._asdict(), headers=dispatcher.headers)
    ).json()

    assert body["town"]["name"] == "Soweto"
    assert body["policeStation"]["service"]["name"] == "Near"
    assert body["careCentre"]["distanceKm"] == pytest.approx(180)


async def test_surroundings_are_empty_without_listings(client, dispatcher):
    response = await client.post("/staff/surroundings", json=SOWETO._asdict(), headers=dispatcher.headers)

    assert response.json() == {"town": None, "policeStation": None, "careCentre": None}
