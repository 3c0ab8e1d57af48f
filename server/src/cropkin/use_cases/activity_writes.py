"""Activity writes, with their effects on the community and on badges."""

from uuid import UUID

from pydantic import MISSING, Field
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.accounts.models import User
from cropkin.accounts.records import delete_record
from cropkin.accounts.service import lock_user
from cropkin.activities import service
from cropkin.activities.models import Activity
from cropkin.activities.schemas import ActivityCreate, ActivityResponse, ActivityUpdate
from cropkin.community.content import is_suspended
from cropkin.community.posts import erase_post, unlink_activity
from cropkin.community.public_activities import find_public_activity
from cropkin.community.schemas import ShareRefusal
from cropkin.community.sharing import apply_sharing, find_shared_post
from cropkin.gamification.badges import award_badges
from cropkin.gamification.schemas import EarnedBadge


class ActivityWriteResponse(ActivityResponse):
    earned_badges: list[EarnedBadge]
    share_refusal: ShareRefusal | MISSING = Field(
        default=MISSING, description="Why the activity was saved with shared=false"
    )


def build_write_response(
    activity: Activity, *, earned_badges: list[EarnedBadge], share_refusal: ShareRefusal | None
) -> ActivityWriteResponse:
    fields = dict(ActivityResponse.model_validate(activity))
    return ActivityWriteResponse(
        **fields, earned_badges=earned_badges, share_refusal=share_refusal or MISSING
    )


async def create_activity(
    session: AsyncSession, *, owner: User, fields: ActivityCreate
) -> ActivityWriteResponse | None:
    """Return None on the replay of an activity that has since been deleted."""
    activity = await service.create_activity(session, owner=owner, fields=fields)
    if activity is None:
        return None
    refusal = None
    if activity.shared:
        # On a replay the post exists, and must stay as it is.
        if not await find_shared_post(session, owner_id=owner.id, activity_id=activity.id):
            refusal = await apply_sharing(session, owner=owner, activity=activity)
    elif fields.shared and await is_suspended(session, user_id=owner.id):
        # A replay: the response that carried the refusal was lost.
        refusal = ShareRefusal.POSTING_SUSPENDED
    badges = await award_badges(session, user=owner, activity_id=activity.id, is_create=True)
    return build_write_response(activity, earned_badges=badges, share_refusal=refusal)


async def update_activity(
    session: AsyncSession, *, owner: User, activity_id: UUID, changes: ActivityUpdate
) -> ActivityWriteResponse:
    await lock_user(session, owner)
    previous = await find_public_activity(session, activity_id=activity_id)
    activity = await service.update_activity(
        session, owner=owner, activity_id=activity_id, changes=changes
    )
    refusal = await apply_sharing(session, owner=owner, activity=activity, previous=previous)
    badges = await award_badges(session, user=owner, activity_id=activity.id)
    return build_write_response(activity, earned_badges=badges, share_refusal=refusal)


async def delete_activity(session: AsyncSession, *, owner: User, activity_id: UUID) -> None:
    await lock_user(session, owner)
    if post := await find_shared_post(session, owner_id=owner.id, activity_id=activity_id):
        await erase_post(session, post)
    await unlink_activity(session, owner_id=owner.id, activity_id=activity_id)
    await delete_record(session, Activity, owner_id=owner.id, record_id=activity_id)
