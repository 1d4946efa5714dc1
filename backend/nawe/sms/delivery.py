"""Submits due outbox messages to the provider and records their outcomes."""

import asyncio
from collections import defaultdict
from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import select, update

from nawe.alerts.sms_status import handle_sms_status_changes
from nawe.clock import get_current_time
from nawe.providers.sms import SmsFailureReason, SmsGatewayError, SmsOutcome, SmsStatus, SmsSubmission
from nawe.runtime import Runtime
from nawe.sms.deduplication import derive_deduplication_id
from nawe.sms.models import SmsMessage

BATCH_SIZE = 50
# A claimed message becomes due again after this, in case its process died. If the process is only
# slow, the deduplication id keeps the second submission from sending twice.
CLAIM_DURATION = timedelta(seconds=15)
MAX_RETRY_DELAY_SECONDS = 60

# Delivery reports arrive duplicated and out of order, so a status only moves forward.
_PRECEDING_STATUSES = {
    SmsStatus.SENT: [SmsStatus.QUEUED],
    SmsStatus.FAILED: [SmsStatus.QUEUED, SmsStatus.SENT],
    SmsStatus.DELIVERED: [SmsStatus.QUEUED, SmsStatus.SENT, SmsStatus.FAILED],
}

logger = structlog.get_logger()


async def send_due_messages(runtime: Runtime, overdue_by: timedelta = timedelta()) -> None:
    """Send batches until no message has been due for `overdue_by`. Any number of calls may overlap."""
    while messages := await _claim_due_messages(runtime, overdue_by):
        outcomes = await asyncio.gather(*(_submit_message(runtime, message) for message in messages))
        results = list(zip(messages, outcomes, strict=True))
        await _schedule_retries(runtime, [message for message, outcome in results if outcome is None])
        await record_outcomes(
            runtime, [(message.reference, outcome) for message, outcome in results if outcome]
        )


async def record_outcomes(runtime: Runtime, outcomes: Sequence[tuple[str, SmsOutcome]]) -> None:
    """`outcomes` pairs a message's reference with the outcome that the provider reported."""
    references_by_outcome: defaultdict[SmsOutcome, list[str]] = defaultdict(list)
    for reference, outcome in outcomes:
        references_by_outcome[outcome].append(reference)
    subject_ids: set[UUID] = set()
    for outcome, references in references_by_outcome.items():
        async with runtime.sessions.begin() as db:
            changed_subject_ids = await db.scalars(
                update(SmsMessage)
                .where(
                    SmsMessage.reference.in_(references),
                    SmsMessage.status.in_(_PRECEDING_STATUSES[outcome.status]),
                )
                .values(status=outcome.status, failure_reason=outcome.failure_reason)
                .returning(SmsMessage.subject_id)
            )
            subject_ids.update(subject_id for subject_id in changed_subject_ids if subject_id is not None)
    if subject_ids:
        # In the background, so that a slow Redis does not delay the next batch.
        runtime.background_calls.start_call(lambda: handle_sms_status_changes(runtime, list(subject_ids)))


async def _claim_due_messages(runtime: Runtime, overdue_by: timedelta) -> Sequence[SmsMessage]:
    now = get_current_time()
    due_messages = (
        select(SmsMessage.id)
        .where(SmsMessage.status == SmsStatus.QUEUED, SmsMessage.next_attempt_at <= now - overdue_by)
        .order_by(SmsMessage.is_urgent.desc(), SmsMessage.sequence_number)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
        .cte()
    )
    async with runtime.sessions.begin() as db:
        messages = await db.scalars(
            update(SmsMessage)
            .where(SmsMessage.id == due_messages.c.id)
            .values(next_attempt_at=now + CLAIM_DURATION, attempt_count=SmsMessage.attempt_count + 1)
            .returning(SmsMessage)
            .execution_options(synchronize_session=False)
        )
        return sorted(messages, key=lambda message: message.sequence_number)


async def _submit_message(runtime: Runtime, message: SmsMessage) -> SmsOutcome | None:
    """Return None if the message must be submitted again."""
    if message.expires_at <= get_current_time():
        return SmsOutcome(SmsStatus.FAILED, SmsFailureReason.EXPIRED)
    submission = SmsSubmission(
        to=message.recipient,
        body=message.body,
        deduplication_id=derive_deduplication_id(message.created_at, message.sequence_number),
        reference=message.reference,
    )
    try:
        return await runtime.providers.sms.send_sms(submission)
    except SmsGatewayError as error:
        logger.warning("sms_submission_failed", reason=str(error), attempt_count=message.attempt_count)
        return None


async def _schedule_retries(runtime: Runtime, messages: Sequence[SmsMessage]) -> None:
    if not messages:
        return
    now = get_current_time()
    rows = [
        {
            "id": message.id,
            "next_attempt_at": now
            + timedelta(seconds=min(2 ** (message.attempt_count - 1), MAX_RETRY_DELAY_SECONDS)),
        }
        for message in messages
    ]
    async with runtime.sessions.begin() as db:
        await db.execute(update(SmsMessage), rows)
