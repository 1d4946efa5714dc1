"""An SMTP handler that keeps mail in memory."""

from dataclasses import dataclass, field
from email import message_from_bytes, policy

from aiosmtpd.smtp import SMTP, Envelope, Session


@dataclass
class MailStandIn:
    messages: list[dict[str, str]] = field(default_factory=list)

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802 (aiosmtpd's hook name)
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        self.messages.append(
            {"to": ", ".join(envelope.rcpt_tos), "subject": message["Subject"], "body": message.get_content()}
        )
        return "250 OK"
