"""Runs the production worker entry in its own process."""

import os
import subprocess
import sys
from contextlib import ExitStack
from datetime import timedelta
from uuid import uuid4

import pytest
from kombu import Connection, Exchange, Queue
from sqlalchemy import select, text

from cropkin.core.rate_limits import RateLimitCounter, enforce_rate_limit
from dev.database import derive_database_url, prepare_database
from dev.settings import build_database_broker_url
from tests.environment import build_required_environment
from tests.polling import TIMEOUT_SECONDS, wait_until

CELERY_COMMAND = [sys.executable, "-m", "celery", "--app", "cropkin.worker"]


@pytest.fixture
def broker_url():
    if redis_url := os.environ.get("TEST_REDIS_URL"):
        return redis_url
    # The broker's tables would fail the comparison of the test database with the models.
    database_url = derive_database_url("test_broker")
    prepare_database(database_url, reset=True)
    return build_database_broker_url(database_url)


def delete_queue(broker_url, queue_name):
    with Connection(broker_url) as connection:
        queue = Queue(queue_name, Exchange(queue_name), queue_name).bind(connection)
        # kombu removes only the bindings that this connection has declared.
        queue.declare()
        queue.delete()


@pytest.fixture
def log_path(tmp_path):
    return tmp_path / "worker.log"


@pytest.fixture
def enqueue_job(settings, broker_url, log_path):
    """Publishes a job to a queue of its own, starts a worker on it, and returns the job's id."""
    queue_name = f"cropkin-test-{uuid4()}"
    environment = (
        os.environ | build_required_environment(settings) | {"CELERY_BROKER_URL": broker_url}
    )

    worker_options = ["--concurrency=1", "--without-mingle", "--without-gossip"]
    worker_command = [
        *CELERY_COMMAND,
        "worker",
        *worker_options,
        "-Q",
        queue_name,
        "-n",
        queue_name,
    ]

    with log_path.open("wb") as log_file, ExitStack() as exit_stack:

        def publish_job_and_start_worker(job_name):
            # Started together, both processes would create the database broker's tables.
            call_command = [*CELERY_COMMAND, "call", job_name, f"--queue={queue_name}"]
            job_id = subprocess.check_output(
                call_command, env=environment, text=True, timeout=TIMEOUT_SECONDS
            )
            worker = subprocess.Popen(
                worker_command, env=environment, stdout=log_file, stderr=log_file
            )
            exit_stack.enter_context(worker)
            exit_stack.callback(worker.terminate)
            return job_id.strip()

        yield publish_job_and_start_worker
    if broker_url.startswith("redis"):
        delete_queue(broker_url, queue_name)


async def test_a_worker_runs_a_published_job(session_factory, enqueue_job):
    async def count_counters():
        async with session_factory() as session:
            return len((await session.scalars(select(RateLimitCounter))).all())

    async def is_counter_deleted():
        return await count_counters() < 2

    async with session_factory.begin() as session:
        await enforce_rate_limit(session, key="expired", limit=1, window=timedelta(0))
        await enforce_rate_limit(session, key="current", limit=1, window=timedelta(hours=1))

    enqueue_job("delete_expired_rows")

    await wait_until(is_counter_deleted)
    assert await count_counters() == 1


@pytest.fixture
async def failing_cleanup(grower, session_factory):
    """Makes delete_expired_rows fail with a database error that quotes the address of grower."""
    async with session_factory.begin() as session:
        await enforce_rate_limit(session, key="expired", limit=1, window=timedelta(0))
        await session.execute(
            text(
                "CREATE RULE quote_email AS ON DELETE TO rate_limit_counters"
                " DO ALSO SELECT email::integer FROM users"
            )
        )
    yield
    async with session_factory.begin() as session:
        await session.execute(text("DROP RULE quote_email ON rate_limit_counters"))


@pytest.mark.usefixtures("failing_cleanup")
async def test_a_worker_logs_a_database_error_without_its_values(grower, enqueue_job, log_path):
    job_id = enqueue_job("delete_expired_rows")

    async def is_failure_logged():
        return "InvalidTextRepresentation" in log_path.read_text().partition(f" [{job_id}] ")[2]

    await wait_until(is_failure_logged)
    assert grower.user.email not in log_path.read_text()
