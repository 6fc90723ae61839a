from datetime import date
from typing import Annotated, Self
from uuid import UUID
from zoneinfo import available_timezones

from babel.numbers import get_currency_precision, is_currency
from pydantic import AfterValidator, Field

from salonside.core.clock import get_current_time
from salonside.core.field_types import LocalDate, Name, NewIdentifier, Percent, Timestamp
from salonside.core.periods import PayPeriodType
from salonside.core.schemas import ApiModel
from salonside.core.store_profile import StoreProfile


def _resolve_timezone(name: str) -> str:
    timezones = {timezone.casefold(): timezone for timezone in available_timezones()}
    if timezone := timezones.get(name.strip().casefold()):
        return timezone
    raise ValueError(f"{name!r} is not an IANA timezone such as America/New_York")


def _resolve_currency(code: str) -> str:
    currency = code.strip().upper()
    if not is_currency(currency):
        raise ValueError(f"{code!r} is not an ISO 4217 currency code such as USD")
    return currency


class StoreCreate(ApiModel):
    code: NewIdentifier
    name: Name
    timezone: Annotated[str, AfterValidator(_resolve_timezone)]
    currency: Annotated[str, AfterValidator(_resolve_currency)]
    tax_rate: Percent
    first_weekday: int = Field(default=0, ge=0, le=6)
    pay_period_type: PayPeriodType
    pay_period_anchor: LocalDate


class StoreUpdate(ApiModel):
    name: Name | None = None
    tax_rate: Percent | None = None


class StoreRead(ApiModel):
    id: UUID
    code: str
    name: str
    timezone: str
    currency: str
    currency_digits: int
    tax_rate: Percent
    first_weekday: int = Field(description="0 is Monday")
    pay_period_type: PayPeriodType
    pay_period_anchor: date
    today: date
    now: Timestamp

    @classmethod
    def from_profile(cls, store: StoreProfile) -> Self:
        now = get_current_time()
        return cls(
            id=store.id,
            code=store.code,
            name=store.name,
            timezone=store.zone.key,
            currency=store.currency,
            currency_digits=get_currency_precision(store.currency),
            tax_rate=store.tax_rate,
            first_weekday=store.calendar.first_weekday,
            pay_period_type=store.calendar.pay_period_type,
            pay_period_anchor=store.calendar.pay_period_anchor,
            today=store.get_business_date(now),
            now=now,
        )
