import pytest


@pytest.mark.parametrize("path", ["/me", "/sync", "/unknown"])
async def test_response_is_not_stored_by_default(grower, path):
    assert (await grower.get(path)).headers["Cache-Control"] == "no-store"


async def test_photo_keeps_its_own_cache_control(grower):
    response = await grower.get(await grower.upload_photo())

    assert response.headers["Cache-Control"] == "private, max-age=86400"
