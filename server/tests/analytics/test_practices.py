from tests.analytics.factories import (
    TOMATO_PATH,
    build_costs,
    build_crop_areas,
    build_timestamp,
    log_watering,
    log_work,
    pick_values,
)


async def get_practices(grower):
    return (await grower.get_json("/analytics"))["practices"]


def list_values(entries, *names):
    return [pick_values(entry, *names) for entry in entries]


async def test_crops_are_ranked_by_margin_and_by_margin_per_m2(grower, plot):
    await grower.create_activity(plot, quantity=100, costs=build_costs(59))
    await grower.create_activity(await grower.create_plot(areaM2=10), crop="carrot", quantity=20)

    ranking = (await get_practices(grower))["crops"]

    assert list_values(ranking["byMargin"], "crop", "marginEur") == [
        ("tomato", 200),
        ("carrot", 44),
    ]
    assert list_values(ranking["byMarginPerM2"], "crop", "marginPerM2Eur") == [
        ("carrot", 4.4),
        ("tomato", 2),
    ]


async def test_a_ranking_holds_the_best_20_entries(grower, plot):
    for harvest_kg in range(1, 22):
        await grower.create_activity(plot, variety=f"Line {harvest_kg}", quantity=harvest_kg)

    entries = (await get_practices(grower))["varieties"]["byMargin"]

    assert [entry["harvestKg"] for entry in entries] == list(range(21, 1, -1))


async def test_a_crop_without_a_price_is_not_ranked(grower, plot):
    await grower.create_activity(plot, crop="Yuzu")

    assert (await get_practices(grower))["crops"]["byMargin"] == []


async def test_a_plots_margin_covers_all_its_crops_and_whole_plot_costs(grower, plot):
    await grower.create_activity(plot, quantity=10)
    await grower.create_activity(plot, crop="carrot", quantity=10)
    await log_work(grower, plot, crop=None, costs=build_costs(7.9))
    await grower.create_activity(await grower.create_plot(name="Tunnel"), quantity=100)

    entries = (await get_practices(grower))["plots"]["byMargin"]

    assert list_values(entries, "plotName", "marginEur") == [
        ("Tunnel", 259),
        ("Kitchen garden", 40),
    ]


async def test_a_variety_has_its_own_costs_and_a_share_of_the_crops(grower, plot):
    await grower.create_activity(plot, variety="Roma", quantity=30, salePricePerKgEur=2)
    await grower.create_activity(plot, variety="Sungold", quantity=10, salePricePerKgEur=8)
    await log_work(grower, plot, variety="Sungold", costs=build_costs(6))
    await log_work(grower, plot, costs=build_costs(20))

    entries = (await get_practices(grower))["varieties"]["byMargin"]

    # 80 − 6 − 20 × 1/4, and 60 − 20 × 3/4
    assert list_values(entries, "variety", "marginEur") == [("Sungold", 69), ("Roma", 45)]


async def test_spellings_of_a_variety_merge_under_the_earliest(grower, plot):
    await grower.create_activity(plot, variety="roma", quantity=1)
    await grower.create_activity(plot, variety="Roma", quantity=2, at=build_timestamp("2026-07-01"))

    entries = (await get_practices(grower))["varieties"]["byMargin"]

    assert list_values(entries, "variety", "harvestKg", "isAreaApproximate") == [("Roma", 3, False)]


async def test_a_variety_that_shares_its_crops_area_is_approximate(grower, plot):
    await grower.create_activity(plot, variety="Roma")
    await grower.create_activity(plot)

    [entry] = (await get_practices(grower))["varieties"]["byMargin"]

    assert entry["isAreaApproximate"]


async def test_the_best_plot_is_compared_with_the_other_plots_pooled(grower):
    for name, area_m2, harvest_kg in [("Field", 300, 200), ("Tunnel", 10, 50), ("Bed", 100, 200)]:
        plot = await grower.create_plot(name=name, areaM2=area_m2)
        await grower.create_activity(plot, quantity=harvest_kg, salePricePerKgEur=2)

    [comparison] = (await get_practices(grower))["plotComparisons"]

    assert pick_values(comparison, "bestPlotName", "restCount") == ("Tunnel", 2)
    assert (comparison["best"]["marginPerM2Eur"], comparison["rest"]["marginPerM2Eur"]) == (10, 2)


async def test_a_comparison_gives_each_logged_input_per_m2(grower, plot):
    await grower.create_activity(await grower.create_plot(), quantity=1)
    await grower.create_activity(plot, quantity=300, laborMin=600, costs=build_costs(50))
    await log_watering(grower, plot, 900)
    await log_work(grower, plot, type="fertilizing", quantity=4, unit="kg")
    await log_work(grower, plot, type="treatment", quantity=200, unit="g")

    comparison = (await grower.get_json(TOMATO_PATH))["plotComparison"]

    names = "waterLPerM2", "fertilizerKgPerM2", "treatmentKgPerM2", "laborMinPerM2", "costPerM2Eur"
    assert pick_values(comparison["best"], *names) == (9, 0.04, 0.002, 6, 0.5)
    assert pick_values(comparison["rest"], *names) == (None,) * 5


async def test_the_best_season_has_the_highest_margin_and_not_the_highest_yield(grower, plot):
    await grower.create_activity(plot, quantity=100, at=build_timestamp("2024-07-01"))
    await grower.create_activity(plot, quantity=200)
    await log_work(grower, plot, crop=None, costs=build_costs(400))

    comparison = (await grower.get_json(TOMATO_PATH))["seasonComparison"]

    assert (comparison["bestSeason"], comparison["rest"]["marginPerM2Eur"]) == (2024, 1.18)


async def test_a_past_season_splits_whole_plot_costs_with_the_other_crops(grower, plot):
    at = build_timestamp("2024-07-01")
    await grower.create_activity(plot, quantity=300, at=at)
    await grower.create_activity(plot, crop="carrot", quantity=100, at=at)
    await log_work(grower, plot, crop=None, costs=build_costs(40), at=at)
    await grower.create_activity(plot, quantity=1)

    comparison = (await grower.get_json(TOMATO_PATH))["seasonComparison"]

    assert pick_values(comparison["best"], "costPerM2Eur", "isAreaApproximate") == (0.3, True)


async def test_a_season_bears_its_share_on_a_plot_where_the_crop_has_only_an_area(grower, plot):
    await grower.create_activity(plot, quantity=1, at=build_timestamp("2024-07-01"))
    await grower.create_activity(plot, quantity=300)
    other_plot = await grower.create_plot(crops=[], cropAreas=build_crop_areas(tomato=10))
    await log_work(grower, other_plot, crop=None, costs=build_costs(40))

    comparison = (await grower.get_json(TOMATO_PATH))["seasonComparison"]

    assert comparison["best"]["costPerM2Eur"] == 0.4


async def test_one_plot_in_one_season_has_no_comparison(grower, plot):
    await grower.create_activity(plot)

    analytics = await grower.get_json(TOMATO_PATH)

    assert pick_values(analytics, "plotComparison", "seasonComparison") == (None, None)
