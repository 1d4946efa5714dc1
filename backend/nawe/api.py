"""Every domain's routes, assembled into one application that needs no settings."""

from fastapi import FastAPI
from fastapi.routing import APIRoute
from starlette.middleware.gzip import DEFAULT_EXCLUDED_CONTENT_TYPES, GZipMiddleware
from starlette.types import Lifespan

from nawe.accounts.router import router as accounts_router
from nawe.alerts.router import router as alerts_router
from nawe.body_limits import BodyLimitMiddleware
from nawe.chat.router import router as chat_router
from nawe.errors import ErrorResponse, add_error_handlers
from nawe.health import router as health_router
from nawe.operations.router import router as operations_router
from nawe.reports.router import router as reports_router
from nawe.response_headers import DefaultHeadersMiddleware
from nawe.service_directory.router import router as service_directory_router
from nawe.sms.router import router as sms_router
from nawe.staff.router import router as staff_router
from nawe.vault.router import router as vault_router
from nawe.web_pages.router import router as web_pages_router

ROUTERS = (
    health_router,
    accounts_router,
    sms_router,
    staff_router,
    alerts_router,
    vault_router,
    service_directory_router,
    chat_router,
    reports_router,
    operations_router,
    # Last, because the console serves its page for every path under /console that is not a route.
    web_pages_router,
)


def _get_operation_id(route: APIRoute) -> str:
    return route.name


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    app = FastAPI(
        title="Nawe",
        version="1.0.0",
        lifespan=lifespan,
        openapi_url=None,
        generate_unique_id_function=_get_operation_id,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
    )
    add_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(DefaultHeadersMiddleware)
    app.add_middleware(
        GZipMiddleware,
        minimum_size=1000,
        compresslevel=5,
        # Ciphertext does not compress.
        exclude_content_types=(*DEFAULT_EXCLUDED_CONTENT_TYPES, "application/octet-stream"),
    )
    for router in ROUTERS:
        app.include_router(router)
    return app
