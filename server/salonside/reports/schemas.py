from datetime import date
from enum import StrEnum
from typing import Literal
from uuid import UUID

from pydantic import Field

from salonside.core.field_types import LocalDate
from salonside.core.schemas import ApiModel
from salonside.reports.ranges import Bucket, RangePreset


class ReportType(StrEnum):
    SALES = "sales"
    PAYMENTS = "payments"
    CATEGORIES = "categories"
    PRODUCTS = "products"
    STAFF_HOURS = "staff-hours"
    STOCK = "stock"
    PROFIT_AND_LOSS = "profit-and-loss"
    PAYROLL = "payroll"


class Unit(StrEnum):
    """How to read a value. Every value is a string, so that money stays exact."""

    MONEY = "money"
    COUNT = "count"
    MINUTES = "minutes"
    PERCENT = "percent"
    TEXT = "text"


class ReportQuery(ApiModel):
    """Send `startDate` and `endDate`, or `preset`."""

    start_date: LocalDate | None = None
    end_date: LocalDate | None = None
    preset: RangePreset = RangePreset.LAST_7_DAYS
    format: Literal["json", "csv"] = "json"


class ReportColumn(ApiModel):
    key: str
    title: str
    unit: Unit
    is_primary: bool = Field(default=False, description="Shown even where space is short")


class ReportRow(ApiModel):
    label: str
    values: dict[str, str] = Field(description="By column key")
    start_date: date | None = None
    end_date: date | None = None
    resource_id: UUID | None = Field(default=None, description="The row's person or product")


class ReportHeadline(ApiModel):
    column_key: str = Field(description="The column that the headline totals and the chart draws")
    title: str
    unit: Unit
    value: str
    previous_value: str
    previous_start_date: date
    previous_end_date: date
    change_pct: int | None = Field(description="Null unless the previous value is positive")


class Report(ApiModel):
    type: ReportType
    start_date: date
    end_date: date
    headline: ReportHeadline
    note: str
    bucket: Bucket | None = Field(description="Set when rows are consecutive dates, oldest first")
    label_title: str
    columns: list[ReportColumn]
    rows: list[ReportRow]
    totals: dict[str, str] = Field(description="By column key")
