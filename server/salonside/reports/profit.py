"""Profit before rent and other overheads."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.core.periods import DateRange
from salonside.core.store_profile import StoreProfile
from salonside.pay.calculation import DailyPay, PayFigures, calculate_daily_pay, sum_pay
from salonside.reports.sales_totals import (
    ReceiptTotals,
    SalesScope,
    add_receipt_totals,
    sum_receipts_by_day,
)


@dataclass(frozen=True)
class Profit:
    sales: ReceiptTotals
    pay: PayFigures

    @property
    def costs(self) -> Decimal:
        return self.sales.cost_of_goods + self.pay.earned_pay

    @property
    def amount(self) -> Decimal:
        return self.sales.net_sales - self.costs


@dataclass(frozen=True)
class DailyProfit:
    sales_by_day: dict[date, ReceiptTotals]
    pay_by_day: dict[date, list[DailyPay]]

    def sum_range(self, date_range: DateRange) -> Profit:
        days = date_range.list_days()
        return Profit(
            add_receipt_totals(self.sales_by_day[day] for day in days if day in self.sales_by_day),
            sum_pay(row for day in days for row in self.pay_by_day.get(day, [])),
        )


async def load_daily_profit(
    session: AsyncSession, store: StoreProfile, scope: SalesScope
) -> DailyProfit:
    pay_by_day = defaultdict(list)
    for row in await calculate_daily_pay(session, store, scope.date_range, scope.employee_id):
        pay_by_day[row.date].append(row)
    return DailyProfit(await sum_receipts_by_day(session, scope), pay_by_day)
