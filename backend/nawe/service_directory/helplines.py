"""The national helplines of content/helplines.json, and their rows in the directory."""

from datetime import date
from functools import cache
from pathlib import Path

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel
from sqlalchemy import Connection, case, update
from sqlalchemy.dialects.postgresql import insert

from nawe.service_directory.enums import (
    LocationPrecision,
    ServiceCategory,
    ServiceKind,
    Verification,
)
from nawe.service_directory.hours import HOURS_ALWAYS_OPEN
from nawe.service_directory.models import ServiceListing

HELPLINES_PATH = Path(__file__).parents[3] / "content" / "helplines.json"


class Helpline(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, frozen=True)

    id: str
    number: str
    category: ServiceCategory
    is_open_24_hours: bool
    name: dict[str, str]


class _HelplineFile(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, frozen=True)

    source_date: date
    helplines: tuple[Helpline, ...]


@cache
def _load_file() -> _HelplineFile:
    return _HelplineFile.model_validate_json(HELPLINES_PATH.read_bytes())


def load_helplines() -> tuple[Helpline, ...]:
    return _load_file().helplines


def build_helpline_rows() -> list[dict[str, object]]:
    """Return one `service_points` row for each helpline."""
    return [
        {
            "id": helpline.id,
            "name": helpline.name["en"],
            "category": helpline.category.value,
            "kind": ServiceKind.HELPLINE.value,
            "location_precision": LocationPrecision.NATIONAL.value,
            "phone": helpline.number,
            "hours": HOURS_ALWAYS_OPEN if helpline.is_open_24_hours else None,
            "source": "Published helplines",
            "source_date": _load_file().source_date,
            "verification": Verification.REGISTER.value,
        }
        for helpline in load_helplines()
    ]


def sync_helplines(connection: Connection) -> None:
    """Make the directory's helplines equal to the file's. A changed number loses its confirmation."""
    for row in build_helpline_rows():
        statement = insert(ServiceListing).values(row)
        has_same_phone = ServiceListing.phone == row["phone"]
        changes = row | {
            "verification": case((has_same_phone, ServiceListing.verification), else_=row["verification"]),
            "confirmed_on": case((has_same_phone, ServiceListing.confirmed_on)),
            "is_retired": False,
        }
        connection.execute(statement.on_conflict_do_update(index_elements=[ServiceListing.id], set_=changes))
    current_ids = [helpline.id for helpline in load_helplines()]
    connection.execute(
        update(ServiceListing)
        .where(ServiceListing.kind == ServiceKind.HELPLINE, ServiceListing.id.not_in(current_ids))
        .values(is_retired=True)
    )
