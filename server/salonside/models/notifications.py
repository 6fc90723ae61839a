import datetime as dt
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import Field, Index, text

from salonside.core.clock import get_current_time
from salonside.models.base import StoreOwned, create_enum_column


class NotificationType(StrEnum):
    ACCOUNT_LOCKED = "accountLocked"
    APPROVAL_REQUESTED = "approvalRequested"
    BONUS_ACTIVE = "bonusActive"
    BONUS_REACHED = "bonusReached"
    PAY_PERIOD_CLOSED = "payPeriodClosed"
    SALE_COMPLETED = "saleCompleted"
    SCHEDULE_POSTED = "schedulePosted"
    SHIFT_CHANGED = "shiftChanged"
    SHIFT_REMINDER = "shiftReminder"
    TEAM_MESSAGE = "teamMessage"
    TIMECARD_CORRECTED = "timecardCorrected"
    TIMECARD_FLAGGED = "timecardFlagged"
    TIME_OFF_ANSWERED = "timeOffAnswered"
    TIME_OFF_REQUESTED = "timeOffRequested"


class Notification(StoreOwned, table=True):
    """Holds no staff name: `title_template` takes that of `subject_user_id` when it is read."""

    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index(
            "notifications_updates_idx",
            "user_id",
            "created_at",
            "id",
            postgresql_where=text("type <> 'saleCompleted'"),
        ),
        Index(None, "created_at", postgresql_where=text("pushed_at IS NULL")),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id")
    type: NotificationType = Field(sa_column=create_enum_column(NotificationType))
    title_template: str
    body: str
    subject_user_id: UUID | None = Field(default=None, foreign_key="users.id")
    resource_id: UUID | None = None
    date: dt.date | None = None
    created_at: dt.datetime = Field(default_factory=get_current_time)
    read_at: dt.datetime | None = None
    pushed_at: dt.datetime | None = None

    def render_title(self, subject_name: str) -> str:
        return self.title_template.replace("{name}", subject_name)


class NotificationPreference(StoreOwned, table=True):
    """A type without a row is enabled."""

    __tablename__ = "notification_preferences"

    user_id: UUID = Field(foreign_key="users.id", primary_key=True)
    type: NotificationType = Field(sa_column=create_enum_column(NotificationType, primary_key=True))
    enabled: bool


class DeviceToken(StoreOwned, table=True):
    """Ends with its login session, so a signed-out phone receives nothing."""

    __tablename__ = "device_tokens"

    login_session_id: UUID = Field(
        foreign_key="login_sessions.id", ondelete="CASCADE", primary_key=True
    )
    user_id: UUID = Field(foreign_key="users.id", index=True)
    token: str = Field(unique=True)


class TeamMessage(StoreOwned, table=True):
    __tablename__ = "team_messages"
    __table_args__ = (Index(None, "store_id", "sent_at", "id"),)

    id: UUID = Field(primary_key=True)
    author_id: UUID = Field(foreign_key="users.id")
    text: str
    sent_at: dt.datetime = Field(default_factory=get_current_time)
