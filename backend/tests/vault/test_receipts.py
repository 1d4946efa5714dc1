import base64
import subprocess

import pytest

from nawe.signing import Signer

COMMITMENT = "ab" * 32
RETIRED_KEY = Signer(bytes(32)).public_key


@pytest.fixture
async def receipt(client, user):
    return (await client.post("/receipts", json={"commitment": COMMITMENT}, headers=user.headers)).json()


@pytest.fixture
async def verify_with_openssl(client, tmp_path, receipt):
    (published_key,) = (await client.get("/receipts/public-keys")).json()
    (tmp_path / "key.pem").write_text(published_key["publicKeyPem"])
    (tmp_path / "receipt.sig").write_bytes(base64.b64decode(receipt["signature"]))

    def verify(text):
        (tmp_path / "receipt.txt").write_text(text)
        command = "openssl pkeyutl -verify -pubin -inkey key.pem -rawin -in receipt.txt -sigfile receipt.sig"
        return subprocess.run(command.split(), cwd=tmp_path, capture_output=True).returncode == 0

    return verify


async def test_the_signed_text_holds_only_the_commitment_and_time(receipt):
    assert (
        receipt["text"]
        == f"nawe-evidence-receipt-v1\ncommitment: {COMMITMENT}\nreceived-at: {receipt['receivedAt']}\n"
    )


async def test_openssl_verifies_a_receipt_with_the_published_key(receipt, verify_with_openssl):
    assert verify_with_openssl(receipt["text"])


async def test_openssl_rejects_a_changed_receipt(receipt, verify_with_openssl):
    assert not verify_with_openssl(receipt["text"].replace("abab", "abac", 1))


async def test_a_commitment_cannot_add_lines_to_the_signed_text(client, user):
    response = await client.post("/receipts", json={"commitment": f"{COMMITMENT}\n"}, headers=user.headers)
    assert response.status_code == 422


@pytest.mark.parametrize(
    "settings_overrides", [{"retired_signing_public_keys": RETIRED_KEY.public_key_pem.splitlines()[1]}]
)
async def test_a_retired_key_stays_published(client):
    assert (await client.get("/receipts/public-keys")).json()[1] == RETIRED_KEY.model_dump()
