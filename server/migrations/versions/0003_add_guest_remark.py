"""Add the remark of a guest"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.add_column("guests", sa.Column("remark", sa.String(200)))


def downgrade() -> None:
    op.drop_column("guests", "remark")
