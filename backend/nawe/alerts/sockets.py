"""What the phone, console and tracking sockets have in common."""

import asyncio
from collections.abc import Coroutine
from contextlib import suppress
from http import HTTPStatus
from typing import TypeVar

import structlog
from fastapi import WebSocket, WebSocketDisconnect, status
from pydantic import BaseModel, ValidationError

from nawe.alerts.batching import DATABASE_UNAVAILABLE_ERRORS, create_unavailable_error
from nawe.alerts.schemas.common import AuthFrame, ErrorFrame, EventReference, HeartbeatReplyFrame
from nawe.clock import get_current_time
from nawe.errors import ApiError

AUTH_TIMEOUT_SECONDS = 30
MAX_TEXT_FRAME_LENGTH = 8192
CLOSE_UNAUTHENTICATED = 4401
RETRYABLE_ERROR_CODES = {"alert_not_found", "service_unavailable"}
TEMPORARY_STATUS_CODES = {HTTPStatus.SERVICE_UNAVAILABLE, HTTPStatus.TOO_MANY_REQUESTS}

FrameT = TypeVar("FrameT", bound=BaseModel)

logger = structlog.get_logger()


def create_frame_error(message: str) -> ApiError:
    return ApiError(HTTPStatus.BAD_REQUEST, "invalid_frame", message)


def parse_frame(model: type[FrameT], message: str | bytes) -> FrameT:
    if isinstance(message, bytes):
        raise create_frame_error("expected a text frame")
    if len(message) > MAX_TEXT_FRAME_LENGTH:
        raise create_frame_error(f"frame length={len(message)} exceeds {MAX_TEXT_FRAME_LENGTH}")
    try:
        return model.model_validate_json(message)
    except ValidationError as error:
        first_error = error.errors()[0]
        field = ".".join(str(part) for part in first_error["loc"]) or "frame"
        raise create_frame_error(f"{field}: {first_error['type']}") from None


class FrameSocket:
    def __init__(self, websocket: WebSocket) -> None:
        self.websocket = websocket

    async def serve_session(self, session: Coroutine[None, None, None]) -> None:
        """Accept the socket and run `session`. A refusal or outage that escapes it closes the socket."""
        await self.websocket.accept()
        refusal: ApiError | None = None
        try:
            await session
        except* WebSocketDisconnect:
            pass
        except* ApiError as errors:
            refusal = next(error for error in errors.exceptions if isinstance(error, ApiError))
        except* DATABASE_UNAVAILABLE_ERRORS:
            logger.exception("database_unavailable")
            refusal = create_unavailable_error()
        if refusal is not None:
            is_temporary = refusal.status_code in TEMPORARY_STATUS_CODES
            await self.send_error(refusal, is_retryable=is_temporary)
            with suppress(WebSocketDisconnect, RuntimeError):
                await self.websocket.close(
                    status.WS_1013_TRY_AGAIN_LATER if is_temporary else CLOSE_UNAUTHENTICATED
                )

    async def receive_message(self) -> str | bytes:
        message = await self.websocket.receive()
        if message["type"] == "websocket.disconnect":
            raise WebSocketDisconnect(message["code"])
        text: str | None = message.get("text")
        return text if text is not None else bytes(message["bytes"])

    async def receive_token(self) -> str:
        try:
            async with asyncio.timeout(AUTH_TIMEOUT_SECONDS):
                return parse_frame(AuthFrame, await self.receive_message()).token
        except (ApiError, TimeoutError):
            raise ApiError(
                HTTPStatus.UNAUTHORIZED, "unauthenticated", "the first frame must be auth"
            ) from None

    async def send_frame(self, frame: BaseModel) -> None:
        """Drop the frame if the peer is gone: the receiving task sees that and ends the session."""
        text = frame.model_dump_json()
        with suppress(WebSocketDisconnect, RuntimeError):
            await self.websocket.send_text(text)

    async def send_heartbeat(self) -> None:
        await self.send_frame(HeartbeatReplyFrame(type="heartbeat", server_time=get_current_time()))

    async def send_error(
        self, error: ApiError, reference: EventReference | None = None, *, is_retryable: bool | None = None
    ) -> None:
        frame = ErrorFrame(
            type="error",
            code=error.code,
            message=error.message,
            is_retryable=error.code in RETRYABLE_ERROR_CODES if is_retryable is None else is_retryable,
            **(reference.model_dump(exclude={"type"}) if reference else {}),
        )
        await self.send_frame(frame)
