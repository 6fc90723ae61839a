"""Salary groups and their dated rates."""

from collections import Counter, defaultdict
from datetime import date
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.access.people import list_active_users
from salonside.core.database import lock_store
from salonside.core.errors import NotFoundError
from salonside.core.events import Audience, EventType, publish_event
from salonside.core.periods import DateRange
from salonside.core.store_profile import StoreProfile
from salonside.core.text import fold_text
from salonside.models.salaries import (
    FIRST_EFFECTIVE_DATE,
    SalaryAssignment,
    SalaryGroup,
    SalaryRate,
)
from salonside.pay.adjustments import reconcile_closed_periods
from salonside.pay.rates import load_pay_rates
from salonside.team.schemas import (
    SalaryGroupCreate,
    SalaryGroupRead,
    SalaryGroupUpdate,
    SalaryRateRead,
)

RATE_FIELDS = {"hourly_rate", "commission_pct"}


async def create_salary_group(
    session: AsyncSession, store: StoreProfile, values: SalaryGroupCreate
) -> SalaryGroupRead:
    await lock_store(session, store.id)
    if await session.get(SalaryGroup, values.id) is None:
        session.add(SalaryGroup(id=values.id, store_id=store.id, name=values.name))
        await session.flush()
        session.add(
            SalaryRate(
                store_id=store.id,
                salary_group_id=values.id,
                effective_date=FIRST_EFFECTIVE_DATE,
                **values.model_dump(include=RATE_FIELDS),
            )
        )
        publish_event(session, EventType.PAY_UPDATED, store.id)
    return await _describe_salary_group(session, store, values.id)


async def update_salary_group(
    session: AsyncSession, store: StoreProfile, group_id: UUID, values: SalaryGroupUpdate
) -> SalaryGroupRead:
    await lock_store(session, store.id)
    group = await session.get(SalaryGroup, group_id)
    if group is None or group.store_id != store.id:
        raise NotFoundError("Salary group", group_id)

    group.name = values.name or group.name
    today = store.get_today()
    effective_date = values.effective_date or today
    await _change_rate(session, group, effective_date, values)

    select_member_ids = select(SalaryAssignment.user_id).where(
        SalaryAssignment.store_id == store.id, SalaryAssignment.salary_group_id == group_id
    )
    member_ids = (await session.exec(select_member_ids)).all()
    changed_range = DateRange(min(effective_date, today), today)
    await reconcile_closed_periods(session, store, member_ids, changed_range, "Pay rate changed")
    publish_event(session, EventType.PAY_UPDATED, store.id, audience=Audience.STORE)
    return await _describe_salary_group(session, store, group_id)


async def _change_rate(
    session: AsyncSession, group: SalaryGroup, effective_date: date, values: SalaryGroupUpdate
) -> None:
    select_earlier_rates = (
        select(SalaryRate)
        .where(SalaryRate.salary_group_id == group.id, SalaryRate.effective_date < effective_date)
        .order_by(col(SalaryRate.effective_date).desc())
    )
    previous = (await session.exec(select_earlier_rates.limit(1))).one()
    replaced = await session.get(SalaryRate, (group.id, effective_date))
    new_values = (replaced or previous).model_dump(include=RATE_FIELDS)
    new_values |= values.model_dump(include=RATE_FIELDS, exclude_none=True)
    if replaced:
        await session.delete(replaced)
        await session.flush()
    # Entering the previous rates again only cancels the change on that date.
    if new_values != previous.model_dump(include=RATE_FIELDS):
        session.add(
            SalaryRate(
                store_id=group.store_id,
                salary_group_id=group.id,
                effective_date=effective_date,
                **new_values,
            )
        )


async def _describe_salary_group(
    session: AsyncSession, store: StoreProfile, group_id: UUID
) -> SalaryGroupRead:
    return next(group for group in await list_salary_groups(session, store) if group.id == group_id)


async def list_salary_groups(session: AsyncSession, store: StoreProfile) -> list[SalaryGroupRead]:
    today = store.get_today()
    member_counts = await _count_members(session, store)
    rates_by_group = defaultdict(list)
    select_rates = select(SalaryRate).where(SalaryRate.store_id == store.id)
    for rate in await session.exec(select_rates.order_by(col(SalaryRate.effective_date).desc())):
        rates_by_group[rate.salary_group_id].append(rate)

    def describe_group(group: SalaryGroup) -> SalaryGroupRead:
        rates = rates_by_group[group.id]
        current_rate = next(rate for rate in rates if rate.effective_date <= today)
        return SalaryGroupRead(
            id=group.id,
            name=group.name,
            hourly_rate=current_rate.hourly_rate,
            commission_pct=current_rate.commission_pct,
            member_count=member_counts[group.id],
            rates=[_describe_rate(rate) for rate in rates],
        )

    groups = await session.exec(select(SalaryGroup).where(SalaryGroup.store_id == store.id))
    return sorted(map(describe_group, groups), key=lambda group: fold_text(group.name))


def _describe_rate(rate: SalaryRate) -> SalaryRateRead:
    return SalaryRateRead(
        effective_date=None if rate.effective_date == FIRST_EFFECTIVE_DATE else rate.effective_date,
        hourly_rate=rate.hourly_rate,
        commission_pct=rate.commission_pct,
    )


async def _count_members(session: AsyncSession, store: StoreProfile) -> Counter[UUID]:
    """Count the active people in each group today."""
    rates = await load_pay_rates(session, store)
    users = await list_active_users(session, store.id)
    current_rates = (rates.get_rate(user.id, store.get_today()) for user in users)
    return Counter(rate.salary_group_id for rate in current_rates if rate)
