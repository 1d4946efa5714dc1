"""What must hold after every fault."""

import base64
from collections import Counter
from uuid import UUID

from sqlalchemy import select

from nawe.alerts.media import load_audio_chunks, load_trail
from nawe.alerts.models import Alert
from nawe.providers.sms import SmsStatus
from nawe.sms.models import SmsMessage

# The alert and its ending.
MESSAGES_PER_CONTACT = 2
RETRYABLE_UPLOAD_REFUSALS = {"service_unavailable", "storage_full", "offset_mismatch"}


class Invariants:
    def __init__(self, traffic, http_client, sms_provider):
        self._traffic = traffic
        self._http_client = http_client
        self._sms_provider = sms_provider
        # The tests never stop the last API process.
        self._api_url = traffic.api_urls[-1]

    async def assert_nothing_lost(self):
        await self._traffic.finish_clients()
        await self._assert_alerts_stored()
        await self._assert_files_stored()
        await self._assert_consoles_caught_up()
        await self._assert_each_sms_sent_once()

    async def has_retried_sms(self, phones):
        return any(message.attempt_count > 1 for message in await self._load_messages(phones))

    async def _load_messages(self, phones):
        alert_ids = [UUID(phone.alert_id) for phone in phones]
        async with self._traffic.runtime.sessions() as db:
            return list(await db.scalars(select(SmsMessage).where(SmsMessage.subject_id.in_(alert_ids))))

    async def wait_for_submission(self, phones):
        """Wait until the outbox has no message of these alerts left to submit."""

        async def is_outbox_drained():
            messages = await self._load_messages(phones)
            return messages and all(message.status is not SmsStatus.QUEUED for message in messages)

        await self._traffic.wait_until(is_outbox_drained)

    async def _assert_alerts_stored(self):
        async with self._traffic.runtime.sessions() as db:
            for phone in self._traffic.phones:
                alert = await db.get_one(Alert, UUID(phone.alert_id))
                assert alert.lifecycle.is_open
                assert [reading.lat for reading in await load_trail(db, alert.id, None)] == phone.latitudes
                assert await load_audio_chunks(db, alert.id) == dict(enumerate(phone.audio_chunks))

    async def _assert_files_stored(self):
        for uploader in self._traffic.uploaders:
            assert set(uploader.refusals) <= RETRYABLE_UPLOAD_REFUSALS
            for evidence_id, content in uploader.contents_by_id.items():
                url = f"{self._api_url}/evidence/{evidence_id}"
                assert (await self._http_client.get(url, headers=uploader.user.headers)).content == content

    async def _assert_consoles_caught_up(self):
        await self._traffic.wait_for_consoles()
        chunks_by_alert_id = {phone.alert_id: phone.audio_chunks for phone in self._traffic.phones}

        def has_all_audio(console):
            frames = console.list_frames("alert.audio")
            chunks = {frame["sequence"]: base64.b64decode(frame["samples"]) for frame in frames}
            return chunks == dict(enumerate(chunks_by_alert_id[console.watched_alert_id]))

        await self._traffic.wait_until(lambda: all(map(has_all_audio, self._traffic.consoles)))

    async def _assert_each_sms_sent_once(self):
        phones = self._traffic.phones
        await self.wait_for_submission(phones)
        for phone in phones:
            response = await self._http_client.post(
                f"{self._api_url}/staff/alerts/{phone.alert_id}/resolve",
                json={"outcome": "safe"},
                headers=self._traffic.dispatcher.headers,
            )
            response.raise_for_status()
        await self.wait_for_submission(phones)

        received_counts = Counter(await self._sms_provider.list_messages(phones))
        expected_messages = [
            (message.recipient, message.body) for message in await self._load_messages(phones)
        ]
        assert received_counts == dict.fromkeys(expected_messages, 1)
        assert Counter(recipient for recipient, _ in received_counts) == {
            contact["phone"]: MESSAGES_PER_CONTACT for phone in phones for contact in phone.contacts
        }
