import os
from collections.abc import Sequence
from pathlib import Path
from uuid import UUID, uuid4

from fastapi import UploadFile
from fastapi.concurrency import run_in_threadpool
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.core import limits
from cropkin.core.errors import InvalidFieldError, NotFoundError
from cropkin.media.images import encode_photo_sizes
from cropkin.media.models import Photo
from cropkin.media.schemas import PhotoSize

PHOTO_URL_PREFIX = "/media/"


def get_photo_url(photo: Photo) -> str:
    return f"{PHOTO_URL_PREFIX}{photo.id}"


def get_photo_path(photo: Photo, *, size: PhotoSize, media_directory: Path) -> Path:
    return media_directory / str(photo.owner_id) / f"{photo.id}-{size}.jpg"


def write_photo_files(
    photo: Photo, jpeg_by_size: dict[PhotoSize, bytes], media_directory: Path
) -> None:
    for size, jpeg in jpeg_by_size.items():
        path = get_photo_path(photo, size=size, media_directory=media_directory)
        path.parent.mkdir(parents=True, exist_ok=True)
        with path.open("wb") as file:
            file.write(jpeg)
            # The phone deletes its copy once the entry is acknowledged.
            file.flush()
            os.fsync(file.fileno())


async def store_photos(
    session: AsyncSession, *, owner_id: UUID, uploads: Sequence[UploadFile], media_directory: Path
) -> list[Photo]:
    """Store all uploads, or none of them when one is invalid."""
    if any((upload.size or 0) > limits.MAX_PHOTO_BYTES for upload in uploads):
        raise InvalidFieldError(
            "photo_too_large", f"photo exceeds {limits.MAX_PHOTO_BYTES} bytes", field="files"
        )
    encoded_uploads = [
        await run_in_threadpool(encode_photo_sizes, upload.file) for upload in uploads
    ]

    photos = []
    for jpeg_by_size in encoded_uploads:
        photo = Photo(id=uuid4(), owner_id=owner_id)
        await run_in_threadpool(write_photo_files, photo, jpeg_by_size, media_directory)
        photos.append(photo)
    session.add_all(photos)
    return photos


async def check_photo_ownership(
    session: AsyncSession, *, owner_id: UUID, photo_urls: Sequence[str]
) -> None:
    """Raise NotFoundError unless owner_id uploaded every photo in photo_urls."""
    if not photo_urls:
        return
    photo_ids = {UUID(url.removeprefix(PHOTO_URL_PREFIX)) for url in photo_urls}
    owned_ids = await session.scalars(
        select(Photo.id).where(Photo.id.in_(photo_ids), Photo.owner_id == owner_id)
    )
    if missing_ids := photo_ids - set(owned_ids):
        raise NotFoundError("photo", min(missing_ids))
