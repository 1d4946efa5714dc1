"""Creates signed-in users without the SMS exchange."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID, uuid4

from nawe.accounts.authentication import start_session
from nawe.accounts.models import TrustedContact, User
from nawe.languages import Language
from nawe.runtime import Runtime


@dataclass(frozen=True)
class SignedInUser:
    id: UUID
    phone: str
    token: str

    @property
    def headers(self) -> dict[str, str]:
        return {"Authorization": f"Bearer {self.token}"}


async def create_signed_in_user(
    runtime: Runtime,
    *,
    phone: str = "+27825550147",
    language: Language = Language.ENGLISH,
    contact_phones: Sequence[str] = (),
    **columns: object,
) -> SignedInUser:
    """`columns` sets other columns of `User`, such as `display_name`."""
    async with runtime.sessions.begin() as db:
        user = User(phone=phone, language=language, **columns)
        db.add(user)
        await db.flush()
        db.add_all(
            TrustedContact(
                user_id=user.id,
                id=uuid4(),
                position=index,
                name=f"Contact {index + 1}",
                phone=contact_phone,
                notify_on_panic=True,
            )
            for index, contact_phone in enumerate(contact_phones)
        )
        return SignedInUser(user.id, phone, await start_session(runtime, db, user))
