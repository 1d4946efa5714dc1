"""A stand-in for BulkSMS JSON v1, written from its documentation, with switchable faults."""

import asyncio
import itertools
from dataclasses import dataclass, field
from enum import StrEnum
from typing import Annotated

import httpx
from fastapi import APIRouter, Depends, HTTPException, Query
from fastapi.security import HTTPBasic, HTTPBasicCredentials
from pydantic import BaseModel, Field

TOKEN_ID = "development-token-id"
TOKEN_SECRET = "development-token-secret"
DELIVERY_INTERVAL_SECONDS = 0.5
REPORT_BATCH_SIZE = 10
STALL_SECONDS = 60
# Messages to these numbers are accepted and then reported as failed with the given subtype.
FAILURE_SUBTYPE_BY_PHONE = {"+27825550198": "HANDSET_ERROR", "+27825550199": "BLOCKED"}


class FaultMode(StrEnum):
    NONE = "none"
    TIMEOUT = "timeout"
    SERVER_ERROR = "server-error"
    ACCEPT_WITHOUT_RESPONSE = "accept-without-response"


class Submission(BaseModel):
    to: str
    body: str
    user_supplied_id: str | None = Field(default=None, alias="userSuppliedId", max_length=20)


class Status(BaseModel):
    id: str
    type: str
    subtype: str | None = None


class Message(Submission):
    id: str
    type: str = "SENT"
    status: Status


@dataclass
class SmsStandIn:
    delivery_report_url: str
    fault_mode: FaultMode = FaultMode.NONE
    fault_count: int = 0
    """Submissions that arrived since a fault mode was set."""
    messages: list[Message] = field(default_factory=list)
    messages_by_deduplication_id: dict[int, list[Message]] = field(default_factory=dict)
    message_ids: "itertools.count[int]" = field(default_factory=lambda: itertools.count(1))
    unreported_messages: list[Message] = field(default_factory=list)

    def accept_submission(self, submission: Submission) -> Message:
        message = Message(
            **submission.model_dump(by_alias=True),
            id=str(next(self.message_ids)),
            status=Status(id="ACCEPTED.null", type="ACCEPTED"),
        )
        self.messages.append(message)
        return message

    async def send_delivery_reports(self) -> None:
        """Post pending reports in batches until cancelled, keeping those that the API does not accept."""
        async with httpx.AsyncClient() as client:
            while True:
                await asyncio.sleep(DELIVERY_INTERVAL_SECONDS)
                while batch := self.unreported_messages[:REPORT_BATCH_SIZE]:
                    try:
                        reports = [create_delivery_report(message) for message in batch]
                        (await client.post(self.delivery_report_url, json=reports)).raise_for_status()
                    except httpx.HTTPError:
                        break
                    del self.unreported_messages[: len(batch)]


def create_delivery_report(message: Message) -> dict[str, object]:
    subtype = FAILURE_SUBTYPE_BY_PHONE.get(message.to)
    status_type = "FAILED" if subtype else "DELIVERED"
    status = Status(id=f"{status_type}.{subtype or 'null'}", type=status_type, subtype=subtype)
    return message.model_copy(update={"status": status}).model_dump(by_alias=True)


def check_credentials(credentials: Annotated[HTTPBasicCredentials, Depends(HTTPBasic())]) -> None:
    if (credentials.username, credentials.password) != (TOKEN_ID, TOKEN_SECRET):
        raise HTTPException(401, "token id or secret does not match")


def create_sms_router(stand_in: SmsStandIn) -> APIRouter:
    router = APIRouter()

    @router.post("/v1/messages", status_code=201, dependencies=[Depends(check_credentials)])
    async def submit_messages(
        submissions: list[Submission],
        deduplication_id: Annotated[
            int | None, Query(alias="deduplication-id", ge=-(2**31), lt=2**31)
        ] = None,
    ) -> list[Message]:
        if stand_in.fault_mode is not FaultMode.NONE:
            stand_in.fault_count += 1
        if stand_in.fault_mode is FaultMode.TIMEOUT:
            await asyncio.sleep(STALL_SECONDS)
            raise HTTPException(504, f"fault_mode={FaultMode.TIMEOUT}")
        if stand_in.fault_mode is FaultMode.SERVER_ERROR:
            raise HTTPException(500, f"fault_mode={FaultMode.SERVER_ERROR}")
        if deduplication_id in stand_in.messages_by_deduplication_id:
            return stand_in.messages_by_deduplication_id[deduplication_id]

        messages = [stand_in.accept_submission(submission) for submission in submissions]
        if deduplication_id is not None:
            stand_in.messages_by_deduplication_id[deduplication_id] = messages
        if stand_in.fault_mode is FaultMode.ACCEPT_WITHOUT_RESPONSE:
            await asyncio.sleep(STALL_SECONDS)
        stand_in.unreported_messages.extend(messages)
        return messages

    @router.get("/messages")
    async def list_messages() -> list[dict[str, str]]:
        return [{"to": message.to, "body": message.body} for message in stand_in.messages]

    @router.put("/fault-mode/{fault_mode}", status_code=204)
    async def set_fault_mode(fault_mode: FaultMode) -> None:
        stand_in.fault_mode, stand_in.fault_count = fault_mode, 0

    @router.get("/fault-count")
    async def get_fault_count() -> int:
        return stand_in.fault_count

    return router
