"""Tells eligible staff, once, that a rule's window has started."""

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.access.people import list_active_users
from salonside.bonuses.progress import is_eligible
from salonside.core.clock import get_current_time
from salonside.core.context import AppContext
from salonside.core.database import lock_store
from salonside.core.date_text import format_date
from salonside.core.events import Audience, EventType, publish_event
from salonside.core.money import format_money
from salonside.core.periods import ONE_DAY
from salonside.core.store_profile import StoreProfile
from salonside.core.text import pluralize
from salonside.models.bonuses import BonusMetric, BonusRule
from salonside.models.notifications import NotificationType
from salonside.models.stores import Store
from salonside.notifications.service import NotificationContent, notify_users
from salonside.pay.rates import load_pay_rates


async def announce_started_rules(context: AppContext) -> None:
    # No timezone is more than a day ahead of UTC; `announce_rule` applies the store's own date.
    latest_start_date = get_current_time().date() + ONE_DAY
    statement = (
        select(col(BonusRule.id), Store)
        .join(Store)
        .where(col(BonusRule.announced_at).is_(None), BonusRule.start_date <= latest_start_date)
    )
    async with context.session_factory() as session:
        for rule_id, store in (await session.exec(statement)).all():
            await lock_store(session, store.id)
            if rule := await session.get(BonusRule, rule_id):
                await announce_rule(session, store.to_profile(), rule)
            await session.commit()


async def announce_rule(session: AsyncSession, store: StoreProfile, rule: BonusRule) -> None:
    """Do nothing unless `rule` has started and is unannounced. The caller holds the store lock."""
    today = store.get_today()
    if rule.announced_at or today < rule.start_date:
        return
    rule.announced_at = get_current_time()
    if today > rule.end_date:
        return

    rates = await load_pay_rates(session, store)
    users = await list_active_users(session, store.id)
    user_ids = [user.id for user in users if is_eligible(rule, user.id, rates, today)]
    content = NotificationContent(
        type=NotificationType.BONUS_ACTIVE,
        title_template="A new bonus is active",
        body=(
            f"{rule.name}: reach {format_bonus_target(rule, store.currency)} by"
            f" {format_date(rule.end_date)} to earn {format_money(rule.amount, store.currency)}."
        ),
        resource_id=rule.id,
    )
    await notify_users(session, user_ids, content)
    publish_event(session, EventType.BONUS_UPDATED, store.id, audience=Audience.STORE)


def format_bonus_target(rule: BonusRule, currency: str) -> str:
    match rule.metric:
        case BonusMetric.SALES:
            return f"{format_money(rule.target, currency)} in sales"
        case BonusMetric.PRODUCT_SALES:
            return f"{format_money(rule.target, currency)} in retail sales"
        case BonusMetric.SERVICE_COUNT:
            return pluralize(int(rule.target), "service")
