import pytest

from nawe.retention import DELETION_GRACE_PERIOD
from nawe.vault import quota
from nawe.vault.models import VaultRecord
from nawe.vault.records import purge_deleted_records
from nawe.vault.schemas import MEBIBYTE
from tests.support.database import move_to_past
from tests.support.responses import get_error
from tests.support.vault import create_record

RECORD = create_record(b"second", revision=2)
RECORD_PATH = f"/vault/records/{RECORD['id']}"


async def put_records(client, user, *records):
    return await client.put("/vault/records", json=records, headers=user.headers)


async def list_pages(client, user, **parameters):
    pages = []
    while True:
        page = (await client.get("/vault/records", params=parameters, headers=user.headers)).json()
        pages.append(page["records"])
        if page["nextAfter"] is None:
            return pages
        parameters["after"] = page["nextAfter"]


async def test_paging_returns_every_record_once(client, user):
    records = [create_record() for _ in range(6)]
    await put_records(client, user, *records)
    pages = await list_pages(client, user, limit=3)
    assert [len(page) for page in pages] == [3, 3]
    assert [record["id"] for page in pages for record in page] == sorted(record["id"] for record in records)


async def test_a_maximum_size_record_is_a_page_of_its_own(client, user):
    await put_records(client, user, create_record(bytes(MEBIBYTE)), create_record(bytes(MEBIBYTE)))
    assert [len(page) for page in await list_pages(client, user)] == [1, 1]


async def test_a_greater_revision_replaces_a_record(client, user):
    await put_records(client, user, create_record(b"first", record_id=RECORD["id"]))
    await put_records(client, user, RECORD)
    assert await list_pages(client, user) == [[RECORD | {"deletedAt": None}]]


async def test_a_stale_write_is_ignored_and_told_the_stored_revision(client, user):
    await put_records(client, user, RECORD)
    response = await put_records(client, user, create_record(b"first", record_id=RECORD["id"]))
    assert response.json() == [{"id": RECORD["id"], "revision": 2}]
    assert await list_pages(client, user) == [[RECORD | {"deletedAt": None}]]


async def test_the_greatest_revision_in_a_batch_wins(client, user):
    await put_records(client, user, RECORD, create_record(b"first", record_id=RECORD["id"]))
    assert await list_pages(client, user) == [[RECORD | {"deletedAt": None}]]


@pytest.mark.parametrize(("revision", "is_deleted"), [(2, True), (3, False)])
async def test_only_a_greater_revision_undeletes(client, user, revision, is_deleted):
    await put_records(client, user, RECORD)
    await client.delete(RECORD_PATH, headers=user.headers)
    await put_records(client, user, RECORD | {"revision": revision})
    ((record,),) = await list_pages(client, user)
    assert (record["deletedAt"] is not None) == is_deleted


async def test_a_deleted_record_is_purged_only_after_the_grace_period(client, runtime, user):
    await put_records(client, user, RECORD)
    await client.delete(RECORD_PATH, headers=user.headers)
    await purge_deleted_records(runtime)
    assert len((await list_pages(client, user))[0]) == 1
    await move_to_past(runtime.engine, VaultRecord.deleted_at, DELETION_GRACE_PERIOD)
    await purge_deleted_records(runtime)
    assert await list_pages(client, user) == [[]]


async def test_another_user_cannot_read_or_change_a_record(client, user, create_user):
    await put_records(client, user, RECORD)
    other_user = await create_user()
    assert await list_pages(client, other_user) == [[]]
    await put_records(client, other_user, create_record(b"other", record_id=RECORD["id"], revision=9))
    await client.delete(RECORD_PATH, headers=other_user.headers)
    assert await list_pages(client, user) == [[RECORD | {"deletedAt": None}]]


async def test_a_batch_over_the_quota_stores_nothing(client, user, monkeypatch):
    monkeypatch.setattr(quota, "RECORD_QUOTA_BYTES", 15)
    assert get_error(await put_records(client, user, create_record(), create_record())) == (
        409,
        "quota_exceeded",
    )
    assert await list_pages(client, user) == [[]]


@pytest.mark.parametrize("ciphertext", ["", "not base64", "êêêê"])
async def test_refuses_invalid_base64(client, user, ciphertext):
    assert get_error(await put_records(client, user, RECORD | {"ciphertext": ciphertext})) == (
        422,
        "invalid_request",
    )


async def test_the_usage_counts_only_the_users_undeleted_records(client, user, create_user):
    await put_records(client, user, RECORD, create_record())
    await put_records(client, await create_user(), create_record())
    await client.delete(RECORD_PATH, headers=user.headers)
    assert (await client.get("/vault/usage", headers=user.headers)).json()["recordCount"] == 1
