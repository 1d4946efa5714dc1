"""The route with the production client, against a recording chat-completions server."""

import json

import pytest
from fastapi import FastAPI, Request
from fastapi.responses import JSONResponse
from pydantic import ValidationError

from nawe.chat.content import load_guide_texts
from nawe.chat.settings import ChatSettings
from nawe.languages import Language
from nawe.service_directory.enums import ServiceCategory
from tests.service_directory.factories import add_service
from tests.support.servers import run_server

QUESTION = "How do I get a protection order?"
MODEL_TEXT = "You can apply at a court for free. Ask the clerk for Form 6."
GUIDE = load_guide_texts(Language.ENGLISH)["protection-order"]


def build_completion(finish_reason="stop", **fields):
    content = json.dumps({"text": MODEL_TEXT, "referralIds": ["referral-1"], "isCrisis": False} | fields)
    return JSONResponse({"choices": [{"message": {"content": content}, "finish_reason": finish_reason}]})


class RecordingServer:
    def __init__(self):
        self.requests = []
        self.response = build_completion()
        self.app = FastAPI()
        self.app.add_api_route("/v1/chat/completions", self.record_request, methods=["POST"])

    async def record_request(self, request: Request):
        self.requests.append({"headers": dict(request.headers), "body": await request.json()})
        return self.response


@pytest.fixture
def model_server():
    return RecordingServer()


@pytest.fixture
async def settings_overrides(model_server):
    async with run_server(model_server.app) as server:
        yield {
            "assistant_url": f"{server.url}/v1",
            "assistant_model": "test-model",
            "assistant_api_key": "model-key",
        }


async def test_model_words_the_reply(ask):
    reply = await ask(QUESTION)

    assert (reply["text"], reply["isCrisis"]) == (MODEL_TEXT, False)


async def test_roles_alternate_from_the_user(ask, model_server):
    await ask(QUESTION, turns=[{"role": "assistant", "text": "Hello."}, {"role": "user", "text": "hi"}])

    assert model_server.requests[0]["body"]["messages"][1:] == [
        {"role": "user", "content": f"hi\n\n{QUESTION}"}
    ]


async def test_request_follows_the_contract(ask, model_server):
    await ask(QUESTION, turns=[{"role": "user", "text": "hi"}, {"role": "assistant", "text": "Hello."}])

    [request] = model_server.requests
    assert request["headers"]["authorization"] == "Bearer model-key"
    assert (request["body"]["model"], request["body"]["response_format"]["type"]) == (
        "test-model",
        "json_schema",
    )
    assert [message["role"] for message in request["body"]["messages"]] == [
        "system",
        "user",
        "assistant",
        "user",
    ]


async def test_prompt_holds_the_guide_in_the_chosen_language(ask, model_server):
    await ask(QUESTION, "xh")

    prompt = model_server.requests[0]["body"]["messages"][0]["content"]
    assert "isiXhosa" in prompt
    assert load_guide_texts(Language.XHOSA)["protection-order"].summary in prompt


async def test_no_identity_leaves_the_server(client, db, user, model_server):
    office = await add_service(db, name="Orlando Advice Office", category=ServiceCategory.LEGAL_AID)

    response = await client.post(
        "/chat",
        headers={**user.headers, "X-Forwarded-For": "192.0.2.44", "User-Agent": "PhoneModel/1"},
        json={
            "text": f"{QUESTION} I am on {user.phone}, ID 9001015009087",
            "language": "en",
            "turns": [{"role": "user", "text": "mail thandi@mail.example or call 082 555 0147"}],
            "lat": -26.271,
            "lng": 27.861,
        },
    )

    assert response.json()["referralIds"] == [office.id]
    [request] = model_server.requests
    identifiers = [user.token, str(user.id), user.phone[3:], "9001015009087", "thandi@", "555 0147"]
    locators = ["192.0.2.44", "PhoneModel", "26.27", "27.86", office.id, "Orlando"]
    assert [value for value in identifiers + locators if value in json.dumps(request)] == []


@pytest.mark.parametrize(
    "fields",
    [
        {"isCrisis": True},
        {"text": "It sounds like you want to end your life."},
        {"text": "", "isCrisis": True},
    ],
)
async def test_model_reply_can_set_the_crisis_flag(ask, model_server, fields):
    model_server.response = build_completion(**fields)

    assert (await ask(QUESTION))["isCrisis"]


@pytest.mark.parametrize(
    "response",
    [
        build_completion(finish_reason="length"),
        build_completion(text=None),
        build_completion(text="Call the court for free on 011 555 0199."),
        JSONResponse({"choices": []}),
        JSONResponse({"error": "Unauthorized"}, 401),
        JSONResponse({"error": {"message": "Loading model", "code": 503}}, 503),
    ],
)
async def test_guide_answers_after_an_unusable_response(ask, model_server, response, production_log):
    model_server.response = response

    assert (await ask(QUESTION))["text"].startswith(GUIDE.summary)
    assert "court" not in production_log.text


async def test_no_request_is_sent_during_retry_after(ask, model_server):
    model_server.response = JSONResponse({}, 429, {"Retry-After": "120"})

    await ask(QUESTION)
    await ask(QUESTION)

    assert len(model_server.requests) == 1


def test_url_without_a_model_is_refused():
    with pytest.raises(ValidationError, match="ASSISTANT_MODEL"):
        ChatSettings(assistant_url="http://localhost:8080/v1")
