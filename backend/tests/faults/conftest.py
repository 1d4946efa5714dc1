"""One cluster for the session. Each test starts with all of it running and with traffic in flight."""

import tempfile
from contextlib import aclosing, closing
from pathlib import Path

import httpx
import pytest

from nawe.providers.container import create_providers
from nawe.runtime import open_runtime
from nawe.settings import Settings, load_settings
from nawe_dev.sms_stand_in import FaultMode
from tests.faults.cluster import Cluster
from tests.faults.invariants import Invariants
from tests.faults.traffic import Traffic


class SmsProviderClient:
    def __init__(self, http_client, url):
        self._http_client = http_client
        self._url = url

    async def set_fault_mode(self, fault_mode):
        (await self._http_client.put(f"{self._url}/fault-mode/{fault_mode}")).raise_for_status()

    async def count_failed_requests(self):
        return (await self._http_client.get(f"{self._url}/fault-count")).json()

    async def list_messages(self, phones):
        """Return the recipient and body of each message accepted for a contact of `phones`."""
        recipients = {contact["phone"] for phone in phones for contact in phone.contacts}
        messages = (await self._http_client.get(f"{self._url}/messages")).json()
        return [(message["to"], message["body"]) for message in messages if message["to"] in recipients]


@pytest.fixture(scope="session")
def cluster():
    # pytest's own temporary directory is private, so PostgreSQL's user could not enter it.
    with tempfile.TemporaryDirectory(prefix="nawe-faults-") as name:
        Path(name).chmod(0o711)
        with closing(Cluster(Path(name))) as cluster:
            cluster.migrate_database()
            yield cluster


@pytest.fixture
async def runtime(cluster, monkeypatch):
    cluster.start_services()
    for variable, value in cluster.environment.items():
        monkeypatch.setenv(variable, value)
    settings = load_settings(Settings)
    async with open_runtime(settings, create_providers(settings)) as runtime:
        yield runtime


@pytest.fixture
async def http_client():
    # Without keep-alive, a request never meets a connection that a fault has broken.
    limits = httpx.Limits(max_keepalive_connections=0)
    async with httpx.AsyncClient(timeout=30, limits=limits, trust_env=False) as client:
        yield client


@pytest.fixture
async def sms_provider(cluster, runtime, http_client):
    provider = SmsProviderClient(http_client, cluster.inbox_url)
    await provider.set_fault_mode(FaultMode.NONE)
    return provider


@pytest.fixture
async def traffic(cluster, runtime, sms_provider):
    async with aclosing(Traffic(cluster, runtime)) as traffic:
        await traffic.start_clients()
        yield traffic


@pytest.fixture
async def invariants(traffic, http_client, sms_provider):
    invariants = Invariants(traffic, http_client, sms_provider)
    await invariants.wait_for_submission(traffic.phones)
    return invariants
