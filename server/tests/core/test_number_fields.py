import pytest

from tests.factories import build_activity_body
from tests.responses import get_field_errors


@pytest.mark.parametrize("quantity", [True, "1.5", "1_5"])
async def test_a_boolean_or_text_is_not_a_number(grower, plot, quantity):
    response = await grower.post("/activities", json=build_activity_body(plot, quantity=quantity))

    assert get_field_errors(response) == {"quantity": "number_type"}


@pytest.mark.parametrize(
    ("route", "body"),
    [
        ("POST /activities", {"itemCount": True}),
        ("POST /activities", {"laborMin": True}),
        ("POST /activities", {"costs": [{"amountEur": True}]}),
        ("POST /activities", {"treatment": {"preHarvestIntervalDays": True}}),
        ("POST /plots", {"cropAreas": [{"season": "2_026"}]}),
        ("POST /tasks", {"repeatEveryDays": True}),
        ("POST /places", {"lat": True}),
        ("PATCH /me", {"homeLng": True}),
        ("PUT /baselines/tomato", {"conventionalWaterLPerM2": "1_5"}),
    ],
    ids=str,
)
async def test_each_kind_of_number_field_requires_a_number(grower, route, body):
    response = await grower.request(*route.split(), json=body)

    assert "number_type" in get_field_errors(response).values()


async def test_an_integer_field_accepts_a_zero_fraction(grower, plot):
    assert (await grower.create_activity(plot, laborMin=15.0))["laborMin"] == 15
