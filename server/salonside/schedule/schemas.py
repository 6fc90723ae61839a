import datetime as dt
from enum import StrEnum
from typing import Self
from uuid import UUID

from pydantic import Field

from salonside.access.people import PersonRead
from salonside.core.field_types import LocalDate, LocalTime, Money, OptionalName, Timestamp
from salonside.core.schemas import ApiModel
from salonside.core.store_profile import StoreProfile
from salonside.models.schedule import Shift, TimeOffRequest, TimeOffStatus, TimeOffType
from salonside.schedule.times import get_duration_minutes, get_wall_clock_time


class ShiftWrite(ApiModel):
    user_id: UUID
    date: LocalDate
    start_time: LocalTime
    end_time: LocalTime = Field(description="On the next day unless it is after `startTime`.")
    note: OptionalName = None


class ShiftCreate(ShiftWrite):
    id: UUID


class ShiftQuery(ApiModel):
    start_date: LocalDate
    end_date: LocalDate


class WeekQuery(ApiModel):
    date: LocalDate | None = Field(default=None, description="Any day of the week; today if unset.")


class WeekSelection(ApiModel):
    week_start: LocalDate


class ShiftRead(ApiModel):
    id: UUID
    user_id: UUID
    date: dt.date
    start: Timestamp
    end: Timestamp
    start_time: LocalTime
    end_time: LocalTime
    duration_minutes: int
    note: str | None
    published: bool

    @classmethod
    def from_shift(cls, store: StoreProfile, shift: Shift) -> Self:
        return cls(
            id=shift.id,
            user_id=shift.user_id,
            date=shift.date,
            start=shift.start_at,
            end=shift.end_at,
            start_time=get_wall_clock_time(store, shift.start_at),
            end_time=get_wall_clock_time(store, shift.end_at),
            duration_minutes=get_duration_minutes(shift),
            note=shift.note,
            published=shift.published,
        )


class UpcomingShiftRead(ApiModel):
    shift: ShiftRead
    remind_at: Timestamp
    reminder_title: str
    reminder_body: str


class TimeOffSummary(ApiModel):
    id: UUID
    user_id: UUID
    type: TimeOffType
    date: dt.date
    start_time: LocalTime | None
    end_time: LocalTime | None
    status: TimeOffStatus
    conflicting_shifts: list[ShiftRead] = Field(
        description="The shifts that a pending or approved request overlaps."
    )

    @classmethod
    def from_request(
        cls, store: StoreProfile, request: TimeOffRequest, conflicting_shifts: list[Shift]
    ) -> Self:
        has_times = request.type is TimeOffType.HOURS
        return cls(
            id=request.id,
            user_id=request.user_id,
            type=request.type,
            date=request.date,
            start_time=get_wall_clock_time(store, request.start_at) if has_times else None,
            end_time=get_wall_clock_time(store, request.end_at) if has_times else None,
            status=request.status,
            conflicting_shifts=[ShiftRead.from_shift(store, shift) for shift in conflicting_shifts],
        )


class ShiftSuggestion(ApiModel):
    start_time: LocalTime
    end_time: LocalTime
    note: str | None


class WeekRow(ApiModel):
    person: PersonRead
    active: bool
    scheduled_minutes: int
    shifts: list[ShiftRead]
    time_off: list[TimeOffSummary] = Field(description="Pending and approved requests.")
    suggestions: list[ShiftSuggestion] = Field(
        description="The person's recent times, most used first, or the store's if there are none."
    )


class WeekRead(ApiModel):
    start_date: dt.date
    end_date: dt.date
    published: bool
    scheduled_minutes: int
    hourly_cost: Money
    unrated_staff_count: int = Field(description="Scheduled people whom `hourlyCost` omits.")
    rows: list[WeekRow]


class PublishResult(ApiModel):
    notified_user_ids: list[UUID]


class SkipReason(StrEnum):
    INACTIVE = "inactive"
    TIME_OFF = "timeOff"
    ALREADY_SCHEDULED = "alreadyScheduled"
    DAYLIGHT_SAVING = "daylightSaving"


class SkippedShift(ApiModel):
    person: PersonRead
    date: dt.date
    start_time: LocalTime
    end_time: LocalTime
    reason: SkipReason


class CopyWeekResult(ApiModel):
    copied_count: int
    skipped: list[SkippedShift]
