from tests.planner.factories import create_task


async def test_sync_returns_only_the_tasks_of_the_caller(grower, other_grower):
    task = await create_task(grower)
    await create_task(other_grower)

    changes = await grower.get_json("/sync")

    assert changes["tasks"] == [task]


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
