from typing import Literal
from uuid import UUID

from pydantic import Field

from salonside.access.people import PersonRead
from salonside.core.field_types import LocalDate, LocalTime, OptionalReason, Timestamp
from salonside.core.pagination import PageQuery
from salonside.core.schemas import ApiModel
from salonside.models.schedule import TimeOffStatus, TimeOffType
from salonside.schedule.schemas import TimeOffSummary


class TimeOffCreate(ApiModel):
    id: UUID
    type: TimeOffType
    date: LocalDate
    start_time: LocalTime | None = Field(default=None, description="Required for `hours`.")
    end_time: LocalTime | None = Field(default=None, description="Required for `hours`.")
    reason: OptionalReason = None


class TimeOffDecision(ApiModel):
    decision: Literal["approved", "declined"]
    remove_shift_ids: list[UUID] = Field(
        default_factory=list,
        max_length=50,
        description="With `approved`: the conflicting shifts to delete. Other ids are ignored.",
    )


class TimeOffQuery(PageQuery):
    status: TimeOffStatus | None = None
    decided: bool = Field(default=False, description="Only approved and declined requests.")
    start_date: LocalDate | None = None
    end_date: LocalDate | None = None


class TimeOffRead(TimeOffSummary):
    person: PersonRead
    reason: str | None
    decided_by_name: str | None
    created_at: Timestamp
