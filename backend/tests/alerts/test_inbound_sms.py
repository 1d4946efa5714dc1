import base64
import hmac
import struct
import time
from uuid import UUID, uuid4

import pytest
from hypothesis import given
from hypothesis import strategies as st

from nawe.accounts.models import SessionState
from nawe.alerts.sms_code import parse_sms_code
from nawe_dev.alert_clients import build_location
from tests.support.alerts import CONTACT_PHONE, build_contact, set_session_state

KEY = bytes(range(32))
DURESS, LOCATION_SECRET, CONTACTS_UNSYNCED = 1, 2, 4


def build_code(key_id, key, alert_id, flags=0, fix=(-2623120, 2792310, 12, 1_800_000_000)):
    """Written from docs/alerts.md, not from the parser."""
    signed = (
        bytes([0x10 | flags]) + key_id + UUID(alert_id).bytes + (struct.pack(">iiHI", *fix) if fix else b"")
    )
    return "NAWE:" + base64.b64encode(signed + hmac.digest(key, signed, "sha256")[:10]).decode().rstrip("=")


@pytest.fixture
def settings_overrides():
    return {"inbound_sms_phone": "+27825550100"}


@pytest.fixture
async def create_code(client, user):
    inbound = (await client.get("/alerts/configuration", headers=user.headers)).json()["inboundSms"]
    key_id, key = base64.b64decode(inbound["keyId"]), base64.b64decode(inbound["key"])

    def sign_code(alert_id, flags=0, key=key):
        return build_code(key_id, key, alert_id, flags, (-2623120, 2792310, 12, int(time.time()) - 60))

    return sign_code


@pytest.fixture
def receive_sms(client, settings):
    async def post_messages(*bodies, secret=None):
        messages = [{"type": "RECEIVED", "from": "27825550147", "body": body} for body in bodies]
        parameters = {"secret": secret or settings.sms_webhook_secret.get_secret_value()}
        return await client.post("/alerts/inbound-sms", params=parameters, json=messages)

    return post_messages


async def test_authentic_sms_raises_an_alert_and_notifies_contacts(
    create_code, receive_sms, get_queue, read_sms
):
    await receive_sms("hello", None, f"I need help. {create_code(str(uuid4()))} Thandi")

    [alert] = await get_queue()
    assert (alert["source"], alert["position"]["lat"], alert["position"]["lng"]) == ("sms", -26.2312, 27.9231)
    assert len(await read_sms()) == 1


async def test_duplicate_in_one_webhook_call_raises_one_alert(create_code, receive_sms, get_queue, read_sms):
    code = create_code(str(uuid4()))

    await receive_sms(code, code)

    assert (len(await get_queue()), len(await read_sms())) == (1, 1)


async def test_replayed_sms_raises_nothing(create_code, receive_sms, post_action, get_queue, read_sms):
    alert_id = str(uuid4())
    code = create_code(alert_id)
    await receive_sms(code)
    await post_action(alert_id, "resolve", outcome="safe")
    bodies_before = await read_sms()

    await receive_sms(code)

    assert await get_queue() == []
    assert await read_sms() == bodies_before


async def test_forged_sms_raises_nothing(create_code, receive_sms, get_queue):
    response = await receive_sms(create_code(str(uuid4()), key=KEY))

    assert (response.status_code, await get_queue()) == (200, [])


async def test_webhook_without_the_secret_raises_nothing(create_code, receive_sms, get_queue):
    response = await receive_sms(create_code(str(uuid4())), secret="wrong")

    assert response.is_client_error
    assert await get_queue() == []


async def test_code_of_a_signed_out_phone_raises_nothing(runtime, user, create_code, receive_sms, get_queue):
    await set_session_state(runtime, user, SessionState.REVOKED)

    await receive_sms(create_code(str(uuid4())))

    assert await get_queue() == []


async def test_sms_alert_merges_with_the_same_alert_when_data_returns(
    phone, create_code, receive_sms, get_queue, read_sms
):
    await receive_sms(create_code(phone.alert_id))

    await phone.start_alert(contacts=[build_contact(CONTACT_PHONE)], location=build_location(lat=-26.5))

    assert [alert["position"]["lat"] for alert in await get_queue()] == [-26.5]
    assert len(await read_sms()) == 1


async def test_offline_cancellation_ends_the_sms_alert(phone, create_code, receive_sms, read_sms):
    await receive_sms(create_code(phone.alert_id))

    await phone.start_alert(finalState="cancelled")

    assert "false alarm" in (await read_sms())[1]


async def test_unsynced_contacts_wait_for_the_phones_own_list(phone, create_code, receive_sms, read_sms):
    await receive_sms(create_code(phone.alert_id, CONTACTS_UNSYNCED))

    await phone.start_alert(contacts=[build_contact("0825550148")])

    assert await read_sms(CONTACT_PHONE) == []
    assert len(await read_sms("+27825550148")) == 1


async def test_earlier_contact_gets_the_earlier_name(phone, create_code, receive_sms, read_sms):
    earlier_account = {"displayName": "Naledi", "contacts": [build_contact("0825550148")]}
    await receive_sms(create_code(phone.alert_id, CONTACTS_UNSYNCED))

    await phone.start_alert(earlierAccounts=[earlier_account])

    assert "Naledi needs help" in (await read_sms("+27825550148"))[0]


async def test_flags_mark_duress_and_a_secret_location(create_code, receive_sms, get_detail):
    alert_id = str(uuid4())

    await receive_sms(create_code(alert_id, DURESS | LOCATION_SECRET))

    detail = await get_detail(alert_id)
    assert (detail["isDuress"], detail["isLocationSecret"]) == (True, True)


@pytest.mark.parametrize("fix", [None, (0, 0, 5, 1), (2**31 - 1, 1, 5, 2**32 - 1)])
def test_code_without_a_valid_fix_is_still_authentic(fix):
    code = parse_sms_code(build_code(b"abcd", KEY, str(uuid4()), fix=fix))

    assert (code.is_signed_with(KEY), code.location) == (True, None)


@given(st.integers(0, 45 * 8 - 1))
def test_any_flipped_bit_invalidates_the_code(bit_index):
    decoded = bytearray(base64.b64decode(build_code(b"abcd", KEY, str(UUID(int=7))).removeprefix("NAWE:")))
    decoded[bit_index // 8] ^= 1 << bit_index % 8

    code = parse_sms_code("NAWE:" + base64.b64encode(decoded).decode())

    assert code is None or not code.is_signed_with(KEY)


@given(st.text() | st.from_regex(r"NAWE:[E-H][A-Za-z0-9+/]{41}([A-Za-z0-9+/]{18})?", fullmatch=True))
def test_arbitrary_text_is_never_authentic(body):
    code = parse_sms_code(body)

    assert code is None or not code.is_signed_with(KEY)
