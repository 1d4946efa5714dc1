"""Serves the build of web/: the console and the tracking page."""

import html
import secrets
from http import HTTPStatus

from fastapi import APIRouter, Request, Response
from fastapi.responses import HTMLResponse
from starlette.staticfiles import StaticFiles

from nawe.dependencies import CurrentRuntime
from nawe.errors import ApiError
from nawe.settings import Settings
from nawe.web_pages.headers import build_page_headers

router = APIRouter(include_in_schema=False)


def _render_page(settings: Settings, file_name: str) -> Response:
    try:
        template = (settings.web_directory / file_name).read_text(encoding="utf-8")
    except FileNotFoundError as error:
        raise ApiError(
            HTTPStatus.SERVICE_UNAVAILABLE,
            "web_build_missing",
            f"WEB_DIRECTORY has no {file_name}; run `npm run build`",
        ) from error
    nonce = secrets.token_urlsafe(16)
    maps_key = settings.google_maps_api_key
    page = template.replace("__CSP_NONCE__", nonce).replace("__GOOGLE_MAPS_API_KEY__", html.escape(maps_key))
    headers = build_page_headers(nonce, settings.public_url, allow_google_maps=bool(maps_key))
    return HTMLResponse(page, headers=headers)


@router.get("/t/{tracking_token}")
def get_tracking_page(runtime: CurrentRuntime) -> Response:
    """Every token gets the same page, so that a link preview learns nothing about the alert."""
    return _render_page(runtime.settings, "tracking.html")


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
