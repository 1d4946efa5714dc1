import pytest

from nawe.accounts.authentication import start_session
from nawe.accounts.models import SessionState, User
from nawe_dev.alert_clients import PhoneClient, TrackingClient, build_location
from tests.support.alerts import (
    CONTACT_PHONE,
    build_contact,
    post_alert,
    read_tracking_token,
    set_session_state,
)

ALERT_ROUTES = [
    ("GET", "", None),
    ("GET", "/audio", None),
    ("POST", "/pings", {"pings": [build_location()]}),
    ("POST", "/cancel", {"elapsedMs": 1}),
    ("POST", "/resolve", {}),
    ("POST", "/handover", None),
]


@pytest.mark.parametrize(("method", "path", "body"), ALERT_ROUTES)
async def test_another_user_cannot_reach_an_alert_over_http(client, other_user, alert_id, method, path, body):
    response = await client.request(
        method, f"/alerts/{alert_id}{path}", json=body, headers=other_user.headers
    )

    assert (response.status_code, response.json()["code"]) == (404, "alert_not_found")


async def test_another_user_cannot_read_or_change_an_alert_over_the_socket(
    open_socket, other_user, alert_id, get_detail
):
    detail_before = await get_detail(alert_id)
    other_phone = await open_socket(PhoneClient, other_user.token)
    other_phone.alert_id = alert_id

    keys = [
        await other_phone.send_start(finalState="resolved"),
        await other_phone.send_ping(),
        await other_phone.send_audio(0),
        await other_phone.send_event("alert.cancel", elapsedMs=1),
        await other_phone.send_event("alert.resolve"),
    ]

    assert {(await other_phone.wait_for_reply(key))["type"] for key in keys} == {"error"}
    assert not any("alert" in frame for frame in other_phone.frames)
    assert await get_detail(alert_id) == detail_before


async def test_tracking_token_is_not_a_session_token(runtime, open_socket, alert_id):
    phone = await open_socket(PhoneClient, await read_tracking_token(runtime, alert_id))

    assert await phone.wait_for_close() == 4401


async def test_unknown_tracking_token_gets_nothing(open_socket, alert_id):
    page = await open_socket(TrackingClient, alert_id)

    assert await page.wait_for_close() == 4401
    assert [frame["code"] for frame in page.frames] == ["alert_not_found"]


async def test_tracking_socket_cannot_end_the_alert(alert_id, open_tracking_page, get_detail):
    page = await open_tracking_page(alert_id)

    await page.send_frame({"type": "alert.resolve", "alertId": alert_id})

    assert (await page.wait_for_frame("error"))["code"] == "invalid_frame"
    assert (await get_detail(alert_id))["state"] == "active"


async def test_tracking_page_gets_no_audio_and_no_other_alert(
    client, other_user, phone, alert_id, open_tracking_page
):
    page = await open_tracking_page(alert_id)
    await post_alert(client, other_user, location=build_location(lat=-33.9))
    await phone.wait_for_reply(await phone.send_audio(0))

    await phone.send_ping()

    await page.wait_for_update(lambda alert: alert["position"])
    assert [(frame["type"], frame["alert"]["displayName"]) for frame in page.frames] == [
        ("tracking.update", "Thandi")
    ] * 2


async def test_replaced_phone_alerts_only_the_contacts_that_it_holds(runtime, client, user, read_sms):
    await set_session_state(runtime, user, SessionState.REPLACED)

    await post_alert(client, user)
    await post_alert(client, user, contacts=[build_contact("0825550148")])

    assert await read_sms(CONTACT_PHONE) == []
    assert len(await read_sms("+27825550148")) == 1


async def test_replaced_phone_cannot_see_the_new_phones_alert(runtime, client, user, open_socket):
    await set_session_state(runtime, user, SessionState.REPLACED)
    async with runtime.sessions.begin() as db:
        new_token = await start_session(runtime, db, await db.get(User, user.id))
    new_phone = await open_socket(PhoneClient, new_token)
    await new_phone.start_alert()

    assert (await client.get("/alerts", headers=user.headers)).json() == []
    assert (
        await client.post(f"/alerts/{new_phone.alert_id}/resolve", headers=user.headers)
    ).status_code == 404


async def test_sign_out_ends_neither_the_alert_nor_its_link(runtime, user, alert_id, open_tracking_page):
    await set_session_state(runtime, user, SessionState.REVOKED)

    page = await open_tracking_page(alert_id)

    assert page.frames[0]["alert"]["locationSharing"] == "live"


async def test_socket_opened_before_sign_out_cannot_start_an_alert(runtime, user, phone):
    await phone.wait_for_frame("event.ack")
    await set_session_state(runtime, user, SessionState.REVOKED)

    assert (await phone.start_alert())["code"] == "unauthenticated"
