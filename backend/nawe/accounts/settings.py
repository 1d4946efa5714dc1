"""Settings of sign-in and sessions."""

from pydantic import Field
from pydantic_settings import BaseSettings

from nawe.secret_values import SecretKey


class AccountsSettings(BaseSettings):
    session_secret: SecretKey
    sign_in_sms_daily_budget: int = Field(default=5000, ge=1)
