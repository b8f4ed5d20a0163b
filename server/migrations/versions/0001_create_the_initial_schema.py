"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None

GUEST_STATUS = sa.Enum("booked", "checked_in", "no_show", "rejected", name="gueststatus")


def upgrade() -> None:
    op.create_table(
        "partners",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("code = upper(code)", name=op.f("ck_partners_code_is_upper_case")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_partners")),
        sa.UniqueConstraint("code", name=op.f("uq_partners_code")),
    )
    op.create_table(
        "sign_in_failures",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_key", sa.BigInteger(), nullable=False),
        sa.Column("failed_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_failures")),
    )
    op.create_index(
        op.f("ix_sign_in_failures_account_key"), "sign_in_failures", ["account_key"], unique=False
    )
    op.create_index(
        op.f("ix_sign_in_failures_failed_at"), "sign_in_failures", ["failed_at"], unique=False
    )
    op.create_table(
        "staff_users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("partner_id", sa.Uuid(), nullable=False),
        sa.Column("auth_subject", sa.Text(), nullable=False),
        sa.Column("username", sa.String(length=40), nullable=False),
        sa.Column("display_name", sa.String(length=80), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("role", sa.Enum("guide", "supervisor", name="staffrole"), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["partner_id"], ["partners.id"], name=op.f("fk_staff_users_partner_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_staff_users")),
        sa.UniqueConstraint("auth_subject", name=op.f("uq_staff_users_auth_subject")),
        sa.UniqueConstraint(
            "partner_id", "username", name=op.f("uq_staff_users_partner_id_username")
        ),
    )
    op.create_table(
        "invitations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=True),
        sa.Column(
            "delivery_status",
            sa.Enum("sending", "sent", "not_sent", name="deliverystatus"),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["staff_users.id"], name=op.f("fk_invitations_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invitations")),
        sa.UniqueConstraint("user_id", name=op.f("uq_invitations_user_id")),
    )
    op.create_table(
        "passkey_challenges",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("nonce", sa.LargeBinary(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["staff_users.id"], name=op.f("fk_passkey_challenges_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_passkey_challenges")),
    )
    op.create_index(
        op.f("ix_passkey_challenges_expires_at"), "passkey_challenges", ["expires_at"], unique=False
    )
    op.create_table(
        "passkeys",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(length=80), nullable=False),
        sa.Column("credential_id", sa.LargeBinary(), nullable=False),
        sa.Column("public_key", sa.LargeBinary(), nullable=False),
        sa.Column("sign_count", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["staff_users.id"], name=op.f("fk_passkeys_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_passkeys")),
        sa.UniqueConstraint("credential_id", name=op.f("uq_passkeys_credential_id")),
    )
    op.create_index(op.f("ix_passkeys_user_id"), "passkeys", ["user_id"], unique=False)
    op.create_table(
        "sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["staff_users.id"], name=op.f("fk_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sessions")),
    )
    op.create_index(op.f("ix_sessions_user_id"), "sessions", ["user_id"], unique=False)
    op.create_table(
        "tours",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("partner_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(length=80), nullable=False),
        sa.Column("tour_date", sa.Date(), nullable=False),
        sa.Column("departure_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("meeting_point", sa.String(length=120), nullable=True),
        sa.Column("capacity", sa.Integer(), nullable=False),
        sa.Column("status", sa.Enum("open", "closed", name="tourstatus"), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("closed_by", sa.Uuid(), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "(status = 'closed') = (closed_at IS NOT NULL)", name=op.f("ck_tours_closed_at_is_set")
        ),
        sa.CheckConstraint(
            "(status = 'closed') = (closed_by IS NOT NULL)", name=op.f("ck_tours_closed_by_is_set")
        ),
        sa.CheckConstraint("name <> ''", name=op.f("ck_tours_name_is_not_empty")),
        sa.CheckConstraint("capacity BETWEEN 1 AND 1000", name=op.f("ck_tours_capacity_range")),
        sa.ForeignKeyConstraint(["closed_by"], ["staff_users.id"], name=op.f("fk_tours_closed_by")),
        sa.ForeignKeyConstraint(["partner_id"], ["partners.id"], name=op.f("fk_tours_partner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tours")),
    )
    op.create_index(
        op.f("ix_tours_partner_id_tour_date"), "tours", ["partner_id", "tour_date"], unique=False
    )
    op.create_table(
        "guests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("tour_id", sa.Uuid(), nullable=False),
        sa.Column("booking_ref", sa.String(length=32), nullable=False),
        sa.Column("full_name", sa.String(length=80), nullable=False),
        sa.Column("phone", sa.String(length=16), nullable=True),
        sa.Column("party_size", sa.Integer(), nullable=False),
        sa.Column("status", GUEST_STATUS, nullable=False),
        sa.Column("reject_reason", sa.String(length=200), nullable=True),
        sa.Column("qr_token", sa.String(length=22), nullable=False),
        sa.Column("checked_in_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "(status = 'checked_in') = (checked_in_at IS NOT NULL)",
            name=op.f("ck_guests_checked_in_at_is_set"),
        ),
        sa.CheckConstraint(
            "(status = 'rejected') = (reject_reason IS NOT NULL)",
            name=op.f("ck_guests_reject_reason_is_set"),
        ),
        sa.CheckConstraint("full_name <> ''", name=op.f("ck_guests_full_name_is_not_empty")),
        sa.CheckConstraint("party_size BETWEEN 1 AND 50", name=op.f("ck_guests_party_size_range")),
        sa.ForeignKeyConstraint(["tour_id"], ["tours.id"], name=op.f("fk_guests_tour_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_guests")),
        sa.UniqueConstraint("tour_id", "qr_token", name=op.f("uq_guests_tour_id_qr_token")),
    )
    op.create_index(
        op.f("ix_guests_tour_id_version"), "guests", ["tour_id", "version"], unique=False
    )
    op.create_index(
        "uq_guests_booking_ref",
        "guests",
        ["tour_id", sa.literal_column("lower(booking_ref::text)")],
        unique=True,
        postgresql_where=sa.text("deleted_at IS NULL"),
    )
    op.create_table(
        "manifests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("tour_id", sa.Uuid(), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closed_by", sa.Uuid(), nullable=False),
        sa.Column("totals", postgresql.JSONB(), nullable=False),
        sa.Column("guests", postgresql.JSONB(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["closed_by"], ["staff_users.id"], name=op.f("fk_manifests_closed_by")
        ),
        sa.ForeignKeyConstraint(["tour_id"], ["tours.id"], name=op.f("fk_manifests_tour_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_manifests")),
        sa.UniqueConstraint("tour_id", name=op.f("uq_manifests_tour_id")),
    )
    op.create_table(
        "archived_snapshots",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("manifest_id", sa.Uuid(), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closed_by", sa.Uuid(), nullable=False),
        sa.Column("totals", postgresql.JSONB(), nullable=False),
        sa.Column("guests", postgresql.JSONB(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["closed_by"], ["staff_users.id"], name=op.f("fk_archived_snapshots_closed_by")
        ),
        sa.ForeignKeyConstraint(
            ["manifest_id"], ["manifests.id"], name=op.f("fk_archived_snapshots_manifest_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_archived_snapshots")),
    )
    op.create_index(
        op.f("ix_archived_snapshots_manifest_id"),
        "archived_snapshots",
        ["manifest_id"],
        unique=False,
    )
    op.create_table(
        "override_notes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("manifest_id", sa.Uuid(), nullable=False),
        sa.Column("tour_id", sa.Uuid(), nullable=False),
        sa.Column("guest_id", sa.Uuid(), nullable=True),
        sa.Column("from_status", GUEST_STATUS, nullable=True),
        sa.Column("new_status", GUEST_STATUS, nullable=True),
        sa.Column("text", sa.String(length=500), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.CheckConstraint("char_length(text) >= 10", name=op.f("ck_override_notes_text_length")),
        sa.CheckConstraint(
            "new_status IS NULL OR guest_id IS NOT NULL",
            name=op.f("ck_override_notes_new_status_has_guest"),
        ),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["staff_users.id"], name=op.f("fk_override_notes_actor_id")
        ),
        sa.ForeignKeyConstraint(
            ["guest_id"], ["guests.id"], name=op.f("fk_override_notes_guest_id")
        ),
        sa.ForeignKeyConstraint(
            ["manifest_id"], ["manifests.id"], name=op.f("fk_override_notes_manifest_id")
        ),
        sa.ForeignKeyConstraint(["tour_id"], ["tours.id"], name=op.f("fk_override_notes_tour_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_override_notes")),
    )
    op.create_index(
        op.f("ix_override_notes_tour_id_version"),
        "override_notes",
        ["tour_id", "version"],
        unique=False,
    )
    op.create_table(
        "status_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("tour_id", sa.Uuid(), nullable=False),
        sa.Column("guest_id", sa.Uuid(), nullable=False),
        sa.Column("from_status", GUEST_STATUS, nullable=False),
        sa.Column("to_status", GUEST_STATUS, nullable=False),
        sa.Column(
            "method",
            sa.Enum("scan", "manual", "close", "override", name="eventmethod"),
            nullable=False,
        ),
        sa.Column("actor_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reject_reason", sa.String(length=200), nullable=True),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("client_event_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "(lat IS NULL) = (lng IS NULL)", name=op.f("ck_status_events_position_is_complete")
        ),
        sa.CheckConstraint(
            "from_status <> to_status", name=op.f("ck_status_events_status_changes")
        ),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["staff_users.id"], name=op.f("fk_status_events_actor_id")
        ),
        sa.ForeignKeyConstraint(
            ["guest_id"], ["guests.id"], name=op.f("fk_status_events_guest_id")
        ),
        sa.ForeignKeyConstraint(["tour_id"], ["tours.id"], name=op.f("fk_status_events_tour_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_status_events")),
        sa.UniqueConstraint("client_event_id", name=op.f("uq_status_events_client_event_id")),
        sa.UniqueConstraint("tour_id", "version", name=op.f("uq_status_events_tour_id_version")),
    )
    op.create_index(
        op.f("ix_status_events_guest_id_version"),
        "status_events",
        ["guest_id", "version"],
        unique=False,
    )
    op.create_table(
        "conflict_notices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=False),
        sa.Column("winning_event_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["recipient_id"], ["staff_users.id"], name=op.f("fk_conflict_notices_recipient_id")
        ),
        sa.ForeignKeyConstraint(
            ["winning_event_id"],
            ["status_events.id"],
            name=op.f("fk_conflict_notices_winning_event_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_conflict_notices")),
        sa.UniqueConstraint("winning_event_id", name=op.f("uq_conflict_notices_winning_event_id")),
    )
    op.create_index(
        op.f("ix_conflict_notices_recipient_id"), "conflict_notices", ["recipient_id"], unique=False
    )
    op.create_table(
        "processed_actions",
        sa.Column("actor_id", sa.Uuid(), nullable=False),
        sa.Column("client_event_id", sa.Uuid(), nullable=False),
        sa.Column("action", postgresql.JSONB(), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status", sa.Enum("applied", "duplicate", "rejected", name="syncstatus"), nullable=False
        ),
        sa.Column(
            "reason",
            sa.Enum(
                "guest_not_found",
                "invalid_qr_token",
                "tour_closed",
                "guest_rejected",
                "invalid_transition",
                name="syncrejectionreason",
            ),
            nullable=True,
        ),
        sa.Column("event_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "(status = 'rejected') = (reason IS NOT NULL)",
            name=op.f("ck_processed_actions_reason_is_set"),
        ),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["staff_users.id"], name=op.f("fk_processed_actions_actor_id")
        ),
        sa.ForeignKeyConstraint(
            ["event_id"], ["status_events.id"], name=op.f("fk_processed_actions_event_id")
        ),
        sa.PrimaryKeyConstraint("actor_id", "client_event_id", name=op.f("pk_processed_actions")),
    )


def downgrade() -> None:
    op.drop_table("processed_actions")
    op.drop_table("conflict_notices")
    op.drop_table("status_events")
    op.drop_table("override_notes")
    op.drop_table("archived_snapshots")
    op.drop_table("manifests")
    op.drop_table("guests")
    op.drop_table("tours")
    op.drop_table("sessions")
    op.drop_table("passkeys")
    op.drop_table("passkey_challenges")
    op.drop_table("invitations")
    op.drop_table("staff_users")
    op.drop_table("sign_in_failures")
    op.drop_table("partners")
    op.execute(
        "DROP TYPE deliverystatus, eventmethod, gueststatus, staffrole, syncrejectionreason, "
        "syncstatus, tourstatus"
    )
