"""Index task voters by position."""

from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_index("ix_task_voters_task_id_sort_index", "task_voters", ["task_id", "sort_index"])


def downgrade() -> None:
    op.drop_index("ix_task_voters_task_id_sort_index")
