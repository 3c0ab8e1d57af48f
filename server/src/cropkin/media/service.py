import logging
import os
from collections.abc import Sequence
from pathlib import Path
from uuid import UUID

from fastapi import UploadFile
from fastapi.concurrency import run_in_threadpool
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.core import limits
from cropkin.core.errors import InvalidFieldError, NotFoundError, ServiceUnavailableError
from cropkin.media.images import encode_photo_sizes
from cropkin.media.models import Photo
from cropkin.media.schemas import PhotoSize

logger = logging.getLogger(__name__)

PHOTO_URL_PREFIX = "/media/"


def get_photo_url(photo_id: UUID) -> str:
    return f"{PHOTO_URL_PREFIX}{photo_id}"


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
    session: AsyncSession,
    *,
    owner_id: UUID,
    uploads: Sequence[UploadFile],
    photo_ids: Sequence[UUID],
    media_directory: Path,
) -> list[str]:
    """Store all uploads, or none when one is invalid, and return their URLs.

    An id that owner_id has already uploaded keeps its first image, so a request can be replayed.
    """
    if len(photo_ids) != len(uploads):
        raise InvalidFieldError(
            "invalid_input", f"got {len(photo_ids)} ids for {len(uploads)} files", field="ids"
        )
    if any((upload.size or 0) > limits.MAX_PHOTO_BYTES for upload in uploads):
        raise InvalidFieldError(
            "photo_too_large", f"photo exceeds {limits.MAX_PHOTO_BYTES} bytes", field="files"
        )
    encoded_uploads = [
        await run_in_threadpool(encode_photo_sizes, upload.file) for upload in uploads
    ]

    photo_urls = []
    for photo_id, jpeg_by_size in zip(photo_ids, encoded_uploads, strict=True):
        new_photo = await session.scalar(
            insert(Photo)
            .values(id=photo_id, owner_id=owner_id)
            .on_conflict_do_nothing()
            .returning(Photo)
        )
        if new_photo is not None:
            try:
                await run_in_threadpool(write_photo_files, new_photo, jpeg_by_size, media_directory)
            except OSError as error:
                logger.error("cannot write to MEDIA_DIRECTORY: %s", error)
                raise ServiceUnavailableError(
                    "service_unavailable", "photo storage is unavailable"
                ) from error
        photo_urls.append(get_photo_url(photo_id))
    await check_photo_ownership(session, owner_id=owner_id, photo_urls=photo_urls)
    return photo_urls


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
