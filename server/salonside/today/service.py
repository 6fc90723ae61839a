"""The manager's view of the current day."""

from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from decimal import Decimal
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.access.caller import Caller
from salonside.access.people import PersonRead, load_people
from salonside.core.clock import get_current_time
from salonside.core.money import ZERO, calculate_average, calculate_change_pct
from salonside.core.periods import DateRange
from salonside.core.store_profile import StoreProfile
from salonside.models.catalog import Product
from salonside.models.receipts import Receipt
from salonside.models.users import User
from salonside.pay.calculation import build_receipt_filter
from salonside.pay.worked_time import list_open_entries
from salonside.receipts.schemas import ReceiptQuery
from salonside.receipts.search import list_receipts
from salonside.today.schemas import (
    ClockedInPerson,
    HourlySales,
    LastWeekComparison,
    StaffSales,
    StoreSetup,
    TodayRead,
)

LATEST_RECEIPT_COUNT = 10
DEFAULT_FIRST_HOUR = 9
DEFAULT_LAST_HOUR = 18


@dataclass(frozen=True)
class Sale:
    employee_id: UUID
    local_time: time
    gross_amount: Decimal
    net_amount: Decimal


async def get_today(session: AsyncSession, manager: Caller) -> TodayRead:
    store = manager.store
    local_now = store.to_local_time(get_current_time())
    today = local_now.date()
    sales = await _load_sales(session, store, today)
    open_entries = await list_open_entries(session, store.id)
    user_ids = [sale.employee_id for sale in sales] + [entry.user_id for entry in open_entries]
    people = await load_people(session, store.id, user_ids)
    latest_query = ReceiptQuery(start_date=today, end_date=today, limit=LATEST_RECEIPT_COUNT)

    gross_sales, net_sales = _sum_gross_sales(sales), _sum_net_sales(sales)
    return TodayRead(
        setup=await _load_setup(session, manager),
        date=today,
        current_hour=local_now.hour,
        gross_sales=gross_sales,
        net_sales=net_sales,
        receipt_count=len(sales),
        average_ticket=calculate_average(net_sales, len(sales), store.currency),
        comparison=await _compare_with_last_week(session, store, local_now, gross_sales),
        sales_by_hour=_group_by_hour(sales),
        top_staff=_rank_staff(sales, people),
        on_the_clock=[
            ClockedInPerson(
                employee=people[entry.user_id], clock_in=entry.clock_in, is_flagged=entry.is_flagged
            )
            for entry in sorted(open_entries, key=lambda entry: entry.clock_in)
        ],
        latest_receipts=(await list_receipts(session, manager, latest_query)).items,
    )


async def _load_setup(session: AsyncSession, manager: Caller) -> StoreSetup:
    store_id = manager.store.id
    statement = select(
        select(Product.id).where(Product.store_id == store_id).exists(),
        select(User.id).where(User.store_id == store_id, User.id != manager.id).exists(),
        select(Receipt.id).where(Receipt.store_id == store_id).exists(),
    )
    has_products, has_staff, has_receipts = (await session.exec(statement)).one()
    return StoreSetup(has_products=has_products, has_staff=has_staff, has_receipts=has_receipts)


async def _load_sales(session: AsyncSession, store: StoreProfile, day: date) -> list[Sale]:
    rows = await session.exec(
        select(
            Receipt.employee_id, Receipt.created_at, col(Receipt.subtotal), col(Receipt.discount)
        ).where(build_receipt_filter(store.id, DateRange(day, day), user_id=None))
    )
    return [
        Sale(employee_id, store.to_local_time(created_at).time(), subtotal, subtotal - discount)
        for employee_id, created_at, subtotal, discount in rows
    ]


def _sum_gross_sales(sales: Iterable[Sale]) -> Decimal:
    return sum((sale.gross_amount for sale in sales), ZERO)


def _sum_net_sales(sales: Iterable[Sale]) -> Decimal:
    return sum((sale.net_amount for sale in sales), ZERO)


async def _compare_with_last_week(
    session: AsyncSession, store: StoreProfile, local_now: datetime, gross_sales: Decimal
) -> LastWeekComparison:
    day = local_now.date() - timedelta(weeks=1)
    sales = await _load_sales(session, store, day)
    baseline = _sum_gross_sales(sale for sale in sales if sale.local_time <= local_now.time())
    change_pct = calculate_change_pct(gross_sales, baseline)
    return LastWeekComparison(date=day, gross_sales=baseline, change_pct=change_pct)


def _group_by_hour(sales: Sequence[Sale]) -> list[HourlySales]:
    sales_by_hour = defaultdict(list)
    for sale in sales:
        sales_by_hour[sale.local_time.hour].append(sale)
    hours = [DEFAULT_FIRST_HOUR, DEFAULT_LAST_HOUR, *sales_by_hour]
    return [
        HourlySales(
            hour=hour,
            gross_sales=_sum_gross_sales(sales_by_hour[hour]),
            receipt_count=len(sales_by_hour[hour]),
        )
        for hour in range(min(hours), max(hours) + 1)
    ]


def _rank_staff(sales: Sequence[Sale], people: Mapping[UUID, PersonRead]) -> list[StaffSales]:
    sales_by_employee = defaultdict(list)
    for sale in sales:
        sales_by_employee[sale.employee_id].append(sale)
    staff = [
        StaffSales(
            employee=people[employee_id],
            sales_total=_sum_net_sales(employee_sales),
            receipt_count=len(employee_sales),
        )
        for employee_id, employee_sales in sales_by_employee.items()
    ]
    return sorted(staff, key=lambda person: (-person.sales_total, person.employee.name))
