"""Seeds the salon through the real services.

The steps run on every start, so each adds only what is missing. An area adds a module with one
`async def seed_x(salon: Salon)` and lists it in AREA_STEPS.
"""

from collections.abc import Awaitable, Callable, Sequence

from dev.seed.approvals import seed_approvals
from dev.seed.base.catalog import seed_catalog
from dev.seed.base.history import seed_history
from dev.seed.base.staff import seed_staff
from dev.seed.base.store import get_or_create_store
from dev.seed.bonuses import seed_bonuses
from dev.seed.notifications import seed_notifications
from dev.seed.payroll import seed_payroll
from dev.seed.receipts import seed_receipts
from dev.seed.salon import Salon
from dev.seed.schedule import seed_schedule
from dev.seed.team import seed_team
from dev.server.settings import create_development_settings
from salonside.core.clock import get_current_time
from salonside.core.database import create_database_engine, create_session_factory
from salonside.core.row_security import AccessScope, DatabaseRole, restrict_session
from salonside.core.store_profile import current_store

SeedStep = Callable[[Salon], Awaitable[None]]

BASE_STEPS: list[SeedStep] = [seed_staff, seed_catalog, seed_history]
# Bonuses come before any step that closes a pay period, or their awards would be adjustments.
AREA_STEPS: list[SeedStep] = [
    seed_bonuses,
    seed_schedule,
    seed_receipts,
    seed_approvals,
    seed_team,
    seed_notifications,
]
# Payroll is last: a later step that changed a closed period would add adjustments.
ALL_STEPS: list[SeedStep] = [*BASE_STEPS, *AREA_STEPS, seed_payroll]


async def run_seed(database_url: str, steps: Sequence[SeedStep]) -> None:
    settings = create_development_settings(database_url)
    engine = create_database_engine(settings)
    try:
        async with create_session_factory(engine)() as session:
            store = await get_or_create_store(session)
            await restrict_session(session, AccessScope(DatabaseRole.MANAGER, store.id))
            current_store.set(store)
            salon = Salon(session, settings, store, get_current_time())
            for run_step in steps:
                await run_step(salon)
                await session.commit()
    finally:
        await engine.dispose()
