import datetime as dt
from uuid import UUID

from pydantic import Field

from salonside.access.people import PersonRead
from salonside.core.field_types import LocalDate, LocalTime, PastInstant, Reason, Timestamp
from salonside.core.schemas import ApiModel, ReadModel
from salonside.models.timecards import TimecardAction, TimecardFlag, TimeClockEntry
from salonside.pay.schemas import PeriodRead


class TimeClockEntryWrite(ApiModel):
    employee_id: UUID
    clock_in: PastInstant
    clock_out: PastInstant | None = None


class TimeClockEntryRead(ReadModel):
    id: UUID
    employee_id: UUID
    clock_in: Timestamp
    clock_out: Timestamp | None
    is_flagged: bool
    is_deleted: bool

    @classmethod
    def from_entry(cls, entry: TimeClockEntry) -> "TimeClockEntryRead":
        return cls(
            id=entry.id,
            employee_id=entry.user_id,
            clock_in=entry.clock_in,
            clock_out=entry.clock_out,
            is_flagged=entry.is_flagged,
            is_deleted=entry.deleted_at is not None,
        )


class TimecardQuery(ApiModel):
    date: LocalDate | None = Field(default=None, description="Any day of the pay period.")
    user_id: UUID | None = Field(
        default=None, description="Without it, a manager gets everyone and an employee themself."
    )


class TimecardReview(ApiModel):
    reason: Reason


class TimecardUpdate(TimecardReview):
    date: LocalDate
    start_time: LocalTime
    end_time: LocalTime | None = Field(
        default=None,
        description="Omit it to keep the clock-out. Before `startTime`, it is on the next day.",
    )


class TimecardCreate(TimecardReview):
    id: UUID
    user_id: UUID
    date: LocalDate
    start_time: LocalTime
    end_time: LocalTime = Field(description="Before `startTime`, it is on the next day.")


class TimecardCorrectionRead(ReadModel):
    id: UUID
    action: TimecardAction
    actor: PersonRead
    reason: str
    previous_clock_in: Timestamp | None
    previous_clock_out: Timestamp | None
    created_at: Timestamp


class TimecardRead(ReadModel):
    id: UUID
    person: PersonRead
    date: dt.date = Field(description="The day of `clockIn`.")
    clock_in: Timestamp
    clock_out: Timestamp | None
    minutes: int = Field(description="Of the whole entry, up to now while it is open.")
    flag: TimecardFlag
    is_corrected: bool
    is_deleted: bool
    original_clock_in: Timestamp | None = Field(description="Null if a manager added the entry.")
    original_clock_out: Timestamp | None
    corrections: list[TimecardCorrectionRead] = Field(description="Earliest first.")


class TimecardList(PeriodRead):
    items: list[TimecardRead] = Field(description="Flagged first, then newest first.")
    worked_minutes: int = Field(description="Within the period, without deleted entries.")
    flagged_outside_period: list[TimecardRead]
