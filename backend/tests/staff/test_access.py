import pytest
from fastapi import WebSocket
from starlette.datastructures import Headers

from nawe.staff.cross_site import is_cross_site_request
from nawe.staff.dependencies import CurrentDispatcher, authenticate_staff_socket
from nawe.staff.models import StaffRole


@pytest.mark.parametrize(
    ("headers", "expected"),
    [
        ({}, False),
        ({"sec-fetch-site": "same-origin"}, False),
        ({"sec-fetch-site": "none"}, False),
        ({"sec-fetch-site": "same-site"}, True),
        ({"sec-fetch-site": "cross-site"}, True),
        ({"origin": "https://nawe.test", "host": "internal:8000"}, False),
        ({"origin": "http://127.0.0.1:8000", "host": "127.0.0.1:8000"}, False),
        ({"origin": "https://nawe.test.other.test", "host": "nawe.test"}, True),
        ({"origin": "null", "host": "nawe.test"}, True),
    ],
)
def test_cross_site_detection(headers, expected):
    assert is_cross_site_request(Headers(headers), "https://nawe.test") is expected


@pytest.fixture
def dispatcher_path(app):
    @app.get("/staff/dispatcher-only")
    async def get_username(member: CurrentDispatcher) -> str:
        return member.username

    return "/staff/dispatcher-only"


async def test_only_a_dispatcher_passes_the_dispatcher_dependency(
    client, dispatcher_path, dispatcher, reviewer, admin, user
):
    statuses = [
        (await client.get(dispatcher_path, headers=caller.headers)).status_code
        for caller in (dispatcher, reviewer, admin, user)
    ]

    assert statuses == [200, 403, 403, 401]


async def test_valid_cookie_from_another_site_is_refused(client, dispatcher):
    response = await client.delete(
        "/staff/session", headers=dispatcher.headers | {"Sec-Fetch-Site": "same-site"}
    )

    assert response.status_code == 403


async def test_staff_responses_are_not_cached(client, dispatcher):
    response = await client.get("/staff/session", headers=dispatcher.headers)

    assert response.headers["cache-control"] == "no-store"


async def authenticate_handshake(app, headers):
    scope = {"type": "websocket", "app": app, "headers": Headers(headers).raw}
    async with app.state.runtime.sessions() as db:
        return await authenticate_staff_socket(WebSocket(scope, None, None), db, StaffRole.DISPATCHER)


async def test_socket_admits_a_dispatcher(app, dispatcher):
    member = await authenticate_handshake(app, dispatcher.headers | {"Origin": "https://nawe.test"})

    assert member.id == dispatcher.member.id


async def test_socket_refuses_another_origin(app, dispatcher):
    assert await authenticate_handshake(app, dispatcher.headers | {"Origin": "https://other.test"}) is None


async def test_socket_refuses_another_role(app, admin):
    assert await authenticate_handshake(app, admin.headers) is None
