from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlmodel import CheckConstraint, Field, Index

from salonside.models.base import StoreOwned, create_enum_column

LOW_STOCK_THRESHOLD = 5


class ProductType(StrEnum):
    SERVICE = "service"
    RETAIL = "retail"


class Product(StoreOwned, table=True):
    __tablename__ = "products"
    __table_args__ = (
        Index(None, "store_id"),
        CheckConstraint("min_price BETWEEN 0 AND price AND cost >= 0", name="amounts"),
        CheckConstraint("(product_type = 'retail') = (stock IS NOT NULL)", name="retail_stock"),
    )

    id: UUID = Field(primary_key=True)
    name: str
    category: str
    product_type: ProductType = Field(sa_column=create_enum_column(ProductType))
    price: Decimal
    min_price: Decimal
    cost: Decimal
    stock: int | None
    taxable: bool
    commissionable: bool
    active: bool

    @property
    def is_low_stock(self) -> bool:
        return self.active and self.stock is not None and self.stock <= LOW_STOCK_THRESHOLD
