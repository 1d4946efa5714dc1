"""Selects the recipients of an alert's SMS."""

from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID

from nawe.alerts.schemas.phone import AlertRecipient, StartAlertRequest
from nawe.phone_numbers import parse_mobile_number

MAX_CONTACTS_PER_ACCOUNT = 5
MAX_EARLIER_ACCOUNT_COUNT = 2
MAX_RECIPIENT_NAME_LENGTH = 100


@dataclass(frozen=True, slots=True)
class Recipient:
    contact_id: UUID
    name: str
    phone: str
    is_unconfirmed: bool
    """The phone's first account lacks this number, so it may be the abuser's. Its SMS has no link."""


def select_recipients(contacts: Iterable[AlertRecipient], request: StartAlertRequest) -> list[Recipient]:
    """Merge `contacts` with those of `request.earlier_accounts`, which come first.

    A duress or covert alert omits unconfirmed recipients, because the SMS would disclose it.
    """
    earlier_accounts = (request.earlier_accounts or [])[:MAX_EARLIER_ACCOUNT_COUNT]
    contact_lists = [*(account.contacts or [] for account in earlier_accounts), contacts]
    indexes = [_index_contacts(contact_list) for contact_list in contact_lists]
    contact_by_phone = {phone: contact for index in indexes for phone, contact in index.items()}
    recipients = [
        Recipient(
            contact.id,
            contact.name[:MAX_RECIPIENT_NAME_LENGTH],
            phone,
            is_unconfirmed=phone not in indexes[0],
        )
        for phone, contact in contact_by_phone.items()
    ]
    if request.is_duress or request.is_covert:
        return [recipient for recipient in recipients if not recipient.is_unconfirmed]
    return recipients


def _index_contacts(contacts: Iterable[AlertRecipient]) -> dict[str, AlertRecipient]:
    """Index by E.164 number the first distinct mobile contacts that have `notify_on_panic`."""
    contact_by_phone: dict[str, AlertRecipient] = {}
    for contact in contacts:
        try:
            phone = parse_mobile_number(contact.phone)
        except ValueError:
            continue
        if contact.notify_on_panic:
            contact_by_phone.setdefault(phone, contact)
        if len(contact_by_phone) == MAX_CONTACTS_PER_ACCOUNT:
            break
    return contact_by_phone
