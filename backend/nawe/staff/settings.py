"""The staff settings."""

from pydantic_settings import BaseSettings


class StaffSettings(BaseSettings):
    pass
