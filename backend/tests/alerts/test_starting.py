import asyncio
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from nawe.clock import get_current_time
from nawe_dev.alert_clients import PhoneClient, build_location
from tests.support.alerts import CONTACT_PHONE, build_contact, get_past_time, post_alert, read_tracking_token


def get_age(timestamp):
    return get_current_time() - datetime.fromisoformat(timestamp)


async def test_start_is_confirmed_and_reaches_the_console(phone, console):
    await phone.start_alert(location=build_location(lat=-26.5))

    summary = await console.wait_for_alert(phone.alert_id)
    assert [frame["type"] for frame in phone.frames] == ["event.ack", "alert.active", "event.ack"]
    assert (summary["displayName"], summary["isAlarming"], summary["position"]["lat"]) == (
        "Thandi",
        True,
        -26.5,
    )


async def test_contact_gets_her_name_and_the_tracking_link(runtime, alert_id, read_sms):
    [body] = await read_sms()

    assert "Thandi needs help" in body
    assert body.endswith(f"https://nawe.test/t/{await read_tracking_token(runtime, alert_id)}")


async def test_unsynced_name_and_language_replace_those_of_the_account(phone, read_sms):
    await phone.start_alert(displayName="Naledi", language="af")

    assert "Naledi het hulp nodig" in (await read_sms())[0]


@pytest.mark.parametrize("name", ["Nale\x00di", "N" * 101, 7])
async def test_invalid_unsynced_name_is_dropped_and_the_alert_starts(client, user, read_sms, name):
    await post_alert(client, user, displayName=name)

    assert len(await read_sms()) == 1


async def test_three_activate_and_end_cycles_each_reach_the_console(phone, console, read_sms):
    for _ in range(3):
        phone.alert_id = str(uuid4())
        await phone.start_alert()
        await phone.wait_for_reply(await phone.send_event("alert.cancel", elapsedMs=2000))
        await console.wait_for_alert(phone.alert_id, lambda alert: alert["needsReview"])

    assert len(console.alerts) == 3
    assert len(await read_sms()) == 6


async def test_retries_over_socket_and_http_create_one_alert_and_one_sms(
    client, user, phone, get_queue, read_sms
):
    retries = [post_alert(client, user, alertId=phone.alert_id) for _ in range(10)]
    await asyncio.gather(phone.start_alert(), *retries)

    assert len(await get_queue()) == 1
    assert len(await read_sms()) == 1


async def test_alert_and_sms_go_out_without_a_location_fix(alert_id, get_detail, read_sms):
    assert (await get_detail(alert_id))["position"] is None
    assert len(await read_sms()) == 1


@pytest.mark.parametrize(
    "location", [build_location(lat=0, lng=0), build_location(lat=91), {"lat": "north"}, "home", []]
)
async def test_invalid_location_is_dropped_and_the_alert_starts(phone, get_detail, location):
    await phone.start_alert(location=location)

    detail = await get_detail(phone.alert_id)
    assert (detail["state"], detail["position"]) == ("active", None)


async def test_cached_fix_carries_its_age(phone, get_detail):
    await phone.start_alert(location=build_location(at=get_past_time(minutes=20)))

    assert get_age((await get_detail(phone.alert_id))["position"]["at"]) > timedelta(minutes=19)


@pytest.mark.parametrize("year", [1970, 2099])
async def test_wrong_phone_clock_is_corrected(phone, get_detail, year):
    phone_time = datetime(year, 1, 1, tzinfo=UTC)
    await phone.start_alert(startedAt=phone_time.isoformat(), location=build_location(at=phone_time))

    detail = await get_detail(phone.alert_id)
    assert timedelta() <= get_age(detail["position"]["at"]) < timedelta(minutes=5)


async def test_delayed_alert_shows_its_age(phone, get_detail):
    await phone.start_alert(ageMs=3_600_000)

    assert get_age((await get_detail(phone.alert_id))["startedAt"]) >= timedelta(hours=1)


async def test_alert_that_ended_offline_is_listed_for_review_without_sms(phone, get_queue, read_sms):
    await phone.start_alert(finalState="cancelled")

    assert [(alert["state"], alert["needsReview"]) for alert in await get_queue()] == [("cancelled", True)]
    assert await read_sms() == []


@pytest.mark.parametrize("contacts", [[], "not a list", [{"phone": 5}]])
async def test_contact_removed_while_offline_is_not_told(phone, read_sms, contacts):
    reply = await phone.start_alert(contacts=contacts)

    assert reply["type"] == "event.ack"
    assert await read_sms() == []


async def test_spellings_of_one_number_get_one_sms(phone, read_sms):
    spellings = ["082 555 0148", "27825550148", "0027825550148", "+27 (0)82 555 0148"]
    await phone.start_alert(contacts=[build_contact(spelling) for spelling in spellings])

    assert len(await read_sms("+27825550148")) == 1


async def test_invalid_and_muted_contacts_do_not_affect_the_others(phone, get_detail):
    muted = build_contact("0825550148", notifyOnPanic=False)
    await phone.start_alert(contacts=[{}, build_contact("12"), muted, build_contact(CONTACT_PHONE)])

    assert [contact["phone"] for contact in (await get_detail(phone.alert_id))["contacts"]] == [CONTACT_PHONE]


@pytest.mark.parametrize("settings_overrides", [{"daily_alert_sms_limit": 5}])
async def test_daily_cap_stops_sms_but_not_the_alert(client, user, create_user, get_detail, read_sms):
    for _ in range(5):
        await post_alert(client, user)
    new_account_with_same_number = await create_user(phone=user.phone, contact_phones=[CONTACT_PHONE])

    detail = await get_detail(await post_alert(client, new_account_with_same_number))

    assert (detail["state"], detail["contacts"][0]["status"]) == ("active", "capped")
    assert len(await read_sms()) == 5


async def test_reconnecting_phone_gets_the_current_state_first(open_socket, user, alert_id, post_action):
    await post_action(alert_id, "acknowledge")

    restarted_phone = await open_socket(PhoneClient, user.token)
    await restarted_phone.wait_for_frame("event.ack")

    assert (restarted_phone.frames[0]["type"], restarted_phone.frames[0]["alertId"]) == (
        "alert.acknowledged",
        alert_id,
    )


async def test_open_alerts_are_listed_over_http(client, user, alert_id):
    await post_alert(client, user, finalState="resolved")

    assert [alert["id"] for alert in (await client.get("/alerts", headers=user.headers)).json()] == [alert_id]
