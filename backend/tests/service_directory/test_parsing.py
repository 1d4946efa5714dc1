import contextlib
import csv
import io
import math

import openpyxl
import pytest
from hypothesis import given
from hypothesis import strategies as st

from nawe.service_directory.enums import Province
from nawe.service_directory.geo import Point
from nawe.service_directory.importer.cells import RowError, parse_coordinate
from nawe.service_directory.importer.service_rows import parse_service_row
from nawe.service_directory.importer.tables import TableError, TableRow, read_table
from nawe.service_directory.locality_index import LocalityIndex
from nawe.service_directory.phones import parse_phone_cell
from nawe.service_directory.provinces import check_location

HEADER = "name,category,lat,lng,phone"
ROW = "Môrester Clinic,health,-26.27,27.86,011 555 0101"
EXPECTED_SERVICE = ("Môrester Clinic", Point(-26.27, 27.86), "+27115550101")


def parse_file(path, encoding="utf-8"):
    services = [parse_service_row(row, LocalityIndex([])) for row in read_table(path, encoding)]
    return [(service.name, service.point, service.phone) for service in services]


def parse_values(**values):
    row = TableRow("line 2", {"category": "health", "lat": "-26.27", "lng": "27.86"} | values)
    return parse_service_row(row, LocalityIndex([]))


@pytest.mark.parametrize(
    "text",
    [
        pytest.param(f"\ufeff{HEADER}\r\n{ROW}\r\n", id="byte-order mark and CRLF"),
        pytest.param(f"Clinics, 2024\n\n{HEADER}\n,,,,\n{ROW}\n\n", id="title and empty rows"),
        pytest.param(f"Facility Name, CATEGORY,Latitude,LONGITUDE,Tel No.\n{ROW}", id="other headings"),
        pytest.param(
            "name;category;lat;lng;phone\nMôrester Clinic;Health;-26,27;27,86;011 555 0101",
            id="semicolons and decimal commas",
        ),
        pytest.param(f"{HEADER}\n{ROW}".replace(",", "\t"), id="tabs"),
    ],
)
def test_csv_is_read_as_spreadsheets_save_it(write_csv, text):
    assert parse_file(write_csv(text)) == [EXPECTED_SERVICE]


def test_every_sheet_of_a_workbook_is_read_with_numeric_cells(tmp_path):
    workbook = openpyxl.Workbook()
    workbook.active.append(["Notes"])
    for title in ("North", "South"):
        sheet = workbook.create_sheet(title)
        for cells in (
            ["Clinics"],
            HEADER.split(","),
            ["Môrester Clinic", "health", -26.27, 27.86, 115550101],
        ):
            sheet.append(cells)
    workbook.save(tmp_path / "register.xlsx")

    assert parse_file(tmp_path / "register.xlsx") == [EXPECTED_SERVICE] * 2


def test_file_in_another_encoding_is_refused_with_the_remedy(write_csv):
    with pytest.raises(TableError, match="--encoding"):
        read_table(write_csv(f"{HEADER}\n{ROW}", "cp1252"))


def test_file_is_read_in_the_stated_encoding(write_csv):
    assert parse_file(write_csv(f"{HEADER}\n{ROW}", "cp1252"), "cp1252") == [EXPECTED_SERVICE]


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("", "no header row"),
        (f'{HEADER}\n"{ROW}\n{ROW}', "line 2 is not valid CSV"),
        (f"{HEADER},latitude\n{ROW},1", "more than one lat column"),
    ],
)
def test_unreadable_file_is_refused_with_the_cause(write_csv, text, expected_message):
    with pytest.raises(TableError, match=expected_message):
        read_table(write_csv(text))


def test_unquoted_decimal_commas_are_not_read_as_other_columns(write_csv):
    with pytest.raises(RowError, match="more cells than the header"):
        parse_file(write_csv(f"{HEADER}\nClinic,health,-26,27,27,86,011 555 0101"))


