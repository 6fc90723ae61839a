from uuid import UUID

from pydantic import Field

from salonside.core.field_types import Amount, Money, Name
from salonside.core.schemas import ApiModel, ReadModel
from salonside.models.catalog import ProductType

MAX_STOCK = 1_000_000


class ProductWrite(ApiModel):
    name: Name
    category: Name
    product_type: ProductType
    price: Amount
    min_price: Amount
    cost: Amount
    stock: int | None = Field(
        default=None,
        ge=-MAX_STOCK,
        le=MAX_STOCK,
        description="Retail only. Omit it to keep the current stock.",
    )
    taxable: bool
    commissionable: bool
    active: bool


class ProductRead(ReadModel):
    id: UUID
    name: str
    category: str
    product_type: ProductType
    price: Money
    min_price: Money
    cost: Money
    stock: int | None
    is_low_stock: bool
    taxable: bool
    commissionable: bool
    active: bool
