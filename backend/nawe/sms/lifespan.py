"""Sends overdue messages from the API process, for when Redis or the worker is down."""

from contextlib import AbstractAsyncContextManager
from datetime import timedelta

from nawe.background import run_periodically
from nawe.runtime import Runtime
from nawe.sms.delivery import send_due_messages

_CHECK_INTERVAL_SECONDS = 1


def lifespan(runtime: Runtime) -> AbstractAsyncContextManager[None]:
    overdue_by = timedelta(seconds=runtime.settings.sms_overdue_after_seconds)
    return run_periodically(lambda: send_due_messages(runtime, overdue_by), _CHECK_INTERVAL_SECONDS)
