"""Settings of the vault backup."""

from pydantic import Field
from pydantic_settings import BaseSettings

_GIBIBYTE = 1024**3


class VaultSettings(BaseSettings):
    vault_quota_bytes: int = Field(default=2 * _GIBIBYTE, ge=1)
    media_reserved_bytes: int = Field(default=_GIBIBYTE // 4, ge=0)
