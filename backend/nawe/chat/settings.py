"""The chat settings."""

from typing import Annotated, Self

import limits
from pydantic import AfterValidator, Field, HttpUrl, model_validator
from pydantic_settings import BaseSettings

from nawe.secret_values import Credential


def _validate_rate(rate: str) -> str:
    limits.parse(rate)
    return rate


class ChatSettings(BaseSettings):
    assistant_url: HttpUrl | None = None
    """The base URL of a chat-completions server, ending in /v1. Without it, the guides answer."""
    assistant_model: str = ""
    assistant_api_key: Credential | None = None
    assistant_timeout_seconds: float = Field(default=8, gt=0, le=15)
    assistant_max_concurrency: int = Field(default=16, ge=1)
    chat_rate_limit: Annotated[str, AfterValidator(_validate_rate)] = "300/minute"
    """Per client address, which many users share behind the zero-rated proxy."""

    @model_validator(mode="after")
    def _require_assistant_model(self) -> Self:
        if self.assistant_url and not self.assistant_model:
            raise ValueError("ASSISTANT_MODEL must be set when ASSISTANT_URL is")
        return self
