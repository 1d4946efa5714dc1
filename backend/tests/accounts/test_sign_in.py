import asyncio
import re
import secrets

import jwt
import pytest

from nawe.accounts.models import VerificationCode
from nawe.accounts.sign_in import CODE_LIFETIME, MAX_CODE_ATTEMPT_COUNT, purge_expired_codes
from nawe.languages import Language
from nawe.sms.outbox import OutgoingSms, enqueue_sms
from tests.support.database import dump_database, move_to_past
from tests.support.responses import get_error
from tests.support.vault import create_record, get_session_headers

PHONE = "+27825550147"


async def post_code_request(client, phone=PHONE, language="en"):
    return await client.post("/auth/verification-codes", json={"phone": phone, "language": language})


async def post_session(client, code, phone=PHONE):
    return await client.post("/auth/sessions", json={"phone": phone, "code": code})


def create_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


@pytest.fixture
def receive_code(client, deliver_sms, sms_gateway):
    async def receive(language="en"):
        assert (await post_code_request(client, language=language)).status_code == 202
        await deliver_sms()
        return re.search(r"\d{6}", sms_gateway.get_bodies(PHONE)[-1]).group()

    return receive


async def test_a_code_starts_an_account_in_the_chosen_language(client, receive_code):
    response = await post_session(client, await receive_code("zu"), phone="082 555 0147")
    account = (await client.get("/account", headers=get_session_headers(response))).json()
    assert (account["phone"], account["language"]) == (PHONE, "zu")


async def test_a_known_number_gets_a_new_empty_account(client, create_user, receive_code):
    previous_owner = await create_user(phone=PHONE, contact_phones=["+27825550148"])
    await client.put("/vault/records", json=[create_record()], headers=previous_owner.headers)
    headers = get_session_headers(await post_session(client, await receive_code()))
    assert (await client.get("/contacts", headers=headers)).json() == []
    assert (await client.get("/vault/records", headers=headers)).json()["records"] == []


async def test_each_language_has_a_neutral_one_segment_text(receive_code, sms_gateway):
    for language in Language:
        await receive_code(language)
    texts = {re.sub(r"\d{6}", "000000", body) for body in sms_gateway.get_bodies(PHONE)}
    assert len(texts) == len(Language)
    assert all(text.isascii() and len(text) <= 160 and "nawe" not in text.lower() for text in texts)


async def test_a_code_works_once_even_for_concurrent_requests(client, receive_code):
    code = await receive_code()
    responses = await asyncio.gather(*(post_session(client, code) for _ in range(3)))
    assert sorted(response.status_code for response in responses) == [200, 400, 400]


async def test_a_wrong_code_is_refused(client, receive_code):
    assert get_error(await post_session(client, create_wrong_code(await receive_code()))) == (
        400,
        "wrong_code",
    )


async def test_a_code_works_only_for_its_number(client, receive_code):
    assert get_error(await post_session(client, await receive_code(), "+27825550148")) == (
        400,
        "code_expired",
    )


async def test_concurrent_wrong_attempts_invalidate_the_code(client, receive_code):
    code = await receive_code()
    await asyncio.gather(
        *(post_session(client, create_wrong_code(code)) for _ in range(MAX_CODE_ATTEMPT_COUNT))
    )
    assert get_error(await post_session(client, code)) == (400, "code_attempts_exceeded")


async def test_a_new_code_resets_the_attempts(client, receive_code):
    wrong_code = create_wrong_code(await receive_code())
    for _ in range(MAX_CODE_ATTEMPT_COUNT):
        await post_session(client, wrong_code)
    assert (await post_session(client, await receive_code())).status_code == 200


async def test_a_code_expires(client, runtime, receive_code):
    code = await receive_code()
    await move_to_past(runtime.engine, VerificationCode.expires_at, CODE_LIFETIME)
    assert get_error(await post_session(client, code)) == (400, "code_expired")


async def test_expired_codes_are_purged(runtime, receive_code):
    await receive_code()
    await move_to_past(runtime.engine, VerificationCode.expires_at, CODE_LIFETIME)
    await purge_expired_codes(runtime)
    assert (await dump_database(runtime.engine))["verification_codes"] == []


@pytest.mark.parametrize(
    ("phone", "code"),
    [
        ("011 555 0100", "phone_not_mobile"),
        ("+44 7400 123456", "phone_not_south_african"),
        ("082", "phone_invalid"),
    ],
)
async def test_codes_go_only_to_south_african_mobile_numbers(client, phone, code):
    assert get_error(await post_code_request(client, phone)) == (422, code)


async def test_limits_codes_per_number_however_it_is_typed(client):
    for _ in range(5):
        await post_code_request(client)
    assert get_error(await post_code_request(client, "082 555 0147")) == (429, "rate_limited")
    assert (await post_code_request(client, "+27825550148")).status_code == 202


@pytest.mark.parametrize("settings_overrides", [{"sign_in_sms_daily_budget": 1}])
async def test_the_global_budget_stops_codes_and_no_other_sms(client, runtime, deliver_sms, sms_gateway):
    await post_code_request(client)
    assert get_error(await post_code_request(client, "+27825550148")) == (429, "sign_in_unavailable")
    async with runtime.sessions.begin() as db:
        await enqueue_sms(runtime, db, [OutgoingSms("+27825550148", "alert")])
    await deliver_sms()
    assert sms_gateway.get_bodies("+27825550148") == ["alert"]


async def test_the_database_holds_neither_number_nor_code(client, runtime, receive_code):
    code = await receive_code()
    dump = str(await dump_database(runtime.engine))
    await post_session(client, code)
    dump += str(await dump_database(runtime.engine))
    assert [
        value for value in (PHONE[3:], PHONE[3:].encode().hex(), code.encode().hex()) if value in dump
    ] == []


async def test_a_token_has_no_expiry(user):
    assert "exp" not in jwt.decode(user.token, options={"verify_signature": False})


async def test_a_token_signed_with_another_key_is_refused(client, user):
    claims = jwt.decode(user.token, options={"verify_signature": False})
    token = jwt.encode(claims, jwt.Key.load(secrets.token_hex(32), "HS256"), "HS256")
    response = await client.get("/account", headers={"Authorization": f"Bearer {token}"})
    assert get_error(response) == (401, "unauthenticated")


@pytest.mark.parametrize(
    "headers", [{}, {"Authorization": "Bearer"}, {"Authorization": b"Bearer \xff.\xfe.x"}]
)
async def test_a_missing_or_malformed_token_is_refused(client, headers):
    assert get_error(await client.get("/account", headers=headers)) == (401, "unauthenticated")
