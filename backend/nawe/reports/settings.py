"""Settings of misuse reports and of the reviewers' daily mail."""

from typing import Annotated, Self

from pydantic import BeforeValidator, Field, StringConstraints, model_validator
from pydantic_settings import BaseSettings, NoDecode

from nawe.secret_values import Credential

_MailAddress = Annotated[
    str, StringConstraints(strip_whitespace=True, pattern=r"^\s*[A-Za-z0-9._%+'-]+@[A-Za-z0-9.-]+\s*$")
]


def _split_addresses(value: object) -> object:
    return value.split(",") if isinstance(value, str) else value


class ReportsSettings(BaseSettings):
    anonymous_attachment_daily_bytes: int = Field(default=5 * 1024**3, ge=1)
    reviewer_emails: Annotated[list[_MailAddress], NoDecode, BeforeValidator(_split_addresses)] = []
    mail_from: _MailAddress | None = None
    smtp_host: str = "localhost"
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_username: str | None = None
    smtp_password: Credential | None = None

    @model_validator(mode="after")
    def _require_complete_mail_settings(self) -> Self:
        if self.reviewer_emails and self.mail_from is None:
            raise ValueError("MAIL_FROM is required with REVIEWER_EMAILS")
        if (self.smtp_username is None) != (self.smtp_password is None):
            raise ValueError("SMTP_USERNAME and SMTP_PASSWORD must be set together")
        return self
