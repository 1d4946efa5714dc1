"""The socket frames that the OpenAPI document describes."""

from pydantic import BaseModel
from pydantic.json_schema import JsonSchemaMode

from nawe.alerts.schemas.console import ConsoleClientFrame, ConsoleServerFrame
from nawe.alerts.schemas.phone import PhoneClientFrame, PhoneServerFrame
from nawe.alerts.schemas.tracking import TrackingClientFrame, TrackingServerFrame

SOCKET_SCHEMAS: list[tuple[type[BaseModel], JsonSchemaMode]] = [
    (PhoneClientFrame, "validation"),
    (PhoneServerFrame, "serialization"),
    (ConsoleClientFrame, "validation"),
    (ConsoleServerFrame, "serialization"),
    (TrackingClientFrame, "validation"),
    (TrackingServerFrame, "serialization"),
]
