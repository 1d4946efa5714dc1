import pytest

from nawe.providers.sms import SmsFailureReason, SmsOutcome, SmsStatus
from tests.support.alerts import CONTACT_PHONE, post_alert


@pytest.fixture
async def send_practice(client, user):
    [contact] = (await client.get("/contacts", headers=user.headers)).json()

    async def post_message(sender=user):
        return await client.post(
            "/alerts/practice-messages", json={"contactId": contact["id"]}, headers=sender.headers
        )

    return post_message


async def test_practice_message_is_marked_and_creates_no_alert(send_practice, read_sms, get_queue):
    await send_practice()

    [body] = await read_sms()
    assert body.startswith("Nawe PRACTICE, no emergency.")
    assert await get_queue() == []


@pytest.mark.parametrize("settings_overrides", [{"daily_alert_sms_limit": 5}])
async def test_exhausted_practice_limit_does_not_block_a_real_alert(client, user, send_practice, read_sms):
    responses = [await send_practice() for _ in range(11)]

    await post_alert(client, user)

    assert responses[-1].json()["code"] == "practice_limit_reached"
    assert sum("EMERGENCY" in body for body in await read_sms()) == 1


async def test_another_users_contact_cannot_be_messaged(other_user, send_practice):
    assert (await send_practice(other_user)).status_code == 404


async def test_readiness_shows_a_contact_who_blocks_messages(
    client, user, send_practice, sms_gateway, deliver_sms
):
    sms_gateway.outcome_by_recipient[CONTACT_PHONE] = SmsOutcome(SmsStatus.FAILED, SmsFailureReason.BLOCKED)
    await send_practice()
    await deliver_sms()

    response = await client.get("/alerts/contact-statuses", headers=user.headers)

    assert [entry["status"] for entry in response.json()] == ["blocked"]
