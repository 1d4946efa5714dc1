"""The external services that a process uses."""

from dataclasses import dataclass

from nawe.providers.bulksms import BulkSmsGateway
from nawe.providers.media import MediaStore
from nawe.providers.sms import SmsGateway
from nawe.settings import Settings


@dataclass(frozen=True)
class Providers:
    sms: SmsGateway
    media: MediaStore

    async def aclose(self) -> None:
        await self.sms.aclose()


def create_providers(settings: Settings) -> Providers:
    """Create the production providers. None of them connects until it is used."""
    return Providers(
        media=MediaStore(settings.media_directory, settings.media_reserved_bytes),
        sms=BulkSmsGateway(
            settings.bulksms_url,
            settings.bulksms_token_id.get_secret_value(),
            settings.bulksms_token_secret.get_secret_value(),
        ),
    )
