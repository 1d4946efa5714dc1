from datetime import datetime, timedelta

from nawe.alerts.models import Alert
from nawe.clock import get_current_time
from nawe_dev.alert_clients import build_location
from tests.support.alerts import get_past_time, read_tracking_token, update_rows

SECRET_PREFERENCES = {"isLocationSecret": True, "emergencyProfile": {}}


async def test_page_opened_late_gets_the_trail(phone, alert_id, open_tracking_page):
    for age_seconds in (10, 20):
        await phone.wait_for_reply(
            await phone.send_ping(build_location(at=get_past_time(seconds=age_seconds)))
        )

    page = await open_tracking_page(alert_id)

    assert len(page.frames[0]["trail"]) == 2


async def test_disconnected_phone_leaves_the_alert_open_with_the_age_of_its_position(
    phone, open_tracking_page
):
    await phone.start_alert(location=build_location(at=get_past_time(seconds=45)))
    await phone.close()

    alert = (await open_tracking_page(phone.alert_id)).frames[0]["alert"]

    assert alert["state"] == "active"
    assert get_current_time() - datetime.fromisoformat(alert["position"]["at"]) > timedelta(seconds=30)


async def test_ended_alert_gives_no_coordinates_to_open_sockets_or_new_requests(
    client, phone, open_tracking_page
):
    await phone.start_alert(location=build_location())
    page = await open_tracking_page(phone.alert_id)

    await phone.send_event("alert.resolve")

    update = await page.wait_for_update(lambda alert: alert["locationSharing"] == "ended")
    response = await client.post("/tracking/alert", json={"token": page.token})
    assert '"lat"' not in response.text
    assert (update["alert"]["position"], update["trail"]) == (None, [])


async def test_open_socket_loses_the_coordinates_24_hours_after_the_start(phone, open_tracking_page):
    almost_one_day = timedelta(hours=24) - timedelta(seconds=1)
    await phone.start_alert(ageMs=almost_one_day.total_seconds() * 1000, location=build_location())

    page = await open_tracking_page(phone.alert_id)

    update = await page.wait_for_update(lambda alert: alert["locationSharing"] == "expired")
    assert (update["alert"]["position"], update["trail"]) == (None, [])


async def test_expired_link_gives_no_coordinates(runtime, client, phone):
    await phone.start_alert(location=build_location())
    await update_rows(runtime, Alert, started_at=get_past_time(hours=24))

    response = await client.post(
        "/tracking/alert", json={"token": await read_tracking_token(runtime, phone.alert_id)}
    )

    assert response.json()["alert"]["locationSharing"] == "expired"
    assert '"lat"' not in response.text


async def test_secret_location_reaches_only_the_control_room(
    client, user, phone, open_tracking_page, get_detail, read_sms
):
    await client.put("/alerts/preferences", json=SECRET_PREFERENCES, headers=user.headers)
    await phone.start_alert(location=build_location(), isLocationSecret=False)

    page = await open_tracking_page(phone.alert_id)

    assert "'lat'" not in str(page.frames)
    assert (await get_detail(phone.alert_id))["position"] is not None
    assert "Only the control room gets the location" in (await read_sms())[0]


async def test_enabling_secrecy_applies_to_an_open_alert(client, user, phone, open_tracking_page):
    await phone.start_alert(location=build_location())
    page = await open_tracking_page(phone.alert_id)

    await client.put("/alerts/preferences", json=SECRET_PREFERENCES, headers=user.headers)

    update = await page.wait_for_update(lambda alert: alert["locationSharing"] == "secret")
    assert update["alert"]["position"] is None


async def test_emergency_profile_reaches_the_console_but_not_the_tracking_page(
    client, user, alert_id, get_detail, open_tracking_page
):
    preferences = {
        "isLocationSecret": False,
        "emergencyProfile": {"hasFirearm": True, "landmarks": "Blue gate"},
    }
    await client.put("/alerts/preferences", json=preferences, headers=user.headers)

    page = await open_tracking_page(alert_id)

    assert (await get_detail(alert_id))["emergencyProfile"]["hasFirearm"] is True
    assert "Blue gate" not in str(page.frames)
