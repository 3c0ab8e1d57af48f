import asyncio
from datetime import UTC, datetime

from celery import Celery

from cropkin.core.logs import current_request_id, describe_error
from cropkin.core.settings import Settings
from cropkin.jobs.context import Job, run_job
from cropkin.jobs.registry import SCHEDULES_BY_JOB
from cropkin.services import Services

# Without these, publishing to an unresponsive Redis blocks indefinitely.
REDIS_TRANSPORT_OPTIONS = {"socket_timeout": 2, "socket_connect_timeout": 2}


def create_celery_app(settings: Settings, services: Services) -> Celery:
    app = Celery("cropkin", broker=settings.celery_broker_url)
    is_redis = settings.celery_broker_url.startswith("redis")
    app.conf.update(
        broker_connection_max_retries=None,
        broker_connection_retry_on_startup=True,
        broker_transport_options=dict(REDIS_TRANSPORT_OPTIONS) if is_redis else {},
        task_ignore_result=True,
        task_publish_retry=False,
        timezone="UTC",
        worker_hijack_root_logger=False,
        # A short job must not be reserved behind a long weather refresh.
        worker_prefetch_multiplier=1,
        beat_schedule={
            job.__name__: {"task": job.__name__, "schedule": schedule}
            for job, schedule in SCHEDULES_BY_JOB.items()
        },
    )

    def register_task(job: Job) -> None:
        @app.task(name=job.__name__, shared=False)
        def run_task() -> None:
            current_request_id.set(str(run_task.request.id))
            started_at = datetime.now(UTC)
            try:
                asyncio.run(
                    run_job(job, settings=settings, services=services, started_at=started_at)
                )
            except Exception as error:
                # Celery logs the message of the raised error, which can quote a database row.
                raise RuntimeError(describe_error(error)) from error

    for job in SCHEDULES_BY_JOB:
        register_task(job)
    return app
