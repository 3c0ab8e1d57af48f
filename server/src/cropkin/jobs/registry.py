"""Every job with its schedule in UTC. A job is idempotent and finds its work in the database."""

from celery.schedules import crontab

from cropkin.jobs import cleanup, planner, weather
from cropkin.jobs.context import Job

SCHEDULES_BY_JOB: dict[Job, crontab] = {
    weather.refresh_weather: crontab(minute=17),
    planner.send_task_digests: crontab(minute="0,30"),
    cleanup.delete_expired_rows: crontab(minute=40),
    cleanup.delete_orphaned_photos: crontab(hour=3, minute=50),
}
