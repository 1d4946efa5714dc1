"""Outgoing mail over SMTP."""

import asyncio
import smtplib
import ssl
from dataclasses import dataclass, field
from email.message import EmailMessage
from typing import Protocol

import structlog

from nawe.loopback import LOOPBACK_HOSTS

_TIMEOUT_SECONDS = 20
_IMPLICIT_TLS_PORT = 465

logger = structlog.get_logger()


class Mailer(Protocol):
    async def send_message(self, message: EmailMessage) -> None:
        """Raise OSError unless the mail server accepts `message` for at least one recipient."""


@dataclass(frozen=True)
class SmtpMailer:
    """Requires TLS with a valid certificate, unless `host` is this machine."""

    host: str
    port: int
    username: str | None
    password: str = field(repr=False)

    async def send_message(self, message: EmailMessage) -> None:
        await asyncio.to_thread(self._send_blocking, message)

    def _send_blocking(self, message: EmailMessage) -> None:
        context = ssl.create_default_context()
        has_implicit_tls = self.port == _IMPLICIT_TLS_PORT
        with (
            smtplib.SMTP_SSL(self.host, self.port, timeout=_TIMEOUT_SECONDS, context=context)
            if has_implicit_tls
            else smtplib.SMTP(self.host, self.port, timeout=_TIMEOUT_SECONDS)
        ) as connection:
            if not has_implicit_tls and self.host not in LOOPBACK_HOSTS:
                connection.starttls(context=context)
            if self.username is not None:
                connection.login(self.username, self.password)
            # smtplib raises only if the server refuses every recipient.
            if refusals := connection.send_message(message):
                logger.error("mail_recipients_refused", status_codes=[code for code, _ in refusals.values()])
