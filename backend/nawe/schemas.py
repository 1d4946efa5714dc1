"""The base class and shared field types of every request and response schema."""

import base64
import re
from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict, StringConstraints, field_validator
from pydantic.alias_generators import to_camel

# PostgreSQL rejects NUL, and UTF-8 cannot encode a lone surrogate.
_UNSTORABLE_CHARACTER = re.compile("[\x00\ud800-\udfff]")


def require_storable_text(text: str) -> str:
    """Validate a query or path parameter; `Schema` does the same for its own fields."""
    if _UNSTORABLE_CHARACTER.search(text):
        raise ValueError("text must not contain NUL or a lone surrogate")
    return text


def _require_storable_value(value: object) -> None:
    if isinstance(value, str):
        require_storable_text(value)
    elif isinstance(value, list):
        for item in value:
            if isinstance(item, str):
                require_storable_text(item)


class Schema(BaseModel):
    """A model with snake_case attributes and camelCase JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        hide_input_in_errors=True,
        json_schema_serialization_defaults_required=True,
    )

    @field_validator("*", mode="after")
    @classmethod
    def _reject_unstorable_text(cls, value: object) -> object:
        _require_storable_value(value)
        return value


def _require_base64(text: str) -> str:
    base64.b64decode(text, validate=True)
    return text


Base64Text = Annotated[str, StringConstraints(min_length=4), AfterValidator(_require_base64)]
Hex32Bytes = Annotated[str, StringConstraints(pattern=r"^[0-9a-f]{64}$")]
