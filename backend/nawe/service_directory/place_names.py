"""Old, new and everyday names of the larger towns, and the prefixes that place names take."""

import json
from functools import cache
from pathlib import Path

from nawe.service_directory.enums import Province
from nawe.service_directory.names import build_name_key

# For each province, groups of names of one town. The first name of a group is the one shown,
# and a province's first group is the town that stands for the province in a search.
PLACE_NAMES_PATH = Path(__file__).parent / "data" / "place_names.json"

# Locative and noun-class prefixes of isiZulu and isiXhosa, as in "eSoweto" and "ndiseMthatha".
PLACE_PREFIXES = (
    "e", "i", "u", "se", "kwa", "ku", "ase", "ngise", "ndise", "sise", "use", "ngase",
    "base", "wase", "yase", "zase", "lase", "ngikwa", "ndikwa",
)  # fmt: skip
MIN_STEM_LENGTH = 4


@cache
def load_name_groups() -> dict[Province, list[list[str]]]:
    groups = json.loads(PLACE_NAMES_PATH.read_bytes())
    return {Province(province): names for province, names in groups.items()}


@cache
def _index_name_groups() -> dict[tuple[Province, str], list[str]]:
    return {
        (province, build_name_key(name)): names
        for province, groups in load_name_groups().items()
        for names in groups
        for name in names
    }


def get_name_group(name: str, province: Province) -> list[str]:
    """Return the known names of the town called `name`; empty if it has no group."""
    return _index_name_groups().get((province, build_name_key(name)), [])


def build_stem_keys(key: str) -> list[str]:
    """Return the keys that `key` may be a prefixed form of. "eMlazi" also yields "umlazi"."""
    stems = [key.removeprefix(prefix) for prefix in PLACE_PREFIXES if key.startswith(prefix)]
    return [
        f"{prefix}{stem}"
        for stem in stems
        if len(stem) >= MIN_STEM_LENGTH
        for prefix in ("", "u", "e", "i", "kwa")
    ]
