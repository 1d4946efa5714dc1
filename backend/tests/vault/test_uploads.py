import asyncio
import errno
import os
import random
from contextlib import AsyncExitStack
from uuid import uuid4

import httpx
import pytest

from nawe.vault.schemas import MAX_EVIDENCE_SIZE_BYTES, MAX_PART_SIZE_BYTES
from tests.support.responses import get_error
from tests.support.vault import create_record, create_upload_fields, list_media_files, put_part, upload_file
from tests.support.waiting import wait_until

CONTENT = random.Random(1).randbytes(3000)
OTHER_CONTENT = random.Random(2).randbytes(3000)
EVIDENCE_ID = uuid4()
PATH = f"/evidence/{EVIDENCE_ID}"


async def get_received_bytes(client, user):
    return (await client.get(f"{PATH}/upload", headers=user.headers)).json()["receivedBytes"]


async def download_file(client, user):
    return (await client.get(PATH, headers=user.headers)).content


def encode_request(user, content):
    request = httpx.Request(
        "PUT", "https://nawe.test", data=create_upload_fields(content), files={"part": content}
    )
    return request.read(), user.headers | {"Content-Type": request.headers["Content-Type"]}


@pytest.fixture
async def stall_upload(client, user, settings):
    """Start uploading CONTENT and stop halfway. Returns a function that sends the rest."""

    async def stall():
        body, headers = encode_request(user, CONTENT)
        may_continue = asyncio.Event()

        async def generate_body():
            yield body[:-1000]
            await may_continue.wait()
            yield body[-1000:]

        request = asyncio.create_task(client.put(PATH, content=generate_body(), headers=headers))
        await wait_until(lambda: list_media_files(settings))

        async def finish():
            may_continue.set()
            return await request

        return finish

    return stall


async def test_maximum_size_parts_join_into_the_same_bytes(live_server, user):
    content = random.Random(3).randbytes(MAX_PART_SIZE_BYTES + 5)
    async with httpx.AsyncClient(base_url=live_server.url, timeout=60) as client:
        first_response = await put_part(client, user, EVIDENCE_ID, content, 0, MAX_PART_SIZE_BYTES)
        second_response = await put_part(client, user, EVIDENCE_ID, content, MAX_PART_SIZE_BYTES)
        assert [first_response.json()["isComplete"], second_response.json()["isComplete"]] == [False, True]
        assert await download_file(client, user) == content


async def test_authenticates_before_reading_the_body(client):
    read_chunks = []

    async def generate_body():
        read_chunks.append(CONTENT)
        yield CONTENT

    response = await client.put(PATH, content=generate_body(), headers={"Authorization": "Bearer invalid"})
    assert (get_error(response), read_chunks) == ((401, "unauthenticated"), [])


async def test_an_interrupted_part_is_not_counted_and_can_be_repeated(client, user):
    body, headers = encode_request(user, CONTENT)
    assert get_error(await client.put(PATH, content=body[:-1000], headers=headers)) == (
        400,
        "malformed_upload",
    )
    assert await get_received_bytes(client, user) == 0
    await put_part(client, user, EVIDENCE_ID, CONTENT)
    assert await download_file(client, user) == CONTENT


@pytest.mark.parametrize("offset", [0, 2000])
async def test_a_wrong_offset_is_refused_and_loses_nothing(client, user, offset):
    await put_part(client, user, EVIDENCE_ID, CONTENT, 0, 1000)
    assert get_error(await put_part(client, user, EVIDENCE_ID, CONTENT, offset)) == (409, "offset_mismatch")
    assert await get_received_bytes(client, user) == 1000


async def test_the_last_part_can_be_repeated_after_a_lost_response(client, user, settings):
    await put_part(client, user, EVIDENCE_ID, CONTENT, 0, 1000)
    await put_part(client, user, EVIDENCE_ID, CONTENT, 1000)
    assert (await put_part(client, user, EVIDENCE_ID, CONTENT, 1000)).json()["isComplete"]
    assert len(list_media_files(settings)) == 1


async def test_a_stalled_upload_holds_no_database_connection(runtime, stall_upload):
    finish = await stall_upload()
    assert await wait_until(lambda: runtime.engine.pool.checkedout() == 0)
    await finish()


async def test_a_stalled_request_neither_blocks_nor_harms_its_retry(client, user, stall_upload):
    finish = await stall_upload()
    assert (await put_part(client, user, EVIDENCE_ID, CONTENT)).json()["isComplete"]
    await finish()
    assert await download_file(client, user) == CONTENT


async def test_a_stalled_request_cannot_write_into_a_restarted_upload(client, user, settings, stall_upload):
    finish = await stall_upload()
    await put_part(client, user, EVIDENCE_ID, OTHER_CONTENT)
    assert get_error(await finish()) == (409, "offset_mismatch")
    assert [path.read_bytes() for path in list_media_files(settings)] == [OTHER_CONTENT]


