"""What every seed step receives."""

import json
from dataclasses import dataclass
from datetime import date, datetime
from pathlib import Path
from uuid import NAMESPACE_URL, UUID, uuid5

from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.access.caller import Caller
from salonside.core.settings import Settings
from salonside.core.store_profile import StoreProfile
from salonside.models.users import Role

TEST_LOGINS = json.loads((Path(__file__).parents[1] / "testLogins.json").read_text("utf-8"))


def get_seed_id(*key: object) -> UUID:
    """Return the same id for the same `key` on every run, which makes a step repeatable."""
    return uuid5(NAMESPACE_URL, "salonside://seed/" + "/".join(map(str, key)))


def get_user_id(username: str) -> UUID:
    return get_seed_id("user", username)


def get_product_id(name: str) -> UUID:
    return get_seed_id("product", name)


def get_salary_group_id(name: str) -> UUID:
    return get_seed_id("salary-group", name)


@dataclass(frozen=True)
class Salon:
    session: AsyncSession
    settings: Settings
    store: StoreProfile
    #: When this run started. Steps that move the clock into the past do not change it.
    now: datetime

    @property
    def today(self) -> date:
        return self.store.get_business_date(self.now)

    def get_caller(self, username: str) -> Caller:
        role = Role(TEST_LOGINS["accounts"][username]["role"])
        return Caller(get_user_id(username), role, get_seed_id("login", username), self.store)
