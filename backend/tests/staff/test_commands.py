from functools import partial

import pyotp
import pytest

from nawe.staff.audit import record_audit_entry


@pytest.fixture
def run_staff_command(app, settings, run_cli):
    return partial(run_cli, settings, "staff")


async def sign_in_with_output(client, output):
    values = dict(line.split(": ", 1) for line in output.splitlines() if ": " in line)
    code = pyotp.parse_uri(values["Authenticator URI"]).now()
    return await client.post(
        "/staff/session", json={"username": values["Username"], "password": values["Password"], "code": code}
    )


async def test_create_prints_credentials_that_sign_in(run_staff_command, client):
    result = await run_staff_command("create", "Lerato", "--name", "Lerato M", "--role", "reviewer")

    assert (await sign_in_with_output(client, result.stdout)).json()["role"] == "reviewer"


@pytest.mark.parametrize(
    ("username", "message"), [("admin", "already exists"), ("two words", "must be 2 to 64")]
)
@pytest.mark.usefixtures("admin")
async def test_create_names_the_problem_with_a_username(run_staff_command, username, message):
    result = await run_staff_command("create", username, "--name", "A", "--role", "admin")

    assert result.exit_code == 1
    assert message in result.stderr


async def test_disable_ends_the_session(run_staff_command, client, admin):
    await run_staff_command("disable", "admin")

    assert (await client.get("/staff/session", headers=admin.headers)).status_code == 401


@pytest.mark.usefixtures("admin")
async def test_list_shows_the_status(run_staff_command):
    await run_staff_command("disable", "admin")

    assert (await run_staff_command("list")).stdout == "admin\tadmin\tdisabled\tAdmin\n"


@pytest.mark.usefixtures("admin")
async def test_reset_enables_the_account_with_new_credentials(run_staff_command, client):
    await run_staff_command("disable", "admin")

    result = await run_staff_command("reset", "admin")

    assert (await sign_in_with_output(client, result.stdout)).status_code == 200


async def test_audit_log_shows_who_viewed_a_subject(run_staff_command, runtime, dispatcher, reviewer):
    async with runtime.sessions.begin() as db:
        record_audit_entry(db, staff_id=dispatcher.member.id, action="alert.view", subject_id="alert-1")
        record_audit_entry(db, staff_id=reviewer.member.id, action="report.view", subject_id="report-1")

    result = await run_staff_command("audit-log", "--subject", "alert-1")

    assert result.stdout.split("\t")[1:] == ["first-dispatcher", "alert.view", "alert-1\n"]


@pytest.mark.usefixtures("dispatcher", "reviewer")
async def test_audit_log_says_when_the_limit_hides_entries(run_staff_command):
    result = await run_staff_command("audit-log", "--limit", "1")

    assert "limit=1" in result.stderr
