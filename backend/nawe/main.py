"""The API process."""

import gc
from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager

import structlog
import uvicorn
from fastapi import FastAPI

from nawe.alerts.lifespan import lifespan as alerts_lifespan
from nawe.api import create_api
from nawe.logs import configure_logging
from nawe.providers.container import Providers, create_providers
from nawe.runtime import open_runtime
from nawe.settings import Settings, load_settings
from nawe.sms.lifespan import lifespan as sms_lifespan

# Far above any valid frame, because past it uvicorn closes the socket and no `error` can be sent.
MAX_SOCKET_FRAME_SIZE_BYTES = 4 * 1024 * 1024

# Longer than a reverse proxy's idle timeout, so that the proxy never reuses a closing connection.
_KEEP_ALIVE_TIMEOUT_SECONDS = 75
_GRACEFUL_SHUTDOWN_TIMEOUT_SECONDS = 10

logger = structlog.get_logger()


def create_app(settings: Settings, providers: Providers) -> FastAPI:
    @asynccontextmanager
    async def lifespan(app: FastAPI) -> AsyncIterator[None]:
        async with AsyncExitStack() as stack:
            runtime = await stack.enter_async_context(open_runtime(settings, providers))
            app.state.runtime = runtime
            await stack.enter_async_context(sms_lifespan(runtime))
            await stack.enter_async_context(alerts_lifespan(app, runtime))
            logger.info("api_started")
            yield
        logger.info("api_stopped")

    return create_api(lifespan)


def create_production_app() -> FastAPI:
    settings = load_settings(Settings)
    configure_logging(settings.log_level)
    return create_app(settings, create_providers(settings))


def create_server_config(app: FastAPI, host: str, port: int) -> uvicorn.Config:
    return uvicorn.Config(
        app,
        host=host,
        port=port,
        log_config=None,
        access_log=False,
        server_header=False,
        ws_max_size=MAX_SOCKET_FRAME_SIZE_BYTES,
        # Compression more than triples the memory of a socket and gains nothing on audio.
        ws_per_message_deflate=False,
        timeout_keep_alive=_KEEP_ALIVE_TIMEOUT_SECONDS,
        timeout_graceful_shutdown=_GRACEFUL_SHUTDOWN_TIMEOUT_SECONDS,
    )


def serve_app(app: FastAPI, host: str, port: int) -> None:
    # A full collection stalls every socket for 60 ms or more, so make them smaller and rarer.
    gc.collect()
    gc.freeze()
    gc.set_threshold(2000, 10, 100)
    uvicorn.Server(create_server_config(app, host, port)).run()
