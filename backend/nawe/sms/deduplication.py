"""The id by which the provider recognises a repeated submission."""

from datetime import datetime

_ID_COUNT = 2**31
# Ids repeat after 2**31 / 2**14 seconds, or 36 hours. A message is retried for at most 6 hours, and the
# provider remembers its id for 12 more.
IDS_PER_SECOND = 2**14


def derive_deduplication_id(created_at: datetime, sequence_number: int) -> int:
    """Combine the second of creation with the position in the outbox.

    A restore or a failover rewinds `sequence_number` but not the clock, so a new message never gets
    an id that the provider remembers, while a restored message keeps the id that it had.
    """
    return (int(created_at.timestamp()) * IDS_PER_SECOND + sequence_number % IDS_PER_SECOND) % _ID_COUNT
