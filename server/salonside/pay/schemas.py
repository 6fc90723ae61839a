import datetime as dt
from uuid import UUID

from pydantic import Field

from salonside.access.people import PersonRead
from salonside.core.field_types import LocalDate, Money, Percent, Timestamp
from salonside.core.periods import DateRange, Period
from salonside.core.schemas import ApiModel, ReadModel


class PayQuery(ApiModel):
    period: Period = Period.TODAY
    date: LocalDate | None = Field(default=None, description="Any day of the period.")
    user_id: UUID | None = Field(default=None, description="Managers may name a colleague.")


class PeriodRead(ReadModel):
    start_date: dt.date
    end_date: dt.date
    previous_date: dt.date = Field(description="The `date` that selects the period before.")
    next_date: dt.date | None = Field(description="Null until this period has ended.")
    is_final: bool = Field(description="True for a closed pay period, whose figures are frozen.")
    closed_at: Timestamp | None

    @property
    def date_range(self) -> DateRange:
        return DateRange(self.start_date, self.end_date)

    @property
    def has_ended(self) -> bool:
        return self.next_date is not None


class PayFiguresRead(ReadModel):
    worked_minutes: int
    hourly_pay: Money
    receipt_count: int
    sales_total: Money
    commission: Money
    tip_total: Money
    bonus_total: Money


class PayTotals(PayFiguresRead):
    adjustment_total: Money
    estimated_pay: Money = Field(description="Hourly pay, commission, bonuses and adjustments.")


class AdjustmentRead(ReadModel):
    id: UUID
    date: dt.date
    amount: Money
    cause: str
    source_start_date: dt.date
    source_end_date: dt.date


class PaySummary(PeriodRead, PayTotals):
    period: Period
    is_rate_missing: bool
    adjustments: list[AdjustmentRead]


class ClockStatus(ReadModel):
    clock_in: Timestamp | None = Field(description="Null while off the clock.")
    is_overlong: bool = Field(description="The open entry has passed 16 hours.")
    shift_start: Timestamp | None = Field(description="Of the current shift, or today's next.")
    shift_end: Timestamp | None


class Dashboard(PaySummary):
    clock: ClockStatus
    flagged_timecard_count: int = Field(description="Within this period.")


class Punch(ReadModel):
    """The part of a time clock entry that falls on one day."""

    entry_id: UUID
    start: Timestamp
    end: Timestamp | None = Field(description="Null while the person is on the clock.")
    minutes: int
    is_overnight: bool
    is_flagged: bool
    is_corrected: bool


class PayReceipt(ReadModel):
    id: UUID
    number: int
    created_at: Timestamp
    first_line_name: str
    line_count: int
    commissionable_total: Money
    commission: Money
    tip_total: Money


class PayBonus(ReadModel):
    id: UUID
    name: str
    amount: Money


class PayDay(PayFiguresRead):
    date: dt.date
    earned_pay: Money
    hourly_rate: Money | None
    commission_pct: Percent | None
    punches: list[Punch]
    receipts: list[PayReceipt]
    bonuses: list[PayBonus]


class HourlyLine(ReadModel):
    hourly_rate: Money | None
    worked_minutes: int


class CommissionLine(ReadModel):
    commission_pct: Percent | None
    commissionable_total: Money


class PayBreakdown(PaySummary):
    person: PersonRead
    hourly_lines: list[HourlyLine] = Field(description="One per rate used, earliest first.")
    commission_lines: list[CommissionLine]
    days: list[PayDay] = Field(description="Newest first.")
