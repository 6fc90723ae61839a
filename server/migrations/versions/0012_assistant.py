"""Assistant conversation history."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

from migrations.row_security import (
    APPEND,
    allow_own_rows,
    protect_table,
)

revision = "0012"
down_revision = "0011"


def upgrade() -> None:
    op.create_table(
        "assistant_turns",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("manager_id", sa.Uuid(), nullable=False),
        sa.Column("question", sa.String(), nullable=False),
        sa.Column("answer", sa.String(), nullable=False),
        sa.Column("query", postgresql.JSONB(), nullable=False),
        sa.Column("presentation", postgresql.JSONB(), nullable=False),
        sa.Column("named_user_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["manager_id"], ["users.id"]),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        "assistant_turns_manager_id_created_at_id_idx",
        "assistant_turns",
        ["manager_id", "created_at", "id"],
    )
    op.create_index("assistant_turns_store_id_idx", "assistant_turns", ["store_id"])

    protect_table("assistant_turns", manager=allow_own_rows(APPEND, "manager_id"), employee=None)
