import asyncio
from contextlib import suppress

import httpx
import pytest
from fastapi.exceptions import RequestValidationError
from hypothesis import given
from hypothesis import strategies as st

from nawe.errors import ApiError
from nawe.vault.multipart import UploadReader
from tests.support.vault import create_upload_fields

CONTENT_TYPE = "multipart/form-data; boundary=boundary"
# Fragments of the delimiter are the hard case for a streaming parser.
contents = st.lists(
    st.binary(max_size=8) | st.sampled_from([b"\r", b"\r\n", b"\r\n--", b"\r\n--bound"]), max_size=12
).map(b"".join)


def encode_body(content, **files):
    request = httpx.Request(
        "PUT",
        "https://nawe.test",
        data=create_upload_fields(content),
        files=files or {"part": content},
        headers={"Content-Type": CONTENT_TYPE},
    )
    return request.read()


def parse_body(body, chunk_size=1000, content_type=CONTENT_TYPE):
    async def generate_chunks():
        for offset in range(0, len(body), chunk_size):
            yield body[offset : offset + chunk_size]

    async def parse():
        reader = UploadReader(content_type, generate_chunks())
        fields = await reader.read_fields()
        return fields.size_bytes, b"".join([chunk async for chunk in reader.read_file_chunks()])

    return asyncio.run(parse())


@given(contents, st.integers(1, 700))
def test_the_result_does_not_depend_on_chunk_boundaries(content, chunk_size):
    assert parse_body(encode_body(content), chunk_size) == (len(content), content)


@given(contents, st.data())
def test_any_truncated_body_is_refused(content, data):
    body = encode_body(content).rstrip()
    with pytest.raises(ApiError, match="closing boundary"):
        parse_body(body[: data.draw(st.integers(0, len(body) - 1))])


@given(st.data())
def test_a_corrupt_body_is_parsed_or_refused_as_a_client_error(data):
    body = bytearray(encode_body(b"content"))
    body[data.draw(st.integers(0, len(body) - 1))] = data.draw(st.integers(0, 255))
    with suppress(ApiError, RequestValidationError):
        assert len(parse_body(bytes(body))[1]) == len(b"content")


@pytest.mark.parametrize(
    ("files", "reason"),
    [
        ({"file": b"x"}, "no field named part"),
        ({"part": b"x", "extra": b"x"}, "last field"),
        ({"file": bytes(300)}, "may precede"),
    ],
)
def test_names_a_misplaced_field(files, reason):
    with pytest.raises(ApiError, match=reason):
        parse_body(encode_body(b"x", **files))


@pytest.mark.parametrize("content_type", ["", "application/json", "multipart/form-data"])
def test_refuses_another_content_type(content_type):
    with pytest.raises(ApiError, match="Content-Type"):
        parse_body(b"", content_type=content_type)
