"""Re-encrypts stored data under the first of ENCRYPTION_KEYS, while the service runs."""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import (
    Column,
    ColumnElement,
    LargeBinary,
    bindparam,
    func,
    select,
    tuple_,
    type_coerce,
    update,
)
from sqlalchemy.ext.asyncio import AsyncSession

from nawe.encryption import HEADER_SIZE_BYTES, EncryptedColumn
from nawe.models import metadata
from nawe.reports.rewriting import rewrite_files
from nawe.runtime import Runtime

BATCH_SIZE = 200


class MissingKeyError(Exception):
    """The database holds data under a key that is not in ENCRYPTION_KEYS."""


@dataclass(frozen=True)
class RotationResult:
    rotated_value_count: int
    stale_value_count: int
    """Values still under another key: locked during the run, or written by a process with old settings."""
    failed_file_count: int


def list_encrypted_columns() -> list[Column[object]]:
    return [
        column
        for table in metadata.sorted_tables
        for column in table.columns
        if isinstance(column.type, EncryptedColumn)
    ]


def _select_header(column: Column[object]) -> ColumnElement[bytes]:
    return func.substr(column, 1, HEADER_SIZE_BYTES, type_=LargeBinary)


async def require_known_keys(runtime: Runtime, db: AsyncSession) -> None:
    for column in list_encrypted_columns():
        header = _select_header(column)
        unknown_header = await db.scalar(
            select(header).where(header.not_in(runtime.key_ring.headers)).limit(1)
        )
        if unknown_header is not None:
            raise MissingKeyError(f"no key in ENCRYPTION_KEYS decrypts column={column}")


async def _rotate_column(runtime: Runtime, column: Column[object]) -> int:
    """Skip locked rows, so that the rotation never deadlocks with an alert."""
    key_ring, primary_key = runtime.key_ring, list(column.table.primary_key)
    stale_rows = (
        select(type_coerce(column, LargeBinary), *primary_key)
        .where(_select_header(column) != key_ring.current_header)
        .order_by(*primary_key)
        .limit(BATCH_SIZE)
        .with_for_update(key_share=True, skip_locked=True)
    )
    replace_value = (
        update(column.table)
        .where(*(part == bindparam(f"key_{index}") for index, part in enumerate(primary_key)))
        .values({column: bindparam("new_ciphertext", type_=LargeBinary)})
    )
    rotated_count = 0
    last_key: Sequence[object] = ()
    while True:
        async with runtime.engine.begin() as connection:
            query = stale_rows.where(tuple_(*primary_key) > tuple(last_key)) if last_key else stale_rows
            rows = (await connection.execute(query)).all()
            if not rows:
                return rotated_count
            parameters = [
                {f"key_{index}": part for index, part in enumerate(key)}
                | {"new_ciphertext": key_ring.encrypt(key_ring.decrypt(ciphertext))}
                for ciphertext, *key in rows
            ]
            await connection.execute(replace_value, parameters)
        rotated_count += len(rows)
        last_key = rows[-1][1:]


async def _count_stale_values(runtime: Runtime) -> int:
    stale_count = 0
    async with runtime.sessions() as db:
        for column in list_encrypted_columns():
            is_stale = _select_header(column) != runtime.key_ring.current_header
            stale_count += await db.scalar(select(func.count()).where(is_stale)) or 0
    return stale_count


async def rotate_keys(runtime: Runtime) -> RotationResult:
    """Each batch commits by itself, so an interrupted run can be repeated."""
    async with runtime.sessions() as db:
        await require_known_keys(runtime, db)
    rotated_counts = [await _rotate_column(runtime, column) for column in list_encrypted_columns()]
    # Report attachments are the only files under the server's keys; phones encrypt the evidence.
    failed_file_count = await rewrite_files(runtime)
    return RotationResult(sum(rotated_counts), await _count_stale_values(runtime), failed_file_count)
