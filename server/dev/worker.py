"""Runs the Celery worker and scheduler for development: python -m dev.worker"""

from cropkin.jobs.celery_app import create_celery_app
from dev.services import create_dev_services
from dev.settings import CACHE_DIRECTORY, DevSettings


def main() -> None:
    settings = DevSettings()
    CACHE_DIRECTORY.mkdir(exist_ok=True)
    create_celery_app(settings, create_dev_services(settings)).worker_main(
        [
            "--quiet",
            "worker",
            "--pool=solo",
            "--loglevel=INFO",
            "--beat",
            f"--schedule={CACHE_DIRECTORY / 'celerybeat-schedule'}",
        ]
    )


if __name__ == "__main__":
    main()
