import pytest
from sqlalchemy import select

from nawe.staff.models import AuditEntry
from tests.support.reports import (
    get_progress,
    get_report_path,
    list_reports,
    read_report,
    submit_report,
    upload_attachment,
)
from tests.support.responses import get_error

pytestmark = pytest.mark.usefixtures("next_day_review")

REPORT_ROUTES = [
    ("GET", "", "report.view"),
    ("POST", "/receive", "report.receive"),
    ("GET", "/attachments/0", "report.open_attachment"),
]


@pytest.fixture
async def report_path(client, reviewer):
    receipt = await submit_report(client, attachmentCount=1)
    await upload_attachment(client, receipt, b"file")
    return await get_report_path(client, reviewer, receipt)


async def count_by_institution(client, reviewer):
    return (await client.get("/staff/reports/institutions", headers=reviewer.headers)).json()


async def test_a_named_report_shows_her_name_and_number(client, create_user, reviewer):
    user = await create_user(display_name="Thandi")
    report = await read_report(client, reviewer, await submit_report(client, user))
    assert report["reporter"] == {"displayName": "Thandi", "phone": user.phone}


async def test_html_and_line_breaks_come_back_unchanged(client, reviewer):
    description = "<img src=x onerror=alert(1)>\nSecond line & more"
    report = await read_report(client, reviewer, await submit_report(client, description=description))
    assert report["description"] == description


async def test_the_sender_sees_that_it_was_received(client, reviewer):
    receipt = await submit_report(client)
    await client.post(f"{await get_report_path(client, reviewer, receipt)}/receive", headers=reviewer.headers)
    assert (await get_progress(client, receipt))["status"] == "received"


@pytest.mark.parametrize(("method", "suffix", "action"), REPORT_ROUTES)
async def test_each_access_is_audited(client, runtime, reviewer, report_path, method, suffix, action):
    await client.request(method, report_path + suffix, headers=reviewer.headers)
    async with runtime.sessions() as db:
        entry = await db.scalar(select(AuditEntry).where(AuditEntry.action == action))
    assert (entry.staff_id, entry.subject_id) == (reviewer.member.id, report_path.rsplit("/", 1)[1])


async def test_counts_join_spellings_of_one_institution(client, reviewer):
    for institution in ["Moroka SAPS", "moroka  s.a.p.s.", "Chiawelo Clinic"]:
        await submit_report(client, institution=institution)
    assert [row["reportCount"] for row in await count_by_institution(client, reviewer)] == [2, 1]


async def test_each_filter_selects_its_report(client, reviewer):
    await submit_report(client)
    receipt = await submit_report(client, officialType="health", institution="Chiawelo Clinic")
    await client.post(f"{await get_report_path(client, reviewer, receipt)}/receive", headers=reviewer.headers)
    [clinic] = [row for row in await count_by_institution(client, reviewer) if row["unreceivedCount"] == 0]
    for query in [
        {"status": "received"},
        {"officialType": "health"},
        {"institutionKey": clinic["institutionKey"]},
        {"reference": receipt["reference"].lower().replace("-", " ")},
    ]:
        reports = await list_reports(client, reviewer, **query)
        assert [report["reference"] for report in reports] == [receipt["reference"]], query


async def test_a_named_report_is_hidden_once_her_account_is_deleted(client, user, reviewer):
    path = await get_report_path(client, reviewer, await submit_report(client, user))
    (await client.post("/account/deletion", json={"pinProof": None}, headers=user.headers)).raise_for_status()
    assert await list_reports(client, reviewer) == []
    assert get_error(await client.get(path, headers=reviewer.headers)) == (404, "report_not_found")
