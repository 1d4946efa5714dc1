"""The server's wall clock."""

from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

SAST = ZoneInfo("Africa/Johannesburg")


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_current_date() -> date:
    """Return today's date in South Africa."""
    return get_current_time().astimezone(SAST).date()