async def test_a_hash_mismatch_resets_the_upload(client, user, settings):
    response = await put_part(client, user, EVIDENCE_ID, CONTENT, sha256="00" * 32)
    assert get_error(response) == (422, "hash_mismatch")
    assert (await get_received_bytes(client, user), list_media_files(settings)) == (0, [])


async def test_a_complete_file_is_never_overwritten(client, user):
    await put_part(client, user, EVIDENCE_ID, CONTENT)
    assert get_error(await put_part(client, user, EVIDENCE_ID, OTHER_CONTENT)) == (409, "evidence_conflict")
    assert await download_file(client, user) == CONTENT


async def test_a_file_lost_from_the_media_directory_can_be_uploaded_again(client, user, settings):
    await put_part(client, user, EVIDENCE_ID, CONTENT)
    list_media_files(settings)[0].unlink()
    assert await get_received_bytes(client, user) == 0
    await put_part(client, user, EVIDENCE_ID, CONTENT)
    assert await download_file(client, user) == CONTENT


@pytest.mark.parametrize(
    ("size_bytes", "expected_error"),
    [
        (0, (422, "evidence_empty")),
        (MAX_EVIDENCE_SIZE_BYTES + 1, (413, "evidence_too_large")),
        (10, (413, "part_too_large")),
        ("many", (422, "invalid_request")),
    ],
)
async def test_refuses_a_wrong_size(client, user, size_bytes, expected_error):
    assert (
        get_error(await put_part(client, user, EVIDENCE_ID, CONTENT, sizeBytes=str(size_bytes)))
        == expected_error
    )


async def test_refuses_a_part_over_4_mib(client, user):
    response = await put_part(client, user, EVIDENCE_ID, bytes(MAX_PART_SIZE_BYTES + 1))
    assert get_error(response) == (413, "part_too_large")


async def test_a_part_is_acknowledged_only_after_fsync(client, user, monkeypatch):
    await put_part(client, user, EVIDENCE_ID, CONTENT, 0, 1000)

    def fail_fsync(_descriptor):
        raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr(os, "fsync", fail_fsync)
    assert get_error(await put_part(client, user, EVIDENCE_ID, CONTENT, 1000)) == (507, "storage_full")
    assert await get_received_bytes(client, user) == 1000


@pytest.mark.parametrize(
    ("settings_overrides", "expected_error"),
    [
        ({"media_reserved_bytes": 2**60}, (507, "storage_full")),
        ({"vault_quota_bytes": 2999}, (409, "quota_exceeded")),
    ],
)
async def test_a_file_that_cannot_fit_is_refused_before_any_byte_is_stored(
    client, user, settings, expected_error
):
    assert (
        get_error(await client.get(f"{PATH}/upload?sizeBytes=3000", headers=user.headers)) == expected_error
    )
    assert get_error(await put_part(client, user, EVIDENCE_ID, CONTENT, 0, 10)) == expected_error
    assert list_media_files(settings) == []


@pytest.mark.parametrize("settings_overrides", [{"vault_quota_bytes": 3000}])
class TestQuota:
    async def test_concurrent_uploads_cannot_exceed_it(self, client, user):
        responses = await asyncio.gather(*(put_part(client, user, uuid4(), CONTENT, 0, 10) for _ in range(3)))
        assert sorted(response.status_code for response in responses) == [200, 409, 409]

    async def test_deletion_frees_it_at_once(self, client, user):
        await client.delete(f"/evidence/{await upload_file(client, user, CONTENT)}", headers=user.headers)
        usage = (await client.get("/vault/usage", headers=user.headers)).json()
        assert (usage["usedBytes"], usage["quotaBytes"]) == (0, 3000)

    async def test_deleted_files_cannot_accumulate_without_limit(self, client, user):
        for _ in range(2):
            await client.delete(f"/evidence/{await upload_file(client, user, CONTENT)}", headers=user.headers)
        assert get_error(await put_part(client, user, uuid4(), CONTENT)) == (409, "quota_exceeded")

    async def test_records_are_still_saved_when_it_is_full(self, client, user):
        await upload_file(client, user, CONTENT)
        assert (
            await client.put("/vault/records", json=[create_record()], headers=user.headers)
        ).status_code == 200


async def test_an_upload_returns_its_connections_in_transactional_mode(client, runtime, user):
    await upload_file(client, user, CONTENT)
    async with AsyncExitStack() as stack:
        connections = [
            await stack.enter_async_context(runtime.engine.connect())
            for _ in range(runtime.engine.pool.size())
        ]
        assert not any([(await connection.get_raw_connection()).autocommit for connection in connections])


async def test_a_corrupt_early_part_fails_the_hash(client, user):
    await put_part(client, user, EVIDENCE_ID, OTHER_CONTENT, 0, 1000, **create_upload_fields(CONTENT))
    assert get_error(await put_part(client, user, EVIDENCE_ID, CONTENT, 1000)) == (422, "hash_mismatch")
