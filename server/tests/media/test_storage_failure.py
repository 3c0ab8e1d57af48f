import pytest

from tests.factories import build_jpeg
from tests.responses import get_error


@pytest.fixture
def unwritable_media_directory(settings, monkeypatch, tmp_path):
    """A regular file, because root ignores a directory's permissions."""
    (tmp_path / "media").touch()
    monkeypatch.setattr(settings, "media_directory", tmp_path / "media")


@pytest.mark.usefixtures("unwritable_media_directory")
async def test_unwritable_media_directory_is_service_unavailable(grower):
    response = await grower.post("/media", files={"files": build_jpeg()})

    assert get_error(response) == (503, "service_unavailable")
