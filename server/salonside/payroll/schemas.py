import datetime as dt

from pydantic import Field

from salonside.access.people import PersonRead
from salonside.core.field_types import LocalDate
from salonside.core.schemas import ApiModel, ReadModel
from salonside.pay.schemas import AdjustmentRead, PayTotals, PeriodRead


class PayrollQuery(ApiModel):
    date: LocalDate | None = Field(default=None, description="Any day of the pay period.")
    previous: bool = Field(default=False, description="Selects the pay period before that one.")


class PayPeriodClose(ApiModel):
    date: LocalDate = Field(description="Any day of the pay period.")


class OvertimeWeek(ReadModel):
    """A week of over 40 hours. It counts whole, even where it leaves the pay period."""

    start_date: dt.date
    end_date: dt.date
    worked_minutes: int


class PayrollRow(PayTotals):
    person: PersonRead
    adjustments: list[AdjustmentRead]
    flagged_timecard_count: int
    overtime_weeks: list[OvertimeWeek]
    is_rate_missing: bool


class Payroll(PeriodRead):
    rows: list[PayrollRow] = Field(description="Everyone with work or pay in it, by name.")
    totals: PayTotals
    flagged_timecard_count: int
    can_close: bool = Field(description="It has ended, is still open and has no flagged timecard.")
