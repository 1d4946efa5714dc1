import base64
import json

import pytest
from sqlalchemy.exc import OperationalError

from nawe.alerts import pipeline
from nawe_dev.alert_clients import EventKey, PhoneClient, build_audio_frame, build_location
from tests.support.alerts import get_past_time
from tests.support.database import dump_database


async def test_ping_reaches_console_and_tracking_page(phone, alert_id, console, open_tracking_page):
    page = await open_tracking_page(alert_id)

    await phone.send_ping(build_location(lat=-26.5))

    update = await page.wait_for_update(lambda alert: alert["position"])
    summary = await console.wait_for_alert(alert_id, lambda alert: alert["position"])
    assert [position["lat"] for position in update["trail"]] == [-26.5]
    assert summary["position"]["lat"] == -26.5


async def test_older_ping_never_replaces_the_shown_position(phone, alert_id, get_detail):
    for lat, age_seconds in [(-26.3, 0), (-26.1, 20), (-26.2, 10)]:
        await phone.wait_for_reply(
            await phone.send_ping(build_location(lat, at=get_past_time(seconds=age_seconds)))
        )

    detail = await get_detail(alert_id)
    assert detail["position"]["lat"] == -26.3
    assert [position["lat"] for position in detail["trail"]] == [-26.1, -26.2, -26.3]


async def test_repeated_ping_is_stored_once(client, user, phone, alert_id, get_detail):
    location = build_location()
    await phone.wait_for_reply(await phone.send_ping(location))
    await client.post(f"/alerts/{alert_id}/pings", json={"pings": [location, location]}, headers=user.headers)

    assert len((await get_detail(alert_id))["trail"]) == 1


async def test_queued_pings_arrive_after_the_app_restarts(open_socket, user, phone, alert_id, get_detail):
    await phone.close()
    restarted_phone = await open_socket(PhoneClient, user.token)
    restarted_phone.alert_id = alert_id

    await restarted_phone.wait_for_reply(
        await restarted_phone.send_ping(build_location() | {"batteryLevel": 0.34})
    )

    detail = await get_detail(alert_id)
    assert (detail["state"], len(detail["trail"]), detail["batteryLevel"]) == ("active", 1, 0.34)


async def test_only_pings_from_before_the_end_are_stored_after_it(phone, alert_id, get_detail):
    await phone.wait_for_reply(await phone.send_event("alert.resolve"))

    await phone.wait_for_reply(await phone.send_ping(build_location(-26.1, at=get_past_time(minutes=1))))
    await phone.wait_for_reply(await phone.send_ping(build_location(-26.2)))

    assert [position["lat"] for position in (await get_detail(alert_id))["trail"]] == [-26.1]


async def test_console_gets_stored_audio_and_then_live_audio(phone, alert_id, console):
    await phone.wait_for_reply(await phone.send_audio(0, b"stored"))
    await console.watch_alert(alert_id)
    stored = await console.wait_for_frame("alert.audio")

    await phone.send_audio(1, b"live")

    live = await console.wait_for_frame("alert.audio", lambda frame: frame["sequence"] == 1)
    assert [base64.b64decode(frame["samples"]) for frame in (stored, live)] == [b"stored", b"live"]


async def test_failed_commit_is_not_acknowledged_and_may_be_retried(monkeypatch, phone, alert_id):
    async def fail_to_store(db, items):
        raise OperationalError("INSERT", None, ConnectionError())

    with monkeypatch.context() as patch:
        patch.setattr(pipeline, "store_media", fail_to_store)
        refusal = await phone.wait_for_reply(await phone.send_audio(0))
    retry_reply = await phone.wait_for_reply(await phone.send_audio(0))

    assert (refusal["code"], refusal["isRetryable"]) == ("service_unavailable", True)
    assert retry_reply["type"] == "event.ack"


INVALID_FRAMES = {
    "not JSON": lambda alert_id: "{",
    "not an object": lambda alert_id: "[]",
    "unknown type": lambda alert_id: '{"type": "alert.explode"}',
    "deeply nested": lambda alert_id: "[" * 5000,
    "oversized text": lambda alert_id: json.dumps({"type": "heartbeat", "padding": "x" * 20_000}),
    "second auth": lambda alert_id: '{"type": "auth", "token": "x"}',
    "ping out of range": lambda alert_id: json.dumps(
        {"type": "ping", "alertId": alert_id, **build_location(lat=200)}
    ),
    "ping with NaN": lambda alert_id: json.dumps(
        {"type": "ping", "alertId": alert_id, **build_location(float("nan"))}
    ),
    "short audio header": lambda alert_id: b"\x01",
    "empty audio": lambda alert_id: build_audio_frame(alert_id, 0, b""),
    "oversized audio": lambda alert_id: build_audio_frame(alert_id, 0, bytes(8001)),
    "21st second of audio": lambda alert_id: build_audio_frame(alert_id, 20),
}


@pytest.mark.parametrize("name", INVALID_FRAMES)
async def test_invalid_frame_gets_an_error_and_leaves_the_alert_running(phone, alert_id, get_detail, name):
    await phone.connection.send(INVALID_FRAMES[name](alert_id))

    error = await phone.wait_for_frame("error")
    ping_reply = await phone.wait_for_reply(await phone.send_ping())
    assert (error["code"], error["isRetryable"]) == ("invalid_frame", False)
    assert (ping_reply["type"], (await get_detail(alert_id))["state"]) == ("event.ack", "active")


async def test_error_names_the_invalid_ping_so_that_the_phone_can_drop_it(phone, alert_id):
    location = build_location(lat=0, lng=0)
    await phone.send_ping(location)

    reply = await phone.wait_for_reply(EventKey("ping", alert_id, location["at"]))
    assert reply["code"] == "invalid_frame"


async def test_ping_before_start_gets_a_retryable_error(phone):
    reply = await phone.wait_for_reply(await phone.send_ping())

    assert (reply["code"], reply["isRetryable"]) == ("alert_not_found", True)


async def test_heartbeat_is_answered(phone):
    await phone.send_frame({"type": "heartbeat"})

    assert (await phone.wait_for_frame("heartbeat"))["serverTime"]


async def test_database_and_log_hold_no_personal_data_in_plaintext(
    production_log, runtime, user, phone, post_action, open_tracking_page, caplog
):
    caplog.set_level("INFO", logger="websockets.client")
    await phone.start_alert(location=build_location(lat=-26.98765))
    await phone.wait_for_reply(await phone.send_audio(0, b"marker-audio"))
    await post_action(phone.alert_id, "notes", text="marker-note")
    page = await open_tracking_page(phone.alert_id)

    stored = str(await dump_database(runtime.engine)) + production_log.text
    for marker in ["Thandi", user.phone[3:], "26.98765", "marker-audio", "marker-note", page.token]:
        assert marker not in stored
        assert marker.encode().hex() not in stored
