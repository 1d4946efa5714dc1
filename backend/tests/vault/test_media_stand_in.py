from uuid import uuid4

import httpx
import pytest

from nawe_dev.media_stand_in import create_media_stand_in
from tests.support.vault import put_part

CONTENT = b"0123456789"


@pytest.fixture
async def stand_in_client(tmp_path):
    transport = httpx.ASGITransport(create_media_stand_in(tmp_path / "stand-in"))
    async with httpx.AsyncClient(transport=transport, base_url="https://nawe.test") as client:
        yield client


async def run_upload_scenario(client, user):
    evidence_id = uuid4()
    responses = [
        await put_part(client, user, evidence_id, CONTENT, sha256="00" * 32),
        await put_part(client, user, evidence_id, CONTENT, 0, 4),
        await client.get(f"/evidence/{evidence_id}", headers=user.headers),
        await put_part(client, user, evidence_id, CONTENT, 6),
        await client.get(f"/evidence/{evidence_id}/upload", headers=user.headers),
        await put_part(client, user, evidence_id, CONTENT, 4),
        await put_part(client, user, evidence_id, CONTENT, 4),
        await client.get(f"/evidence/{evidence_id}", headers=user.headers | {"Range": "bytes=2-"}),
    ]
    return [
        (response.status_code, response.content if response.is_success else response.json()["code"])
        for response in responses
    ]


async def test_the_stand_in_answers_like_the_server(client, stand_in_client, user):
    assert await run_upload_scenario(stand_in_client, user) == await run_upload_scenario(client, user)
