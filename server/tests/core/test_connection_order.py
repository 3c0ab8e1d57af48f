import asyncio

import pytest

from cropkin.core.database import acquire_connection, create_database_engine, create_session_factory
from cropkin.core.errors import ServiceUnavailableError


@pytest.fixture
async def single_connection_factory(settings):
    engine = create_database_engine(settings.database_url, pool_size=1, max_overflow=0)
    yield create_session_factory(engine)
    await engine.dispose()


async def test_clients_of_an_exhausted_pool_are_served_in_arrival_order(single_connection_factory):
    served_indexes = []

    async def run_transactions(client_index):
        async with single_connection_factory() as session:
            for _ in range(3):
                await acquire_connection(session)
                served_indexes.append(client_index)
                await session.commit()

    await asyncio.gather(*map(run_transactions, range(3)))

    assert served_indexes == [0, 1, 2] * 3


async def test_wait_for_a_connection_is_bounded(single_connection_factory, monkeypatch):
    async with single_connection_factory() as session, single_connection_factory() as other_session:
        await acquire_connection(session)
        monkeypatch.setattr("cropkin.core.database.CHECKOUT_TIMEOUT_SECONDS", 0)

        with pytest.raises(ServiceUnavailableError):
            await acquire_connection(other_session)
