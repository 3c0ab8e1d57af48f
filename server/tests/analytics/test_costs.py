import pytest

from tests.analytics.factories import (
    TOMATO_PATH,
    build_costs,
    build_crop_areas,
    get_crops,
    get_totals,
    log_work,
    pick_values,
)


async def get_cost_by_crop(grower):
    return {crop: figures["costEur"] for crop, figures in (await get_crops(grower)).items()}


async def test_20_euros_for_10_kg_cost_2_euros_per_kg(grower, plot):
    await log_work(grower, plot, costs=build_costs(20))
    await grower.create_activity(plot, quantity=10)

    analytics = await grower.get_json("/analytics")

    assert analytics["totals"]["costPerKgEur"] == 2
    assert analytics["crops"][0]["costPerKgEur"] == 2


async def test_a_fractional_harvest_and_cost_divide_exactly(grower, plot):
    await grower.create_activity(plot, quantity=0.5, costs=build_costs(12.5))

    assert (await get_totals(grower))["costPerKgEur"] == 25


async def test_costs_add_without_a_binary_rounding_error(grower, plot):
    await grower.create_activity(plot, costs=build_costs(0.1))
    await grower.create_activity(plot, costs=build_costs(0.2))

    assert (await get_totals(grower))["costEur"] == 0.3


async def test_cost_per_kg_is_unavailable_without_a_harvest(grower, plot):
    await log_work(grower, plot, type="sowing", costs=build_costs(5))
    await log_work(grower, plot, type="sowing", quantity=20, unit="g")

    tomato = (await get_crops(grower))["tomato"]

    assert pick_values(tomato, "costEur", "costPerKgEur") == (5, None)
    assert tomato["missingReasons"]["costPerKgEur"] == "no_harvest"


async def test_cost_per_kg_is_unavailable_without_a_cost_line(grower, plot):
    await grower.create_activity(plot)

    totals = await get_totals(grower)

    assert (totals["costPerKgEur"], totals["missingReasons"]["costPerKgEur"]) == (None, "no_costs")


async def test_a_cost_line_of_zero_counts_as_no_cost(grower, plot):
    await grower.create_activity(plot, costs=build_costs(0))

    assert pick_values(await get_totals(grower), "hasCosts", "costPerKgEur") == (False, None)


async def test_a_whole_plot_cost_is_split_by_own_areas(grower):
    plot = await grower.create_plot(cropAreas=build_crop_areas(tomato=10, carrot=30))
    await grower.create_activity(plot, quantity=90)
    await log_work(grower, plot, crop=None, costs=build_costs(40))

    assert await get_cost_by_crop(grower) == {"tomato": 10, "carrot": 30}


async def test_a_whole_plot_cost_is_split_by_harvest_when_a_crop_has_no_own_area(grower):
    plot = await grower.create_plot(cropAreas=build_crop_areas(tomato=10))
    await grower.create_activity(plot, quantity=30)
    await grower.create_activity(plot, crop="carrot", quantity=10)
    await log_work(grower, plot, crop=None, costs=build_costs(40))

    assert await get_cost_by_crop(grower) == {"tomato": 30, "carrot": 10}


async def test_the_only_crop_of_a_plot_takes_a_whole_plot_cost_before_its_harvest(grower, plot):
    await log_work(grower, plot)
    await log_work(grower, plot, crop=None, costs=build_costs(40))

    assert await get_cost_by_crop(grower) == {"tomato": 40}


async def test_totals_include_a_whole_plot_cost_that_cannot_be_split(grower, plot):
    await log_work(grower, plot)
    await log_work(grower, plot, crop="carrot")
    await log_work(grower, plot, crop=None, costs=build_costs(40))

    assert (await get_totals(grower))["costEur"] == 40


async def test_costs_by_label_list_the_largest_first(grower, plot):
    await log_work(grower, plot, costs=build_costs(20, "Crates") + build_costs(30, "Mulch"))

    assert (await grower.get_json("/analytics"))["costsByLabel"] == [
        {"label": "Mulch", "costEur": 30, "sharePercent": 60},
        {"label": "Crates", "costEur": 20, "sharePercent": 40},
    ]


async def test_spellings_of_a_cost_label_merge_under_the_costliest(grower, plot):
    await log_work(grower, plot, costs=build_costs(18, "Bâche"))
    await log_work(grower, plot, crop=None, costs=build_costs(12, "bache"))

    [entry] = (await grower.get_json("/analytics"))["costsByLabel"]

    assert pick_values(entry, "label", "costEur") == ("Bâche", 30)


async def test_labor_by_type_lists_the_largest_first(grower, plot):
    await grower.create_activity(plot, laborMin=30)
    await log_work(grower, plot, laborMin=50)
    await log_work(grower, plot, crop=None, laborMin=40)

    assert (await grower.get_json("/analytics"))["laborByType"] == [
        {"type": "maintenance", "laborMin": 90, "sharePercent": 75},
        {"type": "harvest", "laborMin": 30, "sharePercent": 25},
    ]


@pytest.fixture
async def shared_plot_analytics(grower, plot):
    """The analytics of a tomato crop that takes 3/4 of the whole-plot activities."""
    await grower.create_activity(plot, quantity=30)
    await grower.create_activity(plot, crop="carrot", quantity=10, laborMin=7, costs=build_costs(9))
    await log_work(grower, plot, crop=None, laborMin=60, costs=build_costs(40, "Mulch"))
    return await grower.get_json(TOMATO_PATH, season=2026)


def test_the_cost_labels_of_a_crop_hold_only_its_share(shared_plot_analytics):
    [entry] = shared_plot_analytics["costsByLabel"]

    assert pick_values(entry, "label", "costEur") == ("Mulch", 30)


def test_the_labor_of_a_crop_holds_only_its_share(shared_plot_analytics):
    assert [entry["laborMin"] for entry in shared_plot_analytics["laborByType"]] == [45]


def test_the_months_of_a_crop_hold_only_its_share(shared_plot_analytics):
    july = shared_plot_analytics["months"][6]

    assert pick_values(july, "harvestKg", "costEur", "laborMin") == (30, 30, 45)
