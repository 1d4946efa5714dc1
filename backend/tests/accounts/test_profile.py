import asyncio
from uuid import uuid4

import pytest

from tests.support.database import dump_database
from tests.support.responses import get_error


def create_contact(phone="082 555 0148", name="Zanele"):
    return {"id": str(uuid4()), "name": name, "phone": phone, "notifyOnPanic": True}


async def test_an_update_leaves_omitted_fields(client, create_user):
    user = await create_user(display_name="Thandi")
    await client.patch("/account", json={"language": "xh"}, headers=user.headers)
    account = (await client.get("/account", headers=user.headers)).json()
    assert (account["language"], account["displayName"]) == ("xh", "Thandi")


@pytest.mark.parametrize(
    ("typed_name", "expected_name"), [(" Renée 🌻 ", "Renée 🌻"), ("  ", None), (None, None)]
)
async def test_normalizes_the_display_name(client, create_user, typed_name, expected_name):
    user = await create_user(display_name="Thandi")
    response = await client.patch("/account", json={"displayName": typed_name}, headers=user.headers)
    assert response.json()["displayName"] == expected_name


async def test_contacts_keep_their_order_and_get_e164_numbers(client, user):
    contacts = [create_contact("082 555 0149"), create_contact("+263 77 123 4567")]
    response = await client.put("/contacts", json=contacts, headers=user.headers)
    assert response.json() == [
        contacts[0] | {"phone": "+27825550149"},
        contacts[1] | {"phone": "+263771234567"},
    ]


async def test_an_empty_list_removes_every_contact(client, create_user):
    user = await create_user(contact_phones=["+27825550148"])
    await client.put("/contacts", json=[], headers=user.headers)
    assert (await client.get("/contacts", headers=user.headers)).json() == []


@pytest.mark.parametrize(
    ("phones", "code"),
    [
        (["082 555 0148", "+27 (0)82 555 0148"], "duplicate_contact"),
        (["011 555 0100"], "phone_not_mobile"),
        ([f"082 555 014{digit}" for digit in range(6)], "invalid_request"),
    ],
)
async def test_a_refused_list_leaves_the_stored_contacts(client, create_user, phones, code):
    user = await create_user(contact_phones=["+27825550150"])
    response = await client.put(
        "/contacts", json=[create_contact(phone) for phone in phones], headers=user.headers
    )
    assert get_error(response) == (422, code)
    assert len((await client.get("/contacts", headers=user.headers)).json()) == 1


async def test_concurrent_replacements_do_not_merge(client, user):
    await asyncio.gather(
        *(client.put("/contacts", json=[create_contact()], headers=user.headers) for _ in range(4))
    )
    assert len((await client.get("/contacts", headers=user.headers)).json()) == 1


async def test_another_user_cannot_overwrite_a_contact_by_its_id(client, user, create_user):
    contact = create_contact()
    await client.put("/contacts", json=[contact], headers=user.headers)
    await client.put("/contacts", json=[contact | {"name": "Other"}], headers=(await create_user()).headers)
    assert (await client.get("/contacts", headers=user.headers)).json()[0]["name"] == "Zanele"


async def test_names_and_numbers_are_encrypted_at_rest(client, runtime, create_user):
    user = await create_user(display_name="Thandi")
    await client.put("/contacts", json=[create_contact()], headers=user.headers)
    dump = str(await dump_database(runtime.engine))
    assert [
        text for text in ("Thandi", "Zanele", "825550148") if text in dump or text.encode().hex() in dump
    ] == []
