import pytest

from tests.analytics.factories import (
    TOMATO_PATH,
    build_crop_areas,
    build_timestamp,
    log_work,
    pick_values,
)


async def log_harvests(grower, plot, harvest_kg_by_season):
    for season, harvest_kg in harvest_kg_by_season.items():
        at = build_timestamp(f"{season}-07-14")
        await grower.create_activity(plot, quantity=harvest_kg, at=at)


async def get_prediction(grower):
    return (await grower.get_json(TOMATO_PATH))["prediction"]


@pytest.mark.parametrize("harvests", [{}, {2025: 100}, {2026: 100}])
async def test_fewer_than_two_seasons_are_not_enough_data(grower, plot, harvests):
    await log_harvests(grower, plot, harvests)

    prediction = await get_prediction(grower)

    assert pick_values(prediction, "status", "yieldKgPerM2") == ("not_enough_data", None)


@pytest.mark.parametrize(
    ("harvests", "expected_season", "expected_yield"),
    [
        pytest.param({2024: 100, 2025: 150}, 2026, 2, id="two seasons"),
        # Mean 3 in 2024, slope (5 − 2) ÷ 2.
        pytest.param({2023: 200, 2024: 200, 2025: 500}, 2026, 6, id="least squares"),
        pytest.param({2022: 900, 2023: 100, 2024: 200, 2025: 300}, 2026, 4, id="last three"),
        pytest.param({2020: 100, 2024: 300}, 2025, 3.5, id="gap between seasons"),
        pytest.param({2024: 100, 2025: 150, 2026: 1}, 2026, 2, id="current season unused"),
    ],
)
async def test_the_prediction_extends_the_trend_of_finished_seasons(
    grower, plot, harvests, expected_season, expected_yield
):
    await log_harvests(grower, plot, harvests)

    prediction = await get_prediction(grower)

    assert pick_values(prediction, "status", "isProvisional") == ("ok", False)
    assert pick_values(prediction, "season", "yieldKgPerM2") == (expected_season, expected_yield)


async def test_a_prediction_that_needs_the_current_season_is_provisional(grower, plot):
    await log_harvests(grower, plot, {2025: 100, 2026: 120})

    prediction = await get_prediction(grower)

    assert pick_values(prediction, "season", "yieldKgPerM2", "isProvisional") == (2027, 1.4, True)


async def test_a_season_without_a_harvest_is_not_a_point(grower, plot):
    await log_harvests(grower, plot, {2024: 100})
    await log_work(grower, plot, at=build_timestamp("2025-05-01"))

    assert (await get_prediction(grower))["status"] == "not_enough_data"


@pytest.mark.parametrize(("area_m2", "last_harvest_kg"), [(100, 20), (100, 100), (150, 100)])
async def test_a_result_at_or_below_zero_is_a_falling_trend(grower, area_m2, last_harvest_kg):
    plot = await grower.create_plot(areaM2=area_m2)
    await log_harvests(grower, plot, {2024: 200, 2025: last_harvest_kg})

    prediction = await get_prediction(grower)

    assert pick_values(prediction, "isFallingTrend", "yieldKgPerM2") == (True, None)


async def test_each_point_uses_the_own_area_of_its_season(grower):
    crop_areas = build_crop_areas(2024, tomato=10) + build_crop_areas(2025, tomato=20)
    await log_harvests(grower, await grower.create_plot(cropAreas=crop_areas), {2024: 40, 2025: 90})

    points = (await get_prediction(grower))["points"]

    assert [point["yieldKgPerM2"] for point in points] == [4, 4.5]


async def test_yield_change_compares_the_selected_season_with_the_one_before(grower, plot):
    await log_harvests(grower, plot, {2024: 200, 2025: 230, 2026: 10})

    change = (await grower.get_json(TOMATO_PATH, season=2025))["yieldChange"]

    assert (change["previous"]["season"], change["differencePercent"]) == (2024, 15)


async def test_a_season_without_a_harvest_has_no_yield_change(grower, plot):
    await log_harvests(grower, plot, {2024: 200, 2025: 230})

    assert (await grower.get_json(TOMATO_PATH, season=2026))["yieldChange"] is None


async def test_an_approximate_and_an_exact_area_give_no_yield_change(grower):
    plot = await grower.create_plot(cropAreas=build_crop_areas(2026, tomato=10))
    await log_harvests(grower, plot, {2025: 50, 2026: 50})
    await grower.create_activity(plot, crop="leek", at=build_timestamp("2025-07-14"))

    assert (await grower.get_json(TOMATO_PATH))["yieldChange"] is None


async def list_area_seasons(grower, **params):
    report = await grower.get_json(TOMATO_PATH, **params)
    return [item["season"] for item in report["areaSeasons"]]


async def test_area_seasons_include_earlier_harvests_without_an_own_area(grower):
    plot = await grower.create_plot(cropAreas=build_crop_areas(2024, tomato=10))
    await log_harvests(grower, plot, {2023: 50, 2024: 50, 2026: 50})

    assert await list_area_seasons(grower, season=2026) == [2026, 2023]


async def test_area_seasons_keep_the_harvested_season_after_a_later_activity(grower, plot):
    await grower.create_activity(plot, at=build_timestamp("2025-09-14"))
    await log_work(grower, plot, type="sowing")

    assert await list_area_seasons(grower) == [2026, 2025]
