import pytest

from tests.analytics.factories import get_crops, get_totals, log_work


@pytest.mark.parametrize(
    ("activity_type", "quantity", "unit", "expected_kg"),
    [
        ("fertilizing", 2, "kg", 9),
        ("fertilizing", 200, "g", 0.9),
        ("fertilizing", 3, "L", 13.5),
        ("treatment", 2, "kg", 20),
        ("treatment", 50, "g", 0.5),
        ("treatment", 0.3, "L", 3),
        ("sowing", 2, "kg", 0),
    ],
)
async def test_co2e_applies_the_factor_of_the_input(
    grower, plot, activity_type, quantity, unit, expected_kg
):
    await log_work(grower, plot, type=activity_type, quantity=quantity, unit=unit)

    assert (await get_totals(grower))["co2eKg"] == expected_kg


async def test_compost_is_left_out_and_flagged(grower, plot):
    await log_work(grower, plot, type="fertilizing", quantity=80, unit="kg", isCompost=True)

    totals = await get_totals(grower)

    assert (totals["co2eKg"], totals["operands"]["co2"]["hasExcludedCompost"]) == (0, True)


async def test_an_input_counted_in_units_is_left_out_and_flagged(grower, plot):
    await log_work(grower, plot, type="fertilizing", quantity=2, unit="kg")
    await log_work(grower, plot, type="treatment", quantity=5, unit="unit")

    totals = await get_totals(grower)

    assert (totals["co2eKg"], totals["operands"]["co2"]["hasUnmeasuredInputs"]) == (9, True)


async def test_co2e_is_unavailable_when_no_input_has_a_quantity(grower, plot):
    await log_work(grower, plot, type="treatment")

    totals = await get_totals(grower)

    assert (totals["co2eKg"], totals["missingReasons"]["co2eKg"]) == (None, "no_input_quantity")


async def test_co2_saved_is_the_shop_footprint_minus_own_co2e(grower, plot):
    await grower.create_activity(plot, quantity=40)
    await grower.create_activity(plot, crop="carrot", quantity=10)
    await log_work(grower, plot, type="fertilizing", quantity=2, unit="kg")

    # 40 × 0.75 + 10 × 0.396 − 9
    assert (await get_totals(grower))["co2SavedKg"] == 24.96


async def test_a_crop_without_a_shop_footprint_has_no_co2_saved(grower, plot):
    await grower.create_activity(plot, crop="Yuzu")

    yuzu = (await get_crops(grower))["Yuzu"]

    assert (yuzu["co2SavedKg"], yuzu["missingReasons"]["co2SavedKg"]) == (None, "no_footprint")
