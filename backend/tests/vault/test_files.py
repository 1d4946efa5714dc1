from datetime import timedelta
from uuid import uuid4

import pytest

from nawe.retention import DELETION_GRACE_PERIOD
from nawe.vault.files import ABANDONED_UPLOAD_RETENTION, purge_files
from nawe.vault.models import EvidenceFile
from tests.support.database import dump_database, move_to_past
from tests.support.responses import get_error
from tests.support.vault import list_media_files, put_part, upload_file

CONTENT = bytes(range(256)) * 10


@pytest.fixture
async def evidence_id(client, user):
    return await upload_file(client, user, CONTENT)


@pytest.fixture
def path(evidence_id):
    return f"/evidence/{evidence_id}"


async def test_downloads_a_range(client, user, path):
    response = await client.get(path, headers=user.headers | {"Range": "bytes=100-2099"})
    assert (response.status_code, response.content) == (206, CONTENT[100:2100])


async def test_a_download_is_neither_cached_nor_compressed(client, user, path):
    headers = (await client.get(path, headers=user.headers)).headers
    assert (headers["Cache-Control"], headers.get("Content-Encoding")) == ("no-store", None)


async def test_an_incomplete_file_cannot_be_downloaded(client, user):
    evidence_id = uuid4()
    await put_part(client, user, evidence_id, CONTENT, 0, 10)
    assert get_error(await client.get(f"/evidence/{evidence_id}", headers=user.headers)) == (
        404,
        "evidence_not_found",
    )


async def test_another_user_cannot_read_a_file(client, create_user, path):
    assert get_error(await client.get(path, headers=(await create_user()).headers)) == (
        404,
        "evidence_not_found",
    )


async def test_another_user_cannot_replace_or_delete_a_file(client, user, create_user, evidence_id, path):
    other_user = await create_user()
    await put_part(client, other_user, evidence_id, b"other")
    await client.delete(path, headers=other_user.headers)
    assert (await client.get(path, headers=user.headers)).content == CONTENT


async def test_a_deleted_file_can_be_neither_read_nor_written(client, user, evidence_id, path):
    await client.delete(path, headers=user.headers)
    assert get_error(await client.get(path, headers=user.headers)) == (404, "evidence_not_found")
    assert get_error(await put_part(client, user, evidence_id, CONTENT)) == (409, "evidence_deleted")


async def test_a_deleted_file_can_be_undeleted_during_the_grace_period(client, runtime, user, path):
    await client.delete(path, headers=user.headers)
    await move_to_past(runtime.engine, EvidenceFile.deleted_at, DELETION_GRACE_PERIOD - timedelta(hours=1))
    await purge_files(runtime)
    await client.post(f"{path}/undeletion", headers=user.headers)
    assert (await client.get(path, headers=user.headers)).content == CONTENT


async def test_the_purge_counts_from_the_first_deletion(client, runtime, settings, user, path):
    await client.delete(path, headers=user.headers)
    await move_to_past(runtime.engine, EvidenceFile.deleted_at, DELETION_GRACE_PERIOD)
    await client.delete(path, headers=user.headers)
    await purge_files(runtime)
    assert ((await dump_database(runtime.engine))["evidence_files"], list_media_files(settings)) == ([], [])


@pytest.mark.usefixtures("evidence_id")
async def test_the_purge_removes_abandoned_uploads_and_keeps_complete_files(client, runtime, settings, user):
    await put_part(client, user, uuid4(), CONTENT, 0, 10)
    await move_to_past(runtime.engine, EvidenceFile.updated_at, ABANDONED_UPLOAD_RETENTION)
    await purge_files(runtime)
    assert [path.read_bytes() for path in list_media_files(settings)] == [CONTENT]
