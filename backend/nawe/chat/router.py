"""The chat route. It reads no Authorization header, so it cannot know who is writing."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI, Request

from nawe.chat import service
from nawe.chat.analysis import load_indexes
from nawe.chat.pacing import Pacer
from nawe.chat.schemas import ChatRequest, ChatResponse
from nawe.dependencies import ClientAddress, CurrentRuntime


@asynccontextmanager
async def _lifespan(app: FastAPI) -> AsyncIterator[None]:
    load_indexes()
    app.state.chat_pacer = Pacer()
    yield


router = APIRouter(tags=["chat"], lifespan=_lifespan)


@router.post("/chat")
async def send_chat_message(
    chat: ChatRequest, request: Request, runtime: CurrentRuntime, client_address: ClientAddress
) -> ChatResponse:
    pacer: Pacer = request.app.state.chat_pacer
    with pacer.count_request():
        return await service.answer_message(runtime, pacer, chat, client_address)
