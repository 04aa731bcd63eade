"""Revise task and outreach indexes."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_index("ix_task_voters_task_id_sort_index", "task_voters", ["task_id", "sort_index"])
    op.drop_index("ix_outreach_campaign_id_occurred_at")
    op.create_index(
        "ix_outreach_campaign_id_occurred_at",
        "outreach",
        ["campaign_id", "occurred_at"],
        postgresql_include=["user_id", "voided_at"],
    )


def downgrade() -> None:
    op.drop_index("ix_outreach_campaign_id_occurred_at")
    op.create_index(
        "ix_outreach_campaign_id_occurred_at",
        "outreach",
        ["campaign_id", "occurred_at"],
        postgresql_include=["user_id"],
        postgresql_where=sa.text("voided_at IS NULL"),
    )
    op.drop_index("ix_task_voters_task_id_sort_index")
