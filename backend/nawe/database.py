"""The PostgreSQL engine, the base of every table and transaction callbacks."""

import enum
from collections.abc import Callable
from datetime import datetime

from sqlalchemy import DateTime, Enum, MetaData, Text, event
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine
from sqlalchemy.orm import DeclarativeBase, Session, SessionTransaction

_CONNECT_TIMEOUT_SECONDS = 5
_POOL_TIMEOUT_SECONDS = 10
_COMMIT_CALLBACKS_KEY = "commit_callbacks"


def _get_enum_values(enum_class: type[enum.Enum]) -> list[str]:
    return [member.value for member in enum_class]


_ENUM_COLUMN_TYPE = Enum(enum.Enum, native_enum=False, length=32, values_callable=_get_enum_values)


class Base(DeclarativeBase):
    """Maps `str` to text, `datetime` to timestamptz and an enum to varchar(32) holding its value."""

    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012 - SQLAlchemy declares this attribute as a ClassVar
        str: Text,
        datetime: DateTime(timezone=True),
        enum.Enum: _ENUM_COLUMN_TYPE,
        enum.StrEnum: _ENUM_COLUMN_TYPE,
    }


def create_database_engine(database_url: str, pool_size: int, *, pre_ping: bool = True) -> AsyncEngine:
    return create_async_engine(
        database_url,
        pool_size=pool_size,
        max_overflow=0,
        pool_timeout=_POOL_TIMEOUT_SECONDS,
        pool_pre_ping=pre_ping,
        hide_parameters=True,
        connect_args={"connect_timeout": _CONNECT_TIMEOUT_SECONDS, "options": "-c timezone=UTC"},
    )


def call_after_commit(db: AsyncSession, callback: Callable[[], None]) -> None:
    """Call `callback` once the current transaction commits. A rollback discards it."""
    db.info.setdefault(_COMMIT_CALLBACKS_KEY, []).append(callback)


@event.listens_for(Session, "after_commit")
def _run_commit_callbacks(session: Session) -> None:
    if not session.in_nested_transaction():
        for callback in session.info.pop(_COMMIT_CALLBACKS_KEY, []):
            callback()


@event.listens_for(Session, "after_transaction_end")
def _discard_commit_callbacks(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        session.info.pop(_COMMIT_CALLBACKS_KEY, None)
