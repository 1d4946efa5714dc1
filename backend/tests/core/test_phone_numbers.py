from contextlib import suppress

import pytest
from hypothesis import given
from hypothesis import strategies as st

from nawe.phone_numbers import parse_mobile_number


@pytest.mark.parametrize(
    "text",
    [
        "082 555 0147",
        "27825550147",
        "0027825550147",
        "+27 (0)82 555 0147",
        "082-555-0147",
        "\u202a+27 82 555 0147\u202c",
    ],
)
def test_normalizes_a_number_as_typed(text):
    assert parse_mobile_number(text) == "+27825550147"


@pytest.mark.parametrize(
    ("text", "reason"),
    [
        ("011 555 0100", "cannot receive SMS"),
        ("082 555", "not a valid"),
        ("082 555 014", "not a valid"),
        ("", "not a valid"),
    ],
)
def test_names_the_reason_for_a_refusal(text, reason):
    with pytest.raises(ValueError, match=reason):
        parse_mobile_number(text)


@given(st.text(max_size=40) | st.from_regex(r"(0|\+27 ?)[678]\d ?\d{3} ?\d{4}", fullmatch=True))
def test_any_text_is_refused_or_normalized_to_a_fixed_point(text):
    phone = "+27825550147"
    with suppress(ValueError):
        phone = parse_mobile_number(text)
    assert parse_mobile_number(phone) == phone
