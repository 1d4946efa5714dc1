"""Reading of CSV and xlsx files into rows keyed by field name."""

import csv
import io
from collections.abc import Iterator, Mapping
from dataclasses import dataclass
from itertools import islice
from pathlib import Path
from xml.etree.ElementTree import ParseError
from zipfile import BadZipFile

import openpyxl

from nawe.service_directory.names import build_name_key

DELIMITERS = (",", ";", "\t", "|")
MAX_TITLE_ROW_COUNT = 30
MAX_FILE_SIZE_BYTES = 50 * 1024 * 1024
EMPTY_MARKERS = frozenset({"-", "n/a", "na", "#n/a", "null", "none", "nil", "nan", "unknown"})

FIELD_HEADINGS = {
    "name": (
        "name", "service name", "facility", "facility name", "organisation", "organization",
        "station", "station name", "court name", "office name", "place name", "locality",
    ),
    "category": ("category",),
    "service_type": ("service type", "type", "facility type", "court type"),
    "province": ("province", "prov"),
    "town": ("town", "city", "town/city", "city/town"),
    "address": ("address", "physical address", "street address"),
    "lat": ("lat", "latitude", "gps lat", "gps latitude"),
    "lng": ("lng", "lon", "long", "longitude", "gps long", "gps longitude"),
    "phone": (
        "phone", "phone number", "telephone", "telephone number", "tel", "tel no", "contact number",
    ),
    "hours": ("hours", "opening hours", "operating hours"),
    "alternate_names": ("alternate names", "alternative names", "other names"),
    "population": ("population",),
}  # fmt: skip
FIELD_BY_HEADING = {
    build_name_key(heading): field for field, headings in FIELD_HEADINGS.items() for heading in headings
}

NumberedCells = tuple[str, list[str]]


class TableError(ValueError):
    """The file as a whole cannot be read."""


@dataclass(frozen=True)
class TableRow:
    """`values` is keyed by field name, or by the heading's name key for any other column."""

    line: str
    values: Mapping[str, str]
    has_surplus_cells: bool = False

    def get_value(self, field: str) -> str:
        return self.values.get(field, "")


def read_table(path: Path, encoding: str = "utf-8") -> list[TableRow]:
    """Return the non-empty rows below the header; for a workbook, those of every sheet."""
    if path.stat().st_size > MAX_FILE_SIZE_BYTES:
        raise TableError(f"file is larger than {MAX_FILE_SIZE_BYTES} bytes; split it")
    if path.suffix.lower() in {".xls", ".ods"}:
        raise TableError(f"{path.suffix} is not supported; save the file as xlsx or CSV")
    is_workbook = path.suffix.lower() == ".xlsx"
    sheets = _read_sheets(path) if is_workbook else [_read_csv(path, encoding)]
    headed_sheets = [(sheet, index) for sheet in sheets if (index := _find_header_index(sheet)) is not None]
    if not headed_sheets:
        raise TableError(
            "no header row found: expected a name column and at least one of province, town, lat and lng"
        )
    return [row for sheet, index in headed_sheets for row in _build_rows(sheet, index)]


def _read_csv(path: Path, encoding: str) -> list[NumberedCells]:
    try:
        text = path.read_bytes().decode(encoding).removeprefix("\ufeff")
    except (UnicodeDecodeError, LookupError) as error:
        raise TableError(
            f'file is not {encoding} text ({error}); save it as "CSV UTF-8" or pass --encoding, '
            "such as cp1252 or utf-16"
        ) from error
    for delimiter in DELIMITERS:
        first_records = list(islice(_parse_csv(text, delimiter, is_strict=False), MAX_TITLE_ROW_COUNT))
        if _find_header_index(first_records) is not None:
            # Without strict parsing, an unclosed quote would hide every row after it.
            return list(_parse_csv(text, delimiter, is_strict=True))
    return []


def _parse_csv(text: str, delimiter: str, *, is_strict: bool) -> Iterator[NumberedCells]:
    reader = csv.reader(
        io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=is_strict
    )
    line_number = 1
    try:
        for cells in reader:
            yield f"line {line_number}", cells
            line_number = reader.line_num + 1
    except csv.Error as error:
        raise TableError(f"line {line_number} is not valid CSV; check its quotes ({error})") from error


def _read_sheets(path: Path) -> list[list[NumberedCells]]:
    try:
        workbook = openpyxl.load_workbook(path, data_only=True)
    except (BadZipFile, KeyError, ParseError) as error:
        raise TableError(f"file is not an xlsx workbook: {error}") from error
    return [
        [
            (f"{sheet.title} line {number}", ["" if cell is None else str(cell) for cell in cells])
            for number, cells in enumerate(sheet.iter_rows(values_only=True), start=1)
        ]
        for sheet in workbook.worksheets
    ]


def _build_fields(headings: list[str]) -> list[str]:
    keys = map(build_name_key, headings)
    return [FIELD_BY_HEADING.get(key, key) for key in keys]


def _find_header_index(records: list[NumberedCells]) -> int | None:
    for index, (_, cells) in enumerate(records[:MAX_TITLE_ROW_COUNT]):
        fields = set(_build_fields(cells))
        if "name" in fields and fields & {"province", "town", "lat", "lng"}:
            return index
    return None


def _clean_cell(cell: str) -> str:
    text = " ".join("".join(c for c in cell if c.isprintable() or c.isspace()).split())
    return "" if text.casefold() in EMPTY_MARKERS else text


def _build_rows(records: list[NumberedCells], header_index: int) -> Iterator[TableRow]:
    header_line, headings = records[header_index]
    fields = _build_fields(headings)
    for field in FIELD_HEADINGS:
        if fields.count(field) > 1:
            raise TableError(f"{header_line} has more than one {field} column; remove or rename one")
    for line, cells in records[header_index + 1 :]:
        values = [_clean_cell(cell) for cell in cells]
        if any(values):
            has_surplus_cells = any(values[len(fields) :])
            yield TableRow(line, dict(zip(fields, values, strict=False)), has_surplus_cells)
