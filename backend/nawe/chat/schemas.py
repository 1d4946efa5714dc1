"""The request and response of POST /chat."""

from typing import Literal, Self

from pydantic import Field, model_validator

from nawe.languages import Language
from nawe.schemas import Schema

MAX_MESSAGE_LENGTH = 2000
MAX_TURN_LENGTH = 2000
MAX_TURN_COUNT = 20


class ChatTurn(Schema):
    role: Literal["user", "assistant"]
    text: str = Field(max_length=MAX_TURN_LENGTH)


class ChatRequest(Schema):
    text: str = Field(description=f"1 to {MAX_MESSAGE_LENGTH} characters, not counting surrounding spaces.")
    language: Language
    turns: list[ChatTurn] = Field(default=[], max_length=MAX_TURN_COUNT, description="Oldest first.")
    lat: float | None = Field(default=None, ge=-90, le=90)
    lng: float | None = Field(default=None, ge=-180, le=180)

    @model_validator(mode="after")
    def _require_both_coordinates(self) -> Self:
        if (self.lat is None) != (self.lng is None):
            raise ValueError("lat and lng must be given together")
        return self


class ChatResponse(Schema):
    text: str = Field(description="Markdown without links or images.")
    referral_ids: list[str] = Field(description="Verified services only.")
    guide_ids: list[str] = Field(description="Best first.")
    is_crisis: bool
