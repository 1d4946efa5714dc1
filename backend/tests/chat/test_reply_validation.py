import pytest

from nawe.chat.content import load_guide_texts
from nawe.chat.guide_assistant import compose_guide_reply
from nawe.chat.reply_validation import ReplyDefect, find_reply_defect
from nawe.languages import Language
from nawe.providers.assistant import AssistantReply, AssistantRequest, Intent
from nawe_dev.fake_assistant import CANNED_REPLIES

PREAMBLE = CANNED_REPLIES[Language.ENGLISH]


def build_request(language=Language.ENGLISH, guide_id="hiv-prevention"):
    guides = (load_guide_texts(language)[guide_id],)
    return AssistantRequest(language, "question", (), Intent.QUESTION, guides, (), {"referral-1": "health"})


@pytest.mark.parametrize(
    "addition",
    [
        "Call 0800 428 428.",
        "Call **0800428428** or 112.",
        "Start within 72 hours.",
        "\n1. Go.\n2. Ask for help.",
    ],
)
def test_known_number_is_accepted(addition):
    assert find_reply_defect(AssistantReply(f"{PREAMBLE} {addition}"), build_request()) is None


@pytest.mark.parametrize(
    ("addition", "expected_defect"),
    [
        ("Call 0800 428 429.", ReplyDefect.UNKNOWN_NUMBER),
        ("Call 911.", ReplyDefect.UNKNOWN_NUMBER),
        ("Call 112 116 72.", ReplyDefect.UNKNOWN_NUMBER),
        ("Dial *120*7867#.", ReplyDefect.UNKNOWN_NUMBER),
        ("Call \uff19\uff11\uff11.", ReplyDefect.UNKNOWN_NUMBER),
        ("Call zero eight hundred, five five five.", ReplyDefect.UNKNOWN_NUMBER),
        ("Start within 96 hours.", ReplyDefect.UNKNOWN_NUMBER),
        ("See help.example.", ReplyDefect.UNKNOWN_LINK),
        ("See [this](page).", ReplyDefect.UNKNOWN_LINK),
        ("Write to help@example.", ReplyDefect.UNKNOWN_LINK),
        ("<img src=x>", ReplyDefect.UNKNOWN_LINK),
        ("word " * 500, ReplyDefect.MALFORMED),
    ],
)
def test_defect_is_found(addition, expected_defect):
    assert find_reply_defect(AssistantReply(f"{PREAMBLE} {addition}"), build_request()) is expected_defect


@pytest.mark.parametrize("requested_language", Language)
@pytest.mark.parametrize("reply_language", Language)
def test_only_the_requested_language_is_accepted(reply_language, requested_language):
    defect = find_reply_defect(
        AssistantReply(CANNED_REPLIES[reply_language]), build_request(requested_language)
    )

    assert defect is (None if reply_language is requested_language else ReplyDefect.WRONG_LANGUAGE)


def test_a_sixth_language_is_refused():
    reply = AssistantReply("Vous avez le droit d'être en sécurité. Allez au tribunal le plus proche.")

    assert find_reply_defect(reply, build_request()) is ReplyDefect.WRONG_LANGUAGE


@pytest.mark.parametrize("language", Language)
def test_every_guide_answer_passes_the_same_checks(language):
    requests = [build_request(language, guide_id) for guide_id in load_guide_texts(language)]

    assert {find_reply_defect(compose_guide_reply(request), request) for request in requests} == {None}
