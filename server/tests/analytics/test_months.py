import pytest

from tests.analytics.factories import (
    TOMATO_PATH,
    build_costs,
    build_crop_areas,
    build_timestamp,
    log_watering,
    log_work,
    set_baseline,
)


async def get_values_by_month(grower, name, path="/analytics"):
    """Leave out the months in which the figure is null."""
    months = (await grower.get_json(path))["months"]
    return {month["month"]: month[name] for month in months if month[name] is not None}


async def log_waterings(grower, plot, days):
    for day in days:
        await log_watering(grower, plot, 100, at=build_timestamp(day))


async def test_a_month_sums_all_of_its_activities(grower, plot):
    await grower.create_activity(plot, quantity=10, laborMin=20, costs=build_costs(3))
    await log_watering(grower, plot, 200, crop=None, laborMin=15)
    await log_work(grower, plot, type="fertilizing", crop="carrot", quantity=2, unit="kg")

    assert (await grower.get_json("/analytics", season=2026))["months"][6] == {
        "month": "2026-07",
        "harvestKg": 10,
        "areaM2": 100,
        "yieldKgPerM2": 0.1,
        "costEur": 3,
        "costPerKgEur": 0.3,
        "revenueEur": 25.9,
        "savingsEur": 22.9,
        "isAboveBaseline": False,
        "waterL": 200,
        "waterLPerM2": 2,
        "waterSavedL": 1300,
        "co2eKg": 9,
        "laborMin": 35,
    }


async def test_the_savings_of_a_month_value_each_crop_at_its_baseline(grower, plot):
    await grower.create_activity(plot, quantity=10, salePricePerKgEur=9)
    await grower.create_activity(plot, crop="carrot", quantity=10)
    await grower.create_activity(plot, quantity=100, at=build_timestamp("2026-06-14"))

    assert await get_values_by_month(grower, "savingsEur") == {"2026-06": 259, "2026-07": 47.9}


@pytest.mark.parametrize("name", ["costPerKgEur", "savingsEur"])
async def test_a_month_without_a_harvest_has_no_figure_per_kg(grower, plot, name):
    await log_work(grower, plot, costs=build_costs(5), at=build_timestamp("2026-03-01"))
    await grower.create_activity(plot, costs=build_costs(1))

    assert list(await get_values_by_month(grower, name)) == ["2026-07"]


async def test_a_month_that_costs_more_than_its_harvest_is_above_baseline(grower, plot):
    await grower.create_activity(plot, quantity=100, at=build_timestamp("2026-06-14"))
    await grower.create_activity(plot, quantity=10, costs=build_costs(30))

    flags = await get_values_by_month(grower, "isAboveBaseline")

    assert [month for month, is_above in flags.items() if is_above] == ["2026-07"]


async def test_an_own_water_baseline_is_split_by_watered_weeks(grower, plot):
    await set_baseline(grower, "tomato", water=30)
    await log_waterings(grower, plot, ["2026-06-01", "2026-06-08", "2026-07-14"])

    assert await get_values_by_month(grower, "waterSavedL") == {"2026-06": 1800, "2026-07": 900}


@pytest.mark.parametrize(
    ("days", "expected"),
    [
        (["2026-07-01"], {"2026-07": 1400}),
        (["2026-06-30", "2026-07-01"], {"2026-06": 1400, "2026-07": -100}),
        (["2025-12-31", "2026-01-01"], {"2025-12": 1400, "2026-01": -100}),
    ],
)
async def test_a_week_over_two_months_counts_in_that_of_its_first_watering(
    grower, plot, days, expected
):
    await log_waterings(grower, plot, days)

    assert await get_values_by_month(grower, "waterSavedL") == expected


async def test_the_month_of_a_crop_saves_water_on_its_own_area(grower):
    plot = await grower.create_plot(cropAreas=build_crop_areas(tomato=10, carrot=30))
    await log_watering(grower, plot, 400, crop=None)

    assert await get_values_by_month(grower, "waterSavedL", TOMATO_PATH) == {"2026-07": 50}


async def test_the_month_of_a_crop_with_an_approximate_area_saves_no_water(grower, plot):
    await grower.create_activity(plot)
    await grower.create_activity(plot, crop="carrot")
    await log_watering(grower, plot, 100)

    assert await get_values_by_month(grower, "waterSavedL", TOMATO_PATH) == {}
