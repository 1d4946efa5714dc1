"""The route with an assistant that is slow, fails or misbehaves."""

import pytest

from nawe.chat.content import load_guide_texts
from nawe.languages import Language
from nawe_dev.fake_assistant import CANNED_REPLIES, FakeAssistant, FakeAssistantMode

UNAVAILABLE_MODES = [FakeAssistantMode.SLOW, FakeAssistantMode.FAILING]


@pytest.fixture
def settings_overrides():
    return {"assistant_timeout_seconds": 0.05}


@pytest.fixture
def provider_overrides(mode):
    return {"assistant": FakeAssistant(mode)}


@pytest.mark.parametrize("mode", [FakeAssistantMode.CANNED])
async def test_valid_reply_reaches_the_app(ask):
    assert (await ask("i need a lawyer", "xh"))["text"] == CANNED_REPLIES[Language.XHOSA]


@pytest.mark.parametrize("mode", [mode for mode in FakeAssistantMode if mode is not FakeAssistantMode.CANNED])
async def test_guide_answers_in_place_of_a_missing_or_defective_reply(ask):
    guide = load_guide_texts(Language.ZULU)["free-legal-help"]

    reply = await ask("ngidinga ummeli", "zu")

    assert reply["text"].startswith(guide.summary)
    assert reply["text"].endswith(guide.steps[-1])
    assert reply["referralIds"] == ["legal-aid", "gbv-command-centre"]


@pytest.mark.parametrize("mode", FakeAssistantMode)
async def test_crisis_is_flagged_whatever_the_assistant_does(ask):
    assert (await ask("i want to kill myself"))["isCrisis"]


@pytest.mark.parametrize("mode", UNAVAILABLE_MODES)
async def test_failure_is_reported_if_no_guide_can_answer_instead(client):
    response = await client.post("/chat", json={"text": "who won the soccer", "language": "en"})

    assert (response.status_code, response.json()["code"]) == (503, "assistant_unavailable")
