"""A store's settings, and conversions between instants and its local dates."""

from contextvars import ContextVar
from dataclasses import dataclass
from datetime import UTC, date, datetime, time
from decimal import Decimal
from uuid import UUID
from zoneinfo import ZoneInfo

from salonside.core.clock import get_current_time
from salonside.core.periods import ONE_DAY, DateRange, StoreCalendar


@dataclass(frozen=True)
class StoreProfile:
    id: UUID
    code: str
    name: str
    zone: ZoneInfo
    currency: str
    tax_rate: Decimal
    calendar: StoreCalendar

    def to_local_time(self, instant: datetime) -> datetime:
        """Convert for display only: arithmetic on the result ignores daylight saving."""
        return instant.astimezone(self.zone)

    def to_instant(self, day: date, local_time: time = time.min) -> datetime:
        return datetime.combine(day, local_time, self.zone).astimezone(UTC)

    def get_business_date(self, instant: datetime) -> date:
        return self.to_local_time(instant).date()

    def get_today(self) -> date:
        return self.get_business_date(get_current_time())

    def get_instant_bounds(self, date_range: DateRange) -> tuple[datetime, datetime]:
        """Return the first instant of `date_range` and the first instant after it."""
        return (
            self.to_instant(date_range.start_date),
            self.to_instant(date_range.end_date + ONE_DAY),
        )


# The store that the running request or script acts for. The `Money`, `Amount` and `Timestamp`
# field types read it, so no schema can use the wrong currency or UTC offset.
current_store: ContextVar[StoreProfile] = ContextVar("current_store")
