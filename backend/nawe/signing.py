"""Ed25519 signatures that `openssl pkeyutl -verify -rawin` can check."""

import base64
import hashlib

from cryptography.hazmat.primitives.asymmetric.ed25519 import Ed25519PrivateKey, Ed25519PublicKey
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat, load_der_public_key
from pydantic import Field

from nawe.schemas import Schema

_KEY_ID_LENGTH = 16


class PublicKey(Schema):
    key_id: str = Field(description="The first 16 hex digits of the SHA-256 of the raw public key.")
    public_key_pem: str


class SignedDocument(PublicKey):
    text: str = Field(description="The signature covers exactly the UTF-8 bytes of this text.")
    signature: str = Field(description="The 64-byte Ed25519 signature in base64.")


def _describe_public_key(public_key: Ed25519PublicKey) -> PublicKey:
    return PublicKey(
        key_id=hashlib.sha256(public_key.public_bytes_raw()).hexdigest()[:_KEY_ID_LENGTH],
        public_key_pem=public_key.public_bytes(Encoding.PEM, PublicFormat.SubjectPublicKeyInfo).decode(),
    )


def parse_public_keys(encoded_keys: str) -> list[PublicKey]:
    """`encoded_keys` is comma-separated; each key is the base64 line of its PEM file."""
    public_keys = []
    for encoded_key in filter(None, encoded_keys.split(",")):
        public_key = load_der_public_key(base64.b64decode(encoded_key))
        if not isinstance(public_key, Ed25519PublicKey):
            raise ValueError("must hold only Ed25519 public keys")
        public_keys.append(_describe_public_key(public_key))
    return public_keys


class Signer:
    def __init__(self, seed: bytes) -> None:
        self._private_key = Ed25519PrivateKey.from_private_bytes(seed)
        self.public_key = _describe_public_key(self._private_key.public_key())

    def sign_text(self, text: str) -> SignedDocument:
        """`text` must start by naming its format, so that one kind of document cannot pass for another."""
        return SignedDocument(
            text=text,
            signature=base64.b64encode(self._private_key.sign(text.encode())).decode(),
            key_id=self.public_key.key_id,
            public_key_pem=self.public_key.public_key_pem,
        )
