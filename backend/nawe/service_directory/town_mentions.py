"""Detection of a town that is named in a sentence."""

from nawe.service_directory.locality_index import Locality, LocalityIndex
from nawe.service_directory.names import split_words
from nawe.service_directory.place_names import build_stem_keys

MAX_NAME_WORD_COUNT = 3
MIN_KEY_LENGTH = 3
# Thousands of farms and towns bear ordinary words and first names (Hope, George, Alice), so a
# name counts only with a preposition or locative prefix before it, or if it is a city's.
PREPOSITIONS = frozenset(
    {"in", "near", "around", "naby", "te", "e", "kwa", "se", "dula", "hlala", "toropong"}
)
LOCATIVE_PREFIXES = ("e", "kwa", "se", "ngise", "ndise", "sise", "ngase", "ase")
MIN_CITY_POPULATION = 300_000
ORDINARY_WORDS = frozenset({
    "april", "august", "case", "church", "city", "court", "danger", "die", "dorp", "ecaweni",
    "edolobheni", "ekhaya", "endlini", "enkantolo", "enkundleni", "general", "goli", "hof", "home",
    "hope", "hospital", "huis", "june", "kapa", "kerk", "khaya", "love", "march", "may", "mpilo",
    "natal", "nkantolo", "nkundla", "nood", "pain", "retreat", "school", "springs", "the", "thuso",
    "time", "town", "village", "vrede",
})  # fmt: skip


def find_mentioned_town(index: LocalityIndex, text: str) -> Locality | None:
    """Return the last town that `text` names, or None. An ambiguous name is ignored."""
    words = split_words(text)
    town = None
    start = 0
    while start < len(words):
        follows_preposition = start > 0 and words[start - 1] in PREPOSITIONS
        for length in range(min(MAX_NAME_WORD_COUNT, len(words) - start), 0, -1):
            key = "".join(words[start : start + length])
            if match := _match_key(index, key, follows_preposition=follows_preposition):
                town = match
                break
        start += length
    return town


def _match_key(index: LocalityIndex, key: str, *, follows_preposition: bool) -> Locality | None:
    if len(key) < MIN_KEY_LENGTH or key in ORDINARY_WORDS:
        return None
    is_locative = key.startswith(LOCATIVE_PREFIXES)
    keys = [key, *build_stem_keys(key)] if is_locative else [key]
    candidates = {locality for known in set(keys) - ORDINARY_WORDS for locality in index.find_by_name(known)}
    if not candidates:
        return None
    best = max(candidates, key=lambda locality: locality.population)
    if best.population >= MIN_CITY_POPULATION:
        return best
    is_unambiguous = best.population > 0 or len(candidates) == 1
    return best if is_unambiguous and (follows_preposition or is_locative) else None
