"""The external services that a process uses."""

from dataclasses import dataclass

from nawe.chat.guide_assistant import GuideAssistant
from nawe.providers.assistant import Assistant
from nawe.providers.bulksms import BulkSmsGateway
from nawe.providers.chat_completions import ChatCompletionsAssistant
from nawe.providers.mail import Mailer, SmtpMailer
from nawe.providers.media import MediaStore
from nawe.providers.sms import SmsGateway
from nawe.settings import Settings


@dataclass(frozen=True)
class Providers:
    sms: SmsGateway
    media: MediaStore
    assistant: Assistant
    mail: Mailer

    async def aclose(self) -> None:
        await self.sms.aclose()
        await self.assistant.aclose()


def _create_assistant(settings: Settings) -> Assistant:
    if settings.assistant_url is None:
        return GuideAssistant()
    return ChatCompletionsAssistant(
        str(settings.assistant_url),
        settings.assistant_model,
        settings.assistant_api_key.get_secret_value() if settings.assistant_api_key else None,
        settings.assistant_max_concurrency,
    )


def create_providers(settings: Settings) -> Providers:
    """Create the production providers. None of them connects until it is used."""
    return Providers(
        assistant=_create_assistant(settings),
        mail=SmtpMailer(
            settings.smtp_host,
            settings.smtp_port,
            settings.smtp_username,
            settings.smtp_password.get_secret_value() if settings.smtp_password else "",
        ),
        media=MediaStore(settings.media_directory, settings.media_reserved_bytes),
        sms=BulkSmsGateway(
            settings.bulksms_url,
            settings.bulksms_token_id.get_secret_value(),
            settings.bulksms_token_secret.get_secret_value(),
        ),
    )
