"""Bonus rules and awards."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

from migrations.row_security import (
    READ,
    READ_WRITE,
    Access,
    allow_own_rows,
    protect_table,
)

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.create_table(
        "bonus_rules",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column(
            "metric",
            sa.Enum(
                "sales",
                "serviceCount",
                "productSales",
                name="bonusmetric",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("target", sa.Numeric(), nullable=False),
        sa.Column("amount", sa.Numeric(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("applies_to", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("announced_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("end_date >= start_date", name=op.f("bonus_rules_window_check")),
        sa.CheckConstraint("target > 0 AND amount >= 0", name=op.f("bonus_rules_amounts_check")),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index("bonus_rules_store_id_end_date_idx", "bonus_rules", ["store_id", "end_date"])
    op.create_table(
        "bonus_awards",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("rule_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.Numeric(), nullable=False),
        sa.Column(
            "metric",
            sa.Enum(
                "sales",
                "serviceCount",
                "productSales",
                name="bonusmetric",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("target", sa.Numeric(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.Column("earned_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["rule_id"], ["bonus_rules.id"]),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"]),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"]),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("rule_id", "user_id"),
    )
    op.create_index(
        "bonus_awards_store_id_business_date_idx", "bonus_awards", ["store_id", "business_date"]
    )
    op.create_index(
        "bonus_awards_user_id_business_date_idx", "bonus_awards", ["user_id", "business_date"]
    )

    protect_table(
        "bonus_awards", manager=Access("SELECT, INSERT, UPDATE"), employee=allow_own_rows(READ)
    )
    protect_table(
        "bonus_rules",
        manager=Access(READ_WRITE),
        employee=Access(
            READ,
            "(applies_to = '{}'"
            " OR applies_to && ARRAY(SELECT salary_group_id FROM salary_assignments)"
            " OR id IN (SELECT rule_id FROM bonus_awards))",
        ),
    )
