"""Every HTTP route against every caller."""

import pytest
from fastapi.routing import iter_route_contexts

from nawe.api import create_api
from tests.access.callers import Caller
from tests.access.leaks import list_changed_stores, list_leaks, read_stored_state
from tests.access.rules import RULES, build_request


def has_status(response, expected_status):
    return response.is_success if expected_status is None else response.status_code == expected_status


def test_every_route_has_a_rule():
    routes = [
        f"{method} {route.path_format}"
        for route in iter_route_contexts(create_api().routes)
        for method in route.methods or ()
    ]
    assert sorted(routes) == sorted(rule.route for rule in RULES)


@pytest.mark.parametrize("caller", Caller)
async def test_a_caller_succeeds_where_allowed(client, scenario, issuer, caller):
    failures = {}
    for rule in RULES:
        if caller in rule.access.allowed:
            response = await client.send(
                build_request(client, rule, scenario, await issuer.issue_token(caller))
            )
            if not has_status(response, rule.allowed_status):
                failures[rule.route] = (response.status_code, response.text)
    assert failures == {}


@pytest.mark.parametrize("caller", Caller)
async def test_a_caller_reads_and_changes_nothing_elsewhere(client, runtime, scenario, issuer, caller):
    state = await read_stored_state(runtime)
    failures = {}
    for rule in RULES:
        if caller in rule.access.allowed:
            continue
        request = build_request(client, rule, scenario, await issuer.issue_token(caller))
        sent_text = f"{request.url} {request.read()}"
        response = await client.send(request)
        if caller in rule.access.isolated:
            is_expected = has_status(response, rule.access.isolated[caller])
        else:
            is_expected = response.status_code in (401, 403)
        if not is_expected or list_leaks(scenario, response.text, sent_text):
            failures[rule.route] = (response.status_code, response.text)
    assert failures == {}
    assert await list_changed_stores(runtime, scenario, state) == []


async def test_staff_routes_refuse_other_sites(client, scenario, issuer):
    statuses = {}
    for rule in RULES:
        if " /staff/" in rule.route:
            staff_caller = min(rule.access.allowed & {Caller.DISPATCHER, Caller.REVIEWER, Caller.ADMIN})
            request = build_request(client, rule, scenario, await issuer.issue_token(staff_caller))
            request.headers["Origin"] = "https://other.test"
            statuses[rule.route] = (await client.send(request)).status_code
    assert statuses == dict.fromkeys(statuses, 403)


async def test_only_console_assets_may_be_cached(client, scenario, issuer):
    cacheable_routes = []
    for rule in RULES:
        token = await issuer.issue_token(min(rule.access.allowed))
        response = await client.send(build_request(client, rule, scenario, token))
        assert response.headers["X-Content-Type-Options"] == "nosniff"
        if response.headers["Cache-Control"] != "no-store":
            cacheable_routes.append(rule.route)
    assert cacheable_routes == ["GET /console/assets/{file_name}"]
