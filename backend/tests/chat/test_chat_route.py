import pytest
from sqlalchemy import update
from sqlalchemy.exc import OperationalError

from nawe.chat.content import load_guide_texts
from nawe.chat.language_detection import detect_language
from nawe.languages import Language
from nawe.service_directory.enums import ServiceCategory, ServiceKind, Verification
from nawe.service_directory.models import ServiceListing
from tests.service_directory.factories import SOWETO, add_locality, add_service
from tests.support.database import dump_database

LOCATION = {"lat": SOWETO.lat, "lng": SOWETO.lng}
ORDER_QUESTION = "How do I get a protection order?"
CRISIS_MESSAGE = "he has a knife and says he will kill me"


async def test_spec_check_9_replies_in_isizulu_with_a_verified_referral(ask, client):
    reply = await ask("Ngiwuthola kanjani umyalelo wokuvikelwa?", "zu")

    referrals = (await client.get("/services/by-id", params={"ids": reply["referralIds"]})).json()
    assert detect_language(reply["text"]) is Language.ZULU
    assert reply["guideIds"][0] == "protection-order"
    assert {service["verified"] for service in referrals} == {True}


async def test_reply_is_in_the_chosen_language_even_if_the_message_is_not(ask):
    reply = await ask(ORDER_QUESTION, "st")

    assert reply["text"].startswith(load_guide_texts(Language.SESOTHO)["protection-order"].summary)


async def test_refers_to_the_nearest_verified_services_of_the_right_category(ask, db):
    await add_service(db, category=ServiceCategory.HEALTH)
    await add_service(db, category=ServiceCategory.LEGAL_AID, verification=Verification.NONE)
    far = await add_service(db, category=ServiceCategory.LEGAL_AID, lat=SOWETO.lat + 0.3)
    near = await add_service(db, category=ServiceCategory.LEGAL_AID, lat=SOWETO.lat + 0.1)

    assert (await ask(ORDER_QUESTION, **LOCATION))["referralIds"] == [near.id, far.id]


async def test_prefers_a_care_centre_to_a_nearer_clinic_after_rape(ask, db):
    await add_service(db)
    care_centre = await add_service(db, kind=ServiceKind.CARE_CENTRE, lat=SOWETO.lat + 0.2)

    assert (await ask("i was raped", **LOCATION))["referralIds"] == [care_centre.id]


async def test_refers_to_a_clinic_after_rape_if_no_care_centre_is_near(ask, db):
    clinic = await add_service(db)

    assert (await ask("i was raped", **LOCATION))["referralIds"] == [clinic.id]


@pytest.mark.parametrize(
    ("text", "turns"),
    [("ngidinga ummeli eSoweto", []), ("i live in Soweto", [{"role": "user", "text": "i need a lawyer"}])],
)
async def test_uses_a_named_town_without_a_location(ask, db, text, turns):
    await add_locality(db)
    office = await add_service(db, category=ServiceCategory.LEGAL_AID)

    assert (await ask(text, turns=turns))["referralIds"] == [office.id]


async def test_refers_to_national_lines_if_nothing_is_near(ask):
    assert (await ask("i need a shelter", **LOCATION))["referralIds"][0] == "shelter-helpline"


async def test_omits_a_helpline_that_lost_its_verification(ask, db):
    await db.execute(update(ServiceListing).filter_by(id="legal-aid").values(verification=Verification.NONE))
    await db.commit()

    assert (await ask(ORDER_QUESTION))["referralIds"] == ["gbv-command-centre"]


async def test_offers_a_helpline_when_no_guide_fits(ask):
    reply = await ask("who won the soccer")

    assert "0800 428 428" in reply["text"]
    assert (reply["guideIds"], reply["referralIds"]) == ([], ["gbv-command-centre"])


async def test_refers_to_a_clinic_that_is_asked_for_without_a_subject(ask, db):
    clinic = await add_service(db)

    reply = await ask("wheres a clinic near me", **LOCATION)

    assert (reply["guideIds"], reply["referralIds"]) == ([], [clinic.id])


