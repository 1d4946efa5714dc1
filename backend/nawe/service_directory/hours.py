"""Opening hours. They are free text, except for one value that the app translates."""

from nawe.service_directory.names import build_name_key

HOURS_ALWAYS_OPEN = "24h"
ALWAYS_OPEN_KEYS = frozenset({"24h", "24hr", "24hrs", "24hours", "247", "open24hours"})


def normalize_hours(hours: str) -> str | None:
    return HOURS_ALWAYS_OPEN if build_name_key(hours) in ALWAYS_OPEN_KEYS else hours or None
