"""Closed pay periods, frozen statements and later adjustments."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

from migrations.row_security import (
    APPEND,
    READ,
    Access,
    allow_own_rows,
    protect_table,
)

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.create_table(
        "closed_pay_periods",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("closed_by", sa.Uuid(), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["closed_by"], ["users.id"]),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"]),
        sa.PrimaryKeyConstraint("store_id", "start_date"),
    )
    op.create_table(
        "pay_adjustments",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("source_start_date", sa.Date(), nullable=False),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.Column("amount", sa.Numeric(), nullable=False),
        sa.Column("cause", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"]),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        "pay_adjustments_store_id_business_date_idx",
        "pay_adjustments",
        ["store_id", "business_date"],
    )
    op.create_index(
        "pay_adjustments_store_id_source_start_date_idx",
        "pay_adjustments",
        ["store_id", "source_start_date"],
    )
    op.create_table(
        "pay_statements",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("worked_minutes", sa.Integer(), nullable=False),
        sa.Column("receipt_count", sa.Integer(), nullable=False),
        sa.Column("sales_total", sa.Numeric(), nullable=False),
        sa.Column("tip_total", sa.Numeric(), nullable=False),
        sa.Column("hourly_pay", sa.Numeric(), nullable=False),
        sa.Column("commission", sa.Numeric(), nullable=False),
        sa.Column("bonus_total", sa.Numeric(), nullable=False),
        sa.Column("is_rate_missing", sa.Boolean(), nullable=False),
        sa.Column("days", postgresql.JSONB(), nullable=False),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"]),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"]),
        sa.PrimaryKeyConstraint("user_id", "start_date"),
    )
    op.create_index(
        "pay_statements_store_id_start_date_idx", "pay_statements", ["store_id", "start_date"]
    )

    protect_table("closed_pay_periods", manager=Access(APPEND), employee=Access(READ))
    protect_table("pay_statements", manager=Access(APPEND), employee=allow_own_rows(READ))
    protect_table("pay_adjustments", manager=Access(APPEND), employee=allow_own_rows(READ))
