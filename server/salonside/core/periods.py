"""Calendar ranges: days, weeks, months and pay periods. Every range includes both ends."""

from calendar import monthrange
from dataclasses import dataclass
from datetime import date, timedelta
from enum import StrEnum

ONE_DAY = timedelta(days=1)


class Period(StrEnum):
    TODAY = "today"
    WEEK = "week"
    PAY_PERIOD = "payPeriod"
    MONTH = "month"


class PayPeriodType(StrEnum):
    WEEKLY = "weekly"
    BIWEEKLY = "biweekly"
    SEMIMONTHLY = "semimonthly"


@dataclass(frozen=True)
class DateRange:
    start_date: date
    end_date: date

    def __contains__(self, day: date) -> bool:
        return self.start_date <= day <= self.end_date

    @property
    def day_count(self) -> int:
        return (self.end_date - self.start_date).days + 1

    def list_days(self) -> list[date]:
        return [self.start_date + timedelta(days=index) for index in range(self.day_count)]


def get_month_range(day: date) -> DateRange:
    return DateRange(day.replace(day=1), day.replace(day=monthrange(day.year, day.month)[1]))


def _get_half_month_range(day: date) -> DateRange:
    month = get_month_range(day)
    if day.day <= 15:
        return DateRange(month.start_date, day.replace(day=15))
    return DateRange(day.replace(day=16), month.end_date)


@dataclass(frozen=True)
class StoreCalendar:
    first_weekday: int  # 0 is Monday.
    pay_period_type: PayPeriodType
    pay_period_anchor: date

    def get_period_range(self, period: Period, day: date) -> DateRange:
        """Return the `period` that contains `day`."""
        match period:
            case Period.TODAY:
                return DateRange(day, day)
            case Period.WEEK:
                return self.get_week_range(day)
            case Period.PAY_PERIOD:
                return self.get_pay_period_range(day)
            case Period.MONTH:
                return get_month_range(day)

    def get_week_range(self, day: date) -> DateRange:
        start_date = day - timedelta(days=(day.weekday() - self.first_weekday) % 7)
        return DateRange(start_date, start_date + timedelta(days=6))

    def extend_to_whole_weeks(self, date_range: DateRange) -> DateRange:
        return DateRange(
            self.get_week_range(date_range.start_date).start_date,
            self.get_week_range(date_range.end_date).end_date,
        )

    def get_pay_period_range(self, day: date) -> DateRange:
        if self.pay_period_type is PayPeriodType.SEMIMONTHLY:
            return _get_half_month_range(day)
        day_count = 7 if self.pay_period_type is PayPeriodType.WEEKLY else 14
        start_date = day - timedelta(days=(day - self.pay_period_anchor).days % day_count)
        return DateRange(start_date, start_date + timedelta(days=day_count - 1))
