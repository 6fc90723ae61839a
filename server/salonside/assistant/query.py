"""The typed query that a question is parsed into, and the inputs that parsing needs."""

from dataclasses import dataclass
from datetime import date
from enum import StrEnum, auto
from typing import Self
from uuid import UUID

from pydantic import BaseModel, ConfigDict, PositiveInt

from salonside.core.periods import DateRange, StoreCalendar


class Intent(StrEnum):
    SALES = auto()
    RECEIPT_COUNT = auto()
    AVERAGE_TICKET = auto()
    TOP_STAFF = auto()
    TOP_PRODUCTS = auto()
    CATEGORIES = auto()
    PAYMENTS = auto()
    TIPS = auto()
    HOURS = auto()
    PAY = auto()
    COMMISSION = auto()
    PROFIT = auto()
    STOCK = auto()
    SCHEDULE = auto()
    TIME_OFF = auto()
    APPROVALS = auto()
    BONUSES = auto()
    VOIDS = auto()
    DISCOUNTS = auto()
    COMPARISON = auto()
    OUT_OF_SCOPE = auto()


class Metric(StrEnum):
    """The figure that is ranked or compared. `QUANTITY` is the number of units sold."""

    SALES = auto()
    QUANTITY = auto()
    RECEIPT_COUNT = auto()
    AVERAGE_TICKET = auto()
    TIPS = auto()
    HOURS = auto()
    PAY = auto()
    COMMISSION = auto()
    PROFIT = auto()
    VOIDS = auto()
    DISCOUNTS = auto()


class Qualifier(StrEnum):
    """Narrows an intent. `QUALIFIERS_BY_INTENT` lists the combinations that occur."""

    CASH = auto()
    CARD = auto()
    GIFT_CARD = auto()
    PENDING = auto()
    APPROVED = auto()
    DECLINED = auto()
    LOW_STOCK = auto()
    OUT_OF_STOCK = auto()
    OVERTIME = auto()
    MISSED_CLOCK_OUT = auto()
    CLOCKED_IN = auto()
    PUBLICATION = auto()
    TAX = auto()
    GROSS = auto()
    BY_DAY = auto()
    AVERAGE = auto()
    SHARE = auto()


PAYMENT_METHOD_QUALIFIERS = (Qualifier.CASH, Qualifier.CARD, Qualifier.GIFT_CARD)
_STATUSES = (Qualifier.PENDING, Qualifier.APPROVED, Qualifier.DECLINED)

QUALIFIERS_BY_INTENT: dict[Intent, tuple[Qualifier, ...]] = {
    Intent.SALES: (Qualifier.TAX, Qualifier.GROSS, Qualifier.BY_DAY),
    Intent.RECEIPT_COUNT: (Qualifier.BY_DAY,),
    Intent.TOP_STAFF: (Qualifier.GROSS,),
    Intent.TOP_PRODUCTS: (Qualifier.GROSS,),
    Intent.CATEGORIES: (Qualifier.GROSS, Qualifier.SHARE),
    Intent.PAYMENTS: PAYMENT_METHOD_QUALIFIERS,
    Intent.TIPS: (*PAYMENT_METHOD_QUALIFIERS, Qualifier.AVERAGE, Qualifier.SHARE),
    Intent.PAY: (Qualifier.SHARE,),
    Intent.COMMISSION: (Qualifier.SHARE,),
    Intent.HOURS: (Qualifier.OVERTIME, Qualifier.MISSED_CLOCK_OUT, Qualifier.CLOCKED_IN),
    Intent.STOCK: (Qualifier.LOW_STOCK, Qualifier.OUT_OF_STOCK),
    Intent.SCHEDULE: (Qualifier.PUBLICATION,),
    Intent.TIME_OFF: _STATUSES,
    Intent.APPROVALS: _STATUSES,
}


class RefusalReason(StrEnum):
    UNKNOWN_NAME = auto()
    UNRESOLVED_DATE = auto()
    FORECAST = auto()
    COMMAND = auto()
    ADVICE = auto()
    UNSUPPORTED_DATA = auto()
    UNRECOGNIZED = auto()


class EntityType(StrEnum):
    EMPLOYEE = auto()
    PRODUCT = auto()
    CATEGORY = auto()


class ProductScope(StrEnum):
    """Limits a query to one product type. The values equal the catalog's `productType`."""

    SERVICE = auto()
    RETAIL = auto()


class FrozenModel(BaseModel):
    model_config = ConfigDict(frozen=True)


class Entity(FrozenModel):
    """An employee, product or category of the store. A category has no `id`."""

    type: EntityType
    name: str
    id: UUID | None = None


class Ranking(FrozenModel):
    is_ascending: bool = False
    limit: PositiveInt | None = None


class Comparison(FrozenModel):
    """Either the range that `Query.date_range` is compared with, or entities over that range."""

    baseline_range: DateRange | None = None
    entities: tuple[Entity, ...] = ()


class Ambiguity(FrozenModel):
    """`term` matches several entities. The next turn may name one of `candidates`."""

    term: str
    candidates: tuple[Entity, ...]


class Refusal(FrozenModel):
    """`term` is the unknown word when `reason` is `UNKNOWN_NAME`."""

    reason: RefusalReason
    term: str | None = None


class Query(FrozenModel):
    """A parsed question. It has no answer while `refusal` or `ambiguity` is set."""

    intent: Intent
    # None for a question about the current state: stock, open requests, bonus progress.
    date_range: DateRange | None = None
    is_default_range: bool = False
    employee: Entity | None = None
    # A product or a category.
    item: Entity | None = None
    product_scope: ProductScope | None = None
    metric: Metric | None = None
    ranking: Ranking | None = None
    comparison: Comparison | None = None
    qualifiers: tuple[Qualifier, ...] = ()
    ambiguity: Ambiguity | None = None
    refusal: Refusal | None = None

    @classmethod
    def create_refusal(cls, reason: RefusalReason, term: str | None = None) -> Self:
        return cls(intent=Intent.OUT_OF_SCOPE, refusal=Refusal(reason=reason, term=term))

    def list_entities(self) -> list[Entity]:
        """Return every entity that the query holds, in any role."""
        return [
            *(entity for entity in (self.employee, self.item) if entity),
            *(self.comparison.entities if self.comparison else ()),
            *(self.ambiguity.candidates if self.ambiguity else ()),
        ]

    @property
    def employee_id(self) -> UUID | None:
        return self.employee.id if self.employee else None

    @property
    def entity_name(self) -> str | None:
        """The value of `query.entity` in the API."""
        if entity := self.employee or self.item:
            return entity.name
        return "Retail" if self.product_scope is ProductScope.RETAIL else None


@dataclass(frozen=True)
class QuestionContext:
    """`directory` holds every employee, product and category; `today` is the store-local date."""

    directory: tuple[Entity, ...]
    today: date
    calendar: StoreCalendar
    previous_query: Query | None = None
