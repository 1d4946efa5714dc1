"""The service directory settings."""

from pydantic_settings import BaseSettings


class ServiceDirectorySettings(BaseSettings):
    pass
