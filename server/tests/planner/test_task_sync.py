from sqlalchemy import delete, select

from cropkin.accounts.models import User
from cropkin.planner.models import Task
from tests.planner.factories import create_task


async def test_sync_returns_only_the_tasks_of_the_caller(grower, other_grower):
    task = await create_task(grower)
    await create_task(other_grower)

    changes = await grower.get_json("/sync")

    assert changes["tasks"] == [task]


async def test_sync_reports_a_deleted_task(grower):
    task = await create_task(grower)

    await grower.delete(f"/tasks/{task['id']}")

    changes = await grower.get_json("/sync", cursor=task["revision"])
    assert [(item["kind"], item["id"]) for item in changes["deleted"]] == [("task", task["id"])]


async def test_deleting_a_plot_syncs_its_tasks_unlinked(grower, plot):
    tasks = [await create_task(grower, plotId=plot["id"]) for _ in range(2)]
    unrelated_task = await create_task(grower)

    await grower.delete(f"/plots/{plot['id']}")

    changes = await grower.get_json("/sync", cursor=unrelated_task["revision"])
    plot_ids_by_task = {task["id"]: task["plotId"] for task in changes["tasks"]}
    assert plot_ids_by_task == {task["id"]: None for task in tasks}


async def test_a_task_queued_for_a_deleted_plot_is_kept_unlinked(grower, plot):
    await grower.delete(f"/plots/{plot['id']}")

    task = await create_task(grower, plotId=plot["id"])

    assert task["plotId"] is None


async def test_tasks_are_deleted_with_their_owner(grower, plot, session_factory):
    await create_task(grower, plotId=plot["id"])

    async with session_factory.begin() as session:
        await session.execute(delete(User))

        assert (await session.scalars(select(Task))).all() == []
