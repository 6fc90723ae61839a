"""Products."""

import sqlalchemy as sa
from alembic import op

from migrations.row_security import (
    Access,
    protect_table,
)

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "products",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("category", sa.String(), nullable=False),
        sa.Column(
            "product_type",
            sa.Enum(
                "service",
                "retail",
                name="producttype",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("price", sa.Numeric(), nullable=False),
        sa.Column("min_price", sa.Numeric(), nullable=False),
        sa.Column("cost", sa.Numeric(), nullable=False),
        sa.Column("stock", sa.Integer(), nullable=True),
        sa.Column("taxable", sa.Boolean(), nullable=False),
        sa.Column("commissionable", sa.Boolean(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "(product_type = 'retail') = (stock IS NOT NULL)",
            name=op.f("products_retail_stock_check"),
        ),
        sa.CheckConstraint(
            "min_price BETWEEN 0 AND price AND cost >= 0", name=op.f("products_amounts_check")
        ),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index("products_store_id_idx", "products", ["store_id"])

    protect_table("products", manager=Access("SELECT, INSERT, UPDATE"), employee=None)
