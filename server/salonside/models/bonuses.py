from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import CheckConstraint, Column, Field, Index, UniqueConstraint, Uuid

from salonside.core.clock import get_current_time
from salonside.models.base import StoreOwned, create_enum_column


class BonusMetric(StrEnum):
    SALES = "sales"
    SERVICE_COUNT = "serviceCount"
    PRODUCT_SALES = "productSales"


class BonusRule(StoreOwned, table=True):
    __tablename__ = "bonus_rules"
    __table_args__ = (
        Index(None, "store_id", "end_date"),
        CheckConstraint("target > 0 AND amount >= 0", name="amounts"),
        CheckConstraint("end_date >= start_date", name="window"),
    )

    id: UUID = Field(primary_key=True)
    name: str
    metric: BonusMetric = Field(sa_column=create_enum_column(BonusMetric))
    target: Decimal
    start_date: date
    end_date: date
    amount: Decimal
    # Salary group ids. An empty list means everyone.
    applies_to: list[UUID] = Field(sa_column=Column(ARRAY(Uuid), nullable=False))
    announced_at: datetime | None = None
    created_at: datetime = Field(default_factory=get_current_time)


class BonusAward(StoreOwned, table=True):
    """Counts toward pay on `business_date` while `revoked_at` is null.

    It keeps the goal that was reached, so that a later edit of its rule cannot take it away.
    """

    __tablename__ = "bonus_awards"
    __table_args__ = (
        UniqueConstraint("rule_id", "user_id"),
        Index(None, "store_id", "business_date"),
        Index(None, "user_id", "business_date"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    rule_id: UUID = Field(foreign_key="bonus_rules.id")
    user_id: UUID = Field(foreign_key="users.id")
    metric: BonusMetric = Field(sa_column=create_enum_column(BonusMetric))
    target: Decimal
    start_date: date
    end_date: date
    amount: Decimal
    business_date: date
    earned_at: datetime = Field(default_factory=get_current_time)
    revoked_at: datetime | None = None
