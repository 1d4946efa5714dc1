"""Requests and responses of sign-in, the profile, contacts and the vault key."""

from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, JsonValue, StringConstraints

from nawe.languages import Language
from nawe.phone_numbers import MobileNumber, SouthAfricanMobileNumber
from nawe.schemas import Base64Text, Hex32Bytes, Schema

MAX_CONTACT_COUNT = 5
MAX_NAME_LENGTH = 100
MAX_WRAPPED_KEY_LENGTH = 1024


class VerificationCodeRequest(Schema):
    phone: SouthAfricanMobileNumber
    language: Language


class SessionRequest(Schema):
    phone: SouthAfricanMobileNumber
    code: Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[0-9]{6}$")]


class SessionResponse(Schema):
    token: str


class AccountResponse(Schema):
    phone: str
    language: Language
    display_name: str | None
    created_at: datetime


class AccountUpdate(Schema):
    """An omitted field is unchanged. A null or blank `displayName` removes the name."""

    language: Language | None = None
    display_name: (
        Annotated[str, StringConstraints(strip_whitespace=True, max_length=MAX_NAME_LENGTH)] | None
    ) = None


class Contact(Schema):
    id: UUID
    name: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_NAME_LENGTH)]
    phone: MobileNumber
    notify_on_panic: bool


class ContactResponse(Schema):
    id: UUID
    name: str
    phone: str
    notify_on_panic: bool


class VaultKeyRequest(Schema):
    recovery_id: Hex32Bytes
    wrapped_key: Base64Text = Field(max_length=MAX_WRAPPED_KEY_LENGTH)
    pin_hash: Hex32Bytes = Field(description="SHA-256 of the 32 bytes of the new PIN proof.")
    current_pin_proof: Hex32Bytes | None = Field(default=None, description="Required to replace a key.")


class RestorationRequest(Schema):
    recovery_id: Hex32Bytes
    pin_proof: Hex32Bytes


class RestorationResponse(Schema):
    token: str
    wrapped_key: str
    display_name: str | None
    language: Language
    contacts: list[ContactResponse]
    was_deleted: bool = Field(description="Whether this request cancelled a pending deletion.")


class DeletionRequest(Schema):
    pin_proof: Hex32Bytes | None = Field(default=None, description="Required once a vault key is registered.")


class DataExportResponse(Schema):
    exported_at: datetime
    sections: dict[str, JsonValue] = Field(
        description="Everything the server holds about the user, by domain."
    )
