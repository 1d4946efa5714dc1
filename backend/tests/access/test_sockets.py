"""Every socket event against every caller."""

import pytest
from fastapi.routing import iter_route_contexts

from nawe.api import create_api
from tests.access.callers import Caller
from tests.access.document import load_document
from tests.access.leaks import list_changed_stores, list_leaks, read_stored_state
from tests.access.sockets import SOCKET_RULES, build_event, open_raw_socket

BINARY_EVENTS = {"audio.chunk"}
UNAUTHORIZED_CALLERS = [
    caller for caller in Caller if caller not in (Caller.OWNER, Caller.DISPATCHER, Caller.TRACKING_TOKEN)
]


async def send_every_event(live_server, path, token, alert_id):
    """Return the accepted events and all that the server sent."""
    async with open_raw_socket(live_server, path, token) as socket:
        accepted_events = []
        for event in SOCKET_RULES[path].allowed_by_event:
            if event == "auth":
                is_accepted = socket.is_authenticated
            else:
                message, reply_type = build_event(event, alert_id)
                await socket.send_message(message)
                is_accepted = await socket.receive_reply(reply_type, "error") == reply_type
            if is_accepted:
                accepted_events.append(event)
        return accepted_events, socket.received_text


def test_every_socket_has_a_rule():
    paths = [route.path for route in iter_route_contexts(create_api().routes) if not route.methods]
    assert sorted(paths) == sorted(SOCKET_RULES)


@pytest.mark.parametrize("rule", SOCKET_RULES.values(), ids=SOCKET_RULES)
def test_every_event_has_a_rule(rule):
    events = load_document()["components"]["schemas"][rule.frame_schema]["discriminator"]["mapping"]
    assert set(events) == set(rule.allowed_by_event) - BINARY_EVENTS


async def test_each_caller_may_send_exactly_its_events(live_server, scenario, issuer):
    accepted, expected = {}, {}
    # The owner is last, because her events end the alert.
    for caller in sorted(Caller, key=lambda caller: caller is Caller.OWNER):
        token = await issuer.issue_token(caller)
        for path, rule in SOCKET_RULES.items():
            accepted[caller, path], _ = await send_every_event(
                live_server, path, token, scenario.ids["alert_id"]
            )
            expected[caller, path] = [
                event for event, callers in rule.allowed_by_event.items() if caller in callers
            ]
    assert accepted == expected


async def test_unauthorized_callers_read_and_change_nothing(live_server, runtime, scenario, issuer):
    alert_id = scenario.ids["alert_id"]
    state = await read_stored_state(runtime)
    for caller in UNAUTHORIZED_CALLERS:
        token = await issuer.issue_token(caller)
        for path in SOCKET_RULES:
            _, received_text = await send_every_event(live_server, path, token, alert_id)
            assert list_leaks(scenario, received_text, alert_id) == [], (caller, path)
    assert await list_changed_stores(runtime, scenario, state) == []
