import pytest

from tests.analytics.factories import (
    TOMATO_PATH,
    build_costs,
    build_timestamp,
    get_totals,
    log_work,
    pick_values,
)


@pytest.fixture
async def southern_grower(create_grower):
    return await create_grower(region_code="AU-VIC", time_zone="Australia/Melbourne")


async def test_the_default_period_has_the_last_12_months(grower):
    months = [entry["month"] for entry in (await grower.get_json("/analytics"))["months"]]

    assert (len(months), months[0], months[-1]) == (12, "2025-09", "2026-08")


async def test_the_default_period_starts_at_local_midnight(grower, plot):
    await grower.create_activity(plot, quantity=1, at="2025-08-31T23:59:00+02:00")
    await grower.create_activity(plot, quantity=2, at="2025-09-01T00:00:00+02:00")

    assert (await get_totals(grower))["harvestKg"] == 2


async def test_a_cost_just_after_local_midnight_is_in_the_new_month(grower, plot):
    await log_work(grower, plot, costs=build_costs(20), at="2026-06-01T00:30:00+02:00")

    months = (await grower.get_json("/analytics"))["months"]

    assert {item["month"]: item["costEur"] for item in months if item["costEur"]} == {"2026-06": 20}


async def test_a_northern_season_is_the_local_calendar_year(grower, plot):
    await grower.create_activity(plot, quantity=1, at="2025-01-01T00:00:00+01:00")
    await grower.create_activity(plot, quantity=2, at="2025-12-31T23:59:00+01:00")
    await grower.create_activity(plot, quantity=4, at="2026-01-01T00:00:00+01:00")

    assert (await get_totals(grower, season=2025))["harvestKg"] == 3


async def test_a_southern_season_runs_from_1_july_of_its_year(southern_grower):
    plot = await southern_grower.create_plot()
    await southern_grower.create_activity(plot, quantity=1, at="2025-06-30T23:59:00+10:00")
    await southern_grower.create_activity(plot, quantity=2, at="2025-07-01T00:00:00+10:00")
    await southern_grower.create_activity(plot, quantity=4, at="2026-06-30T23:59:00+10:00")
    await southern_grower.create_activity(plot, quantity=8, at="2026-07-01T00:00:00+10:00")

    assert (await get_totals(southern_grower, season=2025))["harvestKg"] == 6


async def test_a_southern_summer_is_one_season_in_the_yield_history(southern_grower):
    plot = await southern_grower.create_plot()
    await southern_grower.create_activity(plot, quantity=10, at=build_timestamp("2025-12-20"))
    await southern_grower.create_activity(plot, quantity=30, at=build_timestamp("2026-02-10"))

    [point] = (await southern_grower.get_json(TOMATO_PATH))["seasonYields"]

    assert pick_values(point, "season", "yieldKgPerM2", "isFinished") == (2025, 0.4, True)


async def test_seasons_lists_those_with_an_activity_newest_first(grower, plot):
    await log_work(grower, plot, at=build_timestamp("2020-05-01"))
    await log_work(grower, plot, at="2026-01-01T00:30:00+01:00")

    assert (await grower.get_json("/analytics", season=2020))["seasons"] == [2026, 2020]


async def test_seasons_include_one_that_starts_just_after_many_activities(grower, plot):
    for day in ["2024-12-27", "2024-12-28", "2024-12-29", "2024-12-30", "2025-01-02"]:
        await log_work(grower, plot, at=build_timestamp(day))

    assert (await grower.get_json("/analytics"))["seasons"] == [2025, 2024]


async def test_the_plot_filter_leaves_out_other_plots(grower, plot):
    await grower.create_activity(plot, quantity=50)
    await grower.create_activity(await grower.create_plot(), quantity=7)

    totals = await get_totals(grower, plotId=plot["id"])

    assert pick_values(totals, "harvestKg", "areaM2") == (50, 100)


@pytest.mark.parametrize(
    ("activity_count", "expected"), [(0, (True, 3)), (2, (True, 1)), (3, (False, 0))]
)
async def test_analytics_is_empty_below_3_activities(grower, plot, activity_count, expected):
    for _ in range(activity_count):
        await log_work(grower, plot)

    analytics = await grower.get_json("/analytics")

    assert pick_values(analytics, "isEmpty", "remainingActivityCount") == expected


async def test_one_harvest_in_any_period_ends_the_empty_state(grower, plot):
    await grower.create_activity(plot, at=build_timestamp("2020-07-01"))

    assert not (await grower.get_json("/analytics"))["isEmpty"]
