"""Keep every mailed invitation code, redeemed invitations and a session's replaced password hash"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.alter_column(
        "invitations",
        "code_hash",
        type_=sa.ARRAY(sa.Text()),
        postgresql_using="array_remove(ARRAY[code_hash], NULL)",
        nullable=False,
        new_column_name="code_hashes",
    )
    op.add_column("invitations", sa.Column("redeemed_at", sa.DateTime(timezone=True)))
    op.add_column("sessions", sa.Column("replaced_password_hash", sa.Text()))


def downgrade() -> None:
    op.drop_column("sessions", "replaced_password_hash")
    # Without redeemed_at, the code of a redeemed invitation would be valid again.
    op.execute("DELETE FROM invitations WHERE redeemed_at IS NOT NULL")
    op.drop_column("invitations", "redeemed_at")
    op.alter_column("invitations", "code_hashes", nullable=True, new_column_name="code_hash")
    op.alter_column(
        "invitations",
        "code_hash",
        type_=sa.Text(),
        postgresql_using="code_hash[cardinality(code_hash)]",
    )
