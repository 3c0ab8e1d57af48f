import asyncio
from datetime import timedelta

import pytest

from cropkin.core.errors import RateLimitError
from cropkin.core.rate_limits import enforce_rate_limit


async def count_request(session_factory, *, key="key", window=timedelta(hours=1)):
    """Return the RateLimitError of a refused request, else None."""
    async with session_factory.begin() as session:
        try:
            await enforce_rate_limit(session, key=key, limit=1, window=window)
        except RateLimitError as error:
            return error
    return None


async def test_refusal_gives_the_seconds_left_in_the_window(session_factory):
    await count_request(session_factory)

    error = await count_request(session_factory)

    assert int(error.headers["Retry-After"]) == pytest.approx(3_600, abs=60)


async def test_keys_are_counted_separately(session_factory):
    await count_request(session_factory)

    assert await count_request(session_factory, key="other") is None


async def test_count_restarts_after_the_window(session_factory):
    await count_request(session_factory, window=timedelta(0))

    assert await count_request(session_factory) is None


async def test_concurrent_requests_do_not_exceed_the_limit(session_factory):
    errors = await asyncio.gather(*[count_request(session_factory) for _ in range(4)])

    assert errors.count(None) == 1
