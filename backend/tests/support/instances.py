"""A second application, with other settings than the `app` fixture."""

from contextlib import asynccontextmanager
from dataclasses import replace

import httpx

from nawe.main import create_app
from nawe.providers.container import create_providers
from nawe.settings import Settings


def replace_settings(settings, **changes):
    return Settings(**settings.model_dump(exclude_unset=True) | changes)


@asynccontextmanager
async def open_instance(settings, sms_gateway):
    """Yield the client and the runtime."""
    app = create_app(settings, replace(create_providers(settings), sms=sms_gateway))
    async with (
        app.router.lifespan_context(app),
        httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url=settings.public_url) as client,
    ):
        yield client, app.state.runtime
