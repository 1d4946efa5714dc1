"""Reads an upload's multipart body as a stream: text fields first, then one file part."""

from collections import deque
from collections.abc import AsyncIterator
from dataclasses import dataclass
from http import HTTPStatus

from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError
from python_multipart.exceptions import FormParserError
from python_multipart.multipart import MultipartParser, parse_options_header
from starlette.requests import ClientDisconnect

from nawe.errors import ApiError
from nawe.vault.schemas import UploadFields

FILE_FIELD_NAME = "part"

_MAX_FIELD_COUNT = 16
_MAX_FIELD_SIZE_BYTES = 256


@dataclass(frozen=True)
class _FieldStart:
    name: str


def _create_malformed_error(reason: str) -> ApiError:
    return ApiError(HTTPStatus.BAD_REQUEST, "malformed_upload", reason)


class UploadReader:
    """Call `read_fields`, then `read_file_chunks`. It holds one network chunk in memory."""

    def __init__(self, content_type: str, body: AsyncIterator[bytes]) -> None:
        media_type, options = parse_options_header(content_type)
        if media_type != b"multipart/form-data" or not options.get(b"boundary"):
            raise _create_malformed_error("Content-Type must be multipart/form-data with a boundary")
        self._body = body
        self._events: deque[_FieldStart | bytes] = deque()
        self._header_name = bytearray()
        self._header_value = bytearray()
        self._field_name = ""
        self._has_ended = False
        try:
            self._parser = MultipartParser(
                options[b"boundary"],
                {
                    "on_header_field": lambda data, start, end: self._header_name.extend(data[start:end]),
                    "on_header_value": lambda data, start, end: self._header_value.extend(data[start:end]),
                    "on_header_end": self._finish_header,
                    "on_headers_finished": self._start_field,
                    "on_part_data": lambda data, start, end: self._events.append(data[start:end]),
                    "on_end": self._finish_body,
                },
            )
        except FormParserError:
            raise _create_malformed_error("the multipart boundary is invalid") from None

    async def read_fields(self) -> UploadFields:
        values: dict[str, bytes] = {}
        name = ""
        while (event := await self._read_event()) != _FieldStart(FILE_FIELD_NAME):
            if event is None:
                raise _create_malformed_error(f"the body has no field named {FILE_FIELD_NAME}")
            if isinstance(event, _FieldStart):
                name = event.name
                values[name] = b""
            else:
                values[name] += event
            if len(values) > _MAX_FIELD_COUNT or len(values[name]) > _MAX_FIELD_SIZE_BYTES:
                raise _create_malformed_error(
                    f"at most {_MAX_FIELD_COUNT} fields of {_MAX_FIELD_SIZE_BYTES} bytes "
                    f"may precede {FILE_FIELD_NAME}"
                )
        try:
            return UploadFields.model_validate(
                {key: value.decode(errors="replace") for key, value in values.items()}
            )
        except ValidationError as error:
            raise RequestValidationError(error.errors()) from None

    async def read_file_chunks(self) -> AsyncIterator[bytes]:
        while (event := await self._read_event()) is not None:
            if isinstance(event, _FieldStart):
                raise _create_malformed_error(f"{FILE_FIELD_NAME} must be the last field")
            yield event

    async def _read_event(self) -> _FieldStart | bytes | None:
        """Return None after the closing boundary."""
        while not self._events:
            if self._has_ended:
                return None
            try:
                self._parser.write(await anext(self._body))
            except (StopAsyncIteration, ClientDisconnect):
                raise _create_malformed_error("the body ends before its closing boundary") from None
            except FormParserError:
                raise _create_malformed_error("the body is not valid multipart") from None
        return self._events.popleft()

    def _finish_header(self) -> None:
        if self._header_name.lower() == b"content-disposition":
            _, options = parse_options_header(bytes(self._header_value))
            self._field_name = options.get(b"name", b"").decode(errors="replace")
        self._header_name.clear()
        self._header_value.clear()

    def _start_field(self) -> None:
        self._events.append(_FieldStart(self._field_name))
        self._field_name = ""

    def _finish_body(self) -> None:
        self._has_ended = True
