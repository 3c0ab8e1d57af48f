import asyncio

from cropkin.core.errors import ConflictError
from cropkin.imports import service
from tests.imports.factories import import_file, preview_file, select_values, send_file
from tests.planner.factories import create_task
from tests.responses import get_error, get_ids

HARVESTS = "date,crop,kg\n2026-06-25,leek,1.5\n2026-06-25,leek,1.5\n2026-06-26,tomato,4\n"
TUNNEL_HARVEST = "date,crop,kg,plot,plot area (m²)\n2026-06-25,Yacon,1,Tunnel,80"


def get_counts(result):
    return result["importedCount"], result["skippedCount"]


async def undo_import(grower, result):
    await grower.send_command("DELETE", f"/imports/{result['id']}")


async def test_a_dry_run_stores_nothing(grower):
    await preview_file(grower, None, TUNNEL_HARVEST)

    assert (await grower.get_json("/sync"))["cursor"] == 0
    assert await grower.list_items("/imports") == []


async def test_a_failure_after_the_insert_stores_nothing(grower, monkeypatch):
    async def raise_conflict(*_args, **_kwargs):
        raise ConflictError("test_failure", "award_badges failed")

    monkeypatch.setattr(service, "award_badges", raise_conflict)

    response = await send_file(grower, None, TUNNEL_HARVEST)

    assert get_error(response) == (409, "test_failure")
    assert await grower.list_items("/plots") == []


async def test_identical_rows_are_kept(grower, plot):
    await import_file(grower, plot, HARVESTS)

    assert (await grower.get_json("/analytics", season=2026))["totals"]["harvestKg"] == 7


async def test_each_row_syncs_with_its_own_revision(grower, plot):
    await import_file(grower, plot, HARVESTS)

    page = await grower.get_json("/sync", cursor=plot["revision"])

    assert sorted(activity["revision"] for activity in page["activities"]) == [2, 3, 4]


async def test_an_import_awards_badges(grower, plot):
    result = await import_file(grower, plot, HARVESTS)

    assert ("first_harvest",) in select_values(result["earnedBadges"], "code")


async def test_the_same_file_adds_nothing_whatever_the_defaults(grower, plot):
    await import_file(grower, plot, HARVESTS)

    result = await import_file(grower, await grower.create_plot(), HARVESTS)

    assert (result["id"], *get_counts(result)) == (None, 0, 3)


async def test_the_same_rows_in_another_format_add_nothing(grower, plot):
    await import_file(grower, plot, HARVESTS)

    result = await import_file(grower, plot, "Crop;Date;Weight\nLEEK;25/06/2026;1,50 kg")

    assert get_counts(result) == (0, 1)


async def test_a_file_with_appended_rows_adds_only_those(grower, plot):
    await import_file(grower, plot, HARVESTS)

    result = await import_file(grower, plot, f"{HARVESTS}2026-06-25,leek,1.5\n2026-06-27,pea,1")

    assert get_counts(result) == (2, 3)


async def test_an_equal_row_for_another_plot_is_new(grower, plot):
    await import_file(grower, plot, HARVESTS)
    other_plot = await grower.create_plot()

    result = await import_file(grower, other_plot, "date,crop,kg\n2026-06-25,leek,1.5")

    assert get_counts(result) == (1, 0)


async def test_a_corrected_file_adds_only_the_missing_rows_under_other_defaults(grower, plot):
    await import_file(grower, plot, "crop,kg\ntomato,2\nleek,x", defaultDate="2026-06-01")
    other_plot = await grower.create_plot()

    result = await import_file(
        grower, other_plot, "crop,kg\ntomato,2\nleek,3", defaultDate="2026-06-02"
    )

    assert get_counts(result) == (1, 1)


async def test_an_equal_row_in_another_undated_file_is_new(grower, plot):
    await import_file(grower, plot, "crop,kg\ntomato,2\npea,1\nleek,x", defaultDate="2026-06-01")

    result = await import_file(grower, plot, "crop,kg\ntomato,2\npea,4", defaultDate="2026-06-02")

    assert get_counts(result) == (2, 0)


async def test_a_file_is_new_again_once_all_its_activities_are_deleted(grower, plot):
    await import_file(grower, plot, HARVESTS)
    for activity_id in get_ids(await grower.list_items("/activities")):
        await grower.send_command("DELETE", f"/activities/{activity_id}")

    assert get_counts(await import_file(grower, plot, HARVESTS)) == (3, 0)


async def test_concurrent_requests_import_the_file_once(grower, plot):
    results = await asyncio.gather(*(import_file(grower, plot, HARVESTS) for _ in range(2)))

    assert sorted(map(get_counts, results)) == [(0, 3), (3, 0)]


async def test_another_user_can_import_the_same_file(grower, other_grower):
    await import_file(grower, None, TUNNEL_HARVEST)

    assert get_counts(await import_file(other_grower, None, TUNNEL_HARVEST)) == (1, 0)


async def test_the_default_plot_must_belong_to_the_caller(other_grower, plot):
    assert get_error(await send_file(other_grower, plot, HARVESTS)) == (404, "plot_not_found")


async def test_a_chosen_plot_must_belong_to_the_caller(other_grower, plot):
    choices = [{"name": "Tunnel", "plotId": plot["id"]}]

    response = await send_file(other_grower, None, TUNNEL_HARVEST, plots=choices)

    assert get_error(response) == (404, "plot_not_found")


async def test_lists_only_the_callers_imports(grower, other_grower, plot):
    await import_file(other_grower, None, TUNNEL_HARVEST)
    await import_file(grower, plot, HARVESTS)

    imports = await grower.list_items("/imports")

    assert select_values(imports, "fileName", "importedCount", "harvestKg", "lastDate") == [
        ("harvests.csv", 3, 7, "2026-06-26")
    ]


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
