import asyncio
from uuid import uuid4

import pytest

from nawe.accounts.models import SessionState
from nawe.check_ins.models import CheckInTimer
from nawe.check_ins.service import expire_check_ins, purge_finished_check_ins
from nawe_dev.alert_clients import build_location
from tests.support.alerts import get_past_time, post_alert, set_session_state, update_rows
from tests.support.waiting import wait_until

TIMER = {
    "durationSeconds": 1800,
    "note": "Walking home",
    "location": build_location(lat=-26.5),
    "locationAgeMs": 5000,
}


@pytest.fixture
async def timer_id(client, user):
    response = await client.put(f"/check-ins/{uuid4()}", json=TIMER, headers=user.headers)
    return response.json()["id"]


@pytest.fixture
def pass_deadline(runtime):
    return lambda: update_rows(runtime, CheckInTimer, deadline_at=get_past_time(seconds=1))


async def test_api_process_raises_the_alert_with_her_note_and_position(
    timer_id, pass_deadline, console, get_detail, read_sms
):
    await pass_deadline()

    await console.wait_for_alert(timer_id)
    detail = await get_detail(timer_id)
    assert (detail["source"], detail["checkInNote"], detail["position"]["lat"]) == (
        "check_in",
        "Walking home",
        -26.5,
    )
    assert len(await read_sms()) == 1


async def test_concurrent_sweeps_raise_one_alert(runtime, timer_id, pass_deadline, get_queue, read_sms):
    await pass_deadline()

    await asyncio.gather(*(expire_check_ins(runtime) for _ in range(3)))

    await wait_until(get_queue)
    assert len(await read_sms()) == 1


async def test_timer_does_not_expire_early(runtime, timer_id, get_queue):
    await expire_check_ins(runtime)

    assert await get_queue() == []


async def test_extension_moves_the_deadline_and_keeps_the_note(client, user, timer_id):
    before = (await client.get("/check-ins/current", headers=user.headers)).json()

    after = (
        await client.put(f"/check-ins/{timer_id}", json={"durationSeconds": 7200}, headers=user.headers)
    ).json()

    assert after["deadlineAt"] > before["deadlineAt"]
    assert after["note"] == "Walking home"


async def test_alert_uses_the_newest_location(client, user, timer_id, pass_deadline, console):
    for lat, age_ms in [(-26.7, 0), (-26.9, 600_000)]:
        body = {"location": build_location(lat), "locationAgeMs": age_ms}
        await client.put(f"/check-ins/{timer_id}/location", json=body, headers=user.headers)

    await pass_deadline()

    assert (await console.wait_for_alert(timer_id))["position"]["lat"] == -26.7


async def test_ended_timer_raises_nothing(runtime, client, user, timer_id, pass_deadline, get_queue):
    await client.post(f"/check-ins/{timer_id}/end", json={}, headers=user.headers)
    await pass_deadline()

    await expire_check_ins(runtime)

    assert await get_queue() == []
    assert (await client.get("/check-ins/current", headers=user.headers)).json() is None


async def test_duress_pin_ends_the_timer_and_raises_a_duress_alert(client, user, timer_id, get_queue):
    response = await client.post(f"/check-ins/{timer_id}/end", json={"isDuress": True}, headers=user.headers)

    assert (response.json()["state"], response.json()["alertId"]) == ("ended", timer_id)
    assert [alert["isDuress"] for alert in await get_queue()] == [True]


async def test_phone_start_after_a_lost_duress_response_raises_no_second_alert(
    client, user, timer_id, get_queue, read_sms
):
    await client.post(f"/check-ins/{timer_id}/end", json={"isDuress": True}, headers=user.headers)

    await post_alert(client, user, alertId=timer_id, isDuress=True)

    assert (len(await get_queue()), len(await read_sms())) == (1, 1)


async def test_timer_ends_once_the_phone_has_raised_its_alert(client, user, timer_id):
    await post_alert(client, user, alertId=timer_id, isDuress=True)

    assert (await client.get("/check-ins/current", headers=user.headers)).json() is None


async def test_alert_that_the_phone_raised_gets_the_note_of_the_timer(client, user, timer_id, get_detail):
    await post_alert(client, user, alertId=timer_id, isDuress=True)

    body = {"location": build_location()}
    await client.put(f"/check-ins/{timer_id}/location", json=body, headers=user.headers)

    assert (await get_detail(timer_id))["checkInNote"] == "Walking home"


async def test_timer_survives_sign_out(runtime, user, timer_id, pass_deadline, console):
    await set_session_state(runtime, user, SessionState.REVOKED)

    await pass_deadline()

    assert (await console.wait_for_alert(timer_id))["state"] == "active"


async def test_phone_joins_the_alert_but_cannot_cancel_it_without_the_pin(
    client, user, phone, timer_id, pass_deadline, console
):
    await pass_deadline()
    await console.wait_for_alert(timer_id)
    phone.alert_id = (await client.get("/check-ins/current", headers=user.headers)).json()["alertId"]

    start_reply = await phone.start_alert()
    cancel_reply = await phone.wait_for_reply(await phone.send_event("alert.cancel", elapsedMs=0))

    assert (start_reply["type"], cancel_reply["code"]) == ("event.ack", "cancel_window_closed")


async def test_second_timer_is_refused(client, user, timer_id):
    response = await client.put(f"/check-ins/{uuid4()}", json=TIMER, headers=user.headers)

    assert response.json()["code"] == "check_in_already_running"


async def test_another_user_cannot_read_extend_or_end_a_timer(client, other_user, timer_id):
    current = await client.get("/check-ins/current", headers=other_user.headers)
    extension = await client.put(f"/check-ins/{timer_id}", json=TIMER, headers=other_user.headers)
    ending = await client.post(f"/check-ins/{timer_id}/end", json={}, headers=other_user.headers)

    assert (current.json(), extension.status_code, ending.status_code) == (None, 409, 404)


async def test_finished_timer_is_purged_after_30_days(runtime, client, user, timer_id):
    await client.post(f"/check-ins/{timer_id}/end", json={}, headers=user.headers)
    await update_rows(runtime, CheckInTimer, deadline_at=get_past_time(days=31))

    await purge_finished_check_ins(runtime)

    assert (await client.post(f"/check-ins/{timer_id}/end", json={}, headers=user.headers)).status_code == 404
