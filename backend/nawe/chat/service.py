"""One chat exchange. Nothing of it is stored, and no text is logged."""

import asyncio
from http import HTTPStatus

import structlog
from sqlalchemy.exc import SQLAlchemyError

from nawe.chat.analysis import Analysis, analyze_message, mentions_crisis
from nawe.chat.content import load_guide_texts
from nawe.chat.guide_assistant import compose_guide_reply
from nawe.chat.masking import mask_identifiers
from nawe.chat.pacing import Pacer
from nawe.chat.referrals import choose_referrals
from nawe.chat.reply_validation import find_reply_defect
from nawe.chat.schemas import MAX_MESSAGE_LENGTH, ChatRequest, ChatResponse
from nawe.errors import ApiError
from nawe.providers.assistant import AssistantError, AssistantReply, AssistantRequest, AssistantTurn, Intent
from nawe.rate_limits import RateLimit
from nawe.runtime import Runtime
from nawe.service_directory.geo import Point
from nawe.service_directory.schemas import ServicePoint

MAX_FORWARDED_TURN_COUNT = 6
REFERRAL_TIMEOUT_SECONDS = 3

logger = structlog.get_logger()


def _validate_text(text: str) -> None:
    length = len(text.strip())
    if length == 0:
        raise ApiError(HTTPStatus.UNPROCESSABLE_ENTITY, "message_empty", "text must not be empty")
    if length > MAX_MESSAGE_LENGTH:
        raise ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            "message_too_long",
            f"text has {length} characters; the maximum is {MAX_MESSAGE_LENGTH}",
        )


async def _find_referrals(
    runtime: Runtime, chat: ChatRequest, analysis: Analysis, user_text: str
) -> list[ServicePoint]:
    if analysis.intent in {Intent.GREETING, Intent.THANKS}:
        return []
    point = None if chat.lat is None or chat.lng is None else Point(chat.lat, chat.lng)
    try:
        async with asyncio.timeout(REFERRAL_TIMEOUT_SECONDS), runtime.sessions() as db:
            return await choose_referrals(db, analysis, point, user_text)
    except (SQLAlchemyError, TimeoutError) as error:
        # The answer and the crisis flag need no database, so they are still returned.
        logger.error("chat_referrals_unavailable", error_type=type(error).__name__)
        return []


def _build_assistant_request(
    chat: ChatRequest, analysis: Analysis, referrals: list[ServicePoint]
) -> AssistantRequest:
    guide_texts = load_guide_texts(chat.language)
    return AssistantRequest(
        language=chat.language,
        text=mask_identifiers(chat.text.strip()),
        turns=tuple(
            AssistantTurn(turn.role, mask_identifiers(turn.text))
            for turn in chat.turns[-MAX_FORWARDED_TURN_COUNT:]
        ),
        intent=analysis.intent,
        guides=tuple(guide_texts[guide_id] for guide_id in analysis.guide_ids),
        passages=analysis.passages,
        referrals={f"referral-{index}": service.category for index, service in enumerate(referrals, 1)},
    )


async def _ask_assistant(runtime: Runtime, request: AssistantRequest) -> AssistantReply:
    """Return the assistant's reply if it passes validation, and otherwise the guide's answer."""
    guide_reply = compose_guide_reply(request)
    try:
        async with asyncio.timeout(runtime.settings.assistant_timeout_seconds):
            reply = await runtime.providers.assistant.write_reply(request)
    except (AssistantError, TimeoutError) as error:
        logger.warning("assistant_unavailable", reason=str(error) or "timeout")
        if request.intent is Intent.UNMATCHED:
            raise ApiError(
                HTTPStatus.SERVICE_UNAVAILABLE, "assistant_unavailable", "the assistant did not answer"
            ) from None
        return guide_reply
    if reply == guide_reply:
        return reply
    defect = find_reply_defect(reply, request)
    if defect:
        logger.warning("assistant_reply_replaced", defect=defect)
    return AssistantReply(
        text=guide_reply.text if defect else reply.text,
        is_crisis=reply.is_crisis or mentions_crisis(reply.text),
    )


async def answer_message(
    runtime: Runtime, pacer: Pacer, chat: ChatRequest, client_address: str
) -> ChatResponse:
    _validate_text(chat.text)
    earlier_texts = [turn.text for turn in chat.turns[-MAX_FORWARDED_TURN_COUNT:] if turn.role == "user"]
    async with pacer.pace_work():
        analysis = analyze_message(chat.text, chat.language, earlier_texts)
    limit = RateLimit("chat", runtime.settings.chat_rate_limit)
    if analysis.is_crisis:
        # Users share addresses, so over the limit a crisis loses only the database lookup.
        is_within_limit = await runtime.rate_limiter.try_acquire(limit, client_address)
    else:
        await runtime.rate_limiter.enforce_limit(limit, client_address)
        is_within_limit = True

    user_text = "\n".join([*earlier_texts, chat.text])
    referrals = await _find_referrals(runtime, chat, analysis, user_text) if is_within_limit else []
    request = _build_assistant_request(chat, analysis, referrals)
    # A crisis gets the fixed wording at once, without waiting for a model.
    reply = compose_guide_reply(request) if analysis.is_crisis else await _ask_assistant(runtime, request)
    return ChatResponse(
        text=reply.text,
        referral_ids=[service.id for service in referrals],
        guide_ids=list(analysis.guide_ids),
        is_crisis=analysis.is_crisis or reply.is_crisis,
    )
