"""Celery's configuration, and publishing tasks without blocking the event loop."""

import asyncio
import ssl
from concurrent.futures import ThreadPoolExecutor
from enum import StrEnum
from functools import partial

import structlog
from celery import Celery
from kombu.exceptions import OperationalError

from nawe.settings import Settings

_BROKER_TIMEOUT_SECONDS = 1
_PUBLISH_TIMEOUT_SECONDS = 2

logger = structlog.get_logger()


class TaskQueue(StrEnum):
    ALERT_SMS = "alert-sms"
    DEFAULT = "default"


def create_celery_client(settings: Settings, transport_options: dict[str, int]) -> Celery:
    celery = Celery("nawe", broker=settings.redis_url, set_as_current=False)
    celery.conf.update(
        broker_transport_options={"global_keyprefix": settings.redis_key_prefix, **transport_options},
        task_default_queue=TaskQueue.DEFAULT.value,
        task_ignore_result=True,
        task_publish_retry=False,
    )
    if settings.redis_url.startswith("rediss://"):
        # Without these options, Kombu accepts any certificate.
        celery.conf.broker_use_ssl = {"ssl_cert_reqs": ssl.CERT_REQUIRED, "ssl_check_hostname": True}
    return celery


class TaskPublisher:
    """A task is only a trigger: its work is stored in PostgreSQL, where a periodic sweep also finds it."""

    def __init__(self, settings: Settings) -> None:
        self._celery = create_celery_client(
            settings,
            {
                "socket_timeout": _BROKER_TIMEOUT_SECONDS,
                "socket_connect_timeout": _BROKER_TIMEOUT_SECONDS,
                "max_retries": 0,
            },
        )
        # A dedicated thread keeps an unresponsive Redis from occupying the threads that file I/O uses.
        self._executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="task-publisher")

    async def publish_task(self, name: str, queue: TaskQueue) -> None:
        send_task = partial(self._celery.send_task, name, queue=queue.value, retry=False)
        try:
            async with asyncio.timeout(_PUBLISH_TIMEOUT_SECONDS):
                await asyncio.get_running_loop().run_in_executor(self._executor, send_task)
        except (OperationalError, OSError) as error:
            logger.warning("task_publish_failed", task=name, error_type=type(error).__name__)

    def close(self) -> None:
        self._executor.shutdown(wait=False, cancel_futures=True)
        self._celery.close()
