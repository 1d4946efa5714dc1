"""Recognition of one service under the different names that registers give it."""

import re
from collections import defaultdict
from collections.abc import Iterable, Iterator

from rapidfuzz import fuzz

from nawe.service_directory.enums import LocationPrecision
from nawe.service_directory.geo import Point, compute_distance_km
from nawe.service_directory.importer.service_rows import ParsedService
from nawe.service_directory.models import ServiceListing
from nawe.service_directory.names import build_name_key, split_words

SAME_BUILDING_RADIUS_KM = 0.5
SAME_SITE_RADIUS_KM = 2
SAME_NAME_RADIUS_KM = 15
MIN_NAME_SIMILARITY = 85
GRID_CELL_DEGREES = 0.2
# "Hospital" and "gateway" are absent on purpose: a hospital and its clinic share one site.
GENERIC_WORDS_PATTERN = re.compile(
    r"\b(the|clinic|chc|cdc|community (health|day) cent(re|er)|health cent(re|er)|saps|"
    r"police station|police|magistrates?|court|thuthuzela|care centre)\b"
)


def _split_core_words(name: str) -> list[str]:
    return GENERIC_WORDS_PATTERN.sub("", " ".join(split_words(name))).split()


def _select_section_labels(words: list[str]) -> set[str]:
    """Return the words that tell "Phedisong 4" from "Phedisong 1" and "Block A" from "Block B"."""
    return {word for word in words if len(word) <= 2 or word.isdigit()}


def _measure_distance_km(parsed: ParsedService, listing: ServiceListing) -> float:
    if listing.lat is None or listing.lng is None:
        return float("inf")
    return compute_distance_km(parsed.point, Point(listing.lat, listing.lng))


def is_repeated_row(parsed: ParsedService, earlier: ParsedService) -> bool:
    """Within one file, only the same name on the same site is a repetition."""
    return (
        build_name_key(parsed.name) == build_name_key(earlier.name)
        and compute_distance_km(parsed.point, earlier.point) <= SAME_SITE_RADIUS_KM
    )


def _is_name_variant(first: set[str], second: set[str]) -> bool:
    """Match "Empilweni Gompo" with "Empilweni", and the same words in another order."""
    extra_words = first ^ second
    return (
        bool(first & second)
        and (first <= second or second <= first)
        and not extra_words & {"hospital", "gateway"}
        and not _select_section_labels(list(extra_words))
    )


def _is_same_service(parsed: ParsedService, listing: ServiceListing) -> bool:
    if (listing.category, listing.kind) != (parsed.category, parsed.kind):
        return False
    distance_km = _measure_distance_km(parsed, listing)
    if distance_km > SAME_NAME_RADIUS_KM:
        return False
    words, listed_words = _split_core_words(parsed.name), _split_core_words(listing.name)
    if "".join(words) == "".join(listed_words):
        return True
    # Listings that have only a town all share its centre, so their distance says nothing.
    if LocationPrecision.TOWN in {parsed.location_precision, listing.location_precision}:
        return False
    if distance_km <= SAME_BUILDING_RADIUS_KM and _is_name_variant(set(words), set(listed_words)):
        return True
    return (
        distance_km <= SAME_SITE_RADIUS_KM
        and _select_section_labels(words) == _select_section_labels(listed_words)
        and fuzz.ratio("".join(words), "".join(listed_words)) >= MIN_NAME_SIMILARITY
    )


def _get_grid_cell(lat: float, lng: float) -> tuple[int, int]:
    return int(lat // GRID_CELL_DEGREES), int(lng // GRID_CELL_DEGREES)


class DuplicateFinder:
    def __init__(self, listings: Iterable[ServiceListing]) -> None:
        self._grid: defaultdict[tuple[int, int], list[ServiceListing]] = defaultdict(list)
        for listing in listings:
            if listing.lat is not None and listing.lng is not None:
                self._grid[_get_grid_cell(listing.lat, listing.lng)].append(listing)

    def find_duplicate(self, parsed: ParsedService, excluded_ids: set[str]) -> ServiceListing | None:
        return min(
            (
                listing
                for listing in self._iterate_neighbors(parsed.point)
                if listing.id not in excluded_ids and _is_same_service(parsed, listing)
            ),
            key=lambda listing: _measure_distance_km(parsed, listing),
            default=None,
        )

    def _iterate_neighbors(self, point: Point) -> Iterator[ServiceListing]:
        row, column = _get_grid_cell(*point)
        for row_offset in (-1, 0, 1):
            for column_offset in (-1, 0, 1):
                yield from self._grid.get((row + row_offset, column + column_offset), [])
