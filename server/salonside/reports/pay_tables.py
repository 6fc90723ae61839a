"""The staff hours, payroll and profit and loss reports, all on the one pay calculation."""

from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.access.people import load_people
from salonside.core.periods import DateRange
from salonside.core.store_profile import StoreProfile
from salonside.core.text import fold_text
from salonside.pay.calculation import PayFigures, calculate_daily_pay, sum_pay, sum_pay_by_user
from salonside.pay.schemas import PayTotals
from salonside.pay.summary import build_pay_totals
from salonside.payroll.service import get_payroll
from salonside.reports.profit import Profit, load_daily_profit
from salonside.reports.sales_totals import SalesScope
from salonside.reports.schemas import Unit
from salonside.reports.table import Column, Row, Table, build_time_series

STAFF_HOURS_COLUMNS: list[Column[PayFigures]] = [
    Column("workedMinutes", "Hours", Unit.MINUTES, lambda t: t.worked_minutes, is_primary=True),
    Column("hourlyPay", "Hourly pay", Unit.MONEY, lambda t: t.hourly_pay, is_primary=True),
    Column("receiptCount", "Receipts", Unit.COUNT, lambda t: t.receipt_count),
    Column("netSales", "Net sales", Unit.MONEY, lambda t: t.sales_total),
]
PAYROLL_COLUMNS: list[Column[PayTotals]] = [
    Column("workedMinutes", "Hours", Unit.MINUTES, lambda t: t.worked_minutes, is_primary=True),
    Column("hourlyPay", "Hourly pay", Unit.MONEY, lambda t: t.hourly_pay),
    Column("commission", "Commission", Unit.MONEY, lambda t: t.commission),
    Column("bonuses", "Bonuses", Unit.MONEY, lambda t: t.bonus_total),
    Column("adjustments", "Adjustments", Unit.MONEY, lambda t: t.adjustment_total),
    Column("total", "Total pay", Unit.MONEY, lambda t: t.estimated_pay, is_primary=True),
    Column("tips", "Tips", Unit.MONEY, lambda t: t.tip_total),
]
PROFIT_COLUMNS: list[Column[Profit]] = [
    Column("netSales", "Net sales", Unit.MONEY, lambda t: t.sales.net_sales, is_primary=True),
    Column("costOfGoods", "Cost of goods", Unit.MONEY, lambda t: t.sales.cost_of_goods),
    Column("hourlyPay", "Hourly pay", Unit.MONEY, lambda t: t.pay.hourly_pay),
    Column("commission", "Commission", Unit.MONEY, lambda t: t.pay.commission),
    Column("bonuses", "Bonuses", Unit.MONEY, lambda t: t.pay.bonus_total),
    Column("profit", "Profit", Unit.MONEY, lambda t: t.amount, is_primary=True),
]


async def build_staff_hours_table(
    session: AsyncSession, store: StoreProfile, date_range: DateRange
) -> Table[PayFigures]:
    rows = await _list_pay_by_person(session, store, date_range)
    rows.sort(key=lambda row: -row.figures.worked_minutes)
    return Table("Employee", STAFF_HOURS_COLUMNS, rows, sum_pay(row.figures for row in rows))


async def build_payroll_table(
    session: AsyncSession, store: StoreProfile, date_range: DateRange
) -> Table[PayTotals]:
    """Exactly one pay period has frozen figures and adjustments; other ranges are recomputed."""
    if date_range == store.calendar.get_pay_period_range(date_range.start_date):
        payroll = await get_payroll(session, store, date_range.start_date)
        period_rows: list[Row[PayTotals]] = [
            Row(row.person.name, row, resource_id=row.person.id) for row in payroll.rows
        ]
        return Table("Employee", PAYROLL_COLUMNS, period_rows, payroll.totals)

    people = await _list_pay_by_person(session, store, date_range)
    rows = [
        Row(row.label, build_pay_totals(row.figures, []), resource_id=row.resource_id)
        for row in people
    ]
    totals = build_pay_totals(sum_pay(row.figures for row in people), [])
    return Table("Employee", PAYROLL_COLUMNS, rows, totals)


async def build_profit_table(
    session: AsyncSession, store: StoreProfile, date_range: DateRange
) -> Table[Profit]:
    daily_profit = await load_daily_profit(session, store, SalesScope(store.id, date_range))
    return build_time_series(store.calendar, date_range, PROFIT_COLUMNS, daily_profit.sum_range)


async def _list_pay_by_person(
    session: AsyncSession, store: StoreProfile, date_range: DateRange
) -> list[Row[PayFigures]]:
    pay_by_user = sum_pay_by_user(await calculate_daily_pay(session, store, date_range))
    people = await load_people(session, store.id, pay_by_user)
    rows = [Row(people[key].name, figures, resource_id=key) for key, figures in pay_by_user.items()]
    return sorted(rows, key=lambda row: fold_text(row.label))
