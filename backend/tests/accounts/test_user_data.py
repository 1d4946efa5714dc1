"""Export and purge across every domain."""

from uuid import uuid4

import pytest
from sqlalchemy import Column, ForeignKey, MetaData, Table

from nawe.accounts.models import User
from nawe.accounts.user_data import purge_deleted_accounts
from nawe.clock import get_current_time
from nawe.models import metadata
from nawe.retention import DELETION_GRACE_PERIOD
from nawe_dev.alert_clients import build_location
from tests.support.database import dump_database, move_to_past
from tests.support.reports import put_attachment_part, submit_report, upload_attachment
from tests.support.vault import (
    create_record,
    list_media_files,
    post_restoration,
    put_part,
    register_vault,
    upload_file,
)

CONTACT_PHONE = "+27825550148"
# Every other table must cascade from `users`. List a table here only with the reason why it need not.
EXEMPT_TABLES = {
    "verification_codes": "precedes any account; purged within an hour of expiry",
    "restore_attempts": "keyed by a recovery id that may not exist; deleted explicitly",
    "staff_members": "staff data",
    "staff_sessions": "staff data",
    "dispatcher_presence": "staff data",
    "audit_entries": "staff actions; holds only the random id of a purged subject",
    "service_points": "public directory",
    "service_import_keys": "public directory",
    "localities": "public directory",
}


def find_unpurged_tables(schema):
    purged_tables = {"users"}
    for table in schema.sorted_tables:
        if any(
            key.ondelete == "CASCADE" and key.column.table.name in purged_tables for key in table.foreign_keys
        ):
            purged_tables.add(table.name)
    return set(schema.tables) - purged_tables - set(EXEMPT_TABLES)


@pytest.fixture
def create_active_user(client, create_user, deliver_sms):
    """Create a user with data in every domain."""

    async def create():
        user = await create_user(display_name="Thandi", contact_phones=[CONTACT_PHONE])
        credentials = await register_vault(client, user)
        await upload_file(client, user, b"complete")
        await put_part(client, user, uuid4(), b"incomplete", 0, 2)
        alert = {
            "alertId": str(uuid4()),
            "startedAt": get_current_time().isoformat(),
            "location": build_location(),
        }
        for method, path, body in [
            ("PUT", "/vault/records", [create_record()]),
            (
                "PUT",
                "/alerts/preferences",
                {"isLocationSecret": False, "emergencyProfile": {"landmarks": "Blue gate"}},
            ),
            ("POST", "/alerts", alert),
            ("PUT", f"/check-ins/{uuid4()}", {"durationSeconds": 3600, "note": "Taxi home"}),
        ]:
            (await client.request(method, path, json=body, headers=user.headers)).raise_for_status()
        receipt = await submit_report(client, user, attachmentCount=2)
        await upload_attachment(client, receipt, b"complete")
        await put_attachment_part(client, receipt, bytes(300_000), position=1)
        await deliver_sms()
        return user, credentials

    return create


async def request_deletion(client, user, credentials):
    response = await client.post(
        "/account/deletion", json={"pinProof": credentials.pin_proof}, headers=user.headers
    )
    response.raise_for_status()


async def run_purge(runtime):
    await move_to_past(runtime.engine, User.deletion_requested_at, DELETION_GRACE_PERIOD)
    await purge_deleted_accounts(runtime)


def test_every_table_is_purged_with_its_user_or_exempt():
    assert find_unpurged_tables(metadata) == set()


def test_the_check_finds_a_new_table_that_does_not_cascade():
    schema = MetaData()
    User.__table__.to_metadata(schema)
    Table("notes", schema, Column("user_id", ForeignKey("users.id", ondelete="SET NULL")))
    assert find_unpurged_tables(schema) == {"notes"}


async def test_the_purge_leaves_no_row_and_no_file(client, runtime, settings, create_active_user):
    user, credentials = await create_active_user()
    await request_deletion(client, user, credentials)
    await run_purge(runtime)
    assert {table: rows for table, rows in (await dump_database(runtime.engine)).items() if rows} == {}
    assert list_media_files(settings) == []
    assert list(settings.media_directory.rglob(f"*{user.id}*")) == []


async def test_the_purge_leaves_another_user_of_the_same_number(
    client, runtime, settings, create_active_user
):
    await create_active_user()
    expected_rows = {table: len(rows) for table, rows in (await dump_database(runtime.engine)).items()}
    expected_files = list_media_files(settings)
    await request_deletion(client, *await create_active_user())
    await run_purge(runtime)
    assert {
        table: len(rows) for table, rows in (await dump_database(runtime.engine)).items()
    } == expected_rows
    assert list_media_files(settings) == expected_files


@pytest.mark.parametrize("action", ["sign-out", "deletion", "restore"])
async def test_an_open_alert_and_a_timer_survive(client, runtime, create_user, create_active_user, action):
    user, credentials = await create_active_user()
    expected_dump = await dump_database(runtime.engine)
    if action == "sign-out":
        (await client.delete("/auth/sessions/current", headers=user.headers)).raise_for_status()
    elif action == "deletion":
        await request_deletion(client, user, credentials)
    else:
        (await post_restoration(client, await create_user(), credentials)).raise_for_status()
    dump = await dump_database(runtime.engine)
    assert (dump["alerts"], dump["check_in_timers"]) == (
        expected_dump["alerts"],
        expected_dump["check_in_timers"],
    )


async def test_the_export_is_readable_and_covers_every_domain(client, create_active_user):
    user, _ = await create_active_user()
    response = await client.get("/account/export", headers=user.headers)
    expected_texts = [
        "Thandi",
        user.phone,
        CONTACT_PHONE,
        "Blue gate",
        "Taxi home",
        "-26.2312",
        "refused to open a case",
        "ciphertextSha256",
    ]
    assert [text for text in expected_texts if text not in response.text] == []


async def test_the_export_holds_nothing_of_another_user(client, create_user, create_active_user):
    await create_active_user()
    response = await client.get("/account/export", headers=(await create_user()).headers)
    assert [
        text
        for text in ("Thandi", CONTACT_PHONE, "Blue gate", "Moroka", "ciphertextSha256")
        if text in response.text
    ] == []
