"""Add late changes, devices, and the results of action sequences"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    extend_processed_actions()
    create_late_changes()
    create_devices()
    create_tour_devices()


def extend_processed_actions() -> None:
    op.execute("ALTER TYPE syncstatus ADD VALUE IF NOT EXISTS 'superseded'")
    op.execute("ALTER TYPE syncrejectionreason ADD VALUE IF NOT EXISTS 'guest_changed'")
    op.add_column(
        "processed_actions",
        sa.Column("replaced_event_id", sa.Uuid(), sa.ForeignKey("status_events.id")),
    )
    op.add_column("processed_actions", sa.Column("closed_by_name", sa.String(80)))
    # Takes the last close before received_at. An action that waited for the lock of the first
    # close has none, and takes the nearest one.
    op.execute("""
        UPDATE processed_actions SET closed_by_name = (
            SELECT display_name
            FROM manifests
            CROSS JOIN LATERAL (
                SELECT manifests.closed_at, manifests.closed_by
                UNION ALL
                SELECT closed_at, closed_by FROM archived_snapshots WHERE manifest_id = manifests.id
            ) AS closes
            JOIN staff_users ON staff_users.id = closes.closed_by
            WHERE tour_id = CAST(action #>> '{payload,tour_id}' AS uuid)
            ORDER BY closes.closed_at > received_at,
                     abs(extract(epoch FROM closes.closed_at - received_at))
            LIMIT 1
        )
        WHERE reason = 'tour_closed'
    """)


def create_late_changes() -> None:
    op.add_column(
        "tours", sa.Column("late_change_count", sa.Integer(), nullable=False, server_default="0")
    )
    guest_status = postgresql.ENUM(name="gueststatus", create_type=False)
    event_method = postgresql.ENUM(name="eventmethod", create_type=False)
    op.create_table(
        "late_changes",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("tour_id", sa.Uuid(), sa.ForeignKey("tours.id"), nullable=False),
        sa.Column("guest_id", sa.Uuid(), sa.ForeignKey("guests.id"), nullable=False),
        sa.Column("to_status", guest_status, nullable=False),
        sa.Column("method", event_method, nullable=False),
        sa.Column("actor_id", sa.Uuid(), sa.ForeignKey("staff_users.id"), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reject_reason", sa.String(200)),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.UniqueConstraint("tour_id", "version"),
    )


def create_devices() -> None:
    op.create_table(
        "devices",
        sa.Column("user_id", sa.Uuid(), sa.ForeignKey("staff_users.id"), primary_key=True),
        sa.Column("device_id", sa.Uuid(), primary_key=True),
        sa.Column("last_seen_at", sa.DateTime(timezone=True), nullable=False),
    )
    # A session expires 14 days after its sign-in.
    op.execute("""
        INSERT INTO devices (user_id, device_id, last_seen_at)
        SELECT user_id, device_id, max(seen_at)
        FROM (
            SELECT user_id, device_id, expires_at - interval '336 hours' AS seen_at FROM sessions
            UNION ALL
            SELECT actor_id, device_id, received_at FROM status_events
        ) AS requests
        GROUP BY user_id, device_id
    """)
    op.create_foreign_key(
        None, "sessions", "devices", ["user_id", "device_id"], ["user_id", "device_id"]
    )


def create_tour_devices() -> None:
    op.create_table(
        "tour_devices",
        sa.Column("tour_id", sa.Uuid(), sa.ForeignKey("tours.id"), primary_key=True),
        sa.Column("user_id", sa.Uuid(), primary_key=True),
        sa.Column("device_id", sa.Uuid(), primary_key=True),
        sa.Column("opened_at", sa.DateTime(timezone=True)),
        sa.Column("has_changed_status", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["user_id", "device_id"], ["devices.user_id", "devices.device_id"]),
    )
    op.execute("""
        INSERT INTO tour_devices (tour_id, user_id, device_id, has_changed_status)
        SELECT DISTINCT tour_id, actor_id, device_id, true
        FROM status_events WHERE method IN ('scan', 'manual')
    """)


def downgrade() -> None:
    op.drop_table("tour_devices")
    op.drop_constraint("fk_sessions_user_id_device_id", "sessions")
    op.drop_table("devices")
    op.drop_table("late_changes")
    op.drop_column("tours", "late_change_count")
    op.drop_column("processed_actions", "closed_by_name")
    op.drop_column("processed_actions", "replaced_event_id")
    # PostgreSQL cannot drop an enum label, so only the rows are converted.
    op.execute("UPDATE processed_actions SET status = 'duplicate' WHERE status = 'superseded'")
    op.execute(
        "UPDATE processed_actions SET reason = 'invalid_transition' WHERE reason = 'guest_changed'"
    )
