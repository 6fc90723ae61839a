from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlmodel import CheckConstraint, Field, Index, column, func, text

from salonside.core.clock import get_current_time
from salonside.models.base import StoreOwned, create_enum_column

MAX_ENTRY_DURATION = timedelta(hours=16)


class TimecardFlag(StrEnum):
    """Why an entry awaits a manager's review."""

    NONE = "none"
    OVER_16_HOURS = "over16Hours"
    ENDED_BY_CLOCK_IN = "endedByClockIn"
    ENDED_BY_DEACTIVATION = "endedByDeactivation"


class TimecardAction(StrEnum):
    ADDED = "added"
    CORRECTED = "corrected"
    CONFIRMED = "confirmed"
    DELETED = "deleted"


class TimeClockEntry(StoreOwned, table=True):
    """Worked time. Both timestamps are truncated to the minute; an open entry has no end."""

    __tablename__ = "time_clock_entries"
    __table_args__ = (
        Index(None, "store_id", "clock_out", "clock_in"),
        Index(None, "user_id", "store_id", "clock_out", "clock_in"),
        Index(None, "clock_in", postgresql_where=text("clock_out IS NULL")),
        Index(None, "store_id", postgresql_where=text("flag <> 'none'")),
        CheckConstraint("clock_out >= clock_in", name="order"),
        ExcludeConstraint(
            ("user_id", "="),
            (func.tstzrange(column("clock_in"), column("clock_out")), "&&"),
            where=text("deleted_at IS NULL"),
            name="time_clock_entries_no_overlap",
        ),
    )

    id: UUID = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="users.id")
    clock_in: datetime
    clock_out: datetime | None = None
    # What the register sent. Corrections change only the two columns above.
    original_clock_in: datetime | None = None
    original_clock_out: datetime | None = None
    flag: TimecardFlag = Field(
        default=TimecardFlag.NONE, sa_column=create_enum_column(TimecardFlag)
    )
    is_corrected: bool = False  # A manager added the entry or changed its times.
    deleted_at: datetime | None = None

    @property
    def is_overlong(self) -> bool:
        return (self.clock_out or get_current_time()) - self.clock_in > MAX_ENTRY_DURATION

    @property
    def current_flag(self) -> TimecardFlag:
        """The stored flag, or the one that the next run of the flagging job will store."""
        if self.clock_out is None and self.deleted_at is None and self.is_overlong:
            return TimecardFlag.OVER_16_HOURS
        return self.flag

    @property
    def is_flagged(self) -> bool:
        return self.current_flag is not TimecardFlag.NONE


class TimecardCorrection(StoreOwned, table=True):
    """Append-only record of a manager's change to an entry."""

    __tablename__ = "timecard_corrections"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    entry_id: UUID = Field(foreign_key="time_clock_entries.id", index=True)
    user_id: UUID = Field(foreign_key="users.id")
    actor_id: UUID = Field(foreign_key="users.id")
    action: TimecardAction = Field(sa_column=create_enum_column(TimecardAction))
    reason: str
    previous_clock_in: datetime | None
    previous_clock_out: datetime | None
    created_at: datetime = Field(default_factory=get_current_time)
