"""Creates, revokes and reinstates awards. Callers hold the store lock."""

from collections.abc import Collection, Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import literal
from sqlmodel import col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.bonuses.progress import DailyMetrics, is_eligible, load_daily_metrics
from salonside.core.clock import get_current_time
from salonside.core.events import EventType, publish_event
from salonside.core.money import format_money
from salonside.core.periods import DateRange
from salonside.core.store_profile import StoreProfile
from salonside.models.bonuses import BonusAward, BonusRule
from salonside.models.notifications import NotificationType
from salonside.notifications.service import NotificationContent, create_notifications
from salonside.pay.rates import PayRates, load_pay_rates


async def evaluate_bonuses(
    session: AsyncSession,
    store: StoreProfile,
    user_ids: Collection[UUID],
    business_date: date,
    *,
    can_revoke: bool,
) -> list[date]:
    """Evaluate the rules that count `business_date`. Return the dates of the changed awards."""
    day = literal(business_date)
    # An award keeps its own window after its rule's has been edited.
    rules_of_awards = select(BonusAward.rule_id).where(
        col(BonusAward.user_id).in_(user_ids),
        day.between(BonusAward.start_date, BonusAward.end_date),
    )
    statement = select(BonusRule).where(
        BonusRule.store_id == store.id,
        or_(
            day.between(BonusRule.start_date, BonusRule.end_date),
            col(BonusRule.id).in_(rules_of_awards),
        ),
    )
    rules = (await session.exec(statement)).all()
    return await evaluate_rules(session, store, rules, user_ids, can_revoke=can_revoke)


async def evaluate_rules(
    session: AsyncSession,
    store: StoreProfile,
    rules: Sequence[BonusRule],
    user_ids: Collection[UUID],
    *,
    can_revoke: bool = False,
) -> list[date]:
    """Bring the awards of `user_ids` up to date. Return the dates of those that changed."""
    if not rules:
        return []
    awards = await load_awards(session, rules, user_ids)
    metrics = await load_daily_metrics(session, store.id, user_ids, [*rules, *awards.values()])
    rates = await load_pay_rates(session, store)

    changed_awards = []
    deliveries = []
    for rule in rules:
        for user_id in set(user_ids):
            if award := awards.get((rule.id, user_id)):
                if _update_revocation(award, rule, metrics, can_revoke=can_revoke):
                    changed_awards.append(award)
                continue
            reached_date = metrics.find_reached_date(user_id, rule)
            if reached_date is None:
                continue
            candidate_range = DateRange(reached_date, max(reached_date, store.get_today()))
            if award_date := _find_first_eligible_date(rule, user_id, rates, candidate_range):
                changed_awards.append(_add_award(session, rule, user_id, award_date))
                deliveries.append((user_id, _describe_award(store, rule)))

    await create_notifications(session, deliveries)
    for award in changed_awards:
        publish_event(session, EventType.BONUS_UPDATED, store.id, user_id=award.user_id)
    return [award.business_date for award in changed_awards]


async def load_awards(
    session: AsyncSession, rules: Sequence[BonusRule], user_ids: Collection[UUID]
) -> dict[tuple[UUID, UUID], BonusAward]:
    """Return awards, revoked ones included, by rule id and user id."""
    statement = select(BonusAward).where(
        col(BonusAward.rule_id).in_([rule.id for rule in rules]),
        col(BonusAward.user_id).in_(user_ids),
    )
    return {(award.rule_id, award.user_id): award for award in await session.exec(statement)}


def _find_first_eligible_date(
    rule: BonusRule, user_id: UUID, rates: PayRates, date_range: DateRange
) -> date | None:
    """An award is never dated before a move into its group, which must not change earlier pay."""
    days = (day for day in date_range.list_days() if day <= rule.end_date)
    return next((day for day in days if is_eligible(rule, user_id, rates, day)), None)


def _update_revocation(
    award: BonusAward, rule: BonusRule, metrics: DailyMetrics, *, can_revoke: bool
) -> bool:
    """An award stands while its own goal or its rule's is met. Return whether it changed."""
    is_reached = any(metrics.find_reached_date(award.user_id, goal) for goal in (award, rule))
    if is_reached and award.revoked_at:
        award.revoked_at = None
        return True
    if not is_reached and not award.revoked_at and can_revoke:
        award.revoked_at = get_current_time()
        return True
    return False


def _add_award(
    session: AsyncSession, rule: BonusRule, user_id: UUID, business_date: date
) -> BonusAward:
    award = BonusAward(
        store_id=rule.store_id,
        rule_id=rule.id,
        user_id=user_id,
        metric=rule.metric,
        target=rule.target,
        start_date=rule.start_date,
        end_date=rule.end_date,
        amount=rule.amount,
        business_date=business_date,
    )
    session.add(award)
    return award


def _describe_award(store: StoreProfile, rule: BonusRule) -> NotificationContent:
    return NotificationContent(
        type=NotificationType.BONUS_REACHED,
        title_template="You earned a bonus",
        body=f"{rule.name}: {format_money(rule.amount, store.currency)} was added to your pay.",
        resource_id=rule.id,
    )
