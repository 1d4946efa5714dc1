"""The chat route. It reads no Authorization header, so it cannot know who is writing."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI

from nawe.chat import service
from nawe.chat.analysis import load_indexes
from nawe.chat.schemas import ChatRequest, ChatResponse
from nawe.dependencies import ClientAddress, CurrentRuntime


@asynccontextmanager
async def _lifespan(_app: FastAPI) -> AsyncIterator[None]:
    load_indexes()
    yield


router = APIRouter(tags=["chat"], lifespan=_lifespan)


@router.post("/chat")
async def send_chat_message(
    chat: ChatRequest, runtime: CurrentRuntime, client_address: ClientAddress
) -> ChatResponse:
    return await service.answer_message(runtime, chat, client_address)
