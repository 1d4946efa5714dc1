"""What reviewers may see. Anonymous data appears at midnight SAST, so no reviewer sees it arrive."""

from sqlalchemy import ColumnElement, and_, exists, or_

from nawe.accounts.models import User
from nawe.clock import get_current_date
from nawe.reports.models import Report, ReportAttachment


def build_visibility_filter() -> ColumnElement[bool]:
    """A named report is visible at once, and until its account's deletion is requested."""
    return and_(
        or_(Report.user_id.is_not(None), Report.submitted_on < get_current_date()),
        ~exists().where(User.id == Report.user_id, User.deletion_requested_at.is_not(None)),
    )


def is_attachment_visible(report: Report, attachment: ReportAttachment) -> bool:
    is_withheld = report.user_id is None and attachment.updated_on >= get_current_date()
    return attachment.upload.is_complete and not is_withheld
