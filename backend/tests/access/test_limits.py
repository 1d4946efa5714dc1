"""Every body and frame has a size limit."""

import pytest

from nawe.alerts.sockets import MAX_TEXT_FRAME_LENGTH
from nawe.body_limits import DEFAULT_MAX_BODY_SIZE_BYTES
from nawe.main import MAX_SOCKET_FRAME_SIZE_BYTES
from tests.access.document import load_document
from tests.access.rules import RULES, build_request
from tests.access.sockets import SOCKET_RULES, open_raw_socket

KIBIBYTE = 1024
LARGER_LIMITS_BYTES = {
    "POST /sms/delivery-reports": 256 * KIBIBYTE,
    "PUT /reports/attachments/{position}": 256 * KIBIBYTE,
    "PUT /vault/records": 4096 * KIBIBYTE,
    "PUT /evidence/{evidence_id}": (4096 + 64) * KIBIBYTE,
}


def takes_body(rule):
    method, path = rule.route.split()
    return "requestBody" in load_document()["paths"].get(path, {}).get(method.lower(), {})


async def test_every_route_refuses_a_body_one_byte_over_its_limit(client, scenario, issuer):
    statuses = {}
    for rule in filter(takes_body, RULES):
        request = build_request(client, rule, scenario, await issuer.issue_token(min(rule.access.allowed)))
        limit_bytes = LARGER_LIMITS_BYTES.get(rule.route, DEFAULT_MAX_BODY_SIZE_BYTES)
        request.headers["Content-Length"] = str(limit_bytes + 1)
        statuses[rule.route] = (await client.send(request)).status_code
    assert statuses == dict.fromkeys(statuses, 413)


@pytest.fixture(params=SOCKET_RULES)
async def socket(request, live_server, issuer):
    token = await issuer.issue_token(min(SOCKET_RULES[request.param].allowed_by_event["heartbeat"]))
    async with open_raw_socket(live_server, request.param, token) as socket:
        yield socket


async def test_a_long_text_frame_is_refused(socket):
    await socket.send_message('{"type": "heartbeat"}'.ljust(MAX_TEXT_FRAME_LENGTH + 1))
    assert await socket.receive_reply("error", "heartbeat") == "error"


async def test_an_oversized_frame_closes_the_socket(socket):
    await socket.send_message(bytes(MAX_SOCKET_FRAME_SIZE_BYTES + 1))
    assert await socket.receive_reply("error") is None
