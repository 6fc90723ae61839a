from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.core.database import lock_store
from salonside.core.errors import InvalidFieldError
from salonside.core.events import EventType, publish_event
from salonside.core.store_profile import StoreProfile
from salonside.models.salaries import FIRST_EFFECTIVE_DATE, SalaryGroup, SalaryRate
from salonside.team.schemas import SalaryGroupCreate, SalaryGroupRead


async def require_salary_group(session: AsyncSession, store_id: UUID, group_id: UUID) -> None:
    group = await session.get(SalaryGroup, group_id)
    if group is None or group.store_id != store_id:
        raise InvalidFieldError(
            "salaryGroupId", f"Salary group {group_id} does not exist in this store"
        )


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
                hourly_rate=values.hourly_rate,
                commission_pct=values.commission_pct,
            )
        )
        publish_event(session, EventType.PAY_UPDATED, store.id)

    group = await session.get_one(SalaryGroup, values.id)
    rate = await session.get_one(SalaryRate, (values.id, FIRST_EFFECTIVE_DATE))
    return SalaryGroupRead(
        id=group.id,
        name=group.name,
        hourly_rate=rate.hourly_rate,
        commission_pct=rate.commission_pct,
    )
