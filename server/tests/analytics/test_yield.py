from tests.analytics.factories import (
    TOMATO_PATH,
    build_crop_areas,
    get_crops,
    get_totals,
    log_work,
    pick_values,
)


async def test_50_kg_on_100_m2_yields_half_a_kg_per_m2(grower, plot):
    await grower.create_activity(plot, quantity=50)

    analytics = await grower.get_json("/analytics")

    assert analytics["totals"]["yieldKgPerM2"] == 0.5
    assert analytics["crops"][0]["yieldKgPerM2"] == 0.5


async def test_yield_over_two_plots_divides_the_summed_harvest_by_the_summed_area(grower):
    await grower.create_activity(await grower.create_plot(areaM2=200), quantity=100)
    await grower.create_activity(await grower.create_plot(areaM2=100), quantity=20)

    assert (await get_crops(grower))["tomato"]["yieldKgPerM2"] == 0.4


async def test_grams_convert_to_kg(grower, plot):
    await grower.create_activity(plot, quantity=750, unit="g")
    await grower.create_activity(plot, quantity=2)

    assert (await get_totals(grower))["harvestKg"] == 2.75


async def test_two_spellings_of_a_crop_are_one_crop(grower, plot):
    await grower.create_activity(plot, crop="Mâche", quantity=1)
    await grower.create_activity(plot, crop="mache ", quantity=1)

    assert [crop["harvestKg"] for crop in (await get_crops(grower)).values()] == [2]


async def test_totals_count_a_plot_with_two_crops_once(grower, plot):
    await grower.create_activity(plot, quantity=30)
    await grower.create_activity(plot, crop="carrot", quantity=10)

    assert pick_values(await get_totals(grower), "areaM2", "yieldKgPerM2") == (100, 0.4)


async def test_before_any_harvest_the_area_is_that_of_the_plots_worked_on(grower, plot):
    await log_work(grower, plot)

    tomato = (await get_crops(grower))["tomato"]

    assert pick_values(tomato, "areaM2", "yieldKgPerM2") == (100, None)
    assert tomato["missingReasons"]["yieldKgPerM2"] == "no_harvest"


async def test_after_a_harvest_the_area_leaves_out_unharvested_plots(grower, plot):
    await grower.create_activity(plot)
    await log_work(grower, await grower.create_plot(areaM2=300))

    analytics = await grower.get_json(TOMATO_PATH)

    assert analytics["figures"]["areaM2"] == 100
    assert [entry["isCounted"] for entry in analytics["areaByPlot"]] == [True, False]


async def test_a_crops_own_area_replaces_the_plot_area(grower):
    plot = await grower.create_plot(cropAreas=build_crop_areas(tomato=15))
    await grower.create_activity(plot, quantity=96)

    assert (await get_crops(grower))["tomato"]["yieldKgPerM2"] == 6.4


async def test_an_own_area_of_another_season_is_ignored(grower):
    plot = await grower.create_plot(cropAreas=build_crop_areas(2025, tomato=15))
    await grower.create_activity(plot)

    assert (await get_crops(grower, season=2026))["tomato"]["areaM2"] == 100


async def test_a_period_over_two_seasons_uses_the_larger_own_area(grower):
    crop_areas = build_crop_areas(2025, tomato=40) + build_crop_areas(2026, tomato=15)
    await grower.create_activity(await grower.create_plot(cropAreas=crop_areas))

    assert (await get_crops(grower))["tomato"]["areaM2"] == 40


async def test_on_a_shared_plot_only_the_crop_without_its_own_area_is_approximate(grower):
    plot = await grower.create_plot(cropAreas=build_crop_areas(tomato=15))
    await grower.create_activity(plot)
    await grower.create_activity(plot, crop="carrot")

    crops = await get_crops(grower)

    assert not crops["tomato"]["isAreaApproximate"]
    assert crops["carrot"]["isAreaApproximate"]


async def test_the_only_harvested_crop_of_a_plot_is_not_approximate(grower, plot):
    await grower.create_activity(plot)
    await log_work(grower, plot, crop="carrot")

    assert not (await get_crops(grower))["tomato"]["isAreaApproximate"]


async def test_an_approximate_area_names_the_plot_and_season_to_set(grower, plot):
    await grower.create_activity(plot, at="2025-09-10T12:00:00Z")
    await grower.create_activity(plot, crop="carrot")

    [entry] = (await grower.get_json(TOMATO_PATH))["areaSeasons"]

    assert entry == {"plotId": plot["id"], "season": 2025}


async def test_an_archived_plot_still_counts(grower, plot):
    await grower.create_activity(plot, quantity=50)
    await grower.patch_json(f"/plots/{plot['id']}", {"archived": True})

    assert (await get_totals(grower))["harvestKg"] == 50
