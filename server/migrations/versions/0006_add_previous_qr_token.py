"""Add the token of a guest's previous pass"""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.add_column("guests", sa.Column("previous_qr_token", sa.String(22)))


def downgrade() -> None:
    op.drop_column("guests", "previous_qr_token")
