"""Add the columns of alerts raised on a phone that holds an earlier account."""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.add_column(
        "alerts", sa.Column("has_earlier_account", sa.Boolean(), server_default=sa.false(), nullable=False)
    )
    op.add_column(
        "alert_contacts", sa.Column("is_unconfirmed", sa.Boolean(), server_default=sa.false(), nullable=False)
    )
    op.add_column("check_in_timers", sa.Column("earlier_accounts", sa.LargeBinary(), nullable=True))


def downgrade() -> None:
    op.drop_column("check_in_timers", "earlier_accounts")
    op.drop_column("alert_contacts", "is_unconfirmed")
    op.drop_column("alerts", "has_earlier_account")
