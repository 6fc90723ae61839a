"""Salary groups, their dated rates and their dated members."""

import sqlalchemy as sa
from alembic import op

from migrations.row_security import (
    READ,
    READ_WRITE,
    Access,
    allow_own_rows,
    protect_table,
)

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "salary_groups",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index("salary_groups_store_id_idx", "salary_groups", ["store_id"])
    op.create_table(
        "salary_assignments",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("effective_date", sa.Date(), nullable=False),
        sa.Column("salary_group_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(["salary_group_id"], ["salary_groups.id"]),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"]),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"]),
        sa.PrimaryKeyConstraint("user_id", "effective_date"),
    )
    op.create_index("salary_assignments_store_id_idx", "salary_assignments", ["store_id"])
    op.create_table(
        "salary_rates",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("salary_group_id", sa.Uuid(), nullable=False),
        sa.Column("effective_date", sa.Date(), nullable=False),
        sa.Column("hourly_rate", sa.Numeric(), nullable=False),
        sa.Column("commission_pct", sa.Numeric(), nullable=False),
        sa.CheckConstraint(
            "hourly_rate >= 0 AND commission_pct BETWEEN 0 AND 100",
            name=op.f("salary_rates_rates_check"),
        ),
        sa.ForeignKeyConstraint(["salary_group_id"], ["salary_groups.id"]),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"]),
        sa.PrimaryKeyConstraint("salary_group_id", "effective_date"),
    )
    op.create_index("salary_rates_store_id_idx", "salary_rates", ["store_id"])

    protect_table("salary_assignments", manager=Access(READ_WRITE), employee=allow_own_rows(READ))
    protect_table(
        "salary_groups",
        manager=Access(READ_WRITE),
        employee=Access(READ, "id IN (SELECT salary_group_id FROM salary_assignments)"),
    )
    protect_table(
        "salary_rates",
        manager=Access(READ_WRITE),
        employee=Access(
            READ, "salary_group_id IN (SELECT salary_group_id FROM salary_assignments)"
        ),
    )
