"""Add the bookings version of a tour"""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.add_column(
        "tours", sa.Column("bookings_version", sa.Integer, nullable=False, server_default="1")
    )
    # The kind of a stored tour's last change is unknown, and too high a value only costs a fetch.
    op.execute("UPDATE tours SET bookings_version = version")


def downgrade() -> None:
    op.drop_column("tours", "bookings_version")
