"""Settings of the vault backup and its receipts."""

from typing import Annotated

from pydantic import AfterValidator, Field
from pydantic_settings import BaseSettings

from nawe.signing import parse_public_keys


def _require_public_keys(encoded_keys: str) -> str:
    parse_public_keys(encoded_keys)
    return encoded_keys


class VaultSettings(BaseSettings):
    vault_quota_bytes: int = Field(default=2 * 1024**3, ge=1)
    retired_signing_public_keys: Annotated[str, AfterValidator(_require_public_keys)] = ""
