"""Drives a store through seeded random activity, using the API alone."""

import random
from decimal import ROUND_HALF_UP, Decimal

from tests.support.pay import close_pay_period, put_timecard
from tests.support.salon import build_line, create_id, read_json, to_timestamp

TAX_RATE = Decimal("8.875")
CLOSED_PERIOD_DAYS = [f"2026-12-{day}" for day in range(21, 32)] + ["2027-01-01", "2027-01-02"]
DAYS = [*CLOSED_PERIOD_DAYS, "2027-01-03", "2027-01-04", "2027-01-05", "2027-01-06", "2027-01-07"]


class RandomSalon:
    def __init__(self, salon, seed):
        self.salon = salon
        self.manager = salon.manager
        self.random = random.Random(seed)
        self.completed_receipts = {}
        self.entries = {}

    async def simulate(self, step_count):
        """Close the period of 21 December halfway, so that later changes become adjustments."""
        await self.set_up()
        actions = [self.ring_sale] * 6 + [self.add_punch] * 3
        actions += [self.edit_sale, self.void_sale, self.correct_punch, self.change_rates]
        await self.ring_sale()
        await self.add_punch()
        for step in range(step_count):
            if step == step_count // 2:
                await close_pay_period(self.manager)
            await self.random.choice(actions)()
        return self

    async def set_up(self):
        salon = self.salon
        self.groups = [
            await salon.create_salary_group(name, **self.choose_rates()) for name in ("A", "B")
        ]
        self.people = [
            await salon.create_employee(name, group=self.random.choice(self.groups))
            for name in ("Maya Chen", "Jordan Lee", "Priya Nair")
        ]
        self.products = [
            await salon.create_product(
                f"Product {index}",
                category=f"Category {index % 3}",
                product_type="retail" if index % 2 else "service",
                price=self.choose_amount(5, 200),
                cost=self.choose_amount(0, 5),
                commissionable=index != 1,
            )
            for index in range(6)
        ]
        rule = {"id": create_id(), "name": "Goal", "metric": "sales", "target": "1500"}
        rule |= {"amount": "75", "start": DAYS[0], "end": DAYS[-1]}
        read_json(await self.manager.client.post("/bonus-rules", json=rule))

    def choose_amount(self, minimum, maximum):
        return str(Decimal(self.random.randint(minimum * 100, maximum * 100)).scaleb(-2))

    def choose_rates(self):
        return {
            "hourly_rate": self.choose_amount(12, 30),
            "commission_pct": self.choose_amount(5, 45),
        }

    def choose_contents(self):
        products = self.random.sample(self.products, self.random.randint(1, 4))
        lines = [build_line(product, self.random.randint(1, 3)) for product in products]
        discount = self.random.choice(["0", self.choose_amount(0, 5)])
        net = sum(line["qty"] * Decimal(line["unitPrice"]) for line in lines) - Decimal(discount)
        total = net + (net * TAX_RATE / 100).quantize(Decimal("0.01"), ROUND_HALF_UP)
        cash = (total / 3).quantize(Decimal("0.01"))
        payments = [
            {"method": "cash", "amount": str(cash)},
            {"method": "card", "amount": str(total - cash), "tip": self.choose_amount(0, 20)},
        ]
        employee_id = self.random.choice(self.people).id
        return {
            "employeeId": employee_id,
            "lines": lines,
            "discount": discount,
            "payments": payments,
        }

    async def ring_sale(self):
        created_at = to_timestamp(f"{self.random.choice(DAYS)}T{self.random.randint(0, 23):02}:30")
        body = self.choose_contents() | {"createdAt": created_at}
        receipt = read_json(await self.salon.put_receipt(body))
        self.completed_receipts[receipt["id"]] = receipt

    async def edit_sale(self):
        receipt = self.random.choice(list(self.completed_receipts.values()))
        body = self.choose_contents() | {"version": receipt["version"], "reason": "Mistake"}
        response = await self.manager.client.put(f"/receipts/{receipt['id']}", json=body)
        self.completed_receipts[receipt["id"]] = read_json(response)

    async def void_sale(self):
        if len(self.completed_receipts) > 1:
            receipt_id = self.random.choice(list(self.completed_receipts))
            url = f"/receipts/{receipt_id}/void"
            read_json(await self.manager.client.post(url, json={"reason": "Mistake"}))
            del self.completed_receipts[receipt_id]

    async def add_punch(self):
        """Evening shifts that often pass midnight, and with it the end of a period."""
        person, index = self.random.choice(self.people), self.random.randrange(len(DAYS) - 1)
        if (person.id, index) not in self.entries:
            clock_in = f"{DAYS[index]}T17:{self.random.randint(0, 59):02}"
            clock_out = self.random.choice([f"{DAYS[index]}T22:07", f"{DAYS[index + 1]}T01:49"])
            entry = await self.salon.create_time_clock_entry(person, clock_in, clock_out)
            self.entries[person.id, index] = entry

    async def correct_punch(self):
        entry = self.random.choice(list(self.entries.values()))
        read_json(await put_timecard(self.manager, entry, f"15:{self.random.randint(0, 59):02}"))

    async def change_rates(self):
        group, rates = self.random.choice(self.groups), self.choose_rates()
        body = {"hourlyRate": rates["hourly_rate"], "commissionPct": rates["commission_pct"]}
        body["effectiveDate"] = self.random.choice(DAYS)
        read_json(await self.manager.client.patch(f"/salary-groups/{group['id']}", json=body))
