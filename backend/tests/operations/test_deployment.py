"""Starting the processes is slow, so each test checks a whole scenario."""

import asyncio
import json
import secrets
import ssl
from uuid import uuid4

import httpx
import pytest
from websockets.exceptions import ConnectionClosed

from nawe.vault.schemas import MAX_PART_SIZE_BYTES
from nawe_dev.alert_clients import ConsoleClient, PhoneClient
from tests.operations.deployment import run_deployment
from tests.support.alerts import read_tracking_token
from tests.support.responses import get_error
from tests.support.servers import reserve_unavailable_port
from tests.support.vault import put_part, upload_file
from tests.support.waiting import wait_until

SERVICE_RESTART_CLOSE_CODE = 1012


@pytest.fixture
def settings_overrides(tmp_path):
    (tmp_path / "tracking.html").write_text("tracking")
    with reserve_unavailable_port() as port:
        yield {"web_directory": tmp_path, "bulksms_url": f"http://127.0.0.1:{port}/v1"}


@pytest.fixture
async def deployment(app, settings, tmp_path, monkeypatch):
    async with run_deployment(settings, tmp_path) as deployment:
        # The socket clients use the default trust store.
        monkeypatch.setenv("SSL_CERT_FILE", str(deployment.certificate_path))
        yield deployment


@pytest.fixture
async def proxy_client(deployment):
    context = ssl.create_default_context(cafile=deployment.certificate_path)
    async with httpx.AsyncClient(
        base_url=deployment.url, verify=context, timeout=30, trust_env=False
    ) as client:
        yield client


async def test_the_proxy_passes_valid_requests_and_logs_no_secret(
    deployment, proxy_client, runtime, settings, user, subtests
):
    with subtests.test("the largest part passes in both directions"):
        content = secrets.token_bytes(MAX_PART_SIZE_BYTES)
        evidence_id = await upload_file(proxy_client, user, content)
        assert (await proxy_client.get(f"/evidence/{evidence_id}", headers=user.headers)).content == content

    with subtests.test("a larger body is refused in the API's error format"):
        assert get_error(await put_part(proxy_client, user, uuid4(), content * 2)) == (413, "body_too_large")

    with subtests.test("metrics are not public, even with their token"):
        headers = {"Authorization": f"Bearer {settings.metrics_token.get_secret_value()}"}
        assert (await proxy_client.get("/metrics", headers=headers)).status_code == 404

    with subtests.test("a forged address does not escape a rate limit"):
        body = {"username": "lerato", "password": "wrong", "code": "000000"}
        for index in range(11):
            headers = {"X-Forwarded-For": f"192.0.2.{index}"}
            response = await proxy_client.post("/staff/session", json=body, headers=headers)
        assert response.status_code == 429

    async with PhoneClient(deployment.url, user.token) as phone:
        await phone.start_alert()
    tracking_token = await read_tracking_token(runtime, phone.alert_id)
    paths = [f"/t/{tracking_token}", "/services?lat=-26.2312&lng=27.9231"]
    assert [(await proxy_client.get(path)).status_code for path in paths] == [200, 200]
    await asyncio.gather(*map(deployment.stop_process, deployment.api_ports))
    assert [get_error(await proxy_client.get(path)) for path in paths] == [(503, "service_unavailable")] * 2
    await deployment.stop_all()

    with subtests.test("no log holds a token, a query or a number, even after failures"):
        logs = "".join(map(deployment.read_log, ("access.log", "error.log", "api.log")))
        assert [text for text in (tracking_token, "26.2312", user.token, user.phone) if text in logs] == []

    with subtests.test("the access log holds only the failures"):
        assert [json.loads(line)["status"] for line in deployment.read_log("access.log").splitlines()] == [
            "503"
        ] * 2

    with subtests.test("each line of the API's log is JSON"):
        events = {json.loads(line)["event"] for line in deployment.read_log("api.log").splitlines()}
        assert {"api_started", "api_stopped"} <= events


async def reconnect_phone(phone):
    await phone.close()
    await phone.connect()
    for key, message in list(phone.unacknowledged.items()):
        await phone.send_message(key, message)


async def test_an_alert_continues_through_a_rolling_restart(deployment, proxy_client, user, dispatcher):
    ping_count, close_codes = 0, set()

    async def restart_each_process():
        for port in deployment.api_ports:
            await deployment.stop_process(port)
            await deployment.start_api(port)

    async with PhoneClient(deployment.url, user.token) as phone, asyncio.TaskGroup() as tasks:
        await phone.start_alert()
        restart = tasks.create_task(restart_each_process())
        while not restart.done():
            ping_count += 1
            try:
                await phone.send_ping()
            except ConnectionClosed:
                close_codes.add(await phone.wait_for_close())
                await reconnect_phone(phone)
            assert (await proxy_client.get("/alerts", headers=user.headers)).status_code == 200
            await asyncio.sleep(0.5)
        await wait_until(lambda: not phone.unacknowledged)

    async with ConsoleClient(deployment.url, dispatcher.headers | {"Origin": deployment.url}) as console:
        await console.watch_alert(phone.alert_id)
        detail = (await console.wait_for_frame("alert.detail"))["alert"]
    assert (detail["state"], len(detail["trail"]), close_codes) == (
        "active",
        ping_count,
        {SERVICE_RESTART_CLOSE_CODE},
    )
