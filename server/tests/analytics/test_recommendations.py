import pytest

from tests.analytics.factories import (
    TOMATO_PATH,
    build_costs,
    get_recommendations,
    log_watering,
    log_work,
    pick_values,
    set_baseline,
)


@pytest.mark.parametrize("path", ["/analytics", TOMATO_PATH])
async def test_a_cost_above_peers_flags_the_largest_cost_label(grower, plot, create_peers, path):
    await create_peers([10] * 5, cost_eur=10)
    await grower.create_activity(plot, quantity=10, costs=build_costs(4, "Crates"))
    await log_work(grower, plot, crop=None, costs=build_costs(12, "Mulch"))
    await log_work(grower, plot, crop="carrot", costs=build_costs(99, "Netting"))

    assert await get_recommendations(grower, path) == [
        {
            "code": "cost_above_peers",
            "crop": "tomato",
            "costPerKgEur": 1.6,
            "medianCostPerKgEur": 1,
            "differencePercent": 60,
            "costEur": 16,
            "largestCost": {"label": "Mulch", "costEur": 12, "sharePercent": 75},
        }
    ]


@pytest.mark.parametrize(("cost_eur", "expected_count"), [(12, 0), (12.01, 1)])
async def test_a_cost_must_exceed_the_median_by_over_20_percent(
    grower, plot, create_peers, cost_eur, expected_count
):
    await create_peers([10] * 5, cost_eur=10)
    await grower.create_activity(plot, quantity=10, costs=build_costs(cost_eur))

    assert len(await get_recommendations(grower)) == expected_count


async def test_too_few_peers_give_no_cost_recommendation(grower, plot, create_peers):
    await create_peers([10] * 4, cost_eur=10)
    await grower.create_activity(plot, quantity=10, costs=build_costs(90))

    assert await get_recommendations(grower) == []


async def test_water_above_baseline_is_flagged_once_for_a_crop_and_its_plot(grower, plot):
    await log_watering(grower, plot, 2100)

    assert await get_recommendations(grower) == [
        {
            "code": "crop_water_above_baseline",
            "crop": "tomato",
            "waterL": 2100,
            "baselineWaterL": 1500,
            "isBaselineEstimate": True,
            "differencePercent": 40,
        }
    ]


@pytest.mark.parametrize(("liters", "expected_count"), [(1800, 0), (1801, 1)])
async def test_water_must_exceed_the_baseline_by_over_20_percent(
    grower, plot, liters, expected_count
):
    await log_watering(grower, plot, liters)

    assert len(await get_recommendations(grower)) == expected_count


async def test_the_plot_is_flagged_when_its_crop_areas_are_approximate(grower, plot):
    await grower.create_activity(plot)
    await grower.create_activity(plot, crop="carrot")
    await log_watering(grower, plot, 3000)

    [recommendation] = await get_recommendations(grower)

    assert recommendation["code"] == "plot_water_above_baseline"
    assert pick_values(recommendation, "plotId", "differencePercent") == (plot["id"], 100)


async def test_a_crop_gets_no_recommendation_about_a_plot_that_it_is_not_on(grower, plot):
    await log_watering(grower, plot, 3000, crop="carrot")

    assert await get_recommendations(grower, TOMATO_PATH) == []


async def test_a_water_baseline_of_zero_gives_no_percentage(grower, plot):
    await set_baseline(grower, "tomato", water=0)
    await log_watering(grower, plot, 10)

    [recommendation] = await get_recommendations(grower)

    assert recommendation["differencePercent"] is None
