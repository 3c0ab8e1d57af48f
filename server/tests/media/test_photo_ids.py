from uuid import uuid4

from tests.factories import build_jpeg


async def upload_photo_with_ids(grower, photo_ids, size=(400, 300)):
    files = {"files": ("photo.jpg", build_jpeg(size))}
    return await grower.post("/media", data={"ids": list(map(str, photo_ids))}, files=files)


async def test_the_url_holds_the_id_that_the_client_chose(grower):
    photo_id = uuid4()

    response = await upload_photo_with_ids(grower, [photo_id])

    assert response.json() == {"urls": [f"/media/{photo_id}"]}


async def test_a_replayed_upload_keeps_the_first_image(grower):
    photo_id = uuid4()
    await upload_photo_with_ids(grower, [photo_id])
    first_image = (await grower.get(f"/media/{photo_id}")).content

    response = await upload_photo_with_ids(grower, [photo_id], size=(50, 50))

    assert response.is_success
    assert (await grower.get(f"/media/{photo_id}")).content == first_image


async def test_the_id_of_another_users_photo_is_refused(grower, other_grower):
    photo_id = uuid4()
    await upload_photo_with_ids(grower, [photo_id])

    response = await upload_photo_with_ids(other_grower, [photo_id])

    assert response.status_code == 404


async def test_more_ids_than_files_are_refused(grower):
    response = await upload_photo_with_ids(grower, [uuid4(), uuid4()])

    assert response.status_code == 422
