"""An in-memory index of place names."""

from bisect import bisect_left
from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass, replace
from enum import IntEnum
from itertools import chain, islice, takewhile

from rapidfuzz import process
from rapidfuzz.distance import OSA

from nawe.service_directory.enums import Province
from nawe.service_directory.geo import Point, compute_bounding_box, compute_distance_km
from nawe.service_directory.names import build_name_key, split_words
from nawe.service_directory.place_names import build_stem_keys, get_name_group, load_name_groups
from nawe.service_directory.provinces import PROVINCE_BY_KEY, LocationError, parse_province

SAME_LOCALITY_RADIUS_KM = 15
MAX_MATCH_COUNT = 8
MAX_PREFIX_KEY_COUNT = 500
MIN_PREFIX_LENGTH = 2
MIN_LENGTH_FOR_ONE_EDIT = 4
MIN_LENGTH_FOR_TWO_EDITS = 8


@dataclass(frozen=True)
class Locality:
    name: str
    province: Province
    point: Point
    population: int = 0
    alternate_names: tuple[str, ...] = ()


class MatchQuality(IntEnum):
    EXACT = 0
    PREFIX = 1
    ONE_EDIT = 2
    TWO_EDITS = 3


@dataclass(frozen=True)
class LocalityMatch:
    locality: Locality
    quality: MatchQuality


class LocalityIndex:
    def __init__(self, localities: Iterable[Locality], fallback_localities: Iterable[Locality] = ()) -> None:
        """Index `localities`, largest first, then those fallbacks whose name is still unknown."""
        self._by_key: defaultdict[str, list[Locality]] = defaultdict(list)
        unknown_fallbacks = (
            locality
            for locality in fallback_localities
            if not self.find_by_name(locality.name, locality.province)
        )
        accepted = [
            added
            for locality in chain(localities, unknown_fallbacks)
            if (added := self._add_locality(locality))
        ]
        self._by_lat = sorted(accepted, key=lambda locality: locality.point.lat)
        self._add_provinces()
        self._keys = sorted(self._by_key)

    def _add_locality(self, locality: Locality) -> Locality | None:
        if any(
            compute_distance_km(known.point, locality.point) <= SAME_LOCALITY_RADIUS_KM
            for known in self.find_by_name(locality.name, locality.province)
        ):
            return None
        # A village that shares the name of a renamed town keeps its own name.
        group = get_name_group(locality.name, locality.province)
        if group and not self._has_group(group, locality.province):
            names = (*group, *locality.alternate_names)
            locality = replace(locality, name=group[0], alternate_names=names)
        for key in set(map(build_name_key, (locality.name, *locality.alternate_names))):
            self._by_key[key].append(locality)
        return locality

    def _has_group(self, group: list[str], province: Province) -> bool:
        homonyms = self.find_by_name(group[0], province)
        return any(set(group) <= set(known.alternate_names) for known in homonyms)

    def _add_provinces(self) -> None:
        """A province is searched from its main town, since its centroid may be empty land."""
        for province, groups in load_name_groups().items():
            towns = self.find_by_name(groups[0][0], province) or sorted(
                (locality for locality in self._by_lat if locality.province is province),
                key=lambda locality: -locality.population,
            )
            for key, named_province in PROVINCE_BY_KEY.items():
                if towns and named_province is province:
                    self._by_key[key].append(towns[0])

    def find_by_name(self, name: str, province: Province | None = None) -> list[Locality]:
        localities = self._by_key.get(build_name_key(name), [])
        return [locality for locality in localities if province in {None, locality.province}]

    def search_localities(self, query: str) -> list[LocalityMatch]:
        """Match a typed place, optionally followed by its province. The best match is first."""
        name, province = self._split_province(query)
        matches = self._match_name(name, province)
        if not matches and "," in query:
            matches = self._match_name(query.partition(",")[0], province)
        return matches[:MAX_MATCH_COUNT]

    def resolve_town(self, town: str, province: Province | None) -> Locality:
        """Return the one locality that `town` denotes, or raise LocationError."""
        matches = [
            match
            for match in self._match_name(town, province)
            if match.quality is MatchQuality.EXACT
            or (match.quality is MatchQuality.ONE_EDIT and len(town) >= MIN_LENGTH_FOR_TWO_EDITS)
        ]
        if not matches:
            raise LocationError(
                f"town={town!r} is not a known place in {province or 'South Africa'}; "
                "correct it or run import-localities first"
            )
        best, *others = [match.locality for match in matches if match.quality is matches[0].quality]
        if any(
            other.population >= best.population
            and compute_distance_km(best.point, other.point) > SAME_LOCALITY_RADIUS_KM
            for other in others
        ):
            raise LocationError(f"town={town!r} names several places; use a larger town nearby")
        return best

    def find_nearest(self, point: Point, radius_km: float) -> Locality | None:
        south_west, north_east = compute_bounding_box(point, radius_km)
        start, end = (
            bisect_left(self._by_lat, corner.lat, key=lambda locality: locality.point.lat)
            for corner in (south_west, north_east)
        )
        return min(
            (
                locality
                for locality in self._by_lat[start:end]
                if south_west.lng <= locality.point.lng <= north_east.lng
            ),
            key=lambda locality: compute_distance_km(point, locality.point),
            default=None,
        )

    def _split_province(self, query: str) -> tuple[str, Province | None]:
        words = split_words(query)
        if not self.find_by_name(query):
            for index in range(1, len(words)):
                if province := parse_province("".join(words[index:])):
                    return "".join(words[:index]), province
        return query, None

    def _match_name(self, name: str, province: Province | None) -> list[LocalityMatch]:
        best_quality: dict[Locality, MatchQuality] = {}
        for key, quality in self._find_keys(build_name_key(name)):
            for locality in self._by_key[key]:
                if province in {None, locality.province}:
                    best_quality.setdefault(locality, quality)
        # Among inexact matches a city with a typo is likelier than a farm with the same prefix.
        ranked = sorted(
            best_quality.items(),
            key=lambda item: (item[1] > MatchQuality.EXACT, -item[0].population, item[1]),
        )
        return [LocalityMatch(locality, quality) for locality, quality in ranked]

    def _find_keys(self, key: str) -> list[tuple[str, MatchQuality]]:
        """Return the indexed keys that match `key`, in order of quality."""
        if len(key) < MIN_PREFIX_LENGTH:
            return []
        exact_keys = [known for known in (key, *build_stem_keys(key)) if known in self._by_key]
        following_keys = islice(self._keys, bisect_left(self._keys, key), None)
        prefix_keys = takewhile(lambda known: known.startswith(key), following_keys)
        matches = [(known, MatchQuality.EXACT) for known in exact_keys] + [
            (known, MatchQuality.PREFIX) for known in islice(prefix_keys, MAX_PREFIX_KEY_COUNT)
        ]
        if exact_keys:
            return matches
        max_edits = (len(key) >= MIN_LENGTH_FOR_ONE_EDIT) + (len(key) >= MIN_LENGTH_FOR_TWO_EDITS)
        near_keys = process.extract(key, self._keys, scorer=OSA.distance, score_cutoff=max_edits, limit=None)
        return matches + [
            (known, MatchQuality.ONE_EDIT if edit_count == 1 else MatchQuality.TWO_EDITS)
            for known, edit_count, _ in near_keys
        ]
