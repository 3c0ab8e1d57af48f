from uuid import UUID

from sqlalchemy import any_, literal, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.accounts.models import User
from cropkin.community.models import Post
from cropkin.community.visibility import is_accessible
from cropkin.core.errors import NotFoundError
from cropkin.media.models import Photo
from cropkin.media.service import get_photo_url


async def is_photo_published(session: AsyncSession, photo: Photo, *, viewer: User) -> bool:
    """Return whether a post that viewer may open shows photo."""
    url = get_photo_url(photo.id)
    is_linked = Post.activity_id.is_not(None) & Post.linked_activity.contains({"photoUrls": [url]})
    posts = select(Post.id).where(
        Post.author_id == photo.owner_id,
        is_accessible(Post, viewer=viewer),
        or_(literal(url) == any_(Post.photo_urls), is_linked),
    )
    return bool(await session.scalar(select(posts.exists())))


async def get_visible_photo(session: AsyncSession, *, viewer: User, photo_id: UUID) -> Photo:
    photo = await session.get(Photo, photo_id)
    if photo is not None and (
        photo.owner_id == viewer.id or await is_photo_published(session, photo, viewer=viewer)
    ):
        return photo
    raise NotFoundError("photo", photo_id)
