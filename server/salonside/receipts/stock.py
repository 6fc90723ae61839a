from collections import Counter
from collections.abc import Iterable
from uuid import UUID

from sqlmodel import case, col, update
from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.core.events import EventType, publish_event
from salonside.models.catalog import Product, ProductType
from salonside.models.receipts import ReceiptLine


async def adjust_stock(
    session: AsyncSession,
    store_id: UUID,
    *,
    sold_lines: Iterable[ReceiptLine] = (),
    returned_lines: Iterable[ReceiptLine] = (),
) -> None:
    """Deduct `sold_lines` from stock and restore `returned_lines`, in one statement."""
    net_changes = _count_retail_units(returned_lines)
    net_changes.subtract(_count_retail_units(sold_lines))
    changes = {product_id: change for product_id, change in net_changes.items() if change}
    if not changes:
        return
    await session.exec(
        update(Product)
        .where(col(Product.store_id) == store_id, col(Product.id).in_(changes))
        .values(stock=col(Product.stock) + case(changes, value=col(Product.id)))
    )
    publish_event(session, EventType.PRODUCT_UPDATED, store_id)


def _count_retail_units(lines: Iterable[ReceiptLine]) -> Counter[UUID]:
    unit_counts: Counter[UUID] = Counter()
    for line in lines:
        if line.product_type is ProductType.RETAIL:
            unit_counts[line.product_id] += line.qty
    return unit_counts
