from datetime import date
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field

from salonside.access.people import PersonRead
from salonside.core.field_types import Amount, LocalDate, Money, Name, Timestamp
from salonside.core.pagination import PageQuery
from salonside.core.schemas import ApiModel
from salonside.models.bonuses import BonusMetric, BonusRule

SalaryGroupIds = Annotated[list[UUID], Field(max_length=100, description="Empty means everyone")]


class BonusRuleStatus(StrEnum):
    UPCOMING = "upcoming"
    ACTIVE = "active"
    ENDED = "ended"


class BonusRuleWrite(ApiModel):
    name: Name
    metric: BonusMetric
    target: Amount
    amount: Amount
    start: LocalDate
    end: LocalDate
    applies_to: SalaryGroupIds = Field(default_factory=list)


class BonusRuleCreate(BonusRuleWrite):
    id: UUID


class BonusRuleQuery(PageQuery):
    is_ended: bool | None = None


class BonusRuleRead(ApiModel):
    id: UUID
    name: str
    metric: BonusMetric
    target: Money = Field(description="A whole number for serviceCount")
    amount: Money
    start: date
    end: date
    applies_to: list[UUID]
    status: BonusRuleStatus
    days_left: int = Field(description="Days of the window from today on, today included")

    @classmethod
    def from_rule(cls, rule: BonusRule, today: date) -> Self:
        if today < rule.start_date:
            status = BonusRuleStatus.UPCOMING
        else:
            status = BonusRuleStatus.ACTIVE if today <= rule.end_date else BonusRuleStatus.ENDED
        return cls(
            id=rule.id,
            name=rule.name,
            metric=rule.metric,
            target=rule.target,
            amount=rule.amount,
            start=rule.start_date,
            end=rule.end_date,
            applies_to=rule.applies_to,
            status=status,
            days_left=max((rule.end_date - max(today, rule.start_date)).days + 1, 0),
        )


class BonusProgressRead(ApiModel):
    """`current`, `remaining` and `dailyPace` are in the unit of the rule's metric."""

    current: Money
    remaining: Money
    daily_pace: Money | None = Field(description="Needed per day left, rounded up to a whole unit")
    percent: int = Field(description="Rounded down and capped at 100")
    earned_amount: Money | None
    earned_date: date | None


class OwnBonusRead(ApiModel):
    rule: BonusRuleRead
    progress: BonusProgressRead


class OwnBonusesRead(ApiModel):
    active: list[OwnBonusRead]
    earned_total: Money


class PersonProgressRead(ApiModel):
    person: PersonRead
    progress: BonusProgressRead


class BonusRuleDetailRead(ApiModel):
    rule: BonusRuleRead
    people: list[PersonProgressRead] = Field(description="Furthest along first")
    awarded_total: Money
    can_delete: bool


class BonusAwardRead(ApiModel):
    id: UUID
    rule_id: UUID
    name: str
    amount: Money
    date: date
    earned_at: Timestamp
