from datetime import timedelta

import pytest
from sqlalchemy import select

from nawe.staff.audit import purge_expired_entries
from nawe.staff.models import AuditEntry
from nawe.worker import TASKS
from tests.support.database import move_to_past


@pytest.mark.usefixtures("dispatcher")
@pytest.mark.parametrize(
    ("settings_overrides", "age_days", "expected_actions"),
    [({}, 1094, ["session.start"]), ({}, 1096, []), ({"audit_log_retention_days": 30}, 31, [])],
)
async def test_the_purge_deletes_only_expired_entries(runtime, age_days, expected_actions):
    await move_to_past(runtime.engine, AuditEntry.at, timedelta(days=age_days))

    await purge_expired_entries(runtime)

    async with runtime.sessions() as db:
        assert list(await db.scalars(select(AuditEntry.action))) == expected_actions


def test_the_worker_schedules_the_purge():
    assert purge_expired_entries in [task.run for task in TASKS if task.schedule]
