from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.factories import build_jpeg


@pytest.fixture
async def photo_url(grower):
    return await grower.upload_photo()


async def get_status(viewer, url):
    return (await viewer.get(url)).status_code


async def test_a_published_photo_has_no_metadata(grower, other_grower):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (48.0, 7.0, 24.0)}
    photo_url = await grower.upload_photo(build_jpeg(exif=exif))
    await grower.create_post(photoUrls=[photo_url])

    response = await other_grower.get(photo_url)

    assert dict(Image.open(BytesIO(response.content)).getexif()) == {}


async def test_a_post_exposes_no_other_photo_of_its_author(grower, other_grower, plot, photo_url):
    await grower.create_activity(plot, photoUrls=[photo_url])
    await grower.create_post(photoUrls=[await grower.upload_photo()])

    assert await get_status(other_grower, photo_url) == 404


async def test_a_moderator_gets_no_private_photo(grower, moderator, plot, photo_url):
    await grower.create_activity(plot, photoUrls=[photo_url])

    assert await get_status(moderator, photo_url) == 404


async def test_the_photo_of_a_linked_activity_is_served(grower, other_grower, plot, photo_url):
    activity = await grower.create_activity(plot, photoUrls=[photo_url])

    await grower.create_post(activityId=activity["id"])

    assert await get_status(other_grower, photo_url) == 200


async def test_unsharing_makes_the_photo_private(grower, other_grower, plot, photo_url):
    activity = await grower.create_activity(plot, photoUrls=[photo_url], shared=True)
    assert await get_status(other_grower, photo_url) == 200

    await grower.patch_json(f"/activities/{activity['id']}", {"shared": False})

    assert await get_status(other_grower, photo_url) == 404


async def test_a_blocked_user_gets_no_photo(grower, other_grower, photo_url):
    await grower.create_post(photoUrls=[photo_url])

    await grower.block_user(other_grower)

    assert await get_status(other_grower, photo_url) == 404


async def test_a_hidden_photo_is_for_the_author_and_moderators(
    grower, other_grower, moderator, photo_url
):
    await moderator.moderate_post(await grower.create_post(photoUrls=[photo_url]), "hide")

    statuses = [await get_status(viewer, photo_url) for viewer in (grower, moderator, other_grower)]

    assert statuses == [200, 200, 404]
