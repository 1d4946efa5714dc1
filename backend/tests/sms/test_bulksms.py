from contextlib import aclosing
from dataclasses import replace

import pytest

from nawe.providers.bulksms import BulkSmsGateway
from nawe.providers.sms import SmsFailureReason, SmsGatewayError, SmsOutcome, SmsStatus, SmsSubmission
from tests.support.servers import reserve_unavailable_port

SUBMISSION = SmsSubmission(to="+27825550148", body="Renée š 🌻", deduplication_id=4711, reference="reference")


async def send_sms(url, submission=SUBMISSION):
    async with aclosing(BulkSmsGateway(url, "id", "secret")) as gateway:
        return await gateway.send_sms(submission)


async def test_sends_the_documented_request(bulksms_server):
    assert await send_sms(bulksms_server.url) == SmsOutcome(SmsStatus.SENT)
    assert bulksms_server.requests == [
        {
            "query": {"deduplication-id": "4711", "auto-unicode": "true"},
            "authorization": "Basic aWQ6c2VjcmV0",
            "json": [
                {
                    "to": "+27825550148",
                    "body": "Renée š 🌻",
                    "userSuppliedId": "reference",
                    "longMessageMaxParts": 6,
                }
            ],
        }
    ]


async def test_a_body_cannot_hold_template_syntax(bulksms_server):
    await send_sms(bulksms_server.url, replace(SUBMISSION, body="{F0######} https://nawe.test/t/abc"))
    assert bulksms_server.requests[0]["json"][0]["body"] == "(F0######) https://nawe.test/t/abc"


async def test_an_invalid_request_fails_permanently(bulksms_server):
    bulksms_server.status_code = 400
    assert await send_sms(bulksms_server.url) == SmsOutcome(SmsStatus.FAILED, SmsFailureReason.REJECTED)


@pytest.mark.parametrize("status_code", [401, 403, 429, 500, 503])
async def test_other_refusals_are_retryable(bulksms_server, status_code):
    bulksms_server.status_code = status_code
    with pytest.raises(SmsGatewayError, match=str(status_code)):
        await send_sms(bulksms_server.url)


@pytest.mark.parametrize("body", [[], {"title": "ok"}])
async def test_an_unexpected_body_is_not_a_confirmation(bulksms_server, body):
    bulksms_server.body = body
    with pytest.raises(SmsGatewayError, match="unexpected body"):
        await send_sms(bulksms_server.url)


async def test_a_refused_connection_is_retryable():
    with reserve_unavailable_port() as port, pytest.raises(SmsGatewayError, match="ConnectError"):
        await send_sms(f"http://127.0.0.1:{port}/v1")
