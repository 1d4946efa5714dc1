"""Create the service directory tables and load the national helplines."""

from datetime import datetime

import sqlalchemy as sa
from alembic import op

from nawe.service_directory.helplines import build_helpline_rows

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    service_points = op.create_table(
        "service_points",
        sa.Column("id", sa.Text, primary_key=True),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("category", sa.String(32), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False, index=True),
        sa.Column("province", sa.String(32)),
        sa.Column("town", sa.Text),
        sa.Column("address", sa.Text),
        sa.Column("lat", sa.Double),
        sa.Column("lng", sa.Double),
        sa.Column("location_precision", sa.String(32), nullable=False),
        sa.Column("phone", sa.Text),
        sa.Column("hours", sa.Text),
        sa.Column("source", sa.Text, nullable=False),
        sa.Column("source_date", sa.Date, nullable=False),
        sa.Column("verification", sa.String(32), nullable=False),
        sa.Column("confirmed_on", sa.Date),
        sa.Column("is_staff_managed", sa.Boolean, nullable=False, server_default="false"),
        sa.Column("is_retired", sa.Boolean, nullable=False, server_default="false"),
        sa.Column("wrong_number_flag_count", sa.Integer, nullable=False, server_default="0"),
        sa.Column("closed_flag_count", sa.Integer, nullable=False, server_default="0"),
        _build_revision_column(),
        sa.CheckConstraint(
            "category <> 'shelter' OR (location_precision <> 'exact' AND address IS NULL)",
            name="shelter_location_is_confidential",
        ),
    )
    op.create_index(
        "ix_service_points_position",
        "service_points",
        [sa.text("point(lng, lat)")],
        postgresql_using="gist",
        postgresql_where="NOT is_retired",
    )
    op.create_table(
        "service_import_keys",
        sa.Column("key", sa.Text, primary_key=True),
        sa.Column(
            "service_id", sa.Text, sa.ForeignKey("service_points.id", ondelete="CASCADE"), nullable=False
        ),
    )
    op.create_table(
        "localities",
        sa.Column("id", sa.Integer, primary_key=True),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("alternate_names", sa.ARRAY(sa.Text), nullable=False),
        sa.Column("province", sa.String(32), nullable=False),
        sa.Column("lat", sa.Double, nullable=False),
        sa.Column("lng", sa.Double, nullable=False),
        sa.Column("population", sa.Integer, nullable=False),
        _build_revision_column(),
    )
    op.bulk_insert(service_points, build_helpline_rows())


def downgrade() -> None:
    op.drop_table("localities")
    op.drop_table("service_import_keys")
    op.drop_table("service_points")


def _build_revision_column() -> sa.Column[datetime]:
    return sa.Column(
        "revised_at",
        sa.DateTime(timezone=True),
        nullable=False,
        server_default=sa.func.clock_timestamp(),
        index=True,
    )
