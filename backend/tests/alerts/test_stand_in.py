import time

import pytest

from nawe.alerts.schemas.phone import PhoneServerFrame
from nawe_dev.alert_clients import PhoneClient
from nawe_dev.alert_socket_stand_in import start_stand_in


@pytest.fixture
async def phone():
    async with await start_stand_in(port=0) as server:
        _, port = server.sockets[0].getsockname()
        async with PhoneClient(f"http://127.0.0.1:{port}", "any-token") as phone:
            yield phone


async def test_stand_in_replies_alert_active_after_500_ms(phone):
    start_time = time.monotonic()
    await phone.send_start()

    await phone.wait_for_frame("alert.active")

    assert time.monotonic() - start_time >= 0.49


async def test_stand_in_answers_every_event_with_frames_of_the_real_schema(phone):
    await phone.start_alert()
    await phone.send_ping()
    await phone.send_audio(0)
    await phone.wait_for_reply(await phone.send_event("alert.cancel", elapsedMs=1))

    assert phone.unacknowledged == {}
    assert all(PhoneServerFrame.model_validate(frame) for frame in phone.frames)
