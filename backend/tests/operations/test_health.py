import pytest

from tests.support.database import create_temporary_database
from tests.support.instances import open_instance, replace_settings
from tests.support.responses import get_error
from tests.support.servers import reserve_unavailable_port


@pytest.fixture
def get_health(settings, sms_gateway):
    async def send_request(path, **changes):
        async with open_instance(replace_settings(settings, **changes), sms_gateway) as (client, _):
            return await client.get(path)

    return send_request


async def test_a_process_without_postgresql_is_alive(get_health):
    with reserve_unavailable_port() as port:
        response = await get_health("/health", database_url=f"postgresql://127.0.0.1:{port}/nawe")
    assert response.status_code == 200


async def test_a_process_without_postgresql_is_not_ready(get_health):
    with reserve_unavailable_port() as port:
        response = await get_health("/health/ready", database_url=f"postgresql://127.0.0.1:{port}/nawe")
    assert get_error(response) == (503, "service_unavailable")


async def test_a_process_without_redis_is_ready(get_health):
    with reserve_unavailable_port() as port:
        response = await get_health("/health/ready", redis_url=f"redis://127.0.0.1:{port}/0")
    assert response.status_code == 200


async def test_a_process_is_not_ready_before_the_migrations(get_health):
    with create_temporary_database() as url:
        assert get_error(await get_health("/health/ready", database_url=url)) == (503, "schema_outdated")
