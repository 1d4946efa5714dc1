import base64
import hashlib
import json

import pytest
from cryptography.hazmat.primitives.serialization import load_pem_public_key
from sqlalchemy import delete

from nawe.accounts.models import User
from nawe.alerts.models import Alert
from nawe.alerts.retention import purge_expired_alert_data
from nawe.alerts.user_data import export_user_data
from nawe_dev.alert_clients import ONE_SECOND_OF_AUDIO, build_location
from tests.support.alerts import get_past_time, update_rows
from tests.support.database import dump_database


@pytest.fixture
async def closed_alert_id(phone, post_action):
    await phone.start_alert(location=build_location())
    for sequence in (2, 0):
        await phone.wait_for_reply(await phone.send_audio(sequence))
    await post_action(phone.alert_id, "notes", text="Internal note")
    await post_action(phone.alert_id, "resolve", outcome="medical_care")
    return phone.alert_id


@pytest.fixture
def list_handovers(client, user):
    async def request_handovers():
        return (await client.get("/alerts/handovers", headers=user.headers)).json()

    return request_handovers


async def test_audio_is_in_order_with_silence_for_a_missing_chunk(client, user, closed_alert_id):
    response = await client.get(f"/alerts/{closed_alert_id}/audio", headers=user.headers)

    assert response.content == ONE_SECOND_OF_AUDIO + b"\xff" * 8000 + ONE_SECOND_OF_AUDIO


async def test_timeline_is_signed_and_covers_the_audio(client, user, closed_alert_id, list_handovers):
    [handover] = await list_handovers()
    audio = await client.get(f"/alerts/{closed_alert_id}/audio", headers=user.headers)

    timeline = handover["timeline"]
    public_key = load_pem_public_key(timeline["publicKeyPem"].encode())
    public_key.verify(base64.b64decode(timeline["signature"]), timeline["text"].encode())
    assert json.loads(timeline["text"])["audioSha256"] == hashlib.sha256(audio.content).hexdigest()
    assert handover["audioDurationMs"] == 3000


async def test_timeline_has_no_coordinates_names_or_notes(closed_alert_id, list_handovers):
    [handover] = await list_handovers()

    assert not any(
        word in handover["timeline"]["text"] for word in ('"lat"', "Thandi", "Dispatcher", "Internal")
    )


async def test_open_alert_is_not_handed_over(client, user, alert_id, list_handovers):
    response = await client.post(f"/alerts/{alert_id}/handover", headers=user.headers)

    assert (await list_handovers(), response.status_code) == ([], 409)


async def test_audio_is_purged_once_her_vault_has_it(
    runtime, client, user, closed_alert_id, list_handovers, get_detail
):
    await client.post(f"/alerts/{closed_alert_id}/handover", headers=user.headers)

    await purge_expired_alert_data(runtime)

    assert (await list_handovers(), (await get_detail(closed_alert_id))["audioChunkCount"]) == ([], 0)


@pytest.mark.parametrize(("age_days", "expected_ping_count"), [(29, 1), (31, 0)])
async def test_pings_are_purged_after_30_days_but_unclaimed_audio_is_kept(
    runtime, closed_alert_id, get_detail, age_days, expected_ping_count
):
    await update_rows(runtime, Alert, resolved_at=get_past_time(days=age_days))

    await purge_expired_alert_data(runtime)

    detail = await get_detail(closed_alert_id)
    assert (len(detail["trail"]), detail["audioChunkCount"]) == (expected_ping_count, 2)


async def test_export_has_her_trail_and_audio_but_no_staff_names(runtime, user, closed_alert_id):
    async with runtime.sessions() as db:
        export = await export_user_data(runtime, db, user.id)

    [alert] = export["alerts"]
    assert (len(alert["trail"]), len(base64.b64decode(alert["audioMuLaw8kHzBase64"]))) == (1, 24_000)
    assert "First Dispatcher" not in json.dumps(export)


async def test_purging_the_user_removes_every_alert_row(runtime, closed_alert_id):
    async with runtime.sessions.begin() as db:
        await db.execute(delete(User))

    tables = await dump_database(runtime.engine)
    assert [name for name, rows in tables.items() if rows and name.startswith("alert")] == []
