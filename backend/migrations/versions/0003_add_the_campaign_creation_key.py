"""Add the idempotency key of a campaign's creation."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.add_column("memberships", sa.Column("client_id", sa.Text(), nullable=True))


def downgrade() -> None:
    op.drop_column("memberships", "client_id")
