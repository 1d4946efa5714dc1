"""Phone numbers as people type them, normalized to E.164."""

from typing import Annotated

import phonenumbers
from phonenumbers import PhoneNumberFormat, PhoneNumberType
from pydantic import AfterValidator, StringConstraints
from pydantic_core import PydanticCustomError

MAX_TYPED_PHONE_LENGTH = 40

_DEFAULT_REGION = "ZA"
_SOUTH_AFRICA_PREFIX = "+27"
_SOUTH_AFRICAN_MOBILE_LENGTH = len("+27825550147")
_SMS_NUMBER_TYPES = {PhoneNumberType.MOBILE, PhoneNumberType.FIXED_LINE_OR_MOBILE}


def _create_invalid_number_error() -> PydanticCustomError:
    return PydanticCustomError("phone_invalid", "not a valid phone number")


def _parse_valid_number(text: str) -> phonenumbers.PhoneNumber:
    try:
        number = phonenumbers.parse(text, _DEFAULT_REGION)
    except phonenumbers.NumberParseException:
        raise _create_invalid_number_error() from None
    if not phonenumbers.is_valid_number(number):
        raise _create_invalid_number_error()
    return number


def parse_phone_number(text: str) -> str:
    """Return any valid number in E.164, or raise ValueError. The default region is South Africa."""
    return phonenumbers.format_number(_parse_valid_number(text), PhoneNumberFormat.E164)


def parse_mobile_number(text: str) -> str:
    """Return a number that can receive SMS in E.164, or raise ValueError."""
    number = _parse_valid_number(text)
    if phonenumbers.number_type(number) not in _SMS_NUMBER_TYPES:
        raise PydanticCustomError("phone_not_mobile", "not a mobile number, so it cannot receive SMS")
    phone = phonenumbers.format_number(number, PhoneNumberFormat.E164)
    # libphonenumber accepts South African mobile numbers of 5 to 8 digits, which are typing errors here.
    if phone.startswith(_SOUTH_AFRICA_PREFIX) and len(phone) != _SOUTH_AFRICAN_MOBILE_LENGTH:
        raise _create_invalid_number_error()
    return phone


def parse_south_african_mobile_number(text: str) -> str:
    phone = parse_mobile_number(text)
    if not phone.startswith(_SOUTH_AFRICA_PREFIX):
        raise PydanticCustomError("phone_not_south_african", "not a South African number")
    return phone


_TypedPhone = Annotated[str, StringConstraints(max_length=MAX_TYPED_PHONE_LENGTH)]
MobileNumber = Annotated[_TypedPhone, AfterValidator(parse_mobile_number)]
SouthAfricanMobileNumber = Annotated[_TypedPhone, AfterValidator(parse_south_african_mobile_number)]
