from datetime import timedelta

import pytest

from nawe.accounts.models import User
from nawe.accounts.user_data import purge_deleted_accounts
from nawe.retention import DELETION_GRACE_PERIOD
from tests.support.database import dump_database, move_to_past
from tests.support.responses import get_error
from tests.support.vault import get_session_headers, post_restoration, register_vault, upload_file


@pytest.fixture
async def credentials(client, user):
    return await register_vault(client, user)


async def post_deletion(client, user, pin_proof):
    return await client.post("/account/deletion", json={"pinProof": pin_proof}, headers=user.headers)


async def purge_after(runtime, duration):
    await move_to_past(runtime.engine, User.deletion_requested_at, duration)
    await purge_deleted_accounts(runtime)


async def test_sign_out_revokes_the_token_and_can_be_repeated(client, user):
    for _ in range(2):
        assert (await client.delete("/auth/sessions/current", headers=user.headers)).status_code == 204
    assert get_error(await client.get("/account", headers=user.headers)) == (401, "unauthenticated")


async def test_a_signed_out_vault_stays_restorable(client, runtime, user, credentials, create_user):
    await client.delete("/auth/sessions/current", headers=user.headers)
    await purge_after(runtime, DELETION_GRACE_PERIOD)
    assert (await post_restoration(client, await create_user(), credentials)).status_code == 200


async def test_a_signed_out_account_without_a_vault_is_purged(client, runtime, user):
    await client.delete("/auth/sessions/current", headers=user.headers)
    await purge_after(runtime, DELETION_GRACE_PERIOD)
    assert (await dump_database(runtime.engine))["users"] == []


async def test_a_signed_out_token_cannot_delete_the_account(client, user, credentials):
    await client.delete("/auth/sessions/current", headers=user.headers)
    assert get_error(await post_deletion(client, user, credentials.pin_proof)) == (401, "unauthenticated")


@pytest.mark.parametrize("pin_proof", [None, "00" * 32])
async def test_deletion_needs_the_pin_proof(client, user, credentials, pin_proof):
    assert get_error(await post_deletion(client, user, pin_proof)) == (403, "wrong_pin_proof")


async def test_deletion_revokes_the_token_and_can_be_repeated(client, user, credentials):
    for _ in range(2):
        assert (await post_deletion(client, user, credentials.pin_proof)).status_code == 204
    assert get_error(await client.get("/account", headers=user.headers)) == (401, "unauthenticated")


async def test_a_restore_undoes_a_forced_deletion(client, runtime, user, credentials, create_user):
    evidence_id = await upload_file(client, user, b"ciphertext")
    await post_deletion(client, user, credentials.pin_proof)
    await purge_after(runtime, DELETION_GRACE_PERIOD - timedelta(hours=1))
    response = await post_restoration(client, await create_user(), credentials)
    await purge_after(runtime, DELETION_GRACE_PERIOD)
    assert response.json()["wasDeleted"]
    assert (
        await client.get(f"/evidence/{evidence_id}", headers=get_session_headers(response))
    ).content == b"ciphertext"


async def test_a_late_deletion_retry_does_not_undo_the_restore(client, user, credentials, create_user):
    await post_deletion(client, user, credentials.pin_proof)
    headers = get_session_headers(await post_restoration(client, await create_user(), credentials))
    await post_deletion(client, user, credentials.pin_proof)
    assert (await client.get("/account", headers=headers)).status_code == 200


async def test_a_restore_fails_after_the_grace_period(client, runtime, user, credentials, create_user):
    await post_deletion(client, user, credentials.pin_proof)
    await move_to_past(runtime.engine, User.deletion_requested_at, DELETION_GRACE_PERIOD)
    assert get_error(await post_restoration(client, await create_user(), credentials)) == (
        403,
        "restore_failed",
    )


async def test_the_empty_account_left_by_a_restore_is_purged(client, runtime, credentials, create_user):
    await post_restoration(client, await create_user(), credentials)
    await purge_after(runtime, DELETION_GRACE_PERIOD)
    assert len((await dump_database(runtime.engine))["users"]) == 1


async def test_that_account_is_kept_if_it_gets_a_vault_of_its_own(client, runtime, credentials, create_user):
    new_phone = await create_user()
    await post_restoration(client, new_phone, credentials)
    await register_vault(client, new_phone)
    await purge_after(runtime, DELETION_GRACE_PERIOD)
    assert (await client.get("/account", headers=new_phone.headers)).status_code == 200
