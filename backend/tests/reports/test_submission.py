import asyncio
from datetime import datetime

import pytest
import time_machine

from tests.support.database import dump_database
from tests.support.reports import build_submission, get_progress, read_report, submit_report
from tests.support.responses import get_error

pytestmark = pytest.mark.usefixtures("next_day_review")


async def test_spec_check_10_report_validation_rejects_a_10_character_description(client):
    response = await client.post("/reports", json=build_submission(description="0123456789"))
    assert get_error(response) == (422, "invalid_request")
    assert "description: String should have at least 20 characters" in response.json()["message"]


@pytest.mark.parametrize(
    "overrides",
    [
        {"description": "x" * 19 + " \n "},
        {"description": "\N{ANGRY FACE}" * 10},
        {"description": "x" * 5001},
        {"institution": "  "},
        {"officialType": "teacher"},
        {"incidentAt": "2026-03-02T10:00:00"},
        {"incidentAt": "0001-01-01T00:00:00+02:00"},
        {"attachmentCount": 6},
    ],
)
async def test_refuses_an_invalid_field(client, overrides):
    response = await client.post("/reports", json=build_submission(**overrides))
    assert get_error(response) == (422, "invalid_request")


async def test_accepts_a_20_character_description(client):
    receipt = await submit_report(client, description="x" * 20)
    assert await get_progress(client, receipt) == {"status": "submitted", "attachments": []}


@pytest.mark.parametrize(
    ("now", "incident_at"),
    [
        ("2026-03-02T23:59:00+02:00", "2026-03-03T00:00:00+02:00"),
        ("2026-03-02T23:59:00+02:00", "2026-03-02T14:00:00-08:00"),
        ("2026-03-02T10:00:00+02:00", "2026-03-02T11:00:00+02:00"),
        ("2026-03-02T10:00:00+02:00", "9999-12-31T23:59:59Z"),
    ],
)
async def test_refuses_an_incident_in_the_future(client, now, incident_at):
    with time_machine.travel(datetime.fromisoformat(now)):
        response = await client.post("/reports", json=build_submission(incidentAt=incident_at))
    assert get_error(response) == (422, "incident_in_future")


@pytest.mark.parametrize("incident_at", ["2026-03-03T00:00:00+02:00", "2026-03-02T14:10:00-08:00"])
async def test_dates_are_south_african_just_after_midnight(client, reviewer, incident_at):
    with time_machine.travel(datetime.fromisoformat("2026-03-03T00:30:00+02:00")):
        receipt = await submit_report(client, incidentAt=incident_at)
    report = await read_report(client, reviewer, receipt)
    assert (report["incidentOn"], report["submittedOn"]) == ("2026-03-03", "2026-03-03")


async def test_concurrent_retries_create_one_report(client, runtime):
    body = build_submission()
    responses = await asyncio.gather(*(client.post("/reports", json=body) for _ in range(4)))
    assert len({response.raise_for_status().text for response in responses}) == 1
    assert len((await dump_database(runtime.engine))["reports"]) == 1


async def test_refuses_a_repeated_id_with_other_content(client):
    body = build_submission()
    await client.post("/reports", json=body)
    response = await client.post("/reports", json=body | {"place": "Durban"})
    assert get_error(response) == (409, "report_conflict")


async def test_a_named_report_is_not_confirmed_as_anonymous(client, user):
    body = build_submission(anonymous=False)
    await client.post("/reports", json=body, headers=user.headers)
    response = await client.post("/reports", json=body | {"anonymous": True})
    assert get_error(response) == (409, "report_conflict")


async def test_a_named_report_needs_a_session(client):
    response = await client.post("/reports", json=build_submission(anonymous=False))
    assert get_error(response) == (401, "unauthenticated")


async def test_an_anonymous_report_ignores_a_session_token(client, user, reviewer):
    response = await client.post("/reports", json=build_submission(), headers=user.headers)
    assert (await read_report(client, reviewer, response.json()))["reporter"] is None


async def test_the_daily_limit_refuses_a_new_report_but_not_a_retry(client, user):
    body = build_submission(anonymous=False)
    await client.post("/reports", json=body, headers=user.headers)
    for _ in range(19):
        await submit_report(client, user)
    new_response = await client.post("/reports", json=build_submission(anonymous=False), headers=user.headers)
    retry_response = await client.post("/reports", json=body, headers=user.headers)
    assert (new_response.status_code, retry_response.status_code) == (429, 200)


async def test_an_unknown_token_has_no_status(client):
    response = await client.post("/reports/status", json={"statusToken": "0" * 64})
    assert get_error(response) == (404, "report_not_found")
