"""Add the series of a tour"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.add_column("tours", sa.Column("series_id", sa.Uuid()))


def downgrade() -> None:
    op.drop_column("tours", "series_id")
