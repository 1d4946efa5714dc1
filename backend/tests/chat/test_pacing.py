import asyncio

import pytest

from nawe.chat import pacing
from nawe.chat.pacing import Pacer
from nawe.errors import ApiError


@pytest.fixture
async def paused_pacer(monkeypatch):
    monkeypatch.setattr(pacing, "MIN_PAUSE_SECONDS", 3600)
    pacer = Pacer()
    await run_request(pacer)
    return pacer


async def run_request(pacer):
    with pacer.count_request():
        async with pacer.pace_work():
            return "done"


async def test_lone_request_skips_the_pause(paused_pacer):
    assert await asyncio.wait_for(run_request(paused_pacer), 20) == "done"


async def test_overlapping_request_waits_for_the_pause(paused_pacer):
    with paused_pacer.count_request(), pytest.raises(TimeoutError):
        await asyncio.wait_for(run_request(paused_pacer), 0.05)


async def test_request_over_the_queue_limit_is_refused_at_once(paused_pacer, monkeypatch):
    monkeypatch.setattr(pacing, "MAX_REQUEST_COUNT", 1)

    with paused_pacer.count_request(), pytest.raises(ApiError, match="request_count=1"):
        await run_request(paused_pacer)
