"""The real SMTP client against the mail stand-in."""

import asyncio
import smtplib
from datetime import datetime, timedelta
from email.message import EmailMessage

import pytest
import time_machine
from aiosmtpd.smtp import SMTP

from nawe.providers import mail
from nawe.reports.daily_mail import send_daily_mail
from nawe.reports.models import Report
from nawe_dev.mail_stand_in import MailStandIn
from tests.support.database import move_to_past
from tests.support.reports import submit_report


class RefusingMailStandIn(MailStandIn):
    is_refusing = False

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        return "451 Try later" if self.is_refusing else await super().handle_DATA(server, session, envelope)


@pytest.fixture
def inbox():
    return RefusingMailStandIn()


@pytest.fixture
async def settings_overrides(inbox):
    loop = asyncio.get_running_loop()
    async with await loop.create_server(lambda: SMTP(inbox, hostname="localhost"), "127.0.0.1", 0) as server:
        yield {
            "smtp_host": "127.0.0.1",
            "smtp_port": server.sockets[0].getsockname()[1],
            "mail_from": "nawe@nawe.test",
            "reviewer_emails": "one@nawe.test, two@nawe.test",
        }


@pytest.fixture
async def reference(client, runtime):
    """A report of yesterday."""
    receipt = await submit_report(
        client, institution="<b>SAPS</b>\r\nBcc: other@nawe.test", description="<h1>First</h1>\r\n.\r\nSecond"
    )
    await move_to_past(runtime.engine, Report.submitted_on, timedelta(days=1))
    return receipt["reference"]


async def test_holds_only_references_and_a_link_whatever_the_report_says(runtime, inbox, reference):
    await send_daily_mail(runtime)
    assert inbox.messages == [
        {
            "to": "one@nawe.test, two@nawe.test",
            "subject": "Nawe: new reports",
            "body": f"New reports:\r\n\r\n{reference}\r\n\r\nhttps://nawe.test/console/reports\r\n",
        }
    ]


async def test_several_workers_and_later_runs_send_one_mail(runtime, inbox, reference):
    await asyncio.gather(*(send_daily_mail(runtime) for _ in range(4)))
    await send_daily_mail(runtime)
    assert len(inbox.messages) == 1


async def test_the_next_run_repeats_a_refused_mail(runtime, inbox, reference):
    inbox.is_refusing = True
    with pytest.raises(smtplib.SMTPDataError):
        await send_daily_mail(runtime)
    inbox.is_refusing = False
    await send_daily_mail(runtime)
    assert reference in inbox.messages[0]["body"]


async def test_a_report_after_midnight_sast_waits_for_the_next_day(client, runtime, inbox):
    with time_machine.travel(datetime.fromisoformat("2026-03-02T23:59:00+02:00")) as clock:
        earlier_receipt = await submit_report(client)
        clock.shift(timedelta(minutes=2))
        await submit_report(client)
        clock.shift(timedelta(hours=7))
        await send_daily_mail(runtime)
    assert inbox.messages[0]["body"].splitlines()[2:-2] == [earlier_receipt["reference"]]


async def test_sends_nothing_without_new_reports(runtime, inbox):
    await send_daily_mail(runtime)
    assert inbox.messages == []


async def test_a_remote_server_without_tls_is_refused(monkeypatch, providers):
    monkeypatch.setattr(mail, "LOOPBACK_HOSTS", set())
    with pytest.raises(smtplib.SMTPNotSupportedError):
        await providers.mail.send_message(EmailMessage())
