"""Runs the Celery worker and scheduler for development: python -m dev.worker"""

import time

from sqlalchemy import NullPool, create_engine
from sqlalchemy.exc import OperationalError

from cropkin.core.database import parse_database_url
from cropkin.jobs.celery_app import create_celery_app
from dev.services import create_dev_services
from dev.settings import DevSettings

DATABASE_TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.5


def wait_for_database(database_url: str) -> None:
    """On a first start, dev.serve creates the database while this process is starting."""
    engine = create_engine(parse_database_url(database_url), poolclass=NullPool)
    deadline = time.monotonic() + DATABASE_TIMEOUT_SECONDS
    while True:
        try:
            engine.connect().close()
            return
        except OperationalError:
            if time.monotonic() > deadline:
                raise
            time.sleep(POLL_INTERVAL_SECONDS)


def main() -> None:
    settings = DevSettings()
    wait_for_database(settings.database_url)
    create_celery_app(settings, create_dev_services(settings)).worker_main(
        [
            "--quiet",
            "worker",
            "--pool=solo",
            "--loglevel=WARNING",
            "--beat",
            # The in-memory scheduler publishes no missed jobs at startup, when the worker is
            # still creating the broker's tables.
            "--scheduler=celery.beat:Scheduler",
        ]
    )


if __name__ == "__main__":
    main()
