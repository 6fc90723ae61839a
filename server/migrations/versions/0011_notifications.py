"""Notifications, preferences, device tokens and team messages."""

import sqlalchemy as sa
from alembic import op

from migrations.row_security import (
    APPEND,
    READ_WRITE,
    Access,
    allow_own_rows,
    declare_store_dependency,
    protect_table,
)

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    op.create_table(
        "notification_preferences",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "accountLocked",
                "approvalRequested",
                "bonusActive",
                "bonusReached",
                "payPeriodClosed",
                "saleCompleted",
                "schedulePosted",
                "shiftChanged",
                "shiftReminder",
                "teamMessage",
                "timecardCorrected",
                "timecardFlagged",
                "timeOffAnswered",
                "timeOffRequested",
                name="notificationtype",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("enabled", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"]),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"]),
        sa.PrimaryKeyConstraint("user_id", "type"),
    )
    op.create_table(
        "notifications",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "accountLocked",
                "approvalRequested",
                "bonusActive",
                "bonusReached",
                "payPeriodClosed",
                "saleCompleted",
                "schedulePosted",
                "shiftChanged",
                "shiftReminder",
                "teamMessage",
                "timecardCorrected",
                "timecardFlagged",
                "timeOffAnswered",
                "timeOffRequested",
                name="notificationtype",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("title_template", sa.String(), nullable=False),
        sa.Column("body", sa.String(), nullable=False),
        sa.Column("subject_user_id", sa.Uuid(), nullable=True),
        sa.Column("resource_id", sa.Uuid(), nullable=True),
        sa.Column("date", sa.Date(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("pushed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"]),
        sa.ForeignKeyConstraint(["subject_user_id"], ["users.id"]),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        "notifications_created_at_idx",
        "notifications",
        ["created_at"],
        postgresql_where=sa.text("pushed_at IS NULL"),
    )
    op.create_index(
        "notifications_user_id_created_at_id_idx", "notifications", ["user_id", "created_at", "id"]
    )
    op.create_index(
        "notifications_updates_idx",
        "notifications",
        ["user_id", "created_at", "id"],
        postgresql_where=sa.text("type <> 'saleCompleted'"),
    )
    op.create_table(
        "team_messages",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.String(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"]),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        "team_messages_store_id_sent_at_id_idx", "team_messages", ["store_id", "sent_at", "id"]
    )
    op.create_table(
        "device_tokens",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("login_session_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(["login_session_id"], ["login_sessions.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"]),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"]),
        sa.PrimaryKeyConstraint("login_session_id"),
        sa.UniqueConstraint("token"),
    )
    op.create_index("device_tokens_user_id_idx", "device_tokens", ["user_id"])

    declare_store_dependency("notifications", "user_id")
    protect_table(
        "notifications",
        manager=allow_own_rows("SELECT, UPDATE (read_at)"),
        employee=allow_own_rows("SELECT, UPDATE (read_at)"),
    )
    protect_table(
        "notification_preferences",
        manager=allow_own_rows(READ_WRITE),
        employee=allow_own_rows(READ_WRITE),
    )
    protect_table("device_tokens", manager=None, employee=None)
    protect_table("team_messages", manager=Access(APPEND), employee=None)
