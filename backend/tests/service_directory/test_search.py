import random

import pytest

from nawe.service_directory.enums import ServiceCategory, ServiceKind, Verification
from nawe.service_directory.geo import Point, compute_distance_km
from nawe.service_directory.search import find_nearby_services
from tests.service_directory.factories import (
    SOWETO,
    add_helplines,
    add_service,
    build_service,
    get_lat_north_of_soweto,
)


def get_names(services):
    return [service["name"] for service in services]


async def test_spec_check_8_shelter_filter_returns_only_shelters_by_distance(db, search_soweto):
    await add_service(db, name="Far", category=ServiceCategory.SHELTER, lat=get_lat_north_of_soweto(20))
    await add_service(db, name="Near", category=ServiceCategory.SHELTER, lat=get_lat_north_of_soweto(5))
    await add_service(db, name="Clinic")

    assert get_names(await search_soweto(category="shelter")) == ["Near", "Far"]


@pytest.mark.parametrize(
    ("distances_km", "expected_radius_km", "expected_count"),
    [([24.9, 25.1], 25, 1), ([25.1, 99.9, 100.1], 100, 2), ([100.1], 100, 0)],
)
async def test_search_widens_only_if_nothing_is_within_25_km(
    db, client, distances_km, expected_radius_km, expected_count
):
    for distance_km in distances_km:
        await add_service(db, lat=get_lat_north_of_soweto(distance_km))

    body = (await client.get("/services", params=SOWETO._asdict())).json()

    assert (body["radiusKm"], len(body["services"])) == (expected_radius_km, expected_count)


async def test_property_search_equals_a_brute_force_distance_calculation(db):
    generator = random.Random(4)

    def generate_point():
        spread = generator.choice([0.1, 0.5, 3])
        return Point(generator.gauss(-30, spread), generator.gauss(25, spread))

    listings = [
        build_service(
            category=generator.choice(list(ServiceCategory)),
            is_retired=generator.random() < 0.1,
            **generate_point()._asdict(),
        )
        for _ in range(800)
    ]
    db.add_all(listings)
    await db.commit()

    for _ in range(150):
        origin, radius_km = generate_point(), generator.uniform(0.5, 100)
        category = generator.choice([None, *ServiceCategory])
        distances = sorted(
            (compute_distance_km(origin, Point(listing.lat, listing.lng)), listing.id)
            for listing in listings
            if not listing.is_retired and category in {None, listing.category}
        )
        expected_radius_km = radius_km if distances[0][0] <= radius_km else 100
        expected_ids = [
            listing_id for distance_km, listing_id in distances if distance_km <= expected_radius_km
        ]

        result = await find_nearby_services(db, origin, category=category, radius_km=radius_km)

        assert result.radius_km == expected_radius_km
        assert [service.id for service in result.services] == expected_ids[:50]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("lat", "91"),
        ("lat", "nan"),
        ("lat", "south"),
        ("lng", "-181"),
        ("lng", "inf"),
        ("radiusKm", "0"),
        ("radiusKm", "101"),
        ("radiusKm", "nan"),
        ("category", "court"),
    ],
)
async def test_invalid_parameter_gets_a_422_that_names_it(client, field, value):
    response = await client.get("/services", params=SOWETO._asdict() | {field: value})

    assert response.status_code == 422
    assert response.json()["message"].startswith(f"query.{field}:")


async def test_kind_filter_returns_only_care_centres(db, search_soweto):
    await add_service(db, name="Clinic")
    await add_service(db, name="Centre", kind=ServiceKind.CARE_CENTRE)

    assert get_names(await search_soweto(kind="care_centre")) == ["Centre"]


async def test_verified_only_omits_unverified_listings(db):
    await add_service(db, verification=Verification.NONE)

    assert (await find_nearby_services(db, SOWETO, verified_only=True)).services == []


async def test_services_by_id_keeps_the_order_and_omits_retired_listings(db, client):
    await add_helplines(db)
    clinic = await add_service(db)
    retired = await add_service(db, is_retired=True)

    response = await client.get(
        "/services/by-id", params={"ids": [clinic.id, retired.id, "childline", "unknown"]}
    )

    assert [service["id"] for service in response.json()] == [clinic.id, "childline"]
