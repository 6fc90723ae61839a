import datetime as dt
from enum import StrEnum
from uuid import UUID

from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlmodel import CheckConstraint, Field, Index, SQLModel, column, func, text

from salonside.core.clock import get_current_time
from salonside.models.base import StoreOwned, create_enum_column


class TimeOffType(StrEnum):
    FULL_DAY = "fullDay"
    HOURS = "hours"


class TimeOffStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    DECLINED = "declined"
    CANCELLED = "cancelled"


class PublishedWeek(SQLModel, table=True):
    __tablename__ = "published_weeks"

    store_id: UUID = Field(foreign_key="stores.id", primary_key=True)
    week_start: dt.date = Field(primary_key=True)
    published_at: dt.datetime = Field(default_factory=get_current_time)


class Shift(StoreOwned, table=True):
    __tablename__ = "shifts"
    __table_args__ = (
        Index(None, "store_id", "date"),
        Index(None, "user_id", "store_id", "date"),
        Index(None, "start_at", postgresql_where=text("published AND reminded_at IS NULL")),
        CheckConstraint(
            "end_at > start_at AND end_at - start_at <= interval '24 hours'", name="duration"
        ),
        ExcludeConstraint(
            ("user_id", "="),
            (func.tstzrange(column("start_at"), column("end_at")), "&&"),
            name="shifts_no_overlap",
        ),
    )

    id: UUID = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="users.id")
    date: dt.date  # The store-local date of `start_at`.
    week_start: dt.date
    start_at: dt.datetime
    end_at: dt.datetime
    note: str | None = None
    published: bool = False
    reminded_at: dt.datetime | None = None


class TimeOffRequest(StoreOwned, table=True):
    __tablename__ = "time_off_requests"
    __table_args__ = (
        Index(None, "store_id", "date"),
        Index(None, "store_id", "start_at", "id"),
        Index(None, "user_id", "store_id", "start_at", "id"),
        Index(None, "store_id", postgresql_where=text("status = 'pending'")),
        CheckConstraint("end_at > start_at", name="order"),
        ExcludeConstraint(
            ("user_id", "="),
            (func.tstzrange(column("start_at"), column("end_at")), "&&"),
            where=text("status IN ('pending', 'approved')"),
            name="time_off_requests_no_overlap",
        ),
    )

    id: UUID = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="users.id")
    type: TimeOffType = Field(sa_column=create_enum_column(TimeOffType))
    date: dt.date
    # A full day runs from the store's midnight to the next.
    start_at: dt.datetime
    end_at: dt.datetime
    reason: str | None = None
    status: TimeOffStatus = Field(
        default=TimeOffStatus.PENDING, sa_column=create_enum_column(TimeOffStatus)
    )
    decided_by: UUID | None = Field(default=None, foreign_key="users.id")
    decided_at: dt.datetime | None = None
    created_at: dt.datetime = Field(default_factory=get_current_time)
