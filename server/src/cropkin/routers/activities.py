from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from cropkin.accounts.records import get_owned_record
from cropkin.activities import service
from cropkin.activities.models import Activity
from cropkin.activities.schemas import (
    ActivityCreate,
    ActivityQuery,
    ActivityResponse,
    ActivityUpdate,
)
from cropkin.core.pagination import Page, RecordPage
from cropkin.routers.dependencies import CurrentUser, DatabaseSession
from cropkin.routers.responses import DELETED_ON_REPLAY
from cropkin.use_cases import activity_writes
from cropkin.use_cases.activity_writes import ActivityWriteResponse

router = APIRouter(prefix="/activities", tags=["activities"])


@router.get("", response_model=Page[ActivityResponse])
async def list_activities(
    query: Annotated[ActivityQuery, Query()], session: DatabaseSession, user: CurrentUser
) -> RecordPage[Activity]:
    return await service.list_activities(session, owner=user, query=query)


@router.post(
    "",
    response_model=ActivityWriteResponse,
    status_code=HTTPStatus.CREATED,
    responses=DELETED_ON_REPLAY,
)
async def create_activity(
    body: ActivityCreate, session: DatabaseSession, user: CurrentUser
) -> ActivityWriteResponse | Response:
    activity = await activity_writes.create_activity(session, owner=user, fields=body)
    return activity or Response(status_code=HTTPStatus.NO_CONTENT)


@router.get("/{id}", response_model=ActivityResponse)
async def get_activity(id: UUID, session: DatabaseSession, user: CurrentUser) -> Activity:
    return await get_owned_record(session, Activity, owner_id=user.id, record_id=id)


@router.patch("/{id}")
async def update_activity(
    id: UUID, body: ActivityUpdate, session: DatabaseSession, user: CurrentUser
) -> ActivityWriteResponse:
    return await activity_writes.update_activity(session, owner=user, activity_id=id, changes=body)


@router.delete("/{id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_activity(id: UUID, session: DatabaseSession, user: CurrentUser) -> None:
    await activity_writes.delete_activity(session, owner=user, activity_id=id)
