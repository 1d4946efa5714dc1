"""SMS texts for contacts. Each uses only GSM 03.38 characters and fits two segments."""

import json
import re
import unicodedata
from functools import cache
from importlib.resources import files

from nawe.alerts.lifecycle import AlertState, Lifecycle
from nawe.languages import Language

MAX_NAME_LENGTH = 24
_APOSTROPHES = str.maketrans("’‘ʼ", "'''")  # noqa: RUF001 - these are the characters to replace
# Excludes braces, which the provider expands, and the dots and slashes that would let a name be a link.
_NAME_WORD = re.compile(r"[A-Za-z0-9'-]*[A-Za-z0-9][A-Za-z0-9'-]*")


@cache
def load_templates(language: Language) -> dict[str, str]:
    templates: dict[str, str] = json.loads((files("nawe.alerts") / f"locales/{language}.json").read_bytes())
    return templates


def format_sms_name(display_name: str | None, phone: str) -> str:
    """One character outside GSM would halve the capacity of the message and could cut off its link."""
    decomposed = unicodedata.normalize("NFKD", display_name or "").translate(_APOSTROPHES)
    unaccented = "".join(character for character in decomposed if not unicodedata.combining(character))
    return " ".join(_NAME_WORD.findall(unaccented))[:MAX_NAME_LENGTH].strip() or phone


def get_ending_key(lifecycle: Lifecycle) -> str:
    if lifecycle.outcome is not None:
        return lifecycle.outcome.value
    return "cancelled" if lifecycle.state is AlertState.CANCELLED else "marked_safe"


def render_sms(key: str, language: Language, *, name: str, control_room_phone: str, link: str = "") -> str:
    return load_templates(language)[key].format(name=name, phone=control_room_phone, link=link)
