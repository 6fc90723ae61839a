"""A person's dated membership of salary groups. Callers hold the store lock."""

from datetime import date
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.bonuses.awards import evaluate_rules
from salonside.bonuses.queries import list_rules_in_range
from salonside.core.errors import InvalidFieldError
from salonside.core.events import EventType, publish_event
from salonside.core.periods import DateRange
from salonside.core.store_profile import StoreProfile
from salonside.models.salaries import FIRST_EFFECTIVE_DATE, SalaryAssignment, SalaryGroup
from salonside.pay.adjustments import reconcile_closed_periods


async def assign_salary_group(
    session: AsyncSession,
    store: StoreProfile,
    user_id: UUID,
    group_id: UUID | None,
    effective_date: date,
) -> None:
    """Put `user_id` in `group_id`, or in no group, from `effective_date` to their next change."""
    if group_id and await session.get(SalaryGroup, group_id) is None:
        raise InvalidFieldError(
            "salaryGroupId", f"Salary group {group_id} does not exist in this store"
        )

    statement = select(SalaryAssignment).where(
        SalaryAssignment.user_id == user_id, SalaryAssignment.effective_date < effective_date
    )
    order = col(SalaryAssignment.effective_date).desc()
    previous = (await session.exec(statement.order_by(order))).first()
    if previous is None:
        effective_date = FIRST_EFFECTIVE_DATE
    if replaced := await session.get(SalaryAssignment, (user_id, effective_date)):
        await session.delete(replaced)
        await session.flush()
    # Choosing the previous group again only cancels the change on that date.
    if group_id != (previous.salary_group_id if previous else None):
        session.add(
            SalaryAssignment(
                store_id=store.id,
                user_id=user_id,
                effective_date=effective_date,
                salary_group_id=group_id,
            )
        )
    await _apply_group_change(session, store, user_id, effective_date)


async def _apply_group_change(
    session: AsyncSession, store: StoreProfile, user_id: UUID, effective_date: date
) -> None:
    today = store.get_today()
    changed_range = DateRange(min(effective_date, today), today)
    rules = await list_rules_in_range(session, store.id, changed_range)
    await evaluate_rules(session, store, [rule for rule in rules if rule.applies_to], [user_id])
    await reconcile_closed_periods(session, store, [user_id], changed_range, "Salary group changed")
    publish_event(session, EventType.PAY_UPDATED, store.id, user_id=user_id)
