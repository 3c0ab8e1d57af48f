from tests.analytics.factories import (
    build_costs,
    get_crops,
    get_totals,
    log_work,
    pick_values,
    set_baseline,
)


async def test_savings_are_the_cost_difference_per_kg_times_the_harvest(grower, plot):
    await set_baseline(grower, "tomato", cost=3.5)
    await grower.create_activity(plot, quantity=10, costs=build_costs(20))

    tomato = (await get_crops(grower))["tomato"]

    assert pick_values(tomato, "savingsEur", "isAboveBaseline") == (15, False)


async def test_the_default_cost_baseline_is_the_reference_price(grower, plot):
    await grower.create_activity(plot, quantity=10, costs=build_costs(20))

    assert (await get_totals(grower))["operands"]["savings"] == {
        "countedHarvestKg": 10,
        "excludedHarvestKg": 0,
        "baselineCostPerKgEur": 2.59,
        "baselineCostEur": 25.9,
        "signedSavingsEur": 5.9,
        "isBaselineEstimate": True,
    }


async def test_negative_savings_are_floored_and_marked_above_baseline(grower, plot):
    await grower.create_activity(plot, quantity=10, costs=build_costs(30))

    tomato = (await get_crops(grower))["tomato"]

    assert pick_values(tomato, "savingsEur", "isAboveBaseline") == (0, True)
    assert tomato["operands"]["savings"]["signedSavingsEur"] == -4.1


async def test_a_cost_equal_to_the_baseline_is_not_above_it(grower, plot):
    await grower.create_activity(plot, quantity=3, costs=build_costs(7.77))

    assert pick_values(await get_totals(grower), "savingsEur", "isAboveBaseline") == (0, False)


async def test_total_savings_are_floored_after_summing_the_crops(grower, plot):
    await grower.create_activity(plot, quantity=100, costs=build_costs(59))
    await grower.create_activity(plot, crop="carrot", quantity=10, costs=build_costs(72))

    # (259 − 59) + (22 − 72)
    assert (await get_totals(grower))["savingsEur"] == 150


async def test_total_savings_subtract_the_costs_of_a_failed_crop(grower, plot):
    await grower.create_activity(plot, quantity=100)
    await log_work(grower, plot, crop="carrot", costs=build_costs(9))

    assert (await get_totals(grower))["savingsEur"] == 250


async def test_savings_without_logged_costs_say_so(grower, plot):
    await grower.create_activity(plot, quantity=10)

    assert pick_values(await get_totals(grower), "savingsEur", "hasCosts") == (25.9, False)


async def test_a_custom_crop_has_no_savings_without_its_own_baseline(grower, plot):
    await grower.create_activity(plot, crop="Yuzu")

    yuzu = (await get_crops(grower))["Yuzu"]

    assert (yuzu["savingsEur"], yuzu["missingReasons"]["savingsEur"]) == (None, "no_baseline")
