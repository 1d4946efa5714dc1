import pytest

from nawe.providers.sms import SmsFailureReason, SmsOutcome, SmsStatus
from tests.support.alerts import CONTACT_PHONE, post_alert


async def test_cancel_tells_contacts_that_she_is_not_confirmed_safe(phone, alert_id, read_sms):
    for _ in range(2):
        await phone.wait_for_reply(await phone.send_event("alert.cancel", elapsedMs=4000))

    _, ending = await read_sms()
    assert (await phone.wait_for_frame("alert.cancelled"))["alertId"] == alert_id
    assert "false alarm" in ending
    assert "not confirmed that Thandi is safe" in ending


async def test_cancel_after_10_seconds_is_refused(client, user, alert_id):
    response = await client.post(
        f"/alerts/{alert_id}/cancel", json={"elapsedMs": 10_001}, headers=user.headers
    )

    assert (response.status_code, response.json()["code"]) == (409, "cancel_window_closed")


async def test_alert_marked_safe_stays_queued_until_a_dispatcher_clears_it(
    client, user, alert_id, console, post_action
):
    await client.post(f"/alerts/{alert_id}/resolve", headers=user.headers)
    await console.wait_for_alert(alert_id, lambda alert: alert["needsReview"])

    await post_action(alert_id, "clear")

    await console.wait_for_frame("queue.update", lambda frame: frame["removedAlertIds"])
    assert console.alerts == {}


async def test_open_alert_cannot_be_cleared(alert_id, post_action):
    assert (await post_action(alert_id, "clear")).status_code == 409


async def test_not_found_outcome_never_reads_as_safe(phone, alert_id, post_action, read_sms):
    await post_action(alert_id, "resolve", outcome="not_found")

    _, ending = await read_sms()
    assert (await phone.wait_for_frame("alert.resolved"))["alert"]["outcome"] == "not_found"
    assert "NOT FOUND" in ending
    assert "safe" not in ending


async def test_duress_pin_keeps_the_alert_open_and_sends_no_ending_sms(phone, alert_id, console, read_sms):
    await phone.wait_for_reply(await phone.send_event("alert.resolve", isDuress=True))

    summary = await console.wait_for_alert(alert_id, lambda alert: alert["isDuress"])
    assert (summary["state"], summary["urgency"]) == ("active", 0)
    assert len(await read_sms()) == 1


async def test_tracking_page_does_not_reveal_duress(phone, open_tracking_page):
    await phone.start_alert(isDuress=True)

    page = await open_tracking_page(phone.alert_id)

    assert "duress" not in str(page.frames).lower()


async def test_silent_alert_cannot_be_cancelled_through_a_repeated_start(client, user, get_detail):
    alert_id = await post_alert(client, user, isDuress=True)

    await post_alert(client, user, alertId=alert_id, finalState="cancelled")

    assert (await get_detail(alert_id))["state"] == "active"


async def test_contact_is_not_shown_as_notified_until_the_provider_confirms(
    alert_id, sms_gateway, deliver_sms, get_detail
):
    sms_gateway.is_unavailable = True
    await deliver_sms()

    assert (await get_detail(alert_id))["contacts"][0]["status"] == "queued"


@pytest.mark.parametrize(
    ("outcome", "expected_status"),
    [
        (SmsOutcome(SmsStatus.SENT), "sent"),
        (SmsOutcome(SmsStatus.FAILED, SmsFailureReason.BLOCKED), "blocked"),
    ],
)
async def test_sms_status_reaches_the_phone(
    phone, alert_id, sms_gateway, deliver_sms, outcome, expected_status
):
    sms_gateway.outcome_by_recipient[CONTACT_PHONE] = outcome
    await deliver_sms()

    assert (await phone.wait_for_frame("contact.status"))["status"] == expected_status
