"""Configuration from environment variables. Each field's variable is its name in upper case."""

from pathlib import Path
from typing import Annotated, Literal, TypeVar
from urllib.parse import urlsplit

from pydantic import AfterValidator, Field, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

from nawe.accounts.settings import AccountsSettings
from nawe.alerts.settings import AlertsSettings
from nawe.chat.settings import ChatSettings
from nawe.loopback import LOOPBACK_HOSTS
from nawe.operations.settings import OperationsSettings
from nawe.reports.settings import ReportsSettings
from nawe.secret_values import SecretKey, SecretKeyList
from nawe.sms.settings import SmsSettings
from nawe.staff.settings import StaffSettings
from nawe.vault.settings import VaultSettings
from nawe.web_pages.settings import WebPagesSettings

SettingsT = TypeVar("SettingsT", bound=BaseSettings)


class ConfigurationError(Exception):
    """The message names each missing or invalid environment variable."""


def _normalize_database_url(url: str) -> str:
    scheme, separator, remainder = url.partition("://")
    if not separator or scheme not in {"postgres", "postgresql", "postgresql+psycopg"}:
        raise ValueError("must start with postgresql://")
    return f"postgresql+psycopg://{remainder}"


def _validate_redis_url(url: str) -> str:
    if not url.startswith(("redis://", "rediss://")):
        raise ValueError("must start with redis:// or rediss://")
    return url


def _normalize_public_url(url: str) -> str:
    parts = urlsplit(url)
    if parts.scheme not in {"http", "https"} or not parts.hostname or parts.path.strip("/") or parts.query:
        raise ValueError("must be an origin such as https://nawe.example.org")
    if parts.scheme == "http" and parts.hostname not in LOOPBACK_HOSTS:
        raise ValueError("must use https unless its host is localhost")
    return f"{parts.scheme}://{parts.netloc}"


class DatabaseSettings(BaseSettings):
    """The settings that migrations need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: Annotated[str, AfterValidator(_normalize_database_url)] = Field(repr=False)
    database_pool_size: int = Field(default=10, ge=2)


class Settings(
    DatabaseSettings,
    AccountsSettings,
    SmsSettings,
    StaffSettings,
    WebPagesSettings,
    AlertsSettings,
    VaultSettings,
    ChatSettings,
    ReportsSettings,
    OperationsSettings,
):
    model_config = DatabaseSettings.model_config

    redis_url: Annotated[str, AfterValidator(_validate_redis_url)] = Field(repr=False)
    redis_key_prefix: str = "nawe:"
    public_url: Annotated[str, AfterValidator(_normalize_public_url)]
    media_directory: Path
    media_reserved_bytes: int = Field(default=256 * 1024 * 1024, ge=0)
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"
    encryption_keys: SecretKeyList
    lookup_hash_key: SecretKey
    signing_key: SecretKey


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment, or raise ConfigurationError."""
    try:
        return settings_class()
    except ValidationError as error:
        problems = []
        for detail in error.errors():
            variable = str(detail["loc"][0]).upper() if detail["loc"] else "settings"
            reason = (
                "is not set" if detail["type"] == "missing" else detail["msg"].removeprefix("Value error, ")
            )
            problems.append(f"  {variable}: {reason}")
        raise ConfigurationError("\n".join(["Invalid configuration:", *problems])) from None
