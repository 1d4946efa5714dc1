import pytest

from tests.access.callers import CredentialIssuer
from tests.support.scenario import create_scenario


@pytest.fixture
def settings_overrides(tmp_path):
    (tmp_path / "assets").mkdir()
    for name in ("index.html", "tracking.html", "assets/index.js"):
        (tmp_path / name).write_text("")
    return {"web_directory": tmp_path, "inbound_sms_phone": "+27825550102"}


@pytest.fixture
async def scenario(client, runtime):
    return await create_scenario(client, runtime)


@pytest.fixture
def issuer(runtime, scenario):
    return CredentialIssuer(runtime, scenario)
