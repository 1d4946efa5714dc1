"""How a domain declares a Celery task."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import timedelta

from celery.schedules import crontab

from nawe.runtime import Runtime
from nawe.task_queue import TaskQueue


@dataclass(frozen=True)
class TaskDefinition:
    name: str
    run: Callable[[Runtime], Awaitable[object]]
    """It must be idempotent."""
    queue: TaskQueue = TaskQueue.DEFAULT
    schedule: timedelta | crontab | None = None
    """A timedelta counts from the worker's start, so use a crontab (UTC) for an hour or more."""
