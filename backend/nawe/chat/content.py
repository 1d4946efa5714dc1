"""The guides and fixed replies in content/, which the app bundles too."""

from datetime import date
from functools import cache
from typing import Literal, TypeVar

from pydantic import BaseModel, ConfigDict, TypeAdapter
from pydantic.alias_generators import to_camel

from nawe.languages import Language
from nawe.service_directory.enums import ServiceCategory
from nawe.service_directory.helplines import HELPLINES_PATH

CONTENT_DIRECTORY = HELPLINES_PATH.parent
SELF_HARM_GUIDE_ID = "suicidal-thoughts"
EMERGENCY_HELPLINE_ID = "emergency"
GENERAL_HELPLINE_ID = "gbv-command-centre"
SUICIDE_HELPLINE_ID = "suicide-crisis-line"

ServiceFilter = ServiceCategory | Literal["care_centre"]
ContentT = TypeVar("ContentT")


class ContentModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, frozen=True, extra="forbid")


class GuideMetadata(ContentModel):
    topic: Literal["safety", "law", "health", "support"]
    service_filter: ServiceFilter
    helpline_ids: tuple[str, ...]
    related_guide_ids: tuple[str, ...]
    sources: tuple[str, ...]
    updated_on: date


class GuideText(ContentModel):
    title: str
    question: str
    summary: str
    steps: tuple[str, ...]
    if_it_goes_wrong: tuple[str, ...]

    @property
    def passages(self) -> tuple[str, ...]:
        return (self.summary, *self.steps, *self.if_it_goes_wrong)

    @property
    def full_text(self) -> str:
        return "\n".join((self.title, self.question, *self.passages))


class FixedReplies(ContentModel):
    greeting: str
    thanks: str
    distress: str
    disclosure: str
    danger: str
    concern: str
    no_guide: str
    setback: str


class _PhoneLine(BaseModel):
    id: str
    number: str
    name: dict[Language, str]


class _PhoneLines(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel)

    helplines: list[_PhoneLine]
    complaint_lines: list[_PhoneLine]


def read_content(relative_path: str, content_type: type[ContentT]) -> ContentT:
    return TypeAdapter(content_type).validate_json((CONTENT_DIRECTORY / relative_path).read_bytes())


@cache
def load_guide_metadata() -> dict[str, GuideMetadata]:
    return read_content("guides/index.json", dict[str, GuideMetadata])


@cache
def load_guide_texts(language: Language) -> dict[str, GuideText]:
    return read_content(f"guides/{language}.json", dict[str, GuideText])


@cache
def load_fixed_replies() -> dict[Language, FixedReplies]:
    return read_content("chat/replies.json", dict[Language, FixedReplies])


@cache
def load_phone_lines() -> dict[str, _PhoneLine]:
    """Return the helplines and complaint lines by id."""
    lines = read_content(HELPLINES_PATH.name, _PhoneLines)
    return {line.id: line for line in lines.helplines + lines.complaint_lines}
