"""The table that every report builds, before it becomes JSON or CSV."""

from collections.abc import Callable
from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal
from typing import Generic, TypeVar
from uuid import UUID

from salonside.core.date_text import format_date_range, format_weekday_date
from salonside.core.money import ZERO
from salonside.core.periods import DateRange, StoreCalendar
from salonside.reports.ranges import Bucket, choose_bucket, split_into_buckets
from salonside.reports.schemas import Unit

FiguresT = TypeVar("FiguresT")
Value = Decimal | int | str


@dataclass(frozen=True)
class Column(Generic[FiguresT]):
    key: str
    title: str
    unit: Unit
    get_value: Callable[[FiguresT], Value]
    is_primary: bool = False


@dataclass(frozen=True)
class Row(Generic[FiguresT]):
    label: str
    figures: FiguresT
    date_range: DateRange | None = None
    resource_id: UUID | None = None


@dataclass(frozen=True)
class Table(Generic[FiguresT]):
    label_title: str
    columns: list[Column[FiguresT]]
    rows: list[Row[FiguresT]]
    totals: FiguresT
    bucket: Bucket | None = None


def calculate_share_pct(part: Decimal, total: Decimal) -> Decimal:
    share_pct = part * 100 / total if total else ZERO
    return share_pct.quantize(Decimal("0.1"), ROUND_HALF_UP)


def build_time_series(
    calendar: StoreCalendar,
    date_range: DateRange,
    columns: list[Column[FiguresT]],
    sum_range: Callable[[DateRange], FiguresT],
) -> Table[FiguresT]:
    """Return a row for every day, week or month of `date_range`, those without sales too."""
    bucket = choose_bucket(date_range)
    rows = [
        Row(_format_bucket(bucket, bucket_range), sum_range(bucket_range), bucket_range)
        for bucket_range in split_into_buckets(calendar, date_range)
    ]
    return Table(bucket.value.capitalize(), columns, rows, sum_range(date_range), bucket)


def _format_bucket(bucket: Bucket, date_range: DateRange) -> str:
    match bucket:
        case Bucket.DAY:
            return format_weekday_date(date_range.start_date)
        case Bucket.WEEK:
            return format_date_range(date_range)
        case Bucket.MONTH:
            return f"{date_range.start_date:%b %Y}"
