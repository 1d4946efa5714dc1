"""Authentication of the SMS provider's webhooks."""

import hmac
from http import HTTPStatus
from typing import Annotated

from fastapi import Depends
from fastapi.security import APIKeyQuery

from nawe.dependencies import CurrentRuntime
from nawe.errors import ApiError

# BulkSMS does not sign its calls, and advises a secret in the URL.
_secret_scheme = APIKeyQuery(name="secret", scheme_name="SmsWebhookSecret", auto_error=False)


async def require_webhook_secret(
    runtime: CurrentRuntime, secret: Annotated[str | None, Depends(_secret_scheme)]
) -> None:
    valid_secrets = runtime.settings.sms_webhook_secret.get_secret_value().split(",")
    if secret is None or not any(
        hmac.compare_digest(secret.encode(), valid_secret.strip().encode()) for valid_secret in valid_secrets
    ):
        raise ApiError(HTTPStatus.UNAUTHORIZED, "unauthenticated", "secret is missing or does not match")
