"""Tests call the real app over ASGI, on a real PostgreSQL database of their own."""

from contextlib import AsyncExitStack

import pytest
from httpx import ASGITransport, AsyncClient

import cropkin.notifications.models
import cropkin.weather.models  # noqa: F401
from cropkin.accounts.sessions import issue_token
from cropkin.app import create_app
from cropkin.core.database import Base
from dev.database import derive_database_url, prepare_database
from dev.settings import DevSettings
from tests.factories import Grower, build_user

BASE_URL = "http://api.test"


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    database_url = derive_database_url("test")
    prepare_database(database_url, reset=True)
    return DevSettings(database_url=database_url, media_directory=tmp_path_factory.mktemp("media"))


@pytest.fixture(scope="session")
async def app(settings):
    app = create_app(settings)
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
async def session_factory(app):
    """Opens sessions on the test database, which is emptied after the test."""
    yield app.state.session_factory
    async with app.state.session_factory.begin() as session:
        for table in reversed(Base.metadata.sorted_tables):
            await session.execute(table.delete())


@pytest.fixture
async def anonymous_client(app, session_factory):
    async with AsyncClient(transport=ASGITransport(app), base_url=BASE_URL) as client:
        yield client


@pytest.fixture
async def create_grower(app, session_factory):
    """Creates a signed-in user with the given User columns, without the cost of bcrypt."""
    async with AsyncExitStack() as exit_stack:

        async def create_signed_in_grower(**columns):
            user = build_user(**columns)
            async with session_factory.begin() as session:
                session.add(user)
                await session.flush()
                token = issue_token(session, user_id=user.id)
            grower = Grower(user, token, transport=ASGITransport(app), base_url=BASE_URL)
            return await exit_stack.enter_async_context(grower)

        yield create_signed_in_grower


@pytest.fixture
async def grower(create_grower):
    return await create_grower()


@pytest.fixture
async def other_grower(create_grower):
    return await create_grower()


@pytest.fixture
async def plot(grower):
    return await grower.create_plot()
