"""Registration and replacement of the wrapped vault key."""

import base64
import hashlib
import hmac
from http import HTTPStatus

from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from nawe.accounts.locking import lock_user
from nawe.accounts.models import User, VaultKey
from nawe.accounts.schemas import VaultKeyRequest
from nawe.errors import ApiError
from nawe.rate_limits import RateLimit
from nawe.runtime import Runtime

_PIN_PROOF_LIMIT = RateLimit("pin-proof", "20/hour")


def hash_recovery_id(recovery_id: str) -> bytes:
    """The id is unguessable, so the hash needs no key, and a restore survives the loss of LOOKUP_HASH_KEY."""
    return hashlib.sha256(bytes.fromhex(recovery_id)).digest()


def is_pin_proof_correct(key: VaultKey, pin_proof: str) -> bool:
    return hmac.compare_digest(key.pin_hash, hashlib.sha256(bytes.fromhex(pin_proof)).digest())


async def require_pin_proof(runtime: Runtime, key: VaultKey, pin_proof: str | None) -> None:
    await runtime.rate_limiter.enforce_limit(_PIN_PROOF_LIMIT, str(key.user_id))
    if pin_proof is None or not is_pin_proof_correct(key, pin_proof):
        raise ApiError(HTTPStatus.FORBIDDEN, "wrong_pin_proof", "the PIN proof is missing or does not match")


async def save_vault_key(runtime: Runtime, db: AsyncSession, user: User, request: VaultKeyRequest) -> None:
    """Register the first key, or replace it after a change of PIN or recovery code."""
    values = (
        hash_recovery_id(request.recovery_id),
        bytes.fromhex(request.pin_hash),
        base64.b64decode(request.wrapped_key),
    )
    await lock_user(db, user.id)
    key = await db.get(VaultKey, user.id)
    if key is None:
        key = VaultKey(user_id=user.id)
        db.add(key)
        # A restore whose response was lost has scheduled this account's purge, but the user kept using it.
        user.deletion_requested_at = None
    elif hmac.compare_digest(b"".join(values), key.recovery_id_hash + key.pin_hash + key.wrapped_private_key):
        # A retry carries the proof of the key that its first attempt replaced.
        return
    else:
        await require_pin_proof(runtime, key, request.current_pin_proof)
    key.recovery_id_hash, key.pin_hash, key.wrapped_private_key = values
    try:
        await db.flush()
    except IntegrityError:
        raise ApiError(
            HTTPStatus.CONFLICT, "recovery_id_in_use", "recoveryId belongs to another account"
        ) from None
