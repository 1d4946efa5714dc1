import subprocess
import sys

import pytest

from nawe.secret_values import generate_secrets
from nawe.settings import ConfigurationError, Settings, load_settings
from tests.support.environment import create_environment
from tests.support.servers import reserve_unavailable_port

CREDENTIAL_VARIABLES = [*generate_secrets(), "BULKSMS_TOKEN_ID", "BULKSMS_TOKEN_SECRET"]
REQUIRED_CREDENTIAL_VARIABLES = [variable for variable in CREDENTIAL_VARIABLES if variable != "METRICS_TOKEN"]


@pytest.fixture(autouse=True)
def valid_environment(monkeypatch, settings):
    for variable, value in create_environment(settings).items():
        monkeypatch.setenv(variable, value)


@pytest.mark.parametrize(
    "variable", [*REQUIRED_CREDENTIAL_VARIABLES, "DATABASE_URL", "REDIS_URL", "PUBLIC_URL", "MEDIA_DIRECTORY"]
)
def test_names_a_missing_variable(monkeypatch, variable):
    monkeypatch.setenv(variable, "")
    with pytest.raises(ConfigurationError, match=f"{variable}: is not set"):
        load_settings(Settings)


@pytest.mark.parametrize("variable", CREDENTIAL_VARIABLES)
def test_refuses_a_placeholder(monkeypatch, variable):
    monkeypatch.setenv(variable, "changeme")
    with pytest.raises(ConfigurationError, match=f"{variable}: must be a real value"):
        load_settings(Settings)


@pytest.mark.parametrize("key", ["hunter2", "A" * 43, "ab" * 32])
def test_refuses_a_weak_key_without_printing_it(monkeypatch, key):
    monkeypatch.setenv("SESSION_SECRET", key)
    with pytest.raises(ConfigurationError, match="SESSION_SECRET: must be 32 random bytes") as error:
        load_settings(Settings)
    assert key not in str(error.value)


def test_accepts_a_plain_postgresql_url(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "postgresql://nawe@localhost/nawe")
    assert load_settings(Settings).database_url == "postgresql+psycopg://nawe@localhost/nawe"


@pytest.mark.parametrize("url", ["http://nawe.test", "nawe.test", "https://nawe.test/api"])
def test_refuses_a_public_url_that_is_not_an_https_origin(monkeypatch, url):
    monkeypatch.setenv("PUBLIC_URL", url)
    with pytest.raises(ConfigurationError, match="PUBLIC_URL"):
        load_settings(Settings)


def test_server_exits_without_an_sms_provider(monkeypatch):
    monkeypatch.delenv("BULKSMS_TOKEN_ID")
    result = subprocess.run(
        [sys.executable, "-m", "nawe", "serve", "--port", "0"], capture_output=True, text=True, timeout=60
    )
    assert (result.returncode, result.stderr) == (
        1,
        "Invalid configuration:\n  BULKSMS_TOKEN_ID: is not set\n",
    )


def test_every_setting_is_documented(request):
    manual = (request.config.rootpath.parent / "docs" / "settings.md").read_text()
    assert [name for name in Settings.model_fields if f"`{name.upper()}`" not in manual] == []


def test_a_command_names_an_unavailable_database_without_a_traceback(monkeypatch):
    with reserve_unavailable_port() as port:
        monkeypatch.setenv("DATABASE_URL", f"postgresql://127.0.0.1:{port}/nawe")
        result = subprocess.run(
            [sys.executable, "-m", "nawe", "migrate"], capture_output=True, text=True, timeout=60
        )

    assert result.stderr.startswith("The database of DATABASE_URL is unavailable: ")
