from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path, Query

from cropkin.community.models import Comment, Place, Post
from cropkin.community.schemas import PublicUser
from cropkin.core.errors import ForbiddenError
from cropkin.core.pagination import Page, PageQuery
from cropkin.moderation import queue, suspensions
from cropkin.moderation.decisions import moderate_content
from cropkin.moderation.schemas import (
    ModeratedComment,
    ModeratedPlace,
    ModeratedPost,
    ModerationCounts,
    ModerationQuery,
    ModerationRequest,
)
from cropkin.routers.dependencies import CurrentUser, DatabaseSession


async def require_moderator(user: CurrentUser) -> None:
    if not user.is_moderator:
        raise ForbiddenError("not_moderator", "route requires the moderator role")


router = APIRouter(
    prefix="/moderation", tags=["moderation"], dependencies=[Depends(require_moderator)]
)


@router.get("")
async def list_moderated_posts(
    query: Annotated[ModerationQuery, Query()], session: DatabaseSession, user: CurrentUser
) -> Page[ModeratedPost]:
    return await queue.list_moderated_posts(session, moderator=user, query=query)


@router.get("/counts")
async def count_reported_content(session: DatabaseSession) -> ModerationCounts:
    return await queue.count_reported_content(session)


@router.get("/comments")
async def list_moderated_comments(
    query: Annotated[ModerationQuery, Query()], session: DatabaseSession, user: CurrentUser
) -> Page[ModeratedComment]:
    return await queue.list_moderated_comments(session, moderator=user, query=query)


@router.post("/comments/{id}", status_code=HTTPStatus.NO_CONTENT)
async def moderate_comment(
    id: UUID, body: ModerationRequest, session: DatabaseSession, user: CurrentUser
) -> None:
    await moderate_content(session, Comment, moderator=user, content_id=id, request=body)


@router.get("/places")
async def list_moderated_places(
    query: Annotated[ModerationQuery, Query()], session: DatabaseSession
) -> Page[ModeratedPlace]:
    return await queue.list_moderated_places(session, query=query)


@router.post("/places/{id}", status_code=HTTPStatus.NO_CONTENT)
async def moderate_place(
    id: UUID, body: ModerationRequest, session: DatabaseSession, user: CurrentUser
) -> None:
    """hide removes the place from the map. restore keeps it there and dismisses its reports."""
    await moderate_content(session, Place, moderator=user, content_id=id, request=body)


@router.get("/suspensions")
async def list_suspended_users(
    query: Annotated[PageQuery, Query()], session: DatabaseSession
) -> Page[PublicUser]:
    return await suspensions.list_suspended_users(session, query=query)


@router.put("/suspensions/{id}", status_code=HTTPStatus.NO_CONTENT)
async def suspend_user(id: UUID, session: DatabaseSession, user: CurrentUser) -> None:
    await suspensions.suspend_user(session, moderator_id=user.id, user_id=id)


@router.delete("/suspensions/{id}", status_code=HTTPStatus.NO_CONTENT)
async def lift_suspension(id: UUID, session: DatabaseSession) -> None:
    await suspensions.lift_suspension(session, user_id=id)


@router.post("/{postId}", status_code=HTTPStatus.NO_CONTENT)
async def moderate_post(
    post_id: Annotated[UUID, Path(alias="postId")],
    body: ModerationRequest,
    session: DatabaseSession,
    user: CurrentUser,
) -> None:
    await moderate_content(session, Post, moderator=user, content_id=post_id, request=body)
