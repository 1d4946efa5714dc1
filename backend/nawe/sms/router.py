"""The SMS provider's delivery reports."""

from typing import Annotated

from fastapi import APIRouter, Body, Depends

from nawe.body_limits import limit_body_size
from nawe.dependencies import CurrentRuntime
from nawe.providers.bulksms import BulkSmsMessage
from nawe.sms.delivery import record_outcomes
from nawe.sms.webhooks import require_webhook_secret

MAX_REPORT_COUNT = 100
MAX_BODY_SIZE_BYTES = 256 * 1024

router = APIRouter(tags=["sms"], dependencies=[Depends(require_webhook_secret)])


@router.post("/sms/delivery-reports")
@limit_body_size(MAX_BODY_SIZE_BYTES)
async def receive_delivery_reports(
    reports: Annotated[list[BulkSmsMessage], Body(max_length=MAX_REPORT_COUNT)], runtime: CurrentRuntime
) -> None:
    """Reports about unknown messages are acknowledged and ignored."""
    await record_outcomes(
        runtime,
        [(report.user_supplied_id, report.get_outcome()) for report in reports if report.user_supplied_id],
    )
