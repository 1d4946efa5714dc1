import re

import pytest

TEMPLATE = '<meta content="__GOOGLE_MAPS_API_KEY__"><script nonce="__CSP_NONCE__"></script>' + " " * 1000


@pytest.fixture
def maps_key():
    return ""


@pytest.fixture
def settings_overrides(tmp_path, maps_key):
    (tmp_path / "assets").mkdir()
    (tmp_path / "index.html").write_text(f"console{TEMPLATE}")
    (tmp_path / "assets/index-1.js").write_text("let a;" * 1000)
    (tmp_path / "tracking.html").write_text(f"tracking{TEMPLATE}")
    return {"web_directory": tmp_path, "google_maps_api_key": maps_key}


@pytest.mark.parametrize(
    ("path", "page"), [("/console", "console"), ("/console/history/1", "console"), ("/t/abc", "tracking")]
)
async def test_path_serves_its_page(client, path, page):
    assert (await client.get(path)).text.startswith(page)


@pytest.mark.parametrize("path", ["/console", "/t/abc", "/console/assets/index-1.js"])
async def test_response_is_compressed(client, path):
    assert (await client.get(path)).headers["content-encoding"] == "gzip"


async def test_each_response_has_its_own_nonce_in_page_and_policy(client):
    responses = [await client.get("/console") for _ in range(2)]

    nonces = [re.search('nonce="(.+?)"', response.text)[1] for response in responses]

    assert nonces[0] != nonces[1]
    assert f"script-src 'nonce-{nonces[0]}';" in responses[0].headers["content-security-policy"]


async def test_tracking_page_is_not_cached_indexed_or_sent_as_referrer(client):
    headers = (await client.get("/t/abc")).headers

    assert headers["cache-control"] == "no-store"
    assert "noindex" in headers["x-robots-tag"]
    assert headers["referrer-policy"] == "no-referrer"


async def test_policy_names_no_third_party_without_a_maps_key(client):
    assert "google" not in (await client.get("/t/abc")).headers["content-security-policy"]


@pytest.mark.parametrize("maps_key", ['key"1'])
async def test_maps_key_reaches_the_page_escaped_and_opens_the_policy(client):
    response = await client.get("/t/abc")

    assert 'content="key&quot;1"' in response.text
    assert "https://*.googleapis.com" in response.headers["content-security-policy"]
    assert response.headers["referrer-policy"] == "origin"


@pytest.mark.parametrize("file_name", ["missing.js", "%2e%2e", "%00", "a" * 300])
async def test_name_that_is_not_an_asset_is_refused(client, file_name):
    assert (await client.get(f"/console/assets/{file_name}")).status_code == 404


async def test_missing_build_names_the_setting(client, tmp_path):
    (tmp_path / "index.html").unlink()

    assert "WEB_DIRECTORY" in (await client.get("/console")).json()["message"]
