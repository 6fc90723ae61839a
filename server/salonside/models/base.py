"""Column helpers and the columns that every store-owned table shares."""

from enum import StrEnum
from uuid import UUID

from sqlalchemy import Column, Enum
from sqlmodel import Field, SQLModel

SQLModel.metadata.naming_convention = {
    "pk": "%(table_name)s_pkey",
    "fk": "%(table_name)s_%(column_0_N_name)s_fkey",
    "uq": "%(table_name)s_%(column_0_N_name)s_key",
    "ix": "%(table_name)s_%(column_0_N_name)s_idx",
    "ck": "%(table_name)s_%(constraint_name)s_check",
}


def create_enum_column(enum_class: type[StrEnum], *, primary_key: bool = False) -> Column[str]:
    """Store the values of `enum_class`, as the API spells them, under a check constraint."""
    column_type = Enum(
        enum_class,
        native_enum=False,
        create_constraint=True,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )
    return Column(column_type, nullable=False, primary_key=primary_key)


class StoreOwned(SQLModel):
    """A table under row-level security, which filters on `store_id`.

    An index on a person's long history includes `store_id` too. Without it, PostgreSQL intersects
    that index with the store's, and may read one of them from end to end.
    """

    store_id: UUID = Field(foreign_key="stores.id")
