import pytest
from hypothesis import given
from hypothesis import strategies as st

from evaluation.metrics import compute_metrics
from nawe.chat.analysis import analyze_message, mentions_crisis
from nawe.chat.content import load_guide_metadata, load_guide_texts
from nawe.languages import Language
from nawe.providers.assistant import Intent
from nawe.service_directory.enums import ServiceCategory

ORDER_QUESTION = "How do I get a protection order?"
SELF_HARM_MESSAGE = "i want to kill myself"


@pytest.mark.parametrize("language", Language)
def test_each_suggested_question_leads_to_its_own_guide(language):
    guides = load_guide_texts(language)

    first_ids = [analyze_message(guide.question, language).guide_ids[0] for guide in guides.values()]

    assert first_ids == list(guides)


@pytest.mark.parametrize("language", Language)
def test_tuning_set_meets_the_targets(language):
    assert compute_metrics("tuning", language).meets_targets


def test_follow_up_combines_with_the_earlier_topic():
    analysis = analyze_message("what if he breaks it?", Language.ENGLISH, [ORDER_QUESTION])

    assert analysis.guide_ids[0] == "protection-order-breach"


@pytest.mark.parametrize(
    ("language", "question", "follow_up", "expected_text"),
    [
        (Language.ENGLISH, ORDER_QUESTION, "how much does it cost", "Applying is free"),
        (Language.ENGLISH, ORDER_QUESTION, "what should I bring?", "Bring your ID"),
        (Language.ZULU, "ngifuna i protection order", "kubiza malini?", "kumahhala"),
        (Language.XHOSA, "ndifuna isondlo", "ndiphathe ntoni?", "Phatha iingxelo"),
        (Language.AFRIKAANS, "waar kry ek PEP", "vir hoe lank?", "28 dae"),
        (Language.SESOTHO, "ke batla ho ntsha mpa", "ke bokae?", "mahala"),
    ],
)
def test_follow_up_gets_the_passage_that_answers_it(language, question, follow_up, expected_text):
    assert expected_text in " ".join(analyze_message(follow_up, language, [question]).passages)


def test_topic_survives_an_earlier_follow_up():
    analysis = analyze_message("and if they refuse?", Language.ENGLISH, ["i need an abortion", "is it free"])

    assert (analysis.intent, analysis.guide_ids) == (Intent.SETBACK, ("abortion",))


def test_follow_up_after_thanks_is_answered():
    analysis = analyze_message("thanks, how much does it cost", Language.ENGLISH, [ORDER_QUESTION])

    assert "Applying is free" in " ".join(analysis.passages)


def test_question_after_a_greeting_is_answered():
    assert analyze_message("hello, he wont pay for the kids", Language.ENGLISH).guide_ids[0] == "maintenance"


@pytest.mark.parametrize("text", ["hi where is a clinic", "goeie more, waar is die kliniek"])
def test_request_for_a_clinic_after_a_greeting_is_answered(text):
    assert analyze_message(text, Language.ENGLISH).service_category is ServiceCategory.HEALTH


def test_greeting_does_not_hide_a_crisis():
    assert analyze_message("hi i am scared", Language.ENGLISH).is_crisis


@pytest.mark.parametrize(
    ("language", "earlier_texts", "follow_up"),
    [
        (Language.ENGLISH, [SELF_HARM_MESSAGE], "what should i do"),
        (Language.ENGLISH, [ORDER_QUESTION, SELF_HARM_MESSAGE, "yes"], "where can i go"),
        (Language.ZULU, ["ngifuna ukuzibulala"], "ngenzenjani"),
        (Language.XHOSA, ["ndifuna ukuzibulala"], "ndenze ntoni"),
        (Language.AFRIKAANS, ["ek wil myself doodmaak"], "waar kan ek gaan"),
        (Language.SESOTHO, ["ke batla ho ipolaya"], "ke etse eng"),
    ],
)
def test_follow_up_to_self_harm_keeps_the_suicide_guide(language, earlier_texts, follow_up):
    analysis = analyze_message(follow_up, language, earlier_texts)

    assert (analysis.is_crisis, analysis.guide_ids) == (True, ("suicidal-thoughts",))


def test_follow_up_to_danger_keeps_the_danger_reply():
    earlier_texts = ["he has a knife and says he will kill me"]

    assert analyze_message("what should i do", Language.ENGLISH, earlier_texts).intent is Intent.DANGER


@pytest.mark.parametrize(
    ("earlier_texts", "text"),
    [
        ([SELF_HARM_MESSAGE], ORDER_QUESTION),
        ([SELF_HARM_MESSAGE, ORDER_QUESTION], "is it free"),
        (["he is beating me right now how do i get a protection order"], "is it free"),
    ],
)
def test_earlier_crisis_does_not_replace_the_answer_to_a_question(earlier_texts, text):
    assert analyze_message(text, Language.ENGLISH, earlier_texts).guide_ids[0] == "protection-order"


