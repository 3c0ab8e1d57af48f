import pytest
from sqlalchemy import select

from cropkin.activities.models import Activity
from tests.responses import get_field_errors


async def test_editing_the_note_keeps_the_quantity_as_entered(grower, plot):
    activity = await grower.create_activity(plot, quantity=750, unit="g")

    updated = await grower.patch_json(f"/activities/{activity['id']}", {"note": "Ripe"})

    assert (updated["quantity"], updated["unit"], updated["note"]) == (750, "g", "Ripe")


async def test_photos_added_by_two_patches_are_both_kept(grower, plot):
    path = f"/activities/{(await grower.create_activity(plot))['id']}"
    first_url, second_url = await grower.upload_photo(), await grower.upload_photo()

    await grower.patch_json(path, {"addedPhotoUrls": [first_url]})
    updated = await grower.patch_json(path, {"addedPhotoUrls": [second_url]})

    assert updated["photoUrls"] == [first_url, second_url]


@pytest.mark.parametrize(
    "changes",
    [
        {"variety": None},
        {"quantity": 1.25},
        {"at": "2026-07-01T06:00:00Z"},
        {"costs": []},
        {"type": "sowing"},
        {"note": ""},
    ],
    ids=str,
)
async def test_patch_changes_only_the_field_sent(grower, plot, changes):
    costs = [{"label": "Crates", "amountEur": 12.5}]
    activity = await grower.create_activity(
        plot, variety="Roma", laborMin=20, costs=costs, note="Ripe"
    )
    path = f"/activities/{activity['id']}"
    original = await grower.get_json(path)

    await grower.patch_json(path, changes)

    assert await grower.get_json(path) == original | changes | {
        "revision": original["revision"] + 1
    }


async def test_editing_the_cost_lines_updates_their_total(grower, plot, session_factory):
    activity = await grower.create_activity(plot, costs=[{"label": "Crates", "amountEur": 12}])
    costs = [{"label": "Twine", "amountEur": 3}]

    await grower.patch_json(f"/activities/{activity['id']}", {"costs": costs})

    async with session_factory() as session:
        assert await session.scalar(select(Activity.cost_eur)) == 3


async def test_replayed_photo_patch_gives_the_same_photos(grower, plot):
    kept_url, removed_url, added_url = [await grower.upload_photo() for _ in range(3)]
    activity = await grower.create_activity(plot, photoUrls=[kept_url, removed_url])
    changes = {"addedPhotoUrls": [added_url], "removedPhotoUrls": [removed_url]}
    await grower.patch_json(f"/activities/{activity['id']}", changes)

    updated = await grower.patch_json(f"/activities/{activity['id']}", changes)

    assert updated["photoUrls"] == [kept_url, added_url]


async def test_adding_a_seventh_photo_is_refused(grower, plot):
    *urls, added_url = [await grower.upload_photo() for _ in range(7)]
    activity = await grower.create_activity(plot, photoUrls=urls)

    response = await grower.patch(
        f"/activities/{activity['id']}", json={"addedPhotoUrls": [added_url]}
    )

    assert get_field_errors(response) == {"addedPhotoUrls": "too_many_photos"}
