"""Fixtures on real PostgreSQL and Redis. Each process has its own database, each test its own Redis keys."""

import logging
import os
import secrets
from dataclasses import replace
from functools import partial

import httpx
import pytest
import redis
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings

from nawe.logs import create_log_formatter, route_logs_to_standard_library
from nawe.main import create_app
from nawe.migrations import migrate_database
from nawe.providers.container import create_providers
from nawe.secret_values import generate_secrets
from nawe.settings import Settings
from nawe.sms.delivery import send_due_messages
from nawe_dev.instance import DEFAULT_REDIS_URL
from tests.support.database import create_temporary_database, delete_all_rows
from tests.support.servers import run_server
from tests.support.sms import StubSmsGateway
from tests.support.users import create_signed_in_user

pytest_plugins = ["tests.support.cli", "tests.support.staff"]

REDIS_URL = os.environ.get("REDIS_URL", DEFAULT_REDIS_URL)
SECRETS = {variable.lower(): value for variable, value in generate_secrets().items()}

hypothesis_settings.register_profile(
    "seeded", derandomize=True, deadline=None, database=None, suppress_health_check=[HealthCheck.too_slow]
)
hypothesis_settings.load_profile("seeded")
route_logs_to_standard_library()


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        migrate_database(url)
        yield url


@pytest.fixture
def redis_key_prefix():
    prefix = f"nawe-test-{secrets.token_hex(6)}:"
    yield prefix
    with redis.Redis.from_url(REDIS_URL) as connection:
        for key in connection.scan_iter(f"{prefix}*", count=1000):
            connection.delete(key)


@pytest.fixture
def settings_overrides():
    """Override this fixture in a module or conftest, or parametrize it in a test."""
    return {}


@pytest.fixture
def settings(database_url, redis_key_prefix, tmp_path, settings_overrides):
    values = {
        **SECRETS,
        "database_url": database_url,
        "database_pool_size": 5,
        "redis_url": REDIS_URL,
        "redis_key_prefix": redis_key_prefix,
        "public_url": "https://nawe.test",
        "media_directory": tmp_path / "media",
        "media_reserved_bytes": 0,
        "control_room_phone": "+27115550100",
        "supervisor_phones": ["+27825550199"],
        "bulksms_token_id": "test-token-id",
        "bulksms_token_secret": "test-token-secret",
        # Tests decide when messages leave, with `deliver_sms`.
        "sms_overdue_after_seconds": 3600,
    }
    return Settings(**values | settings_overrides)


@pytest.fixture
def sms_gateway():
    return StubSmsGateway()


@pytest.fixture
def provider_overrides():
    """Override this fixture to replace fields of `Providers`."""
    return {}


@pytest.fixture
def providers(settings, sms_gateway, provider_overrides):
    return replace(create_providers(settings), **{"sms": sms_gateway} | provider_overrides)


@pytest.fixture
async def app(settings, providers):
    app = create_app(settings, providers)
    async with app.router.lifespan_context(app):
        await delete_all_rows(app.state.runtime.engine)
        yield app


@pytest.fixture
def runtime(app):
    return app.state.runtime


@pytest.fixture
async def client(app):
    async with httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="https://nawe.test") as client:
        yield client


@pytest.fixture
async def live_server(app):
    async with run_server(app) as server:
        yield server


@pytest.fixture
def create_user(runtime):
    return partial(create_signed_in_user, runtime)


@pytest.fixture
async def user(create_user):
    return await create_user()


@pytest.fixture
def deliver_sms(runtime):
    """Do what the worker does: send every due message to `sms_gateway`."""

    async def deliver_messages():
        await send_due_messages(runtime)
        await runtime.background_calls.wait_until_idle()

    return deliver_messages


@pytest.fixture
def production_log(caplog):
    """`production_log.text` holds what production would have logged at its most verbose level."""
    caplog.set_level(logging.DEBUG)
    default_formatter = caplog.handler.formatter
    caplog.handler.setFormatter(create_log_formatter())
    yield caplog
    caplog.handler.setFormatter(default_formatter)
