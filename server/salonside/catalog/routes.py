from uuid import UUID

from fastapi import APIRouter

from salonside.access.dependencies import ManagerDep, RegisterStoreDep
from salonside.catalog import service
from salonside.catalog.schemas import ProductRead, ProductWrite
from salonside.core.dependencies import SessionDep
from salonside.core.schemas import Page

router = APIRouter(tags=["catalog"])


@router.get("/products")
async def list_products(session: SessionDep, manager: ManagerDep) -> Page[ProductRead]:
    products = await service.list_products(session, manager.store.id)
    return Page(items=[ProductRead.model_validate(product) for product in products])


@router.put("/products/{product_id}")
async def save_product(
    session: SessionDep, manager: ManagerDep, product_id: UUID, body: ProductWrite
) -> ProductRead:
    product = await service.save_product(session, manager.store.id, product_id, body)
    return ProductRead.model_validate(product)


@router.get("/register/products")
async def list_register_products(session: SessionDep, store: RegisterStoreDep) -> Page[ProductRead]:
    products = await service.list_products(session, store.id, active_only=True)
    return Page(items=[ProductRead.model_validate(product) for product in products])
