import pytest

from tests.factories import build_activity_body
from tests.responses import get_field_errors

TREATMENT = {
    "authorizationNumber": "2090123",
    "target": "Mildew",
    "treatedAreaM2": 12.5,
    "treatedAreaUnit": "ha",
    "growthStage": None,
    "preHarvestIntervalDays": 21,
}


@pytest.fixture
async def activity_path(grower, plot):
    activity = await grower.create_activity(plot, type="treatment", treatment=TREATMENT)
    return f"/activities/{activity['id']}"


@pytest.mark.usefixtures("activity_path")
async def test_treatment_fields_sync(grower):
    assert (await grower.get_json("/sync"))["activities"][0]["treatment"] == TREATMENT


async def test_editing_another_field_keeps_the_treatment(grower, activity_path):
    assert (await grower.patch_json(activity_path, {"note": "Dry"}))["treatment"] == TREATMENT


@pytest.mark.parametrize("treatment", [None, {}, {"target": " "}])
async def test_an_empty_treatment_is_stored_as_null(grower, activity_path, treatment):
    assert (await grower.patch_json(activity_path, {"treatment": treatment}))["treatment"] is None


@pytest.mark.parametrize(
    ("field", "value"),
    [("treatedAreaM2", 0), ("preHarvestIntervalDays", -1), ("preHarvestIntervalDays", 366)],
)
async def test_a_value_out_of_range_is_refused(grower, plot, field, value):
    body = build_activity_body(plot, type="treatment", treatment={field: value})

    response = await grower.post("/activities", json=body)

    assert list(get_field_errors(response)) == [f"treatment.{field}"]
