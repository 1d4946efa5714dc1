"""Settings of the SMS provider and the outbox."""

from pydantic import Field
from pydantic_settings import BaseSettings

from nawe.secret_values import Credential, SecretKeyList


class SmsSettings(BaseSettings):
    bulksms_url: str = "https://api.bulksms.com/v1"
    bulksms_token_id: Credential
    bulksms_token_secret: Credential
    sms_webhook_secret: SecretKeyList
    """Comma-separated during a rotation, because the provider discards a call that is refused."""
    sms_overdue_after_seconds: float = Field(default=2, ge=0)
