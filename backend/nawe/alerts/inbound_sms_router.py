"""The SMS provider's webhook for received messages."""

from typing import Annotated

import structlog
from fastapi import APIRouter, Body, Depends
from pydantic import BaseModel, JsonValue

from nawe.alerts.inbound_sms import authenticate_sms
from nawe.alerts.starting import start_alerts
from nawe.dependencies import CurrentRuntime, DbSession
from nawe.sms.webhooks import require_webhook_secret

MAX_MESSAGE_COUNT = 100

logger = structlog.get_logger()
router = APIRouter(prefix="/alerts", tags=["alerts"], dependencies=[Depends(require_webhook_secret)])


class ReceivedSms(BaseModel):
    """Accepts any `body`, because the provider discards the whole batch after a 4xx response."""

    body: JsonValue = None


@router.post("/inbound-sms")
async def receive_inbound_sms(
    messages: Annotated[list[ReceivedSms], Body(max_length=MAX_MESSAGE_COUNT)],
    runtime: CurrentRuntime,
    db: DbSession,
) -> None:
    """A message without an authentic code is acknowledged and ignored."""
    candidates = [
        await authenticate_sms(db, message.body) for message in messages if isinstance(message.body, str)
    ]
    if starts := [start for start in candidates if start is not None]:
        for error in filter(None, await start_alerts(runtime, db, starts)):
            logger.warning("inbound_sms_refused", code=error.code)
