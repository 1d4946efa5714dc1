"""Sign-in with a code sent by SMS."""

import hmac
import secrets
from datetime import timedelta
from http import HTTPStatus

import structlog
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from nawe.accounts.authentication import start_session
from nawe.accounts.models import User, VerificationCode
from nawe.clock import get_current_time
from nawe.errors import ApiError
from nawe.languages import Language
from nawe.rate_limits import RateLimit
from nawe.runtime import Runtime
from nawe.sms.outbox import OutgoingSms, enqueue_sms

CODE_LIFETIME = timedelta(minutes=10)
MAX_CODE_ATTEMPT_COUNT = 5

_CODE_LENGTH = 6
_ADDRESS_LIMIT = RateLimit("sign-in-address", "600/minute")
_PHONE_LIMITS = (RateLimit("sign-in-phone-hourly", "5/hour"), RateLimit("sign-in-phone-daily", "15/day"))
# The text names neither the app nor its purpose, because someone else may read the user's messages.
_CODE_TEXTS = {
    Language.ENGLISH: "Your code is {code}. It expires in 10 minutes.",
    Language.ZULU: "Ikhodi yakho ithi {code}. Iphelelwa yisikhathi emizuzwini engu-10.",
    Language.XHOSA: "Ikhowudi yakho ithi {code}. Iphelelwa kwimizuzu eli-10.",
    Language.AFRIKAANS: "Jou kode is {code}. Dit verval oor 10 minute.",
    Language.SESOTHO: "Khoutu ya hao ke {code}. E fellwa ke nako kamora metsotso e 10.",
}

logger = structlog.get_logger()


def _hash_phone(runtime: Runtime, phone: str) -> bytes:
    return runtime.lookup_hasher.hash_value("verification-phone", phone)


def _hash_code(runtime: Runtime, phone: str, code: str) -> bytes:
    return runtime.lookup_hasher.hash_value("verification-code", f"{phone}:{code}")


async def _enforce_sms_limits(runtime: Runtime, phone: str, client_address: str) -> None:
    await runtime.rate_limiter.enforce_limit(_ADDRESS_LIMIT, client_address)
    for limit in _PHONE_LIMITS:
        await runtime.rate_limiter.enforce_limit(limit, phone)
    budget = RateLimit("sign-in-budget", f"{runtime.settings.sign_in_sms_daily_budget}/day")
    if not await runtime.rate_limiter.try_acquire(budget, "all"):
        logger.error("sign_in_sms_budget_exhausted")
        raise ApiError(
            HTTPStatus.TOO_MANY_REQUESTS,
            "sign_in_unavailable",
            "the daily budget of sign-in SMS is exhausted",
        )


async def send_verification_code(
    runtime: Runtime, db: AsyncSession, *, phone: str, language: Language, client_address: str
) -> None:
    """Replace any earlier code of `phone`."""
    await _enforce_sms_limits(runtime, phone, client_address)
    code = f"{secrets.randbelow(10**_CODE_LENGTH):0{_CODE_LENGTH}d}"
    values = {
        "code_hash": _hash_code(runtime, phone, code),
        "language": language,
        "attempt_count": 0,
        "expires_at": get_current_time() + CODE_LIFETIME,
    }
    await db.execute(
        insert(VerificationCode)
        .values(phone_hash=_hash_phone(runtime, phone), **values)
        .on_conflict_do_update(index_elements=[VerificationCode.phone_hash], set_=values)
    )
    body = _CODE_TEXTS[language].format(code=code)
    await enqueue_sms(runtime, db, [OutgoingSms(phone, body, is_urgent=False, lifetime=CODE_LIFETIME)])


async def create_account(runtime: Runtime, db: AsyncSession, *, phone: str, code: str) -> str:
    """Return the session token of a new, empty account: a code proves a number, not a vault."""
    verification = await db.scalar(
        select(VerificationCode)
        .where(VerificationCode.phone_hash == _hash_phone(runtime, phone))
        .with_for_update()
    )
    if verification is None or verification.expires_at <= get_current_time():
        raise ApiError(HTTPStatus.BAD_REQUEST, "code_expired", "phone has no valid code; request a new one")
    if verification.attempt_count >= MAX_CODE_ATTEMPT_COUNT:
        raise ApiError(
            HTTPStatus.BAD_REQUEST,
            "code_attempts_exceeded",
            f"code had {MAX_CODE_ATTEMPT_COUNT} wrong attempts; request a new one",
        )
    if not hmac.compare_digest(verification.code_hash, _hash_code(runtime, phone, code)):
        verification.attempt_count += 1
        # The error below would roll the attempt back.
        await db.commit()
        raise ApiError(HTTPStatus.BAD_REQUEST, "wrong_code", "code does not match")
    await db.delete(verification)
    user = User(phone=phone, language=verification.language)
    db.add(user)
    await db.flush()
    return await start_session(runtime, db, user)


async def purge_expired_codes(runtime: Runtime) -> None:
    async with runtime.sessions.begin() as db:
        await db.execute(delete(VerificationCode).where(VerificationCode.expires_at < get_current_time()))
