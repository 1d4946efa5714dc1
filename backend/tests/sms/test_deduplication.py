from datetime import UTC, datetime, timedelta

from hypothesis import given
from hypothesis import strategies as st

from nawe.sms.deduplication import IDS_PER_SECOND, derive_deduplication_id

TIMES = st.datetimes(datetime(2020, 1, 1), datetime(2100, 1, 1), timezones=st.just(UTC))  # noqa: DTZ001 - Hypothesis takes naive bounds
SEQUENCE_NUMBERS = st.integers(1, 2**63 - 1)


@given(TIMES, SEQUENCE_NUMBERS)
def test_an_id_fits_a_signed_32_bit_integer(created_at, sequence_number):
    assert 0 <= derive_deduplication_id(created_at, sequence_number) < 2**31


@given(TIMES, SEQUENCE_NUMBERS, st.integers(1, IDS_PER_SECOND - 1))
def test_messages_of_one_second_have_distinct_ids(created_at, sequence_number, distance):
    assert derive_deduplication_id(created_at, sequence_number) != derive_deduplication_id(
        created_at, sequence_number + distance
    )


@given(
    TIMES, SEQUENCE_NUMBERS, st.timedeltas(timedelta(seconds=1), timedelta(hours=36)), st.integers(0, 100_000)
)
def test_a_rewound_sequence_repeats_no_id_within_36_hours(created_at, sequence_number, delay, rewind):
    assert derive_deduplication_id(created_at, sequence_number) != derive_deduplication_id(
        created_at + delay, sequence_number - rewind
    )
