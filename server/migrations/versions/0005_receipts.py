"""Receipts, their parts, approvals and history."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

from migrations.row_security import (
    APPEND,
    READ,
    READ_WRITE,
    Access,
    allow_own_rows,
    declare_store_dependency,
    protect_table,
)

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "receipts",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "pendingApproval",
                "completed",
                "declined",
                "voided",
                name="receiptstatus",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("employee_id", sa.Uuid(), nullable=False),
        sa.Column("customer_name", sa.String(), nullable=True),
        sa.Column("customer_email", sa.String(), nullable=True),
        sa.Column("customer_search_text", sa.String(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.Column("subtotal", sa.Numeric(), nullable=False),
        sa.Column("discount", sa.Numeric(), nullable=False),
        sa.Column("tax_rate", sa.Numeric(), nullable=False),
        sa.Column("tax", sa.Numeric(), nullable=False),
        sa.Column("total", sa.Numeric(), nullable=False),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("void_reason", sa.String(), nullable=True),
        sa.Column("commissionable_total", sa.Numeric(), nullable=False),
        sa.Column("cost_total", sa.Numeric(), nullable=False),
        sa.Column("tip_total", sa.Numeric(), nullable=False),
        sa.Column("item_count", sa.Integer(), nullable=False),
        sa.Column("line_count", sa.Integer(), nullable=False),
        sa.Column("first_line_name", sa.String(), nullable=False),
        sa.CheckConstraint(
            "discount BETWEEN 0 AND subtotal AND tax >= 0", name=op.f("receipts_amounts_check")
        ),
        sa.CheckConstraint("total = subtotal - discount + tax", name=op.f("receipts_total_check")),
        sa.ForeignKeyConstraint(["employee_id"], ["users.id"]),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"]),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("store_id", "number"),
    )
    op.create_index(
        "receipts_employee_id_store_id_business_date_idx",
        "receipts",
        ["employee_id", "store_id", "business_date"],
        postgresql_include=[
            "id",
            "status",
            "subtotal",
            "discount",
            "tip_total",
            "commissionable_total",
        ],
    )
    op.create_index(
        "receipts_employee_id_store_id_created_at_id_idx",
        "receipts",
        ["employee_id", "store_id", "created_at", "id"],
    )
    op.create_index(
        "receipts_store_id_status_created_at_id_idx",
        "receipts",
        ["store_id", "status", "created_at", "id"],
    )
    op.create_index(
        "receipts_store_id_business_date_idx",
        "receipts",
        ["store_id", "business_date"],
        postgresql_include=[
            "id",
            "status",
            "employee_id",
            "subtotal",
            "discount",
            "tax",
            "tip_total",
            "cost_total",
            "commissionable_total",
        ],
    )
    op.create_index(
        "receipts_store_id_created_at_id_idx", "receipts", ["store_id", "created_at", "id"]
    )
    op.create_table(
        "payments",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("receipt_id", sa.Uuid(), nullable=False),
        sa.Column("employee_id", sa.Uuid(), nullable=False),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.Column("payment_index", sa.Integer(), nullable=False),
        sa.Column(
            "method",
            sa.Enum(
                "cash",
                "card",
                "giftCard",
                "other",
                name="paymentmethod",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("amount", sa.Numeric(), nullable=False),
        sa.Column("tip", sa.Numeric(), nullable=False),
        sa.CheckConstraint("amount >= 0 AND tip >= 0", name=op.f("payments_amounts_check")),
        sa.ForeignKeyConstraint(["employee_id"], ["users.id"]),
        sa.ForeignKeyConstraint(["receipt_id"], ["receipts.id"]),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"]),
        sa.PrimaryKeyConstraint("receipt_id", "payment_index"),
    )
    op.create_index(
        "payments_store_id_business_date_idx",
        "payments",
        ["store_id", "business_date"],
        postgresql_include=["receipt_id", "method", "amount", "tip"],
    )
    op.create_table(
        "price_approvals",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("receipt_id", sa.Uuid(), nullable=False),
        sa.Column("line_index", sa.Integer(), nullable=False),
        sa.Column("product_name", sa.String(), nullable=False),
        sa.Column("qty", sa.Integer(), nullable=False),
        sa.Column("unit_price", sa.Numeric(), nullable=False),
        sa.Column("line_total", sa.Numeric(), nullable=False),
        sa.Column("min_total", sa.Numeric(), nullable=False),
        sa.Column("requested_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "approved",
                "declined",
                name="approvalstatus",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("decided_by", sa.Uuid(), nullable=True),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("note", sa.String(), nullable=True),
        sa.Column("alert_emailed_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(status = 'pending') = (decided_by IS NULL)",
            name=op.f("price_approvals_decision_check"),
        ),
        sa.ForeignKeyConstraint(["decided_by"], ["users.id"]),
        sa.ForeignKeyConstraint(["receipt_id"], ["receipts.id"]),
        sa.ForeignKeyConstraint(["requested_by"], ["users.id"]),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index("price_approvals_receipt_id_idx", "price_approvals", ["receipt_id"])
    op.create_index(
        "price_approvals_store_id_decided_at_id_idx",
        "price_approvals",
        ["store_id", "decided_at", "id"],
    )
    op.create_index(
        "price_approvals_store_id_created_at_id_idx",
        "price_approvals",
        ["store_id", "created_at", "id"],
    )
    op.create_index(
        "price_approvals_store_id_idx",
        "price_approvals",
        ["store_id"],
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_table(
        "receipt_history",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("receipt_id", sa.Uuid(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "repriced",
                "approved",
                "declined",
                "edited",
                "voided",
                "emailed",
                "emailFailed",
                name="receiptaction",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("reason", sa.String(), nullable=True),
        sa.Column("before", postgresql.JSONB(), nullable=False),
        sa.Column("after", postgresql.JSONB(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"]),
        sa.ForeignKeyConstraint(["receipt_id"], ["receipts.id"]),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index("receipt_history_receipt_id_idx", "receipt_history", ["receipt_id"])
    op.create_table(
        "receipt_lines",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("receipt_id", sa.Uuid(), nullable=False),
        sa.Column("employee_id", sa.Uuid(), nullable=False),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.Column("line_index", sa.Integer(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("category", sa.String(), nullable=False),
        sa.Column(
            "product_type",
            sa.Enum(
                "service",
                "retail",
                name="producttype",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("qty", sa.Integer(), nullable=False),
        sa.Column("unit_price", sa.Numeric(), nullable=False),
        sa.Column("unit_cost", sa.Numeric(), nullable=False),
        sa.Column("min_price", sa.Numeric(), nullable=False),
        sa.Column("discount", sa.Numeric(), nullable=False),
        sa.Column("line_total", sa.Numeric(), nullable=False),
        sa.Column("taxable", sa.Boolean(), nullable=False),
        sa.Column("commissionable", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "line_total = qty * unit_price - discount", name=op.f("receipt_lines_line_total_check")
        ),
        sa.CheckConstraint(
            "qty > 0 AND unit_price >= 0 AND line_total >= 0",
            name=op.f("receipt_lines_amounts_check"),
        ),
        sa.ForeignKeyConstraint(["employee_id"], ["users.id"]),
        sa.ForeignKeyConstraint(["product_id"], ["products.id"]),
        sa.ForeignKeyConstraint(["receipt_id"], ["receipts.id"]),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"]),
        sa.PrimaryKeyConstraint("receipt_id", "line_index"),
    )
    op.create_index(
        "receipt_lines_employee_id_store_id_business_date_idx",
        "receipt_lines",
        ["employee_id", "store_id", "business_date"],
        postgresql_include=["receipt_id", "product_type", "qty", "line_total"],
    )
    op.create_index(
        "receipt_lines_store_id_business_date_idx",
        "receipt_lines",
        ["store_id", "business_date"],
        postgresql_include=[
            "receipt_id",
            "product_id",
            "name",
            "category",
            "product_type",
            "qty",
            "unit_cost",
            "discount",
            "line_total",
        ],
    )
    op.create_table(
        "receipt_submissions",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("receipt_id", sa.Uuid(), nullable=False),
        sa.Column("body_hash", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(["receipt_id"], ["receipts.id"]),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"]),
        sa.PrimaryKeyConstraint("receipt_id", "body_hash"),
    )

    declare_store_dependency("receipts", "employee_id")
    protect_table(
        "receipts",
        manager=Access("SELECT, INSERT, UPDATE"),
        employee=allow_own_rows(READ, "employee_id"),
    )
    protect_table(
        "receipt_lines", manager=Access(READ_WRITE), employee=allow_own_rows(READ, "employee_id")
    )
    protect_table(
        "payments", manager=Access(READ_WRITE), employee=allow_own_rows(READ, "employee_id")
    )
    protect_table("receipt_submissions", manager=Access(APPEND), employee=None)
    protect_table(
        "price_approvals",
        manager=Access("SELECT, INSERT, UPDATE"),
        employee=Access(READ, "EXISTS (SELECT FROM receipts WHERE receipts.id = receipt_id)"),
    )
    protect_table(
        "receipt_history",
        manager=Access(APPEND),
        employee=Access(READ, "EXISTS (SELECT FROM receipts WHERE receipts.id = receipt_id)"),
    )
