import json
from contextlib import suppress

import pytest
from websockets.exceptions import ConnectionClosed

from nawe.alerts import media
from nawe.alerts.models import Alert
from nawe.alerts.socket_limits import MAX_PHONE_SOCKET_COUNT, MAX_TRACKING_SOCKET_COUNT
from nawe.main import MAX_SOCKET_FRAME_SIZE_BYTES
from nawe_dev.alert_clients import PhoneClient, build_audio_frame, build_location
from tests.support.alerts import get_past_time, update_rows

OVERSIZED_FRAMES = {
    "text": lambda alert_id: json.dumps({"type": "ping", "alertId": alert_id, "padding": "x" * 2_000_000}),
    "audio": lambda alert_id: build_audio_frame(alert_id, 0, bytes(2_000_000)),
}


@pytest.mark.parametrize("name", OVERSIZED_FRAMES)
async def test_frame_of_megabytes_gets_an_error_and_leaves_the_socket_open(phone, alert_id, name):
    await phone.connection.send(OVERSIZED_FRAMES[name](alert_id))

    error = await phone.wait_for_frame("error")
    ping_reply = await phone.wait_for_reply(await phone.send_ping())
    assert (error["code"], ping_reply["type"]) == ("invalid_frame", "event.ack")


async def test_frame_over_the_transport_limit_closes_only_the_socket(phone, alert_id, get_detail):
    with suppress(ConnectionClosed):
        await phone.connection.send(bytes(MAX_SOCKET_FRAME_SIZE_BYTES + 1))

    assert await phone.wait_for_close() in (1006, 1009)
    assert (await get_detail(alert_id))["state"] == "active"


@pytest.fixture
async def ping_flood_replies(monkeypatch, phone, alert_id):
    monkeypatch.setattr(media, "INITIAL_PING_ALLOWANCE", 3)
    keys = [await phone.send_ping(build_location(at=get_past_time(seconds=age))) for age in range(60)]
    return [await phone.wait_for_reply(key) for key in keys]


async def test_ping_flood_is_refused_past_the_allowance(ping_flood_replies):
    refusal = ping_flood_replies[-1]

    assert [reply["type"] for reply in ping_flood_replies[:3]] == ["event.ack"] * 3
    assert (refusal["code"], refusal["isRetryable"]) == ("ping_limit_reached", False)


@pytest.mark.usefixtures("ping_flood_replies")
async def test_ping_allowance_grows_with_the_age_of_the_alert(runtime, phone, alert_id, get_detail):
    await update_rows(runtime, Alert, received_at=get_past_time(minutes=1))

    await phone.wait_for_reply(await phone.send_ping(build_location(lat=-26.5)))

    assert (await get_detail(alert_id))["position"]["lat"] == -26.5


@pytest.mark.usefixtures("ping_flood_replies")
async def test_ping_flood_does_not_stop_audio(phone):
    assert (await phone.wait_for_reply(await phone.send_audio(0)))["type"] == "event.ack"


@pytest.fixture
async def excess_phones(open_socket, user):
    phones = []
    for _ in range(MAX_PHONE_SOCKET_COUNT + 1):
        phones.append(await open_socket(PhoneClient, user.token))
        await phones[-1].wait_for_frame("event.ack")
    return phones


async def test_socket_past_the_limit_starts_an_alert(excess_phones):
    assert (await excess_phones[-1].start_alert())["type"] == "event.ack"


async def test_socket_past_the_limit_closes_only_the_oldest(excess_phones):
    oldest, second_oldest, *_ = excess_phones

    assert await oldest.wait_for_close() == 1013
    assert (oldest.frames[-1]["code"], oldest.frames[-1]["isRetryable"]) == ("too_many_sockets", True)
    assert (await second_oldest.start_alert())["type"] == "event.ack"


async def test_tracking_page_past_the_limit_closes_the_oldest(alert_id, open_tracking_page):
    pages = [await open_tracking_page(alert_id) for _ in range(MAX_TRACKING_SOCKET_COUNT + 1)]

    assert await pages[0].wait_for_close() == 1013
