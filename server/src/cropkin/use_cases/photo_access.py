from uuid import UUID

from sqlalchemy import any_, literal, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.accounts.models import User
from cropkin.activities.models import Activity
from cropkin.community.models import Post
from cropkin.community.visibility import is_accessible
from cropkin.core.errors import NotFoundError
from cropkin.media.models import Photo
from cropkin.media.service import get_photo_url


async def is_photo_published(session: AsyncSession, photo: Photo, *, viewer: User) -> bool:
    """Return whether photo is on a post that viewer may open, or on that post's activity."""
    url = literal(get_photo_url(photo.id))
    posts = (
        select(Post.id)
        .outerjoin(Activity, Activity.id == Post.activity_id)
        .where(
            Post.author_id == photo.owner_id,
            is_accessible(Post, viewer=viewer),
            or_(url == any_(Post.photo_urls), url == any_(Activity.photo_urls)),
        )
    )
    return bool(await session.scalar(select(posts.exists())))


async def get_visible_photo(session: AsyncSession, *, viewer: User, photo_id: UUID) -> Photo:
    photo = await session.get(Photo, photo_id)
    if photo is not None and (
        photo.owner_id == viewer.id or await is_photo_published(session, photo, viewer=viewer)
    ):
        return photo
    raise NotFoundError("photo", photo_id)
