from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlmodel import CheckConstraint, Field, Index

from salonside.models.base import StoreOwned

# A group's first rate and a person's first assignment cover all earlier days.
FIRST_EFFECTIVE_DATE = date.min


class SalaryGroup(StoreOwned, table=True):
    __tablename__ = "salary_groups"
    __table_args__ = (Index(None, "store_id"),)

    id: UUID = Field(primary_key=True)
    name: str


class SalaryRate(StoreOwned, table=True):
    """A group's rates from `effective_date` until its next row."""

    __tablename__ = "salary_rates"
    __table_args__ = (
        Index(None, "store_id"),
        CheckConstraint("hourly_rate >= 0 AND commission_pct BETWEEN 0 AND 100", name="rates"),
    )

    salary_group_id: UUID = Field(foreign_key="salary_groups.id", primary_key=True)
    effective_date: date = Field(primary_key=True)
    hourly_rate: Decimal
    commission_pct: Decimal


class SalaryAssignment(StoreOwned, table=True):
    """A person's group, or none, from `effective_date` until their next row."""

    __tablename__ = "salary_assignments"
    __table_args__ = (Index(None, "store_id"),)

    user_id: UUID = Field(foreign_key="users.id", primary_key=True)
    effective_date: date = Field(primary_key=True)
    salary_group_id: UUID | None = Field(foreign_key="salary_groups.id")
