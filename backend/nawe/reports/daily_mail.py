"""The reviewers' daily mail: the references of earlier days' reports, and a link."""

from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from urllib.parse import urlsplit

import structlog
from sqlalchemy import update

from nawe.clock import get_current_date
from nawe.reports.models import Report
from nawe.reports.visibility import build_visibility_filter
from nawe.runtime import Runtime
from nawe.settings import Settings

logger = structlog.get_logger()


def _build_message(settings: Settings, references: list[str]) -> EmailMessage:
    message = EmailMessage()
    message["Subject"] = "Nawe: new reports"
    message["From"] = settings.mail_from
    message["To"] = ", ".join(settings.reviewer_emails)
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=urlsplit(settings.public_url).hostname)
    lines = ["New reports:", "", *references, "", f"{settings.public_url}/console/reports"]
    message.set_content("\n".join(lines))
    return message


async def send_daily_mail(runtime: Runtime) -> None:
    """Today's reports wait for tomorrow, so the mail tells only their date and goes out once a day.

    A concurrent run blocks on the updated rows and then finds none. A failed send rolls the update back.
    """
    if not runtime.settings.reviewer_emails:
        logger.warning("reviewer_emails_not_set")
        return
    async with runtime.sessions.begin() as db:
        references = sorted(
            await db.scalars(
                update(Report)
                .where(
                    ~Report.is_in_daily_mail,
                    Report.submitted_on < get_current_date(),
                    build_visibility_filter(),
                )
                .values(is_in_daily_mail=True)
                .returning(Report.reference)
            )
        )
        if references:
            await runtime.providers.mail.send_message(_build_message(runtime.settings, references))
