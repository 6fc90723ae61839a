"""Shifts and time off."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

from migrations.row_security import (
    APPEND,
    READ,
    READ_WRITE,
    USER_ID,
    Access,
    allow_own_rows,
    protect_table,
)

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    op.create_table(
        "published_weeks",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("week_start", sa.Date(), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"]),
        sa.PrimaryKeyConstraint("store_id", "week_start"),
    )
    op.create_table(
        "shifts",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("week_start", sa.Date(), nullable=False),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("note", sa.String(), nullable=True),
        sa.Column("published", sa.Boolean(), nullable=False),
        sa.Column("reminded_at", sa.DateTime(timezone=True), nullable=True),
        postgresql.ExcludeConstraint(
            (sa.column("user_id"), "="),
            (sa.text("tstzrange(start_at, end_at)"), "&&"),
            using="gist",
            name="shifts_no_overlap",
        ),
        sa.CheckConstraint(
            "end_at > start_at AND end_at - start_at <= interval '24 hours'",
            name=op.f("shifts_duration_check"),
        ),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"]),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        "shifts_start_at_idx",
        "shifts",
        ["start_at"],
        postgresql_where=sa.text("published AND reminded_at IS NULL"),
    )
    op.create_index("shifts_store_id_date_idx", "shifts", ["store_id", "date"])
    op.create_index("shifts_user_id_store_id_date_idx", "shifts", ["user_id", "store_id", "date"])
    op.create_table(
        "time_off_requests",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "fullDay",
                "hours",
                name="timeofftype",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reason", sa.String(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "approved",
                "declined",
                "cancelled",
                name="timeoffstatus",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("decided_by", sa.Uuid(), nullable=True),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        postgresql.ExcludeConstraint(
            (sa.column("user_id"), "="),
            (sa.text("tstzrange(start_at, end_at)"), "&&"),
            where=sa.text("status IN ('pending', 'approved')"),
            using="gist",
            name="time_off_requests_no_overlap",
        ),
        sa.CheckConstraint("end_at > start_at", name=op.f("time_off_requests_order_check")),
        sa.ForeignKeyConstraint(["decided_by"], ["users.id"]),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"]),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        "time_off_requests_store_id_date_idx", "time_off_requests", ["store_id", "date"]
    )
    op.create_index(
        "time_off_requests_store_id_idx",
        "time_off_requests",
        ["store_id"],
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(
        "time_off_requests_store_id_start_at_id_idx",
        "time_off_requests",
        ["store_id", "start_at", "id"],
    )
    op.create_index(
        "time_off_requests_user_id_store_id_start_at_id_idx",
        "time_off_requests",
        ["user_id", "store_id", "start_at", "id"],
    )

    protect_table("published_weeks", manager=Access(APPEND), employee=None)
    protect_table(
        "shifts",
        manager=Access(READ_WRITE),
        employee=Access(READ, f"user_id = {USER_ID} AND published"),
    )
    protect_table(
        "time_off_requests",
        manager=Access("SELECT, INSERT, UPDATE"),
        employee=allow_own_rows("SELECT, INSERT, UPDATE (status)"),
    )
