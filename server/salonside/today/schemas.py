import datetime as dt

from pydantic import Field

from salonside.access.people import PersonRead
from salonside.core.field_types import Money, Timestamp
from salonside.core.schemas import ReadModel
from salonside.receipts.schemas import ReceiptSummary


class HourlySales(ReadModel):
    hour: int = Field(description="The store's local hour, 0 to 23")
    gross_sales: Money
    receipt_count: int


class LastWeekComparison(ReadModel):
    """The same weekday one week earlier, up to the current time of day."""

    date: dt.date
    gross_sales: Money
    change_pct: int | None = Field(
        description="Signed whole percent; null if that day had no sales"
    )


class StaffSales(ReadModel):
    employee: PersonRead
    sales_total: Money = Field(description="Net of discounts")
    receipt_count: int


class ClockedInPerson(ReadModel):
    employee: PersonRead
    clock_in: Timestamp
    is_flagged: bool = Field(description="A probable missed clock-out")


class StoreSetup(ReadModel):
    """The first steps that a new store has taken."""

    has_products: bool
    has_staff: bool = Field(description="Anyone besides the caller")
    has_receipts: bool = Field(description="On any date")


class TodayRead(ReadModel):
    setup: StoreSetup
    date: dt.date
    current_hour: int
    gross_sales: Money
    net_sales: Money
    receipt_count: int
    average_ticket: Money
    comparison: LastWeekComparison
    sales_by_hour: list[HourlySales] = Field(
        description="Consecutive hours: 9 to 18, extended to cover every sale"
    )
    top_staff: list[StaffSales] = Field(description="Everyone with a sale, highest total first")
    on_the_clock: list[ClockedInPerson] = Field(description="Earliest clock-in first")
    latest_receipts: list[ReceiptSummary] = Field(description="The last 10, in any status")
