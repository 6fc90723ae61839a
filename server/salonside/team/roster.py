"""The team as a manager sees it: each person with their clock, lock and pay status."""

from collections.abc import Sequence

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.core.clock import get_current_time
from salonside.core.store_profile import StoreProfile
from salonside.core.text import fold_text
from salonside.models.salaries import SalaryAssignment, SalaryGroup
from salonside.models.users import User
from salonside.pay.rates import load_pay_rates
from salonside.pay.worked_time import list_open_entries
from salonside.team.schemas import AssignmentRead, EmployeeRead


async def list_employees(session: AsyncSession, store: StoreProfile) -> list[EmployeeRead]:
    """Return everyone but deleted accounts: active people first, each part by name."""
    statement = select(User).where(User.store_id == store.id, col(User.deleted_at).is_(None))
    users = sorted(
        await session.exec(statement), key=lambda user: (not user.active, fold_text(user.name))
    )
    return await describe_employees(session, store, users)


async def describe_employees(
    session: AsyncSession, store: StoreProfile, users: Sequence[User]
) -> list[EmployeeRead]:
    now, today = get_current_time(), store.get_today()
    rates = await load_pay_rates(session, store)
    clock_ins = {
        entry.user_id: entry.clock_in for entry in await list_open_entries(session, store.id)
    }
    select_names = select(SalaryGroup.id, SalaryGroup.name).where(SalaryGroup.store_id == store.id)
    group_names = dict((await session.exec(select_names)).all())
    # Latest first, so that the nearest one is left in the dictionary.
    select_upcoming = (
        select(SalaryAssignment)
        .where(SalaryAssignment.store_id == store.id, SalaryAssignment.effective_date > today)
        .order_by(col(SalaryAssignment.effective_date).desc())
    )
    upcoming_assignments = {
        row.user_id: AssignmentRead(
            effective_date=row.effective_date,
            salary_group_id=row.salary_group_id,
            salary_group_name=group_names[row.salary_group_id] if row.salary_group_id else None,
        )
        for row in await session.exec(select_upcoming)
    }

    def describe_employee(user: User) -> EmployeeRead:
        rate = rates.get_rate(user.id, today)
        is_locked = user.locked_until is not None and user.locked_until > now
        return EmployeeRead(
            **user.model_dump(
                include={"id", "name", "username", "role", "active", "phone", "address"}
            ),
            photo_url=user.photo_url,
            locked_until=user.locked_until if is_locked else None,
            clocked_in_at=clock_ins.get(user.id),
            salary_group_id=rate.salary_group_id if rate else None,
            salary_group_name=group_names[rate.salary_group_id] if rate else None,
            hourly_rate=rate.hourly_rate if rate else None,
            commission_pct=rate.commission_pct if rate else None,
            upcoming_assignment=upcoming_assignments.get(user.id),
        )

    return [describe_employee(user) for user in users]
