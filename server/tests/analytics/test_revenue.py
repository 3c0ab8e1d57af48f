from tests.analytics.factories import (
    build_costs,
    build_timestamp,
    get_crops,
    get_totals,
    log_work,
    pick_values,
)


async def test_revenue_uses_the_sale_price_of_each_harvest(grower, plot):
    await grower.create_activity(plot, quantity=10, salePricePerKgEur=4)
    await grower.create_activity(plot, quantity=500, unit="g", salePricePerKgEur=6)

    assert pick_values(await get_totals(grower), "revenueEur", "isRevenueEstimate") == (43, False)


async def test_a_harvest_without_a_price_takes_the_latest_price_of_any_period(grower, plot):
    await grower.create_activity(plot, salePricePerKgEur=5, at=build_timestamp("2024-08-01"))
    await grower.create_activity(plot, salePricePerKgEur=9, at=build_timestamp("2023-08-01"))
    await grower.create_activity(plot, quantity=10)

    totals = await get_totals(grower)

    assert pick_values(totals, "revenueEur", "isRevenueEstimate") == (50, False)


async def test_revenue_at_the_reference_price_is_an_estimate(grower, plot):
    await grower.create_activity(plot, quantity=10)

    assert pick_values(await get_totals(grower), "revenueEur", "isRevenueEstimate") == (25.9, True)


async def test_a_sale_price_of_zero_is_not_replaced(grower, plot):
    await grower.create_activity(plot, salePricePerKgEur=0)

    assert (await get_totals(grower))["revenueEur"] == 0


async def test_revenue_operands_list_each_price_source(grower, plot):
    await grower.create_activity(plot, quantity=10, salePricePerKgEur=4)
    await grower.create_activity(plot, quantity=2)
    await grower.create_activity(plot, crop="carrot", quantity=5)

    assert (await get_totals(grower))["operands"]["revenue"]["lines"] == [
        {"source": "sale_price", "harvestKg": 10, "pricePerKgEur": 4, "revenueEur": 40},
        {"source": "latest_price", "harvestKg": 2, "pricePerKgEur": 4, "revenueEur": 8},
        {"source": "reference_price", "harvestKg": 5, "pricePerKgEur": 2.2, "revenueEur": 11},
    ]


async def test_the_revenue_of_a_month_adds_every_price_source(grower, plot):
    await grower.create_activity(plot, quantity=10, salePricePerKgEur=4)
    await grower.create_activity(plot, quantity=2)
    await grower.create_activity(plot, crop="carrot", quantity=5)

    july = (await grower.get_json("/analytics", season=2026))["months"][6]

    assert july["revenueEur"] == 59


async def test_a_custom_crop_without_a_price_has_no_revenue_or_margin(grower, plot):
    await grower.create_activity(plot, crop="Yuzu", costs=build_costs(5))

    yuzu = (await get_crops(grower))["Yuzu"]

    assert pick_values(yuzu, "revenueEur", "marginEur") == (None, None)
    assert yuzu["missingReasons"]["revenueEur"] == "no_price"


async def test_total_revenue_names_the_weight_that_has_no_price(grower, plot):
    await grower.create_activity(plot, quantity=10)
    await grower.create_activity(plot, crop="Yuzu", quantity=3)

    totals = await get_totals(grower)

    assert (totals["revenueEur"], totals["operands"]["revenue"]["excludedHarvestKg"]) == (25.9, 3)


async def test_margin_subtracts_costs_but_not_labor(grower, plot):
    await grower.create_activity(plot, quantity=10, salePricePerKgEur=4)
    await log_work(grower, plot, laborMin=600, costs=build_costs(15))

    assert pick_values(await get_totals(grower), "marginEur", "marginPerM2Eur") == (25, 0.25)


async def test_the_margin_of_a_failed_crop_is_the_loss_of_its_costs(grower, plot):
    await log_work(grower, plot, costs=build_costs(15))

    assert (await get_crops(grower))["tomato"]["marginEur"] == -15
