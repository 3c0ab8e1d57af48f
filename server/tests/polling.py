import asyncio

TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.05


async def wait_until(condition):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            if await condition():
                return
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
