"""Encryption at rest with a rotatable key ring, and keyed hashes for lookups."""

import hashlib
import hmac
import os
from collections.abc import Sequence
from typing import ClassVar, Generic, TypeVar

from cryptography.exceptions import InvalidTag
from cryptography.hazmat.primitives.ciphers.aead import AESGCM
from sqlalchemy import Dialect, LargeBinary, TypeDecorator

_FORMAT_VERSION = b"\x01"
_KEY_ID_SIZE_BYTES = 4
HEADER_SIZE_BYTES = len(_FORMAT_VERSION) + _KEY_ID_SIZE_BYTES
_NONCE_SIZE_BYTES = 12
_TAG_SIZE_BYTES = 16
CIPHERTEXT_OVERHEAD_BYTES = HEADER_SIZE_BYTES + _NONCE_SIZE_BYTES + _TAG_SIZE_BYTES

ValueT = TypeVar("ValueT")


class DecryptionError(Exception):
    """The ciphertext is corrupt, or its key is not in ENCRYPTION_KEYS."""


def _create_header(key: bytes) -> bytes:
    return _FORMAT_VERSION + hashlib.sha256(b"key-id" + key).digest()[:_KEY_ID_SIZE_BYTES]


class KeyRing:
    """AES-256-GCM. The first key encrypts; every key decrypts.

    A ciphertext is `version (1) || key id (4) || nonce (12) || data || tag (16)`.
    """

    def __init__(self, keys: Sequence[bytes]) -> None:
        self.current_header = _create_header(keys[0])
        self._ciphers = {_create_header(key): AESGCM(key) for key in keys}
        self.headers = list(self._ciphers)

    def encrypt(self, plaintext: bytes) -> bytes:
        header = self.current_header
        nonce = os.urandom(_NONCE_SIZE_BYTES)
        return header + nonce + self._ciphers[header].encrypt(nonce, plaintext, header)

    def decrypt(self, ciphertext: bytes) -> bytes:
        header = ciphertext[:HEADER_SIZE_BYTES]
        cipher = self._ciphers.get(header)
        if cipher is None:
            raise DecryptionError(f"no key in ENCRYPTION_KEYS matches header={header.hex()}")
        data_offset = HEADER_SIZE_BYTES + _NONCE_SIZE_BYTES
        try:
            return cipher.decrypt(ciphertext[HEADER_SIZE_BYTES:data_offset], ciphertext[data_offset:], header)
        except (InvalidTag, ValueError) as error:
            raise DecryptionError(f"ciphertext with header={header.hex()} failed authentication") from error


class LookupHasher:
    """HMAC-SHA256, so that an encrypted value can be found without being guessable from the database."""

    def __init__(self, key: bytes) -> None:
        self._key = key

    def hash_value(self, purpose: str, value: str) -> bytes:
        """`purpose` separates domains: equal values hashed for different purposes cannot be joined."""
        return hmac.digest(self._key, f"{purpose}\x00{value}".encode(), "sha256")


class EncryptedColumn(TypeDecorator[ValueT], Generic[ValueT]):
    """The base of the column types that store `KeyRing` ciphertext as `bytea`."""

    impl = LargeBinary
    cache_ok = True

    # Column types are created at import time, before any settings exist; `open_runtime` sets this.
    key_ring: ClassVar[KeyRing]

    def serialize_value(self, value: ValueT) -> bytes:
        raise NotImplementedError

    def parse_value(self, plaintext: bytes) -> ValueT:
        raise NotImplementedError

    def process_bind_param(self, value: ValueT | None, dialect: Dialect) -> bytes | None:
        return None if value is None else self.key_ring.encrypt(self.serialize_value(value))

    def process_result_value(self, value: bytes | None, dialect: Dialect) -> ValueT | None:
        return None if value is None else self.parse_value(self.key_ring.decrypt(value))


class EncryptedBytes(EncryptedColumn[bytes]):
    cache_ok = True

    def serialize_value(self, value: bytes) -> bytes:
        return value

    def parse_value(self, plaintext: bytes) -> bytes:
        return plaintext


class EncryptedText(EncryptedColumn[str]):
    cache_ok = True

    def serialize_value(self, value: str) -> bytes:
        return value.encode()

    def parse_value(self, plaintext: bytes) -> str:
        return plaintext.decode()
