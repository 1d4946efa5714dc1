"""How long deleted data stays recoverable."""

from datetime import datetime, timedelta

from nawe.clock import get_current_time

DELETION_GRACE_PERIOD = timedelta(days=14)


def get_purge_cutoff() -> datetime:
    """Data deleted before this time is due to be purged."""
    return get_current_time() - DELETION_GRACE_PERIOD
