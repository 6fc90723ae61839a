import asyncio

TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.02


async def wait_until(predicate):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not predicate():  # noqa: ASYNC110 - the state belongs to another process or thread.
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
