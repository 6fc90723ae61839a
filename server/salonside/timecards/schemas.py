from uuid import UUID

from salonside.core.field_types import PastInstant, Timestamp
from salonside.core.schemas import ApiModel, ReadModel
from salonside.models.timecards import TimeClockEntry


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
