"""Ended, running and upcoming bonus rules. Awards come from the seeded sales."""

from dataclasses import dataclass
from datetime import timedelta
from decimal import Decimal

import time_machine

from dev.seed.base.staff_data import NAIL_TECH, SENIOR_STYLIST, STYLIST, THERAPIST, SalaryGroupData
from dev.seed.salon import Salon, get_salary_group_id, get_seed_id
from salonside.bonuses.queries import list_rules_in_range
from salonside.bonuses.rules import create_rule
from salonside.bonuses.schemas import BonusRuleCreate
from salonside.core.periods import DateRange
from salonside.models.bonuses import BonusMetric


@dataclass(frozen=True)
class RuleData:
    name: str
    metric: BonusMetric
    target: int
    amount: int
    #: The first and last day, in days from today.
    day_offsets: tuple[int, int]
    salary_groups: tuple[SalaryGroupData, ...] = ()


STYLIST_GROUPS = (SENIOR_STYLIST, STYLIST)
ENDED_RULES = (
    RuleData("Full book", BonusMetric.SERVICE_COUNT, 60, 120, (-75, -48)),
    RuleData("Top seller", BonusMetric.SALES, 7500, 200, (-47, -20), STYLIST_GROUPS),
    RuleData("Retail push", BonusMetric.PRODUCT_SALES, 350, 75, (-19, -2)),
)
CURRENT_RULES = (
    RuleData("Stylist sales goal", BonusMetric.SALES, 5500, 150, (-9, 7), STYLIST_GROUPS),
    RuleData("Eighty services", BonusMetric.SERVICE_COUNT, 80, 100, (-9, 20)),
    RuleData(
        "Spa retail week", BonusMetric.PRODUCT_SALES, 250, 60, (8, 14), (THERAPIST, NAIL_TECH)
    ),
)


def build_rule(salon: Salon, data: RuleData, *id_key: object) -> BonusRuleCreate:
    start, end = (salon.today + timedelta(days=offset) for offset in data.day_offsets)
    return BonusRuleCreate(
        id=get_seed_id("bonus-rule", data.name, *id_key),
        name=data.name,
        metric=data.metric,
        target=Decimal(data.target),
        amount=Decimal(data.amount),
        start=start,
        end=end,
        applies_to=[get_salary_group_id(group.name) for group in data.salary_groups],
    )


async def seed_bonuses(salon: Salon) -> None:
    session, store, today = salon.session, salon.store, salon.today
    if await list_rules_in_range(session, store.id, DateRange(today, today)):
        return

    for data in ENDED_RULES:
        rule = build_rule(salon, data)
        # The day after the window: the awards are notified, and the rule is not announced.
        with time_machine.travel(store.to_instant(rule.end + timedelta(days=1))):
            await create_rule(session, store, rule)
            await session.commit()
    for data in CURRENT_RULES:
        await create_rule(session, store, build_rule(salon, data, today))
