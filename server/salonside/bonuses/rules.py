"""A manager's changes to bonus rules."""

from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.access.people import list_active_users
from salonside.bonuses.announcements import announce_rule
from salonside.bonuses.awards import evaluate_rules
from salonside.bonuses.schemas import BonusRuleCreate, BonusRuleWrite
from salonside.core.database import lock_store
from salonside.core.errors import ConflictError, InvalidFieldError, NotFoundError
from salonside.core.events import Audience, EventType, publish_event
from salonside.core.periods import DateRange
from salonside.core.store_profile import StoreProfile
from salonside.models.bonuses import BonusAward, BonusMetric, BonusRule
from salonside.models.salaries import SalaryGroup
from salonside.pay.adjustments import reconcile_closed_periods


class RuleHasAwardsError(ConflictError):
    code = "bonus_rule_has_awards"


async def get_rule(session: AsyncSession, store_id: UUID, rule_id: UUID) -> BonusRule:
    rule = await session.get(BonusRule, rule_id)
    if rule is None or rule.store_id != store_id:
        raise NotFoundError("Bonus rule", rule_id)
    return rule


async def create_rule(
    session: AsyncSession, store: StoreProfile, values: BonusRuleCreate
) -> BonusRule:
    await lock_store(session, store.id)
    if existing_rule := await session.get(BonusRule, values.id):
        return existing_rule
    return await _save_rule(session, store, values.id, values)


async def update_rule(
    session: AsyncSession, store: StoreProfile, rule_id: UUID, values: BonusRuleWrite
) -> BonusRule:
    await lock_store(session, store.id)
    await get_rule(session, store.id, rule_id)
    return await _save_rule(session, store, rule_id, values)


async def end_rule(session: AsyncSession, store: StoreProfile, rule_id: UUID) -> BonusRule:
    """Make today the last day of the window. Awards stay."""
    await lock_store(session, store.id)
    rule = await get_rule(session, store.id, rule_id)
    if rule.start_date > store.get_today():
        raise ConflictError(f"Bonus rule {rule_id} starts on {rule.start_date}; delete it instead")
    rule.end_date = min(rule.end_date, store.get_today())
    _publish_rule_change(session, rule)
    return rule


async def delete_rule(session: AsyncSession, store: StoreProfile, rule_id: UUID) -> None:
    await lock_store(session, store.id)
    rule = await get_rule(session, store.id, rule_id)
    if (await session.exec(select(BonusAward.id).where(BonusAward.rule_id == rule_id))).first():
        raise RuleHasAwardsError(f"Bonus rule {rule_id} has awards; end it instead")
    await session.delete(rule)
    _publish_rule_change(session, rule)


async def _save_rule(
    session: AsyncSession, store: StoreProfile, rule_id: UUID, values: BonusRuleWrite
) -> BonusRule:
    await _validate_rule(session, store.id, values)
    columns = values.model_dump(exclude={"id", "start", "end"})
    columns |= {"start_date": values.start, "end_date": values.end}
    if rule := await session.get(BonusRule, rule_id):
        rule.sqlmodel_update(columns)
    else:
        rule = BonusRule(id=rule_id, store_id=store.id, **columns)
        session.add(rule)

    if rule.start_date > store.get_today():
        rule.announced_at = None
    await announce_rule(session, store, rule)
    user_ids = [user.id for user in await list_active_users(session, store.id)]
    if award_dates := await evaluate_rules(session, store, [rule], user_ids):
        award_range = DateRange(min(award_dates), max(award_dates))
        cause = f"Bonus “{rule.name}” was awarded"
        await reconcile_closed_periods(session, store, user_ids, award_range, cause)
    _publish_rule_change(session, rule)
    return rule


async def _validate_rule(session: AsyncSession, store_id: UUID, values: BonusRuleWrite) -> None:
    if values.end < values.start:
        raise InvalidFieldError("end", f"Must not be before the start, {values.start}")
    if values.target == 0:
        raise InvalidFieldError("target", "Must be greater than 0")
    if values.metric is BonusMetric.SERVICE_COUNT and values.target % 1:
        raise InvalidFieldError("target", "Must be a whole number of services")
    select_group_ids = select(col(SalaryGroup.id)).where(SalaryGroup.store_id == store_id)
    group_ids = (await session.exec(select_group_ids)).all()
    if unknown_ids := set(values.applies_to).difference(group_ids):
        raise InvalidFieldError(
            "appliesTo", f"Salary group {min(unknown_ids)} does not exist in this store"
        )


def _publish_rule_change(session: AsyncSession, rule: BonusRule) -> None:
    publish_event(
        session,
        EventType.BONUS_UPDATED,
        rule.store_id,
        resource_id=rule.id,
        audience=Audience.STORE,
    )
