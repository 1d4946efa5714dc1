"""Padding, because an exact size would match the same text or file in a user's vault backup."""

from typing import TypeVar

from pydantic import BaseModel

from nawe.encryption import EncryptedColumn

_MIN_COLUMN_SIZE_BYTES = 1024

ModelT = TypeVar("ModelT", bound=BaseModel)


def round_up_to_power_of_two(value: int) -> int:
    return 1 << (value - 1).bit_length()


class PaddedModel(EncryptedColumn[ModelT]):
    """A Pydantic model as encrypted JSON. Assign a new value to update it."""

    cache_ok = True

    def __init__(self, model: type[ModelT]) -> None:
        super().__init__()
        self.model = model

    def serialize_value(self, value: ModelT) -> bytes:
        plaintext = value.model_dump_json().encode()
        return plaintext.ljust(round_up_to_power_of_two(max(len(plaintext), _MIN_COLUMN_SIZE_BYTES)))

    def parse_value(self, plaintext: bytes) -> ModelT:
        return self.model.model_validate_json(plaintext)
