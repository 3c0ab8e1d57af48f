from datetime import UTC, datetime, timedelta
from reprlib import repr as abbreviate
from uuid import UUID

import pytest

from tests.factories import build_activity_body
from tests.responses import get_field_errors

MAX_NUMBER = 1_000_000_000


def build_costs(amount_eur, line_count=1):
    return [{"label": "Seeds", "amountEur": amount_eur}] * line_count


parametrize_invalid_fields = pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"quantity": 0}, {"quantity": "greater_than_equal"}),
        ({"quantity": None}, {"quantity": "quantity_required"}),
        ({"quantity": MAX_NUMBER + 1}, {"quantity": "less_than_equal"}),
        ({"unit": "L"}, {"unit": "invalid_unit"}),
        ({"crop": None}, {"crop": "crop_required"}),
        ({"type": "sowing", "crop": None}, {"crop": "crop_required"}),
        ({"type": "watering", "quantity": -10, "unit": "L"}, {"quantity": "greater_than_equal"}),
        ({"type": "watering", "unit": None}, {"unit": "invalid_unit"}),
        ({"type": "pruning"}, {"type": "enum"}),
        ({"laborMin": -30}, {"laborMin": "greater_than_equal"}),
        ({"laborMin": MAX_NUMBER + 1}, {"laborMin": "less_than_equal"}),
        ({"itemCount": 0}, {"itemCount": "greater_than_equal"}),
        ({"costs": build_costs(-1)}, {"costs.0.amountEur": "greater_than_equal"}),
        ({"costs": build_costs(1.005)}, {"costs.0.amountEur": "decimal_max_places"}),
        ({"costs": build_costs(MAX_NUMBER + 1)}, {"costs.0.amountEur": "less_than_equal"}),
        ({"costs": build_costs(1, line_count=51)}, {"costs": "too_long"}),
        ({"salePricePerKgEur": -1}, {"salePricePerKgEur": "greater_than_equal"}),
        ({"note": "x" * 5_001}, {"note": "string_too_long"}),
        ({"at": "2026-07-14T09:40:00"}, {"at": "timezone_aware"}),
        ({"at": "0001-01-01T00:00:00+14:00"}, {"at": "greater_than_equal"}),
        ({"at": "20260714"}, {"at": "value_error"}),
        ({"at": "-1.0e-3"}, {"at": "value_error"}),
        ({"at": 2026}, {"at": "value_error"}),
        ({"lat": 48.1}, {"lat": "incomplete_coordinate"}),
    ],
    ids=abbreviate,
)


@parametrize_invalid_fields
async def test_create_names_the_invalid_field(grower, plot, fields, expected_errors):
    response = await grower.post("/activities", json=build_activity_body(plot, **fields))

    assert get_field_errors(response) == expected_errors


@parametrize_invalid_fields
async def test_patch_names_the_invalid_field(grower, plot, fields, expected_errors):
    activity = await grower.create_activity(plot)

    response = await grower.patch(f"/activities/{activity['id']}", json=fields)

    assert get_field_errors(response) == expected_errors


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("quantity", MAX_NUMBER),
        ("laborMin", MAX_NUMBER),
        ("salePricePerKgEur", MAX_NUMBER),
        ("costs", build_costs(MAX_NUMBER, line_count=50)),
        ("costs", build_costs(0)),
        ("note", "é" * 5_000),
    ],
    ids=abbreviate,
)
async def test_value_at_its_limit_is_stored(grower, plot, field, value):
    activity = await grower.create_activity(plot, **{field: value})

    assert (await grower.get_json(f"/activities/{activity['id']}"))[field] == value


async def test_time_past_the_clock_skew_allowance_is_refused(grower, plot):
    at = datetime.now(UTC) + timedelta(minutes=11)

    response = await grower.post("/activities", json=build_activity_body(plot, at=at.isoformat()))

    assert get_field_errors(response) == {"at": "future_date"}


async def test_create_with_7_photos_is_refused(grower, plot):
    urls = [f"/media/{UUID(int=index)}" for index in range(7)]

    response = await grower.post("/activities", json=build_activity_body(plot, photoUrls=urls))

    assert get_field_errors(response) == {"photoUrls": "too_long"}


async def test_refused_create_stores_nothing(grower, plot):
    expected = await grower.get_json("/sync")

    await grower.post("/activities", json=build_activity_body(plot, unit="L"))

    assert await grower.get_json("/sync") == expected


async def test_refused_patch_changes_nothing(grower, plot):
    activity = await grower.create_activity(plot)
    expected = await grower.get_json("/sync")

    await grower.patch(f"/activities/{activity['id']}", json={"note": "Ripe", "unit": "L"})

    assert await grower.get_json("/sync") == expected
