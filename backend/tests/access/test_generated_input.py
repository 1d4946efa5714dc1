"""Requests and frames that Schemathesis generates from the OpenAPI document cause no server error.

FUZZ_EXAMPLE_COUNT raises the number of valid and of invalid examples per operation.
"""

import asyncio
import json
import os
from functools import partial

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode

from nawe_dev.alert_clients import build_audio_frame
from tests.access.callers import build_headers
from tests.access.document import load_document
from tests.access.rules import RULES, get_path_ids
from tests.access.sockets import SOCKET_RULES, open_raw_socket

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "8"))
HEARTBEAT = json.dumps({"type": "heartbeat"})


def generate_examples(strategy, example_count):
    """Generation is apart from sending, because requests change state and cannot be replayed to shrink."""
    examples = []

    @settings(max_examples=example_count, phases=[Phase.generate], suppress_health_check=list(HealthCheck))
    @given(strategy)
    def collect_example(example):
        examples.append(example)

    collect_example()
    return examples


def generate_cases(operation, example_count):
    """Return valid cases, then invalid ones."""
    cases = generate_examples(operation.as_strategy(GenerationMode.POSITIVE), example_count)
    if operation.body or len(operation.query) > 0:
        cases += generate_examples(operation.as_strategy(GenerationMode.NEGATIVE), example_count)
    return cases


def load_schema(document):
    config = schemathesis.Config.from_dict({"generation": {"with-security-parameters": False}})
    return schemathesis.openapi.from_dict(document, config=config)


def send_cases(operation, base_url, scenario, token):
    """Return the status of each case. Three in four name a real resource."""
    results = []
    for index, case in enumerate(generate_cases(operation, EXAMPLE_COUNT)):
        headers = build_headers(token)
        if index % 4:
            case.path_parameters = {name: get_path_ids(scenario)[name] for name in case.path_parameters}
            headers["Status-Token"] = scenario.receipt["statusToken"]
        response = case.call(base_url, headers=headers, params={"secret": token})
        results.append((response.status_code, case))
    return results


async def test_generated_requests_cause_no_server_error(live_server, scenario, issuer):
    document = load_document()
    schema = load_schema(document)
    failures, unauthenticated_routes = [], []
    for rule in RULES:
        method, path = rule.route.split()
        if path not in document["paths"]:
            continue
        token = await issuer.issue_token(min(rule.access.allowed))
        results = await asyncio.to_thread(send_cases, schema[path][method], live_server.url, scenario, token)
        failures += [
            (rule.route, case.path_parameters, case.query, case.body)
            for status, case in results
            if status >= 500
        ]
        if rule.allowed_status != 401 and all(status == 401 for status, _ in results):
            unauthenticated_routes.append(rule.route)
    assert failures == []
    assert unauthenticated_routes == []


def generate_messages(frame_schema, alert_id):
    body = {
        "required": True,
        "content": {"application/json": {"schema": {"$ref": f"#/components/schemas/{frame_schema}"}}},
    }
    document = load_document() | {"paths": {"/frame": {"post": {"requestBody": body, "responses": {}}}}}
    messages = []
    for index, case in enumerate(generate_cases(load_schema(document)["/frame"]["POST"], 10 * EXAMPLE_COUNT)):
        frame = case.body
        if isinstance(frame, dict) and "alertId" in frame and index % 4:
            frame = frame | {"alertId": alert_id}
        messages.append(frame if isinstance(frame, bytes) else json.dumps(frame))
    audio_frames = st.builds(partial(build_audio_frame, alert_id), st.integers(0, 25), st.binary())
    return messages + generate_examples(st.text() | st.binary() | audio_frames, 5 * EXAMPLE_COUNT)


@pytest.mark.parametrize("path", SOCKET_RULES)
async def test_generated_frames_leave_the_socket_working(live_server, scenario, issuer, production_log, path):
    rule = SOCKET_RULES[path]
    messages = await asyncio.to_thread(generate_messages, rule.frame_schema, scenario.ids["alert_id"])
    token = await issuer.issue_token(min(set.intersection(*rule.allowed_by_event.values())))
    async with open_raw_socket(live_server, path, token) as socket:
        for message in messages:
            await socket.send_message(message)
            await socket.send_message(HEARTBEAT)
            assert await socket.receive_reply("heartbeat") is not None, message
    assert [record.getMessage() for record in production_log.records if record.levelname == "ERROR"] == []
