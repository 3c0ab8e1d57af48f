from datetime import UTC, datetime
from uuid import UUID

import pytest

from cropkin.community.models import Post
from cropkin.jobs.cleanup import MIN_ORPHANED_PHOTO_AGE, delete_orphaned_photos


@pytest.fixture
async def activity(grower, plot):
    return await grower.create_activity(plot, note="Sweet", photoUrls=[await grower.upload_photo()])


@pytest.fixture
async def post(grower, activity):
    return await grower.create_post(activityId=activity["id"])


async def test_a_later_edit_stays_private(grower, other_grower, activity, post):
    await grower.patch_json(f"/activities/{activity['id']}", {"note": "Sold at 3.20"})

    assert (await other_grower.get_post(post))["activity"]["note"] == "Sweet"


@pytest.mark.usefixtures("post")
async def test_a_later_photo_stays_private(grower, other_grower, activity):
    photo_url = await grower.upload_photo()

    await grower.patch_json(f"/activities/{activity['id']}", {"addedPhotoUrls": [photo_url]})

    assert (await other_grower.get(photo_url)).status_code == 404


@pytest.mark.usefixtures("post")
async def test_cleanup_keeps_a_photo_that_only_the_link_shows(
    grower, other_grower, activity, run_job
):
    [photo_url] = activity["photoUrls"]
    await grower.patch_json(f"/activities/{activity['id']}", {"removedPhotoUrls": [photo_url]})

    await run_job(delete_orphaned_photos, datetime.now(UTC) + MIN_ORPHANED_PHOTO_AGE)

    assert (await other_grower.get(photo_url)).status_code == 200


async def test_deleting_the_activity_erases_the_copy(grower, activity, post, session_factory):
    await grower.send_command("DELETE", f"/activities/{activity['id']}")

    async with session_factory() as session:
        assert (await session.get_one(Post, UUID(post["id"]))).linked_activity is None


async def test_the_date_is_in_the_time_zone_of_the_owner(grower, plot):
    activity = await grower.create_activity(plot, at="2026-07-13T22:30:00Z")

    post = await grower.create_post(activityId=activity["id"])

    assert post["activity"]["date"] == "2026-07-14"
