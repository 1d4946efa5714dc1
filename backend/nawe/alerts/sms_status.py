"""Reacts to status changes in the SMS outbox."""

from collections.abc import Sequence
from uuid import UUID

from nawe.alerts.notifications import Notification, publish_notification
from nawe.runtime import Runtime


async def handle_sms_status_changes(runtime: Runtime, subject_ids: Sequence[UUID]) -> None:
    """Called after the commit, with the `subject_id` of each message whose status changed."""
    await publish_notification(runtime, Notification(alert_ids=set(subject_ids)))
