"""Adds messages to the outbox inside the caller's transaction."""

import secrets
from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import timedelta
from functools import partial
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from nawe.clock import get_current_time
from nawe.providers.sms import SmsStatus
from nawe.runtime import Runtime
from nawe.sms.models import SmsMessage
from nawe.task_queue import TaskQueue

SEND_DUE_MESSAGES_TASK = "sms.send_due_messages"

# Half of the 12 hours for which the provider remembers a deduplication id.
_DEFAULT_LIFETIME = timedelta(hours=6)
_REFERENCE_SIZE_BYTES = 10


@dataclass(frozen=True)
class OutgoingSms:
    to: str
    body: str
    id: UUID = field(default_factory=uuid4)
    """A message whose id is already in the outbox is ignored."""
    user_id: UUID | None = None
    """The user on whose behalf it is sent. The message is exported and purged with her data."""
    subject_id: UUID | None = None
    """The alert that it is about. Status changes are reported with this id."""
    is_urgent: bool = True
    lifetime: timedelta = _DEFAULT_LIFETIME
    """How long to keep retrying."""


async def enqueue_sms(runtime: Runtime, db: AsyncSession, messages: Sequence[OutgoingSms]) -> None:
    """Store `messages`, and trigger the worker once `db` commits."""
    if not messages:
        return
    now = get_current_time()
    rows = [
        {
            "id": message.id,
            "reference": secrets.token_hex(_REFERENCE_SIZE_BYTES),
            "user_id": message.user_id,
            "subject_id": message.subject_id,
            "recipient": message.to,
            "body": message.body,
            "is_urgent": message.is_urgent,
            "status": SmsStatus.QUEUED,
            "attempt_count": 0,
            "next_attempt_at": now,
            "expires_at": now + message.lifetime,
            "created_at": now,
        }
        for message in messages
    ]
    await db.execute(insert(SmsMessage).on_conflict_do_nothing(index_elements=[SmsMessage.id]), rows)
    queue = TaskQueue.ALERT_SMS if any(message.is_urgent for message in messages) else TaskQueue.DEFAULT
    runtime.run_after_commit(
        db, partial(runtime.task_publisher.publish_task, SEND_DUE_MESSAGES_TASK, queue=queue)
    )
