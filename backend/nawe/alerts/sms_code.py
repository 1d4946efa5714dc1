"""The authenticated code with which an SMS raises an alert. docs/alerts.md has the layout."""

import base64
import hmac
import re
import struct
from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import UUID

from pydantic import ValidationError

from nawe.alerts.schemas.common import LocationFix

KEY_ID_SIZE_BYTES = 4
KEY_SIZE_BYTES = 32
MAC_SIZE_BYTES = 10
HEADER = struct.Struct(f">B{KEY_ID_SIZE_BYTES}s16s")
LOCATION = struct.Struct(">iiHI")
COORDINATE_SCALE = 100_000
VERSION_MASK = 0xF0
VERSION_1 = 0x10
DURESS_FLAG = 0x01
LOCATION_SECRET_FLAG = 0x02
CONTACTS_UNSYNCED_FLAG = 0x04
CODE_PATTERN = re.compile(r"NAWE:([A-Za-z0-9+/]{60}|[A-Za-z0-9+/]{42})(?![A-Za-z0-9+/])")


@dataclass(frozen=True, slots=True)
class SmsCode:
    """A parsed code. No field is trustworthy until `is_signed_with` returns True."""

    key_id: bytes
    alert_id: UUID
    is_duress: bool
    is_location_secret: bool
    has_unsynced_contacts: bool
    location: LocationFix | None
    signed_bytes: bytes
    mac: bytes

    def is_signed_with(self, key: bytes) -> bool:
        expected_mac = hmac.digest(key, self.signed_bytes, "sha256")[:MAC_SIZE_BYTES]
        return hmac.compare_digest(self.mac, expected_mac)


def parse_sms_code(body: str) -> SmsCode | None:
    match = CODE_PATTERN.search(body)
    if match is None:
        return None
    encoded = match[1]
    decoded = base64.b64decode(encoded + "=" * (-len(encoded) % 4))
    signed_bytes, mac = decoded[:-MAC_SIZE_BYTES], decoded[-MAC_SIZE_BYTES:]
    flags, key_id, alert_id = HEADER.unpack_from(signed_bytes)
    if flags & VERSION_MASK != VERSION_1:
        return None
    return SmsCode(
        key_id=key_id,
        alert_id=UUID(bytes=alert_id),
        is_duress=bool(flags & DURESS_FLAG),
        is_location_secret=bool(flags & LOCATION_SECRET_FLAG),
        has_unsynced_contacts=bool(flags & CONTACTS_UNSYNCED_FLAG),
        location=_parse_location(signed_bytes[HEADER.size :]),
        signed_bytes=signed_bytes,
        mac=mac,
    )


def _parse_location(packed: bytes) -> LocationFix | None:
    """Return None for an absent or invalid fix: the alert starts without it."""
    if not packed:
        return None
    lat, lng, accuracy_m, fix_time = LOCATION.unpack(packed)
    try:
        return LocationFix(
            lat=lat / COORDINATE_SCALE,
            lng=lng / COORDINATE_SCALE,
            accuracy_m=accuracy_m,
            at=datetime.fromtimestamp(fix_time, UTC),
        )
    except ValidationError:
        return None
