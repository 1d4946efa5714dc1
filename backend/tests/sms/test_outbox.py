import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select

from nawe.main import create_app
from nawe.providers.sms import SmsFailureReason, SmsStatus
from nawe.sms import delivery
from nawe.sms.delivery import BATCH_SIZE, CLAIM_DURATION, send_due_messages
from nawe.sms.models import SmsMessage
from nawe.sms.outbox import OutgoingSms, enqueue_sms
from nawe.sms.tasks import UNOWNED_MESSAGE_RETENTION, purge_unowned_messages
from nawe_dev.instance import derive_secret
from tests.support.database import move_to_past
from tests.support.servers import reserve_unavailable_port
from tests.support.waiting import wait_until

PHONE = "+27825550148"
ROTATING_SECRETS = [derive_secret("old"), derive_secret("new")]


async def enqueue_messages(runtime, *messages):
    async with runtime.sessions.begin() as db:
        await enqueue_sms(runtime, db, messages)


async def get_stored_message(runtime):
    async with runtime.sessions() as db:
        return (await db.scalars(select(SmsMessage))).one()


async def post_reports(client, settings, reference, *statuses):
    reports = [{"id": "1", "userSuppliedId": reference, "status": status} for status in statuses]
    parameters = {"secret": settings.sms_webhook_secret.get_secret_value()}
    return await client.post("/sms/delivery-reports", params=parameters, json=reports)


@pytest.fixture
async def sent_message(runtime, deliver_sms, sms_gateway):
    await enqueue_messages(runtime, OutgoingSms(PHONE, "text"))
    await deliver_sms()
    return sms_gateway.messages[0]


async def test_a_rolled_back_message_is_not_sent(runtime, deliver_sms, sms_gateway):
    async with runtime.sessions() as db:
        await enqueue_sms(runtime, db, [OutgoingSms(PHONE, "text")])
    await deliver_sms()
    assert sms_gateway.submissions == []


async def test_a_repeated_id_is_sent_once(runtime, deliver_sms, sms_gateway):
    message = OutgoingSms(PHONE, "text")
    await enqueue_messages(runtime, message)
    await enqueue_messages(runtime, message)
    await deliver_sms()
    assert sms_gateway.get_bodies(PHONE) == ["text"]


async def test_concurrent_senders_submit_each_message_once(runtime, sms_gateway):
    await enqueue_messages(runtime, *(OutgoingSms(PHONE, str(index)) for index in range(300)))
    await asyncio.gather(*(send_due_messages(runtime) for _ in range(4)))
    assert sorted(int(submission.body) for submission in sms_gateway.submissions) == list(range(300))


async def test_an_urgent_message_is_sent_before_sign_in_codes(runtime, deliver_sms, sms_gateway):
    await enqueue_messages(
        runtime, *(OutgoingSms(PHONE, "code", is_urgent=False) for _ in range(BATCH_SIZE * 2))
    )
    await enqueue_messages(runtime, OutgoingSms(PHONE, "alert"))
    await deliver_sms()
    assert "alert" in sms_gateway.get_bodies(PHONE)[:BATCH_SIZE]


async def test_an_unconfirmed_message_stays_queued(runtime, deliver_sms, sms_gateway):
    sms_gateway.is_unavailable = True
    await enqueue_messages(runtime, OutgoingSms(PHONE, "text"))
    await deliver_sms()
    assert (await get_stored_message(runtime)).status is SmsStatus.QUEUED


async def test_a_retry_after_a_lost_response_does_not_send_twice(runtime, deliver_sms, sms_gateway):
    sms_gateway.drops_responses = True
    await enqueue_messages(runtime, OutgoingSms(PHONE, "text"))
    await deliver_sms()
    sms_gateway.drops_responses = False
    await move_to_past(runtime.engine, SmsMessage.next_attempt_at, timedelta(minutes=1))
    await deliver_sms()
    assert sms_gateway.get_bodies(PHONE) == ["text"]
    assert (await get_stored_message(runtime)).status is SmsStatus.SENT