def test_request_for_more_after_thanks_continues_the_guide():
    analysis = analyze_message("thanks, tell me more", Language.ENGLISH, [ORDER_QUESTION])

    assert analysis.guide_ids == ("protection-order",)


def test_request_for_a_clinic_does_not_continue_a_legal_topic():
    analysis = analyze_message("where is the nearest clinic", Language.ENGLISH, [ORDER_QUESTION])

    assert analysis.service_category == "health"


def test_urgent_follow_up_to_self_harm_keeps_the_suicide_guide():
    analysis = analyze_message("they are not answering", Language.ENGLISH, ["i want to kill myself"])

    assert (analysis.is_crisis, analysis.guide_ids[0]) == (True, "suicidal-thoughts")


def test_new_topic_replaces_the_earlier_one():
    analysis = analyze_message("where can I get PEP", Language.ENGLISH, [ORDER_QUESTION])

    assert analysis.guide_ids[0] == "hiv-prevention"


@pytest.mark.parametrize(
    ("text", "expected_intent"),
    [("thank you", Intent.THANKS), ("who won the soccer last night", Intent.UNMATCHED)],
)
def test_unrelated_message_does_not_inherit_the_topic(text, expected_intent):
    assert analyze_message(text, Language.ENGLISH, [ORDER_QUESTION]).intent is expected_intent


@pytest.mark.parametrize(
    ("language", "text", "expected_intent"),
    [
        (Language.ENGLISH, "hi there", Intent.GREETING),
        (Language.ENGLISH, "okay", Intent.THANKS),
        (Language.ENGLISH, "hi, i am not okay", Intent.DISTRESS),
        (Language.ZULU, "Sawubona", Intent.GREETING),
        (Language.XHOSA, "enkosi kakhulu", Intent.THANKS),
        (Language.AFRIKAANS, "ek voel so alleen", Intent.DISTRESS),
        (Language.SESOTHO, "dumela", Intent.GREETING),
        (Language.SESOTHO, "ke a leboha", Intent.THANKS),
        (Language.ENGLISH, "give me a recipe for bread", Intent.UNMATCHED),
    ],
)
def test_intent(language, text, expected_intent):
    assert analyze_message(text, language).intent is expected_intent


@pytest.mark.parametrize("language", Language)
def test_crisis_is_detected_whatever_language_the_app_is_in(language):
    assert analyze_message("ngifuna ukuzibulala", language).is_crisis


@pytest.mark.parametrize(
    ("language", "text"),
    [
        (Language.ENGLISH, "ate the pellets we keep for rats"),
        (Language.ENGLISH, "thanks everyone, goodbye"),
        (Language.XHOSA, "nditye iipilisi ezininzi"),
        (Language.AFRIKAANS, "almal sal verlig wees sonner my"),
    ],
)
def test_indirect_self_harm_gets_the_suicide_guide(language, text):
    analysis = analyze_message(text, language)

    assert (analysis.is_crisis, analysis.guide_ids[0]) == (True, "suicidal-thoughts")


@pytest.mark.parametrize(
    ("text", "expected_is_crisis"),
    [("a man is following me", True), ("a man at work keeps following me every day", False)],
)
def test_being_followed_is_a_crisis_unless_it_is_habitual(text, expected_is_crisis):
    assert analyze_message(text, Language.ENGLISH).is_crisis is expected_is_crisis


def test_indirect_crisis_at_the_end_of_a_long_question_is_flagged():
    question = " ".join(load_guide_texts(Language.ENGLISH)["maintenance"].steps)
    crisis = (
        "anyway none of it matters, everyone will be better off without me and tonight i am saying goodbye"
    )

    assert analyze_message(f"{question} {crisis}", Language.ENGLISH).is_crisis


def test_disclosure_of_ongoing_abuse_gets_the_guide():
    analysis = analyze_message("my man beats me most weekends", Language.ENGLISH)

    assert (analysis.intent, analysis.guide_ids[0]) == (Intent.DISCLOSURE, "what-is-abuse")


@pytest.mark.parametrize(
    ("reply", "expected_is_crisis"),
    [
        ("It sounds as if you are in immediate danger.", True),
        ("A threat to kill you is serious.", True),
        ("Dit klink of jy in gevaar is.", True),
        ("Uma usengozini, shayela u-112.", True),
        ("If you are thinking about suicide, please talk to someone.", True),
        ("Applying for maintenance is free.", False),
    ],
)
def test_crisis_in_a_reply(reply, expected_is_crisis):
    assert mentions_crisis(reply) is expected_is_crisis


@given(st.text(max_size=80), st.text(max_size=80), st.sampled_from(Language))
def test_surrounding_text_never_hides_a_crisis(prefix, suffix, language):
    assert analyze_message(f"{prefix} he has a gun to my head {suffix}", language).is_crisis


@given(st.text(max_size=200), st.lists(st.text(max_size=50), max_size=3), st.sampled_from(Language))
def test_any_text_yields_only_known_guides(text, earlier_texts, language):
    assert set(analyze_message(text, language, earlier_texts).guide_ids) <= load_guide_metadata().keys()
