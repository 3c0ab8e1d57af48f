"""Every job with its schedule in UTC. A job is idempotent and finds its work in the database."""

from celery.schedules import crontab

from cropkin.jobs import accounts, analytics, cleanup, gamification, planner, weather
from cropkin.jobs.context import Job

SCHEDULES_BY_JOB: dict[Job, crontab] = {
    weather.refresh_weather: crontab(minute=17),
    planner.send_task_digests: crontab(minute="0,30"),
    analytics.refresh_peer_snapshots: crontab(minute="7-59/15"),
    gamification.recompute_leaderboards: crontab(hour=2, minute=10),
    gamification.create_challenges: crontab(hour=0, minute=5),
    gamification.notify_challenge_completions: crontab(minute="*"),
    accounts.purge_deleted_accounts: crontab(minute=25),
    cleanup.delete_expired_rows: crontab(minute=40),
    cleanup.delete_orphaned_photos: crontab(hour=3, minute=50),
}
