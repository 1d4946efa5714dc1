import pytest
from hypothesis import given
from hypothesis import strategies as st

from nawe.chat.masking import mask_identifiers


@pytest.mark.parametrize(
    ("identifier", "expected_placeholder"),
    [
        ("0825550147", "[number]"),
        ("+27 (0)82 555-0147", "[number]"),
        ("(011) 555.0147", "[number]"),
        ("\uff10825550\u200b147", "[number]"),
        ("900101 5009 08 7", "[number]"),
        ("thandi.m+1@mail.example", "[email]"),
        ("https://social.example/thandi", "[link]"),
        ("-26.2041, 28.0473", "[location]"),
        ("12 Vilakazi Street", "[address]"),
        ("Kerkstraat 12", "[address]"),
    ],
)
def test_identifier_is_masked(identifier, expected_placeholder):
    assert mask_identifiers(f"it is {identifier} ok") == f"it is {expected_placeholder} ok"


def test_ages_and_deadlines_are_kept():
    text = "I am 16 and it was 72 hours ago, do I call 10111?"

    assert mask_identifiers(text) == text


@given(
    st.lists(
        st.tuples(st.integers(0, 9), st.sampled_from(["", " ", "-", ".", " - "])), min_size=10, max_size=13
    )
)
def test_no_grouping_lets_a_long_number_through(digits):
    number = "".join(f"{digit}{separator}" for digit, separator in digits)

    assert sum(character.isdigit() for character in mask_identifiers(f"call {number}")) < 7
