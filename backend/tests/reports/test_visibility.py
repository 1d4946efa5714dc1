from datetime import timedelta

import pytest
from sqlalchemy import select

from nawe.reports.models import Report, ReportAttachment
from tests.support.database import move_to_past
from tests.support.reports import (
    download_attachment,
    list_reports,
    read_report,
    submit_report,
    upload_attachment,
)
from tests.support.responses import get_error

ONE_DAY = timedelta(days=1)


@pytest.fixture
async def receipt(client):
    receipt = await submit_report(client, attachmentCount=1)
    await upload_attachment(client, receipt, b"file")
    return receipt


@pytest.mark.usefixtures("receipt")
async def test_an_anonymous_report_is_not_listed_on_its_day(client, reviewer):
    response = await client.get("/staff/reports", headers=reviewer.headers)

    assert response.json() == {"reports": [], "totalCount": 0}


@pytest.mark.usefixtures("receipt")
async def test_an_anonymous_report_is_not_counted_on_its_day(client, reviewer):
    assert (await client.get("/staff/reports/institutions", headers=reviewer.headers)).json() == []


@pytest.mark.usefixtures("receipt")
async def test_an_anonymous_report_cannot_be_opened_on_its_day(client, runtime, reviewer):
    async with runtime.sessions() as db:
        report_id = await db.scalar(select(Report.id))

    response = await client.get(f"/staff/reports/{report_id}", headers=reviewer.headers)

    assert get_error(response) == (404, "report_not_found")


async def test_an_anonymous_attachment_is_withheld_on_the_day_of_its_upload(
    client, runtime, reviewer, receipt
):
    await move_to_past(runtime.engine, Report.submitted_on, ONE_DAY)

    assert (await read_report(client, reviewer, receipt))["attachments"] == []
    assert get_error(await download_attachment(client, reviewer, receipt)) == (404, "attachment_not_found")


async def test_an_anonymous_report_and_its_attachment_appear_the_next_day(client, runtime, reviewer, receipt):
    await move_to_past(runtime.engine, Report.submitted_on, ONE_DAY)
    await move_to_past(runtime.engine, ReportAttachment.updated_on, ONE_DAY)

    assert (await download_attachment(client, reviewer, receipt)).content == b"file"


async def test_a_named_report_appears_at_once(client, user, reviewer):
    await submit_report(client, user)

    assert len(await list_reports(client, reviewer)) == 1
