import pytest

from tests.analytics.factories import (
    TOMATO_PATH,
    build_crop_areas,
    build_timestamp,
    get_crops,
    get_totals,
    log_watering,
    log_work,
    pick_values,
    set_baseline,
)


async def test_water_use_divides_liters_by_area(grower, plot):
    await log_watering(grower, plot, 250)
    await log_watering(grower, plot, 150)

    assert pick_values(await get_totals(grower), "waterL", "waterLPerM2") == (400, 4)


async def test_water_saved_is_the_baseline_volume_minus_the_liters_used(grower, plot):
    await set_baseline(grower, "tomato", water=20)
    await log_watering(grower, plot, 300)

    assert (await get_crops(grower))["tomato"]["waterSavedL"] == 1700


async def test_water_saved_is_negative_above_the_baseline(grower, plot):
    await log_watering(grower, plot, 1600)

    assert (await get_totals(grower))["waterSavedL"] == -100


@pytest.mark.parametrize(
    ("region_code", "expected_liters"),
    [("FR-BRE", 1400), ("FR-PAC", 2400), ("AU-VIC", 2400), (None, 1400)],
)
async def test_the_weekly_rate_depends_on_the_latitude(create_grower, region_code, expected_liters):
    grower = await create_grower(region_code=region_code)
    await log_watering(grower, await grower.create_plot(), 100)

    assert (await get_totals(grower))["waterSavedL"] == expected_liters


async def test_the_default_baseline_counts_each_watered_week_once(grower, plot):
    for day in ["2026-06-01", "2026-06-07", "2026-07-14"]:
        await log_watering(grower, plot, 100, at=build_timestamp(day))

    [water] = (await grower.get_json("/analytics"))["waterByPlot"]

    assert pick_values(water, "wateredWeekCount", "baselineWaterL", "waterSavedL") == (
        2,
        3000,
        2700,
    )


async def test_a_week_starts_on_monday_in_the_growers_time_zone(grower, plot):
    await log_watering(grower, plot, 100, at="2026-06-07T23:30:00+02:00")
    await log_watering(grower, plot, 100, at="2026-06-08T00:30:00+02:00")

    assert (await get_totals(grower))["waterSavedL"] == 2800


@pytest.mark.parametrize(("quantity", "unit"), [(None, None), (None, "L"), (3, "unit")])
async def test_a_watering_without_liters_claims_no_saving(grower, plot, quantity, unit):
    await set_baseline(grower, "tomato", water=20)
    await log_work(grower, plot, type="watering", quantity=quantity, unit=unit)

    totals = await get_totals(grower)

    assert pick_values(totals, "waterLPerM2", "waterSavedL") == (None, None)
    assert totals["missingReasons"]["waterSavedL"] == "no_watering_in_liters"


async def test_a_week_without_liters_adds_nothing_to_the_baseline(grower, plot):
    await log_watering(grower, plot, 100)
    await log_watering(grower, plot, None, at=build_timestamp("2026-06-01"))

    assert (await get_totals(grower))["waterSavedL"] == 1400


async def test_a_plot_without_waterings_adds_no_saving(grower, plot):
    await set_baseline(grower, "tomato", water=20)
    await log_watering(grower, plot, 300)
    await log_work(grower, await grower.create_plot(areaM2=900))

    assert (await get_crops(grower))["tomato"]["waterSavedL"] == 1700


async def test_the_total_uses_the_mean_baseline_of_a_plots_crops(grower, plot):
    await set_baseline(grower, "tomato", water=45)
    await grower.create_activity(plot)
    await grower.create_activity(plot, crop="carrot")
    await log_watering(grower, plot, 500, crop=None)

    # (45 + 15) ÷ 2 × 100 − 500
    assert (await get_totals(grower))["waterSavedL"] == 2500


async def test_a_watered_plot_without_crops_uses_the_default_baseline(grower, plot):
    await log_watering(grower, plot, 500, crop=None)

    assert (await get_totals(grower))["waterSavedL"] == 1000


async def test_a_crop_takes_its_share_of_a_whole_plot_watering(grower):
    plot = await grower.create_plot(cropAreas=build_crop_areas(tomato=10, carrot=30))
    await log_watering(grower, plot, 400, crop=None)

    tomato = (await get_crops(grower))["tomato"]

    assert pick_values(tomato, "waterL", "waterSavedL") == (100, 50)


async def test_a_crop_with_an_approximate_area_claims_no_saving(grower, plot):
    await grower.create_activity(plot)
    await grower.create_activity(plot, crop="carrot")
    await log_watering(grower, plot, 100)

    tomato = (await get_crops(grower))["tomato"]

    assert tomato["waterSavedL"] is None
    assert tomato["missingReasons"]["waterSavedL"] == "approximate_area"


@pytest.mark.parametrize(("path", "field"), [("/analytics", "totals"), (TOMATO_PATH, "figures")])
async def test_water_use_includes_the_area_of_a_watered_plot_without_a_harvest(grower, path, field):
    harvested_plot = await grower.create_plot(areaM2=10)
    await grower.create_activity(harvested_plot)
    await log_watering(grower, harvested_plot, 100)
    await log_watering(grower, await grower.create_plot(areaM2=1000), 10_000)
    await log_work(grower, await grower.create_plot(areaM2=500))

    report = await grower.get_json(path)

    assert pick_values(report[field], "waterAreaM2", "waterLPerM2") == (1010, 10)
    assert [month["waterLPerM2"] for month in report["months"] if month["waterL"]] == [10]


async def test_water_on_an_approximate_area_stays_out_of_the_median(grower, plot, create_peers):
    await grower.create_activity(plot)
    for peer, _ in await create_peers([10] * 5):
        shared_plot = await peer.create_plot()
        await peer.create_activity(shared_plot, crop="leek")
        await log_watering(peer, shared_plot, 100)

    comparison = (await grower.get_json(TOMATO_PATH))["comparison"]

    assert pick_values(comparison, "medianYieldKgPerM2", "medianWaterLPerM2") == (0.1, None)
