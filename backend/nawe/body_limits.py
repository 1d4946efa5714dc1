"""Limits on the size of request bodies."""

from collections.abc import Callable
from http import HTTPStatus
from typing import TypeVar

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from nawe.errors import ApiError

DEFAULT_MAX_BODY_SIZE_BYTES = 64 * 1024

EndpointT = TypeVar("EndpointT", bound=Callable[..., object])

_max_size_by_endpoint: dict[object, int] = {}


def limit_body_size(max_size_bytes: int) -> Callable[[EndpointT], EndpointT]:
    """Replace the default limit for one route. Put it below the route's own decorator."""

    def register_endpoint(endpoint: EndpointT) -> EndpointT:
        _max_size_by_endpoint[endpoint] = max_size_bytes
        return endpoint

    return register_endpoint


class BodyLimitMiddleware:
    """Unlike Starlette's middleware, this one has a limit per route and answers in our error format."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        content_length = Headers(scope=scope).get("content-length", "")
        declared_size = int(content_length) if content_length.isdecimal() else 0
        received_size = 0

        def check_size(size: int) -> None:
            # The router adds the endpoint to the scope before anything reads the body.
            max_size = _max_size_by_endpoint.get(scope.get("endpoint"), DEFAULT_MAX_BODY_SIZE_BYTES)
            if size > max_size:
                raise ApiError(
                    HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
                    "body_too_large",
                    f"body exceeds max_size_bytes={max_size}",
                )

        async def receive_within_limit() -> Message:
            nonlocal received_size
            check_size(declared_size)
            message = await receive()
            received_size += len(message.get("body", b""))
            check_size(received_size)
            return message

        await self._app(scope, receive_within_limit, send)
