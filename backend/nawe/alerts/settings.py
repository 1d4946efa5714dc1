"""Settings of the control room and of messages to contacts."""

from typing import Annotated

from pydantic import AfterValidator, BeforeValidator, Field
from pydantic_settings import BaseSettings, NoDecode

from nawe.phone_numbers import MobileNumber, parse_phone_number


def _split_list(value: object) -> object:
    return value.split(",") if isinstance(value, str) else value


class AlertsSettings(BaseSettings):
    control_room_phone: Annotated[str, AfterValidator(parse_phone_number)]
    supervisor_phones: Annotated[
        list[MobileNumber], NoDecode, BeforeValidator(_split_list), Field(min_length=1)
    ]
    """Comma-separated. They get an SMS while an alert is unattended."""
    inbound_sms_phone: str | None = Field(default=None, pattern=r"^\+?\d{4,20}$")
    """A number or short code whose messages the provider posts to `/alerts/inbound-sms`."""
    daily_alert_sms_limit: int = Field(default=100, ge=5)
    """Alert messages to contacts per verified number in 24 hours."""
