"""What a person sells during a shift. The same person and date always give the same sales."""

from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal
from random import Random

from dev.seed.base.catalog_data import RETAIL_PRODUCTS, SERVICES, CatalogItem
from dev.seed.base.staff_data import StaffMember

FIRST_NAMES = (
    *("Olivia", "Emma", "Sofía", "Amara", "Grace", "Noah", "Isabel", "Zoë", "Mei", "Ava"),
    *("Ethan", "Leila", "Renée", "Naomi", "Daniel", "Camila", "Ruth", "Anika", "Claire", "Theo"),
)
LAST_NAMES = (
    *("Park", "Bennett", "García", "Okoye", "Kim", "Rossi", "Nguyen", "O'Brien"),
    *("Shah", "Müller", "Walker", "Haddad", "Brooks", "Cohen", "Silva"),
)
PAYMENT_METHOD_WEIGHTS = {"card": 78, "cash": 16, "giftCard": 5, "other": 1}
TIP_RATES = (Decimal(0), Decimal("0.15"), Decimal("0.18"), Decimal("0.20"), Decimal("0.20"))
#: Small enough that no line falls below its minimum price.
DISCOUNT_RATE = Decimal("0.10")


@dataclass(frozen=True)
class PlannedSale:
    time_after_clock_in: timedelta
    items: list[CatalogItem]
    discount_rate: Decimal
    tip: Decimal
    payment_method: str
    customer_name: str | None
    customer_email: str | None


def choose_item(
    random: Random, items: tuple[CatalogItem, ...], categories: tuple[str, ...]
) -> CatalogItem:
    candidates = [item for item in items if item.category in categories]
    return random.choices(candidates, [item.sales_weight for item in candidates])[0]


def choose_items(random: Random, member: StaffMember) -> list[CatalogItem]:
    items = []
    if member.specialty.service_categories:
        service_count = 2 if random.random() < 0.25 else 1
        items = [
            choose_item(random, SERVICES, member.specialty.service_categories)
            for _ in range(service_count)
        ]
    if not items or random.random() < 0.3:
        items.append(choose_item(random, RETAIL_PRODUCTS, member.specialty.retail_categories))
    return list(dict.fromkeys(items))


def plan_sale(random: Random, member: StaffMember, time_after_clock_in: timedelta) -> PlannedSale:
    items = choose_items(random, member)
    service_total = sum(item.price for item in items if item in SERVICES)
    first_name, last_name = random.choice(FIRST_NAMES), random.choice(LAST_NAMES)
    is_named = random.random() < 0.9
    email = f"{first_name}.{last_name}@example.com".lower().replace("'", "")
    return PlannedSale(
        time_after_clock_in=time_after_clock_in,
        items=items,
        discount_rate=DISCOUNT_RATE if random.random() < 0.12 else Decimal(0),
        tip=Decimal(round(service_total * random.choice(TIP_RATES))),
        payment_method=random.choices(
            list(PAYMENT_METHOD_WEIGHTS), list(PAYMENT_METHOD_WEIGHTS.values())
        )[0],
        customer_name=f"{first_name} {last_name}" if is_named else None,
        customer_email=email if is_named and email.isascii() else None,
    )


def plan_sales(member: StaffMember, day: date) -> list[PlannedSale]:
    random = Random(f"sales/{member.username}/{day}")
    sale_count = max(1, member.specialty.sales_per_shift + random.randint(-1, 1))
    interval = timedelta(hours=member.end_hour - member.start_hour) / sale_count
    return [
        plan_sale(random, member, interval * (index + random.uniform(0.45, 0.9)))
        for index in range(sale_count)
    ]
