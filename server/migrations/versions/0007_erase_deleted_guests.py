"""Erase the details of deleted guests, and store the guest's name in each note"""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"

REQUIRED_COLUMN_NAMES = ("full_name", "booking_ref", "qr_token")


def replace_reject_reason_constraint(condition: str) -> None:
    op.drop_constraint("reject_reason_is_set", "guests", type_="check")
    op.create_check_constraint("reject_reason_is_set", "guests", condition)


def upgrade() -> None:
    op.add_column("override_notes", sa.Column("guest_name", sa.String(80)))
    op.execute("""
        UPDATE override_notes SET guest_name = guests.full_name
        FROM guests WHERE guests.id = override_notes.guest_id
    """)

    for column_name in REQUIRED_COLUMN_NAMES:
        op.alter_column("guests", column_name, nullable=True)
    op.create_check_constraint(
        "details_are_set",
        "guests",
        "deleted_at IS NOT NULL OR num_nulls(full_name, booking_ref, qr_token) = 0",
    )
    replace_reject_reason_constraint(
        "deleted_at IS NOT NULL OR (status = 'rejected') = (reject_reason IS NOT NULL)"
    )

    op.execute("""
        UPDATE guests
        SET deleted_at = coalesce(guests.deleted_at, tours.deleted_at), full_name = NULL,
            booking_ref = NULL, phone = NULL, remark = NULL, reject_reason = NULL,
            qr_token = NULL, previous_qr_token = NULL
        FROM tours
        WHERE tours.id = guests.tour_id
          AND (guests.deleted_at IS NOT NULL OR tours.deleted_at IS NOT NULL)
    """)
    op.execute("""
        UPDATE status_events SET reject_reason = NULL, lat = NULL, lng = NULL
        WHERE guest_id IN (SELECT id FROM guests WHERE deleted_at IS NOT NULL)
    """)
    op.execute("""
        DELETE FROM conflict_notices USING status_events, guests
        WHERE status_events.id = winning_event_id
          AND guests.id = status_events.guest_id AND guests.deleted_at IS NOT NULL
    """)
    op.execute("""
        UPDATE processed_actions
        SET action['payload'] = action['payload'] - ARRAY['qr_token', 'reject_reason', 'lat', 'lng']
        WHERE action['payload'] ?| ARRAY['qr_token', 'reject_reason', 'lat', 'lng']
    """)


def downgrade() -> None:
    op.execute("""
        UPDATE guests
        SET full_name = 'Deleted guest', booking_ref = 'DELETED',
            qr_token = left(md5(id::text), 22),
            reject_reason = CASE WHEN status = 'rejected' THEN 'Erased' END
        WHERE deleted_at IS NOT NULL
    """)
    replace_reject_reason_constraint("(status = 'rejected') = (reject_reason IS NOT NULL)")
    op.drop_constraint("details_are_set", "guests", type_="check")
    for column_name in REQUIRED_COLUMN_NAMES:
        op.alter_column("guests", column_name, nullable=False)
    op.drop_column("override_notes", "guest_name")
