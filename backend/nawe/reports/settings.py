"""The reports settings."""

from pydantic_settings import BaseSettings


class ReportsSettings(BaseSettings):
    pass
