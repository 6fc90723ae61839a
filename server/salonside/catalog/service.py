from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.catalog.schemas import ProductWrite
from salonside.core.database import lock_store
from salonside.core.errors import InvalidFieldError
from salonside.core.events import EventType, publish_event
from salonside.core.text import fold_text
from salonside.models.catalog import Product, ProductType


async def list_products(
    session: AsyncSession, store_id: UUID, *, active_only: bool = False
) -> list[Product]:
    statement = select(Product).where(Product.store_id == store_id)
    if active_only:
        statement = statement.where(col(Product.active))
    return sorted(await session.exec(statement), key=lambda product: fold_text(product.name))


async def save_product(
    session: AsyncSession, store_id: UUID, product_id: UUID, values: ProductWrite
) -> Product:
    if values.min_price > values.price:
        raise InvalidFieldError("minPrice", f"Must not exceed the price of {values.price}")

    await lock_store(session, store_id)
    category = await _resolve_category(session, store_id, product_id, values.category)
    stored_product = await session.get(Product, product_id)
    stock = _resolve_stock(values, stored_product.stock if stored_product else None)
    columns = values.model_dump() | {"category": category, "stock": stock}
    product = await session.merge(Product(id=product_id, store_id=store_id, **columns))
    await session.flush()
    publish_event(session, EventType.PRODUCT_UPDATED, store_id, resource_id=product_id)
    return product


def _resolve_stock(values: ProductWrite, current_stock: int | None) -> int | None:
    if values.product_type is ProductType.SERVICE:
        return None
    return values.stock if values.stock is not None else current_stock or 0


async def _resolve_category(
    session: AsyncSession, store_id: UUID, product_id: UUID, category: str
) -> str:
    """Reuse the spelling of other products, so that "hair" and "Hair" are one report row."""
    statement = select(Product.category).where(
        Product.store_id == store_id, Product.id != product_id
    )
    spellings = {fold_text(name): name for name in await session.exec(statement.distinct())}
    return spellings.get(fold_text(category), category)
