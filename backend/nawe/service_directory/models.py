"""Tables of the service directory."""

import secrets
from datetime import date, datetime

from sqlalchemy import ARRAY, CheckConstraint, ForeignKey, Index, Text, func, text
from sqlalchemy.orm import Mapped, mapped_column

from nawe.database import Base
from nawe.service_directory.enums import (
    LocationPrecision,
    Province,
    ServiceCategory,
    ServiceKind,
    Verification,
)


def generate_service_id() -> str:
    return f"sp_{secrets.token_hex(6)}"


class ServiceListing(Base):
    __tablename__ = "service_points"
    __table_args__ = (
        CheckConstraint(
            "category <> 'shelter' OR (location_precision <> 'exact' AND address IS NULL)",
            name="shelter_location_is_confidential",
        ),
        Index(
            "ix_service_points_position",
            text("point(lng, lat)"),
            postgresql_using="gist",
            postgresql_where=text("NOT is_retired"),
        ),
    )

    id: Mapped[str] = mapped_column(primary_key=True, default=generate_service_id)
    name: Mapped[str]
    category: Mapped[ServiceCategory]
    kind: Mapped[ServiceKind] = mapped_column(index=True)
    province: Mapped[Province | None]
    town: Mapped[str | None]
    address: Mapped[str | None]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    location_precision: Mapped[LocationPrecision]
    phone: Mapped[str | None]
    hours: Mapped[str | None]
    source: Mapped[str]
    source_date: Mapped[date]
    verification: Mapped[Verification]
    confirmed_on: Mapped[date | None]
    # Set by any staff action. An import never changes such a listing.
    is_staff_managed: Mapped[bool] = mapped_column(server_default="false")
    is_retired: Mapped[bool] = mapped_column(server_default="false")
    # Flags are counters, so that nothing records who sent one or when.
    wrong_number_flag_count: Mapped[int] = mapped_column(server_default="0")
    closed_flag_count: Mapped[int] = mapped_column(server_default="0")
    revised_at: Mapped[datetime] = mapped_column(
        server_default=func.clock_timestamp(),
        onupdate=func.clock_timestamp(),
        index=True,
    )

    @property
    def verified(self) -> bool:
        return self.verification is not Verification.NONE


class ServiceImportKey(Base):
    """Ties a register's row to its listing, even after staff rename or move the listing."""

    __tablename__ = "service_import_keys"

    key: Mapped[str] = mapped_column(primary_key=True)
    service_id: Mapped[str] = mapped_column(ForeignKey("service_points.id", ondelete="CASCADE"))


class LocalityRecord(Base):
    __tablename__ = "localities"

    id: Mapped[int] = mapped_column(primary_key=True)
    name: Mapped[str]
    alternate_names: Mapped[list[str]] = mapped_column(ARRAY(Text))
    province: Mapped[Province]
    lat: Mapped[float]
    lng: Mapped[float]
    population: Mapped[int]
    revised_at: Mapped[datetime] = mapped_column(
        server_default=func.clock_timestamp(),
        onupdate=func.clock_timestamp(),
        index=True,
    )
