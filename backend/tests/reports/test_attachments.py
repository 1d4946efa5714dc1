import random
from uuid import UUID

import pytest

from nawe.encryption import DecryptionError
from nawe.reports.files import read_parts
from nawe.reports.schemas import MAX_ATTACHMENT_SIZE_BYTES, PART_SIZE_BYTES
from tests.support.reports import (
    download_attachment,
    get_progress,
    put_attachment_part,
    submit_report,
    upload_attachment,
)
from tests.support.responses import get_error
from tests.support.vault import list_media_files

pytestmark = pytest.mark.usefixtures("next_day_review")

FILE = random.Random(1).randbytes(2 * PART_SIZE_BYTES + 1000)


@pytest.fixture
async def receipt(client):
    return await submit_report(client, attachmentCount=1)


@pytest.mark.parametrize("size_bytes", [1, PART_SIZE_BYTES, PART_SIZE_BYTES + 1, len(FILE)])
async def test_a_reviewer_downloads_the_uploaded_bytes(client, reviewer, receipt, size_bytes):
    await upload_attachment(client, receipt, FILE[:size_bytes])
    assert (await download_attachment(client, reviewer, receipt)).content == FILE[:size_bytes]


async def test_the_status_gives_the_offset_to_resume_from(client, receipt):
    await put_attachment_part(client, receipt, FILE)
    assert (await get_progress(client, receipt))["attachments"] == [
        {"position": 0, "receivedBytes": PART_SIZE_BYTES, "isComplete": False}
    ]


async def test_offset_0_restarts_an_incomplete_upload(client, reviewer, receipt):
    await put_attachment_part(client, receipt, FILE)
    await upload_attachment(client, receipt, b"shorter")
    assert (await download_attachment(client, reviewer, receipt)).content == b"shorter"


async def test_a_complete_attachment_is_immutable(client, reviewer, receipt):
    await upload_attachment(client, receipt, b"first")
    await upload_attachment(client, receipt, b"second")
    assert (await download_attachment(client, reviewer, receipt)).content == b"first"


async def test_an_incomplete_attachment_is_not_served(client, reviewer, receipt):
    await put_attachment_part(client, receipt, FILE)
    assert get_error(await download_attachment(client, reviewer, receipt)) == (404, "attachment_not_found")


@pytest.mark.parametrize(
    ("options", "expected_error"),
    [
        ({"offset": PART_SIZE_BYTES}, (409, "offset_mismatch")),
        ({"content": b"short"}, (400, "malformed_upload")),
        ({"content": FILE}, (413, "body_too_large")),
    ],
    ids=["gap", "short", "long"],
)
async def test_refuses_a_wrong_part(client, receipt, options, expected_error):
    assert get_error(await put_attachment_part(client, receipt, FILE, **options)) == expected_error


@pytest.mark.parametrize(
    ("settings_overrides", "receipt_overrides", "options", "expected_error"),
    [
        ({}, {"statusToken": "0" * 64}, {}, (404, "report_not_found")),
        ({}, {}, {"position": 1}, (404, "attachment_not_found")),
        ({}, {}, {"sizeBytes": MAX_ATTACHMENT_SIZE_BYTES + 1}, (422, "invalid_request")),
        ({"anonymous_attachment_daily_bytes": 1}, {}, {}, (429, "rate_limited")),
        ({"media_reserved_bytes": 2**60}, {}, {}, (507, "storage_full")),
    ],
)
async def test_refuses_before_reading_the_body(client, receipt, receipt_overrides, options, expected_error):
    read_chunks = []

    async def generate_body():
        read_chunks.append(FILE[:PART_SIZE_BYTES])
        yield read_chunks[-1]

    response = await put_attachment_part(
        client, receipt | receipt_overrides, FILE, content=generate_body(), **options
    )
    assert (get_error(response), len(read_chunks)) == (expected_error, 0)


@pytest.mark.parametrize("media_type", ["text/html", "image/svg+xml", "text/html\r\nSet-Cookie: a=b", ""])
async def test_active_content_is_served_as_an_opaque_download(client, reviewer, receipt, media_type):
    await upload_attachment(client, receipt, b"<script>alert(1)</script>", mediaType=media_type)
    headers = (await download_attachment(client, reviewer, receipt)).headers
    expected_headers = {
        "content-type": "application/octet-stream",
        "content-disposition": f'attachment; filename="{receipt["reference"]}-1.bin"',
        "content-security-policy": "default-src 'none'; sandbox",
        "x-content-type-options": "nosniff",
        "cache-control": "no-store",
    }
    assert {name: headers[name] for name in expected_headers} == expected_headers


async def test_reordered_segments_fail_to_decrypt(client, runtime, settings, receipt):
    await upload_attachment(client, receipt, FILE[: 2 * PART_SIZE_BYTES])
    [path] = list_media_files(settings)
    ciphertext = path.read_bytes()
    middle = len(ciphertext) // 2
    path.write_bytes(ciphertext[middle:] + ciphertext[:middle])
    with pytest.raises(DecryptionError):
        await anext(read_parts(runtime, UUID(path.name), PART_SIZE_BYTES))