async def test_a_message_claimed_by_a_terminated_sender_is_sent_later(
    runtime, deliver_sms, sms_gateway, monkeypatch
):
    await enqueue_messages(runtime, OutgoingSms(PHONE, "text"))
    has_started = asyncio.Event()

    async def block_forever(_submission):
        has_started.set()
        await asyncio.Future()

    with monkeypatch.context() as patch:
        patch.setattr(sms_gateway, "send_sms", block_forever)
        sender = asyncio.create_task(send_due_messages(runtime))
        await has_started.wait()
        sender.cancel()
    await move_to_past(runtime.engine, SmsMessage.next_attempt_at, CLAIM_DURATION)
    await deliver_sms()
    assert sms_gateway.get_bodies(PHONE) == ["text"]


async def test_an_expired_message_fails_without_being_sent(runtime, deliver_sms, sms_gateway):
    await enqueue_messages(runtime, OutgoingSms(PHONE, "text", lifetime=timedelta()))
    await deliver_sms()
    assert sms_gateway.submissions == []
    assert (await get_stored_message(runtime)).failure_reason is SmsFailureReason.EXPIRED


async def test_a_status_change_is_reported_with_its_subject(runtime, deliver_sms, monkeypatch):
    reported_ids = []

    async def record_subjects(_runtime, subject_ids):
        reported_ids.extend(subject_ids)

    monkeypatch.setattr(delivery, "handle_sms_status_changes", record_subjects)
    subject_id = uuid4()
    await enqueue_messages(runtime, OutgoingSms(PHONE, "text", subject_id=subject_id))
    await deliver_sms()
    assert reported_ids == [subject_id]


@pytest.mark.usefixtures("app")
@pytest.mark.parametrize("is_frozen", [False, True])
async def test_the_api_process_sends_while_redis_is_down(settings, providers, sms_gateway, is_frozen):
    with reserve_unavailable_port(is_frozen=is_frozen) as port:
        update = {"redis_url": f"redis://127.0.0.1:{port}", "sms_overdue_after_seconds": 0}
        app = create_app(settings.model_copy(update=update), providers)
        async with app.router.lifespan_context(app):
            await enqueue_messages(app.state.runtime, OutgoingSms(PHONE, "text"))
            await wait_until(lambda: sms_gateway.messages)
    assert sms_gateway.get_bodies(PHONE) == ["text"]


async def test_old_messages_without_a_user_are_purged(runtime, user):
    await enqueue_messages(runtime, OutgoingSms(PHONE, "code"), OutgoingSms(PHONE, "alert", user_id=user.id))
    await move_to_past(runtime.engine, SmsMessage.created_at, UNOWNED_MESSAGE_RETENTION)
    await purge_unowned_messages(runtime)
    assert (await get_stored_message(runtime)).body == "alert"


async def test_out_of_order_reports_leave_a_message_delivered(client, runtime, settings, sent_message):
    for status_type in ("DELIVERED", "SENT", "FAILED", "DELIVERED"):
        await post_reports(client, settings, sent_message.reference, {"type": status_type})
    assert (await get_stored_message(runtime)).status is SmsStatus.DELIVERED


async def test_a_report_marks_a_recipient_who_replied_stop(client, runtime, settings, sent_message):
    await post_reports(
        client, settings, sent_message.reference, {"type": "FAILED", "subtype": "BLOCKED"}, {"type": "SENT"}
    )
    assert (await get_stored_message(runtime)).failure_reason is SmsFailureReason.BLOCKED


@pytest.mark.parametrize("statuses", [[], [{"type": "DELIVERED"}]])
async def test_acknowledges_the_registration_probe_and_unknown_messages(client, settings, statuses):
    assert (await post_reports(client, settings, "unknown", *statuses)).status_code == 200


@pytest.mark.parametrize("parameters", [{}, {"secret": "wröng"}])
async def test_a_report_needs_the_secret(client, parameters):
    assert (await client.post("/sms/delivery-reports", params=parameters, json=[])).status_code == 401


@pytest.mark.parametrize("secret", ROTATING_SECRETS)
@pytest.mark.parametrize(
    "settings_overrides", [{"sms_webhook_secret": ",".join(ROTATING_SECRETS)}], ids=["two secrets"]
)
async def test_either_secret_is_accepted_during_a_rotation(client, secret):
    assert (await client.post("/sms/delivery-reports", params={"secret": secret}, json=[])).status_code == 200
