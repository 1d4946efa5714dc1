import asyncio

import pytest
from typer.testing import CliRunner

from nawe.cli import cli
from nawe.service_directory.enums import Province
from tests.service_directory.factories import add_locality

CLINIC = "Zola Clinic,health,Gauteng,Soweto,1 Main Road,-26.24,27.84,011 555 0101"


@pytest.fixture
def run_import_command(database_url, app, write_csv):
    async def invoke_command(*options):
        path = write_csv("Clinics\nname,lat,lng\nZola Clinic,-26.24,27.84\n\nSea Clinic,0,0")
        arguments = [
            "import-services",
            str(path),
            "--source",
            "Health",
            "--source-date",
            "2020-01-31",
            "--category",
            "health",
            *options,
        ]
        return await asyncio.to_thread(CliRunner().invoke, cli, arguments, env={"DATABASE_URL": database_url})

    return invoke_command


async def test_command_prints_each_skipped_row_with_its_line_and_reason(run_import_command):
    result = await run_import_command()

    assert result.output.splitlines() == [
        "skipped line 5 (Sea Clinic): point is outside South Africa (lat=0, lng=0)",
        "1 accepted (1 added, 0 updated, 0 unchanged), 1 skipped",
    ]


@pytest.mark.parametrize(
    ("options", "expected_verified"), [([], [False]), (["--verified"], [True]), (["--dry-run"], [])]
)
async def test_command_options_decide_what_is_stored(
    run_import_command, search_soweto, options, expected_verified
):
    await run_import_command(*options)

    assert [service["verified"] for service in await search_soweto()] == expected_verified


@pytest.mark.parametrize(
    ("row", "expected_reason"),
    [
        ("A,health,Gauteng,,,27.84,-26.24,", "swapped"),
        ("A,health,Gauteng,,,26.24,27.84,", "minus sign"),
        ("A,health,Free State,,,-29.5,28.3,", "outside South Africa"),
        ("A,health,Gauteng,,,-34.09,20.96,", "in Western Cape, not Gauteng"),
        ("A,health,Gauteng,,,,,", "no coordinates or town"),
        ("A,health,Gauteng,Nowhere,,,,", "not a known place"),
        ("A,health,Atlantis,,,-26.24,27.84,", "not a South African province"),
        ("A,bakery,Gauteng,,,-26.24,27.84,", "category='bakery'"),
    ],
)
async def test_invalid_row_is_skipped(import_rows, row, expected_reason):
    report = await import_rows(row)

    assert report.accepted_count == 0
    assert expected_reason in report.messages[0]


async def test_point_far_from_its_stated_town_is_not_verified(db, import_rows, search_soweto):
    await add_locality(db, "Pretoria", lat=-25.74, lng=28.19, population=2_000_000)

    await import_rows(CLINIC.replace("Soweto", "Pretoria"))

    assert [service["verified"] for service in await search_soweto()] == [False]


async def test_row_without_coordinates_is_listed_in_the_town_of_its_address(db, import_rows, search_soweto):
    await add_locality(db)

    await import_rows('Zola TCC,health,Gauteng,,"1 Main Road, Soweto 1868, Gauteng",,,')

    [service] = await search_soweto()
    assert (service["town"], service["locationPrecision"]) == ("Soweto", "town")


async def test_second_import_changes_nothing(import_rows, search_soweto):
    rows = [CLINIC, CLINIC.replace("-26.24", "-26.34")]
    await import_rows(*rows)
    services = await search_soweto()

    report = await import_rows(*rows)

    assert report.unchanged_count == 2
    assert await search_soweto() == services


async def test_repeated_row_is_skipped(import_rows):
    report = await import_rows(CLINIC, CLINIC.upper())

    assert report.messages == ["skipped line 3 (ZOLA CLINIC): repeats line 2"]


@pytest.mark.parametrize(("year", "expected_phone"), [(2021, "+27115550202"), (2019, "+27115550101")])
async def test_only_a_newer_edition_updates_a_listing(import_rows, search_soweto, year, expected_phone):
    await import_rows(CLINIC)

    await import_rows(CLINIC.replace("0101", "0202"), year=year)

    assert [service["phone"] for service in await search_soweto()] == [expected_phone]


@pytest.mark.parametrize(
    ("other_name", "expected_count"),
    [
        ("gp Zola CHC", 1),
        ("Zola Community Health Centre", 1),
        ("Zolla Clinic", 1),
        ("Zola Hospital", 2),
        ("Zola Gateway Clinic", 2),
        ("Zola 2 Clinic", 2),
    ],
)
async def test_service_in_two_sources_is_listed_once(import_rows, search_soweto, other_name, expected_count):
    await import_rows(CLINIC)

    await import_rows(f"{other_name},health,Gauteng,,,-26.241,27.841,", source="Register B")

    assert len(await search_soweto()) == expected_count


async def test_newer_edition_without_a_phone_column_keeps_the_number(import_rows, search_soweto):
    await import_rows(CLINIC)
    await import_rows("Zola Clinic,health,-26.24,27.84", header="name,category,lat,lng", year=2024)

    assert [service["phone"] for service in await search_soweto()] == ["+27115550101"]


async def test_newer_edition_with_an_empty_phone_cell_withdraws_the_number(import_rows, search_soweto):
    await import_rows(CLINIC)
    await import_rows(CLINIC.removesuffix("011 555 0101"), year=2024)

    assert [service["phone"] for service in await search_soweto()] == [None]


async def test_newer_source_without_a_phone_does_not_replace_a_listing_with_one(import_rows, search_soweto):
    await import_rows(CLINIC)

    await import_rows("Zola CHC,health,Gauteng,,,-26.24,27.84,", source="Register B", year=2024)

    assert [(service["source"], service["phone"]) for service in await search_soweto()] == [
        ("Register A", "+27115550101")
    ]


async def test_import_never_overwrites_or_duplicates_a_staff_correction(
    client, admin, import_rows, search_soweto
):
    await import_rows(CLINIC)
    [service] = await search_soweto()
    correction = {
        "name": "Renamed",
        "category": "health",
        "province": Province.GAUTENG,
        "lat": -26.4,
        "lng": 27.9,
    }
    await client.put(f"/staff/services/{service['id']}", json=correction, headers=admin.headers)

    await import_rows(CLINIC, year=2025)

    assert [(service["name"], service["lat"]) for service in await search_soweto()] == [("Renamed", -26.4)]


async def test_import_does_not_restore_a_retired_listing(client, admin, import_rows, search_soweto):
    await import_rows(CLINIC)
    [service] = await search_soweto()
    await client.post(f"/staff/services/{service['id']}/retire", headers=admin.headers)

    await import_rows(CLINIC.replace("Clinic", "CHC"), source="Register B", year=2025)

    assert await search_soweto() == []
