import json

import httpx
import pytest

from nawe.accounts.models import User
from nawe.body_limits import DEFAULT_MAX_BODY_SIZE_BYTES
from nawe.dependencies import DbSession
from nawe.main import create_app
from tests.support.responses import get_error
from tests.support.servers import reserve_unavailable_port

JSON_HEADERS = {"Content-Type": "application/json"}


async def test_health_needs_no_sign_in(client):
    assert (await client.get("/health")).json() == {"status": "ok"}


async def test_an_unknown_path_has_the_error_format(client):
    assert get_error(await client.get("/unknown")) == (404, "not_found")


async def test_a_validation_error_names_the_field(client):
    response = await client.post("/auth/verification-codes", json={"phone": "0825550147", "language": "fr"})
    assert get_error(response) == (422, "invalid_request")
    assert response.json()["message"].startswith("body.language: ")


@pytest.mark.parametrize("name", ["a\x00b", "a\ud800b"])
async def test_refuses_text_that_cannot_be_stored(client, user, name):
    response = await client.patch(
        "/account", content=json.dumps({"displayName": name}), headers=user.headers | JSON_HEADERS
    )
    assert get_error(response) == (422, "invalid_request")


async def test_refuses_a_declared_oversized_body(client):
    response = await client.post("/auth/sessions", json={"phone": "0" * DEFAULT_MAX_BODY_SIZE_BYTES})
    assert get_error(response) == (413, "body_too_large")


async def test_stops_reading_an_endless_body(client):
    async def generate_body():
        while True:
            yield b" " * 1024

    response = await client.post("/auth/sessions", content=generate_body(), headers=JSON_HEADERS)
    assert get_error(response) == (413, "body_too_large")


async def test_a_failed_commit_is_not_acknowledged(app):
    @app.post("/invalid-row")
    async def add_invalid_row(db: DbSession):
        db.add(User(phone="+27825550147", language=None))

    transport = httpx.ASGITransport(app, raise_app_exceptions=False)
    async with httpx.AsyncClient(transport=transport, base_url="https://nawe.test") as client:
        assert get_error(await client.post("/invalid-row")) == (500, "internal_error")


async def test_an_unreachable_database_gives_503(settings, providers, user):
    with reserve_unavailable_port() as port:
        database_url = f"postgresql+psycopg://nawe@127.0.0.1:{port}/nawe"
        app = create_app(settings.model_copy(update={"database_url": database_url}), providers)
        client = httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="https://nawe.test")
        async with app.router.lifespan_context(app), client:
            assert get_error(await client.get("/account", headers=user.headers)) == (
                503,
                "service_unavailable",
            )
