"""The phone holds her earlier account, and the current one (`user`, CONTACT_PHONE) may be the abuser's."""

import json
from uuid import uuid4

import pytest
from alembic import command

from nawe.alerts.user_data import export_user_data
from nawe.check_ins.models import CheckInTimer
from nawe.migrations import create_alembic_config
from nawe.sms import user_data as sms_user_data
from nawe_dev.alert_clients import build_location
from tests.support.alerts import CONTACT_PHONE, build_contact, get_past_time, post_alert, update_rows

EARLIER_PHONE = "+27825550148"
EARLIER_ACCOUNT = {"contacts": [build_contact(EARLIER_PHONE, name="Lerato")]}
LINK_PREFIX = "https://nawe.test/t/"


@pytest.fixture
def start_alert(client, user):
    def post_start(**fields):
        return post_alert(client, user, **{"earlierAccounts": [EARLIER_ACCOUNT]} | fields)

    return post_start


@pytest.fixture
async def timer_id(client, user):
    timer = {"durationSeconds": 60, "location": build_location(), "earlierAccounts": [EARLIER_ACCOUNT]}
    return (await client.put(f"/check-ins/{uuid4()}", json=timer, headers=user.headers)).json()["id"]


@pytest.fixture
def export_as_json(runtime, user):
    async def export_account():
        async with runtime.sessions() as db:
            alerts = await export_user_data(runtime, db, user.id)
            return json.dumps([alerts, await sms_user_data.export_user_data(runtime, db, user.id)])

    return export_account


async def test_earlier_contact_gets_the_link(start_alert, read_sms):
    await start_alert()

    [body] = await read_sms(EARLIER_PHONE)
    assert LINK_PREFIX in body


async def test_sms_uses_the_name_of_the_earlier_account(start_alert, read_sms):
    await start_alert(earlierAccounts=[EARLIER_ACCOUNT | {"displayName": "Naledi"}])

    assert "Naledi needs help" in (await read_sms(EARLIER_PHONE))[0]


async def test_invalid_name_does_not_discard_the_earlier_account(start_alert, read_sms):
    await start_alert(earlierAccounts=[EARLIER_ACCOUNT | {"displayName": "Nale\x00di"}])

    assert len(await read_sms(EARLIER_PHONE)) == 1


async def test_new_contact_gets_the_alert_without_the_link(start_alert, read_sms):
    await start_alert()

    [body] = await read_sms(CONTACT_PHONE)
    assert ("needs help" in body, LINK_PREFIX in body) == (True, False)


async def test_contact_of_both_accounts_gets_one_sms_with_the_link(start_alert, read_sms):
    await start_alert(contacts=[build_contact("082 555 0148")])

    [body] = await read_sms(EARLIER_PHONE)
    assert LINK_PREFIX in body


async def test_contact_of_a_second_earlier_account_gets_no_link(start_alert, read_sms):
    await start_alert(earlierAccounts=[{"contacts": []}, EARLIER_ACCOUNT])

    [body] = await read_sms(EARLIER_PHONE)
    assert LINK_PREFIX not in body


@pytest.mark.parametrize("flag", ["isDuress", "isCovert"])
async def test_secret_alert_reaches_only_the_earlier_contact(start_alert, read_sms, flag):
    await start_alert(**{flag: True})

    assert (len(await read_sms(EARLIER_PHONE)), await read_sms(CONTACT_PHONE)) == (1, [])


async def test_location_secrecy_of_the_earlier_account_applies(start_alert, get_detail):
    alert_id = await start_alert(earlierAccounts=[EARLIER_ACCOUNT | {"isLocationSecret": True}])

    assert (await get_detail(alert_id))["isLocationSecret"] is True


async def test_console_marks_the_new_contact_as_unconfirmed(start_alert, get_detail):
    contacts = (await get_detail(await start_alert()))["contacts"]

    assert [(contact["phone"], contact["isUnconfirmed"]) for contact in contacts] == [
        (EARLIER_PHONE, False),
        (CONTACT_PHONE, True),
    ]


async def test_expired_timer_sends_the_link_only_to_the_earlier_contact(runtime, timer_id, console, read_sms):
    await update_rows(runtime, CheckInTimer, deadline_at=get_past_time(seconds=1))
    await console.wait_for_alert(timer_id)

    bodies = await read_sms(EARLIER_PHONE) + await read_sms(CONTACT_PHONE)
    assert [LINK_PREFIX in body for body in bodies] == [True, False]


@pytest.mark.usefixtures("timer_id")
async def test_export_has_no_earlier_contact_link_or_position(start_alert, export_as_json):
    await start_alert(location=build_location())

    export = await export_as_json()

    assert [text for text in ("Lerato", EARLIER_PHONE, LINK_PREFIX, '"lat"') if text in export] == []


async def test_contact_statuses_do_not_confirm_a_guessed_number(client, user, start_alert):
    await start_alert()
    await client.put("/contacts", json=[build_contact(EARLIER_PHONE)], headers=user.headers)

    assert (await client.get("/alerts/contact-statuses", headers=user.headers)).json() == []


async def test_migration_keeps_the_contacts_of_a_stored_alert(settings, client, user, get_detail):
    alert_id = await post_alert(client, user)
    config = create_alembic_config(settings.database_url)

    command.downgrade(config, "0007")
    command.upgrade(config, "head")

    assert [contact["isUnconfirmed"] for contact in (await get_detail(alert_id))["contacts"]] == [False]
