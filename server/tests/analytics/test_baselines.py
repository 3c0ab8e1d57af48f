import pytest

from tests.analytics.factories import TOMATO_PATH, get_totals, pick_values, set_baseline


def build_default_baseline(grower):
    return {
        "ownerId": str(grower.user.id),
        "crop": "tomato",
        "conventionalCostPerKgEur": 2.59,
        "conventionalWaterLPerM2": None,
        "isCostDefault": True,
        "isWaterDefault": True,
        "defaultCostPerKgEur": 2.59,
        "defaultWeeklyWaterLPerM2": 15,
    }


async def test_setting_a_baseline_by_crop_name_returns_it_under_the_crop_id(grower):
    baseline = await set_baseline(grower, "Tomates", cost=3.1, water=206.5)

    assert baseline == build_default_baseline(grower) | {
        "conventionalCostPerKgEur": 3.1,
        "conventionalWaterLPerM2": 206.5,
        "isCostDefault": False,
        "isWaterDefault": False,
    }


async def test_a_null_field_restores_only_its_own_default(grower):
    await set_baseline(grower, "tomato", cost=3.1, water=200)

    baseline = await set_baseline(grower, "tomato", water=180)

    values = pick_values(baseline, "conventionalCostPerKgEur", "conventionalWaterLPerM2")
    assert values == (2.59, 180)


async def test_deleting_a_baseline_restores_both_defaults(grower):
    await set_baseline(grower, "tomato", cost=3.1, water=200)

    response = await grower.delete("/baselines/tomato")

    assert response.status_code == 204
    assert (await grower.get_json(TOMATO_PATH))["baseline"] == build_default_baseline(grower)


async def test_a_baseline_applies_only_to_its_owner(grower, other_grower):
    await set_baseline(other_grower, "tomato", cost=9, water=9)

    assert (await grower.get_json(TOMATO_PATH))["baseline"] == build_default_baseline(grower)


async def test_deleting_a_baseline_keeps_that_of_another_user(grower, other_grower):
    await set_baseline(grower, "tomato", cost=9)

    await other_grower.delete("/baselines/tomato")

    assert not (await grower.get_json(TOMATO_PATH))["baseline"]["isCostDefault"]


async def test_a_custom_crop_with_a_slash_takes_a_baseline(grower, plot):
    await grower.create_activity(plot, crop="Yuzu/Sudachi", quantity=2)

    await set_baseline(grower, "yuzu%2Fsudachi", cost=30)

    assert (await get_totals(grower))["savingsEur"] == 60


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("conventionalCostPerKgEur", -1),
        ("conventionalCostPerKgEur", 1.234),
        ("conventionalWaterLPerM2", -1),
        ("conventionalWaterLPerM2", 1e10),
        ("conventionalWaterLPerM2", "NaN"),
    ],
)
async def test_an_invalid_baseline_is_refused_with_its_field(grower, field, value):
    response = await grower.put("/baselines/tomato", json={field: value})

    assert (response.status_code, response.json()["fields"][0]["field"]) == (422, field)
