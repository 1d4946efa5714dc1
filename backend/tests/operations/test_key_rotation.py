import pytest
from sqlalchemy import select

from nawe.alerts.models import Alert
from nawe.operations import key_rotation
from nawe.secret_values import generate_key
from tests.support.alerts import post_alert
from tests.support.instances import open_instance, replace_settings
from tests.support.scenario import create_scenario, read_private_data

NEW_KEY = generate_key()


@pytest.fixture
async def scenario(client, runtime):
    return await create_scenario(client, runtime)


@pytest.fixture
def rotation_settings(settings):
    return replace_settings(
        settings, encryption_keys=f"{NEW_KEY},{settings.encryption_keys.get_secret_value()}"
    )


async def test_the_new_key_alone_reads_every_column_and_file(
    client, settings, rotation_settings, sms_gateway, scenario, run_cli, monkeypatch
):
    monkeypatch.setattr(key_rotation, "BATCH_SIZE", 1)
    expected_data = await read_private_data(client, scenario)

    assert (await run_cli(rotation_settings, "rotate-keys")).exit_code == 0

    new_settings = replace_settings(settings, encryption_keys=NEW_KEY)
    async with open_instance(new_settings, sms_gateway) as (new_client, runtime), runtime.sessions() as db:
        assert await read_private_data(new_client, scenario) == expected_data
        await key_rotation.require_known_keys(runtime, db)


@pytest.mark.usefixtures("scenario")
async def test_a_second_run_changes_no_value(rotation_settings, run_cli):
    await run_cli(rotation_settings, "rotate-keys")
    assert "Re-encrypted values: 0." in (await run_cli(rotation_settings, "rotate-keys")).stdout


async def test_a_locked_row_is_skipped_and_reported(client, user, runtime, rotation_settings, run_cli):
    await post_alert(client, user)
    async with runtime.sessions.begin() as db:
        await db.execute(select(Alert.id).with_for_update())
        result = await run_cli(rotation_settings, "rotate-keys")
    assert (result.exit_code, "stale_value_count=2" in result.stderr) == (1, True)


@pytest.mark.usefixtures("scenario")
async def test_a_damaged_file_is_reported(settings, rotation_settings, run_cli):
    [path] = (settings.media_directory / "reports").iterdir()
    path.write_bytes(bytes(path.stat().st_size))
    result = await run_cli(rotation_settings, "rotate-keys")
    assert (result.exit_code, "failed_file_count=1" in result.stderr) == (1, True)


@pytest.mark.usefixtures("user")
async def test_refuses_to_start_without_the_old_key(settings, run_cli):
    result = await run_cli(replace_settings(settings, encryption_keys=NEW_KEY), "rotate-keys")
    assert (result.exit_code, result.stderr) == (1, "no key in ENCRYPTION_KEYS decrypts column=users.phone\n")
