import string

import pytest
from hypothesis import given
from hypothesis import strategies as st

from nawe.alerts.lifecycle import AlertOutcome
from nawe.alerts.sms_texts import MAX_NAME_LENGTH, format_sms_name, load_templates, render_sms
from nawe.languages import Language
from tests.support.alerts import CONTACT_PHONE, post_alert, read_tracking_token

# The ASCII part of the GSM 03.38 basic set: one septet each.
GSM_CHARACTERS = set(string.ascii_letters + string.digits + " !\"#$%&'()*+,-./:;<=>?@_")
TWO_SEGMENTS_LENGTH = 2 * 153
LINK = f"https://{'x' * 32}/t/{'T' * 22}"
PHONE = "+27115550100"
KEYS = {
    "alert",
    "alert_location_secret",
    "alert_without_link",
    "cancelled",
    "marked_safe",
    "practice",
    *AlertOutcome,
}


@pytest.mark.parametrize("language", Language)
def test_every_text_fits_two_gsm_segments(language):
    assert set(load_templates(language)) == KEYS
    for key in KEYS:
        body = render_sms(key, language, name="N" * MAX_NAME_LENGTH, control_room_phone=PHONE, link=LINK)
        assert set(body) <= GSM_CHARACTERS, key
        assert len(body) <= TWO_SEGMENTS_LENGTH, key


@pytest.mark.parametrize("language", Language)
def test_every_text_names_her_and_the_control_room(language):
    assert all("{name}" in text and "{phone}" in text for text in load_templates(language).values())


@pytest.mark.parametrize(
    ("display_name", "expected"),
    [
        ("Zoë Lê Mašego", "Zoe Le Masego"),
        ("Thandi 💜", "Thandi"),
        ("{F0###} N’wa", "F0 N'wa"),
        ("evil.example/x", "evil example x"),
        ("💜", PHONE),
        (None, PHONE),
    ],
)
def test_name_is_reduced_to_safe_characters(display_name, expected):
    assert format_sms_name(display_name, PHONE) == expected


@given(st.text())
def test_any_name_becomes_short_gsm_text(display_name):
    name = format_sms_name(display_name, PHONE)

    assert set(name) <= GSM_CHARACTERS
    assert 0 < len(name) <= MAX_NAME_LENGTH


async def test_sms_with_an_unusual_name_arrives_in_her_language_with_its_link_intact(
    runtime, client, create_user, read_sms
):
    user = await create_user(
        display_name="Lê {link} š 💜", language=Language.AFRIKAANS, contact_phones=[CONTACT_PHONE]
    )
    alert_id = await post_alert(client, user)

    [body] = await read_sms()

    assert body.startswith("Nawe NOODGEVAL: Le link s het hulp nodig")
    assert body.endswith(f" https://nawe.test/t/{await read_tracking_token(runtime, alert_id)}")
