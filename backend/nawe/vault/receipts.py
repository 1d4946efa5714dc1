"""Signed statements that a commitment existed at a time. The server keeps no copy."""

from uuid import UUID

from nawe.clock import get_current_time
from nawe.rate_limits import RateLimit
from nawe.runtime import Runtime
from nawe.signing import PublicKey, parse_public_keys
from nawe.vault.schemas import Receipt

_RECEIPT_LIMIT = RateLimit("receipts", "5000/hour")


async def issue_receipt(runtime: Runtime, user_id: UUID, commitment: str) -> Receipt:
    await runtime.rate_limiter.enforce_limit(_RECEIPT_LIMIT, str(user_id))
    received_at = get_current_time().replace(microsecond=0)
    document = runtime.signer.sign_text(
        f"nawe-evidence-receipt-v1\ncommitment: {commitment}\nreceived-at: {received_at:%Y-%m-%dT%H:%M:%SZ}\n"
    )
    return Receipt(commitment=commitment, received_at=received_at, **document.model_dump(by_alias=False))


def list_public_keys(runtime: Runtime) -> list[PublicKey]:
    return [runtime.signer.public_key, *parse_public_keys(runtime.settings.retired_signing_public_keys)]
