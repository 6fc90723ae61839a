from datetime import date, datetime
from decimal import Decimal
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, Index, SQLModel

from salonside.core.clock import get_current_time
from salonside.models.base import StoreOwned


class ClosedPayPeriod(SQLModel, table=True):
    __tablename__ = "closed_pay_periods"

    store_id: UUID = Field(foreign_key="stores.id", primary_key=True)
    start_date: date = Field(primary_key=True)
    end_date: date
    closed_by: UUID = Field(foreign_key="users.id")
    closed_at: datetime = Field(default_factory=get_current_time)


class PayStatement(StoreOwned, table=True):
    """One person's figures, frozen when their pay period was closed."""

    __tablename__ = "pay_statements"
    __table_args__ = (Index(None, "store_id", "start_date"),)

    user_id: UUID = Field(foreign_key="users.id", primary_key=True)
    start_date: date = Field(primary_key=True)
    worked_minutes: int
    receipt_count: int
    sales_total: Decimal
    tip_total: Decimal
    hourly_pay: Decimal
    commission: Decimal
    bonus_total: Decimal
    is_rate_missing: bool
    # Serialized `PayDay` rows: the punches, receipts, bonuses and rates behind the figures.
    days: list[dict[str, Any]] = Field(sa_type=JSONB)


class PayAdjustment(StoreOwned, table=True):
    """A change to the closed period at `source_start_date`, paid in that of `business_date`."""

    __tablename__ = "pay_adjustments"
    __table_args__ = (
        Index(None, "store_id", "business_date"),
        Index(None, "store_id", "source_start_date"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id")
    source_start_date: date
    business_date: date
    amount: Decimal
    cause: str
    created_at: datetime = Field(default_factory=get_current_time)
