"""Two API processes share PostgreSQL. The phone connects to one and the viewers to the other."""

import asyncio
from contextlib import ExitStack
from uuid import uuid4

import pytest

from nawe.alerts import notifications
from nawe.alerts.notifications import Notification, publish_notification, receive_notifications
from nawe.main import create_app
from nawe_dev.alert_clients import ConsoleClient, PhoneClient, TrackingClient
from tests.support.alerts import read_tracking_token
from tests.support.servers import reserve_unavailable_port, run_server
from tests.support.waiting import wait_until


@pytest.fixture
def settings_overrides(request):
    redis_state = getattr(request, "param", "running")
    with ExitStack() as stack:
        if redis_state == "running":
            yield {}
        else:
            port = stack.enter_context(reserve_unavailable_port(is_frozen=redis_state == "frozen"))
            yield {"redis_url": f"redis://127.0.0.1:{port}/0"}


@pytest.fixture
async def second_server(app, settings, providers):
    second_app = create_app(settings, providers)
    async with second_app.router.lifespan_context(second_app), run_server(second_app) as server:
        yield server


@pytest.mark.parametrize("settings_overrides", ["running", "stopped", "frozen"], indirect=True)
async def test_alert_crosses_processes_whatever_the_state_of_redis(
    runtime, second_server, open_socket, phone, dispatcher
):
    console = await open_socket(ConsoleClient, dispatcher.headers, second_server.url)
    await console.wait_for_frame("queue.snapshot")

    await phone.start_alert()
    await console.wait_for_alert(phone.alert_id)
    await console.watch_alert(phone.alert_id)
    page = await open_socket(
        TrackingClient, await read_tracking_token(runtime, phone.alert_id), second_server.url
    )
    await page.wait_for_update()
    await phone.send_ping()
    await phone.send_audio(0)
    await page.wait_for_update(lambda alert: alert["position"])
    await console.wait_for_frame("alert.audio")
    await phone.send_event("alert.resolve")

    assert await page.wait_for_update(lambda alert: alert["locationSharing"] == "ended")


async def test_same_start_on_two_processes_sends_one_sms(second_server, open_socket, user, phone, read_sms):
    second_connection = await open_socket(PhoneClient, user.token, second_server.url)
    second_connection.alert_id = phone.alert_id

    replies = await asyncio.gather(phone.start_alert(), second_connection.start_alert())

    assert [reply["type"] for reply in replies] == ["event.ack", "event.ack"]
    assert len(await read_sms()) == 1


async def test_listener_subscribes_again_after_losing_redis(monkeypatch, runtime):
    listen, received, notification = (
        notifications._receive_until_failure,
        [],
        Notification(alert_ids={uuid4()}),
    )

    async def fail_once(*arguments):
        monkeypatch.setattr(notifications, "_receive_until_failure", listen)
        raise ConnectionResetError

    async def publish_and_check():
        await publish_notification(runtime, notification)
        return received

    monkeypatch.setattr(notifications, "_receive_until_failure", fail_once)
    listener = asyncio.create_task(receive_notifications(runtime, received.append))
    await wait_until(publish_and_check)
    listener.cancel()

    assert received[0] == notification
