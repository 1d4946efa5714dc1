"""Settings of staff accounts."""

from pydantic import Field
from pydantic_settings import BaseSettings


class StaffSettings(BaseSettings):
    audit_log_retention_days: int = Field(default=3 * 365, ge=30, le=100 * 365)