@given(
    names=st.lists(st.from_regex(r"""X[a-zé,;|"']{0,12}""", fullmatch=True), min_size=1, max_size=5),
    delimiter=st.sampled_from(",;\t|"),
)
def test_property_written_cells_are_read_back(tmp_path_factory, names, delimiter):
    buffer = io.StringIO()
    csv.writer(buffer, delimiter=delimiter).writerows(
        [["name", "town"], *([name, "Soweto"] for name in names)]
    )
    path = tmp_path_factory.getbasetemp() / "round_trip.csv"
    path.write_bytes(buffer.getvalue().encode())

    assert [row.get_value("name") for row in read_table(path)] == names


@pytest.mark.parametrize(
    "text", ["-26.5", "-26,5", "26.5 S", "S26.5", "26°30'0\"S", "\u221226.5", "-2.65E+01", "(26.5)"]
)
def test_coordinate_notation_is_read(text):
    assert parse_coordinate("lat", text) == -26.5


@given(st.text(max_size=20) | st.from_regex(r"[-+NS]?[0-9.,°'\"E ]{1,10}", fullmatch=True))
def test_property_coordinate_is_a_finite_number_or_a_row_error(text):
    with contextlib.suppress(RowError):
        assert math.isfinite(parse_coordinate("lat", text))


@pytest.mark.parametrize(
    ("cell", "expected_phone"),
    [
        ("011-9646000/6065/6", "+27119646000"),
        ("(021) 555 0101", "+27215550101"),
        ("+27 (0)43 555 0101", "+27435550101"),
        ("27435550101", "+27435550101"),
        ("027 712 0101", "+27277120101"),
        ("013 555 2901-3", "+27135552901"),
        ("018 555 9200 018 555 9211", "+27185559200"),
        ("047 5550101 EXT182", "+27475550101"),
        ("053-80760215/082 555 0101", "+27825550101"),
        ("Fax 011 555 0199; Tel 011 555 0101", "+27115550101"),
        ("0800 123 456", "0800123456"),
        ("047 874 800", None),
        ("042 282 20028", None),
        ("See Durban", None),
        ("2.74E+10", None),
    ],
)
def test_phone_cell_gives_its_first_complete_number(cell, expected_phone):
    assert parse_phone_cell(cell) == expected_phone


@given(st.from_regex(r"[0-9 /()+-]{0,30}", fullmatch=True))
def test_property_phone_digits_always_come_from_the_cell(cell):
    phone = parse_phone_cell(cell)

    assert phone is None or phone[-9:] in "".join(filter(str.isdigit, cell))


@pytest.mark.parametrize(
    ("point", "province"),
    [
        (Point(-25.27, 29.19), Province.LIMPOPO),
        (Point(-30.34, 28.81), Province.EASTERN_CAPE),
        (Point(-24.73, 31.2), Province.MPUMALANGA),
    ],
)
def test_district_that_changed_province_is_accepted(point, province):
    assert check_location(point, province) is province


@pytest.mark.parametrize(
    ("values", "expected"),
    [
        ({"name": "ALBERTON", "category": "Police"}, ("Alberton Police Station", "police", "standard")),
        (
            {"name": "Lenasia", "category": "court", "service_type": "Branch Court"},
            ("Lenasia Branch Court", "legal_aid", "court"),
        ),
        ({"name": "Lenasia TCC"}, ("Lenasia Thuthuzela Care Centre", "health", "care_centre")),
        ({"name": "gp Zola CHC"}, ("Zola CHC", "health", "standard")),
    ],
)
def test_row_is_named_and_classified(values, expected):
    service = parse_values(**values)

    assert (service.name, service.category, service.kind) == expected


@pytest.mark.parametrize(("day_count", "expected_hours"), [("7", "24h"), ("5", None)])
def test_24_hours_a_day_counts_only_with_seven_days_a_week(day_count, expected_hours):
    service = parse_values(name="Clinic", clinichoursperday="24", clinicdaysperweek=day_count)

    assert service.hours == expected_hours