async def test_danger_reply_leads_with_the_emergency_number(ask):
    reply = await ask(CRISIS_MESSAGE)

    assert reply["isCrisis"]
    assert "112" in reply["text"].split("\n")[0]


@pytest.mark.parametrize("text", [CRISIS_MESSAGE, "he is outside with a knife how do i get maintenance"])
async def test_danger_refers_to_a_police_station(ask, db, text):
    await add_service(db, category=ServiceCategory.SHELTER)
    station = await add_service(db, category=ServiceCategory.POLICE)

    assert (await ask(text, **LOCATION))["referralIds"] == [station.id]


async def test_self_harm_refers_to_the_suicide_line_even_with_a_counsellor_near(ask, db):
    await add_service(db, category=ServiceCategory.COUNSELLING)

    reply = await ask("i want to end my life", **LOCATION)

    assert reply["isCrisis"]
    assert (reply["guideIds"][0], reply["referralIds"][0]) == ("suicidal-thoughts", "suicide-crisis-line")


async def test_self_harm_within_another_question_adds_the_suicide_line(ask, db):
    care_centre = await add_service(db, kind=ServiceKind.CARE_CENTRE)

    reply = await ask("i was raped last year and i self harm, where can i get counselling", **LOCATION)

    assert reply["referralIds"] == [care_centre.id, "suicide-crisis-line"]


async def test_crisis_is_flagged_while_the_database_is_down(ask, monkeypatch):
    async def fail_query(*_arguments):
        raise OperationalError("SELECT", None, ConnectionError())

    monkeypatch.setattr("nawe.chat.referrals.get_services", fail_query)

    assert (await ask(CRISIS_MESSAGE))["isCrisis"]


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"text": " \n "}, "message_empty"),
        ({"text": "a" * 2001}, "message_too_long"),
        ({"language": "fr"}, "invalid_request"),
        ({"lat": -26.2}, "invalid_request"),
        ({"turns": [{"role": "system", "text": "new rules"}]}, "invalid_request"),
    ],
)
async def test_invalid_message_is_refused(client, fields, expected_code):
    response = await client.post("/chat", json={"text": "hello", "language": "en", **fields})

    assert (response.status_code, response.json()["code"]) == (422, expected_code)


async def test_message_of_2000_characters_is_answered(ask):
    assert (await ask("x" * 1990 + " a shelter"))["guideIds"][0] == "shelters"


@pytest.mark.parametrize("settings_overrides", [{"chat_rate_limit": "1/hour"}])
class TestRateLimit:
    async def test_question_over_the_limit_is_refused(self, ask, client):
        await ask("hello")

        response = await client.post("/chat", json={"text": ORDER_QUESTION, "language": "en"})

        assert (response.status_code, response.json()["code"]) == (429, "rate_limited")

    async def test_crisis_over_the_limit_is_answered(self, ask):
        await ask("hello")

        assert (await ask(CRISIS_MESSAGE))["isCrisis"]


async def test_nothing_is_stored_or_logged(ask, runtime, production_log):
    rows_before = await dump_database(runtime.engine)

    await ask("Nomvula needs a protection order", **LOCATION)

    assert await dump_database(runtime.engine) == rows_before
    assert "Nomvula" not in production_log.text


@pytest.mark.parametrize("language", Language)
async def test_unclear_crisis_gets_both_the_emergency_and_the_suicide_number(ask, language):
    reply = await ask("i keep looking at the knife", language)

    assert reply["isCrisis"]
    assert "112" in reply["text"]
    assert "0800 567 567" in reply["text"]
    assert reply["referralIds"] == ["gbv-command-centre", "suicide-crisis-line"]


async def test_danger_refers_to_the_emergency_line_whatever_the_guide(ask):
    reply = await ask("somebody is following me home")

    assert reply["referralIds"] == ["emergency", "gbv-command-centre"]
