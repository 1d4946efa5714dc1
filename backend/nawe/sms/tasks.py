"""The outbox's Celery tasks."""

from datetime import timedelta

from celery.schedules import crontab
from sqlalchemy import delete

from nawe.clock import get_current_time
from nawe.runtime import Runtime
from nawe.sms.delivery import send_due_messages
from nawe.sms.models import SmsMessage
from nawe.sms.outbox import SEND_DUE_MESSAGES_TASK
from nawe.task_queue import TaskQueue
from nawe.tasks import TaskDefinition

# Sign-in codes and staff messages. A user's messages stay until her account is purged.
UNOWNED_MESSAGE_RETENTION = timedelta(days=1)


async def purge_unowned_messages(runtime: Runtime) -> None:
    async with runtime.sessions.begin() as db:
        await db.execute(
            delete(SmsMessage).where(
                SmsMessage.user_id.is_(None),
                SmsMessage.created_at < get_current_time() - UNOWNED_MESSAGE_RETENTION,
            )
        )


TASKS = [
    TaskDefinition(
        SEND_DUE_MESSAGES_TASK, send_due_messages, TaskQueue.ALERT_SMS, schedule=timedelta(seconds=2)
    ),
    TaskDefinition("sms.purge_unowned_messages", purge_unowned_messages, schedule=crontab(minute="10")),
]
