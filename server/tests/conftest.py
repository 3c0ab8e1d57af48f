"""Tests call the real app over ASGI, on a real PostgreSQL database of their own."""

from contextlib import AsyncExitStack
from dataclasses import replace
from datetime import UTC, datetime
from functools import partial

import bcrypt
import pytest
from httpx import ASGITransport, AsyncClient
from sqlalchemy import text

from cropkin.accounts.sessions import issue_token
from cropkin.app import create_app
from cropkin.core.database import Base
from cropkin.jobs.context import JobContext
from dev.database import derive_database_url, prepare_database
from dev.services import create_dev_services
from dev.settings import DevSettings
from tests.factories import Grower, build_user

BASE_URL = "http://api.test"
DELETE_ALL_ROWS = text(
    ";".join(f"DELETE FROM {table.name}" for table in reversed(Base.metadata.sorted_tables))
)


@pytest.fixture(autouse=True)
def reduce_bcrypt_cost(monkeypatch):
    monkeypatch.setattr(bcrypt, "gensalt", partial(bcrypt.gensalt, rounds=4))


@pytest.fixture(scope="session")
def settings(tmp_path_factory, worker_id):
    database_url = derive_database_url(f"test_{worker_id}")
    prepare_database(database_url, reset=True)
    return DevSettings(
        database_url=database_url,
        media_directory=tmp_path_factory.mktemp("media"),
        weather_api_url=None,
    )


@pytest.fixture(scope="session")
async def app(settings):
    app = create_app(settings, create_dev_services(settings))
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
def services(app, settings):
    """New stand-ins for each test. There is no weather source unless the test assigns one."""
    app.state.services = replace(create_dev_services(settings), weather_client=None)
    return app.state.services


@pytest.fixture
def run_job(settings, services, session_factory):
    """Runs a job without Celery, as if it started at the given time."""

    async def run_job_at(job, at=None):
        context = JobContext(
            settings=settings,
            services=services,
            session_factory=session_factory,
            started_at=at or datetime.now(UTC),
        )
        await job(context)

    return run_job_at


@pytest.fixture
async def session_factory(app, services):
    """Opens sessions on the test database, which is emptied after the test."""
    yield app.state.session_factory
    async with app.state.session_factory.begin() as session:
        await session.execute(DELETE_ALL_ROWS)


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


@pytest.fixture
async def moderator(create_grower):
    return await create_grower(is_moderator=True)


@pytest.fixture
async def post(grower):
    return await grower.create_post()
