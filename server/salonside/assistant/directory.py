"""The store's people and products, whose names questions and answers use."""

import re
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from typing import TypeVar
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.assistant.query import Entity, EntityType
from salonside.catalog.service import list_products
from salonside.core.text import fold_text
from salonside.models.catalog import Product
from salonside.models.users import User

RecordT = TypeVar("RecordT", User, Product)


@dataclass(frozen=True)
class Directory:
    """Includes inactive records, because they have past sales and hours."""

    users: dict[UUID, User]
    products: dict[UUID, Product]

    def list_entities(self) -> tuple[Entity, ...]:
        users = _remove_inactive_duplicates(
            user for user in self.users.values() if not user.deleted_at
        )
        products = _remove_inactive_duplicates(self.products.values())
        categories = sorted({product.category for product in self.products.values()})
        return (
            *(Entity(type=EntityType.EMPLOYEE, name=user.name, id=user.id) for user in users),
            *(Entity(type=EntityType.PRODUCT, name=item.name, id=item.id) for item in products),
            *(Entity(type=EntityType.CATEGORY, name=category) for category in categories),
        )

    def find_named_user_ids(self, texts: Sequence[str]) -> list[UUID]:
        """Return the users whose full name occurs in one of `texts`."""
        text = fold_text(" | ".join(texts))
        return [
            user.id
            for user in self.users.values()
            if re.search(rf"(?<!\w){re.escape(fold_text(user.name))}(?!\w)", text)
        ]


async def load_directory(session: AsyncSession, store_id: UUID) -> Directory:
    users = await session.exec(select(User).where(User.store_id == store_id).order_by(User.name))
    products = await list_products(session, store_id)
    return Directory({user.id: user for user in users}, {item.id: item for item in products})


def _remove_inactive_duplicates(records: Iterable[RecordT]) -> list[RecordT]:
    """No reply could choose between two equal names, so the active record wins."""
    all_records = list(records)
    active_names = {fold_text(record.name) for record in all_records if record.active}
    return [
        record
        for record in all_records
        if record.active or fold_text(record.name) not in active_names
    ]
