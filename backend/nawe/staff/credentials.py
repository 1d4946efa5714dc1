"""Password hashing (Argon2id) and one-time codes (TOTP) for staff accounts."""

import asyncio
import hmac
import secrets
from concurrent.futures import ThreadPoolExecutor
from datetime import datetime
from functools import cache

import pyotp
from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError

PASSWORD_ENTROPY_BYTES = 12
TOTP_ISSUER = "Nawe"
TOTP_DRIFT_STEPS = 1

_password_hasher = PasswordHasher()
# Each hash takes 64 MiB, so one thread bounds what a sign-in flood can take from alerts.
_hashing_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="password-hashing")


def generate_password() -> str:
    return secrets.token_urlsafe(PASSWORD_ENTROPY_BYTES)


def hash_password(password: str) -> str:
    return _password_hasher.hash(password)


@cache
def _get_dummy_password_hash() -> str:
    return hash_password(generate_password())


def _verify_password_blocking(password: str, password_hash: str | None) -> bool:
    try:
        return _password_hasher.verify(password_hash or _get_dummy_password_hash(), password)
    except VerifyMismatchError:
        return False


async def verify_password(password: str, password_hash: str | None) -> bool:
    """`password_hash=None` takes as long as a real hash, so timing reveals no username."""
    return await asyncio.get_running_loop().run_in_executor(
        _hashing_executor, _verify_password_blocking, password, password_hash
    )


def generate_totp_secret() -> str:
    return pyotp.random_base32()


def build_totp_uri(totp_secret: str, username: str) -> str:
    return pyotp.TOTP(totp_secret).provisioning_uri(name=username, issuer_name=TOTP_ISSUER)


def find_totp_step(totp_secret: str, code: str, now: datetime) -> int | None:
    """Return the time step whose code equals `code`, or None if no step near `now` has it."""
    totp = pyotp.TOTP(totp_secret)
    current_step = totp.timecode(now)
    for step in range(current_step - TOTP_DRIFT_STEPS, current_step + TOTP_DRIFT_STEPS + 1):
        if hmac.compare_digest(totp.generate_otp(step).encode(), code.encode()):
            return step
    return None
