"""Decrypts the app's format version 1 fixtures using only docs/storage-formats.md."""

import base64
import hashlib
import json
import struct
from pathlib import Path

import pytest
from cryptography.exceptions import InvalidTag
from cryptography.hazmat.primitives.asymmetric.x25519 import X25519PrivateKey, X25519PublicKey
from cryptography.hazmat.primitives.ciphers.aead import AESGCM
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.kdf.hkdf import HKDF

FIXTURE_DIRECTORY = Path(__file__).parents[3] / "frontend/tests/vault/fixtures/v1"
PIN = b"482916"
VERSION = b"\x01"
HEADER_SIZE_BYTES = 88
SEGMENT_SIZE_BYTES = 1024 * 1024
ENCRYPTED_SEGMENT_SIZE_BYTES = SEGMENT_SIZE_BYTES + 16


def derive_key(key_material, info):
    return HKDF(SHA256(), length=32, salt=None, info=info.encode()).derive(key_material)


def derive_pin_material(pin, recovery_code):
    return hashlib.pbkdf2_hmac("sha256", pin, derive_key(recovery_code, "pin-salt"), 210_000) + recovery_code


def parse_versioned(text):
    document = json.loads(text)
    assert document["version"] == 1
    return document["value"]


def decrypt_value(key, encrypted, context):
    assert encrypted[:1] == VERSION
    return AESGCM(key).decrypt(encrypted[1:13], encrypted[13:], VERSION + context.encode())


def unwrap_private_key(entry, pin):
    wrapping_key = derive_key(derive_pin_material(pin, entry["recoveryCode"].encode()), "wrapping-key")
    return X25519PrivateKey.from_private_bytes(
        decrypt_value(wrapping_key, base64.b64decode(entry["wrappedKey"]), "vault-key")
    )


def decrypt_envelope(private_key, envelope, context):
    assert envelope[:1] == VERSION
    associated_data = VERSION + context.encode()
    ephemeral_key, encrypted_key, nonce_prefix = (
        envelope[1:33],
        envelope[33:81],
        envelope[81:HEADER_SIZE_BYTES],
    )
    shared_secret = private_key.exchange(X25519PublicKey.from_public_bytes(ephemeral_key))
    key_material = shared_secret + ephemeral_key + private_key.public_key().public_bytes_raw()
    key_cipher = AESGCM(derive_key(key_material, "key-encryption-key"))
    cipher = AESGCM(key_cipher.decrypt(bytes(12), encrypted_key, associated_data))
    offsets = range(HEADER_SIZE_BYTES, len(envelope), ENCRYPTED_SEGMENT_SIZE_BYTES)
    return b"".join(
        cipher.decrypt(
            nonce_prefix + struct.pack(">I?", index, index == len(offsets) - 1),
            envelope[offset : offset + ENCRYPTED_SEGMENT_SIZE_BYTES],
            associated_data,
        )
        for index, offset in enumerate(offsets)
    )


@pytest.fixture(scope="module")
def entry():
    secure_storage = json.loads((FIXTURE_DIRECTORY / "secure-storage.json").read_text())
    (vault_id,) = parse_versioned(secure_storage["vault.index"])["vaultIds"]
    return parse_versioned(secure_storage[f"vault.entry.{vault_id}"])


@pytest.fixture(scope="module")
def private_key(entry):
    return unwrap_private_key(entry, PIN)


@pytest.fixture(scope="module")
def vault_directory(private_key):
    return (
        FIXTURE_DIRECTORY
        / "vaults"
        / derive_key(private_key.public_key().public_bytes_raw(), "vault-id").hex()[:32]
    )


@pytest.fixture(scope="module")
def evidence(private_key, vault_directory):
    records = [
        parse_versioned(decrypt_envelope(private_key, path.read_bytes(), f"record:{path.name}"))
        for path in (vault_directory / "records").iterdir()
    ]
    return next(record["value"] for record in records if record["kind"] == "evidence")


def test_derives_the_values_that_the_server_received(entry):
    recovery_code = entry["recoveryCode"].encode()
    pin_proof = derive_key(derive_pin_material(PIN, recovery_code), "pin-proof")

    assert json.loads((FIXTURE_DIRECTORY / "server-key.json").read_text()) == {
        "recoveryId": derive_key(recovery_code, "recovery-id").hex(),
        "pinHash": hashlib.sha256(pin_proof).hexdigest(),
    }


def test_wrong_pin_does_not_unwrap_the_private_key(entry):
    with pytest.raises(InvalidTag):
        unwrap_private_key(entry, b"000000")


def test_decrypts_a_record(evidence):
    assert (evidence["title"], evidence["note"]) == ("Umnyango ophukile", "Ê, š and 🙂")


def test_decrypts_a_file_of_two_segments(private_key, vault_directory, evidence):
    envelope = (vault_directory / "files" / evidence["id"]).read_bytes()

    plaintext = decrypt_envelope(private_key, envelope, f"file:{evidence['id']}")

    assert plaintext == bytes(index % 251 for index in range(SEGMENT_SIZE_BYTES + 100))
    assert hashlib.sha256(plaintext).hexdigest() == evidence["sha256"]


def test_upload_job_holds_the_commitment_and_ciphertext_hash(private_key, vault_directory, evidence):
    job_name = f"file-{evidence['id']}"
    queue_key = derive_key(private_key.public_key().public_bytes_raw(), "queue-key")
    envelope = (vault_directory / "files" / evidence["id"]).read_bytes()

    job = parse_versioned(
        decrypt_value(queue_key, (vault_directory / "queue" / job_name).read_bytes(), f"job:{job_name}")
    )

    assert (
        job["commitment"]
        == hashlib.sha256(bytes.fromhex(evidence["commitmentSalt"] + evidence["sha256"])).hexdigest()
    )
    assert (job["sha256"], job["encIv"]) == (
        hashlib.sha256(envelope).hexdigest(),
        envelope[81:HEADER_SIZE_BYTES].hex(),
    )


def test_decrypts_a_panic_chunk(private_key, vault_directory):
    (path,) = (vault_directory / "recordings").glob("*/0")

    plaintext = decrypt_envelope(private_key, path.read_bytes(), f"chunk:{path.parent.name}:0")

    assert plaintext == struct.pack(">d", 1_799_610_120_000) + b"\x80" * 8000
