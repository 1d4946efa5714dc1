"""The user's display name, language and trusted contacts."""

from collections.abc import Sequence
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from nawe.accounts.locking import lock_user
from nawe.accounts.models import TrustedContact, User
from nawe.accounts.schemas import AccountUpdate, Contact, ContactResponse
from nawe.errors import ApiError


def update_profile(user: User, update: AccountUpdate) -> None:
    if update.language is not None:
        user.language = update.language
    if "display_name" in update.model_fields_set:
        user.display_name = update.display_name or None


async def list_contacts(db: AsyncSession, user_id: UUID) -> list[ContactResponse]:
    contacts = await db.scalars(
        select(TrustedContact).where(TrustedContact.user_id == user_id).order_by(TrustedContact.position)
    )
    return [ContactResponse.model_validate(contact) for contact in contacts]


async def replace_contacts(db: AsyncSession, user_id: UUID, contacts: Sequence[Contact]) -> None:
    for field in ("id", "phone"):
        if len({getattr(contact, field) for contact in contacts}) < len(contacts):
            raise ApiError(
                HTTPStatus.UNPROCESSABLE_ENTITY, "duplicate_contact", f"two contacts have the same {field}"
            )
    await lock_user(db, user_id)
    await db.execute(delete(TrustedContact).where(TrustedContact.user_id == user_id))
    db.add_all(
        TrustedContact(user_id=user_id, position=position, **contact.model_dump(by_alias=False))
        for position, contact in enumerate(contacts)
    )
