"""Generation and validation of the server's secrets."""

import base64
import secrets
from typing import Annotated

from pydantic import AfterValidator, SecretStr

KEY_SIZE_BYTES = 32

_MIN_DISTINCT_KEY_BYTES = 20
_MIN_DISTINCT_KEY_CHARACTERS = 16
_PLACEHOLDER_MARKERS = ("changeme", "change-me", "change_me", "placeholder", "example", "replace")
_GENERATED_VARIABLES = (
    "SESSION_SECRET",
    "ENCRYPTION_KEYS",
    "LOOKUP_HASH_KEY",
    "SIGNING_KEY",
    "SMS_WEBHOOK_SECRET",
    "METRICS_TOKEN",
)
_INVALID_KEY_MESSAGE = (
    f"must be {KEY_SIZE_BYTES} random bytes in base64url, as `nawe generate-secrets` prints them"
)


def generate_key() -> str:
    return secrets.token_urlsafe(KEY_SIZE_BYTES)


def generate_secrets() -> dict[str, str]:
    """Return a fresh value for each secret environment variable."""
    return {variable: generate_key() for variable in _GENERATED_VARIABLES}


def decode_key(encoded_key: str) -> bytes:
    """Return the bytes of a key, refusing values that are evidently not random."""
    unpadded_key = encoded_key.strip().rstrip("=")
    try:
        key = base64.b64decode(unpadded_key + "=", altchars=b"-_", validate=True)
    except ValueError:
        raise ValueError(_INVALID_KEY_MESSAGE) from None
    is_random = (
        len(set(key)) >= _MIN_DISTINCT_KEY_BYTES and len(set(unpadded_key)) >= _MIN_DISTINCT_KEY_CHARACTERS
    )
    if len(key) != KEY_SIZE_BYTES or not is_random:
        raise ValueError(_INVALID_KEY_MESSAGE)
    return key


def decode_key_list(encoded_keys: str) -> list[bytes]:
    return [decode_key(encoded_key) for encoded_key in encoded_keys.split(",")]


def _reject_placeholder(secret: SecretStr) -> SecretStr:
    value = secret.get_secret_value().strip().lower()
    if not value or any(marker in value for marker in _PLACEHOLDER_MARKERS):
        raise ValueError("must be a real value, not empty or a placeholder")
    return secret


def _require_key(secret: SecretStr) -> SecretStr:
    decode_key(secret.get_secret_value())
    return secret


def _require_key_list(secret: SecretStr) -> SecretStr:
    decode_key_list(secret.get_secret_value())
    return secret


Credential = Annotated[SecretStr, AfterValidator(_reject_placeholder)]
SecretKey = Annotated[Credential, AfterValidator(_require_key)]
SecretKeyList = Annotated[Credential, AfterValidator(_require_key_list)]
