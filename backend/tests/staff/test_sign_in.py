import asyncio
from datetime import timedelta

import pyotp
import pytest
from sqlalchemy import select, update

from nawe.clock import get_current_time
from nawe.staff.accounts import Credentials, create_member, disable_member, reset_member
from nawe.staff.models import AuditEntry, StaffRole, StaffSession
from tests.support.database import dump_database

CREDENTIALS = Credentials()


@pytest.fixture(autouse=True)
async def member(runtime):
    async with runtime.sessions.begin() as db:
        return await create_member(
            db, username="lerato", display_name="Lerato", role=StaffRole.DISPATCHER, credentials=CREDENTIALS
        )


def build_body(**overrides):
    code = pyotp.TOTP(CREDENTIALS.totp_secret).now()
    return {"username": "lerato", "password": CREDENTIALS.password, "code": code} | overrides


async def sign_in(client, **overrides):
    return await client.post("/staff/session", json=build_body(**overrides))


async def test_password_and_code_start_a_session(client):
    await sign_in(client)

    assert (await client.get("/staff/session")).json()["role"] == "dispatcher"


async def test_cookie_is_hidden_from_scripts_and_other_sites(client):
    cookie = (await sign_in(client)).headers["set-cookie"]

    assert {"HttpOnly", "Secure", "SameSite=strict"} <= set(cookie.split("; "))


async def test_username_and_code_are_accepted_as_typed(client):
    code = build_body()["code"]

    response = await sign_in(client, username=" Lerato ", code=f"{code[:3]} {code[3:]}")

    assert response.status_code == 200


@pytest.mark.parametrize(
    "overrides", [{"username": "nobody"}, {"password": "wrong"}, {"code": "é"}, {"code": ""}]
)
async def test_each_wrong_value_gets_the_same_error(client, overrides):
    response = await sign_in(client, **overrides)

    assert (response.status_code, response.json()["code"]) == (401, "staff_credentials_invalid")


async def test_code_from_two_minutes_ago_is_refused(client):
    code = pyotp.TOTP(CREDENTIALS.totp_secret).at(get_current_time() - timedelta(minutes=2))

    assert (await sign_in(client, code=code)).status_code == 401


async def test_code_works_once_when_requests_race(client):
    body = build_body()

    responses = await asyncio.gather(*(client.post("/staff/session", json=body) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 401, 401]


async def test_eleventh_attempt_is_rate_limited(client):
    for _ in range(10):
        await sign_in(client, password="wrong")

    assert (await sign_in(client)).status_code == 429


async def test_sign_in_from_another_site_is_refused(client):
    response = await client.post(
        "/staff/session", json=build_body(), headers={"Origin": "https://other.test"}
    )

    assert response.json()["code"] == "cross_site_request"


async def test_sign_out_invalidates_the_token(client):
    cookie = (await sign_in(client)).headers["set-cookie"].split(";")[0]

    await client.delete("/staff/session")

    assert (await client.get("/staff/session", headers={"Cookie": cookie})).status_code == 401


async def test_expired_session_is_refused(client, runtime):
    await sign_in(client)
    async with runtime.sessions.begin() as db:
        await db.execute(update(StaffSession).values(expires_at=get_current_time()))

    assert (await client.get("/staff/session")).status_code == 401


async def test_disabled_account_cannot_sign_in(client, runtime):
    async with runtime.sessions.begin() as db:
        await disable_member(db, "lerato")

    assert (await sign_in(client)).status_code == 401


async def test_reset_ends_existing_sessions(client, runtime):
    await sign_in(client)
    async with runtime.sessions.begin() as db:
        await reset_member(db, "lerato", Credentials())

    assert (await client.get("/staff/session")).status_code == 401


async def test_database_holds_no_password_secret_or_token(client, runtime):
    token = (await sign_in(client)).cookies["nawe_staff_session"]

    dump = str(await dump_database(runtime.engine))

    assert "$argon2id$" in dump
    for secret in (CREDENTIALS.password, CREDENTIALS.totp_secret, token):
        assert secret not in dump
        assert secret.encode().hex() not in dump


@pytest.mark.parametrize(
    ("overrides", "expected_actions"),
    [
        ({"password": "wrong"}, ["session.wrong_password"]),
        ({"code": "wrong"}, ["session.wrong_code"]),
        ({"username": "nobody"}, []),
    ],
)
async def test_failed_sign_in_of_an_account_is_audited(client, runtime, overrides, expected_actions):
    await sign_in(client, **overrides)
    await runtime.background_calls.wait_until_idle()

    async with runtime.sessions() as db:
        actions = await db.scalars(select(AuditEntry.action).where(AuditEntry.action.startswith("session.")))
        assert list(actions) == expected_actions


async def test_unknown_username_is_logged_without_its_text(client, runtime, production_log):
    await sign_in(client, username=CREDENTIALS.password)
    await runtime.background_calls.wait_until_idle()

    assert "unknown_username" in production_log.text
    assert CREDENTIALS.password.lower() not in production_log.text.lower()
