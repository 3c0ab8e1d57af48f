from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from cropkin.community import feeds, posts
from cropkin.community.content import get_accessible_content
from cropkin.community.models import Post
from cropkin.community.post_responses import build_post_responses
from cropkin.community.schemas import LikeResponse, PostCreate, PostQuery, PostResponse
from cropkin.core.pagination import Page
from cropkin.moderation.reports import report_content
from cropkin.moderation.schemas import ReportCreate
from cropkin.routers.dependencies import CurrentUser, DatabaseSession
from cropkin.routers.responses import DELETED_ON_REPLAY
from cropkin.use_cases import post_deletion

router = APIRouter(prefix="/posts", tags=["posts"])


@router.get("")
async def list_posts(
    query: Annotated[PostQuery, Query()], session: DatabaseSession, user: CurrentUser
) -> Page[PostResponse]:
    """Without `groupId` or `authorId`: joined groups, followed users and the viewer's own."""
    return await feeds.list_posts(session, viewer=user, query=query)


@router.post(
    "", response_model=PostResponse, status_code=HTTPStatus.CREATED, responses=DELETED_ON_REPLAY
)
async def create_post(
    body: PostCreate, session: DatabaseSession, user: CurrentUser
) -> PostResponse | Response:
    post = await posts.create_post(session, author=user, fields=body)
    if post is None:
        return Response(status_code=HTTPStatus.NO_CONTENT)
    [response] = await build_post_responses(session, [post], viewer=user)
    return response


@router.get("/{id}")
async def get_post(id: UUID, session: DatabaseSession, user: CurrentUser) -> PostResponse:
    post = await get_accessible_content(session, Post, viewer=user, content_id=id)
    [response] = await build_post_responses(session, [post], viewer=user)
    return response


@router.delete("/{id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_post(id: UUID, session: DatabaseSession, user: CurrentUser) -> None:
    await post_deletion.delete_post(session, author=user, post_id=id)


@router.put("/{id}/like")
async def like_post(id: UUID, session: DatabaseSession, user: CurrentUser) -> LikeResponse:
    return await posts.set_like(session, user=user, post_id=id, is_liked=True)


@router.delete("/{id}/like")
async def unlike_post(id: UUID, session: DatabaseSession, user: CurrentUser) -> LikeResponse:
    return await posts.set_like(session, user=user, post_id=id, is_liked=False)


@router.post("/{id}/report", status_code=HTTPStatus.NO_CONTENT)
async def report_post(
    id: UUID, body: ReportCreate, session: DatabaseSession, user: CurrentUser
) -> None:
    await report_content(session, Post, reporter=user, content_id=id, reason=body.reason)
