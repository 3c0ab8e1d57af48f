import pytest

from tests.factories import build_plot_body
from tests.responses import get_error, get_ids

TRIANGLE = [{"lat": 48, "lng": -2}, {"lat": 48, "lng": -1.9999}, {"lat": 48.0001, "lng": -2}]
OPTIONAL_FIELDS = {
    "areaUnit": "ha",
    "polygon": TRIANGLE,
    "isLocationDefaulted": True,
    "cropAreas": [{"crop": "tomato", "season": 2026, "areaM2": 12.5}],
    "covered": True,
    "archived": True,
    "madeDefaultAt": "2026-03-01T08:00:00Z",
}


async def test_plot_reopens_with_every_field_as_sent(grower):
    body = build_plot_body(**OPTIONAL_FIELDS)

    await grower.post_json("/plots", body)

    assert body.items() <= (await grower.get_json(f"/plots/{body['id']}")).items()


@pytest.mark.parametrize(("fields", "expected_unit"), [({"areaUnit": "m²"}, "m²"), ({}, None)])
async def test_optional_area_unit_syncs(grower, fields, expected_unit):
    await grower.create_plot(**fields)

    assert (await grower.get_json("/sync"))["plots"][0]["areaUnit"] == expected_unit


async def test_two_names_of_a_crop_resolve_to_one_id(grower):
    plot = await grower.create_plot(crops=["Leeks", "poireau"])

    assert plot["crops"] == ["leek"]


async def test_crop_name_of_a_crop_area_resolves_to_its_id(grower):
    plot = await grower.create_plot(cropAreas=[{"crop": "Poireaux", "season": 2026, "areaM2": 4}])

    assert plot["cropAreas"][0]["crop"] == "leek"


@pytest.mark.parametrize(
    "changes",
    [
        {"name": "Tunnel"},
        {"areaM2": 82.75},
        {"areaUnit": "m²"},
        {"centroid": {"lat": 47.2, "lng": -1.5}},
        {"polygon": None},
        {"crops": []},
        {"cropAreas": []},
        {"archived": False},
    ],
    ids=str,
)
async def test_patch_changes_only_the_field_sent(grower, changes):
    plot = await grower.create_plot(**OPTIONAL_FIELDS)

    await grower.patch_json(f"/plots/{plot['id']}", changes)

    expected = plot | changes | {"revision": plot["revision"] + 1}
    assert await grower.get_json(f"/plots/{plot['id']}") == expected


async def test_list_includes_archived_plots_newest_first(grower, plot):
    archived_plot = await grower.create_plot(archived=True)

    page = await grower.get_json("/plots")

    assert get_ids(page["items"]) == get_ids([archived_plot, plot])


async def test_archived_plot_keeps_a_harvest_queued_on_another_device(grower, plot):
    await grower.patch_json(f"/plots/{plot['id']}", {"archived": True})

    activity = await grower.create_activity(plot)

    assert get_ids(await grower.list_items("/activities")) == [activity["id"]]


async def test_plot_with_activities_cannot_be_deleted(grower, plot):
    await grower.create_activity(plot)

    response = await grower.delete(f"/plots/{plot['id']}")

    assert get_error(response) == (409, "plot_has_activities")


async def test_plot_can_be_deleted_after_its_last_activity(grower, plot):
    activity = await grower.create_activity(plot)
    await grower.delete(f"/activities/{activity['id']}")

    response = await grower.delete(f"/plots/{plot['id']}")

    assert response.status_code == 204
