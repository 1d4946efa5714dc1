import asyncio
import signal
from uuid import uuid4

import pytest

from nawe_dev.alert_clients import PhoneClient
from nawe_dev.sms_stand_in import FaultMode
from tests.faults.link import Link


async def assert_alerts_work(traffic, invariants):
    """A new alert reaches the consoles and its contacts, and the running ones continue."""
    phones = traffic.start_alerts()
    await traffic.wait_for_progress(traffic.phones)
    await traffic.wait_for_consoles()
    await invariants.wait_for_submission(phones)


def count_console_reconnections(traffic):
    return sum(console.failure_count for console in traffic.consoles)


@pytest.mark.parametrize("signal_number", [signal.SIGKILL, signal.SIGTERM], ids=["killed", "stopped"])
async def test_clients_continue_on_the_other_api_process(cluster, traffic, invariants, signal_number):
    await asyncio.to_thread(cluster.apis[0].kill, signal_number)

    await assert_alerts_work(traffic, invariants)
    await invariants.assert_nothing_lost()
    assert traffic.consoles[0].failure_count > 0


async def test_redis_stops(cluster, traffic, invariants):
    cluster.redis.kill()

    await assert_alerts_work(traffic, invariants)
    await asyncio.to_thread(cluster.start_services)
    await invariants.assert_nothing_lost()
    assert count_console_reconnections(traffic) == 0


async def test_redis_freezes(cluster, traffic, invariants):
    cluster.redis.freeze()

    await assert_alerts_work(traffic, invariants)
    await invariants.assert_nothing_lost()
    assert count_console_reconnections(traffic) == 0


async def test_postgresql_crashes_and_restarts(cluster, traffic, invariants):
    await asyncio.to_thread(cluster.postgresql.kill)
    traffic.start_alerts()
    await traffic.wait_for_failures([*traffic.phones, *traffic.uploaders, *traffic.consoles])

    await asyncio.to_thread(cluster.start_services)

    await invariants.assert_nothing_lost()


async def test_first_alert_after_a_postgresql_restart_is_not_refused(cluster, user):
    async with PhoneClient(cluster.api_urls[0], user.token) as phone:
        await phone.start_alert()
        await phone.wait_for_reply(await phone.send_event("alert.resolve"))
    await asyncio.to_thread(cluster.postgresql.kill)
    await asyncio.to_thread(cluster.start_services)

    async with PhoneClient(cluster.api_urls[0], user.token) as phone:
        assert (await phone.start_alert())["type"] == "event.ack"


async def test_phone_gets_only_retryable_errors_while_postgresql_is_down(cluster, user, http_client):
    """frontend/tests/alerts/engine-database-outage.test.ts checks that these answers start the SMS."""
    url = cluster.api_urls[0]
    async with PhoneClient(url, user.token) as connected_phone:
        await connected_phone.wait_for_frame("event.ack")
        await asyncio.to_thread(cluster.postgresql.kill)
        reply = await connected_phone.start_alert()
    async with PhoneClient(url, user.token) as new_phone:
        close_code = await new_phone.wait_for_close()
    response = await http_client.post(f"{url}/alerts", json={"alertId": str(uuid4())}, headers=user.headers)

    expected_error = {"type": "error", "code": "service_unavailable", "isRetryable": True}
    [refusal] = new_phone.frames
    assert reply.items() >= (expected_error | {"event": "alert.start"}).items()
    assert refusal.items() >= (expected_error | {"event": None}).items()
    assert close_code == 1013
    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


@pytest.mark.parametrize(
    "fault_mode", [FaultMode.TIMEOUT, FaultMode.SERVER_ERROR, FaultMode.ACCEPT_WITHOUT_RESPONSE]
)
async def test_sms_provider_fails(traffic, invariants, sms_provider, fault_mode):
    await sms_provider.set_fault_mode(fault_mode)
    phones = traffic.start_alerts()
    await traffic.wait_for_consoles()
    await traffic.wait_until(sms_provider.count_failed_requests)

    await sms_provider.set_fault_mode(FaultMode.NONE)

    await invariants.assert_nothing_lost()
    assert await invariants.has_retried_sms(phones)


async def test_worker_is_killed_while_it_sends(cluster, traffic, invariants, sms_provider):
    await sms_provider.set_fault_mode(FaultMode.ACCEPT_WITHOUT_RESPONSE)
    phones = traffic.start_alerts()
    await traffic.wait_until(lambda: sms_provider.list_messages(phones))

    cluster.worker.kill()
    await sms_provider.set_fault_mode(FaultMode.NONE)

    await invariants.assert_nothing_lost()
    assert await invariants.has_retried_sms(phones)


@pytest.mark.parametrize("break_link", [Link.disconnect, Link.stall, Link.stall_replies])
async def test_phone_link_fails(traffic, invariants, break_link):
    for link in traffic.links:
        break_link(link)
    traffic.start_alerts()
    await traffic.wait_for_failures([*traffic.phones, *traffic.uploaders])

    for link in traffic.links:
        link.restore()

    await invariants.assert_nothing_lost()
    assert count_console_reconnections(traffic) == 0


async def test_media_disk_fills(cluster, traffic, invariants):
    with cluster.media_disk.exhaust_space(cluster.apis):
        await traffic.wait_for_failures(traffic.uploaders)
        await assert_alerts_work(traffic, invariants)

    await invariants.assert_nothing_lost()
    assert all("storage_full" in uploader.refusals for uploader in traffic.uploaders)
