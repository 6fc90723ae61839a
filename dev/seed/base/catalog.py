from decimal import Decimal

from sqlmodel import select

from dev.seed.base.catalog_data import RETAIL_PRODUCTS, SERVICES, CatalogItem
from dev.seed.salon import Salon, get_product_id
from salonside.catalog.schemas import ProductWrite
from salonside.catalog.service import save_product
from salonside.models.catalog import Product, ProductType


def to_product_values(item: CatalogItem) -> ProductWrite:
    return ProductWrite(
        name=item.name,
        category=item.category,
        product_type=ProductType.SERVICE if item.stock is None else ProductType.RETAIL,
        price=Decimal(item.price),
        min_price=Decimal(item.min_price),
        cost=Decimal(item.cost),
        stock=item.stock,
        taxable=True,
        commissionable=True,
        active=True,
    )


async def seed_catalog(salon: Salon) -> None:
    existing_ids = set(await salon.session.exec(select(Product.id)))
    for item in (*SERVICES, *RETAIL_PRODUCTS):
        product_id = get_product_id(item.name)
        if product_id not in existing_ids:
            await save_product(salon.session, salon.store.id, product_id, to_product_values(item))


async def restock_products(salon: Salon) -> None:
    """Return retail stock to its usual level, keeping any other change made in the app."""
    for item in RETAIL_PRODUCTS:
        product = await salon.session.get_one(Product, get_product_id(item.name))
        await salon.session.refresh(product)
        values = ProductWrite.model_validate(product.model_dump() | {"stock": item.stock})
        await save_product(salon.session, salon.store.id, product.id, values)
