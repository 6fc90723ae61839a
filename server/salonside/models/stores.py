from datetime import date, datetime
from decimal import Decimal
from typing import Any
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import Row
from sqlmodel import CheckConstraint, Field, SQLModel

from salonside.core.clock import get_current_time
from salonside.core.periods import PayPeriodType, StoreCalendar
from salonside.core.store_profile import StoreProfile
from salonside.models.base import create_enum_column


class Store(SQLModel, table=True):
    __tablename__ = "stores"
    __table_args__ = (
        CheckConstraint("tax_rate BETWEEN 0 AND 100", name="tax_rate"),
        CheckConstraint("first_weekday BETWEEN 0 AND 6", name="first_weekday"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    code: str = Field(unique=True)
    name: str
    timezone: str
    currency: str
    tax_rate: Decimal
    first_weekday: int
    pay_period_type: PayPeriodType = Field(sa_column=create_enum_column(PayPeriodType))
    pay_period_anchor: date
    created_at: datetime = Field(default_factory=get_current_time)

    def to_profile(self) -> StoreProfile:
        return build_store_profile(self)


def build_store_profile(store: Store | Row[Any]) -> StoreProfile:
    """`store` may be a plain row with the table's columns, which loads faster than the model."""
    return StoreProfile(
        id=store.id,
        code=store.code,
        name=store.name,
        zone=ZoneInfo(store.timezone),
        currency=store.currency,
        tax_rate=store.tax_rate,
        calendar=StoreCalendar(store.first_weekday, store.pay_period_type, store.pay_period_anchor),
    )


class RegisterKey(SQLModel, table=True):
    __tablename__ = "register_keys"

    store_id: UUID = Field(foreign_key="stores.id", primary_key=True)
    key_hash: str = Field(unique=True)
