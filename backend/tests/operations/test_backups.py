"""Rehearses `nawe backup` and `nawe restore` into an empty database and an empty media directory."""

import asyncio
from datetime import timedelta
from pathlib import Path
from uuid import uuid4

import pytest

from nawe.accounts.models import User
from nawe.clock import get_current_time
from nawe.operations.backups import BACKUP_RETENTION, BackupError, create_backup
from nawe.operations.revocations import save_revocations
from nawe.secret_values import generate_key
from nawe.sms.delivery import send_due_messages
from nawe.sms.outbox import OutgoingSms, enqueue_sms
from tests.support.alerts import CONTACT_PHONE, get_past_time
from tests.support.database import create_temporary_database, delete_all_rows
from tests.support.instances import open_instance, replace_settings
from tests.support.scenario import create_scenario, read_private_data
from tests.support.staff import create_signed_in_staff
from tests.support.users import create_signed_in_user


@pytest.fixture
def backups_directory(settings, tmp_path):
    settings.media_directory.mkdir(exist_ok=True)
    return tmp_path / "backups"


@pytest.fixture
def run_backup_command(settings, backups_directory, run_cli):
    async def run_backup():
        return Path((await run_cli(settings, "backup", backups_directory)).stdout.strip())

    return run_backup


@pytest.fixture
def empty_settings(settings, tmp_path):
    with create_temporary_database() as url:
        yield replace_settings(settings, database_url=url, media_directory=tmp_path / "restored-media")


async def enqueue_text(runtime, body):
    async with runtime.sessions.begin() as db:
        await enqueue_sms(runtime, db, [OutgoingSms(CONTACT_PHONE, body)])


async def test_a_restored_server_returns_the_same_data(
    client, runtime, run_backup_command, empty_settings, sms_gateway, run_cli
):
    scenario = await create_scenario(client, runtime)
    expected_data = await read_private_data(client, scenario)

    assert (await run_cli(empty_settings, "restore", await run_backup_command())).exit_code == 0

    async with open_instance(empty_settings, sms_gateway) as (restored_client, restored_runtime):
        assert (
            await restored_client.get("/staff/session", headers=scenario.reviewer.headers)
        ).status_code == 401
        scenario.reviewer.headers.update(
            (await create_signed_in_staff(restored_runtime, "next", "reviewer")).headers
        )
        assert await read_private_data(restored_client, scenario) == expected_data


async def test_a_restore_neither_repeats_nor_drops_an_sms(
    runtime, run_backup_command, deliver_sms, empty_settings, sms_gateway, run_cli
):
    await enqueue_text(runtime, "queued at the backup")
    backup = await run_backup_command()
    await enqueue_text(runtime, "lost with the database")
    await deliver_sms()
    # No real restore finishes within the second of the last message.
    await asyncio.sleep(1)

    await run_cli(empty_settings, "restore", backup)
    async with open_instance(empty_settings, sms_gateway) as (_, restored_runtime):
        await enqueue_text(restored_runtime, "after the restore")
        await send_due_messages(restored_runtime)

    assert sms_gateway.get_bodies(CONTACT_PHONE) == [
        "queued at the backup",
        "lost with the database",
        "after the restore",
    ]


async def test_an_overdue_timer_reaches_the_console_and_texts_no_contact(
    settings, run_backup_command, empty_settings, sms_gateway, run_cli, time_machine
):
    async with open_instance(settings, sms_gateway) as (client, runtime):
        await delete_all_rows(runtime.engine)
        user = await create_signed_in_user(runtime, contact_phones=[CONTACT_PHONE])
        await client.put(f"/check-ins/{uuid4()}", json={"durationSeconds": 600}, headers=user.headers)
    backup = await run_backup_command()
    time_machine.move_to(get_current_time() + timedelta(hours=1))

    result = await run_cli(empty_settings, "restore", backup)
    async with open_instance(empty_settings, sms_gateway) as (_, restored_runtime):
        await send_due_messages(restored_runtime)

    assert result.stdout.endswith("Open alerts for a dispatcher to check: 1.\n")
    assert sms_gateway.get_bodies(CONTACT_PHONE) == []


async def test_a_restore_keeps_a_later_deletion(
    client, runtime, settings, user, run_backup_command, empty_settings, sms_gateway, run_cli
):
    backup = await run_backup_command()
    (await client.post("/account/deletion", json={"pinProof": None}, headers=user.headers)).raise_for_status()
    await save_revocations(runtime)
    restored_settings = replace_settings(empty_settings, media_directory=settings.media_directory)

    await run_cli(restored_settings, "restore", backup)

    async with open_instance(restored_settings, sms_gateway) as (restored_client, restored_runtime):
        assert (await restored_client.get("/account", headers=user.headers)).status_code == 401
        async with restored_runtime.sessions() as db:
            assert (await db.get_one(User, user.id)).deletion_requested_at is not None


@pytest.mark.usefixtures("admin")
async def test_a_restore_keeps_a_staff_member_disabled(
    runtime, settings, run_backup_command, empty_settings, run_cli
):
    backup = await run_backup_command()
    await run_cli(settings, "staff", "disable", "admin")
    await save_revocations(runtime)
    restored_settings = replace_settings(empty_settings, media_directory=settings.media_directory)

    await run_cli(restored_settings, "restore", backup)

    assert "disabled" in (await run_cli(restored_settings, "staff", "list")).stdout


async def test_a_restore_refuses_a_database_in_use(settings, run_backup_command, run_cli):
    result = await run_cli(settings, "restore", await run_backup_command())
    assert (result.exit_code, "restore into an empty one" in result.stderr) == (1, True)


@pytest.mark.usefixtures("user")
async def test_a_restore_reports_a_missing_key(run_backup_command, empty_settings, run_cli):
    result = await run_cli(
        replace_settings(empty_settings, encryption_keys=generate_key()),
        "restore",
        await run_backup_command(),
    )
    assert (result.exit_code, "no key in ENCRYPTION_KEYS" in result.stderr) == (1, True)


def test_expired_backups_are_deleted(settings, backups_directory):
    now = get_current_time()
    backups = [create_backup(settings, backups_directory, time) for time in (now - BACKUP_RETENTION, now)]
    assert [backup.exists() for backup in backups] == [False, True]


def test_a_failed_backup_deletes_no_earlier_one(settings, backups_directory):
    earlier_backup = create_backup(settings, backups_directory, get_past_time(days=20))
    broken_settings = replace_settings(settings, database_url=f"{settings.database_url}_missing")
    with pytest.raises(BackupError, match="pg_dump failed"):
        create_backup(broken_settings, backups_directory, get_current_time())
    assert earlier_backup.exists()


@pytest.mark.parametrize(("first_start_minutes", "expected_link_count"), [(5, 2), (-5, 1)])
def test_only_a_file_older_than_the_previous_backup_is_shared_with_it(
    settings, backups_directory, first_start_minutes, expected_link_count
):
    (settings.media_directory / "file").write_bytes(b"content")
    now = get_current_time()
    create_backup(settings, backups_directory, now + timedelta(minutes=first_start_minutes))
    backup = create_backup(settings, backups_directory, now + timedelta(days=1))
    assert (backup / "media/file").stat().st_nlink == expected_link_count
