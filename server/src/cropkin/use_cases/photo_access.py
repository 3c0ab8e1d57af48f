from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.accounts.models import User
from cropkin.core.errors import NotFoundError
from cropkin.media.models import Photo


async def get_visible_photo(session: AsyncSession, *, viewer: User, photo_id: UUID) -> Photo:
    photo = await session.get(Photo, photo_id)
    if photo is None or photo.owner_id != viewer.id:
        raise NotFoundError("photo", photo_id)
    return photo
