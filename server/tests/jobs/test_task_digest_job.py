from datetime import datetime, timedelta

import pytest

from cropkin.jobs.planner import send_task_digests
from tests.notifications.factories import list_inbox_contents
from tests.planner.factories import create_task

MORNING = datetime.fromisoformat("2026-07-14T08:00+02:00")


async def test_the_digest_counts_open_tasks_due_today_and_overdue(grower, run_job):
    for due_date in ["2026-07-10", "2026-07-14", "2026-07-14", "2026-07-15"]:
        await create_task(grower, dueDate=due_date)

    await run_job(send_task_digests, MORNING)

    assert await list_inbox_contents(grower) == [
        {"kind": "task_digest", "date": "2026-07-14", "dueCount": 2, "overdueCount": 1}
    ]


@pytest.mark.parametrize(
    ("due_date", "status"),
    [("2026-07-14", "done"), ("2026-07-14", "skipped"), ("2026-07-13", "open")],
)
async def test_no_digest_without_an_open_task_due_today(grower, run_job, due_date, status):
    await create_task(grower, dueDate=due_date, status=status)

    await run_job(send_task_digests, MORNING)

    assert await list_inbox_contents(grower) == []


async def test_the_digest_is_sent_once_per_day(grower, run_job, services):
    await create_task(grower, dueDate="2026-07-14")

    await run_job(send_task_digests, MORNING)
    await run_job(send_task_digests, MORNING + timedelta(minutes=30))

    assert len(services.notifier.messages) == 1


async def test_the_digest_follows_the_local_morning(create_grower, run_job, services):
    auckland_grower = await create_grower(time_zone="Pacific/Auckland")
    tokyo_grower = await create_grower(time_zone="Asia/Tokyo")
    await create_task(auckland_grower, dueDate="2026-07-14")
    await create_task(tokyo_grower, dueDate="2026-07-14")

    await run_job(send_task_digests, datetime.fromisoformat("2026-07-13T19:00Z"))

    assert [user_id for user_id, _ in services.notifier.messages] == [auckland_grower.user.id]


async def test_a_failure_in_one_time_zone_does_not_stop_the_others(grower, create_grower, run_job):
    await create_grower(time_zone="Removed/Zone")
    await create_task(grower, dueDate="2026-07-14")

    await run_job(send_task_digests, MORNING)

    assert len(await list_inbox_contents(grower)) == 1
