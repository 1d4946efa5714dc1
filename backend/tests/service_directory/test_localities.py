import pytest
from hypothesis import given
from hypothesis import strategies as st

from nawe.service_directory.enums import Province
from nawe.service_directory.geo import Point
from nawe.service_directory.importer.localities import import_localities
from nawe.service_directory.importer.tables import read_table
from nawe.service_directory.locality_index import Locality, LocalityIndex
from nawe.service_directory.provinces import LocationError
from nawe.service_directory.town_mentions import find_mentioned_town
from tests.service_directory.factories import add_locality, add_service

INDEX = LocalityIndex(
    [
        Locality("Johannesburg", Province.GAUTENG, Point(-26.2, 28.04), 4_000_000),
        Locality("Durban", Province.KWAZULU_NATAL, Point(-29.86, 31.03), 3_000_000),
        Locality("Soweto", Province.GAUTENG, Point(-26.27, 27.86), 1_700_000),
        Locality("Port Elizabeth", Province.EASTERN_CAPE, Point(-33.96, 25.61), 1_000_000),
        Locality("George", Province.WESTERN_CAPE, Point(-33.96, 22.46), 190_000),
        Locality("Middelburg", Province.MPUMALANGA, Point(-25.78, 29.46), 150_000),
        Locality("Middelburg", Province.EASTERN_CAPE, Point(-31.49, 25.01), 19_000),
        Locality("KwaMashu", Province.KWAZULU_NATAL, Point(-29.75, 30.98)),
        Locality("Umlazi", Province.KWAZULU_NATAL, Point(-29.96, 30.89)),
        Locality("Môrester", Province.WESTERN_CAPE, Point(-33.0, 19.3)),
        Locality("Letaba", Province.LIMPOPO, Point(-23.87, 30.27)),
        Locality("Letaba", Province.LIMPOPO, Point(-23.85, 31.58)),
        Locality("Nkantolo", Province.EASTERN_CAPE, Point(-30.8, 29.6)),
    ]
)
LOCALITY_HEADER = "name,alternate_names,province,lat,lng,population\n"


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("  SOWETO ", "Soweto"),
        ("Sowteo", "Soweto"),
        ("sow", "Soweto"),
        ("eSoweto", "Soweto"),
        ("Johanesberg", "Johannesburg"),
        ("Joburg", "Johannesburg"),
        ("Gqeberha", "Gqeberha"),
        ("port elizabeth", "Gqeberha"),
        ("eThekwini", "Durban"),
        ("Kwa-Mashu", "KwaMashu"),
        ("eMlazi", "Umlazi"),
        ("morester", "Môrester"),
        ("Umlazi, Durban", "Umlazi"),
        ("Gauteng", "Johannesburg"),
        ("KZN", "Durban"),
        ("Wes-Kaap", "George"),
    ],
)
def test_typed_place_is_matched(query, expected_name):
    assert INDEX.search_localities(query)[0].locality.name == expected_name


@pytest.mark.parametrize(
    ("query", "expected_provinces"),
    [("Middelburg", ["Mpumalanga", "Eastern Cape"]), ("middelburg, eastern cape", ["Eastern Cape"])],
)
def test_ambiguous_name_gives_each_province_unless_one_is_typed(query, expected_provinces):
    assert [match.locality.province for match in INDEX.search_localities(query)] == expected_provinces


@given(st.text(max_size=100))
def test_property_any_query_gives_at_most_eight_distinct_matches(query):
    localities = [match.locality for match in INDEX.search_localities(query)]

    assert len(set(localities)) == len(localities) <= 8


def test_town_with_an_equally_likely_homonym_is_not_guessed():
    with pytest.raises(LocationError, match="several places"):
        INDEX.resolve_town("Letaba", Province.LIMPOPO)


@pytest.mark.parametrize(
    ("text", "expected_name"),
    [
        ("is there a shelter in George?", "George"),
        ("ngihlala eMlazi", "Umlazi"),
        ("ngiseThekwini", "Durban"),
        ("I left Durban and now stay in Port Elizabeth", "Gqeberha"),
        ("George hit me", None),
        ("ngiya enkantolo", None),
        ("I am in Letaba", None),
    ],
)
def test_town_named_in_a_sentence_is_found(text, expected_name):
    town = find_mentioned_town(INDEX, text)

    assert (town and town.name) == expected_name


async def test_route_matches_a_town_that_only_the_service_data_names(db, client):
    await add_service(db, town="Orlando East", lat=-26.2312, lng=27.9231)

    response = await client.get("/localities", params={"query": "orlando east"})

    assert response.json() == [
        {"name": "Orlando East", "province": "Gauteng", "lat": -26.23, "lng": 27.92, "isExactMatch": True}
    ]


async def test_route_sees_a_locality_added_after_an_earlier_search(db, client):
    await add_locality(db)
    await client.get("/localities", params={"query": "Lenasia"})
    await add_locality(db, "Lenasia")

    response = await client.get("/localities", params={"query": "Lenasia"})

    assert [place["name"] for place in response.json()] == ["Lenasia"]


async def test_import_merges_one_place_from_two_lists(db, client, write_csv):
    await import_localities(db, read_table(write_csv(LOCALITY_HEADER + "SOWETO,,Gauteng,-26.25,27.88,")))
    rows = read_table(write_csv(LOCALITY_HEADER + "Soweto,Mpanzaville,Gauteng,-26.27,27.86,1 695 047"))
    await import_localities(db, rows)
    await db.commit()

    response = await client.get("/localities", params={"query": "mpanzaville"})

    assert [place["name"] for place in response.json()] == ["Soweto"]


async def test_second_import_of_localities_changes_nothing(db, write_csv):
    rows = read_table(write_csv(LOCALITY_HEADER + "Soweto,Mpanzaville,Gauteng,-26.27,27.86,5"))
    await import_localities(db, rows)

    report = await import_localities(db, rows)

    assert (report.added_count, report.updated_count, report.unchanged_count) == (0, 0, 1)
