"""The phone's side of the vault protocol."""

import base64
import hashlib
import secrets
from dataclasses import dataclass, field
from uuid import uuid4


def encode_base64(data):
    return base64.b64encode(data).decode()


@dataclass(frozen=True)
class VaultCredentials:
    recovery_id: str = field(default_factory=lambda: secrets.token_hex(32))
    pin_proof: str = field(default_factory=lambda: secrets.token_hex(32))
    wrapped_key: str = field(default_factory=lambda: encode_base64(secrets.token_bytes(61)))


async def put_vault_key(client, headers, credentials, current_pin_proof=None):
    body = {
        "recoveryId": credentials.recovery_id,
        "wrappedKey": credentials.wrapped_key,
        "pinHash": hashlib.sha256(bytes.fromhex(credentials.pin_proof)).hexdigest(),
        "currentPinProof": current_pin_proof,
    }
    return await client.put("/vault/key", json=body, headers=headers)


async def register_vault(client, user):
    credentials = VaultCredentials()
    (await put_vault_key(client, user.headers, credentials)).raise_for_status()
    return credentials


async def post_restoration(client, user, credentials):
    body = {"recoveryId": credentials.recovery_id, "pinProof": credentials.pin_proof}
    return await client.post("/auth/restorations", json=body, headers=user.headers)


def get_session_headers(response):
    return {"Authorization": f"Bearer {response.json()['token']}"}


def create_record(ciphertext=b"ciphertext", *, record_id=None, revision=1):
    return {"id": record_id or str(uuid4()), "revision": revision, "ciphertext": encode_base64(ciphertext)}


def create_upload_fields(content, offset=0):
    return {
        "offset": str(offset),
        "sizeBytes": str(len(content)),
        "sha256": hashlib.sha256(content).hexdigest(),
        "encIv": "00112233445566",
    }


async def put_part(client, user, evidence_id, content, start=0, end=None, **field_overrides):
    return await client.put(
        f"/evidence/{evidence_id}",
        data=create_upload_fields(content, start) | field_overrides,
        files={"part": content[start:end]},
        headers=user.headers,
    )


async def upload_file(client, user, content):
    evidence_id = uuid4()
    (await put_part(client, user, evidence_id, content)).raise_for_status()
    return evidence_id


def list_media_files(settings):
    return [path for path in settings.media_directory.rglob("*") if path.is_file()]
