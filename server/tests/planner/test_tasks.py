import asyncio
from datetime import date, datetime, timedelta
from uuid import uuid4
from zoneinfo import ZoneInfo

import pytest

from cropkin.planner.service import get_max_due_date
from tests.planner.factories import build_task_body, create_task
from tests.responses import get_error, get_field_errors

# At any time, at least one of these zones has a different date from UTC.
EXTREME_TIME_ZONES = ["Pacific/Kiritimati", "Pacific/Pago_Pago"]


async def test_create_returns_every_field_as_sent(grower, plot):
    body = build_task_body(
        plotId=plot["id"],
        estMin=20,
        status="skipped",
        activityType="watering",
        crop="tomato",
        note="Before noon",
        repeatEveryDays=3,
    )

    task = await grower.post_json("/tasks", body)

    assert {name: task[name] for name in body} == body


async def test_a_new_task_is_open(grower):
    task = await create_task(grower)

    assert task["status"] == "open"


async def test_a_crop_name_resolves_to_its_id(grower):
    task = await create_task(grower, crop="Mâche ")

    assert task["crop"] == "lambs_lettuce"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("title", "  "),
        ("estMin", -1),
        ("repeatEveryDays", 0),
        ("dueDate", "2026-02-30"),
        ("dueDate", 0),
    ],
)
async def test_an_invalid_field_is_named_in_the_error(grower, field, value):
    response = await grower.post("/tasks", json=build_task_body(**{field: value}))

    assert list(get_field_errors(response)) == [field]


@pytest.mark.parametrize("time_zone", EXTREME_TIME_ZONES)
@pytest.mark.parametrize(("extra_days", "expected_status"), [(0, 201), (1, 422)])
async def test_due_date_is_at_most_one_local_year_ahead(
    create_grower, time_zone, extra_days, expected_status
):
    grower = await create_grower(time_zone=time_zone)
    due_date = get_max_due_date(datetime.now(ZoneInfo(time_zone)).date()) + timedelta(extra_days)

    response = await grower.post("/tasks", json=build_task_body(dueDate=str(due_date)))

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("today", "expected"),
    [(date(2027, 7, 14), date(2028, 7, 14)), (date(2028, 2, 29), date(2029, 2, 28))],
)
def test_max_due_date_is_one_calendar_year_ahead(today, expected):
    assert get_max_due_date(today) == expected


async def test_postponing_beyond_one_year_is_rejected(grower):
    task = await create_task(grower)

    response = await grower.patch(f"/tasks/{task['id']}", json={"dueDate": "2199-01-01"})

    assert get_field_errors(response) == {"dueDate": "due_date_too_far"}


async def test_due_date_does_not_shift_with_the_time_zone(grower):
    task = await create_task(grower, dueDate="2026-07-15")

    await grower.patch_json("/me", {"timeZone": "America/Los_Angeles"})

    assert (await grower.get_json(f"/tasks/{task['id']}"))["dueDate"] == "2026-07-15"


async def test_patch_changes_only_the_fields_sent(grower, plot):
    task = await create_task(grower, plotId=plot["id"], estMin=20, repeatEveryDays=3)

    updated_task = await grower.patch_json(f"/tasks/{task['id']}", {"status": "done"})

    assert updated_task == task | {"status": "done", "revision": task["revision"] + 1}


async def test_completion_logs_no_activity(grower, plot):
    task = await create_task(grower, plotId=plot["id"], activityType="watering", estMin=20)

    await grower.patch_json(f"/tasks/{task['id']}", {"status": "done"})

    assert await grower.list_items("/activities") == []


async def test_completion_may_refer_to_an_activity_that_has_not_synced(grower):
    task = await create_task(grower)
    activity_id = str(uuid4())

    updated_task = await grower.patch_json(f"/tasks/{task['id']}", {"activityId": activity_id})

    assert updated_task["activityId"] == activity_id


async def test_two_devices_that_complete_one_occurrence_create_one_next_occurrence(grower):
    task = await create_task(grower, repeatEveryDays=3)
    next_id = str(uuid4())

    async def complete_occurrence(next_due_date):
        await grower.patch_json(f"/tasks/{task['id']}", {"status": "done"})
        await create_task(grower, id=next_id, dueDate=next_due_date, repeatEveryDays=3)

    await asyncio.gather(complete_occurrence("2026-07-17"), complete_occurrence("2026-07-18"))

    tasks = await grower.list_items("/tasks")
    assert [(item["id"], item["status"]) for item in tasks] == [
        (next_id, "open"),
        (task["id"], "done"),
    ]


async def test_the_plot_of_another_user_is_rejected(other_grower, plot):
    response = await other_grower.post("/tasks", json=build_task_body(plotId=plot["id"]))

    assert get_error(response) == (404, "plot_not_found")


async def test_the_activity_of_another_user_is_rejected(grower, other_grower, plot):
    activity = await grower.create_activity(plot)

    response = await other_grower.post("/tasks", json=build_task_body(activityId=activity["id"]))

    assert get_error(response) == (404, "activity_not_found")
