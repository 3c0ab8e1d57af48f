import json
from urllib.parse import quote

import pytest

from tests.analytics.factories import TOMATO_PATH, build_costs, build_timestamp, log_work

SMALLEST, LARGEST = 0.000001, 1_000_000_000


def reject_constant(name):
    raise AssertionError(f"the response holds {name}")


def assert_nulls_have_reasons(figures):
    null_names = {name for name, value in figures.items() if value is None}
    assert null_names == {name for name, reason in figures["missingReasons"].items() if reason}


@pytest.mark.parametrize(
    ("area_m2", "quantity", "expected_yield"),
    [
        (SMALLEST, SMALLEST, 1),
        (SMALLEST, LARGEST, 1e15),
        (LARGEST, SMALLEST, 1e-15),
        (LARGEST, LARGEST, 1),
    ],
)
@pytest.mark.parametrize(("path", "key"), [("/analytics", "totals"), (TOMATO_PATH, "figures")])
async def test_values_at_the_limits_give_finite_figures(
    grower, area_m2, quantity, expected_yield, path, key
):
    plot = await grower.create_plot(areaM2=area_m2)
    fields = {"quantity": quantity, "laborMin": LARGEST, "costs": build_costs(LARGEST) * 50}
    for day in ["2024-07-01", "2026-07-01"]:
        fields["at"] = build_timestamp(day)
        await grower.create_activity(plot, variety="Roma", salePricePerKgEur=LARGEST, **fields)
        for activity_type in ["watering", "fertilizing", "treatment"]:
            await grower.create_activity(plot, type=activity_type, crop=None, unit="L", **fields)

    response = await grower.get(path)

    figures = json.loads(response.text, parse_constant=reject_constant)[key]
    assert None not in figures.values()
    assert figures["yieldKgPerM2"] == expected_yield


async def test_the_smallest_harvest_is_not_rounded_to_zero(grower, plot):
    await grower.create_activity(plot, quantity=SMALLEST, unit="g")

    assert (await grower.get_json("/analytics"))["totals"]["harvestKg"] == 1e-9


@pytest.mark.parametrize(
    "fields",
    [
        {"type": "sowing"},
        {"type": "treatment", "costs": build_costs(5)},
        {"type": "watering", "crop": None, "variety": "Roma", "quantity": 5, "unit": "L"},
        {"type": "harvest", "quantity": 5, "unit": "kg"},
        {"type": "harvest", "crop": "Yuzu", "quantity": 5, "unit": "kg"},
    ],
)
async def test_exactly_the_null_figures_have_a_reason(grower, plot, fields):
    await log_work(grower, plot, **fields)

    analytics = await grower.get_json("/analytics")

    for figures in [analytics["totals"], *analytics["crops"]]:
        assert_nulls_have_reasons(figures)


async def test_a_crop_without_activities_has_a_reason_for_each_null(grower):
    figures = (await grower.get_json(TOMATO_PATH))["figures"]

    assert figures["missingReasons"]["areaM2"] == "no_activity"
    assert_nulls_have_reasons(figures)


async def test_the_earliest_timestamp_is_a_southern_season(create_grower):
    grower = await create_grower(region_code="AU-VIC", time_zone="Australia/Melbourne")
    await grower.create_activity(await grower.create_plot(), at="1900-01-01T00:00:00Z")

    [point] = (await grower.get_json(TOMATO_PATH))["seasonYields"]

    assert point["season"] == 1899


@pytest.mark.parametrize(
    ("season", "expected_status"), [(1900, 200), (2200, 200), (1899, 422), (2201, 422), ("x", 422)]
)
async def test_a_season_must_be_a_year_within_the_limits(grower, season, expected_status):
    response = await grower.get("/analytics", params={"season": season})

    assert response.status_code == expected_status


@pytest.mark.parametrize("name", ["Yuzu/Sudachi", "Mix 50% #2?", '{"a",b}\\', "NULL", "柚子"])
async def test_a_custom_crop_opens_whatever_its_characters(grower, plot, name):
    await grower.create_activity(plot, crop=name, quantity=2)

    analytics = await grower.get_json(f"/analytics/crops/{quote(name, safe='')}")

    assert (analytics["crop"], analytics["figures"]["harvestKg"]) == (name, 2)


@pytest.mark.parametrize(
    ("name", "expected_status"), [("Yuzu", 404), ("", 422), ("a%00b", 422), ("a" * 61, 422)]
)
async def test_an_unknown_or_invalid_crop_is_refused(grower, name, expected_status):
    assert (await grower.get(f"/analytics/crops/{name}")).status_code == expected_status


@pytest.mark.parametrize("path", ["/analytics", TOMATO_PATH])
async def test_another_users_plot_is_not_found(other_grower, plot, path):
    response = await other_grower.get(path, params={"plotId": plot["id"]})

    assert (response.status_code, response.json()["code"]) == (404, "plot_not_found")
