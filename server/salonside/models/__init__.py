"""SQLModel tables. Importing the package registers all of them, which foreign keys rely on."""

from salonside.models import (
    assistant,
    bonuses,
    catalog,
    notifications,
    operations,
    payroll,
    receipts,
    salaries,
    schedule,
    stores,
    timecards,
    users,
)

__all__ = [
    "assistant",
    "bonuses",
    "catalog",
    "notifications",
    "operations",
    "payroll",
    "receipts",
    "salaries",
    "schedule",
    "stores",
    "timecards",
    "users",
]
