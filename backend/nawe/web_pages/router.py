"""Serves the build of web/: the console and the tracking page."""

import asyncio
import html
import secrets
from http import HTTPStatus

from fastapi import APIRouter, Request, Response
from fastapi.responses import HTMLResponse
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.staticfiles import StaticFiles

from nawe.alerts.access import find_tracked_alert_id
from nawe.alerts.schemas.tracking import TrackedAlert
from nawe.alerts.snapshots import load_snapshot
from nawe.alerts.views import build_tracking_update
from nawe.dependencies import CurrentRuntime, DbSession
from nawe.errors import ApiError
from nawe.languages import Language
from nawe.runtime import Runtime
from nawe.settings import Settings
from nawe.web_pages.basic_tracking import PageResources, render_basic_page
from nawe.web_pages.headers import build_page_headers

_NONCE_SIZE_BYTES = 16

router = APIRouter(include_in_schema=False)


def _read_build_file(settings: Settings, file_name: str) -> str:
    try:
        return (settings.web_directory / file_name).read_text(encoding="utf-8")
    except FileNotFoundError as error:
        raise ApiError(
            HTTPStatus.SERVICE_UNAVAILABLE,
            "web_build_missing",
            f"WEB_DIRECTORY has no {file_name}; run `npm run build`",
        ) from error


def _render_page(settings: Settings, file_name: str) -> Response:
    template = _read_build_file(settings, file_name)
    nonce = secrets.token_urlsafe(_NONCE_SIZE_BYTES)
    maps_key = settings.google_maps_api_key
    page = template.replace("__CSP_NONCE__", nonce).replace("__GOOGLE_MAPS_API_KEY__", html.escape(maps_key))
    headers = build_page_headers(nonce, settings.public_url, allow_google_maps=bool(maps_key))
    return HTMLResponse(page, headers=headers)


async def _find_tracked_alert(runtime: Runtime, db: AsyncSession, token: str) -> TrackedAlert | None:
    try:
        alert_id = await find_tracked_alert_id(runtime, db, token)
    except ApiError:
        return None
    snapshot = await load_snapshot(db, alert_id)
    return build_tracking_update(snapshot, [], runtime.settings.control_room_phone).alert


@router.get("/t/{tracking_token}")
async def get_tracking_page(
    tracking_token: str, runtime: CurrentRuntime, db: DbSession, language: Language | None = None
) -> Response:
    """Every token gets the same page, so that a link preview learns nothing about the alert.

    Only a link on that page adds `language`, which selects the basic page.
    """
    settings = runtime.settings
    if language is None:
        return await asyncio.to_thread(_render_page, settings, "tracking.html")
    resources = PageResources.model_validate_json(
        await asyncio.to_thread(_read_build_file, settings, "tracking-basic.json")
    )
    alert = await _find_tracked_alert(runtime, db, tracking_token)
    nonce = secrets.token_urlsafe(_NONCE_SIZE_BYTES)
    return HTMLResponse(
        render_basic_page(resources, alert, language, nonce),
        HTTPStatus.OK if alert else HTTPStatus.NOT_FOUND,
        build_page_headers(nonce, settings.public_url, allow_google_maps=False),
    )


@router.get("/console/assets/{file_name}")
async def get_console_asset(file_name: str, request: Request, runtime: CurrentRuntime) -> Response:
    files = StaticFiles(directory=runtime.settings.web_directory / "assets", check_dir=False)
    response = await files.get_response(file_name, request.scope)
    # Each file name holds a hash of its content.
    response.headers["Cache-Control"] = "public, max-age=31536000, immutable"
    return response


@router.get("/console")
@router.get("/console/{page_path:path}")
def get_console_page(runtime: CurrentRuntime) -> Response:
    return _render_page(runtime.settings, "index.html")
