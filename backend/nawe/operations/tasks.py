"""The periodic work of monitoring and recovery."""

from datetime import timedelta

from nawe.operations.heartbeat import record_worker_heartbeat
from nawe.operations.revocations import save_revocations
from nawe.tasks import TaskDefinition

TASKS = [
    TaskDefinition(
        "operations.record_worker_heartbeat", record_worker_heartbeat, schedule=timedelta(seconds=15)
    ),
    TaskDefinition("operations.save_revocations", save_revocations, schedule=timedelta(minutes=1)),
]
