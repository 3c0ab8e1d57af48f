import shutil
from uuid import uuid4

import pytest

from tests.factories import build_activity_body
from tests.responses import get_error, get_field_errors


async def test_photo_is_served_as_a_privately_cached_jpeg(grower):
    response = await grower.get(await grower.upload_photo())

    assert response.headers["Content-Type"] == "image/jpeg"
    assert response.headers["Cache-Control"].startswith("private")


@pytest.mark.parametrize("size", ["full", "thumbnail"])
async def test_private_photo_of_another_user_is_not_found(grower, other_grower, plot, size):
    url = await grower.upload_photo()
    await grower.create_activity(plot, photoUrls=[url])

    response = await other_grower.get(url, params={"size": size})

    assert get_error(response) == (404, "photo_not_found")


async def test_photo_of_another_user_cannot_be_attached_on_create(grower, other_grower, plot):
    body = build_activity_body(plot, photoUrls=[await other_grower.upload_photo()])

    response = await grower.post("/activities", json=body)

    assert get_error(response) == (404, "photo_not_found")


async def test_photo_of_another_user_cannot_be_attached_on_patch(grower, other_grower, plot):
    activity = await grower.create_activity(plot)
    changes = {"addedPhotoUrls": [await other_grower.upload_photo()]}

    response = await grower.patch(f"/activities/{activity['id']}", json=changes)

    assert get_error(response) == (404, "photo_not_found")


@pytest.mark.parametrize("url_template", ["photos/{}.jpg", "/media/{}\n", "/media/{}?size=full"])
async def test_url_that_no_upload_returned_is_refused(grower, plot, url_template):
    body = build_activity_body(plot, photoUrls=[url_template.format(uuid4())])

    response = await grower.post("/activities", json=body)

    assert get_field_errors(response) == {"photoUrls.0": "string_pattern_mismatch"}


async def test_photo_whose_file_is_missing_is_not_found(grower, settings):
    url = await grower.upload_photo()
    shutil.rmtree(settings.media_directory / str(grower.user.id))

    assert get_error(await grower.get(url)) == (404, "photo_not_found")
