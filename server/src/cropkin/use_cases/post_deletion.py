from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.accounts.models import User
from cropkin.accounts.service import lock_user
from cropkin.activities.schemas import ActivityUpdate
from cropkin.community.content import get_own_content
from cropkin.community.models import Post
from cropkin.community.posts import erase_post
from cropkin.use_cases.activity_writes import update_activity


async def delete_post(session: AsyncSession, *, author: User, post_id: UUID) -> None:
    """Deleting the post of a shared activity unshares the activity."""
    await lock_user(session, author)
    post = await get_own_content(session, Post, author_id=author.id, content_id=post_id)
    if post.is_withdrawn:
        return
    if post.is_shared_activity and post.activity_id:
        changes = ActivityUpdate(shared=False)
        await update_activity(session, owner=author, activity_id=post.activity_id, changes=changes)
    else:
        await erase_post(session, post)
