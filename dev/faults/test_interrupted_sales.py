import asyncio
from collections import Counter

import psycopg
from httpx2 import TransportError

from dev.faults.polling import TIMEOUT_SECONDS, wait_until
from tests.support.salon import build_line, build_receipt_body, create_id, read_json

REGISTER_COUNT = 8
SALES_PER_FAULT = 20
FAULT_COUNT = 3


class SaleStream:
    """Registers that ring one unit at a time, and retry a sale until it is acknowledged."""

    def __init__(self, salon, product):
        self.salon = salon
        self.body = build_receipt_body(salon.manager, [build_line(product)])
        self.numbers_by_id = {}
        self.failure_counts = Counter()
        self.is_running = True

    async def ring_sales(self):
        while self.is_running:
            receipt_id = create_id()
            self.numbers_by_id[receipt_id] = (await self.put_with_retries(receipt_id))["number"]

    async def put_with_retries(self, receipt_id):
        async with asyncio.timeout(TIMEOUT_SECONDS):
            while True:
                try:
                    response = await self.salon.put_receipt(self.body, receipt_id)
                except TransportError as error:
                    self.failure_counts[type(error).__name__] += 1
                else:
                    if response.status_code != 503:
                        return read_json(response)
                    self.failure_counts["503"] += 1
                await asyncio.sleep(0.1)

    async def wait_for_sales(self):
        target_count = len(self.numbers_by_id) + SALES_PER_FAULT
        await wait_until(lambda: len(self.numbers_by_id) >= target_count)


async def check_sales_survive(salon, cluster, inject_fault):
    product = await salon.create_product(product_type="retail", stock=10_000)
    stream = SaleStream(salon, product)

    async with asyncio.TaskGroup() as tasks:
        for _ in range(REGISTER_COUNT):
            tasks.create_task(stream.ring_sales())
        for _ in range(FAULT_COUNT):
            await stream.wait_for_sales()
            await inject_fault()
        await stream.wait_for_sales()
        stream.is_running = False

    sale_count = len(stream.numbers_by_id)
    print(f"{sale_count} sales, retried after {dict(stream.failure_counts)}")
    with psycopg.connect(cluster.database_url) as connection:
        statement = "SELECT id::text, number FROM receipts WHERE store_id = %s"
        stored_numbers = dict(connection.execute(statement, [salon.id]).fetchall())
    assert stream.failure_counts, "The fault interrupted no request"
    assert stored_numbers == stream.numbers_by_id
    assert max(stored_numbers.values()) - min(stored_numbers.values()) + 1 == sale_count
    assert await salon.get_stock(product) == 10_000 - sale_count


async def test_each_acknowledged_sale_exists_once_after_a_worker_is_killed(salon, cluster, api):
    async def kill_oldest_worker():
        api.kill_worker(api.list_worker_pids()[0])
        await api.wait_for_workers()

    await check_sales_survive(salon, cluster, kill_oldest_worker)


async def test_each_acknowledged_sale_exists_once_after_postgresql_crashes(salon, cluster):
    async def crash_database():
        await asyncio.to_thread(cluster.stop, "immediate")
        await asyncio.to_thread(cluster.start)

    await check_sales_survive(salon, cluster, crash_database)
