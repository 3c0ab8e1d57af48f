"""PostgreSQL serializes a sync page, and pydantic the records' own routes. They must agree."""

import pytest

from cropkin.sync.schemas import SyncResponse
from tests.planner.factories import create_task

TRIANGLE = [{"lat": 48, "lng": -2}, {"lat": 48.001, "lng": -2}, {"lat": 48, "lng": -1.999}]


@pytest.mark.parametrize(
    "fields",
    [
        {"at": "2026-07-14T09:40:00.120+02:00"},
        {"at": "1900-01-02T00:00:00Z"},
        {"type": "treatment", "product": "Soap", "treatment": {"treatedAreaM2": 12.5}},
        {"quantity": 0.000001},
        {"quantity": 999_999_999.999999},
        {"costs": [{"label": 'Crates "A"', "amountEur": 0.1}], "salePricePerKgEur": 3},
        {"note": 'Mâche 🌱 "a", \\ \n\t\x01 .000000'},
        {"lat": 48.123456789012344, "lng": 1e-9},
    ],
)
async def test_synced_activity_equals_that_of_its_route(grower, plot, fields):
    activity = await grower.create_activity(plot, **fields)

    page = await grower.get_json("/sync")

    assert page["activities"] == [await grower.get_json(f"/activities/{activity['id']}")]


async def test_page_is_exactly_a_sync_response(grower):
    plot = await grower.create_plot(
        polygon=TRIANGLE,
        cropAreas=[{"crop": "tomato", "season": 2026, "areaM2": 12.5}],
        madeDefaultAt="2026-07-14T09:40:00+02:00",
    )
    await grower.create_activity(plot, photoUrls=[await grower.upload_photo()])
    await create_task(grower, plotId=plot["id"])
    await grower.send_command("DELETE", f"/tasks/{(await create_task(grower))['id']}")

    page = await grower.get_json("/sync")

    assert page == SyncResponse.model_validate(page).model_dump(mode="json", by_alias=True)


async def test_imported_activity_equals_that_of_its_route(grower, plot):
    content = "Date,Crop,Weight (kg),Cost\n2026-07-14,tomato,4.2,3.50\n"
    await grower.post(
        "/imports", data={"plotId": plot["id"], "type": "harvest"}, files={"file": content.encode()}
    )

    [activity] = (await grower.get_json("/sync"))["activities"]

    assert activity == await grower.get_json(f"/activities/{activity['id']}")
