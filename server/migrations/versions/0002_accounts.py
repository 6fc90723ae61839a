"""Stores, users and their credentials."""

import sqlalchemy as sa
from alembic import op

from migrations.row_security import (
    READ,
    READ_WRITE,
    Access,
    allow_own_rows,
    protect_table,
)

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "stores",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.String(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("timezone", sa.String(), nullable=False),
        sa.Column("currency", sa.String(), nullable=False),
        sa.Column("tax_rate", sa.Numeric(), nullable=False),
        sa.Column("first_weekday", sa.Integer(), nullable=False),
        sa.Column(
            "pay_period_type",
            sa.Enum(
                "weekly",
                "biweekly",
                "semimonthly",
                name="payperiodtype",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("pay_period_anchor", sa.Date(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "first_weekday BETWEEN 0 AND 6", name=op.f("stores_first_weekday_check")
        ),
        sa.CheckConstraint("tax_rate BETWEEN 0 AND 100", name=op.f("stores_tax_rate_check")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("code"),
    )
    op.create_table(
        "register_keys",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("key_hash", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"]),
        sa.PrimaryKeyConstraint("store_id"),
        sa.UniqueConstraint("key_hash"),
    )
    op.create_table(
        "users",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("username", sa.String(), nullable=True),
        sa.Column("pin_hash", sa.String(), nullable=True),
        sa.Column(
            "role",
            sa.Enum(
                "employee",
                "manager",
                name="role",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("phone", sa.String(), nullable=True),
        sa.Column("address", sa.String(), nullable=True),
        sa.Column("alert_email", sa.String(), nullable=True),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("failed_pins", sa.Integer(), nullable=False),
        sa.Column("locked_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "deleted_at IS NULL OR (NOT active AND username IS NULL AND pin_hash IS NULL)",
            name=op.f("users_deleted_has_no_login_check"),
        ),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"]),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("store_id", "username"),
    )
    op.create_table(
        "login_sessions",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"]),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index("login_sessions_user_id_idx", "login_sessions", ["user_id"])
    op.create_table(
        "photos",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"]),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"]),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("user_id"),
    )

    protect_table(
        "stores",
        manager=Access("SELECT, UPDATE (name, tax_rate)"),
        employee=Access(READ),
        store_column="id",
    )
    protect_table("register_keys", manager=None, employee=None)
    protect_table(
        "users",
        manager=Access("SELECT, INSERT, UPDATE"),
        employee=allow_own_rows("SELECT, UPDATE (name, phone, address, photo_id)", "id"),
    )
    protect_table("photos", manager=Access(READ_WRITE), employee=allow_own_rows(READ_WRITE))
    protect_table("login_sessions", manager=None, employee=None)
