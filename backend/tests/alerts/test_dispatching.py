import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import text

from nawe.alerts.escalation import escalate_unattended_alerts
from nawe.alerts.models import Alert, DispatcherPresence
from nawe_dev.alert_clients import ConsoleClient
from tests.support.alerts import get_past_time, post_alert, update_rows
from tests.support.waiting import wait_until


async def test_one_of_two_simultaneous_acknowledgements_wins(
    alert_id, dispatcher, second_dispatcher, post_action, get_detail
):
    staff = [dispatcher, second_dispatcher]
    responses = await asyncio.gather(*(post_action(alert_id, "acknowledge", member) for member in staff))

    statuses = [response.status_code for response in responses]
    assert sorted(statuses) == [200, 409]
    assert (await get_detail(alert_id))["dispatcher"]["name"] == staff[
        statuses.index(200)
    ].member.display_name


async def test_second_dispatcher_can_act_only_after_taking_over(alert_id, second_dispatcher, post_action):
    await post_action(alert_id, "acknowledge")

    refused = await post_action(alert_id, "resolve", second_dispatcher, outcome="safe")
    await post_action(alert_id, "take-over", second_dispatcher)
    accepted = await post_action(alert_id, "resolve", second_dispatcher, outcome="safe")

    assert (refused.json()["code"], accepted.json()["state"]) == ("alert_owned_by_other", "resolved")


async def test_phone_sees_the_arrival_target_only_once_a_responder_is_sent(phone, alert_id, post_action):
    await post_action(alert_id, "acknowledge")
    acknowledged = await phone.wait_for_frame("alert.acknowledged")
    await post_action(alert_id, "response", response="responder_sent", etaMinutes=6)
    sent = await phone.wait_for_frame(
        "alert.acknowledged", lambda frame: frame["alert"]["response"] == "responder_sent"
    )

    assert acknowledged["alert"]["arrivalTargetAt"] is None
    assert sent["alert"]["arrivalTargetAt"] > sent["alert"]["responderEtaAt"]


async def test_watched_alert_streams_its_timeline(alert_id, console, post_action):
    await console.watch_alert(alert_id)
    await post_action(alert_id, "acknowledge")
    await post_action(alert_id, "notes", text="<b>Blue gate</b>")

    frame = await console.wait_for_frame("alert.detail", lambda frame: frame["alert"]["timeline"][-1]["text"])
    timeline = frame["alert"]["timeline"]
    assert [entry["kind"] for entry in timeline] == ["started", "contacts_queued", "acknowledged", "note"]
    assert (timeline[-1]["staffName"], timeline[-1]["text"]) == ("First Dispatcher", "<b>Blue gate</b>")


async def test_watching_an_unknown_alert_leaves_the_console_connected(console, phone):
    await console.watch_alert(str(uuid4()))
    error = await console.wait_for_frame("error")
    await phone.start_alert()

    assert error["code"] == "alert_not_found"
    assert await console.wait_for_alert(phone.alert_id)


async def test_views_over_socket_and_http_are_audited(runtime, alert_id, console, get_detail):
    await get_detail(alert_id)
    await console.watch_alert(alert_id)
    await console.wait_for_frame("alert.detail")

    async with runtime.sessions() as db:
        subject_ids = await db.scalars(
            text("SELECT subject_id FROM audit_entries WHERE action = 'alert.view'")
        )
        assert [str(subject_id) for subject_id in subject_ids] == [alert_id, alert_id]


async def test_history_pages_through_closed_alerts_newest_first(client, user, dispatcher, post_action):
    alert_ids = [await post_alert(client, user) for _ in range(4)]
    for alert_id in alert_ids[:3]:
        await post_action(alert_id, "resolve", outcome="safe")

    first = (await client.get("/staff/alerts/history?limit=2", headers=dispatcher.headers)).json()
    second = (
        await client.get(f"/staff/alerts/history?before={first['nextBefore']}", headers=dispatcher.headers)
    ).json()

    assert [alert["id"] for alert in first["alerts"] + second["alerts"]] == alert_ids[2::-1]
    assert second["nextBefore"] is None


async def test_dispatcher_with_an_open_console_is_online(client, console, dispatcher, second_dispatcher):
    response = await client.get("/staff/alerts/dispatchers", headers=second_dispatcher.headers)

    assert [member["name"] for member in response.json()] == [dispatcher.member.display_name]


@pytest.mark.parametrize("role", ["reviewer", "admin"])
async def test_other_staff_roles_cannot_open_the_console_socket(open_socket, reviewer, admin, role):
    console = await open_socket(ConsoleClient, {"reviewer": reviewer, "admin": admin}[role].headers)

    assert await console.wait_for_close() == 4401
    assert [frame["type"] for frame in console.frames] == ["error"]


async def test_api_process_escalates_an_unacknowledged_alert_without_the_worker(
    runtime, settings, phone, alert_id, read_sms
):
    await update_rows(runtime, Alert, escalation_due_at=get_past_time(seconds=1))

    await phone.wait_for_frame("alert.active", lambda frame: frame["alert"]["isUnanswered"])

    [body] = await read_sms(settings.supervisor_phones[0])
    assert "unattended alerts: 1" in body


async def test_many_overdue_alerts_send_a_supervisor_one_sms(runtime, settings, client, user, read_sms):
    for _ in range(3):
        await post_alert(client, user)
    await update_rows(runtime, Alert, escalation_due_at=get_past_time(seconds=1))

    await asyncio.gather(escalate_unattended_alerts(runtime), escalate_unattended_alerts(runtime))

    await wait_until(lambda: read_sms(settings.supervisor_phones[0]))
    assert len(await read_sms(settings.supervisor_phones[0])) == 1


async def test_alarm_returns_when_no_responder_is_sent(runtime, alert_id, console, post_action):
    await post_action(alert_id, "acknowledge")
    await update_rows(runtime, Alert, escalation_due_at=get_past_time(seconds=1))

    summary = await console.wait_for_alert(alert_id, lambda alert: alert["alarm"])
    assert (summary["alarm"], summary["isAlarming"]) == ("no_responder_sent", True)


async def test_alarm_returns_when_the_dispatcher_disconnects(
    runtime, alert_id, console, second_dispatcher, post_action
):
    await post_action(alert_id, "acknowledge", second_dispatcher)
    await update_rows(runtime, DispatcherPresence, last_seen_at=get_past_time(minutes=1))

    summary = await console.wait_for_alert(alert_id, lambda alert: alert["alarm"])
    assert summary["alarm"] == "dispatcher_disconnected"
