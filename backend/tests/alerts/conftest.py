"""Socket clients connected to a live server."""

from contextlib import AsyncExitStack

import pytest

from nawe_dev.alert_clients import ConsoleClient, PhoneClient, TrackingClient
from tests.support.alerts import CONTACT_PHONE, read_tracking_token


@pytest.fixture
async def user(create_user):
    return await create_user(display_name="Thandi", contact_phones=[CONTACT_PHONE])


@pytest.fixture
async def other_user(create_user):
    return await create_user(phone="+27835550100", display_name="Nomsa")


@pytest.fixture
async def open_socket(live_server):
    async with AsyncExitStack() as stack:

        async def open_client(client_class, credentials, url=live_server.url):
            return await stack.enter_async_context(client_class(url, credentials))

        yield open_client


@pytest.fixture
async def phone(open_socket, user):
    return await open_socket(PhoneClient, user.token)


@pytest.fixture
async def alert_id(phone):
    await phone.start_alert()
    return phone.alert_id


@pytest.fixture
async def console(open_socket, dispatcher):
    console = await open_socket(ConsoleClient, dispatcher.headers)
    await console.wait_for_frame("queue.snapshot")
    return console


@pytest.fixture
def open_tracking_page(open_socket, runtime):
    async def open_page(alert_id):
        page = await open_socket(TrackingClient, await read_tracking_token(runtime, alert_id))
        await page.wait_for_update()
        return page

    return open_page


@pytest.fixture
def get_detail(client, dispatcher):
    async def request_detail(alert_id):
        return (await client.get(f"/staff/alerts/{alert_id}", headers=dispatcher.headers)).json()

    return request_detail


@pytest.fixture
def get_queue(client, dispatcher):
    async def request_queue():
        return (await client.get("/staff/alerts", headers=dispatcher.headers)).json()

    return request_queue


@pytest.fixture
def post_action(client, dispatcher):
    async def send_action(alert_id, action, staff=dispatcher, **body):
        return await client.post(f"/staff/alerts/{alert_id}/{action}", json=body, headers=staff.headers)

    return send_action


@pytest.fixture
def read_sms(deliver_sms, sms_gateway):
    async def read_bodies(recipient=CONTACT_PHONE):
        await deliver_sms()
        return sms_gateway.get_bodies(recipient)

    return read_bodies
