import asyncio

from tests.imports.factories import (
    HARVESTS,
    TUNNEL_HARVEST,
    get_counts,
    import_file,
)
from tests.responses import get_ids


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
