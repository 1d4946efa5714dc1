"""Create the alerts tables."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "alert_preferences",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("is_location_secret", sa.Boolean(), nullable=False),
        sa.Column("emergency_profile", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_alert_preferences_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_alert_preferences")),
    )
    op.create_table(
        "alerts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("clock_offset", sa.Interval(), nullable=True),
        sa.Column("display_name", sa.LargeBinary(), nullable=True),
        sa.Column("phone", sa.LargeBinary(), nullable=False),
        sa.Column("phone_hash", sa.LargeBinary(), nullable=False),
        sa.Column("language", sa.String(length=32), nullable=False),
        sa.Column("battery_level", sa.Double(), nullable=True),
        sa.Column("check_in_note", sa.LargeBinary(), nullable=True),
        sa.Column("is_location_secret", sa.Boolean(), nullable=False),
        sa.Column("tracking_token", sa.LargeBinary(), nullable=False),
        sa.Column("tracking_token_hash", sa.LargeBinary(), nullable=False),
        sa.Column("handed_over_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_trail_purged", sa.Boolean(), nullable=False),
        sa.Column("source", sa.String(length=32), nullable=False),
        sa.Column("state", sa.String(length=32), nullable=False),
        sa.Column("response", sa.String(length=32), nullable=False),
        sa.Column("is_duress", sa.Boolean(), nullable=False),
        sa.Column("dispatcher_id", sa.Uuid(), nullable=True),
        sa.Column("alarm", sa.String(length=32), nullable=True),
        sa.Column("outcome", sa.String(length=32), nullable=True),
        sa.Column("escalation_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ack_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("responder_eta_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("arrived_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("cleared_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["dispatcher_id"], ["staff_members.id"], name=op.f("fk_alerts_dispatcher_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_alerts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_alerts")),
        sa.UniqueConstraint("tracking_token_hash", name=op.f("uq_alerts_tracking_token_hash")),
    )
    op.create_index(op.f("ix_alerts_cleared_at_id"), "alerts", ["cleared_at", "id"], unique=False)
    op.create_index(
        op.f("ix_alerts_escalation_due_at"),
        "alerts",
        ["escalation_due_at"],
        unique=False,
        postgresql_where=sa.text("escalation_due_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_alerts_phone_hash_received_at"), "alerts", ["phone_hash", "received_at"], unique=False
    )
    op.create_index(
        "ix_alerts_queue", "alerts", ["state"], unique=False, postgresql_where=sa.text("cleared_at IS NULL")
    )
    op.create_index(
        op.f("ix_alerts_resolved_at"),
        "alerts",
        ["resolved_at"],
        unique=False,
        postgresql_where=sa.text("NOT is_trail_purged"),
    )
    op.create_index(op.f("ix_alerts_session_id"), "alerts", ["session_id"], unique=False)
    op.create_index(op.f("ix_alerts_user_id"), "alerts", ["user_id"], unique=False)
    op.create_table(
        "check_in_timers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("state", sa.String(length=32), nullable=False),
        sa.Column("deadline_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("note", sa.LargeBinary(), nullable=False),
        sa.Column("location", sa.LargeBinary(), nullable=True),
        sa.Column("has_alert", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_check_in_timers_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_check_in_timers")),
    )
    op.create_index(
        op.f("ix_check_in_timers_state_deadline_at"),
        "check_in_timers",
        ["state", "deadline_at"],
        unique=False,
    )
    op.create_index(op.f("ix_check_in_timers_user_id"), "check_in_timers", ["user_id"], unique=False)
    op.create_index(
        "uq_check_in_timers_running",
        "check_in_timers",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("state = 'running'"),
    )
    op.create_table(
        "dispatcher_presence",
        sa.Column("staff_id", sa.Uuid(), nullable=False),
        sa.Column("last_seen_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["staff_id"], ["staff_members.id"], name=op.f("fk_dispatcher_presence_staff_id")
        ),
        sa.PrimaryKeyConstraint("staff_id", name=op.f("pk_dispatcher_presence")),
    )
    op.create_table(
        "alert_audio_chunks",
        sa.Column("alert_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("samples", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["alert_id"], ["alerts.id"], name=op.f("fk_alert_audio_chunks_alert_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("alert_id", "sequence", name=op.f("pk_alert_audio_chunks")),
    )
    op.create_table(
        "alert_contacts",
        sa.Column("alert_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("contact_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.LargeBinary(), nullable=False),
        sa.Column("phone", sa.LargeBinary(), nullable=False),
        sa.Column("message_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["alert_id"], ["alerts.id"], name=op.f("fk_alert_contacts_alert_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("alert_id", "position", name=op.f("pk_alert_contacts")),
    )
    op.create_table(
        "alert_events",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("alert_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(length=32), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("staff_id", sa.Uuid(), nullable=True),
        sa.Column("note", sa.LargeBinary(), nullable=True),
        sa.ForeignKeyConstraint(
            ["alert_id"], ["alerts.id"], name=op.f("fk_alert_events_alert_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["staff_id"], ["staff_members.id"], name=op.f("fk_alert_events_staff_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_alert_events")),
    )
    op.create_index(op.f("ix_alert_events_alert_id"), "alert_events", ["alert_id"], unique=False)
    op.create_table(
        "alert_pings",
        sa.Column("alert_id", sa.Uuid(), nullable=False),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reading", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["alert_id"], ["alerts.id"], name=op.f("fk_alert_pings_alert_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("alert_id", "recorded_at", name=op.f("pk_alert_pings")),
    )
    op.create_table(
        "alert_sms_keys",
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("key_id", sa.LargeBinary(), nullable=False),
        sa.Column("key", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["user_sessions.id"],
            name=op.f("fk_alert_sms_keys_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("session_id", name=op.f("pk_alert_sms_keys")),
    )
    op.create_index(op.f("ix_alert_sms_keys_key_id"), "alert_sms_keys", ["key_id"], unique=False)


def downgrade() -> None:
    op.drop_table("alert_sms_keys")
    op.drop_table("alert_pings")
    op.drop_table("alert_events")
    op.drop_table("alert_contacts")
    op.drop_table("alert_audio_chunks")
    op.drop_table("dispatcher_presence")
    op.drop_table("check_in_timers")
    op.drop_table("alerts")
    op.drop_table("alert_preferences")
