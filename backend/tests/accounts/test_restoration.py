import asyncio
from dataclasses import replace
from datetime import timedelta

import pytest

from nawe.accounts.authentication import authenticate_token
from nawe.accounts.models import RestoreAttempts
from nawe.accounts.restoration import FIRST_LOCKOUT, LOCKOUT_FAILURE_COUNT, get_lockout_duration
from tests.support.database import move_to_past
from tests.support.responses import get_error
from tests.support.vault import (
    VaultCredentials,
    get_session_headers,
    post_restoration,
    put_vault_key,
    register_vault,
    upload_file,
)

NEW_PHONE = "+27835550111"
WRONG_PROOF = "00" * 32


@pytest.fixture
async def owner(create_user):
    return await create_user(display_name="Thandi", contact_phones=["+27825550148"])


@pytest.fixture
async def credentials(client, owner):
    return await register_vault(client, owner)


@pytest.fixture
async def new_phone(create_user):
    return await create_user(phone=NEW_PHONE)


async def test_returns_the_key_and_profile(client, credentials, new_phone):
    body = (await post_restoration(client, new_phone, credentials)).json()
    assert (body["wrappedKey"], body["displayName"], len(body["contacts"])) == (
        credentials.wrapped_key,
        "Thandi",
        1,
    )


async def test_moves_the_account_and_its_files_to_the_new_number(client, owner, credentials, new_phone):
    evidence_id = await upload_file(client, owner, b"ciphertext")
    headers = get_session_headers(await post_restoration(client, new_phone, credentials))
    assert (await client.get("/account", headers=headers)).json()["phone"] == NEW_PHONE
    assert (await client.get(f"/evidence/{evidence_id}", headers=headers)).content == b"ciphertext"


async def test_a_retry_returns_the_same_token(client, credentials, new_phone):
    first_response = await post_restoration(client, new_phone, credentials)
    second_response = await post_restoration(client, new_phone, credentials)
    assert first_response.json()["token"] == second_response.json()["token"]
    assert (await client.get("/account", headers=get_session_headers(first_response))).status_code == 200


async def test_a_wrong_proof_and_an_unknown_id_give_the_same_response(client, credentials, new_phone):
    wrong_proof_response = await post_restoration(
        client, new_phone, replace(credentials, pin_proof=WRONG_PROOF)
    )
    unknown_id_response = await post_restoration(client, new_phone, VaultCredentials())
    assert get_error(wrong_proof_response) == (403, "restore_failed")
    assert wrong_proof_response.content == unknown_id_response.content


async def test_concurrent_guesses_cannot_exceed_the_attempt_limit(client, credentials, new_phone):
    guess = replace(credentials, pin_proof=WRONG_PROOF)
    responses = await asyncio.gather(*(post_restoration(client, new_phone, guess) for _ in range(12)))
    assert [response.status_code for response in responses].count(403) == LOCKOUT_FAILURE_COUNT


async def test_a_lockout_holds_for_any_caller_until_it_ends(
    client, runtime, credentials, new_phone, create_user
):
    for _ in range(LOCKOUT_FAILURE_COUNT):
        await post_restoration(client, new_phone, replace(credentials, pin_proof=WRONG_PROOF))
    other_phone = await create_user(phone="+27835550112")
    assert get_error(await post_restoration(client, other_phone, credentials)) == (429, "rate_limited")
    await move_to_past(runtime.engine, RestoreAttempts.last_failed_at, FIRST_LOCKOUT)
    assert (await post_restoration(client, other_phone, credentials)).status_code == 200


@pytest.mark.parametrize(
    ("failure_count", "expected_minutes"), [(4, 0), (5, 5), (6, 10), (14, 1440), (10_000, 1440)]
)
def test_the_lockout_doubles_up_to_a_day(failure_count, expected_minutes):
    assert get_lockout_duration(failure_count) == timedelta(minutes=expected_minutes)


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/account"),
        ("GET", "/contacts"),
        ("GET", "/vault/records"),
        ("GET", "/account/export"),
        ("POST", "/account/deletion"),
    ],
)
async def test_the_replaced_phone_can_read_and_change_nothing(
    client, owner, credentials, new_phone, method, path
):
    await post_restoration(client, new_phone, credentials)
    response = await client.request(
        method, path, json={"pinProof": credentials.pin_proof}, headers=owner.headers
    )
    assert get_error(response) == (403, "session_replaced")


async def test_the_replaced_phone_authenticates_for_alerts_with_its_own_number(
    client, runtime, owner, credentials, new_phone
):
    await post_restoration(client, new_phone, credentials)
    async with runtime.sessions() as db:
        caller = await authenticate_token(runtime, db, owner.token)
    assert (caller.is_replaced, caller.session.phone) == (True, owner.phone)


@pytest.mark.parametrize("current_pin_proof", [None, WRONG_PROOF])
async def test_a_key_change_needs_the_current_proof(client, owner, credentials, current_pin_proof):
    response = await put_vault_key(client, owner.headers, VaultCredentials(), current_pin_proof)
    assert get_error(response) == (403, "wrong_pin_proof")


async def test_a_key_change_invalidates_the_old_credentials(client, owner, credentials, new_phone):
    new_credentials = VaultCredentials()
    await put_vault_key(client, owner.headers, new_credentials, credentials.pin_proof)
    assert (await post_restoration(client, new_phone, credentials)).status_code == 403
    assert (await post_restoration(client, new_phone, new_credentials)).status_code == 200


async def test_a_key_change_can_be_retried_with_the_old_proof(client, owner, credentials):
    new_credentials = VaultCredentials(recovery_id=credentials.recovery_id)
    await put_vault_key(client, owner.headers, new_credentials, credentials.pin_proof)
    assert (
        await put_vault_key(client, owner.headers, new_credentials, credentials.pin_proof)
    ).status_code == 204


async def test_a_recovery_id_cannot_be_taken_over(client, credentials, new_phone):
    response = await put_vault_key(
        client, new_phone.headers, VaultCredentials(recovery_id=credentials.recovery_id)
    )
    assert get_error(response) == (409, "recovery_id_in_use")
