from sqlalchemy import select

from cropkin.community.models import Post
from tests.imports.factories import (
    HARVESTS,
    TUNNEL_HARVEST,
    get_counts,
    import_file,
    undo_import,
)
from tests.planner.factories import create_task
from tests.responses import get_error, get_ids


async def test_undo_deletes_only_the_imported_activities(grower, plot):
    activity = await grower.create_activity(plot)

    await undo_import(grower, await import_file(grower, plot, HARVESTS))

    assert get_ids(await grower.list_items("/activities")) == [activity["id"]]


async def test_undo_syncs_one_tombstone_per_activity(grower, plot):
    result = await import_file(grower, plot, HARVESTS)
    activity_ids = get_ids(await grower.list_items("/activities"))
    await grower.send_command("DELETE", f"/activities/{activity_ids[0]}")

    await undo_import(grower, result)

    tombstones = (await grower.get_json("/sync", cursor=4))["deleted"]
    assert sorted(get_ids(tombstones)) == sorted(activity_ids)
    assert sorted(item["revision"] for item in tombstones) == [5, 6, 7]


async def test_undo_deletes_an_empty_created_plot(grower):
    await undo_import(grower, await import_file(grower, None, TUNNEL_HARVEST))

    assert await grower.list_items("/plots") == []


async def test_undo_keeps_a_created_plot_with_a_later_activity(grower):
    result = await import_file(grower, None, TUNNEL_HARVEST)
    [plot] = await grower.list_items("/plots")
    await grower.create_activity(plot)

    await undo_import(grower, result)

    assert await grower.list_items("/plots") == [plot]


async def test_undo_keeps_a_created_plot_with_a_task(grower):
    result = await import_file(grower, None, TUNNEL_HARVEST)
    [plot] = await grower.list_items("/plots")
    await create_task(grower, plotId=plot["id"])

    await undo_import(grower, result)

    assert await grower.list_items("/plots") == [plot]


async def test_undo_withdraws_the_post_of_a_shared_activity(grower, other_grower):
    result = await import_file(grower, None, TUNNEL_HARVEST)
    [activity] = await grower.list_items("/activities")
    await other_grower.follow_user(grower)
    await grower.patch_json(f"/activities/{activity['id']}", {"shared": True})
    [post] = await other_grower.list_items("/posts")

    await undo_import(grower, result)

    assert (await other_grower.get(f"/posts/{post['id']}")).status_code == 404


async def test_a_file_can_be_imported_again_after_undo(grower, plot):
    await undo_import(grower, await import_file(grower, plot, HARVESTS))

    assert get_counts(await import_file(grower, plot, HARVESTS)) == (3, 0)


async def test_another_user_cannot_undo_an_import(grower, other_grower, plot):
    result = await import_file(grower, plot, HARVESTS)

    response = await other_grower.delete(f"/imports/{result['id']}")

    assert get_error(response) == (404, "import_not_found")


async def test_undo_makes_a_row_new_again_for_a_longer_file(grower, plot):
    first_result = await import_file(grower, plot, "date,crop,kg\n2026-06-25,leek,1.5")
    await import_file(grower, plot, HARVESTS)
    await undo_import(grower, first_result)

    assert get_counts(await import_file(grower, plot, HARVESTS)) == (1, 2)


async def test_undo_erases_the_copy_of_an_activity_in_a_linking_post(grower, session_factory):
    result = await import_file(grower, None, TUNNEL_HARVEST)
    [activity] = await grower.list_items("/activities")
    post = await grower.create_post(activityId=activity["id"])

    await undo_import(grower, result)

    async with session_factory() as session:
        copies = await session.scalars(select(Post.linked_activity).where(Post.id == post["id"]))
    assert copies.all() == [None]
