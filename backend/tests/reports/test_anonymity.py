"""What someone with the database, the media directory and the logs can learn about an anonymous report."""

import hashlib
import re

import pytest
from sqlalchemy import text

from nawe.reports.files import FIXED_FILE_TIME
from nawe.reports.rewriting import rewrite_recent_files, rewrite_recent_rows
from nawe.reports.schemas import PART_SIZE_BYTES
from tests.support.database import dump_database
from tests.support.reports import download_attachment, list_reports, submit_report, upload_attachment
from tests.support.vault import create_record, list_media_files, register_vault, upload_file

pytestmark = pytest.mark.usefixtures("next_day_review")

FILE = b"marker of the attachment " * 1001
REPORT_TABLES = ("reports", "report_attachments")
# UUIDs, hexadecimal values, phone numbers and sizes.
IDENTIFIER_PATTERN = re.compile(r"[0-9a-f]{8}-[0-9a-f-]{27}|[0-9a-f]{16,}|\b\d{5,}\b")


def find_identifiers(values):
    return set(IDENTIFIER_PATTERN.findall(" ".join(str(value) for value in values)))


def describe_files(paths):
    return [(path.name, path.stat().st_size, hashlib.sha256(path.read_bytes()).hexdigest()) for path in paths]


def list_attachment_files(settings):
    return [path for path in list_media_files(settings) if path.parent.name == "reports"]


@pytest.fixture
async def receipt(client, user, production_log):
    """The worst case: the client reuses its vault's ids and attaches the very bytes that it backed up."""
    await register_vault(client, user)
    record = create_record()
    (await client.put("/vault/records", json=[record], headers=user.headers)).raise_for_status()
    evidence_id = await upload_file(client, user, FILE)
    await submit_report(client, user, institution="Another station")
    receipt = await submit_report(client, id=record["id"], evidenceIds=[str(evidence_id)], attachmentCount=1)
    await upload_attachment(client, receipt, FILE)
    return receipt


async def test_no_stored_value_joins_the_report_to_her_account(runtime, settings, receipt, production_log):
    dump = await dump_database(runtime.engine)
    report_rows = [row for row in dump["reports"] if receipt["reference"] in row] + dump["report_attachments"]
    other_rows = [row for rows in dump.values() for row in rows if row not in report_rows]
    report_files = list_attachment_files(settings)
    other_files = set(list_media_files(settings)) - set(report_files)
    assert (len(report_rows), len(report_files), len(other_files)) == (2, 1, 1)

    report_values = find_identifiers([*report_rows, *describe_files(report_files)])
    account_values = find_identifiers([*other_rows, *describe_files(other_files), production_log.text])
    assert report_values & account_values == set()


async def test_the_submission_is_not_logged(receipt, production_log):
    assert [word for word in ("report", *receipt.values()) if word in production_log.text] == []


async def test_redis_holds_no_key_for_an_anonymous_report(client, runtime, redis_key_prefix):
    await upload_attachment(client, await submit_report(client, attachmentCount=1), FILE)

    assert await runtime.redis.keys(f"{redis_key_prefix}limits*") == []


async def test_no_column_holds_a_time_of_day(runtime, receipt):
    dump = await dump_database(runtime.engine)
    assert [row for table in REPORT_TABLES for row in dump[table] if re.search(r"\d\d:\d\d", row)] == []


async def test_text_token_and_file_are_not_stored_in_plaintext(runtime, settings, receipt):
    rows = " ".join((await dump_database(runtime.engine))["reports"])
    plaintexts = ["Moroka", "Soweto", "refused", receipt["statusToken"]]
    assert [value for value in plaintexts if value in rows or value.encode().hex() in rows] == []
    assert b"marker" not in list_attachment_files(settings)[0].read_bytes()


async def test_file_and_directory_times_are_fixed(settings, receipt):
    [path] = list_attachment_files(settings)
    assert {entry.stat().st_mtime for entry in (path, path.parent, path.parent.parent)} == {FIXED_FILE_TIME}


async def test_similar_sizes_are_stored_as_one_size(client, runtime, settings):
    for description_length, size_bytes in [(20, 2 * PART_SIZE_BYTES + 1), (600, 4 * PART_SIZE_BYTES)]:
        receipt = await submit_report(client, description="x" * description_length, attachmentCount=1)
        await upload_attachment(client, receipt, bytes(size_bytes))
    dump = await dump_database(runtime.engine)
    assert [len({len(row) for row in dump[table]}) for table in REPORT_TABLES] == [1, 1]
    assert len({path.stat().st_size for path in list_attachment_files(settings)}) == 1


async def test_the_list_does_not_show_the_order_of_arrival(client, reviewer):
    references = [(await submit_report(client))["reference"] for _ in range(8)]
    assert [report["reference"] for report in await list_reports(client, reviewer)] == sorted(references)


@pytest.mark.parametrize("table", REPORT_TABLES)
async def test_the_rewrite_erases_row_order_and_transaction_ids(client, runtime, table):
    for _ in range(8):
        await upload_attachment(client, await submit_report(client, attachmentCount=1), b"file")
    await rewrite_recent_rows(runtime)
    async with runtime.sessions() as db:
        rows = (await db.execute(text(f"SELECT id, xmin::text FROM {table} ORDER BY ctid"))).all()
    assert rows == sorted(rows)
    assert len({row.xmin for row in rows}) == 1


async def test_the_rewrite_replaces_a_file_with_an_equal_copy(client, runtime, settings, reviewer, receipt):
    [path] = list_attachment_files(settings)
    original_inode = path.stat().st_ino
    await rewrite_recent_files(runtime)
    assert list_attachment_files(settings) == [path]
    assert (path.stat().st_ino != original_inode, path.stat().st_mtime) == (True, FIXED_FILE_TIME)
    assert (await download_attachment(client, reviewer, receipt)).content == FILE
