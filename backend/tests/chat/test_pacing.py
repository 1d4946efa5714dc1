import asyncio

import pytest

from nawe.chat import pacing
from nawe.chat.pacing import Pacer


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
