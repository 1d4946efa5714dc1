"""Parsing of the cells that service and locality files share."""

import re
import unicodedata

from nawe.service_directory.enums import Province
from nawe.service_directory.geo import Point
from nawe.service_directory.importer.tables import TableRow
from nawe.service_directory.names import build_name_key
from nawe.service_directory.provinces import parse_province
from nawe.service_directory.schemas import MAX_TEXT_LENGTH

NUMBER = r"\d{1,3}(?:\.\d+)?(?:E[-+]\d{1,2})?"
COORDINATE_PATTERN = re.compile(
    rf"(?P<prefix>[-+NSEW])? ?(?P<degrees>{NUMBER})"
    rf"(?: ?° ?(?:(?P<minutes>{NUMBER}) ?' ?(?:(?P<seconds>{NUMBER}) ?\")?)?)? ?(?P<suffix>[-NSEW])?"
)
COORDINATE_SYMBOLS = str.maketrans(",\u2212\u2013º\u2032\u2019\u2033\u201d", ".--°''\"\"")


class RowError(ValueError):
    """The row is skipped. The message is the reason that the operator reads."""


def parse_text(row: TableRow, field: str) -> str:
    text = row.get_value(field).strip(" ,;")
    if len(text) > MAX_TEXT_LENGTH:
        raise RowError(f"{field} is longer than {MAX_TEXT_LENGTH} characters; check its quotes")
    return text


def parse_name(row: TableRow) -> str:
    if row.has_surplus_cells:
        raise RowError("row has more cells than the header; quote values that hold the delimiter")
    name = parse_text(row, "name")
    if not build_name_key(name):
        raise RowError("name is empty")
    return name


def normalize_case(name: str) -> str:
    """Convert "KING WILLIAM'S TOWN" to title case; leave mixed case as the publisher wrote it."""
    if not name.isupper():
        return name
    return re.sub(r"[^\W\d_]+(?:'\w+)?", lambda word: word.group().capitalize(), name)


def parse_row_province(row: TableRow) -> Province | None:
    text = row.get_value("province")
    province = parse_province(text)
    if text and province is None:
        raise RowError(f"province={text!r} is not a South African province")
    return province


def parse_coordinate(field: str, text: str) -> float:
    """Read decimal degrees with a point or a comma, or degrees, minutes and seconds."""
    normalized = text.removeprefix("'").upper().translate(COORDINATE_SYMBOLS)
    # The accounting number format writes a negative value in parentheses.
    normalized = re.sub(r"^\((.*)\)$", r"-\1", unicodedata.normalize("NFKC", normalized))
    match = COORDINATE_PATTERN.fullmatch(normalized)
    if match is None:
        raise RowError(f"{field}={text!r} is not a coordinate")
    degrees = (
        float(match["degrees"]) + float(match["minutes"] or 0) / 60 + float(match["seconds"] or 0) / 3600
    )
    is_negative = {match["prefix"], match["suffix"]} & {"-", "S", "W"}
    return round(-degrees if is_negative else degrees, 6)


def parse_point(row: TableRow) -> Point | None:
    lat, lng = row.get_value("lat"), row.get_value("lng")
    if not lat and not lng:
        return None
    return Point(parse_coordinate("lat", lat), parse_coordinate("lng", lng))
