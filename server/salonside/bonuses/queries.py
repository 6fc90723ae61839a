"""Reading rules, progress and awards."""

import math
from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.access.people import PersonRead
from salonside.bonuses.awards import load_awards
from salonside.bonuses.progress import is_eligible, load_daily_metrics
from salonside.bonuses.schemas import (
    BonusAwardRead,
    BonusProgressRead,
    BonusRuleDetailRead,
    BonusRuleQuery,
    BonusRuleRead,
    OwnBonusesRead,
    OwnBonusRead,
    PersonProgressRead,
)
from salonside.core.money import ZERO
from salonside.core.pagination import PageQuery, fetch_page
from salonside.core.periods import DateRange
from salonside.core.schemas import Page
from salonside.core.store_profile import StoreProfile
from salonside.models.bonuses import BonusAward, BonusRule
from salonside.models.users import User
from salonside.pay.rates import load_pay_rates


async def list_rules(
    session: AsyncSession, store: StoreProfile, query: BonusRuleQuery
) -> Page[BonusRuleRead]:
    today = store.get_today()
    statement = select(BonusRule).where(BonusRule.store_id == store.id)
    if query.is_ended is not None:
        has_ended = col(BonusRule.end_date) < today
        statement = statement.where(has_ended if query.is_ended else ~has_ended)
    rules, next_cursor = await fetch_page(
        session,
        statement,
        query,
        timestamp_column=col(BonusRule.created_at),
        id_column=col(BonusRule.id),
    )
    items = [BonusRuleRead.from_rule(rule, today) for rule in rules]
    return Page(items=items, next_cursor=next_cursor)


async def list_rules_in_range(
    session: AsyncSession, store_id: UUID, date_range: DateRange
) -> Sequence[BonusRule]:
    """Return the rules whose window overlaps `date_range`, soonest to end first."""
    statement = select(BonusRule).where(
        BonusRule.store_id == store_id,
        BonusRule.start_date <= date_range.end_date,
        BonusRule.end_date >= date_range.start_date,
    )
    order = (col(BonusRule.end_date), col(BonusRule.created_at))
    return (await session.exec(statement.order_by(*order))).all()


async def get_rule_details(
    session: AsyncSession, store: StoreProfile, rules: Sequence[BonusRule]
) -> list[BonusRuleDetailRead]:
    """Return each rule with the progress of everyone who can earn it or has earned it.

    Under row-level security an employee's session yields that employee alone.
    """
    today = store.get_today()
    users = (await session.exec(select(User).where(User.store_id == store.id))).all()
    user_ids = [user.id for user in users]
    awards = await load_awards(session, rules, user_ids)
    metrics = await load_daily_metrics(session, store.id, user_ids, rules)
    rates = await load_pay_rates(session, store)

    details = []
    for rule in rules:
        rule_read = BonusRuleRead.from_rule(rule, today)
        people = [
            PersonProgressRead(
                person=PersonRead.model_validate(user),
                progress=_describe_progress(
                    rule_read, metrics.get_total(user.id, rule), awards.get((rule.id, user.id))
                ),
            )
            for user in users
            if (rule.id, user.id) in awards
            or (user.active and is_eligible(rule, user.id, rates, today))
        ]
        people.sort(key=lambda item: (-item.progress.current, item.person.name))
        details.append(
            BonusRuleDetailRead(
                rule=rule_read,
                people=people,
                awarded_total=sum((item.progress.earned_amount or ZERO for item in people), ZERO),
                can_delete=all(rule_id != rule.id for rule_id, _ in awards),
            )
        )
    return details


def _describe_progress(
    rule: BonusRuleRead, current: Decimal, award: BonusAward | None
) -> BonusProgressRead:
    earned_award = award if award and not award.revoked_at else None
    remaining = ZERO if earned_award else max(rule.target - current, ZERO)
    can_still_reach = remaining > 0 and rule.days_left > 0
    return BonusProgressRead(
        current=current,
        remaining=remaining,
        daily_pace=Decimal(math.ceil(remaining / rule.days_left)) if can_still_reach else None,
        percent=int((rule.target - remaining) * 100 / rule.target),
        earned_amount=earned_award.amount if earned_award else None,
        earned_date=earned_award.business_date if earned_award else None,
    )


async def get_own_bonuses(
    session: AsyncSession, store: StoreProfile, user_id: UUID
) -> OwnBonusesRead:
    today = store.get_today()
    rules = await list_rules_in_range(session, store.id, DateRange(today, today))
    active = [
        OwnBonusRead(rule=detail.rule, progress=item.progress)
        for detail in await get_rule_details(session, store, rules)
        for item in detail.people
        if item.person.id == user_id
    ]
    sum_awards = select(func.sum(BonusAward.amount)).where(
        BonusAward.user_id == user_id, col(BonusAward.revoked_at).is_(None)
    )
    earned_total = (await session.exec(sum_awards)).one()
    return OwnBonusesRead(active=active, earned_total=earned_total or ZERO)


async def list_own_awards(
    session: AsyncSession, user_id: UUID, query: PageQuery
) -> Page[BonusAwardRead]:
    statement = select(BonusAward).where(
        BonusAward.user_id == user_id, col(BonusAward.revoked_at).is_(None)
    )
    awards, next_cursor = await fetch_page(
        session,
        statement,
        query,
        timestamp_column=col(BonusAward.earned_at),
        id_column=col(BonusAward.id),
    )
    select_names = select(BonusRule.id, BonusRule.name).where(
        col(BonusRule.id).in_([award.rule_id for award in awards])
    )
    names = dict((await session.exec(select_names)).all())
    items = [
        BonusAwardRead(
            id=award.id,
            rule_id=award.rule_id,
            name=names[award.rule_id],
            amount=award.amount,
            date=award.business_date,
            earned_at=award.earned_at,
        )
        for award in awards
    ]
    return Page(items=items, next_cursor=next_cursor)
