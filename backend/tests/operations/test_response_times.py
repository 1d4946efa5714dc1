from datetime import datetime, time, timedelta

import pytest
from sqlalchemy import update

from nawe.alerts.models import Alert
from nawe.clock import SAST, get_current_date
from tests.support.alerts import get_past_time, post_alert

COUNT_FIELDS = ("onTimeCount", "lateCount", "noArrivalCount", "excludedCount")


@pytest.fixture
def add_alert(client, runtime, user):
    """Each other keyword is a time column, in seconds after `received_at`."""

    async def create_alert(received_at=None, response="none", **offsets_seconds):
        received_at = received_at or get_past_time(hours=1)
        times = {name: received_at + timedelta(seconds=offset) for name, offset in offsets_seconds.items()}
        alert_id = await post_alert(client, user)
        async with runtime.sessions.begin() as db:
            await db.execute(
                update(Alert)
                .filter_by(id=alert_id)
                .values(received_at=received_at, response=response, **times)
            )

    return create_alert


@pytest.fixture
def get_report(client, admin):
    async def request_report(**query):
        return (await client.get("/staff/response-times", params=query, headers=admin.headers)).json()

    return request_report


@pytest.mark.parametrize(
    ("columns", "expected_field"),
    [
        ({"arrived_at": 480}, "onTimeCount"),
        ({"arrived_at": 481}, "lateCount"),
        ({}, "noArrivalCount"),
        ({"resolved_at": 481}, "noArrivalCount"),
        ({"resolved_at": 60, "response": "no_responder"}, "noArrivalCount"),
        ({"resolved_at": 5, "cleared_at": 60}, "excludedCount"),
    ],
)
async def test_an_alert_is_in_exactly_one_count(add_alert, get_report, columns, expected_field):
    await add_alert(**columns)
    total = (await get_report())["total"]
    assert [field for field in COUNT_FIELDS if total[field]] == [expected_field]


async def test_reports_the_median_and_the_90th_percentile(add_alert, get_report):
    for seconds in (10, 20, 120):
        await add_alert(ack_at=seconds)
    total = (await get_report())["total"]
    assert (total["medianAcknowledgementSeconds"], total["p90AcknowledgementSeconds"]) == pytest.approx(
        (20, 100)
    )


async def test_days_start_at_midnight_in_south_africa(add_alert, get_report):
    day = get_current_date() - timedelta(days=2)
    midnight = datetime.combine(day, time.min, SAST)
    await add_alert(midnight)
    await add_alert(midnight - timedelta(seconds=1))
    assert [row["day"] for row in (await get_report())["days"]] == [str(day), str(day - timedelta(days=1))]


async def test_leaves_out_alerts_before_the_period(add_alert, get_report):
    await add_alert(get_past_time(days=8))
    assert [(await get_report(dayCount=count))["total"]["alertCount"] for count in (7, 30)] == [0, 1]
