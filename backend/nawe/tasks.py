"""How a domain declares a Celery task."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import timedelta

from celery.schedules import crontab

from nawe.task_queue import TaskQueue


@dataclass(frozen=True)
class TaskDefinition:
    name: str
    run: Callable[..., Awaitable[object]]
    """Called with the `Runtime`, then the published arguments. It must be idempotent."""
    queue: TaskQueue = TaskQueue.DEFAULT
    schedule: timedelta | crontab | None = None
    """A timedelta counts from the worker's start, so use a crontab (UTC) for an hour or more."""
