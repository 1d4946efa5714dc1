"""The BulkSMS JSON API, version 1: https://www.bulksms.com/developer/json/v1/"""

import asyncio
from http import HTTPStatus

import httpx
from pydantic import TypeAdapter, ValidationError

from nawe.providers.sms import SmsFailureReason, SmsGatewayError, SmsOutcome, SmsStatus, SmsSubmission
from nawe.schemas import Schema

CLIENT_COUNT = 100
REQUEST_TIMEOUT_SECONDS = 10

# The provider's default of 3 parts holds only 201 characters once a name forces Unicode.
_MAX_MESSAGE_PARTS = 6


class BulkSmsStatus(Schema):
    type: str
    subtype: str | None = None


class BulkSmsMessage(Schema):
    """The fields that we read from a submission's response and from a delivery report."""

    status: BulkSmsStatus
    user_supplied_id: str | None = None

    def get_outcome(self) -> SmsOutcome:
        if self.status.type == "DELIVERED":
            return SmsOutcome(SmsStatus.DELIVERED)
        if self.status.type != "FAILED":
            return SmsOutcome(SmsStatus.SENT)
        is_blocked = self.status.subtype == "BLOCKED"
        return SmsOutcome(
            SmsStatus.FAILED, SmsFailureReason.BLOCKED if is_blocked else SmsFailureReason.UNDELIVERABLE
        )


_RESPONSE_ADAPTER = TypeAdapter(tuple[BulkSmsMessage])


class BulkSmsGateway:
    def __init__(self, base_url: str, token_id: str, token_secret: str) -> None:
        self._base_url = base_url
        self._auth = httpx.BasicAuth(token_id, token_secret)
        self._ssl_context = httpx.create_ssl_context()
        # httpx scans its whole pool for every request, which is quadratic in a burst. One client per
        # connection avoids that. The stack order reuses warm connections first.
        self._idle_clients: list[httpx.AsyncClient] = []
        self._client_semaphore = asyncio.Semaphore(CLIENT_COUNT)

    async def send_sms(self, submission: SmsSubmission) -> SmsOutcome:
        response = await self._post_message(submission)
        if response.status_code == HTTPStatus.BAD_REQUEST:
            return SmsOutcome(SmsStatus.FAILED, SmsFailureReason.REJECTED)
        # 401 and 403 are retried too: an operator can fix the credentials or buy credits.
        if not response.is_success:
            raise SmsGatewayError(f"BulkSMS answered status_code={response.status_code}")
        try:
            (message,) = _RESPONSE_ADAPTER.validate_json(response.content)
        except ValidationError as error:
            raise SmsGatewayError("BulkSMS answered with an unexpected body") from error
        return message.get_outcome()

    async def aclose(self) -> None:
        while self._idle_clients:
            await self._idle_clients.pop().aclose()

    async def _post_message(self, submission: SmsSubmission) -> httpx.Response:
        message = {
            "to": submission.to,
            # Braces are the provider's template syntax.
            "body": submission.body.replace("{", "(").replace("}", ")"),
            "userSuppliedId": submission.reference,
            "longMessageMaxParts": _MAX_MESSAGE_PARTS,
        }
        parameters = {"deduplication-id": str(submission.deduplication_id), "auto-unicode": "true"}
        async with self._client_semaphore:
            client = self._idle_clients.pop() if self._idle_clients else self._create_client()
            try:
                return await client.post("/messages", params=parameters, json=[message])
            except httpx.HTTPError as error:
                raise SmsGatewayError(f"BulkSMS request failed with {type(error).__name__}") from error
            finally:
                self._idle_clients.append(client)

    def _create_client(self) -> httpx.AsyncClient:
        return httpx.AsyncClient(
            base_url=self._base_url,
            auth=self._auth,
            verify=self._ssl_context,
            timeout=REQUEST_TIMEOUT_SECONDS,
        )
