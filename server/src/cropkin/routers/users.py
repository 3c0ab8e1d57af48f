from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from cropkin.community import profiles, relations
from cropkin.community.models import Block, Follow
from cropkin.community.schemas import PublicProfile, PublicUser
from cropkin.core.pagination import Page, PageQuery
from cropkin.gamification.badges import list_public_badges
from cropkin.routers.dependencies import CurrentUser, DatabaseSession

router = APIRouter(tags=["users"])


@router.get("/users/{id}")
async def get_public_profile(
    id: UUID, session: DatabaseSession, user: CurrentUser
) -> PublicProfile:
    badges = await list_public_badges(session, viewer=user, user_id=id)
    return await profiles.get_public_profile(session, viewer=user, user_id=id, badges=badges)


@router.put("/users/{id}/follow", status_code=HTTPStatus.NO_CONTENT)
async def follow_user(id: UUID, session: DatabaseSession, user: CurrentUser) -> None:
    await relations.follow_user(session, user=user, target_id=id)


@router.delete("/users/{id}/follow", status_code=HTTPStatus.NO_CONTENT)
async def unfollow_user(id: UUID, session: DatabaseSession, user: CurrentUser) -> None:
    await relations.remove_relation(session, Follow, user_id=user.id, target_id=id)


@router.put("/users/{id}/block", status_code=HTTPStatus.NO_CONTENT)
async def block_user(id: UUID, session: DatabaseSession, user: CurrentUser) -> None:
    await relations.block_user(session, user_id=user.id, target_id=id)


@router.delete("/users/{id}/block", status_code=HTTPStatus.NO_CONTENT)
async def unblock_user(id: UUID, session: DatabaseSession, user: CurrentUser) -> None:
    await relations.remove_relation(session, Block, user_id=user.id, target_id=id)


@router.get("/me/following")
async def list_followed_users(
    query: Annotated[PageQuery, Query()], session: DatabaseSession, user: CurrentUser
) -> Page[PublicUser]:
    return await relations.list_related_users(session, Follow, user_id=user.id, query=query)


@router.get("/me/followers")
async def list_followers(
    query: Annotated[PageQuery, Query()], session: DatabaseSession, user: CurrentUser
) -> Page[PublicUser]:
    return await relations.list_related_users(
        session, Follow, user_id=user.id, query=query, is_incoming=True
    )


@router.get("/me/blocks")
async def list_blocked_users(
    query: Annotated[PageQuery, Query()], session: DatabaseSession, user: CurrentUser
) -> Page[PublicUser]:
    return await relations.list_related_users(session, Block, user_id=user.id, query=query)
