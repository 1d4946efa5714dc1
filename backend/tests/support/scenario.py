"""One user with data in every domain, created through the API."""

from dataclasses import dataclass
from uuid import UUID, uuid4

from nawe.alerts.models import Alert, AlertAudioChunk
from nawe_dev.alert_clients import build_location
from tests.service_directory.factories import add_service
from tests.support.alerts import CONTACT_PHONE, build_contact, post_alert, read_tracking_token, update_rows
from tests.support.reports import get_report_path, submit_report, upload_attachment
from tests.support.staff import SignedInStaff, create_signed_in_staff
from tests.support.users import SignedInUser, create_signed_in_user
from tests.support.vault import VaultCredentials, create_record, register_vault, upload_file

# Occurs in every name, note and file of the user.
PRIVATE_TEXT = "Zanokuhle"
PRIVATE_BYTES = PRIVATE_TEXT.encode()


@dataclass(frozen=True)
class Scenario:
    user: SignedInUser
    dispatcher: SignedInStaff
    reviewer: SignedInStaff
    vault: VaultCredentials
    tracking_token: str
    receipt: dict[str, str]
    ids: dict[str, str]
    """By the name of the path parameter that takes each."""


async def _add_alerts(client, runtime, user, dispatcher):
    ended_alert_id = await post_alert(client, user, finalState="cancelled")
    alert_id = await post_alert(client, user, location=build_location())
    async with runtime.sessions.begin() as db:
        db.add(AlertAudioChunk(alert_id=UUID(alert_id), sequence=0, samples=PRIVATE_BYTES))
    note = {"text": PRIVATE_TEXT}
    (
        await client.post(f"/staff/alerts/{alert_id}/notes", json=note, headers=dispatcher.headers)
    ).raise_for_status()
    # No escalation changes the rows during a slow test.
    await update_rows(runtime, Alert, escalation_due_at=None)
    return {"alert_id": alert_id, "ended_alert_id": ended_alert_id}


async def _add_account_data(client, user):
    contact = build_contact(CONTACT_PHONE, name=PRIVATE_TEXT)
    record = create_record(PRIVATE_BYTES)
    check_in_id = str(uuid4())
    bodies = {
        "/contacts": [contact],
        "/vault/records": [record],
        "/alerts/preferences": {"isLocationSecret": False, "emergencyProfile": {"landmarks": PRIVATE_TEXT}},
        f"/check-ins/{check_in_id}": {
            "durationSeconds": 3600,
            "note": PRIVATE_TEXT,
            "location": build_location(),
        },
    }
    for path, body in bodies.items():
        (await client.put(path, json=body, headers=user.headers)).raise_for_status()
    (await client.get("/alerts/configuration", headers=user.headers)).raise_for_status()
    return {
        "contact_id": contact["id"],
        "record_id": record["id"],
        "check_in_id": check_in_id,
        "evidence_id": str(await upload_file(client, user, PRIVATE_BYTES)),
    }


async def create_scenario(client, runtime):
    user = await create_signed_in_user(runtime, display_name=PRIVATE_TEXT)
    dispatcher = await create_signed_in_staff(runtime, "scenario-dispatcher", "dispatcher")
    reviewer = await create_signed_in_staff(runtime, "scenario-reviewer", "reviewer")
    vault = await register_vault(client, user)
    ids = await _add_account_data(client, user) | await _add_alerts(client, runtime, user, dispatcher)
    receipt = await submit_report(client, user, institution=PRIVATE_TEXT, attachmentCount=2)
    await upload_attachment(client, receipt, PRIVATE_BYTES)
    ids["report_id"] = (await get_report_path(client, reviewer, receipt)).rpartition("/")[2]
    async with runtime.sessions() as db:
        ids["service_id"] = (await add_service(db)).id
    tracking_token = await read_tracking_token(runtime, ids["alert_id"])
    await runtime.background_calls.wait_until_idle()
    return Scenario(user, dispatcher, reviewer, vault, tracking_token, receipt, ids)


async def read_private_data(client, scenario):
    """Return what the user and the reviewer can download, for comparison with a later call."""
    ids = scenario.ids
    headers_by_path = {
        "/contacts": scenario.user.headers,
        "/vault/records": scenario.user.headers,
        "/alerts/preferences": scenario.user.headers,
        f"/evidence/{ids['evidence_id']}": scenario.user.headers,
        f"/alerts/{ids['alert_id']}/audio": scenario.user.headers,
        f"/staff/reports/{ids['report_id']}": scenario.reviewer.headers,
        f"/staff/reports/{ids['report_id']}/attachments/0": scenario.reviewer.headers,
    }
    return {
        path: (await client.get(path, headers=headers)).raise_for_status().content
        for path, headers in headers_by_path.items()
    }
