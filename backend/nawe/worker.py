"""The Celery worker process."""

import asyncio
import threading
from collections.abc import Coroutine, Sequence
from contextlib import AsyncExitStack
from datetime import timedelta
from typing import TypeVar

import structlog
from celery import Celery
from celery.beat import Scheduler
from celery.beat import Service as BeatService
from celery.signals import setup_logging

from nawe.accounts.tasks import TASKS as ACCOUNTS_TASKS
from nawe.alerts.tasks import TASKS as ALERTS_TASKS
from nawe.operations.tasks import TASKS as OPERATIONS_TASKS
from nawe.providers.container import Providers
from nawe.reports.tasks import TASKS as REPORTS_TASKS
from nawe.runtime import Runtime, open_runtime
from nawe.settings import Settings
from nawe.sms.tasks import TASKS as SMS_TASKS
from nawe.staff.tasks import TASKS as STAFF_TASKS
from nawe.task_queue import TaskQueue, create_celery_client
from nawe.tasks import TaskDefinition
from nawe.vault.tasks import TASKS as VAULT_TASKS

TASKS = (
    *ACCOUNTS_TASKS,
    *SMS_TASKS,
    *ALERTS_TASKS,
    *VAULT_TASKS,
    *REPORTS_TASKS,
    *STAFF_TASKS,
    *OPERATIONS_TASKS,
)

_THREAD_COUNT = 8
_BROKER_TIMEOUT_SECONDS = 5

ResultT = TypeVar("ResultT")

logger = structlog.get_logger()


class _TaskRunner:
    """Runs the async tasks of all of Celery's threads on one event loop, which owns the connections."""

    def __init__(self, settings: Settings, providers: Providers) -> None:
        self._loop = asyncio.new_event_loop()
        threading.Thread(target=self._loop.run_forever, name="task-loop", daemon=True).start()
        self._resources = AsyncExitStack()
        self._runtime: Runtime = self._run_coroutine(
            self._resources.enter_async_context(open_runtime(settings, providers))
        )

    def run_task(self, definition: TaskDefinition) -> None:
        self._run_coroutine(self._await_task(definition))

    async def _await_task(self, definition: TaskDefinition) -> None:
        try:
            await definition.run(self._runtime)
        except Exception:
            # Celery would log the error's message, which may quote personal data.
            logger.exception("task_failed", task=definition.name)

    def _run_coroutine(self, coroutine: Coroutine[object, object, ResultT]) -> ResultT:
        return asyncio.run_coroutine_threadsafe(coroutine, self._loop).result()


@setup_logging.connect
def _keep_logging_configuration(**_arguments: object) -> None:
    """While this signal has a receiver, Celery leaves the log handlers and LOG_LEVEL alone."""


def _create_schedule_entry(definition: TaskDefinition) -> dict[str, object]:
    options: dict[str, object] = {"queue": definition.queue.value}
    if isinstance(definition.schedule, timedelta):
        # Periodic tasks that were queued while no worker was running expire.
        options["expires"] = definition.schedule.total_seconds()
    return {"task": definition.name, "schedule": definition.schedule, "options": options}


def create_celery(settings: Settings, providers: Providers) -> Celery:
    celery = create_celery_client(
        settings,
        {"socket_timeout": _BROKER_TIMEOUT_SECONDS, "socket_connect_timeout": _BROKER_TIMEOUT_SECONDS},
    )
    celery.conf.update(
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        worker_pool="threads",
        worker_concurrency=_THREAD_COUNT,
        # With a prefetch limit, the threads pool waits up to 2 s before it fetches the next tasks.
        worker_prefetch_multiplier=0,
        worker_enable_remote_control=False,
        worker_redirect_stdouts=False,
        beat_schedule={
            task.name: _create_schedule_entry(task) for task in TASKS if task.schedule is not None
        },
    )
    runner = _TaskRunner(settings, providers)
    for definition in TASKS:
        _register_task(celery, runner, definition)
    return celery


def _register_task(celery: Celery, runner: _TaskRunner, definition: TaskDefinition) -> None:
    @celery.task(name=definition.name, shared=False)
    def run_task() -> None:
        runner.run_task(definition)


def run_worker(celery: Celery, queues: Sequence[TaskQueue] = tuple(TaskQueue)) -> None:
    """Consume `queues` until SIGTERM. Every worker also schedules, which idempotent tasks allow."""
    beat = BeatService(celery, scheduler_cls=Scheduler)
    threading.Thread(target=beat.start, name="beat", daemon=True).start()
    logger.info("worker_started", queues=list(queues))
    celery.Worker(
        queues=[queue.value for queue in queues],
        quiet=True,
        without_gossip=True,
        without_mingle=True,
        without_heartbeat=True,
    ).start()
