from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from cropkin.community import groups
from cropkin.community.group_catalog import get_group as get_catalog_group
from cropkin.community.schemas import GroupQuery, GroupResponse
from cropkin.core.pagination import Page
from cropkin.routers.dependencies import CurrentUser, DatabaseSession

router = APIRouter(prefix="/groups", tags=["groups"])


@router.get("")
async def list_groups(
    query: Annotated[GroupQuery, Query()], session: DatabaseSession, user: CurrentUser
) -> Page[GroupResponse]:
    """Skill groups, then crops by name, then regions by distance from the viewer's region."""
    return await groups.list_groups(session, viewer=user, query=query)


@router.get("/suggestions")
async def list_suggested_groups(session: DatabaseSession, user: CurrentUser) -> Page[GroupResponse]:
    items = await groups.list_suggested_groups(session, viewer=user)
    return Page[GroupResponse](items=items, next_cursor=None)


@router.get("/{id}")
async def get_group(id: UUID, session: DatabaseSession, user: CurrentUser) -> GroupResponse:
    [response] = await groups.build_group_responses(session, [get_catalog_group(id)], viewer=user)
    return response


@router.put("/{id}/membership", status_code=HTTPStatus.NO_CONTENT)
async def join_group(id: UUID, session: DatabaseSession, user: CurrentUser) -> None:
    await groups.join_group(session, user_id=user.id, group=get_catalog_group(id))


@router.delete("/{id}/membership", status_code=HTTPStatus.NO_CONTENT)
async def leave_group(id: UUID, session: DatabaseSession, user: CurrentUser) -> None:
    await groups.leave_group(session, user_id=user.id, group=get_catalog_group(id))
