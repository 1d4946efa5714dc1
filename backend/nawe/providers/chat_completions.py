"""An assistant backed by a chat-completions server, such as vLLM or llama.cpp."""

import time
from http import HTTPStatus
from itertools import dropwhile, groupby

import httpx
from pydantic import BaseModel, ConfigDict, Field, ValidationError

from nawe.chat.prompt import build_system_prompt
from nawe.providers.assistant import AssistantError, AssistantReply, AssistantRequest, AssistantTurn

MAX_REPLY_TOKEN_COUNT = 900
MAX_RETRY_AFTER_SECONDS = 300


class _ModelReply(BaseModel):
    model_config = ConfigDict(extra="forbid")

    text: str
    referral_ids: list[str] = Field(alias="referralIds")
    is_crisis: bool = Field(alias="isCrisis")


class _Message(BaseModel):
    content: str


class _Choice(BaseModel):
    message: _Message
    finish_reason: str


class _Completion(BaseModel):
    choices: list[_Choice] = Field(min_length=1)


_RESPONSE_FORMAT = {
    "type": "json_schema",
    "json_schema": {"name": "reply", "schema": _ModelReply.model_json_schema()},
}


def _build_messages(request: AssistantRequest) -> list[dict[str, str]]:
    """Many chat templates refuse a conversation unless its roles alternate, starting with the user."""
    turns = [*request.turns, AssistantTurn("user", request.text)]
    turns_from_first_question = dropwhile(lambda turn: turn.role != "user", turns)
    return [
        {"role": "system", "content": build_system_prompt(request)},
        *(
            {"role": role, "content": "\n\n".join(turn.text for turn in group)}
            for role, group in groupby(turns_from_first_question, lambda turn: turn.role)
        ),
    ]


def _parse_reply(body: bytes) -> AssistantReply:
    try:
        choice = _Completion.model_validate_json(body).choices[0]
        if choice.finish_reason != "stop":
            raise AssistantError("finish_reason is not 'stop'")
        reply = _ModelReply.model_validate_json(choice.message.content)
    except ValidationError:
        # A ValidationError quotes its input, which is chat text.
        raise AssistantError("the completion does not match the reply schema") from None
    return AssistantReply(reply.text.strip(), tuple(reply.referral_ids), reply.is_crisis)


class ChatCompletionsAssistant:
    def __init__(self, base_url: str, model: str, api_key: str | None, max_concurrency: int) -> None:
        self._model = model
        self._retry_time = 0.0
        self._client = httpx.AsyncClient(
            base_url=base_url,
            headers={"Authorization": f"Bearer {api_key}"} if api_key else {},
            # These servers queue without limit, so a full pool fails at once. The caller sets the deadline.
            limits=httpx.Limits(max_connections=max_concurrency),
            timeout=httpx.Timeout(None, pool=0.1),
        )

    async def write_reply(self, request: AssistantRequest) -> AssistantReply:
        if time.monotonic() < self._retry_time:
            raise AssistantError("the Retry-After interval has not elapsed")
        try:
            response = await self._client.post(
                "chat/completions",
                json={
                    "model": self._model,
                    "messages": _build_messages(request),
                    "max_tokens": MAX_REPLY_TOKEN_COUNT,
                    "stream": False,
                    "response_format": _RESPONSE_FORMAT,
                },
            )
        except httpx.HTTPError as error:
            raise AssistantError(f"the request failed with {type(error).__name__}") from None
        if response.status_code != HTTPStatus.OK:
            retry_after = response.headers.get("Retry-After", "")
            if retry_after.isdecimal():
                self._retry_time = time.monotonic() + min(int(retry_after), MAX_RETRY_AFTER_SECONDS)
            raise AssistantError(f"the server answered with status={response.status_code}")
        return _parse_reply(response.content)

    async def aclose(self) -> None:
        await self._client.aclose()
