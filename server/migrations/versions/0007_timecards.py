"""Time clock entries and their corrections."""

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

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_table(
        "time_clock_entries",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("clock_in", sa.DateTime(timezone=True), nullable=False),
        sa.Column("clock_out", sa.DateTime(timezone=True), nullable=True),
        sa.Column("original_clock_in", sa.DateTime(timezone=True), nullable=True),
        sa.Column("original_clock_out", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "flag",
            sa.Enum(
                "none",
                "over16Hours",
                "endedByClockIn",
                "endedByDeactivation",
                name="timecardflag",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("is_corrected", sa.Boolean(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        postgresql.ExcludeConstraint(
            (sa.column("user_id"), "="),
            (sa.text("tstzrange(clock_in, clock_out)"), "&&"),
            where=sa.text("deleted_at IS NULL"),
            using="gist",
            name="time_clock_entries_no_overlap",
        ),
        sa.CheckConstraint("clock_out >= clock_in", name=op.f("time_clock_entries_order_check")),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"]),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        "time_clock_entries_store_id_clock_out_clock_in_idx",
        "time_clock_entries",
        ["store_id", "clock_out", "clock_in"],
    )
    op.create_index(
        "time_clock_entries_user_id_store_id_clock_out_clock_in_idx",
        "time_clock_entries",
        ["user_id", "store_id", "clock_out", "clock_in"],
    )
    op.create_index(
        "time_clock_entries_clock_in_idx",
        "time_clock_entries",
        ["clock_in"],
        postgresql_where=sa.text("clock_out IS NULL"),
    )
    op.create_index(
        "time_clock_entries_store_id_idx",
        "time_clock_entries",
        ["store_id"],
        postgresql_where=sa.text("flag <> 'none'"),
    )
    op.create_table(
        "timecard_corrections",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("entry_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "added",
                "corrected",
                "confirmed",
                "deleted",
                name="timecardaction",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("reason", sa.String(), nullable=False),
        sa.Column("previous_clock_in", sa.DateTime(timezone=True), nullable=True),
        sa.Column("previous_clock_out", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"]),
        sa.ForeignKeyConstraint(["entry_id"], ["time_clock_entries.id"]),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"]),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index("timecard_corrections_entry_id_idx", "timecard_corrections", ["entry_id"])

    protect_table(
        "time_clock_entries",
        manager=Access("SELECT, INSERT, UPDATE"),
        employee=allow_own_rows(READ),
    )
    protect_table("timecard_corrections", manager=Access(APPEND), employee=allow_own_rows(READ))
