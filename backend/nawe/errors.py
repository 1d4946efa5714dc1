"""Error responses. Each has a stable `code` for clients and an English `message` for developers."""

from collections.abc import Mapping
from http import HTTPStatus

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from nawe.schemas import Schema

# A PydanticCustomError whose type has this prefix becomes the response's `code`.
_PHONE_ERROR_PREFIX = "phone_"

logger = structlog.get_logger()


class ErrorResponse(Schema):
    code: str
    message: str


class ApiError(HTTPException):
    """A refusal that the client is told about. Raising it rolls back the request's transaction."""

    def __init__(
        self, status_code: int, code: str, message: str, *, headers: Mapping[str, str] | None = None
    ) -> None:
        super().__init__(status_code, message, headers)
        self.code = code
        self.message = message


def _create_response(
    status_code: int, code: str, message: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    body = ErrorResponse.model_construct(code=code, message=message)
    return JSONResponse(body.model_dump(), status_code, headers)


def _convert_validation_error(error: RequestValidationError) -> JSONResponse:
    first_error = error.errors()[0]
    field = ".".join(str(part) for part in first_error["loc"])
    error_type: str = first_error["type"]
    code = error_type if error_type.startswith(_PHONE_ERROR_PREFIX) else "invalid_request"
    message = f"{field}: {first_error['msg']}".encode(errors="replace").decode()
    return _create_response(HTTPStatus.UNPROCESSABLE_ENTITY, code, message)


async def _handle_error(_request: Request, error: Exception) -> JSONResponse:
    if isinstance(error, ApiError):
        return _create_response(error.status_code, error.code, error.message, error.headers)
    if isinstance(error, HTTPException):
        code = HTTPStatus(error.status_code).name.lower()
        return _create_response(error.status_code, code, error.detail, error.headers)
    if isinstance(error, RequestValidationError):
        return _convert_validation_error(error)
    if isinstance(error, OperationalError | PoolTimeoutError):
        logger.error("database_unavailable", exc_info=error)
        return _create_response(
            HTTPStatus.SERVICE_UNAVAILABLE, "service_unavailable", "the database is unavailable"
        )
    # Starlette re-raises the error after this response, and uvicorn logs it.
    return _create_response(HTTPStatus.INTERNAL_SERVER_ERROR, "internal_error", "unexpected server error")


def add_error_handlers(app: FastAPI) -> None:
    for error_class in (HTTPException, RequestValidationError, OperationalError, PoolTimeoutError, Exception):
        app.add_exception_handler(error_class, _handle_error)
