from http import HTTPStatus
from typing import Annotated
from uuid import UUID, uuid4

from fastapi import APIRouter, File, Form, UploadFile
from fastapi.concurrency import run_in_threadpool
from fastapi.responses import FileResponse

from cropkin.core import limits
from cropkin.core.errors import NotFoundError
from cropkin.media.schemas import PhotoSize, UploadResponse
from cropkin.media.service import get_photo_path, store_photos
from cropkin.routers.dependencies import (
    AppSessionFactory,
    AppSettings,
    CurrentUser,
    DatabaseSession,
)
from cropkin.use_cases.photo_access import get_visible_photo

router = APIRouter(prefix="/media", tags=["media"])


@router.post("", status_code=HTTPStatus.CREATED)
async def upload_photos(
    files: Annotated[list[UploadFile], File(max_length=limits.MAX_PHOTOS)],
    session: DatabaseSession,
    session_factory: AppSessionFactory,
    settings: AppSettings,
    user: CurrentUser,
    ids: Annotated[list[UUID] | None, Form()] = None,
) -> UploadResponse:
    """`ids` optionally gives each file its id, so that its URL is known before the upload."""
    # The commit returns the request's connection to the pool before the images are encoded.
    await session.commit()
    async with session_factory.begin() as upload_session:
        urls = await store_photos(
            upload_session,
            owner_id=user.id,
            uploads=files,
            photo_ids=ids or [uuid4() for _ in files],
            media_directory=settings.media_directory,
        )
    return UploadResponse(urls=urls)


@router.get("/{id}", response_class=FileResponse)
async def download_photo(
    id: UUID,
    session: DatabaseSession,
    settings: AppSettings,
    user: CurrentUser,
    size: PhotoSize = PhotoSize.FULL,
) -> FileResponse:
    photo = await get_visible_photo(session, viewer=user, photo_id=id)
    path = get_photo_path(photo, size=size, media_directory=settings.media_directory)
    if not await run_in_threadpool(path.exists):
        raise NotFoundError("photo", id)
    return FileResponse(
        path, headers={"Cache-Control": "private, max-age=86400", "Vary": "Authorization"}
    )
