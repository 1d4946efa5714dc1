import pytest

from tests.service_directory.factories import add_helplines


@pytest.fixture
async def db(runtime):
    async with runtime.sessions() as session:
        await add_helplines(session)
        yield session


@pytest.fixture
def ask(client, db):
    """Post a message and return the body of a successful response."""

    async def post_message(text, language="en", **fields):
        response = await client.post("/chat", json={"text": text, "language": language, **fields})
        assert response.status_code == 200, response.text
        return response.json()

    return post_message
