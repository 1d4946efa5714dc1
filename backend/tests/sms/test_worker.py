import asyncio
import os
import sys

import pytest

from nawe.sms.outbox import OutgoingSms, enqueue_sms
from tests.support.environment import create_environment
from tests.support.waiting import wait_until

WORKER_START_TIMEOUT_SECONDS = 90


@pytest.fixture
async def alert_sms_worker(app, settings, bulksms_server):
    environment = os.environ | create_environment(settings) | {"BULKSMS_URL": bulksms_server.url}
    process = await asyncio.create_subprocess_exec(
        sys.executable, "-m", "nawe", "worker", "--queue", "alert-sms", env=environment
    )
    yield process
    if process.returncode is None:
        process.kill()
    await process.wait()


async def enqueue_and_wait(runtime, bulksms_server, message):
    async with runtime.sessions.begin() as db:
        await enqueue_sms(runtime, db, [message])
    await wait_until(lambda: bulksms_server.requests, WORKER_START_TIMEOUT_SECONDS)


@pytest.mark.usefixtures("alert_sms_worker")
async def test_the_sweep_sends_a_message_whose_trigger_nobody_consumes(runtime, bulksms_server):
    await enqueue_and_wait(runtime, bulksms_server, OutgoingSms("+27825550148", "code", is_urgent=False))
    assert [request["json"][0]["body"] for request in bulksms_server.requests] == ["code"]


async def test_the_worker_exits_cleanly_on_sigterm(runtime, bulksms_server, alert_sms_worker):
    await enqueue_and_wait(runtime, bulksms_server, OutgoingSms("+27825550148", "alert"))
    alert_sms_worker.terminate()
    assert await asyncio.wait_for(alert_sms_worker.wait(), 60) == 0


async def test_an_urgent_message_is_published_on_its_own_prefixed_queue(runtime, redis_key_prefix):
    async with runtime.sessions.begin() as db:
        await enqueue_sms(runtime, db, [OutgoingSms("+27825550148", "alert")])
    assert await wait_until(lambda: runtime.redis.llen(f"{redis_key_prefix}alert-sms")) == 1
